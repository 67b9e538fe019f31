import { customValueText, type JournalEntry } from '@defray/core';
import { compact, groupBy, sumBy } from 'es-toolkit';
import sql from 'sql-template-tag';
import type { ExpenseLineEntity } from '../lines/expense-line.entity';
import type { Database } from '../platform/database/database';
import type { Caller } from '../platform/http/caller';
import type { ExportedVoucher } from './layouts';

type Expense = Pick<ExpenseLineEntity, 'subjectId' | 'merchant' | 'invoiceNo' | 'customValues'> & {
  claimId: string;
  receiptCount: number;
};

/** Half of what an Excel cell holds, since a character can count as two. */
const MAX_DETAILS_LENGTH = 16_000;

function detailsOf({ directory }: Caller, expenses: Expense[]) {
  const nameOf = (userId: string) => directory.members.get(userId)?.displayName ?? '';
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
    SELECT claim_id, subject_id, merchant, invoice_no, custom_values, jsonb_array_length(receipts) AS receipt_count
    FROM expense_lines WHERE company_id = ${caller.companyId} AND claim_id = ANY(${entries.map((entry) => entry.documentId)})
    ORDER BY date, created_at, id`);
  const byClaim = groupBy(rows, ({ claimId }) => claimId);
  return entries.map((entry) => {
    const expenses = byClaim[entry.documentId ?? ''] ?? [];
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
