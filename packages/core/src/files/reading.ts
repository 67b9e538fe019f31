import { z } from 'zod';
import { calendarDate, decimal } from '../http/fields';

export const READING_LIMITS = { pages: 100, megapixels: 120, unzippedMb: 50, seconds: 90, memoryMb: 1500 };

export const UNREAD_REASONS = [
  'damaged',
  'encrypted',
  'unknown',
  'doctype',
  'too_many_pages',
  'too_many_pixels',
  'too_large',
  'too_demanding',
  'nothing_found',
] as const;
export type UnreadReason = (typeof UNREAD_REASONS)[number];

const found = z.string().nullable();

export const fileReading = z.object({
  kind: z
    .enum(['e_invoice', 'receipt', 'unread', 'pending'])
    .describe('An e-invoice states its fields. A receipt’s were picked from its print, and can be wrong'),
  reason: z.enum(UNREAD_REASONS).nullable().describe('Why it was not read'),
  pages: z.int().describe('How many pages can be had as pictures'),
  invoiceNo: found,
  invoiceCode: found.describe('Older Chinese invoices have one before their number'),
  date: calendarDate.nullable(),
  currency: found,
  total: decimal.nullable().describe('With tax. Negative on a credit note'),
  tax: decimal.nullable(),
  seller: found,
  sellerTaxId: found,
  buyer: found,
  buyerTaxId: found,
  note: found,
  items: z.array(
    z.object({
      name: z.string(),
      quantity: decimal.nullable(),
      amount: decimal.nullable().describe('Without tax'),
      taxPercent: decimal.nullable(),
    }),
  ),
});
export type FileReading = z.infer<typeof fileReading>;

export const blankReading = (kind: FileReading['kind'], reason: UnreadReason | null = null): FileReading => ({
  kind,
  reason,
  pages: 0,
  invoiceNo: null,
  invoiceCode: null,
  date: null,
  currency: null,
  total: null,
  tax: null,
  seller: null,
  sellerTaxId: null,
  buyer: null,
  buyerTaxId: null,
  note: null,
  items: [],
});

/** The number that an expense takes. An older Chinese invoice's is unique only together with its code. */
export const fullInvoiceNo = ({ invoiceCode, invoiceNo }: Pick<FileReading, 'invoiceCode' | 'invoiceNo'>) =>
  invoiceCode && invoiceNo ? `${invoiceCode}-${invoiceNo}` : invoiceNo;

/** What an expense is checked against. */
export const invoiceFacts = fileReading.pick({
  invoiceNo: true,
  invoiceCode: true,
  currency: true,
  total: true,
  buyer: true,
  buyerTaxId: true,
});
export type InvoiceFacts = z.infer<typeof invoiceFacts>;
