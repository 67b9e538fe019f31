import type { ImportReading, Refusal } from '@defray/core';
import { Refused } from '../refused';
import { mapInSlices } from '../slices';
import type { Conventions } from './cells';
import type { Column, Columns, TableRow, Values } from './definition';
import { matchColumns, type Match } from './match-columns';
import { readSheet, type RawCell, type Sheet } from './read-sheet';
import { conventionOf, dateMeanings, numberMeanings } from './spellings';
import type { CellKind } from './write-table';

type Choices = Pick<ImportReading, 'match' | 'dateOrder' | 'decimalMark'>;
type Placed = Column & { key: string; position: number };

export interface ReadTable<C extends Columns = Columns> {
  headings: { text: string; sample: string }[];
  match: Match;
  /** The required columns that the file lacks. No row is read until there are none. */
  missing: Column[];
  rows: TableRow<C>[];
  unreadable: { row: number; label: string; refusals: Refusal[]; status?: 'skipped' }[];
}

async function conventionsOf({ rows, separator }: Sheet, placed: Placed[], chosen: Choices): Promise<Conventions> {
  const typed = (kind: CellKind) =>
    placed
      .filter(({ cell }) => cell.kind === kind)
      .flatMap(({ position }) => rows.flatMap(({ cells }) => cells[position] ?? []))
      .flatMap(({ text, isNumber }) => (isNumber ? [] : text));
  return {
    dateOrder: chosen.dateOrder ?? conventionOf(await mapInSlices(new Set(typed('date')), dateMeanings)),
    decimalMark: chosen.decimalMark ?? conventionOf(await mapInSlices(new Set(typed('decimal')), numberMeanings)),
    isCommaSeparated: separator === ',',
  };
}

function readRow(cells: RawCell[], placed: Placed[], conventions: Conventions) {
  const values: Record<string, unknown> = {};
  const refusals: Refusal[] = [];
  for (const { key, position, cell, required } of placed) {
    const raw = cells[position];
    try {
      values[key] = raw?.text ? cell.read(raw, conventions) : null;
      if (required === true && values[key] === null) refusals.push({ code: 'cell_required', field: key });
    } catch (error) {
      if (!(error instanceof Refused)) throw error;
      refusals.push({ ...error.refusal, field: key });
    }
  }
  return { values, refusals };
}

/** Reads a file into typed rows. It touches no database, and must not run inside a transaction. */
export async function readTable<C extends Columns>(
  columns: C,
  bytes: Buffer,
  chosen: Choices = {},
  read = readSheet,
): Promise<ReadTable<C>> {
  const sheet = await read(
    bytes,
    (texts) => Object.values(matchColumns(columns, texts)).filter((position) => position !== null).length,
  );
  const match = matchColumns(columns, sheet.headings, chosen.match);
  const sampleAt = (position: number) => sheet.rows.find(({ cells }) => cells[position]?.text)?.cells[position]?.text;
  const table: ReadTable<C> = {
    headings: sheet.headings.map((text, position) => ({ text, sample: sampleAt(position)?.slice(0, 60) ?? '' })),
    match,
    missing: Object.entries(columns).flatMap(([key, column]) => (column.required && match[key] === null ? column : [])),
    rows: [],
    unreadable: sheet.skipped?.map((row) => ({ ...row, status: 'skipped' })) ?? [],
  };
  if (table.missing.length > 0) return table;

  const placed = Object.entries(columns).flatMap(([key, column]) => {
    const position = match[key];
    return position == null ? [] : { ...column, key, position };
  });
  const conventions = await conventionsOf(sheet, placed, chosen);
  const readRows = await mapInSlices(sheet.rows, (row) => ({ ...row, ...readRow(row.cells, placed, conventions) }));
  for (const { row, cells, values, refusals } of readRows) {
    // A separator inside an unquoted value has pushed the cells after it out of their columns.
    if (sheet.separator && cells.slice(sheet.headings.length).some(({ text }) => text))
      refusals.unshift({ code: 'import_extra_cells' });
    if (refusals.length === 0) table.rows.push({ row, values: values as Values<C> });
    else {
      const texts = placed.flatMap(({ position }) => cells[position]?.text.slice(0, 40) || []);
      table.unreadable.push({ row, label: texts.slice(0, 3).join(' · '), refusals });
    }
  }
  return table;
}
