import { fields, sumOf, toDecimal } from '@defray/core';
import type { JournalEntry, JournalSelection, JournalTotals, Minor, Page, PageQuery } from '@defray/core';
import { Injectable } from '@nestjs/common';
import sql, { empty, type Sql } from 'sql-template-tag';
import { z } from 'zod';
import { Revisions } from '../companies/revisions';
import { IS_VOUCHER, Vouchers } from '../ledger/vouchers';
import { Database } from '../platform/database/database';
import { Events } from '../platform/events/events';
import type { Caller } from '../platform/http/caller';
import { pageOf, readCursor } from '../platform/http/paging';
import { refuse } from '../platform/refused';

const CURSOR = z.tuple([fields.calendarDate, z.int32()]);

const IS_EXPORTED = sql`EXISTS (SELECT FROM exported_entries x WHERE x.company_id = e.company_id AND x.entry_id = e.id)`;

@Injectable()
export class JournalService {
  constructor(
    private readonly db: Database,
    private readonly events: Events,
    private readonly revisions: Revisions,
    private readonly vouchers: Vouchers,
  ) {}

  /** The condition on entry `e`. */
  async selected(companyId: string, { from = '-infinity', to = 'infinity', entries }: JournalSelection): Promise<Sql> {
    const inPeriod = sql`e.date BETWEEN ${from} AND ${to}`;
    if (entries === 'all') return inPeriod;
    // Each batch notes the number up to which every voucher has been exported, so only the rest are looked at.
    const { number } = await this.db.row<{ number: number }>(
      sql`SELECT coalesce(max(complete_through), 0) AS number FROM journal_batches WHERE company_id = ${companyId}`,
    );
    return sql`${inPeriod} AND e.number > ${number} AND NOT ${IS_EXPORTED}`;
  }

  async entries(
    caller: Caller,
    { limit, cursor, ...selection }: JournalSelection & PageQuery,
  ): Promise<Page<JournalEntry>> {
    const last = readCursor(CURSOR, cursor);
    const condition = sql`${await this.selected(caller.companyId, selection)} ${last ? sql`AND (e.date, e.number) < (${last[0]}, ${last[1]})` : empty}`;
    const entries = await this.vouchers.posted(caller, condition, 'DESC', limit + 1);
    return pageOf(entries, limit, ({ date, number }) => [date, number]);
  }

  async totals({ company }: Caller, selection: JournalSelection): Promise<JournalTotals> {
    const condition = sql`e.company_id = ${company.id} AND ${IS_VOUCHER} AND ${await this.selected(company.id, selection)}`;
    const [counts, subjects] = await Promise.all([
      this.db.row<Pick<JournalTotals, 'entryCount' | 'exportedCount'>>(sql`
        SELECT count(*)::int AS entry_count, (count(*) FILTER (WHERE ${IS_EXPORTED}))::int AS exported_count
        FROM journal_entries e WHERE ${condition}`),
      this.db.rows<{ code: string; name: string; debit: Minor; credit: Minor }>(sql`
        SELECT p.subject_code AS code, p.subject_name AS name,
          sum(greatest(p.amount, 0))::bigint AS debit, sum(greatest(-p.amount, 0))::bigint AS credit
        FROM journal_entries e JOIN postings p ON p.company_id = e.company_id AND p.entry_id = e.id
        WHERE ${condition} GROUP BY 1, 2 ORDER BY 1, 2`),
    ]);
    const inHome = (amount: Minor) => toDecimal(amount, company.homeCurrency);
    return {
      ...counts,
      total: inHome(sumOf(subjects.map(({ debit }) => debit))),
      subjects: subjects.map((subject) => ({
        ...subject,
        debit: inHome(subject.debit),
        credit: inHome(subject.credit),
      })),
    };
  }

  /** Renewing the revision waits for payments under way, so none slips into a period that is closing. */
  async close(caller: Caller, closedThrough: string | null): Promise<string> {
    const { company, today } = caller;
    if (closedThrough && closedThrough >= today) refuse('period_not_over', { field: 'closedThrough' });
    await this.revisions.renew(company);
    await this.db.rows(sql`UPDATE companies SET closed_through = ${closedThrough} WHERE id = ${company.id}`);
    const before = { closedThrough: company.closedThrough };
    await this.events.recordChange(caller, 'company', company.id, before, { closedThrough });
    return company.id;
  }
}
