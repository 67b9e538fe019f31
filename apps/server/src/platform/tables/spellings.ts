import { fields, readTypedAmount, shiftDate, type ImportReading } from '@defray/core';
import Big from 'big.js';

export type DateOrder = NonNullable<ImportReading['dateOrder']>;
export type DecimalMark = NonNullable<ImportReading['decimalMark']>;

/** Headings and choices compare by their letters and digits alone. */
export const folded = (text: string) =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');

/** What a text means under each convention. It is ambiguous where both give a value and the two differ. */
export type Meanings<Convention extends string> = Record<Convention, string | undefined>;

export function numberMeanings(text: string): Meanings<DecimalMark> {
  const figure = text
    .normalize('NFKC')
    .replace(/[\s'’\p{Sc}元]/gu, '')
    .replace(/^\((.+)\)$|^(.+)-$/, '-$1$2')
    .replace(/^-?\d(\.\d+)?e[+-]?\d\d?$/i, (scientific) => Big(scientific).toFixed());
  const withPoint = (spelled: string) =>
    /^[+\-−]?(\d*|[1-9]\d{0,2}(,\d{2,3})*,\d{3})(\.\d*)?$/.test(spelled)
      ? fields.decimal.safeParse(readTypedAmount(spelled, 2)).data
      : undefined;
  return { point: withPoint(figure), comma: withPoint(figure.replace(/[.,]/g, (mark) => (mark === '.' ? ',' : '.'))) };
}

const MONTHS = 'january february march april may june july august september october november december'.split(' ');
const EXCEL_DAY_ZERO = '1899-12-30';

function dateOf(year = '', month = '', day = '') {
  const date = `${year.length === 2 ? `20${year}` : year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return fields.calendarDate.safeParse(date).data;
}

export function dateMeanings(text: string): Meanings<DateOrder> {
  const certain = (date?: string) => ({ 'day-first': date, 'month-first': date });
  const spelled = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[t\s]\d{1,2}:\d\d.*$/, '')
    .replace(/(?<=\d)(st|nd|rd|th)\b|\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*/g, '')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  // A date cell that lost its format shows as a count of days.
  if (/^[3-6]\d{4}$/.test(spelled)) return certain(shiftDate(EXCEL_DAY_ZERO, Number(spelled)));

  const parts: string[] = spelled.match(/\d+|[a-z]+/g) ?? [];
  if (parts.length !== 3) return certain();
  const word = parts.find((part) => /^[a-z]{3}/.test(part));
  if (word) {
    const month = String(MONTHS.findIndex((name) => name.startsWith(word)) + 1);
    const [first, last] = parts.filter((part) => part !== word);
    return certain(first?.length === 4 ? dateOf(first, month, last) : dateOf(last, month, first));
  }
  const [first, second, last] = parts;
  if (first?.length === 4 || spelled.includes('年')) return certain(dateOf(first, second, last));
  return { 'day-first': dateOf(last, second, first), 'month-first': dateOf(last, first, second) };
}

/** The one convention that some of a file's values allow and the other does not, if the file agrees with itself. */
export function conventionOf<Convention extends string>(values: Meanings<Convention>[]): Convention | undefined {
  const shown = new Set<Convention>();
  for (const meanings of values) {
    const [only, other] = (Object.keys(meanings) as Convention[]).filter((convention) => meanings[convention]);
    if (only && !other) shown.add(only);
  }
  return shown.size === 1 ? [...shown][0] : undefined;
}

/** Reads `8:05`, `08:05:00`, `8:05 PM`, `下午8:05`, `8时05分` and `0805` as `HH:mm`. */
export function readTime(text: string): string | undefined {
  const spelled = text.normalize('NFKC').toLowerCase();
  const [half = ''] = /[ap]\.?m\.?|[上下]午/.exec(spelled) ?? [];
  const clock = spelled.replace(half, '').trim();
  const [, hours, minutes] = /^(\d{1,2})[:h时点]?([0-5]\d)(?::\d\d|分)?$/.exec(clock) ?? [];
  if (!hours || Number(hours) > (half ? 12 : 23)) return undefined;
  const hour = half ? (Number(hours) % 12) + (/p|下/.test(half) ? 12 : 0) : Number(hours);
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}
