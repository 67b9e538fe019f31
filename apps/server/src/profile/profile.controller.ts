import { Controller, Headers } from '@nestjs/common';
import { AccountsService } from '../accounts/accounts.service';
import { refuseIfCommon } from '../accounts/common-passwords';
import { MailedCodes } from '../accounts/mailed-codes';
import { SessionsService } from '../accounts/sessions.service';
import { Input, Serves, type Call, type Reply } from '../platform/http/call';
import { refuse } from '../platform/refused';
import { ProfileService } from './profile.service';

@Controller()
export class ProfileController {
  constructor(
    private readonly accounts: AccountsService,
    private readonly codes: MailedCodes,
    private readonly sessions: SessionsService,
    private readonly profiles: ProfileService,
  ) {}

  @Serves('renameAccount')
  async rename(@Input() { caller: { userId }, body }: Call<'renameAccount'>): Reply<'renameAccount'> {
    await this.profiles.rename(userId, body.displayName);
    return this.accounts.view(userId);
  }

  @Serves('verifyEmail')
  async verifyEmail(@Input() { caller: { userId }, body }: Call<'verifyEmail'>): Reply<'verifyEmail'> {
    await this.codes.redeem('verification', (await this.accounts.view(userId)).email, body.code);
    await this.profiles.markVerified(userId);
    return this.accounts.view(userId);
  }

  @Serves('resetPassword')
  async resetPassword(
    @Input() { body: { email, code, password } }: Call<'resetPassword'>,
    @Headers('user-agent') device?: string,
  ): Reply<'resetPassword'> {
    // First, so that choosing another password takes no new code.
    await refuseIfCommon(password);
    await this.codes.redeem('reset', email, code);
    const user = (await this.accounts.withEmail(email)) ?? refuse('code_expired', { field: 'code' });
    await this.accounts.setPassword(user.id, password);
    await this.profiles.markVerified(user.id);
    return this.sessions.start(user, device);
  }

  @Serves('deleteAccount')
  async delete(@Input() { caller: { userId }, body }: Call<'deleteAccount'>): Reply<'deleteAccount'> {
    await this.accounts.checkPassword(userId, body.currentPassword);
    await this.profiles.delete(userId);
  }
}
