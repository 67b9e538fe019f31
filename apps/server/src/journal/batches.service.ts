import { randomUUID } from 'node:crypto';
import { LAYOUT_FORMATS, MAX_BATCH_ENTRIES, sumOf, toDecimal, toMinor } from '@defray/core';
import type {
  JournalBatch,
  JournalFileChoice,
  JournalSelection,
  Minor,
  Page,
  PageQuery,
  TableFormat,
} from '@defray/core';
import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import { z } from 'zod';
import { Charts } from '../chart/charts';
import { IS_VOUCHER, Vouchers } from '../ledger/vouchers';
import { Clock } from '../platform/clock';
import { Counters } from '../platform/database/counters';
import { Database } from '../platform/database/database';
import type { Caller } from '../platform/http/caller';
import { pageOf, readCursor } from '../platform/http/paging';
import { refuse } from '../platform/refused';
import { tableFile, type Table } from '../platform/tables';
import { withExpenseDetails } from './expense-details';
import { exportedMemo } from './exported-memo';
import { JournalService } from './journal.service';
import { journalTable } from './layouts';

type BatchRow = Omit<JournalBatch, 'total' | 'createdAt'> & { total: Minor; createdAt: Date };

/** The exported cells are kept, so that no later rename or change of layout alters a batch. */
type Content = Table & { version: 1 };

@Injectable()
export class BatchesService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly counters: Counters,
    private readonly charts: Charts,
    private readonly vouchers: Vouchers,
    private readonly journal: JournalService,
  ) {}

  async list(caller: Caller, { limit, cursor }: PageQuery): Promise<Page<JournalBatch>> {
    const last = readCursor(z.int32(), cursor);
    const batches = await this.find(caller, last ? sql`number < ${last}` : sql`true`, limit + 1);
    return pageOf(batches, limit, ({ number }) => number);
  }

  async view(caller: Caller, id: string): Promise<JournalBatch> {
    const [batch] = await this.find(caller, sql`id = ${id}`, 1);
    return batch ?? refuse('not_found');
  }

  async create(caller: Caller, request: JournalSelection & JournalFileChoice): Promise<string> {
    const { companyId, userId, company } = caller;
    // Taking the number first makes a second export wait, and then find these entries gone.
    const number = await this.counters.next(companyId, 'journal batch');
    const selected = await this.journal.selected(companyId, request);
    const entries = await this.vouchers.posted(caller, selected, 'ASC', MAX_BATCH_ENTRIES + 1);
    if (entries.length === 0) refuse('nothing_to_export');
    if (entries.length > MAX_BATCH_ENTRIES) refuse('batch_too_large', { params: { limit: MAX_BATCH_ENTRIES } });

    const id = randomUUID();
    const vouchers = await withExpenseDetails(
      this.db,
      caller,
      entries.map((entry) => ({ ...entry, memo: exportedMemo(entry, request.language) })),
    );
    const content: Content = {
      version: 1,
      ...journalTable(vouchers, request, await this.charts.of(company), company.homeCurrency),
    };
    const total = sumOf(entries.map((entry) => toMinor(entry.total, company.homeCurrency)));
    const ids = entries.map((entry) => entry.id);
    const completeThrough = sql`coalesce(
      (SELECT min(number) - 1 FROM journal_entries e WHERE company_id = ${companyId} AND ${IS_VOUCHER}
        AND ${await this.journal.selected(companyId, { entries: 'unexported' })} AND id <> ALL(${ids})),
      (SELECT max(number) FROM journal_entries WHERE company_id = ${companyId}))`;
    await this.db.rows(sql`
      WITH batch AS (
        INSERT INTO journal_batches (company_id, id, number, layout, format, first_date, last_date, entry_count, total,
          content, created_by_id, created_at, complete_through)
        VALUES (${companyId}, ${id}, ${number}, ${request.layout}, ${LAYOUT_FORMATS[request.layout]}, ${entries[0]?.date},
          ${entries.at(-1)?.date}, ${entries.length}, ${total}, ${content}, ${userId}, ${this.clock.now()}, ${completeThrough})
        RETURNING company_id, id
      )
      INSERT INTO exported_entries (company_id, batch_id, entry_id)
      SELECT company_id, id, unnest(${ids}::uuid[]) FROM batch ON CONFLICT DO NOTHING`);
    return id;
  }

  async file({ companyId }: Caller, id: string) {
    const [batch] = await this.db.rows<{ content: Content; format: TableFormat }>(
      sql`SELECT content, format FROM journal_batches WHERE company_id = ${companyId} AND id = ${id}`,
    );
    return batch ? tableFile(batch.content, batch.format) : refuse('not_found');
  }

  private async find({ company }: Caller, condition: Sql, limit: number): Promise<JournalBatch[]> {
    const rows = await this.db.rows<BatchRow>(sql`
      SELECT id, number, layout, format, first_date, last_date, entry_count, total, created_by_id, created_at
      FROM journal_batches WHERE company_id = ${company.id} AND ${condition} ORDER BY number DESC LIMIT ${limit}`);
    return rows.map((row) => ({
      ...row,
      total: toDecimal(row.total, company.homeCurrency),
      createdAt: row.createdAt.toISOString(),
    }));
  }
}
