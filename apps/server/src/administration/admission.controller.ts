import { Controller, Headers, Ip } from '@nestjs/common';
import { AccountsService } from '../accounts/accounts.service';
import { SessionsService } from '../accounts/sessions.service';
import { CompaniesService } from '../companies/companies.service';
import { InviteCodes } from '../invitations/invite-codes';
import { Attempts } from '../platform/http/attempts';
import { Input, Serves, type Call, type Reply } from '../platform/http/call';
import { Admission } from './admission';

const guessesFrom = (address: string) => ({ [`invite code from ${address}`]: 500 });

@Controller()
export class AdmissionController {
  constructor(
    private readonly attempts: Attempts,
    private readonly accounts: AccountsService,
    private readonly sessions: SessionsService,
    private readonly companies: CompaniesService,
    private readonly codes: InviteCodes,
    private readonly admission: Admission,
  ) {}

  @Serves('signUp')
  async signUp(
    @Input() { body: { inviteCode, ...account } }: Call<'signUp'>,
    @Ip() address: string,
    @Headers('user-agent') device?: string,
  ): Reply<'signUp'> {
    await this.attempts.count({ [`sign-up from ${address}`]: 1000 });
    await this.admission.checkSignUp(account.email, inviteCode);
    return this.sessions.start(await this.accounts.create(account), device);
  }

  @Serves('previewInvitation')
  async preview(@Input() { body }: Call<'previewInvitation'>, @Ip() address: string): Reply<'previewInvitation'> {
    const { company, invitation } = await this.attempts.countFailure(guessesFrom(address), () =>
      this.codes.lookUp(body.inviteCode),
    );
    return { companyName: company.name, email: invitation?.email ?? null, name: invitation?.name ?? '' };
  }

  @Serves('joinCompany')
  async join(
    @Input() { caller: { userId }, body, change }: Call<'joinCompany'>,
    @Ip() address: string,
  ): Reply<'joinCompany'> {
    const limits = { [`invite code by ${userId}`]: 10, ...guessesFrom(address) };
    const companyId = await this.attempts.countFailure(limits, () =>
      change(() => this.admission.join(userId, body.inviteCode)),
    );
    return this.companies.view(userId, companyId);
  }
}
