import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import sql, { raw } from 'sql-template-tag';
import { HOUR_MS, MINUTE_MS } from '../clock';
import { Jobs } from '../jobs/jobs';
import { Keys, SECRET_FILE } from '../keys';
import { SETTINGS, type Settings } from '../settings';
import { StartupError } from '../startup-error';
import { Database } from './database';

@Injectable()
export class Upkeep implements OnModuleInit {
  private readonly secretCheck = this.keys.fingerprint('installation');

  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly db: Database,
    private readonly jobs: Jobs,
    private readonly keys: Keys,
  ) {}

  async onModuleInit() {
    await this.db.rows(
      sql`INSERT INTO installation (secret_check) VALUES (${this.secretCheck}) ON CONFLICT DO NOTHING`,
    );
    await this.checkSecret();
    if (this.settings.DATABASE_URL) return;
    // The embedded database has no background processes to do these.
    this.jobs.every('vacuum', HOUR_MS, async () => {
      await this.db.rows(sql`VACUUM ANALYZE`);
      await this.db.rows(sql`CHECKPOINT`);
    });
    this.jobs.every('analyze', MINUTE_MS, () => this.analyzeGrown());
  }

  /** A plan that was made for a nearly empty table is kept until the table is analyzed, however slow it has become. */
  private async analyzeGrown() {
    const grown = await this.db.rows<{ name: string }>(sql`
      SELECT oid::regclass::text AS name FROM pg_class
      WHERE relkind = 'r' AND relnamespace = 'public'::regnamespace AND pg_relation_size(oid) / 8192 > 2 * relpages + 1`);
    for (const { name } of grown) await this.db.rows(raw(`ANALYZE ${name}`));
  }

  /** Under another secret the server would start, and fail only when a cashier opened a bank account. */
  async checkSecret(): Promise<void> {
    const [stored] = await this.db.rows<{ secretCheck: string }>(sql`SELECT secret_check FROM installation`);
    if (!stored)
      throw new StartupError('Defray has never run on this database. Check DEFRAY_DATA_DIR and DATABASE_URL.');
    if (stored.secretCheck !== this.secretCheck) {
      throw new StartupError(
        `This database was set up with another secret. Restore ${SECRET_FILE} to DEFRAY_DATA_DIR, or set DEFRAY_SECRET to its content.`,
      );
    }
  }
}
