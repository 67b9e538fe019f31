import {
  fields,
  pickRate,
  refusalOfRate,
  roundRate,
  type CurrentRate,
  type Page,
  type PageQuery,
  type Rate,
} from '@defray/core';
import { Injectable } from '@nestjs/common';
import { compact, memoize, uniq } from 'es-toolkit';
import sql, { empty, type Sql } from 'sql-template-tag';
import { z } from 'zod';
import { Revisions } from '../companies/revisions';
import { Database } from '../platform/database/database';
import { rowsOf } from '../platform/database/rows-of';
import { Events } from '../platform/events/events';
import type { Caller } from '../platform/http/caller';
import { pageOf, readCursor } from '../platform/http/paging';
import { enforce, refuse } from '../platform/refused';
import { RateEntity } from './rate.entity';

/** Runs in the transaction that changed the rates from `since` on. */
type Follower = (caller: Caller, since: string) => Promise<void>;

type RateKey = Omit<Rate, 'rate'>;

export const rateKeyOf = ({ from, to, date }: RateKey) => `${from}/${to} ${date}`;

/** Hops along the key from pair to pair, so that years of daily rates cost no more than one day's. */
const latestOfEachPair = (table: Sql, date: string) => sql`
  WITH RECURSIVE pair AS (
    (SELECT "from", "to" FROM ${table} r ORDER BY 1, 2 LIMIT 1)
    UNION ALL
    SELECT next.* FROM pair, LATERAL (
      SELECT "from", "to" FROM ${table} r WHERE (r."from", r."to") > (pair."from", pair."to") ORDER BY 1, 2 LIMIT 1
    ) next
  )
  SELECT pair.*, latest.* FROM pair, LATERAL (
    SELECT date, rate FROM ${table} r WHERE r."from" = pair."from" AND r."to" = pair."to" AND date <= ${date}
    ORDER BY date DESC LIMIT 1
  ) latest`;

/** The feed counts only where it is newer than the company's own rates. */
function pickCurrent(known: CurrentRate[], from: string, to: string, date: string): CurrentRate | undefined {
  const own = known.filter(({ fromFeed }) => !fromFeed);
  const [entered, newest] = [own, known].map((table) => pickRate(table, from, to, date));
  if (entered && entered.date === newest?.date) return { ...entered, fromFeed: false };
  return newest && { ...newest, fromFeed: true };
}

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

  async tellFollowers(caller: Caller, since: string): Promise<void> {
    for (const follow of this.followers) await follow(caller, since);
  }

  find(companyId: string, from: string, to: string, date: string): Promise<Rate | undefined> {
    return this.finder(companyId)(from, to, date);
  }

  /** As `find`, for many lookups in a row. It reads each day's rates once. */
  finder(companyId: string) {
    const knownOn = memoize((date: string) => this.knownOn(companyId, date));
    return async (from: string, to: string, date: string): Promise<Rate | undefined> => {
      const found = pickCurrent(from === to ? [] : await knownOn(date), from, to, date);
      return found && { from, to, date: found.date, rate: found.rate };
    };
  }

  async current({ companyId, company: { homeCurrency }, today }: Caller): Promise<CurrentRate[]> {
    const known = await this.knownOn(companyId, today);
    const foreign = uniq(known.flatMap(({ from, to }) => [from, to])).filter((code) => code !== homeCurrency);
    return compact(foreign.sort().map((from) => pickCurrent(known, from, homeCurrency, today)));
  }

  async list(
    { companyId }: Caller,
    { limit, cursor, currency }: PageQuery & { currency?: string },
  ): Promise<Page<Rate>> {
    const [date, from, to] = readCursor(z.tuple([fields.calendarDate, fields.currency, fields.currency]), cursor) ?? [];
    const rates = await this.db.rows<Rate>(sql`
      SELECT "from", "to", date, rate FROM rates WHERE company_id = ${companyId}
        ${currency ? sql`AND ${currency} IN ("from", "to")` : empty}
        ${date ? sql`AND date <= ${date} AND (date < ${date} OR ("from", "to") > (${from}, ${to}))` : empty}
      ORDER BY date DESC, "from", "to" LIMIT ${limit + 1}`);
    return pageOf(rates, limit, (last) => [last.date, last.from, last.to]);
  }

  /** The company's own rates, on the given days or on all. */
  entered({ companyId }: Caller, dates?: string[]): Promise<Rate[]> {
    return this.db.rows(sql`
      SELECT "from", "to", date, rate FROM rates WHERE company_id = ${companyId}
        ${dates ? sql`AND date = ANY(${dates})` : empty}
      ORDER BY date DESC, "from", "to"`);
  }

  async view({ companyId }: Caller, key: RateKey): Promise<Rate> {
    const { rate } = (await this.db.manager.findOneBy(RateEntity, { companyId, ...key })) ?? refuse('not_found');
    return { ...key, rate };
  }

  async save(caller: Caller, { rate: typed, ...key }: Rate): Promise<string> {
    const rate = { ...key, rate: roundRate(typed) };
    enforce(refusalOfRate(rate));
    await this.revisions.renew(caller.company);
    const before = await this.db.manager.findOneBy(RateEntity, { companyId: caller.companyId, ...key });
    await this.events.recordChange<Rate>(caller, 'rate', rateKeyOf(key), before, rate);
    await this.store(caller, [rate]);
    return rateKeyOf(key);
  }

  async remove(caller: Caller, key: RateKey): Promise<string> {
    await this.revisions.renew(caller.company);
    const before = await this.view(caller, key);
    await this.db.manager.delete(RateEntity, { companyId: caller.companyId, ...key });
    await this.events.append(caller, { subject: 'rate', subjectId: rateKeyOf(key), type: 'removed', before });
    await this.tellFollowers(caller, key.date);
    return rateKeyOf(key);
  }

  /** The company's revision has been renewed. */
  async store(caller: Caller, rates: Rate[]): Promise<void> {
    const [since] = rates.map(({ date }) => date).sort();
    if (!since) return;
    const rows = rates.map((rate) => ({ ...rate, companyId: caller.companyId }));
    await this.db.rows(sql`
      INSERT INTO rates SELECT * FROM ${rowsOf('rates', rows)}
      ON CONFLICT (company_id, "from", "to", date) DO UPDATE SET rate = excluded.rate`);
    await this.tellFollowers(caller, since);
  }

  private knownOn(companyId: string, date: string): Promise<CurrentRate[]> {
    const own = sql`(SELECT * FROM rates WHERE company_id = ${companyId})`;
    return this.db.rows(sql`
      SELECT *, false AS from_feed FROM (${latestOfEachPair(own, date)}) own
      UNION ALL SELECT *, true FROM (${latestOfEachPair(sql`feed_rates`, date)}) feed`);
  }
}
