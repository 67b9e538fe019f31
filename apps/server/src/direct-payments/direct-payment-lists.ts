import { fields, toDecimal, type DirectPayment, type Page, type Vendor } from '@defray/core';
import { Injectable } from '@nestjs/common';
import { omit } from 'es-toolkit';
import sql, { empty, type Sql } from 'sql-template-tag';
import { z } from 'zod';
import { contains } from '../platform/database/contains';
import { Database } from '../platform/database/database';
import type { Call } from '../platform/http/call';
import type { Caller } from '../platform/http/caller';
import { pageOf, readCursor } from '../platform/http/paging';
import { refuse } from '../platform/refused';
import type { DirectPaymentEntity } from './direct-payment.entity';

type Row = DirectPaymentEntity & Pick<DirectPayment, 'possibleDuplicate' | 'reversal'> & { entryNumber: number };

const CURSOR = z.tuple([fields.calendarDate, z.int32()]);

/** Whether an expense or another payment holds a file of payment `v`. `receipts <> '[]'` selects the partial indexes. */
const HAS_DUPLICATE_FILE = sql`EXISTS (
  SELECT FROM jsonb_array_elements(v.receipts) receipt,
    jsonb_build_array(jsonb_build_object('fingerprint', receipt -> 'fingerprint')) same_file
  WHERE EXISTS (
    SELECT FROM direct_payments o WHERE o.company_id = v.company_id AND o.id <> v.id AND NOT o.reversed
      AND o.receipts <> '[]' AND o.receipts @> same_file
  ) OR EXISTS (
    SELECT FROM expense_lines l WHERE l.company_id = v.company_id AND l.receipts <> '[]' AND l.receipts @> same_file))`;

const present = ({ company }: Caller, row: Row): DirectPayment => ({
  ...omit(row, ['companyId', 'vendorKey', 'invoiceKey', 'entryId', 'entryNumber', 'reversed']),
  amount: toDecimal(row.amount, company.homeCurrency),
  taxAmount: toDecimal(row.taxAmount, company.homeCurrency),
});

@Injectable()
export class DirectPaymentLists {
  constructor(private readonly db: Database) {}

  async page(
    caller: Caller,
    { search, limit, cursor }: Call<'listDirectPayments'>['query'],
  ): Promise<Page<DirectPayment>> {
    const last = readCursor(CURSOR, cursor);
    const condition = sql`${search ? contains(sql`concat_ws(' ', v.vendor, v.invoice_no, v.note)`, search) : sql`true`}
      ${last ? sql`AND (v.paid_at, e.number) < (${last[0]}, ${last[1]})` : empty}`;
    const rows = await this.find(caller, condition, limit + 1);
    const { items, nextCursor } = pageOf(rows, limit, ({ paidAt, entryNumber }) => [paidAt, entryNumber]);
    return { items: items.map((row) => present(caller, row)), nextCursor };
  }

  async view(caller: Caller, id: string): Promise<DirectPayment> {
    const [row] = await this.find(caller, sql`v.id = ${id}`, 1);
    return row ? present(caller, row) : refuse('not_found');
  }

  vendors({ companyId }: Caller): Promise<Vendor[]> {
    return this.db.rows(sql`
      SELECT vendor, type_id, dept_id FROM (
        SELECT DISTINCT ON (vendor_key) * FROM direct_payments WHERE company_id = ${companyId}
        ORDER BY vendor_key, reversed, paid_at DESC
      ) latest ORDER BY paid_at DESC, vendor_key`);
  }

  private find({ companyId }: Caller, condition: Sql, limit: number) {
    return this.db.rows<Row>(sql`
      SELECT v.*,
        (SELECT json_build_object('date', r.date, 'reason', r.reason) FROM journal_entries r
          WHERE r.company_id = v.company_id AND r.reverses_id = v.entry_id) AS reversal,
        NOT v.reversed AND (
          EXISTS (SELECT FROM direct_payments o WHERE o.company_id = v.company_id AND o.id <> v.id AND NOT o.reversed
            AND (o.vendor_key, o.paid_at, o.amount) = (v.vendor_key, v.paid_at, v.amount))
          OR EXISTS (SELECT FROM expense_lines l WHERE l.company_id = v.company_id AND l.subject_id IS NOT NULL
            AND (lower(l.merchant), l.date, l.home_amount) = (lower(v.vendor), v.paid_at, v.amount))
          OR ${HAS_DUPLICATE_FILE}
        ) AS possible_duplicate
      FROM (
        SELECT v.*, e.number AS entry_number
        FROM direct_payments v JOIN journal_entries e ON e.company_id = v.company_id AND e.id = v.entry_id
        WHERE v.company_id = ${companyId} AND ${condition} ORDER BY v.paid_at DESC, e.number DESC LIMIT ${limit}
      ) v ORDER BY v.paid_at DESC, v.entry_number DESC`);
  }
}
