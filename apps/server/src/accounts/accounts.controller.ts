import { Controller, Headers, Inject, Ip } from '@nestjs/common';
import { Attempts } from '../platform/http/attempts';
import { Input, Serves, type Call, type Reply } from '../platform/http/call';
import { refuse } from '../platform/refused';
import { SETTINGS, type Settings } from '../platform/settings';
import { AccountsService } from './accounts.service';
import { MailedCodes } from './mailed-codes';
import { SessionsService } from './sessions.service';
import { Tokens } from './tokens';

const Bearer = () => Headers('authorization');

@Controller()
export class AccountsController {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly attempts: Attempts,
    private readonly accounts: AccountsService,
    private readonly codes: MailedCodes,
    private readonly sessions: SessionsService,
    private readonly tokens: Tokens,
  ) {}

  @Serves('getSignInOptions')
  async options(): Reply<'getSignInOptions'> {
    return { sendsMail: Boolean(this.settings.SMTP_URL), invitedOnly: this.settings.DEFRAY_SIGN_UP === 'invited' };
  }

  @Serves('signIn')
  async signIn(
    @Input() { body: { email, password } }: Call<'signIn'>,
    @Ip() address: string,
    @Headers('user-agent') device?: string,
  ): Reply<'signIn'> {
    // A whole office shares one address, so only the limit on one account from one address is tight.
    const limits = {
      [`sign-in from ${address} as ${email}`]: 10,
      [`sign-in from ${address}`]: 1000,
      [`sign-in as ${email}`]: 100,
    };
    const user = await this.attempts.countFailure(limits, () => this.accounts.authenticate(email, password));
    return this.sessions.start(user, device);
  }

  @Serves('refresh')
  refresh(@Input() { body }: Call<'refresh'>): Reply<'refresh'> {
    return this.sessions.refresh(body.refreshToken);
  }

  @Serves('signOut')
  async signOut(@Input() { body }: Call<'signOut'>, @Bearer() authorization?: string): Reply<'signOut'> {
    const token = this.tokens.refresh.read(body.refreshToken) ?? this.tokens.readBearer(authorization);
    if (token) await this.sessions.end(token.sid);
  }

  @Serves('sendResetCode')
  async sendResetCode(@Input() { body }: Call<'sendResetCode'>, @Ip() address: string): Reply<'sendResetCode'> {
    await this.codes.send('reset', body.email, address);
  }

  @Serves('getAccount')
  account(@Input() { caller }: Call<'getAccount'>): Reply<'getAccount'> {
    return this.accounts.view(caller.userId);
  }

  @Serves('sendEmailCode')
  async sendEmailCode(@Input() { caller }: Call<'sendEmailCode'>, @Ip() address: string): Reply<'sendEmailCode'> {
    await this.codes.send('verification', (await this.accounts.view(caller.userId)).email, address);
  }

  @Serves('changePassword')
  async changePassword(
    @Input() { caller, body }: Call<'changePassword'>,
    @Bearer() bearer: string,
  ): Reply<'changePassword'> {
    await this.accounts.checkPassword(caller.userId, body.currentPassword);
    await this.accounts.setPassword(caller.userId, body.password, this.sessionOf(bearer));
  }

  @Serves('listDevices')
  async devices(@Input() { caller }: Call<'listDevices'>, @Bearer() bearer: string): Reply<'listDevices'> {
    return { items: await this.sessions.devicesOf(caller.userId, this.sessionOf(bearer)), nextCursor: null };
  }

  @Serves('signOutOtherDevices')
  async signOutOthers(
    @Input() { caller }: Call<'signOutOtherDevices'>,
    @Bearer() bearer: string,
  ): Reply<'signOutOtherDevices'> {
    await this.sessions.endAllOf(caller.userId, this.sessionOf(bearer));
  }

  @Serves('signOutDevice')
  async signOutDevice(@Input() { caller, params }: Call<'signOutDevice'>): Reply<'signOutDevice'> {
    await this.sessions.end(params.id, caller.userId);
  }

  private sessionOf(bearer: string) {
    return (this.tokens.readBearer(bearer) ?? refuse('unauthenticated')).sid;
  }
}
