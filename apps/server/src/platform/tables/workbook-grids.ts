import Big from 'big.js';
import readXlsxFile from 'read-excel-file/universal';
import { boundedGrid, tidied, type Grid, type GridCell } from './grid';

function cellOf(value: unknown): GridCell {
  // Excel shows 15 digits. What it stores beyond them is the noise of binary fractions.
  if (typeof value === 'number') return [Big(value.toPrecision(15)).toFixed()];
  if (!(value instanceof Date)) return tidied(String(value ?? ''));
  const [date = '', time = ''] = new Date(value.getTime() + 500).toISOString().slice(0, 16).split('T');
  // A time alone is stored as a moment of the calendar's first day.
  if (date < '1905') return time;
  return time === '00:00' ? date : `${date} ${time}`;
}

export async function gridsOf(bytes: Buffer): Promise<Grid[]> {
  const sheets = await readXlsxFile(new Uint8Array(bytes).buffer);
  return sheets.map(({ data }) => boundedGrid(data.map((values) => values.map(cellOf))));
}
