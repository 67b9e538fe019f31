import {
  fields,
  minorDigits,
  readTypedAmount,
  toDecimal,
  toMinor,
  type HistoryEntry,
  type Minor,
  type Page,
} from '@defray/core';
import { Injectable } from '@nestjs/common';
import sql, { join, type Sql } from 'sql-template-tag';
import { z } from 'zod';
import { contains } from '../platform/database/contains';
import { Database } from '../platform/database/database';
import type { Call } from '../platform/http/call';
import type { Caller } from '../platform/http/caller';
import { pageOf, readCursor } from '../platform/http/paging';

type Row = Omit<HistoryEntry, 'amount' | 'offset'> & { number: number; amount: Minor; offset: Minor };

const CURSOR = z.tuple([fields.calendarDate, z.int32()]);

const ORIGINAL = sql`coalesce(e.reverses_id, e.id)`;

/** Returns null if `search` is not an amount. The sign is dropped, since a reversal is stored as its original. */
function parseSearchAmount(search: string, currency: string): Minor | null {
  const decimal = readTypedAmount(search, minorDigits(currency)) ?? '';
  return /^-?\d{1,12}(\.\d+)?$/.test(decimal) ? Math.abs(toMinor(decimal, currency)) : null;
}

/** Looks through each table by itself, since joining them first takes seconds in a long history. */
function matching({ company, directory }: Caller, search: string) {
  const amount = parseSearchAmount(search, company.homeCurrency);
  const people = directory.findIdsByName(search);
  const says = (text: Sql) => sql`(${text} <> '' AND ${contains(text, search)})`;
  const hasRow = (table: Sql, condition: Sql) =>
    sql`EXISTS (SELECT FROM ${table} WHERE company_id = ${company.id} AND entry_id = ${ORIGINAL} AND (${condition}))`;
  const ofAdvance = (condition: Sql) => sql`EXISTS (
    SELECT FROM documents WHERE company_id = ${company.id} AND id = e.document_id AND kind = 'advance' AND ${condition})`;
  return sql`(${says(sql`e.memo`)} OR ${says(sql`e.reason`)}
    OR ${hasRow(sql`payments`, sql`amount = ${amount} OR payee_id = ANY(${people}) OR ${says(sql`reference`)}`)}
    OR ${hasRow(sql`settlements`, sql`kind <> 'offset' AND (amount = ${amount} OR ${says(sql`reference`)})`)}
    OR ${hasRow(sql`direct_payments`, sql`amount = ${amount} OR ${says(sql`concat_ws(' ', vendor, invoice_no, note)`)}`)}
    OR ${ofAdvance(sql`payee_id = ANY(${people})`)} OR e.kind = 'opening' AND ${ofAdvance(sql`amount = ${amount}`)})`;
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
    const rows = await this.db.rows<Row>(sql`
      SELECT e.id, e.number, e.kind, e.date, coalesce(v.note, e.memo) AS memo, e.document_id, v.id AS direct_payment_id,
        coalesce(v.vendor, u.display_name) AS party, coalesce(p.amount, s.amount, v.amount, d.amount) AS amount,
        coalesce(p.method, s.method, v.method) AS method, coalesce(p.reference, s.reference, v.invoice_no, '') AS reference,
        (SELECT coalesce(sum(o.amount), 0)::bigint FROM settlements o WHERE o.company_id = p.company_id AND o.entry_id = p.id)
          AS "offset",
        e.reason AS reversal_reason,
        EXISTS (SELECT FROM journal_entries r WHERE r.company_id = e.company_id AND r.reverses_id = e.id) AS reversed
      FROM journal_entries e
      LEFT JOIN payments p ON p.company_id = e.company_id AND p.id = ${ORIGINAL}
      LEFT JOIN settlements s ON s.company_id = e.company_id AND s.entry_id = ${ORIGINAL} AND s.advance_id = e.document_id
      LEFT JOIN direct_payments v ON v.company_id = e.company_id AND v.entry_id = ${ORIGINAL}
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
