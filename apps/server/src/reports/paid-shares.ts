import { Injectable, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { clamp, sumBy } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import sql, { raw } from 'sql-template-tag';
import { HOUR_MS } from '../platform/clock';
import { Database } from '../platform/database/database';
import { BackgroundLoop } from '../platform/jobs/background-loop';
import { MEGABYTE } from '../platform/sizes';
import type { Selection } from './selection';
import { bytesOf, KEY_COLUMNS, ShareColumns, type Block, type ShareBatch } from './share-columns';

const BLOCK_SHARES = 5000;
/** About two million shares. Beyond it the companies that reported longest ago are dropped. */
const MOST_BYTES = 80 * MEGABYTE;

const rowsByValue = (column: string) => `(
  SELECT json_agg(pair) FROM (SELECT json_build_array(${column}, array_agg(place)) AS pair FROM shares GROUP BY ${column}) pairs)`;

/** A day on which the journal has entries. It has no blocks until its shares have been read. */
type Day = { date: string; blocks?: Block[] };

class Held {
  readonly columns = new ShareColumns();
  readonly days = new Map<string, Day>();
  lastEntry = 0;

  bytes = 0;

  /** A day is replaced and not emptied, so that a read of it that is under way comes to nothing. */
  outdate(date: string) {
    this.bytes -= sumBy(this.days.get(date)?.blocks ?? [], bytesOf);
    this.days.set(date, { date });
  }

  fill(day: Day, blocks: Block[]) {
    if (this.days.get(day.date) !== day) return;
    this.bytes += sumBy(blocks, bytesOf);
    this.days.set(day.date, { ...day, blocks });
  }
}

/**
 * Keeps paid shares in memory by payment day. No index or table of totals sums a million of them under any mix of
 * filters within 100 ms, and these arrays do, at no cost to a payment.
 *
 * Paid shares are only ever added, each together with a journal entry of its day, and entries commit in the order of
 * their numbers. So one look at the journal tells any server which days to read again. They are read in the background,
 * and until then the database answers for them.
 */
@Injectable()
export class PaidShares implements OnModuleInit, OnModuleDestroy {
  private readonly companies = new LRUCache<string, Held>({ maxSize: MOST_BYTES, max: 500 });
  private readonly behind = new Set<string>();
  private readonly reader = new BackgroundLoop('read paid shares', () => this.readBehind());

  constructor(private readonly db: Database) {}

  onModuleInit() {
    this.reader.start(HOUR_MS);
  }

  onModuleDestroy() {
    this.companies.clear();
    return this.reader.stop();
  }

  /** The days on which shares of a selection can have been paid, the latest first. */
  async daysOf(companyId: string, { day, from, to }: Selection): Promise<{ columns: ShareColumns; days: Day[] }> {
    const held = this.companies.get(companyId) ?? this.keep(companyId, new Held());
    const changed = await this.db.rows<{ date: string; number: number }>(sql`
      SELECT date, max(number) AS number FROM journal_entries
      WHERE company_id = ${companyId} AND number BETWEEN ${held.lastEntry + 1} AND (
        SELECT max(number) FROM journal_entries WHERE company_id = ${companyId})
      GROUP BY date ORDER BY date DESC`);
    for (const { date, number } of changed) {
      held.outdate(date);
      held.lastEntry = Math.max(held.lastEntry, number);
    }

    const days = [...held.days.values()].filter(({ date }) => day !== 'paid_on' || (date >= from && date <= to));
    if (days.some(({ blocks }) => !blocks)) {
      this.behind.add(companyId);
      void this.catchUp();
    }
    return { columns: held.columns, days: days.sort((one, other) => (one.date < other.date ? 1 : -1)) };
  }

  /** Resolves once every day that a report has asked for is in memory. */
  catchUp(): Promise<void> {
    return this.reader.run();
  }

  private keep(companyId: string, held: Held) {
    this.companies.delete(companyId);
    this.companies.set(companyId, held, { size: clamp(held.bytes, 1, MOST_BYTES) });
    return held;
  }

  private async readBehind() {
    for (const companyId of this.behind) {
      this.behind.delete(companyId);
      const held = this.companies.peek(companyId);
      if (!held) continue;
      const isWanted = () => this.companies.peek(companyId) === held;
      for (const day of held.days.values()) {
        if (!isWanted() || held.bytes >= MOST_BYTES) break;
        if (!day.blocks) held.fill(day, await this.read(companyId, day.date, held.columns));
      }
      if (isWanted()) this.keep(companyId, held);
    }
  }

  private async read(companyId: string, date: string, columns: ShareColumns) {
    const blocks: Block[] = [];
    for (let batch = await this.batchAfter(0, companyId, date); batch;) {
      blocks.push(columns.pack(batch));
      batch = batch.amounts.length < BLOCK_SHARES ? undefined : await this.batchAfter(batch.lastId, companyId, date);
    }
    return blocks;
  }

  private async batchAfter(afterId: number, companyId: string, date: string) {
    const [batch] = await this.db.rows<ShareBatch & { lastId: number }>(sql`
      WITH shares AS (
        SELECT *, row_number() OVER (ORDER BY id) - 1 AS place FROM (
          SELECT * FROM cost_shares WHERE company_id = ${companyId} AND stage = 'paid' AND paid_on = ${date}
            AND id > ${afterId} ORDER BY id LIMIT ${BLOCK_SHARES}) batch)
      SELECT json_build_array(${raw(KEY_COLUMNS.map(rowsByValue).join())}) AS keys,
        json_agg(amount ORDER BY place) AS amounts, json_agg(coalesce(over_by, 0) ORDER BY place) AS excesses,
        min(expense_date) AS since, max(expense_date) AS until, max(id) AS last_id
      FROM shares
      HAVING count(*) > 0`);
    return batch;
  }
}
