import { fields, toDecimal, toMinor, type HistoryEntry, type Minor, type Page } from '@defray/core';
import { Injectable } from '@nestjs/common';
import sql, { join } from 'sql-template-tag';
import { z } from 'zod';
import { Database } from '../platform/database/database';
import type { Call } from '../platform/http/call';
import type { Caller } from '../platform/http/caller';
import { pageOf, readCursor } from '../platform/http/paging';

type Row = Omit<HistoryEntry, 'amount' | 'offset'> & { number: number; amount: Minor; offset: Minor };

const CURSOR = z.tuple([fields.calendarDate, z.int32()]);

const AMOUNT = sql`coalesce(p.amount, s.amount, v.amount, d.amount)`;
const PARTY = sql`coalesce(v.vendor, u.display_name)`;
const REFERENCE = sql`coalesce(p.reference, s.reference, v.invoice_no, '')`;

function matching({ company }: Caller, search: string) {
  const digits = search.replaceAll(',', '');
  const amount = /^\d{1,12}(\.\d+)?$/.test(digits) ? toMinor(digits, company.homeCurrency) : null;
  return sql`(${AMOUNT} = ${amount}
    OR strpos(lower(concat_ws(' ', ${PARTY}, e.memo, ${REFERENCE}, v.note, e.reason)), lower(${search})) > 0)`;
}

/** The ledger's entries as a cashier thinks of them: who was paid or paid back, how much, and how. */
@Injectable()
export class PaymentHistory {
  constructor(private readonly db: Database) {}

  async list(
    caller: Caller,
    { search, kind, limit, cursor }: Call<'listPaymentHistory'>['query'],
  ): Promise<Page<HistoryEntry>> {
    const { company } = caller;
    const last = readCursor(CURSOR, cursor);
    const conditions = [
      sql`e.company_id = ${company.id}`,
      kind && (kind === 'reversal' ? sql`e.reverses_id IS NOT NULL` : sql`e.kind = ${kind}`),
      search && matching(caller, search),
      last && sql`(e.date, e.number) < (${last[0]}, ${last[1]})`,
    ];
    const original = sql`coalesce(e.reverses_id, e.id)`;
    const rows = await this.db.rows<Row>(sql`
      SELECT e.id, e.number, e.kind, e.date, coalesce(v.note, e.memo) AS memo, e.document_id, v.id AS direct_payment_id,
        ${PARTY} AS party, ${AMOUNT} AS amount, coalesce(p.method, s.method, v.method) AS method, ${REFERENCE} AS reference,
        (SELECT coalesce(sum(o.amount), 0)::bigint FROM settlements o WHERE o.company_id = p.company_id AND o.entry_id = p.id)
          AS "offset",
        e.reason AS reversal_reason,
        EXISTS (SELECT FROM journal_entries r WHERE r.company_id = e.company_id AND r.reverses_id = e.id) AS reversed
      FROM journal_entries e
      LEFT JOIN payments p ON p.company_id = e.company_id AND p.id = ${original}
      LEFT JOIN settlements s ON s.company_id = e.company_id AND s.entry_id = ${original} AND s.advance_id = e.document_id
      LEFT JOIN direct_payments v ON v.company_id = e.company_id AND v.entry_id = ${original}
      LEFT JOIN documents d ON d.company_id = e.company_id AND d.id = e.document_id
      LEFT JOIN users u ON u.id = coalesce(p.payee_id, d.payee_id)
      WHERE ${join(conditions.filter(Boolean), ' AND ')} ORDER BY e.date DESC, e.number DESC LIMIT ${limit + 1}`);

    const { items, nextCursor } = pageOf(rows, limit, ({ date, number }) => [date, number]);
    const present = ({ number, amount, offset, ...row }: Row) => ({
      ...row,
      amount: toDecimal(row.reversalReason ? 0 - amount : amount, company.homeCurrency),
      offset: toDecimal(offset, company.homeCurrency),
    });
    return { items: items.map(present), nextCursor };
  }
}
