import { buffer } from 'node:stream/consumers';
import { MAX_IMPORT_ROWS, MAX_UNZIPPED_MB, TABLE_FORMATS } from '@defray/core';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { readSheet } from 'read-excel-file/node';
import { expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { cell, compareRow, tableOf, type Columns } from '.';
import { readTable } from './read-table';
import { writeTable } from './write-table';

const bytesOf = (...table: Parameters<typeof writeTable>) => buffer(writeTable(...table));

const COLUMNS = {
  code: { names: ['Code', '编码'], cell: cell.text(40), required: true },
  name: { names: ['Name', '名称'], cell: cell.text(100) },
  price: { names: ['Price', '价格'], cell: cell.decimal() },
  from: { names: ['Valid from', '生效日期'], cell: cell.date },
  at: { names: ['Time', '时间'], cell: cell.time },
  open: { names: ['Open', '启用'], cell: cell.yesNo },
} satisfies Columns;

const read = (file, choices?) => readTable(COLUMNS, Buffer.from(file), choices);
const valuesOf = async (file, choices?) => (await read(file, choices)).rows.map(({ values }) => values);
const faultsOf = async (file) =>
  (await read(file)).unreadable.flatMap(({ row, refusals }) => refusals.map(({ code, field }) => [row, field, code]));
const refusalOf = (file) => read(file).catch(({ refusal }) => refusal);

test.each([
  ['plainly', 'Code,Price,Valid from\n0410,1260.50,2027-03-14'],
  [
    'with semicolons, decimal commas and a total',
    'Code;Price;Valid from\r\n0410;1.260,50;14.03.2027\r\nTotal;1.260,50',
  ],
  ['under a title, with empty rows', 'Fares, 2027\n\n*CODE\tprice (CNY)\tvalid_from\n\t\t\n0410\t¥1,260.50\t3/14/27'],
  ['with Chinese headings', '\uFEFF生效日期,编码,价格\n2027年3月14日,="0410",１２６０.５０'],
  ['as UTF-16', iconv.encode('Code|Price|Valid from\n0410|1260.50|14-Mar-27', 'utf16')],
])('reads a table saved %s', async (_, file) => {
  expect(await valuesOf(file)).toEqual([{ code: '0410', price: '1260.50', from: '2027-03-14' }]);
});

test('reads GBK', async () => {
  const names = ['库存现金', '银行存款', '其他货币资金', '管理费用', '主营业务成本', '销售费用'];
  const file = iconv.encode(`编码,名称\n${names.map((name, index) => `${index},${name}`).join('\n')}`, 'gbk');
  expect((await valuesOf(file)).map(({ name }) => name)).toEqual(names);
});

test('finds the sheet of a workbook, and reads its numbers, dates and times', async () => {
  const data = [
    ['Code', 'Price', 'Valid from', 'Time', 'Open'],
    [
      6602.01,
      0.1 + 0.2,
      { value: new Date('2027-03-04'), format: 'm/d/yy' },
      { value: 485 / 1440, format: 'h:mm' },
      true,
    ],
  ];
  const file = await writeXlsxFile([{ data: [['Read me first']] }, { data }]).toBuffer();
  expect(await valuesOf(file)).toEqual([
    { code: '6602.01', price: '0.3', from: '2027-03-04', at: '08:05', open: true },
  ]);
});

test('settles an ambiguous value by the rest of the file or by the user, and never guesses', async () => {
  const file = 'Code;Price;Valid from\nA;1.260;01/02/2027';
  const settled = { code: 'A', price: '1260', from: '2027-02-01' };
  expect(await faultsOf(file)).toEqual([
    [2, 'price', 'cell_ambiguous_number'],
    [2, 'from', 'cell_ambiguous_date'],
  ]);
  expect(await valuesOf(file, { dateOrder: 'day-first', decimalMark: 'comma' })).toEqual([settled]);
  expect(await valuesOf(`${file}\nB;9,50;13/02/2027`)).toContainEqual(settled);
});

test('names the row and the column of each fault', async () => {
  expect(await faultsOf('Code,Price,Valid from,Time,Open\n\n,abc,2027-02-30,25:00,maybe\nB,1,,,,260')).toEqual([
    [3, 'code', 'cell_required'],
    [3, 'price', 'cell_not_number'],
    [3, 'from', 'cell_not_date'],
    [3, 'at', 'cell_not_time'],
    [3, 'open', 'cell_not_choice'],
    [4, undefined, 'import_extra_cells'],
  ]);
});

test('an empty cell clears a value, and a column left out leaves it alone', async () => {
  const [given] = await valuesOf('Code,Name,Price\nA,,5');
  expect(compareRow(COLUMNS, { code: 'A', name: 'Taxi', price: '5.00', open: true }, given)).toEqual({
    status: 'changed',
    changes: [{ column: 'name', before: 'Taxi', after: null }],
  });
});

test('the user can correct the match', async () => {
  const file = 'Konto;Text;Name\n400;Kasse;de';
  expect((await read(file)).missing).toEqual([COLUMNS.code]);
  expect(await valuesOf(file, { match: 'code:0,name:1' })).toEqual([{ code: '400', name: 'Kasse' }]);
  expect(await valuesOf(file, { match: 'code:0,name:' })).toEqual([{ code: '400' }]);
});

test.each([
  ['file_empty', ''],
  ['import_no_rows', 'Code,Name\n,\n'],
  ['import_open_quote', 'Code,Name\nA,"Taxi\nB,Bus'],
  ['import_old_excel', Buffer.from('d0cf11e0a1b11ae1'.padEnd(1024, '0'), 'hex')],
  ['import_unreadable', zipSync({ 'photo.jpg': new Uint8Array(9) })],
  ['import_too_many_rows', `Code\n${'A\n'.repeat(MAX_IMPORT_ROWS + 1)}`],
  ['import_too_many_cells', `Code\n${'A,'.repeat(501)}`],
  ['import_too_many_cells', ','.repeat(2 ** 20)],
  ['import_too_large', zipSync({ 'sheet.xml': new Uint8Array(MAX_UNZIPPED_MB * 2 ** 20 + 1) }, { level: 1 })],
])('refuses a file with %s', async (code, file) => {
  expect(await refusalOf(file)).toMatchObject({ code });
});

test('a small workbook whose cells all show one long text is refused, and the next file is read', async () => {
  const row = Array.from({ length: 100 }, () => 'x'.repeat(5000));
  const file = await writeXlsxFile(Array.from({ length: 110 }, () => row)).toBuffer();
  expect(file.length).toBeLessThan(100_000);
  expect(await refusalOf(file)).toMatchObject({ code: 'import_too_large' });
  expect((await read('Code\nA')).rows).toHaveLength(1);
});

test('a formula is exported as text, and numbers and dates as what they are', async () => {
  const columns = [
    ['Name', () => '=1+1'],
    ['Price', () => '-12.50', 'decimal'],
    ['Valid from', () => '2027-03-04', 'date'],
  ];
  const table = tableOf(columns, [{}]);
  expect(String(await bytesOf(table, 'csv'))).toBe("\uFEFFName,Price,Valid from\r\n'=1+1,-12.50,2027-03-04\r\n");
  expect((await readSheet(await bytesOf(table, 'xlsx')))[1]).toEqual(['=1+1', -12.5, new Date('2027-03-04')]);
});

test.each(TABLE_FORMATS)('whatever is exported as %s imports back unchanged', async (format) => {
  const text = fc
    .string({ unit: fc.constantFrom(...'=+-@\'",;|\n 07a差<&'), maxLength: 8 })
    .map((value) => value.trim())
    .filter(Boolean);
  const price = fc.integer({ min: -9_999_999, max: 9_999_999 }).map((units) => String(units / 1000));
  const columns = [
    ['Code', ({ code }) => code],
    ['Name', ({ name }) => name],
    ['Price', ({ price }) => price, 'decimal'],
  ];
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.record({ code: text, name: fc.option(text), price }), { minLength: 1 }),
      async (rows) => {
        expect(await valuesOf(await bytesOf(tableOf(columns, rows), format))).toEqual(rows);
      },
    ),
    { seed: 1, numRuns: 60 },
  );
});
