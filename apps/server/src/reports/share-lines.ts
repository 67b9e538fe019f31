import { fields, FINANCE, mayRead, toDecimal } from '@defray/core';
import type { DocumentState, Minor, Page, PageQuery, ReportLine } from '@defray/core';
import { Injectable } from '@nestjs/common';
import { sumBy, uniq } from 'es-toolkit';
import sql, { empty, raw, type Sql } from 'sql-template-tag';
import { z } from 'zod';
import { Database } from '../platform/database/database';
import type { Caller } from '../platform/http/caller';
import { pageOf, readCursor } from '../platform/http/paging';
import { PaidShares } from './paid-shares';
import { reachOf } from './reach';
import { sharesIn, type Selection } from './selection';

export type LineRow = Omit<ReportLine, 'id' | 'recordId' | 'amount' | 'against'> & {
  id: number | string;
  recordId: string;
  amount: Minor;
  against?: Minor;
};

const position = z.object({ isPaid: z.boolean(), day: fields.calendarDate, id: z.int() });
type Position = z.infer<typeof position>;

const before = (day: Sql, last: Position | undefined) =>
  last ? sql`AND ${day} <= ${last.day} AND (${day}, id) < (${last.day}, ${last.id})` : empty;

/** Lists the shares of a selection: the unpaid ones, and then the paid, each with the latest first. */
@Injectable()
export class ShareLines {
  constructor(
    private readonly db: Database,
    private readonly paidShares: PaidShares,
  ) {}

  async list(caller: Caller, selection: Selection, { limit, cursor }: PageQuery): Promise<Page<ReportLine>> {
    const { companyId } = caller;
    const last = readCursor(position, cursor);
    const rows: LineRow[] = [];
    const take = async (shares: Sql, day: Sql, after?: Position) =>
      rows.push(...(await this.read(selection, sql`${shares} ${before(day, after)}`, day, limit + 1 - rows.length)));

    if (!last?.isPaid && selection.stages.some((stage) => stage !== 'paid'))
      await take(sharesIn(companyId, selection, 'unpaid'), sql`expense_date`, last);
    if (rows.length <= limit && selection.stages.includes('paid')) {
      const after = last?.isPaid ? last : undefined;
      const onDays = await this.daysToSearch(companyId, selection, limit + 1, after?.day);
      await take(sql`${sharesIn(companyId, selection, 'paid')} ${onDays}`, sql`paid_on`, after);
    }
    return this.present(
      caller,
      pageOf(rows, limit, ({ paidOn, date, id }) => ({ isPaid: paidOn !== null, day: paidOn ?? date, id })),
    );
  }

  /** A leader reports on more than they may open. What was written on such a record is left out. */
  async present(caller: Caller, { items, nextCursor }: Page<LineRow>): Promise<Page<ReportLine>> {
    const mayOpen = await this.openableAmong(caller, items);
    const inHome = (amount: Minor) => toDecimal(amount, caller.company.homeCurrency);
    const lineOf = (row: LineRow): ReportLine => ({
      ...row,
      ...(!mayOpen(row) && { recordId: null, invoiceNo: null, title: row.source === 'vendor' ? row.title : '' }),
      id: String(row.id),
      amount: inHome(row.amount),
      against: row.against === undefined ? undefined : inHome(row.against),
    });
    return { items: items.map(lineOf), nextCursor };
  }

  private async openableAmong(caller: Caller, rows: LineRow[]): Promise<(row: LineRow) => boolean> {
    if (!reachOf(caller)) return () => true;
    const documents = await this.db.rows<DocumentState & { id: string }>(sql`
      SELECT * FROM documents
      WHERE company_id = ${caller.companyId} AND id = ANY(${uniq(rows.map(({ recordId }) => recordId))})`);
    const readable = new Set(documents.filter((document) => mayRead(caller, document)).map(({ id }) => id));
    const isFinance = caller.directory.hasAnyRole(caller.userId, FINANCE);
    return ({ source, recordId }) => (source === 'vendor' ? isFinance : readable.has(recordId));
  }

  /** Memory knows on which days the next lines lie, which spares the database a search through years of others. */
  private async daysToSearch(companyId: string, selection: Selection, count: number, lastDay?: string) {
    if (!selection.sources.includes('line')) return empty;
    const { columns, days } = await this.paidShares.daysOf(companyId, selection);
    const { add } = columns.summing(selection, 'source');
    const dates: string[] = [];
    let found = 0;
    for (const { date, blocks } of days) {
      if (found >= count || (lastDay && date > lastDay)) continue;
      const onDay = blocks && sumBy(blocks, add);
      if (onDay !== 0) dates.push(date);
      if (date !== lastDay) found += onDay ?? 0;
    }
    if (dates.length === 0) return sql`AND false`;
    // An ordered index scan applies ANY only as a filter, so without BETWEEN it would read every earlier day.
    return sql`AND paid_on BETWEEN ${dates.at(-1)} AND ${dates[0]} AND paid_on = ANY(${dates})`;
  }

  private read({ measure }: Selection, shares: Sql, day: Sql, count: number) {
    return this.db.rows<LineRow>(sql`
      SELECT s.id, s.source, s.record_id, s.stage, s.expense_date AS date, s.paid_on, s.type_id, s.subject_id,
        s.department_id, s.project_id, s.applicant_id, s.charge_to_id, s.payee_id, s.${raw(measure)} AS amount,
        d.number, coalesce(nullif(l.merchant, ''), p.vendor, d.title) AS title,
        coalesce(l.invoice_no, p.invoice_no) AS invoice_no, (s.amount < 0) <> coalesce(l.amount < 0, false) AS reversal
      FROM (SELECT company_id, record_id, id FROM ${shares} ORDER BY ${day} DESC, id DESC LIMIT ${count}) chosen
        JOIN cost_shares s USING (company_id, record_id, id)
        LEFT JOIN documents d ON d.company_id = s.company_id AND d.id = s.record_id
        LEFT JOIN expense_lines l ON l.company_id = s.company_id AND l.id = s.line_id AND l.claim_id = s.record_id
        LEFT JOIN direct_payments p ON p.company_id = s.company_id AND p.id = s.record_id
      ORDER BY s.${day} DESC, s.id DESC`);
  }
}
