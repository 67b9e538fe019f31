import { Injectable } from '@nestjs/common';
import { attempt } from 'es-toolkit';
import { createSigner, createVerifier } from 'fast-jwt';
import { Clock, DAY_MS, MINUTE_MS } from '../platform/clock';
import { Keys } from '../platform/keys';

const ACCESS_LIFE_MS = 15 * MINUTE_MS;
export const REFRESH_LIFE_MS = 60 * DAY_MS;

class TokenKind<Claims extends object> {
  private readonly sign;
  private readonly verify;

  constructor(
    key: Buffer,
    private readonly lifeMs: number,
    private readonly clock: Clock,
  ) {
    this.sign = createSigner({ key, algorithm: 'HS256', noTimestamp: true });
    // Expiry is checked in `read`, against the injected clock.
    this.verify = createVerifier({ key, algorithms: ['HS256'], ignoreExpiration: true });
  }

  issue(claims: Claims): string {
    return this.sign({ ...claims, exp: Math.floor(this.clock.after(this.lifeMs).getTime() / 1000) });
  }

  read(token: string | undefined): Claims | undefined {
    const [, claims] = attempt<Claims & { exp: number }, Error>(() => this.verify(token ?? ''));
    return claims && claims.exp * 1000 > this.clock.now().getTime() ? claims : undefined;
  }
}

@Injectable()
export class Tokens {
  readonly access: TokenKind<{ sub: string; sid: string }>;
  readonly refresh: TokenKind<{ sid: string; nonce: string }>;

  constructor(keys: Keys, clock: Clock) {
    this.access = new TokenKind(keys.derive('access tokens'), ACCESS_LIFE_MS, clock);
    this.refresh = new TokenKind(keys.derive('refresh tokens'), REFRESH_LIFE_MS, clock);
  }

  readBearer(authorization: string | undefined) {
    return this.access.read(/^Bearer (.+)$/i.exec(authorization ?? '')?.[1]);
  }
}
