import { readFile, stat } from 'node:fs/promises';
import { MAX_FILE_MB, toDecimal, type FileReading } from '@defray/core';
import { compact, minBy } from 'es-toolkit';
import { readAirShopping } from '../flights/ndc/response';
import { MEGABYTE } from '../platform/sizes';
import { Unreadable } from '../platform/unreadable';
import { looksLikeXml, readXml } from '../platform/xml';
import { ReaderProcess } from '../readers/reader-process';

function fareOffers(bytes: Buffer) {
  const reply = looksLikeXml(bytes) && readAirShopping(readXml(bytes));
  if (!reply) return undefined;
  const totals = compact(reply.offers.map(({ total }) => total));
  // There are no rates here, so only totals in the first one's currency can be compared.
  const lowest = minBy(
    totals.filter(({ currency }) => currency === totals[0]?.currency),
    ({ minor }) => minor,
  );
  return {
    offers: reply.offers.length,
    lowestTotal: lowest ? toDecimal(lowest.minor, lowest.currency) : null,
    currency: lowest?.currency ?? null,
  };
}

function fieldsOf({ kind, invoiceNo, invoiceCode, date, currency, total, tax, seller }: FileReading) {
  if (kind === 'unread') throw new Unreadable('No invoice number, date or total was found');
  return { invoiceNo, ...(invoiceCode && { invoiceCode }), date, currency, total, tax, seller };
}

async function read(file: string, reader: ReaderProcess): Promise<object> {
  if ((await stat(file)).size > MAX_FILE_MB * MEGABYTE)
    throw new Unreadable(`The file is larger than ${MAX_FILE_MB} MB`);
  const bytes = await readFile(file);
  if (bytes.length === 0) throw new Unreadable('The file is empty');
  return fareOffers(bytes) ?? fieldsOf(await reader.read(async () => bytes));
}

/** One JSON line for each file. One that cannot be read gets an `error`, and the rest are still read. */
export async function printReadings(files: string[]): Promise<void> {
  const reader = new ReaderProcess();
  for (const file of files) {
    const fields = await read(file, reader).catch((error: Error) => {
      process.exitCode = 1;
      return { error: error.message };
    });
    console.log(JSON.stringify({ file, ...fields }));
  }
  reader.close();
}
