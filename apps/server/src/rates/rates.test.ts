import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { shiftDate } from '@defray/core';
import { range } from 'es-toolkit';
import { zipSync } from 'fflate';
import sql from 'sql-template-tag';
import { afterAll, describe, expect, test } from 'vitest';
import {
  approveAll,
  draftClaim,
  foundCompany,
  on,
  recordExpense,
  signUp,
  staffedCompany,
  submitClaim,
  type Person,
} from '../../test';
import { startServer } from '../../test/server';
import { RateFeed } from './rate-feed';

const ecbXml = (days: Record<string, Record<string, string>>) => `<?xml version="1.0"?>
  <gesmes:Envelope xmlns:gesmes="http://www.gesmes.org/xml/2002-08-01"><Cube>${Object.entries(days)
    .map(
      ([time, rates]) =>
        `<Cube time='${time}'>${Object.entries(rates)
          .map(([code, rate]) => `<Cube currency='${code}' rate='${rate}'/>`)
          .join('')}</Cube>`,
    )
    .join('')}</Cube></gesmes:Envelope>`;

let published = ecbXml({ '2020-01-02': { ISK: '140' } });
const feed = createServer((_, response) => response.end(published)).listen(0, '127.0.0.1');
await once(feed, 'listening');
afterAll(() => void feed.close());

const server = await startServer({ DEFRAY_RATE_FEED: `http://127.0.0.1:${(feed.address() as AddressInfo).port}/` });
const adminIn = async (homeCurrency = 'CNY') =>
  (await foundCompany(await signUp(server.url, 'Admin'), { homeCurrency })).admin;
const DAY = '2026-05-04';
const rateOf = async (person: Person, from: string, date = DAY) =>
  (await person.getRate({ query: { from, date } })).rate;

test('the rate table lists the newest first, by pages and by currency', async () => {
  const admin = await adminIn();
  const rates = [
    { from: 'EUR', to: 'CNY', date: '2026-05-02', rate: '7.8' },
    { from: 'USD', to: 'CNY', date: '2026-05-02', rate: '7.2' },
    { from: 'EUR', to: 'USD', date: '2026-05-01', rate: '1.08' },
  ];
  for (const body of rates.toReversed()) await admin.saveRate({ body });

  const first = await admin.listRates({ query: { limit: 1 } });
  const rest = await admin.listRates({ query: { cursor: first.nextCursor } });
  expect([...first.items, ...rest.items]).toEqual(rates);
  expect((await admin.listRates({ query: { currency: 'usd' } })).items).toEqual(rates.slice(1));
});

test.each([
  [
    'C30',
    'USD',
    [
      ['GBP', '1000', '1.52', '1520.00'],
      ['NZD', '1000', '0.5', '500.00'],
    ],
    '2020.00',
  ],
  [
    'C31',
    'USD',
    [
      ['CNY', '100', '0.148431', '14.84'],
      ['CNY', '100', '0.148431', '14.84'],
    ],
    '29.68',
  ],
  ['C32', 'USD', [['NZD', '1000.01', '0.5', '500.01']], '500.01'],
  ['C32', 'JPY', [['NZD', '1001', '0.5', '501']], '501'],
  ['C32', 'KWD', [['BHD', '1000.001', '0.5', '500.001']], '500.001'],
])('%s: in %s each line converts by itself, and a claim is their sum', async (_, home, expenses, total) => {
  const admin = await adminIn(home);
  const lineIds = [];
  for (const [currency, amount, rate, homeAmount] of expenses) {
    await admin.saveRate({ body: { from: currency, rate } });
    const line = await recordExpense(admin, { currency, amount });
    expect(line).toMatchObject({ currency, rate, homeAmount });
    lineIds.push(line.id);
  }
  expect((await draftClaim(admin, { lineIds })).amount).toBe(total);
});

