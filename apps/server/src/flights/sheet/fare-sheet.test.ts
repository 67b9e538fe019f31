import { TABLE_FORMATS } from '@defray/core';
import iconv from 'iconv-lite';
import { beforeEach, expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { foundCompany, signUp } from '../../../test';
import { startServer } from '../../../test/server';
import { readWeekdays } from './weekdays';

const server = await startServer();
const founder = await signUp(server.url, 'Admin');
let admin;
beforeEach(async () => void ({ admin } = await foundCompany(founder)));

const request = (file) => ({ query: { kind: 'fares' }, body: Buffer.from(file) });
const importFile = (file) => admin.applyImport(request(file));
const search = (date, from = 'BJS', to = 'SHA') => admin.searchFlights({ query: { from, to, date } });
const sheet = async (query = {}) => (await admin.listSheetFares({ query })).items;

const HEADINGS = 'From,To,Flight,Departs,Arrives,Platform,Price,Valid from,Valid to,Weekdays';
const PLAIN = `${HEADINGS}\nPEK,SHA,CA1501,08:00,10:10,Contract,1380.50,2027-03-01,2027-03-19,12345`;
const day = (date) => ({ value: new Date(date), format: 'm/d/yy' });
const time = (minutes) => ({ value: minutes / 1440, format: 'h:mm' });

test.each([
  ['plainly', PLAIN],
  [
    'in Germany',
    `Fares 2027\r\n\r\n${HEADINGS.replaceAll(',', ';')}\r\npek;sha;ca 1501;8:00;10:10:00;Contract;1.380,50;01.03.2027;19.03.2027;Mon-Fri\r\n;;;\r\n`,
  ],
  [
    'in China',
    iconv.encode(
      '出发机场,到达机场,航空公司,航班号,起飞时间,到达时间,供应商,协议价,生效日期,截止日期,班期,舱位,币种\n北京首都国际机场,上海虹桥,CA,1501,0800,1010,Contract,1380.5元,2027年3月1日,2027/3/19,周一至周五,经济舱,人民币',
      'gbk',
    ),
  ],
  [
    'as a workbook',
    await writeXlsxFile([
      HEADINGS.split(','),
      ['PEK', 'SHA', 'CA1501', time(480), time(610), 'Contract', 1380.5, day('2027-03-01'), day('2027-03-19'), 12345],
    ]).toBuffer(),
  ],
])('a fare sheet saved %s reads the same', async (_, file) => {
  await importFile(file);
  expect(await sheet()).toMatchObject([
    { from: 'PEK', to: 'SHA', flightNo: 'CA1501', price: '1380.50', weekdays: '12345' },
  ]);
  expect((await admin.previewImport(request(PLAIN))).rows).toMatchObject([{ status: 'unchanged' }]);
});

test('a fare shows on its weekdays, from its first day to its last', async () => {
  expect((await search('2027-03-01')).sources).toEqual([]);
  await importFile(PLAIN);
  const days = ['2027-02-26', '2027-03-01', '2027-03-06', '2027-03-07', '2027-03-19', '2027-03-22'];
  const answers = await Promise.all(days.map((date) => search(date)));
  expect(answers.map(({ items }) => items.length)).toEqual([0, 1, 0, 0, 1, 0]);
  expect(answers[0].sources).toMatchObject([{ kind: 'sheet', status: 'answered' }]);

  await admin.switchFareSource({ body: { id: 'sheet', enabled: false } });
  expect(await search('2027-03-01')).toEqual({ items: [], sources: [] });
});

test('a fare that names a city holds for each of its airports, and claims none', async () => {
  await importFile(`${PLAIN}\nBeijing,Shanghai,MU5152,11:30,,Contract,1180,,,`);
  expect((await search('2027-03-01', 'PKX', 'Shanghai')).items).toMatchObject([
    { flightNo: 'MU5152', from: null, to: null },
  ]);
});

test.each([
  ['PEK', 'SHA', '23:30', '01:35', '2027-03-05T01:35', 125],
  ['LHR', 'PEK', '20:25', '14:20+1', '2027-03-05T14:20', 595],
  ['PVG', 'LAX', '13:00', '08:30', '2027-03-04T08:30', 690],
  ['HND', 'LAX', '00:05', '17:00', '2027-03-03T17:00', 595],
  ['LAX', 'PVG', '23:50', '05:40', '2027-03-06T05:40', 830],
])('%s to %s, leaving at %s and landing at %s', async (from, to, departs, arrives, arrive, durationMinutes) => {
  await importFile(`${HEADINGS}\n${from},${to},XX1,${departs},${arrives},Contract,5000,,,`);
  expect((await search('2027-03-04', from, to)).items).toMatchObject([{ arrive, durationMinutes }]);
});

test('lists each fault by its row, and imports nothing', async () => {
  const [, good] = PLAIN.split('\n');
  const faults = [
    ['PEK', 'Atlantis', 'place_unknown'],
    ['SHA', 'PKX', 'fare_same_place'],
    ['CA1501', '1501', 'fare_flight_number'],
    ['10:10', '10:10-1', 'fare_arrival'],
    ['1380.50', '0', 'fare_not_positive'],
    ['1380.50', '1380.505', 'amount_precision'],
    ['03-19', '02-19', 'fare_validity'],
    ['12345', '128', 'fare_weekdays'],
    ['1380.50', '1400', 'fare_repeated'],
  ];
  const file = [PLAIN, ...faults.map(([right, wrong]) => good.replace(right, wrong))].join('\n');
  const { rows } = await admin.previewImport(request(file));
  expect(Object.fromEntries(rows.flatMap(({ row, problems }) => problems.map(({ code }) => [row, code])))).toEqual(
    Object.fromEntries(faults.map(([, , code], index) => [index + 3, code])),
  );
  await expect(importFile(file)).rejects.toMatchObject({ code: 'import_has_errors' });
  expect(await sheet()).toEqual([]);
});

test('a file replaces the fares of its own platforms only', async () => {
  await importFile(`${PLAIN}\nPEK,CAN,CZ3100,09:00,,Agency,900,,,\nPEK,SZX,ZH9102,09:00,,Agency,950,,,`);
  const next = `${HEADINGS}\nPEK,CAN,CZ3100,09:00,,agency,880,,,`;
  expect((await admin.previewImport(request(next))).counts).toMatchObject({ changed: 1, removed: 1, new: 0 });
  await importFile(next);
  expect((await sheet()).map(({ price }) => price)).toEqual(['1380.50', '880.00']);
  for (const text of ['广州', 'cz 3100', 'AGEN'])
    expect(await sheet({ search: text })).toMatchObject([{ flightNo: 'CZ3100' }]);

  const { nextCursor, total } = await admin.listSheetFares({ query: { limit: 1 } });
  expect([total, await sheet({ cursor: nextCursor })]).toMatchObject([2, [{ flightNo: 'CZ3100' }]]);
  await admin.removeSheetFares({ query: { platform: 'agency' } });
  expect(await sheet()).toMatchObject([{ platform: 'Contract' }]);
});

test.each(TABLE_FORMATS)('the %s template imports, and its export imports back unchanged', async (format) => {
  const query = { kind: 'fares', format, language: 'zh-CN' };
  await importFile(await admin.downloadImportTemplate({ query }));
  const { rows } = await admin.previewImport(request(await admin.exportTable({ query })));
  expect(rows.map(({ status }) => status)).toEqual(['unchanged', 'unchanged']);
});

test.each([
  [['135', '135.0', '1.3.5..', '1-3-5--', '5, 3, 1', 'Mon/Wed/Fri', '一三五', '每周一、周三、周五'], '135'],
  [['1-5', 'Monday to Friday', 'weekdays', '工作日'], '12345'],
  [['Fri-Mon'], '1567'],
  [['Tuesday, Thurs', 'Tues Thursday'], '24'],
  [['Daily', '每天', '星期一至星期天'], '1234567'],
  [['0', 'sometimes', '1-3-5', 'X67'], undefined],
])('reads the weekdays %j', (spellings, days) => {
  for (const spelling of spellings) expect(readWeekdays(spelling), spelling).toBe(days);
});

test.each(['含税票价', '含税总价', '协议票价'])('the heading %s is read as the price', async (heading) => {
  await importFile(PLAIN.replace('Price', heading));
  expect(await sheet()).toMatchObject([{ price: '1380.50' }]);
});
