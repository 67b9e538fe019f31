import { Readable } from 'node:stream';
import { setImmediate as otherWork } from 'node:timers/promises';
import { TABLE_MIME_TYPES, type TableFormat } from '@defray/core';
import { StreamableFile } from '@nestjs/common';
import { stringify } from 'csv-stringify/sync';
import { chunk, clamp } from 'es-toolkit';
import { mapInSlices } from '../slices';
import { FORMULA_LIKE } from './formulas';

export type CellKind = 'text' | 'decimal' | 'date';

/** Cells are texts, decimal strings or ISO dates, and '' where empty. */
export interface Table {
  columns: { heading: string; kind: CellKind }[];
  rows: string[][];
  /** Batches that follow `rows`. Each is asked for only when the file has been sent that far. */
  moreRows?: AsyncIterable<string[][]> | Iterable<string[][]>;
  /** What the table is. A workbook has these lines on top, and a CSV file at its end, so that it starts with its header. */
  notes?: string[];
}

export type ExportColumn<Item> = readonly [heading: string, cellOf: (item: Item) => string | null, kind?: CellKind];

export const tableOf = <Item>(columns: readonly ExportColumn<Item>[], items: readonly Item[]): Table => ({
  columns: columns.map(([heading, , kind = 'text']) => ({ heading, kind })),
  rows: items.map((item) => columns.map(([, cellOf]) => cellOf(item) ?? '')),
});

const ROWS_AT_ONCE = 200;

async function* slicesOf({ rows, moreRows = [] }: Table) {
  for (const batches of [[rows], moreRows])
    for await (const batch of batches) for (const slice of chunk(batch, ROWS_AT_ONCE)) yield otherWork(slice);
}

async function* csvOf(table: Table) {
  const { columns, notes } = table;
  const guarded = (text: string) => (FORMULA_LIKE.test(text) ? `'${text}` : text);
  const recordOf = (row: string[]) =>
    row.map((text, index) => (columns[index]?.kind === 'text' ? guarded(text) : text));
  const lines = (records: string[][], bom = false) =>
    stringify(records, { bom, record_delimiter: 'windows', quoted_match: /[\n\r;\t]/ });

  // Excel takes a file without a byte order mark for the system's own encoding.
  yield lines([columns.map(({ heading }) => guarded(heading))], true);
  for await (const batch of slicesOf(table)) yield lines(batch.map(recordOf));
  if (notes) yield lines(['', ...notes].map((note) => columns.map((_, index) => (index === 0 ? guarded(note) : ''))));
}

const XLSX_VALUES = { text: String, decimal: Number, date: (text: string) => new Date(text) };

/** A Chinese character is as wide as two letters. */
const widthOf = (text: string) => text.replace(/[\u2E80-\uFFEF]/g, 'xx').length;

async function* xlsxOf(table: Table) {
  const { columns, rows, notes } = table;
  const { writeXlsxStream } = await import('hucre/xlsx');
  const top = [...(notes ? [...notes.map((note) => [note]), []] : []), columns.map(({ heading }) => heading)];
  const valuesOf = (row: string[]) =>
    columns.map(({ kind }, index) => (row[index] ? XLSX_VALUES[kind](row[index]) : null));
  async function* sheet() {
    yield* top;
    for await (const batch of slicesOf(table)) yield* batch.map(valuesOf);
  }

  const layout = await mapInSlices(columns, ({ heading, kind }, index) => {
    const most = (measure: (text: string) => number) =>
      rows.reduce((found, row) => Math.max(found, measure(row[index] ?? '')), 0);
    const decimals = kind === 'decimal' ? most((text) => text.split('.')[1]?.length ?? 0) : 0;
    const formats = { text: '@', decimal: (0).toFixed(decimals), date: 'yyyy-mm-dd' };
    return { width: clamp(Math.max(most(widthOf), widthOf(heading)) + 2, 12, 50), numFmt: formats[kind] };
  });
  const options = { name: 'Sheet1', columns: layout, freezePane: { rows: top.length }, repeatHeaders: false };
  yield* writeXlsxStream(sheet(), options);
}

export const writeTable = (table: Table, format: TableFormat) =>
  Readable.from(format === 'csv' ? csvOf(table) : xlsxOf(table), { objectMode: false });

/** The reply of a route that sends a table. */
export const tableFile = async (table: Table, format: TableFormat) =>
  new StreamableFile(writeTable(table, format), { type: TABLE_MIME_TYPES[format], disposition: 'attachment' });
