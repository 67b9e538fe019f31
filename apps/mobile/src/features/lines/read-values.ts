import {
  fullInvoiceNo,
  isCurrency,
  minorDigits,
  readTypedAmount,
  sumOf,
  toDecimal,
  toMinor,
  type FileReading,
} from '@defray/core';
import { compact, pickBy, uniqBy } from 'es-toolkit';
import type { ReadFile } from '@/features/files/use-reading';
import type { ExpenseValues } from './expense-values';

export const READ_FIELDS = ['amount', 'currency', 'taxAmount', 'date', 'merchant', 'invoiceNo'] as const;
export type ReadField = (typeof READ_FIELDS)[number];
export type ReadValues = Partial<Record<ReadField, string>>;

/** The summed total and tax of `invoices`, or undefined unless there are several and all are in `currency`. */
function sumInvoices(invoices: readonly FileReading[], currency: string | null) {
  if (invoices.length < 2 || !currency || !isCurrency(currency)) return undefined;
  if (invoices.some((invoice) => invoice.currency !== currency)) return undefined;
  const sumField = (field: 'total' | 'tax') => {
    const amounts = compact(invoices.map((invoice) => invoice[field])).map((amount) => toMinor(amount, currency));
    return amounts.length > 0 ? toDecimal(sumOf(amounts), currency) : null;
  };
  return { total: sumField('total'), tax: sumField('tax') };
}

/** `summedInvoiceCount` is set if the reading's total and tax are sums over several e-invoices. */
export type SourceFile = ReadFile & { summedInvoiceCount?: number };

/** The file that fills the form. An e-invoice takes precedence, and carries the sums of all distinct e-invoices. */
export function selectSourceFile(files: readonly ReadFile[]): SourceFile | undefined {
  const invoiceFiles = files.filter(({ invoice }) => invoice);
  const [first] = invoiceFiles;
  if (!first) return files.find(({ reading }) => reading.total) ?? files[0];
  const readings = invoiceFiles.map(({ reading }) => reading);
  const invoices = uniqBy(readings, fullInvoiceNo);
  const sums = sumInvoices(invoices, first.reading.currency);
  return sums ? { ...first, reading: { ...first.reading, ...sums }, summedInvoiceCount: invoices.length } : first;
}

/** A reading as values of the form. An amount in a currency that no longer exists is left out. */
export function valuesRead(reading: FileReading): ReadValues {
  const { total, tax, currency, date, seller } = reading;
  const money = total && (!currency || isCurrency(currency)) && { amount: total, currency, taxAmount: tax };
  return pickBy({ ...money, date, merchant: seller, invoiceNo: fullInvoiceNo(reading) }, Boolean) as ReadValues;
}

export function agrees(values: ExpenseValues, read: ReadValues, field: ReadField): boolean {
  if (read[field] === undefined) return true;
  if (field !== 'amount') return read[field] === values[field];
  return Number(readTypedAmount(values.amount, minorDigits(values.currency))) === Number(read.amount);
}

/** Amount, currency and tax are true only together, so none is filled in if the user gave one that differs. */
export function fieldsToFill(values: ExpenseValues, read: ReadValues, isFree: (field: ReadField) => boolean) {
  const fitsMoney = (['amount', 'currency'] as const).every((field) => isFree(field) || agrees(values, read, field));
  const isMoney = (field: ReadField) => field === 'amount' || field === 'currency' || field === 'taxAmount';
  return READ_FIELDS.filter((field) => read[field] && isFree(field) && (fitsMoney || !isMoney(field)));
}
