import { filePathOf, fullInvoiceNo, invoiceFacts, invoiceKeyOf, type StoredFile } from '@defray/core';
import sql, { raw } from 'sql-template-tag';
import type { FileEntity } from './file.entity';

export function storedFileOf({ id, name, mimeType, size, hash, reading }: FileEntity): StoredFile {
  const file = { id, path: filePathOf(id), name, mimeType, size, fingerprint: hash };
  if (reading?.kind !== 'e_invoice') return file;
  const number = invoiceKeyOf(fullInvoiceNo(reading));
  return {
    ...file,
    // Without the seller, whom a QR code does not name.
    fingerprint: number ? `${number} ${reading.date}` : hash,
    invoice: invoiceFacts.parse(reading),
  };
}

/** Whether a column of stored files has this one. The first test is what lets its partial index be used. */
export const holdsFile = (column: string, id: string) =>
  sql`${raw(column)} <> '[]' AND ${raw(column)} @> ${JSON.stringify([{ id }])}`;
