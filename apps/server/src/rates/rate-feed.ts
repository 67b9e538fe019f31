import { fields, refusalOfRate, roundRate } from '@defray/core';
import { Inject, Injectable, type OnApplicationBootstrap, type OnModuleDestroy } from '@nestjs/common';
import { uniqBy } from 'es-toolkit';
import sql from 'sql-template-tag';
import { z } from 'zod';
import { Directories } from '../members/directories';
import { HOUR_MS, MINUTE_MS } from '../platform/clock';
import { Database } from '../platform/database/database';
import { rowsOf } from '../platform/database/rows-of';
import { download } from '../platform/download';
import { Events } from '../platform/events/events';
import type { CallerCompany } from '../platform/http/caller';
import { BackgroundLoop } from '../platform/jobs/background-loop';
import { loadFactory } from '../platform/load-factory';
import { runWithTimeout } from '../platform/run-with-timeout';
import { SETTINGS, type Settings } from '../platform/settings';
import { Unreadable } from '../platform/unreadable';
import { readEcbXml } from './ecb-xml';
import { rateKeyOf, RatesService } from './rates.service';

type ReadRates = (signal: AbortSignal) => Promise<unknown>;

const fedRates = z.array(
  z
    .object({
      from: fields.currency,
      to: fields.currency,
      date: fields.calendarDate,
      rate: fields.decimalInput.transform(roundRate),
    })
    .refine((rate) => !refusalOfRate(rate), 'Expected a rate above zero between two currencies'),
);

/** Keeps the rates of the feed that the settings name. They serve every company, and stay when the feed drops a day. */
@Injectable()
export class RateFeed implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly loop = new BackgroundLoop('Rate feed', () => this.readAndStore());
  private read?: ReadRates;
  private readonly stopping = new AbortController();

  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly db: Database,
    private readonly events: Events,
    private readonly directories: Directories,
    private readonly rates: RatesService,
  ) {}

  async onApplicationBootstrap() {
    const { DEFRAY_RATE_FEED: url, DEFRAY_RATE_MODULE: path } = this.settings;
    if (path) this.read = await loadFactory('DEFRAY_RATE_MODULE', path);
    else if (url) this.read = async (signal) => readEcbXml(await download(url, { signal }));
    else return;
    this.loop.start(HOUR_MS);
    void this.refresh();
  }

  onModuleDestroy() {
    this.stopping.abort();
    return this.loop.stop();
  }

  refresh(): Promise<void> {
    return this.loop.run();
  }

  private async readAndStore() {
    const response = await runWithTimeout(async (signal) => this.read?.(signal), MINUTE_MS, this.stopping.signal);
    const { data, error } = fedRates.safeParse(response);
    if (error) throw new Unreadable(`The feed was not read: ${error.issues[0]?.message}`);

    await this.db.transaction(async () => {
      const { since } = await this.db.row<{ since: string | null }>(sql`
        WITH stored AS (
          INSERT INTO feed_rates SELECT * FROM ${rowsOf('feed_rates', uniqBy(data, rateKeyOf))}
          ON CONFLICT ("from", "to", date) DO UPDATE SET rate = excluded.rate WHERE feed_rates.rate <> excluded.rate
          RETURNING date
        ) SELECT min(date) AS since FROM stored`);
      if (since) await this.reprice(since);
    });
  }

  /** The event only refreshes open screens and is in no log, so any admin serves as the caller. */
  private async reprice(since: string) {
    // Waits for the expenses and claims that are being priced at the old rates, which the search would miss.
    await this.db.rows(sql`SELECT id FROM companies ORDER BY id FOR NO KEY UPDATE`);
    const companies = await this.db.rows<CallerCompany & { userId: string }>(sql`
      SELECT DISTINCT ON (c.id) c.*, m.user_id FROM companies c
      JOIN members m ON m.company_id = c.id AND m.status = 'active' AND 'admin' = ANY(m.roles)
      WHERE EXISTS (
        SELECT FROM expense_lines
        WHERE company_id = c.id AND subject_id IS NULL AND date >= ${since} AND currency <> c.home_currency
      ) OR EXISTS (
        SELECT FROM deals WHERE company_id = c.id AND closed_on >= ${since} AND currency <> c.home_currency
      ) ORDER BY c.id`);
    for (const { userId, ...company } of companies) {
      const caller = await this.directories.callerOf(userId, company);
      await this.rates.tellFollowers(caller, since);
      await this.events.append(caller, { subject: 'rate', subjectId: company.id, type: 'fed' });
    }
  }
}
