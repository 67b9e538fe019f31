import { Controller, Headers, Ip } from '@nestjs/common';
import { AttemptLimit } from '../platform/http/attempt-limit';
import { Input, Serves, type Call, type Reply } from '../platform/http/call';
import { AccountsService } from './accounts.service';
import { SessionsService } from './sessions.service';
import { Tokens } from './tokens';

@Controller()
export class AccountsController {
  // A whole office shares one address, so only the limit on one account from one address is tight.
  private readonly signUpsByAddress = new AttemptLimit(1000);
  private readonly failuresByAddress = new AttemptLimit(1000);
  private readonly failuresByAccount = new AttemptLimit(100);
  private readonly failuresByBoth = new AttemptLimit(10);

  constructor(
    private readonly accounts: AccountsService,
    private readonly sessions: SessionsService,
    private readonly tokens: Tokens,
  ) {}

  @Serves('signUp')
  async signUp(@Input() { body }: Call<'signUp'>, @Ip() address: string): Reply<'signUp'> {
    await this.signUpsByAddress.count(address);
    return this.sessions.start(await this.accounts.create(body.email, body.password, body.displayName));
  }

  @Serves('signIn')
  async signIn(@Input() { body: { email, password } }: Call<'signIn'>, @Ip() address: string): Reply<'signIn'> {
    const user = await this.failuresByBoth.countFailure(`${address} ${email}`, () =>
      this.failuresByAddress.countFailure(address, () =>
        this.failuresByAccount.countFailure(email, () => this.accounts.authenticate(email, password)),
      ),
    );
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