describe('a claim in a foreign currency', async () => {
  const { admin, employee, leader, accountant, cashier } = await staffedCompany(server.url);

  test('a missing rate blocks submit, is told to the accountant once, and clears when it is entered', async () => {
    const draft = await draftClaim(employee, {}, { currency: 'THB', amount: '450', date: DAY });
    await recordExpense(employee, { currency: 'THB', date: '2026-05-06' });
    await expect(employee.submitDocument(on(draft))).rejects.toMatchObject({ code: 'rate_pending' });
    await server.deliverEvents();
    const told = async (person: Person) =>
      (await person.listNotifications()).items.filter(({ kind }) => kind === 'rate_missing');
    expect(await told(accountant)).toHaveLength(1);
    expect(await told(admin)).toEqual([]);
    expect((await accountant.getMissingRates()).items).toEqual([{ currency: 'THB', date: DAY, expenses: 2 }]);

    const key = { from: 'THB', to: 'CNY', date: DAY };
    await accountant.saveRate({ body: { ...key, rate: '0.21' } });
    expect((await accountant.getMissingRates()).items).toEqual([]);
    expect((await employee.submitDocument(on(draft))).amount).toBe('94.50');

    await accountant.removeRate({ query: key });
    expect((await accountant.getMissingRates()).items).toEqual([{ currency: 'THB', date: '2026-05-06', expenses: 1 }]);
    expect((await employee.getDocument(on(draft))).amount).toBe('94.50');
  });

  test.each([
    [7, false],
    [8, true],
  ])('a rate that is %i days old is flagged: %s', async (days, flagged) => {
    await accountant.saveRate({ body: { from: 'SGD', date: DAY, rate: '5' } });
    const claim = await submitClaim(employee, {}, { currency: 'SGD', amount: '10', date: shiftDate(DAY, days) });
    expect(claim.flags.includes('stale_rate')).toBe(flagged);
  });

  test('what the card was charged counts once the company accepts it, beside the table’s rate', async () => {
    const expense = { currency: 'USD', amount: '10', date: DAY, cardAmount: '73.14' };
    await expect(recordExpense(employee, expense)).rejects.toMatchObject({ code: 'card_amount_off' });
    await admin.updateCompany({ body: { cardAmounts: true } });
    for (const cardAmount of ['0', '-73.14', '73.141'])
      await expect(recordExpense(employee, { ...expense, cardAmount })).rejects.toMatchObject({ field: 'cardAmount' });
    expect(await recordExpense(employee, { ...expense, currency: 'CNY' })).toMatchObject({
      cardAmount: null,
      homeAmount: '10.00',
    });

    const draft = await draftClaim(employee, {}, expense);
    expect(draft.lines).toMatchObject([{ ratePending: false, homeAmount: '73.14', tableRate: null }]);
    await accountant.saveRate({ body: { from: 'USD', date: DAY, rate: '7.2' } });
    const claim = await employee.submitDocument(on(draft));
    expect(claim.flags).toContain('card_amount');
    expect(claim).toMatchObject({ lines: [{ rate: '7.314', tableRate: '7.2', homeAmount: '73.14' }] });
    const paid = await cashier.payDocument(on(await approveAll(claim, [leader, accountant])));
    expect(paid).toMatchObject({ payment: { amount: '73.14' } });
  });
});

test('the feed prices waiting expenses, keeps its old days through a bad reply, and yields to the company’s rate', async () => {
  const admin = await adminIn();
  const line = await recordExpense(admin, { currency: 'ZAR', date: '2020-03-08' });
  for (const reply of [
    ecbXml({ '2020-03-06': { ZAR: '20', CNY: '8' } }),
    ecbXml({ '2020-03-06': { ZAR: '0' } }),
    '<html>',
  ]) {
    published = reply;
    await server.app.get(RateFeed).refresh();
    expect(await admin.getLine(on(line))).toMatchObject({ homeAmount: '40.00', rateDate: '2020-03-06' });
  }
  await admin.saveRate({ body: { from: 'CNY', to: 'EUR', date: '2020-03-06', rate: '0.1' } });
  expect((await admin.getCurrentRates()).items).toContainEqual({
    from: 'EUR',
    to: 'CNY',
    date: '2020-03-06',
    rate: '10',
    fromFeed: false,
  });
});

