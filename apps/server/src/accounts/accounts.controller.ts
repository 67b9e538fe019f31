import { Controller, Headers, Ip } from '@nestjs/common';
import { Attempts } from '../platform/http/attempts';
import { Input, Serves, type Call, type Reply } from '../platform/http/call';
import { AccountsService } from './accounts.service';
import { SessionsService } from './sessions.service';
import { Tokens } from './tokens';

@Controller()
export class AccountsController {
  constructor(
    private readonly attempts: Attempts,
    private readonly accounts: AccountsService,
    private readonly sessions: SessionsService,
    private readonly tokens: Tokens,
  ) {}

  @Serves('signUp')
  async signUp(@Input() { body }: Call<'signUp'>, @Ip() address: string): Reply<'signUp'> {
    await this.attempts.count({ [`sign-up from ${address}`]: 1000 });
    return this.sessions.start(await this.accounts.create(body.email, body.password, body.displayName));
  }

  @Serves('signIn')
  async signIn(@Input() { body: { email, password } }: Call<'signIn'>, @Ip() address: string): Reply<'signIn'> {
    // A whole office shares one address, so only the limit on one account from one address is tight.
    const limits = {
      [`sign-in from ${address} as ${email}`]: 10,
      [`sign-in from ${address}`]: 1000,
      [`sign-in as ${email}`]: 100,
    };
    const user = await this.attempts.countFailure(limits, () => this.accounts.authenticate(email, password));
    return this.sessions.start(user);
  }

  @Serves('refresh')
  refresh(@Input() { body }: Call<'refresh'>): Reply<'refresh'> {
    return this.sessions.refresh(body.refreshToken);
  }

  @Serves('signOut')
  async signOut(
    @Input() { body }: Call<'signOut'>,
    @Headers('authorization') authorization?: string,
  ): Reply<'signOut'> {
    const token = this.tokens.refresh.read(body.refreshToken) ?? this.tokens.readBearer(authorization);
    if (token) await this.sessions.end(token.sid);
  }
}
