import { z } from 'zod';
import { STATUSES } from '../documents/kinds';
import { byId, bytes, calendarDate, decimal, id, name, page, pageQuery, text, timestamp } from '../http/fields';
import { defineRoutes } from '../http/route';
import { TABLE_FORMATS, tableLanguage, type TableFormat } from '../imports/contract';
import { ENTRY_KINDS } from '../ledger/voucher';
import { BOOKKEEPERS } from '../members/roles';

export const MAX_BATCH_ENTRIES = 10_000;

export const JOURNAL_LAYOUTS = ['xlsx', 'csv', 'kingdee', 'xero', 'quickbooks'] as const;
export type JournalLayout = (typeof JOURNAL_LAYOUTS)[number];

export const LAYOUT_FORMATS: Record<JournalLayout, TableFormat> = {
  xlsx: 'xlsx',
  csv: 'csv',
  kingdee: 'xlsx',
  xero: 'csv',
  quickbooks: 'csv',
};

const voucherLine = z.object({
  subjectId: id,
  code: z.string(),
  name: z.string(),
  amount: decimal.describe('A debit is positive and a credit negative'),
  department: z.string().nullable(),
  project: z.string().nullable(),
  person: z.string().nullable(),
});
export type VoucherLine = z.infer<typeof voucherLine>;

export const voucher = z.object({ total: decimal.describe('Of either side'), postings: z.array(voucherLine) });
export type Voucher = z.infer<typeof voucher>;

export const journalEntry = voucher.extend({
  id,
  number: z.int(),
  date: calendarDate,
  kind: z.enum(ENTRY_KINDS),
  memo: z.string(),
  reversalReason: z.string().nullable().describe('Set on an entry that reverses an earlier one'),
  documentId: id.nullable(),
  documentNumber: z.string().nullable(),
  directPaymentId: id.nullable(),
  batchNumber: z.int().nullable().describe('The batch that first exported it'),
});
export type JournalEntry = z.infer<typeof journalEntry>;

const selection = z.object({
  from: calendarDate.optional(),
  to: calendarDate.optional(),
  entries: z.enum(['unexported', 'all']).default('unexported'),
});
export type JournalSelection = z.output<typeof selection>;

const journalTotals = z.object({
  entryCount: z.int(),
  exportedCount: z.int(),
  total: decimal,
  subjects: z.array(z.object({ code: z.string(), name: z.string(), debit: decimal, credit: decimal })),
});
export type JournalTotals = z.infer<typeof journalTotals>;

const fileChoice = z.object({ layout: z.enum(JOURNAL_LAYOUTS).default('xlsx'), language: tableLanguage });
export type JournalFileChoice = z.output<typeof fileChoice>;

const journalBatch = z.object({
  id,
  number: z.int(),
  layout: z.enum(JOURNAL_LAYOUTS),
  format: z.enum(TABLE_FORMATS),
  firstDate: calendarDate,
  lastDate: calendarDate,
  entryCount: z.int(),
  total: decimal,
  createdById: id,
  createdAt: timestamp,
});
export type JournalBatch = z.infer<typeof journalBatch>;

const closing = z.object({ closedThrough: calendarDate.nullable().describe('The last day that takes no entries') });

const accrualDay = z.object({ asOf: calendarDate });

const accrual = z.object({
  total: decimal,
  postings: z.array(voucherLine),
  claims: z.array(z.object({ id, number: z.string(), title: z.string(), status: z.enum(STATUSES), amount: decimal })),
});
export type Accrual = z.infer<typeof accrual>;

const read = { method: 'GET', access: BOOKKEEPERS } as const;

export const journalRoutes = defineRoutes({
  listJournalEntries: {
    ...read,
    path: '/journal/entries',
    summary: 'List the ledger’s entries, newest first',
    query: pageQuery(200).extend(selection.shape),
    reply: page(journalEntry),
  },
  getJournalTotals: {
    ...read,
    path: '/journal/totals',
    summary: 'Sum the ledger’s entries by subject',
    query: selection,
    reply: journalTotals,
  },
  listJournalBatches: {
    ...read,
    path: '/journal/batches',
    summary: 'List the exports, newest first',
    query: pageQuery(200),
    reply: page(journalBatch),
  },
  createJournalBatch: {
    method: 'POST',
    path: '/journal/batches',
    summary: 'Export entries as a numbered batch',
    access: BOOKKEEPERS,
    creates: true,
    body: z.strictObject({ ...selection.shape, ...fileChoice.shape }),
    reply: journalBatch,
  },
  downloadJournalBatch: {
    ...read,
    path: '/journal/batches/:id',
    summary: 'Get a batch’s file, which is the same every time',
    params: byId,
    reply: bytes,
  },
  getClosing: { ...read, path: '/journal/closing', summary: 'Read how far the books are closed', reply: closing },
  closeBooks: {
    method: 'PUT',
    path: '/journal/closing',
    summary: 'Close the books through a past day, or reopen them by naming an earlier one',
    access: BOOKKEEPERS,
    body: closing,
    reply: closing,
  },
  getAccrual: {
    ...read,
    path: '/journal/accrual',
    summary: 'Sum the submitted expenses up to a day that were not paid by then',
    query: accrualDay,
    reply: accrual,
  },
  downloadAccrual: {
    ...read,
    path: '/journal/accrual/file',
    summary: 'Export the accrual as a voucher, with its reversal on the next day',
    query: accrualDay.extend({ ...fileChoice.shape, creditCode: text(40).min(1), creditName: name }),
    reply: bytes,
  },
});
