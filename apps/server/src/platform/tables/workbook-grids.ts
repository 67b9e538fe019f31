import { MAX_UNZIPPED_MB } from '@defray/core';
import Big from 'big.js';
import { sumBy } from 'es-toolkit';
import { unzipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { MEGABYTE } from '../sizes';
import { boundedGrid, tidied, type Grid, type GridCell } from './grid';

const MAX_BYTES = MAX_UNZIPPED_MB * MEGABYTE;
const BYTES_PER_CELL = 8;
const TOO_LARGE: Grid[] = [{ rows: [], refusal: { code: 'import_too_large', params: { limitMb: MAX_UNZIPPED_MB } } }];

function cellOf(value: unknown): GridCell {
  // Excel shows 15 digits. What it stores beyond them is the noise of binary fractions.
  if (typeof value === 'number') return [Big(value.toPrecision(15)).toFixed()];
  if (!(value instanceof Date)) return tidied(String(value ?? ''));
  const [date = '', time = ''] = new Date(value.getTime() + 500).toISOString().slice(0, 16).split('T');
  // A time alone is stored as a moment of the calendar's first day.
  if (date < '1905') return time;
  return time === '00:00' ? date : `${date} ${time}`;
}

function unzippedSize(bytes: Buffer) {
  let size = 0;
  unzipSync(bytes, {
    filter({ originalSize }) {
      size += originalSize;
      return false;
    },
  });
  return size;
}

export function entryOf(zip: Buffer, name: RegExp): Uint8Array | undefined {
  if (unzippedSize(zip) > MAX_BYTES) return undefined;
  return Object.values(unzipSync(zip, { filter: (entry) => name.test(entry.name) }))[0];
}

export async function gridsOf(bytes: Buffer): Promise<Grid[]> {
  if (unzippedSize(bytes) > MAX_BYTES) return TOO_LARGE;
  const sheets = await readXlsxFile(new Uint8Array(bytes).buffer);
  const grids = sheets.map(({ data }) => boundedGrid(data.map((values) => values.map(cellOf))));
  // A workbook stores a text once, however many cells show it, and stores no empty cell.
  const sizeOf = (cells: GridCell[]) => sumBy(cells, ({ length }) => BYTES_PER_CELL + length);
  return sumBy(grids, ({ rows }) => sumBy(rows, sizeOf)) > MAX_BYTES ? TOO_LARGE : grids;
}
