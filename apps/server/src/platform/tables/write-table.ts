import { TABLE_MIME_TYPES, type TableFormat } from '@defray/core';
import { StreamableFile } from '@nestjs/common';
import { stringify } from 'csv-stringify/sync';
import { clamp } from 'es-toolkit';
import { unzipSync, zipSync } from 'fflate';
import writeXlsxFile, { type Cell } from 'write-excel-file/node';

export type CellKind = 'text' | 'decimal' | 'date';

/** Cells are texts, decimal strings or ISO dates, and '' where empty. */
export interface Table {
  columns: { heading: string; kind: CellKind }[];
  rows: string[][];
}

export type ExportColumn<Item> = readonly [heading: string, cellOf: (item: Item) => string | null, kind?: CellKind];

export const tableOf = <Item>(columns: readonly ExportColumn<Item>[], items: readonly Item[]): Table => ({
  columns: columns.map(([heading, , kind = 'text']) => ({ heading, kind })),
  rows: items.map((item) => columns.map(([, cellOf]) => cellOf(item) ?? '')),
});

/** Text that a spreadsheet would run gets an apostrophe. So does such text that has some, so that reading is exact. */
export const FORMULA_LIKE = /^'*[=+\-@＝＋－＠\t\r]/;

function toCsv({ columns, rows }: Table) {
  const guarded = (text: string) => (FORMULA_LIKE.test(text) ? `'${text}` : text);
  const records = [
    columns.map(({ heading }) => guarded(heading)),
    ...rows.map((row) => row.map((text, index) => (columns[index]?.kind === 'text' ? guarded(text) : text))),
  ];
  // Excel takes a file without a byte order mark for the system's own encoding.
  return Buffer.from(stringify(records, { bom: true, record_delimiter: 'windows', quoted_match: /[\n\r;\t]/ }));
}

const XLSX_CELLS: Record<CellKind, (text: string) => Cell> = {
  text: (text) => ({ type: String, value: text, format: '@' }),
  decimal: (text) => ({ type: Number, value: Number(text), format: text.replace(/^-?\d+/, '0').replace(/\d/g, '0') }),
  date: (text) => ({ type: Date, value: new Date(text), format: 'yyyy-mm-dd' }),
};

/** A Chinese character is as wide as two letters. */
const widthOf = (text = '') => text.replace(/[\u2E80-\uFFEF]/g, 'xx').length;

async function toXlsx({ columns, rows }: Table) {
  const widths = columns.map(({ heading }, index) =>
    rows.reduce((widest, row) => Math.max(widest, widthOf(row[index])), widthOf(heading)),
  );
  const workbook = await writeXlsxFile(
    [
      columns.map(({ heading }): Cell => ({ type: String, value: heading, fontWeight: 'bold' })),
      ...rows.map((row) => columns.map(({ kind }, index) => (row[index] ? XLSX_CELLS[kind](row[index]) : null))),
    ],
    { stickyRowsCount: 1, columns: widths.map((width) => ({ width: clamp(width + 2, 8, 50) })) },
  ).toBuffer();
  // Packed again without the time of writing, so that the same table is always the same file.
  return Buffer.from(zipSync(unzipSync(workbook), { mtime: '2000-01-01T00:00', level: 3 }));
}

export const writeTable = async (table: Table, format: TableFormat): Promise<Buffer> =>
  format === 'csv' ? toCsv(table) : toXlsx(table);

/** The reply of a route that sends a table. */
export const tableFile = async (table: Table, format: TableFormat) =>
  new StreamableFile(await writeTable(table, format), { type: TABLE_MIME_TYPES[format], disposition: 'attachment' });
