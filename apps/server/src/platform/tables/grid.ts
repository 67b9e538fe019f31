import { MAX_IMPORT_ROWS, type Refusal } from '@defray/core';

const MAX_CELLS = 1_000_000;
const MAX_COLUMNS = 500;
/** Spreadsheets save long runs of empty rows, which do not count towards the limit. */
export const MAX_LINES = 10 * MAX_IMPORT_ROWS;
/** Longer than any column takes, so a cell that is cut here is still refused. */
const MAX_CELL_LENGTH = 5000;

/** A workbook's number is the text in a list of its own. Plain values pass between processes faster than objects. */
export type GridCell = string | [number: string];

export interface Grid {
  /** Only the first ones, if there is a refusal. */
  rows: GridCell[][];
  /** It applies if this is the grid that holds the table. */
  refusal?: Refusal;
}

export const tidied = (text: string) => text.replaceAll('\u00A0', ' ').trim().slice(0, MAX_CELL_LENGTH);

export const HEADINGS_WITHIN_ROWS = 50;

export function boundedGrid(padded: GridCell[][]): Grid {
  const rows = padded.map((cells) => cells.slice(0, cells.findLastIndex(Boolean) + 1));
  const cells = rows.reduce((sum, { length }) => sum + (length > MAX_COLUMNS ? Infinity : length), 0);
  if (rows.length > MAX_LINES)
    return { ...tooLarge(rows), refusal: { code: 'import_too_many_rows', params: { limit: MAX_IMPORT_ROWS } } };
  return cells > MAX_CELLS ? tooLarge(rows) : { rows };
}

export const tooLarge = (rows: GridCell[][]): Grid => ({
  rows: rows.slice(0, HEADINGS_WITHIN_ROWS).map((cells) => cells.slice(0, MAX_COLUMNS)),
  refusal: { code: 'import_too_many_cells', params: { columns: MAX_COLUMNS, cells: MAX_CELLS } },
});
