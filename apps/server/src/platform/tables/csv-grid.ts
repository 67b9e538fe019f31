import chardet from 'chardet';
import { CsvError, parse } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import { Unreadable } from '../unreadable';
import { FORMULA_LIKE } from './formulas';
import { boundedGrid, HEADINGS_WITHIN_ROWS, MAX_LINES, tidied, tooLarge, type Grid } from './grid';

const SEPARATORS = [',', ';', '\t', '|'];
const MAX_LINE_LENGTH = 100_000;
const SAMPLE_BYTES = 200_000;

function cellOf(field: string) {
  // Some programs write ="0410", so that Excel keeps the zero.
  const text = tidied(field).replace(/^="([^"]*)"$/, '$1');
  return text.startsWith("'") && FORMULA_LIKE.test(text) ? text.slice(1) : text;
}

function parsed(text: string, delimiter: string, to: number, isTrial: boolean): Grid {
  try {
    const records = parse(text, {
      delimiter,
      to,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      skip_records_with_error: isTrial,
      ltrim: delimiter !== '\t',
    });
    return boundedGrid(records.map((fields) => fields.map(cellOf)));
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    return { rows: [], refusal: { code: 'import_open_quote', params: { row: Number(error.records) + 1 } } };
  }
}

/** Detection is slow, and the plain ASCII with which a file may start tells it nothing. */
function sampleOf(bytes: Buffer) {
  const start = Math.max(0, bytes.findIndex((byte) => byte > 0x7f) - SAMPLE_BYTES / 2);
  return bytes.subarray(start, start + SAMPLE_BYTES);
}

/** A file's text, and its first rows as each separator would have them. */
export function headsOf(bytes: Buffer): { text: string; heads: (Grid & { separator: string })[] } {
  const text = iconv.decode(bytes, chardet.detect(sampleOf(bytes)) ?? 'utf8');
  if (text.includes('\0')) throw new Unreadable('This is not text');
  if (text.split(/[\r\n]+/, MAX_LINES).some(({ length }) => length > MAX_LINE_LENGTH))
    return { text: '', heads: [{ ...tooLarge([]), separator: ',' }] };
  return {
    text,
    heads: SEPARATORS.map((separator) => ({
      separator,
      rows: parsed(text, separator, HEADINGS_WITHIN_ROWS, true).rows,
    })),
  };
}

export const gridOf = (text: string, separator: string) => parsed(text, separator, MAX_LINES + 1, false);
