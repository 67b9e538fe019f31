import { randomInt } from 'node:crypto';
import { CODE_LENGTH } from '@defray/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Clock, DAY_MS, HOUR_MS, MINUTE_MS } from './clock';
import { Database } from './database/database';
import { Jobs } from './jobs/jobs';
import { Keys } from './keys';
import { refuse } from './refused';

const TRIES = 5;
/** A new code brings new tries, so asking for codes is limited too. */
const ISSUES_AN_HOUR = 5;

export interface CodePurpose {
  name: string;
  lifeMs: number;
  /** How many digits. */
  length?: number;
}

const randomCode = ({ length = CODE_LENGTH }: CodePurpose) => String(randomInt(10 ** length)).padStart(length, '0');

/** Random codes that expire, allow few tries and work once. A holder has one for each purpose: the newest. */
@Injectable()
export class Codes implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly jobs: Jobs,
    private readonly keys: Keys,
  ) {}

  onModuleInit() {
    this.jobs.every('forget codes', DAY_MS, () =>
      this.db.rows(sql`DELETE FROM codes WHERE expires_at < ${this.clock.after(-HOUR_MS)}`),
    );
  }

  /** `payload` is what the code vouches for, such as the address that it was sent to. */
  async issue(purpose: CodePurpose, holder: string, payload = ''): Promise<string> {
    const code = randomCode(purpose);
    const anew = sql`codes.counted_from <= ${this.clock.after(-HOUR_MS)}`;
    const issued = await this.db.rows(sql`
      INSERT INTO codes (purpose, holder, fingerprint, payload, tries_left, expires_at, issues, counted_from)
      VALUES (${purpose.name}, ${holder}, ${this.fingerprint(purpose, holder, code)}, ${payload}, ${TRIES},
        ${this.clock.after(purpose.lifeMs)}, 1, ${this.clock.now()})
      ON CONFLICT (purpose, holder) DO UPDATE SET fingerprint = excluded.fingerprint, payload = excluded.payload,
        tries_left = excluded.tries_left, expires_at = excluded.expires_at,
        issues = CASE WHEN ${anew} THEN 1 ELSE codes.issues + 1 END,
        counted_from = CASE WHEN ${anew} THEN excluded.counted_from ELSE codes.counted_from END
      WHERE ${anew} OR codes.issues < ${ISSUES_AN_HOUR}
      RETURNING 1`);
    return issued.length > 0 ? code : refuse('rate_limited', { params: { minutes: HOUR_MS / MINUTE_MS } });
  }

  /** Uses the code up and gives its payload. Call it before a transaction, whose rollback would give a try back. */
  async redeem(purpose: CodePurpose, holder: string, code: string): Promise<string> {
    const matches = sql`fingerprint = ${this.fingerprint(purpose, holder, code)}`;
    const [tried] = await this.db.rows<{ matches: boolean; payload: string; triesLeft: number }>(sql`
      UPDATE codes SET tries_left = CASE WHEN ${matches} THEN 0 ELSE tries_left - 1 END
      WHERE purpose = ${purpose.name} AND holder = ${holder} AND tries_left > 0 AND expires_at > ${this.clock.now()}
      RETURNING ${matches} AS matches, payload, tries_left`);
    if (tried?.matches) return tried.payload;
    return refuse(tried?.triesLeft ? 'code_wrong' : 'code_expired', { field: 'code' });
  }

  private fingerprint({ name }: CodePurpose, holder: string, code: string) {
    return this.keys.fingerprint(JSON.stringify([name, holder, code.normalize('NFKC').replace(/\s/g, '')]));
  }
}
