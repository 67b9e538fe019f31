import { MAX_IMPORT_ROWS, MAX_UNZIPPED_MB, type Refusal } from '@defray/core';
import Big from 'big.js';
import chardet from 'chardet';
import { CsvError, parse } from 'csv-parse/sync';
import { maxBy } from 'es-toolkit';
import { unzipSync } from 'fflate';
import { fileTypeFromBuffer } from 'file-type';
import iconv from 'iconv-lite';
import readXlsxFile from 'read-excel-file/universal';
import { MEGABYTE } from '../http/bodies';
import { refuse, Refused } from '../refused';
import { FORMULA_LIKE } from './write-table';

export interface RawCell {
  text: string;
  /** A workbook stored it as a number, so its point is a decimal point. */
  isNumber?: boolean;
}

export interface Sheet {
  headings: string[];
  rows: { row: number; cells: RawCell[] }[];
  /** Undefined for a workbook. */
  separator?: string;
  /** What an import's own reader left out, and why. */
  skipped?: { row: number; label: string; refusals: Refusal[] }[];
}

/** How many of a row's cells are headings that the import knows. */
export type Recognise = (texts: string[]) => number;
type Grid = RawCell[][];

const SEPARATORS = [',', ';', '\t', '|'];
const TOTAL = /^((grand )?total|合\s*计|总\s*计)[:：]?$/i;
const HEADINGS_WITHIN_ROWS = 50;
/** Spreadsheets save long runs of empty rows, which do not count towards the limit. */
const MAX_LINES = 10 * MAX_IMPORT_ROWS;

const tidied = (text: string) => text.replaceAll('\u00A0', ' ').trim();
const textsOf = (cells: RawCell[]) => cells.map(({ text }) => text);
const tooManyRows = () => refuse('import_too_many_rows', { params: { limit: MAX_IMPORT_ROWS } });

/** The first row with the most known headings or, where none is known, the first of the fullest rows. */
function findHeadings(grid: Grid, recognise: Recognise) {
  const candidates = grid.slice(0, HEADINGS_WITHIN_ROWS).map((cells, index) => {
    const filled = textsOf(cells).filter(Boolean);
    return { index, score: recognise(filled) + filled.length / (filled.length + 1) };
  });
  return maxBy(candidates, ({ score }) => score) ?? { index: 0, score: 0 };
}

function csvCell(field: string): RawCell {
  // Some programs write ="0410", so that Excel keeps the zero.
  const text = tidied(field).replace(/^="([^"]*)"$/, '$1');
  return { text: text.startsWith("'") && FORMULA_LIKE.test(text) ? text.slice(1) : text };
}

function readCsv(bytes: Buffer, recognise: Recognise) {
  const text = iconv.decode(bytes, chardet.detect(bytes) ?? 'utf8');
  if (text.includes('\0')) refuse('import_unreadable');
  const gridOf = (delimiter: string, to: number, isTrial = false): Grid =>
    parse(text, {
      delimiter,
      to,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      skip_records_with_error: isTrial,
      ltrim: delimiter !== '\t',
    }).map((fields) => fields.map(csvCell));
  const separator =
    maxBy(SEPARATORS, (candidate) => findHeadings(gridOf(candidate, HEADINGS_WITHIN_ROWS, true), recognise).score) ??
    ',';
  const grid = gridOf(separator, MAX_LINES + 1);
  return grid.length > MAX_LINES ? tooManyRows() : { grid, separator };
}

function workbookCell(value: unknown): RawCell {
  // Excel shows 15 digits. What it stores beyond them is the noise of binary fractions.
  if (typeof value === 'number') return { text: Big(value.toPrecision(15)).toFixed(), isNumber: true };
  if (!(value instanceof Date)) return { text: tidied(String(value ?? '')) };
  const [date = '', time = ''] = new Date(value.getTime() + 500).toISOString().slice(0, 16).split('T');
  // A time alone is stored as a moment of the calendar's first day.
  if (date < '1905') return { text: time };
  return { text: time === '00:00' ? date : `${date} ${time}` };
}

async function readWorkbook(bytes: Buffer, recognise: Recognise) {
  let unzipped = 0;
  unzipSync(bytes, {
    filter({ originalSize }) {
      unzipped += originalSize;
      return false;
    },
  });
  if (unzipped > MAX_UNZIPPED_MB * MEGABYTE) refuse('import_too_large', { params: { limitMb: MAX_UNZIPPED_MB } });
  const sheets = await readXlsxFile(new Uint8Array(bytes).buffer);
  const grids = sheets.map(({ data }) => data.map((values) => values.map(workbookCell)));
  return { grid: maxBy(grids, (grid) => findHeadings(grid, recognise).score) ?? [] };
}

async function readGrid(bytes: Buffer, recognise: Recognise): Promise<{ grid: Grid; separator?: string }> {
  try {
    const type = (await fileTypeFromBuffer(bytes))?.ext;
    if (type === 'cfb') refuse('import_old_excel');
    return type === 'xlsx' || type === 'zip' ? await readWorkbook(bytes, recognise) : readCsv(bytes, recognise);
  } catch (error) {
    if (error instanceof Refused) throw error;
    if (error instanceof CsvError) refuse('import_open_quote', { params: { row: Number(error.records) + 1 } });
    return refuse('import_unreadable');
  }
}

/** Finds the table in a CSV or XLSX file: its sheet or separator, its headings, and the rows that hold anything. */
export async function readSheet(bytes: Buffer, recognise: Recognise): Promise<Sheet> {
  if (bytes.length === 0) refuse('file_empty');
  const { grid, separator } = await readGrid(bytes, recognise);
  const { index } = findHeadings(grid, recognise);
  const headings = textsOf(grid[index] ?? []);
  const rows = grid
    .map((cells, position) => ({ row: position + 1, cells }))
    .slice(index + 1)
    // A printed report repeats its headings on each page.
    .filter(({ cells }) => cells.some(({ text }, column) => text !== '' && text !== headings[column]));
  if (TOTAL.test(rows.at(-1)?.cells.find(({ text }) => text)?.text ?? '')) rows.pop();
  if (rows.length === 0) refuse('import_no_rows');
  return rows.length > MAX_IMPORT_ROWS ? tooManyRows() : { headings, rows, separator };
}
