import { partition, range } from 'es-toolkit';
import type { PrintedPage } from '../photo/ocr';
import { textOf } from '../text-rows';
import { findCurrency } from './currency';
import { printedDateIn } from './date';
import { totalIn } from './total';

const HEADING_ROWS = 5;
/** A VAT number that is not in the heading is in the footer. */
const FOOTER_ROWS = 4;
/** The date mostly follows the address, or else stands near the end. */
const USUAL_DATE_ROW = 10;

/** Recognising a row is slow, so this reads where each field tends to be, until it has a value. */
export async function skim({ isSentence, read, rows }: PrintedPage): Promise<void> {
  const all = range(isSentence.length);
  const lines = () => rows().map(textOf);
  for (const row of all.slice(0, HEADING_ROWS)) await read(row);
  const [sentences, others] = partition(all.toReversed(), (row) => isSentence[row] === true);
  for (const row of [...others, ...sentences]) if (!totalIn(lines())?.isCertain) await read(row);
  const distance = (row: number) => Math.min(Math.abs(row - USUAL_DATE_ROW), all.length - row + 2);
  for (const row of all.toSorted((one, other) => distance(one) - distance(other)))
    if (!printedDateIn(lines())?.isCertain) await read(row);
  for (const row of all.slice(-FOOTER_ROWS)) if (!findCurrency(lines())) await read(row);
}
