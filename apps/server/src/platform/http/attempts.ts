import { Injectable, type OnModuleInit } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Clock, HOUR_MS, MINUTE_MS } from '../clock';
import { Database } from '../database/database';
import { Jobs } from '../jobs/jobs';
import { Keys } from '../keys';
import { refuse } from '../refused';

const WINDOW_MS = 15 * MINUTE_MS;

/** What is counted, such as `sign-in from 10.0.0.1`, and how many of it a quarter of an hour may hold. */
type Limits = Record<string, number>;

/** Rate limits, which all servers share. Count outside a transaction, or the refusal would roll its own count back. */
@Injectable()
export class Attempts implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly jobs: Jobs,
    private readonly keys: Keys,
  ) {}

  onModuleInit() {
    this.jobs.every('forget attempts', HOUR_MS, () =>
      this.db.rows(sql`DELETE FROM attempts WHERE ends_at <= ${this.clock.now()}`),
    );
  }

  /** In order, so that an attempt refused by a narrow limit uses up nothing of a wider one. */
  async count(limits: Limits): Promise<void> {
    const now = this.clock.now();
    for (const [what, most] of Object.entries(limits)) {
      const { count, endsAt } = await this.db.row<{ count: number; endsAt: Date }>(sql`
        INSERT INTO attempts AS old VALUES (${this.keys.fingerprint(what)}, 1, ${new Date(now.getTime() + WINDOW_MS)})
        ON CONFLICT (key) DO UPDATE SET
          count = CASE WHEN old.ends_at > ${now} THEN old.count + 1 ELSE 1 END,
          ends_at = CASE WHEN old.ends_at > ${now} THEN old.ends_at ELSE excluded.ends_at END
        RETURNING count, ends_at`);
      const minutes = Math.ceil((endsAt.getTime() - now.getTime()) / MINUTE_MS);
      if (count > most) refuse('rate_limited', { params: { minutes } });
    }
  }

  /** Counts only failures. The attempt is booked first, so that guesses made in parallel count too. */
  async countFailure<Result>(limits: Limits, attempt: () => Promise<Result>): Promise<Result> {
    await this.count(limits);
    const result = await attempt();
    for (const what of Object.keys(limits))
      await this.db.rows(sql`UPDATE attempts SET count = count - 1 WHERE key = ${this.keys.fingerprint(what)}`);
    return result;
  }
}
