import { customValueText, type JournalEntry } from '@defray/core';
import { compact, groupBy, sumBy } from 'es-toolkit';
import sql from 'sql-template-tag';
import type { ExpenseLineEntity } from '../lines/expense-line.entity';
import type { Database } from '../platform/database/database';
import type { Caller } from '../platform/http/caller';
import type { ExportedVoucher } from './layouts';

type Expense = Pick<ExpenseLineEntity, 'subjectId' | 'merchant' | 'invoiceNo' | 'customValues'> & {
  /** A claim, or the entry of a vendor payment. */
  recordId: string;
  receiptCount: number;
};

/** Half of what an Excel cell holds, since a character can count as two. */
const MAX_DETAILS_LENGTH = 16_000;

function detailsOf({ directory }: Caller, expenses: Expense[]) {
  const nameOf = (userId: string) => directory.nameOf(userId);
  const texts = expenses.map(({ merchant, invoiceNo, customValues }) =>
    compact([
      merchant,
      invoiceNo,
      ...customValues.map((value) => `${value.label}: ${customValueText(value, nameOf)}`),
    ]).join(', '),
  );
  const characters = [...compact(texts).join('; ')];
  return characters.slice(0, MAX_DETAILS_LENGTH).join('') + (characters.length > MAX_DETAILS_LENGTH ? '…' : '');
}

/** Adds what lies behind each voucher: its receipts, and each subject's merchants, invoices and custom values. */
export async function withExpenseDetails(
  db: Database,
  caller: Caller,
  entries: JournalEntry[],
): Promise<ExportedVoucher[]> {
  const rows = await db.rows<Expense>(sql`
    SELECT claim_id AS record_id, subject_id, merchant, invoice_no, custom_values,
      jsonb_array_length(receipts) AS receipt_count
    FROM expense_lines WHERE company_id = ${caller.companyId} AND claim_id = ANY(${entries.map((entry) => entry.documentId)})
    ORDER BY date, created_at, id`);
  const ofVendors = await db.rows<Expense>(sql`
    SELECT v.entry_id AS record_id, p.subject_id, v.vendor AS merchant, v.invoice_no, '[]'::jsonb AS custom_values,
      jsonb_array_length(v.receipts) AS receipt_count
    FROM direct_payments v JOIN postings p ON p.company_id = v.company_id AND p.entry_id = v.entry_id AND p.position = 1
    WHERE v.company_id = ${caller.companyId} AND v.entry_id = ANY(${entries.map((entry) => entry.id)})`);
  const byRecord = groupBy([...rows, ...ofVendors], ({ recordId }) => recordId);
  return entries.map((entry) => {
    const expenses = byRecord[entry.documentId ?? entry.id] ?? [];
    return {
      ...entry,
      receiptCount: sumBy(expenses, ({ receiptCount }) => receiptCount),
      postings: entry.postings.map((posting) => {
        const behind = expenses.filter(({ subjectId }) => subjectId === posting.subjectId);
        return { ...posting, details: detailsOf(caller, behind) };
      }),
    };
  });
}
