import { Injectable, Logger, type OnApplicationBootstrap, type OnModuleDestroy } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Clock, HOUR_MS, MINUTE_MS } from '../clock';
import { Database } from '../database/database';
import { BackgroundLoop } from './background-loop';

/** Periodic work. The database says whose turn it is, so a job runs once however many servers there are. */
@Injectable()
export class Jobs implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly jobs: { name: string; everyMs: number; work: () => Promise<unknown> }[] = [];
  private readonly loop = new BackgroundLoop('Jobs', () => this.claimAndRun());

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  every(name: string, everyMs: number, work: () => Promise<unknown>): void {
    this.jobs.push({ name, everyMs, work });
  }

  runDue(): Promise<void> {
    return this.loop.run();
  }

  onApplicationBootstrap() {
    this.loop.start(MINUTE_MS);
  }

  onModuleDestroy() {
    return this.loop.stop();
  }

  private async claimAndRun() {
    for (const { name, everyMs, work } of this.jobs) {
      const claimed = await this.db.rows(sql`
        INSERT INTO jobs (name, next_run_at) VALUES (${name}, ${this.clock.after(everyMs)})
        ON CONFLICT (name) DO UPDATE SET next_run_at = excluded.next_run_at WHERE jobs.next_run_at <= ${this.clock.now()}
        RETURNING name`);
      if (claimed.length > 0) await work().catch((error: Error) => this.retrySoon(name, error));
    }
  }

  /** A daily backup that met a full disk should not wait another day. */
  private retrySoon(name: string, error: Error) {
    Logger.error(`${name}: ${error.message}`, error.stack, 'Jobs');
    return this.db.rows(
      sql`UPDATE jobs SET next_run_at = least(next_run_at, ${this.clock.after(HOUR_MS)}) WHERE name = ${name}`,
    );
  }
}
