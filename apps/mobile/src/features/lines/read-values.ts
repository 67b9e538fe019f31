import { fullInvoiceNo, isCurrency, minorDigits, readTypedAmount, type FileReading } from '@defray/core';
import { pickBy } from 'es-toolkit';
import type { ExpenseValues } from './expense-values';

export const READ_FIELDS = ['amount', 'currency', 'taxAmount', 'date', 'merchant', 'invoiceNo'] as const;
export type ReadField = (typeof READ_FIELDS)[number];
export type ReadValues = Partial<Record<ReadField, string>>;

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
