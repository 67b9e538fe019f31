import { MAX_IMPORT_ROWS } from '@defray/core';
import { groupBy, orderBy } from 'es-toolkit';
import { tableParser } from '../platform/processes/parsing';
import { refuse } from '../platform/refused';
import { mapInSlices } from '../platform/slices';
import { readSheet, type RawCell, type Recognise, type Sheet } from '../platform/tables/read-sheet';
import { dateMeanings } from '../platform/tables/spellings';
import { currencyNamed, PBOC_INVERTED } from './currency-names';
import { readEcbXml } from './ecb-xml';

const HEADINGS = ['Date', 'Currency', 'To', 'Per', 'Rate'];

type Quotation = [from: string, to: string, per: string];

interface Day {
  row: number;
  date: RawCell;
  rates: RawCell[][];
}

const cellsOf = (...texts: string[]) => texts.map((text) => ({ text }));

/** A column for each currency says nothing of the direction, so a table is taken for a bank's only if its figures fit. */
function quotationOf({ headings, rows }: Sheet): (heading: string, currency: string) => Quotation {
  const shows = (heading: string, figure: RegExp) => {
    const position = headings.findIndex((text) => text.toUpperCase() === heading);
    return rows.some(({ cells }) => figure.test(cells[position]?.text ?? ''));
  };
  if (shows('美元', /^\d{3}\b/) && (!headings.includes('韩元') || shows('韩元', /^\d\d\D?\d{3}\b/)))
    return (heading, currency) => (heading in PBOC_INVERTED ? ['CNY', currency, '100'] : [currency, 'CNY', '100']);
  // The Danish krone is pegged to the euro.
  if (shows('DKK', /^7[.,]4/)) return (_, currency) => ['EUR', currency, '1'];
  return refuse('rates_direction_unknown');
}

function daysOfTable(sheet: Sheet): Promise<Day[]> {
  const quotation = quotationOf(sheet);
  const columns = sheet.headings.map((heading) => {
    const currency = currencyNamed(heading);
    return currency && cellsOf(...quotation(heading, currency));
  });
  const dateAt = Math.max(
    0,
    sheet.headings.findIndex((heading) => /date|日期/i.test(heading)),
  );
  return mapInSlices(sheet.rows, ({ row, cells }) => {
    if (cells.slice(columns.length).some(({ text }) => text)) refuse('import_has_errors', { params: { row } });
    return {
      row,
      date: cells[dateAt] ?? { text: '' },
      rates: cells.flatMap((cell, position) => {
        const column = columns[position];
        return column && !/^(n\/a|-*)$/i.test(cell.text) ? [[...column, cell]] : [];
      }),
    };
  });
}

async function daysOfXml(bytes: Buffer): Promise<Day[]> {
  const rates = await readEcbXml(bytes).catch(() => refuse('rates_not_ecb'));
  return mapInSlices(Object.entries(groupBy(rates, ({ date }) => date)), ([text, ofDay], index) => ({
    row: index + 1,
    date: { text },
    rates: ofDay.map(({ from, to, rate }) => [...cellsOf(from, to, '1'), { text: rate, isNumber: true }]),
  }));
}

/** One row for each rate. The ECB's history goes back to 1999, and only its newest days fit into one import. */
function sheetOf(days: Day[], separator?: string): Sheet {
  const rows: Sheet['rows'] = [];
  const dated = days.map((day) => ({ ...day, iso: dateMeanings(day.date.text)['day-first'] ?? '' }));
  for (const { row, date, rates } of orderBy(dated, ['iso'], ['desc'])) {
    if (rows.length + rates.length > MAX_IMPORT_ROWS) {
      const refusal = { code: 'rates_too_old', params: { limit: MAX_IMPORT_ROWS } } as const;
      return { headings: HEADINGS, rows, separator, skipped: [{ row, label: date.text, refusals: [refusal] }] };
    }
    rows.push(...rates.map((rate) => ({ row, cells: [date, ...rate] })));
  }
  return { headings: HEADINGS, rows, separator };
}

/** The ECB hands its CSV files out zipped. */
async function unzipped(bytes: Buffer): Promise<Buffer> {
  if (bytes.toString('latin1', 0, 2) !== 'PK') return bytes;
  const csv = await tableParser.run('zipEntry', () => [bytes, /^eurofxref(-hist)?\.csv$/]).catch(() => undefined);
  return csv ? Buffer.from(csv) : bytes;
}

/** Turns the ECB's and the PBOC's files into the sheet that a company would write, and lets any other sheet through. */
export async function readRateSheet(bytes: Buffer, recognise: Recognise): Promise<Sheet> {
  if (/^\s*</.test(bytes.toString('utf8', 0, 100))) return sheetOf(await daysOfXml(bytes));
  const currenciesIn = (texts: string[]) => texts.filter(currencyNamed).length;
  // A row of an ordinary sheet names two currencies at most, and must not pass for its headings.
  const sheet = await readSheet(
    await unzipped(bytes),
    (texts) => recognise(texts) + Math.max(0, currenciesIn(texts) - 2),
  );
  const hasColumnPerCurrency = currenciesIn(sheet.headings) > 1 && recognise(sheet.headings) < 2;
  return hasColumnPerCurrency ? sheetOf(await daysOfTable(sheet), sheet.separator) : sheet;
}
