import { fields, pickRate, roundRate, type Page, type PageQuery, type Rate } from '@defray/core';
import { Injectable } from '@nestjs/common';
import sql, { empty } from 'sql-template-tag';
import { z } from 'zod';
import { Revisions } from '../companies/revisions';
import { Database } from '../platform/database/database';
import { Events } from '../platform/events/events';
import type { Caller } from '../platform/http/caller';
import { pageOf, readCursor } from '../platform/http/paging';
import { refuse } from '../platform/refused';
import { RateEntity } from './rate.entity';

/** Runs in the transaction that changed the rates from `since` on. */
type Follower = (caller: Caller, since: string) => Promise<void>;

/** Wider than any real pair of currencies. */
const MAX_RATE = 1e8;

@Injectable()
export class RatesService {
  private readonly followers: Follower[] = [];

  constructor(
    private readonly db: Database,
    private readonly events: Events,
    private readonly revisions: Revisions,
  ) {}

  addFollower(follower: Follower): void {
    this.followers.push(follower);
  }

  async find(companyId: string, from: string, to: string, date: string): Promise<Rate | undefined> {
    const latestOfEachPair = sql`
      SELECT DISTINCT ON ("from", "to") "from", "to", date, rate FROM rates
      WHERE company_id = ${companyId} AND date <= ${date} AND ("from" IN (${from}, ${to}) OR "to" IN (${from}, ${to}))
      ORDER BY "from", "to", date DESC`;
    return pickRate(from === to ? [] : await this.db.rows(latestOfEachPair), from, to, date);
  }

  async list(
    { companyId }: Caller,
    { limit, cursor, currency }: PageQuery & { currency?: string },
  ): Promise<Page<Rate>> {
    const [date, from, to] = readCursor(z.tuple([fields.calendarDate, fields.currency, fields.currency]), cursor) ?? [];
    const rates = await this.db.rows<Rate>(sql`
      SELECT "from", "to", date, rate FROM rates WHERE company_id = ${companyId}
        ${currency ? sql`AND ${currency} IN ("from", "to")` : empty}
        ${date ? sql`AND (date < ${date} OR date = ${date} AND ("from", "to") > (${from}, ${to}))` : empty}
      ORDER BY date DESC, "from", "to" LIMIT ${limit + 1}`);
    return pageOf(rates, limit, (last) => [last.date, last.from, last.to]);
  }

  async view({ companyId }: Caller, key: Omit<Rate, 'rate'>): Promise<Rate> {
    return { ...key, rate: (await this.db.manager.findOneByOrFail(RateEntity, { companyId, ...key })).rate };
  }

  async save(caller: Caller, { rate: entered, ...key }: Rate): Promise<string> {
    const rate = roundRate(entered);
    if (key.from === key.to || Number(rate) < 1 / MAX_RATE || Number(rate) > MAX_RATE)
      refuse('rate_invalid', { field: 'rate' });
    await this.revisions.renew(caller.company);

    const { companyId } = caller;
    const before = await this.db.manager.findOneBy(RateEntity, { companyId, ...key });
    await this.db.manager.upsert(RateEntity, { companyId, ...key, rate }, ['companyId', 'from', 'to', 'date']);
    const name = `${key.from}/${key.to} ${key.date}`;
    await this.events.recordChange<Rate>(caller, 'rate', name, before, { ...key, rate });
    for (const follow of this.followers) await follow(caller, key.date);
    return name;
  }
}