describe('importing rates', () => {
  const query = { kind: 'rates' } as const;
  const ECB_CSV = 'Date, USD, KRW, DKK, CYP, RUB, CNY, \n4 May 2026, 1.25, 1600, 7.4727, N/A, N/A, 8.000, \n';

  test.each([
    ['the ECB’s XML', ecbXml({ [DAY]: { USD: '1.25', KRW: '1600', CYP: '0.58', CNY: '8.000' } })],
    ['the ECB’s CSV', ECB_CSV],
    ['the ECB’s CSV as a German spreadsheet saves it', 'Date;USD;KRW;DKK;CNY\n2026-05-04;1,25;1600;7,4727;8'],
    ['the ECB’s ZIP', zipSync({ 'eurofxref.csv': Buffer.from(ECB_CSV) })],
    ['the PBOC’s table', '人民币汇率中间价\n日期,美元,日元,韩元\n2026-05-04,640,4.5,20000\n数据来源：中国外汇交易中心'],
    ['a company’s sheet', 'Date,Currency,Rate,Per\n2026-05-04,usd,6.4,\n2026-05-04,KRW,0.5,100'],
    ['a Chinese sheet', '生效日期,币别,本位币,汇率\n2026年5月4日,美元,人民币,6.4\n2026年5月4日,韩元,人民币,0.005'],
  ])('%s gives the same rates', async (_, file) => {
    const admin = await adminIn();
    const body = Buffer.from(file as string);
    const line = await recordExpense(admin, { currency: 'USD', date: DAY });
    await admin.applyImport({ query, body });
    expect([await rateOf(admin, 'USD'), await rateOf(admin, 'KRW')]).toEqual(['6.4', '0.005']);
    expect((await admin.getLine(on(line))).homeAmount).toBe('640.00');
    expect((await admin.previewImport({ query, body })).counts).toMatchObject({ new: 0, changed: 0 });
  });

  test.each([
    ['rates_direction_unknown', 'Date,USD,GBP,DKK\n2026-05-04,7.2,9.1,1.05'],
    ['rates_direction_unknown', '日期,美元,欧元\n2026-05-04,7.2,7.8'],
    ['rates_direction_unknown', '日期,美元,韩元\n2026-05-04,720,0.52'],
    ['rates_not_ecb', '<Invoice/>'],
    ['import_has_errors', 'Date,Currency,Rate\n2026-05-04,USD,7.2\n2026-05-04,USD,7.3'],
    ['import_has_errors', 'Date,Currency,Rate\n2026-05-04,USD,7.2\n2026-05-04,GBP,0'],
    ['import_has_errors', 'Date,Currency,Rate\n2026-05-04,USD,7.2\n2026-05-04,Dollar,7.2'],
  ])('%s: %j imports nothing', async (code, file) => {
    const admin = await adminIn();
    await expect(admin.applyImport({ query, body: Buffer.from(file) })).rejects.toMatchObject({ code });
    expect(await rateOf(admin, 'USD')).toBeNull();
  });

  test('of a history too long for one import, the newest days are taken and the preview says so', async () => {
    const days = range(5001).map((day) => `${shiftDate(DAY, day - 5000)},1.1,7.46,8,160`);
    const body = Buffer.from(['Date,USD,DKK,CNY,JPY', ...days].join('\n'));
    const { counts, rows } = await (await adminIn()).previewImport({ query, body });
    expect(counts).toMatchObject({ new: 20_000, skipped: 1, error: 0 });
    expect(rows.at(-1)).toMatchObject({ row: 2, problems: [{ code: 'rates_too_old' }] });
  });
});

describe('a rate that changes', () => {
  const dollars = { amount: '10', currency: 'USD', date: DAY };

  test('reaches the expenses that are saved at the same instant', async () => {
    const admin = await adminIn();
    for (const rate of ['7.1', '7.2', '7.3', '7.4', '7.5']) {
      const save = () => range(4).map(() => recordExpense(admin, dollars));
      await Promise.all([...save(), admin.saveRate({ body: { from: 'USD', date: DAY, rate } }), ...save()]);
      expect(new Set((await admin.listLines()).items.map((line) => line.rate))).toEqual(new Set([rate]));
    }
  });

  test('is the one that submitting freezes, whatever the expense held', async () => {
    const admin = await adminIn();
    await admin.saveRate({ body: { from: 'USD', date: DAY, rate: '7.0123' } });
    const draft = await draftClaim(admin, { payMethod: 'cash', lineIds: [(await recordExpense(admin, dollars)).id] });
    await server.db.rows(sql`UPDATE rates SET rate = 8 WHERE rate = 7.0123`);
    expect(await admin.submitDocument(on(draft))).toMatchObject({ amount: '80.00', lines: [{ rate: '8' }] });
  });
});
