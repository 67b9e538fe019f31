import { MAX_IMPORT_ROWS, type Refusal } from '@defray/core';
import { maxBy } from 'es-toolkit';
import { tableParser } from '../processes/parsing';
import { enforce, refuse, Refused } from '../refused';
import { mapInSlices } from '../slices';
import { Unreadable } from '../unreadable';
import { HEADINGS_WITHIN_ROWS, type Grid, type GridCell } from './grid';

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

const TOTAL = /^((grand )?total|合\s*计|总\s*计)[:：]?$/i;
const MAX_HEADING_LENGTH = 100;
const SIGNATURES = { zip: '504b0304', oldExcel: 'd0cf11e0' };

const rawCell = (cell: GridCell): RawCell =>
  typeof cell === 'string' ? { text: cell } : { text: cell[0], isNumber: true };
const headingsOf = (cells: GridCell[] = []) => cells.map((cell) => rawCell(cell).text.slice(0, MAX_HEADING_LENGTH));

/** The first row with the most known headings or, where none is known, the first of the fullest rows. */
async function findHeadings<Found extends Grid>(grids: Found[], recognise: Recognise) {
  const candidates = grids.flatMap((grid) =>
    grid.rows.slice(0, HEADINGS_WITHIN_ROWS).map((_, index) => ({ ...grid, index })),
  );
  const scored = await mapInSlices(candidates, (candidate) => {
    const filled = headingsOf(candidate.rows[candidate.index]).filter(Boolean);
    return { ...candidate, score: recognise(filled) + filled.length / (filled.length + 1) };
  });
  const best = maxBy(scored, ({ score }) => score);
  enforce((best ?? grids[0])?.refusal);
  return best ?? refuse('import_no_rows');
}

async function readCsv(bytes: Buffer, recognise: Recognise) {
  const { text, heads } = await tableParser.run('csvHeads', () => [bytes]);
  const { separator, index } = await findHeadings(heads, recognise);
  const { rows, refusal } = await tableParser.run('csv', () => [text, separator]);
  enforce(refusal);
  return { rows, index, separator };
}

async function readWorkbook(bytes: Buffer, recognise: Recognise) {
  return findHeadings(await tableParser.run('workbook', () => [bytes]), recognise);
}

async function readGrid(bytes: Buffer, recognise: Recognise): Promise<Grid & { index: number; separator?: string }> {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === SIGNATURES.oldExcel) refuse('import_old_excel');
  try {
    return await (signature === SIGNATURES.zip ? readWorkbook : readCsv)(bytes, recognise);
  } catch (error) {
    if (error instanceof Refused) throw error;
    const isTooMuch = error instanceof Unreadable && error.reason === 'too_demanding';
    return refuse(isTooMuch ? 'import_too_demanding' : 'import_unreadable');
  }
}

/** Finds the table in a CSV or XLSX file: its sheet or separator, its headings, and the rows that hold anything. */
export async function readSheet(bytes: Buffer, recognise: Recognise): Promise<Sheet> {
  if (bytes.length === 0) refuse('file_empty');
  const { index, separator, ...grid } = await readGrid(bytes, recognise);
  const headings = headingsOf(grid.rows[index]);
  const rows = (await mapInSlices(grid.rows, (cells, position) => ({ row: position + 1, cells: cells.map(rawCell) })))
    .slice(index + 1)
    // A printed report repeats its headings on each page.
    .filter(({ cells }) => cells.some(({ text }, column) => text !== '' && text !== headings[column]));
  if (TOTAL.test(rows.at(-1)?.cells.find(({ text }) => text)?.text ?? '')) rows.pop();
  if (rows.length === 0) refuse('import_no_rows');
  if (rows.length > MAX_IMPORT_ROWS) refuse('import_too_many_rows', { params: { limit: MAX_IMPORT_ROWS } });
  return { headings, rows, separator };
}
