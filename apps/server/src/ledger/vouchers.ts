import { sumOf, toDecimal } from '@defray/core';
import type { JournalEntry, Minor, Posting, Voucher, VoucherLine } from '@defray/core';
import { Injectable } from '@nestjs/common';
import { groupBy, omit } from 'es-toolkit';
import sql, { raw, type Sql } from 'sql-template-tag';
import { Database } from '../platform/database/database';
import { rowsOf } from '../platform/database/rows-of';
import type { Caller } from '../platform/http/caller';

type NamedPosting = Omit<VoucherLine, 'amount'> & { entryId: string; amount: Minor };

/** Leaves out opening balances, which the company's books already hold. */
export const IS_VOUCHER = sql`e.kind <> 'opening'`;

/** Rows for `postings`, each with its subject's code and name of the day, so that editing the chart changes no voucher. */
export function postingRows(companyId: string, entries: readonly { id?: string; postings: readonly Posting[] }[]): Sql {
  const numbered = entries.flatMap(({ id, postings }) =>
    postings.map((posting, index) => ({ ...posting, entryId: id, position: index + 1 })),
  );
  return sql`(
    SELECT p.entry_id, p.position, p.subject_id, s.code AS subject_code, s.name AS subject_name, p.amount,
      p.department_id, p.project_id, p.person_id, p.advance_id
    FROM ${rowsOf('postings', numbered)} p LEFT JOIN subjects s ON s.company_id = ${companyId} AND s.id = p.subject_id)`;
}

function voucherOf({ company: { homeCurrency } }: Caller, postings: NamedPosting[] = []): Voucher {
  return {
    total: toDecimal(sumOf(postings.map(({ amount }) => Math.max(amount, 0))), homeCurrency),
    postings: postings.map((line) => ({ ...omit(line, ['entryId']), amount: toDecimal(line.amount, homeCurrency) })),
  };
}

/** Postings as people read them, whether or not they are in the ledger yet. */
@Injectable()
export class Vouchers {
  constructor(private readonly db: Database) {}

  async unposted(caller: Caller, postings: readonly Posting[]): Promise<Voucher> {
    return voucherOf(caller, await this.named(caller, postingRows(caller.companyId, [{ postings }])));
  }

  /** `condition` speaks of the entry as `e`. */
  async posted(caller: Caller, condition: Sql, order: 'ASC' | 'DESC', limit?: number): Promise<JournalEntry[]> {
    const { companyId } = caller;
    const inOrder = raw(`ORDER BY e.date ${order}, e.number ${order}`);
    const entries = await this.db.rows<Omit<JournalEntry, keyof Voucher>>(sql`
      SELECT e.id, e.number, e.date, e.kind, e.memo, e.reason AS reversal_reason, e.document_id,
        d.number AS document_number, v.id AS direct_payment_id, b.number AS batch_number
      FROM (
        SELECT * FROM journal_entries e WHERE e.company_id = ${companyId} AND ${IS_VOUCHER} AND ${condition}
        ${inOrder} LIMIT ${limit ?? null}
      ) e
      LEFT JOIN documents d ON d.company_id = e.company_id AND d.id = e.document_id
      LEFT JOIN direct_payments v ON v.company_id = e.company_id AND v.entry_id = coalesce(e.reverses_id, e.id)
      LEFT JOIN exported_entries x ON x.company_id = e.company_id AND x.entry_id = e.id
      LEFT JOIN journal_batches b ON b.company_id = e.company_id AND b.id = x.batch_id
      ${inOrder}`);
    if (entries.length === 0) return [];

    const ids = entries.map(({ id }) => id);
    const rows = sql`(SELECT * FROM postings WHERE company_id = ${companyId} AND entry_id = ANY(${ids}))`;
    const postings = groupBy(await this.named(caller, rows), ({ entryId }) => entryId);
    return entries.map((entry) => ({ ...entry, ...voucherOf(caller, postings[entry.id]) }));
  }

  private named({ companyId }: Caller, postings: Sql) {
    return this.db.rows<NamedPosting>(sql`
      SELECT p.entry_id, p.subject_id, p.subject_code AS code, p.subject_name AS name, p.amount,
        d.name AS department, j.name AS project, u.display_name AS person
      FROM ${postings} p
      LEFT JOIN departments d ON d.company_id = ${companyId} AND d.id = p.department_id
      LEFT JOIN projects j ON j.company_id = ${companyId} AND j.id = p.project_id
      LEFT JOIN users u ON u.id = p.person_id
      ORDER BY p.position`);
  }
}
