import { randomUUID } from 'node:crypto';
import { JOURNAL_LAYOUTS, LAYOUT_FORMATS, sumOf, toMinor } from '@defray/core';
import { parse } from 'csv-parse/sync';
import { groupBy, zipObject } from 'es-toolkit';
import { readSheet } from 'read-excel-file/node';
import { describe, expect, test } from 'vitest';
import { approveAll, on, recordExpense, staffedCompany, submitClaim } from '../../test';
import { startServer } from '../../test/server';

const server = await startServer();

async function books() {
  const staff = await staffedCompany(server.url);
  const { employee, leader, accountant, cashier } = staff;
  async function approved(lines, fields = {}) {
    const lineIds = [];
    for (const line of lines) lineIds.push((await recordExpense(employee, { date: '2020-03-10', ...line })).id);
    return approveAll(await submitClaim(employee, { lineIds, ...fields }), [leader, accountant]);
  }
  const pay = (claim, paidOn?) => cashier.payDocument(on(claim, { paidOn }));
  async function exported(body) {
    const batch = await accountant.createJournalBatch({ body });
    return rowsOf(await accountant.downloadJournalBatch(on(batch)), batch.layout);
  }
  return { ...staff, approved, pay, exported };
}

async function rowsOf(file, layout) {
  const [headings, ...rows] = LAYOUT_FORMATS[layout] === 'csv' ? parse(file, { bom: true }) : await readSheet(file);
  return rows.map((cells) => zipObject(headings, cells));
}

const SIDES = {
  xlsx: ['Voucher', 'Debit', 'Credit'],
  csv: ['Voucher', 'Debit', 'Credit'],
  kingdee: ['凭证号', '借方金额', '贷方金额'],
  xero: ['*Narration', '*Amount'],
  quickbooks: ['Journal No.', 'Debits', 'Credits'],
};

/** Each voucher's debits and credits, in cents. */
function sidesOf(rows, layout) {
  const [voucher, debit, credit] = SIDES[layout];
  const cents = (cell) => toMinor(String(cell || 0), 'CNY');
  return Object.values(groupBy(rows, (row) => row[voucher])).map((lines) => {
    const amounts = lines.map((line) => cents(line[debit]) - cents(line[credit]));
    return [1, -1].map((sign) => sumOf(amounts.map((amount) => Math.max(sign * amount, 0))));
  });
}

test('C17: after a remap, the detail, the totals and the export agree', async () => {
  const { accountant, approved, pay, exported } = await books();
  const old = await accountant.createSubject({ body: { code: '6601', name: 'Repairs' } });
  const next = await accountant.createSubject({ body: { code: '6602', name: 'Upkeep' } });
  const type = await accountant.createExpenseType({ body: { name: 'Repairs', subjectId: old.id } });
  const first = await pay(await approved([{ typeId: type.id, amount: '660' }]));
  await accountant.updateExpenseType(on(type, { subjectId: next.id }));
  const second = await pay(await approved([{ typeId: type.id, amount: '701.50' }]));

  expect((await accountant.getDocument(on(first))).lines).toMatchObject([{ subjectId: old.id, homeAmount: '660.00' }]);
  expect(second.lines).toMatchObject([{ subjectId: next.id, homeAmount: '701.50' }]);
  expect(await accountant.getJournalTotals()).toMatchObject({
    total: (await accountant.getSpendingReport()).total,
    subjects: [
      { code: '1010', credit: '1361.50' },
      { code: '6601', debit: '660.00' },
      { code: '6602', debit: '701.50' },
    ],
  });
  expect((await exported({ layout: 'csv' })).filter((row) => row.Debit)).toMatchObject([
    { 'Subject code': '6601', Debit: '660.00', Document: first.number },
    { 'Subject code': '6602', Debit: '701.50', Document: second.number },
  ]);
});

describe('with tax, a refund and an unpaid claim', async () => {
  const { accountant, typeNamed, approved, pay, exported } = await books();
  const guest = { id: randomUUID(), label: 'Guest', kind: 'text' };
  const hotel = await accountant.updateExpenseType(
    on(typeNamed('Hotel'), { taxDeductible: true, customFields: [guest] }),
  );
  const room = { typeId: hotel.id, amount: '530.01', taxAmount: '30.01' };
  const refund = { typeId: typeNamed('Taxi').id, amount: '-20' };
  await pay(
    await approved([{ ...room, merchant: 'Bund', customValues: [{ ...guest, value: 'Mr Li' }] }, refund], {
      title: '=1+1',
    }),
  );
  await pay(await approved([{ amount: '0.07' }]));
  await approved([room]);

  test.each(JOURNAL_LAYOUTS)('every voucher balances in the %s layout', async (layout) => {
    expect(sidesOf(await exported({ layout, entries: 'all' }), layout)).toEqual([
      [53001, 53001],
      [7, 7],
    ]);
    const query = { layout, asOf: '2020-03-31', creditCode: '2100', creditName: 'Accrued' };
    expect(sidesOf(await rowsOf(await accountant.downloadAccrual({ query }), layout), layout)).toEqual([
      [106009, 106009],
      [106009, 106009],
    ]);
  });

  test('the generic layout has custom values, and keeps a formula as text', async () => {
    const [row] = await exported({ layout: 'csv', entries: 'all', language: 'zh-CN' });
    expect(row).toMatchObject({
      借方: '500.00',
      费用明细: 'Bund, Guest: Mr Li',
      摘要: expect.stringMatching(/^CL-.* =1\+1$/),
    });
  });

  test('a subject can export under its parent', async () => {
    const account = async (layout, column) => (await exported({ layout, entries: 'all' }))[0][column];
    expect(await account('quickbooks', 'Account Name')).toBe('Travel:Lodging');
    await accountant.updateSubject(on({ id: hotel.subjectId }, { exportUnderParent: true }));
    expect(await account('quickbooks', 'Account Name')).toBe('Travel');
    expect(await account('kingdee', '科目代码')).toBe('6100');
  });
});

test('each entry is exported once, and a batch downloads the same ever after', async () => {
  const { admin, accountant, approved, pay } = await books();
  await pay(await approved([{}]), '2020-04-02');
  const racing = await Promise.allSettled([accountant.createJournalBatch(), admin.createJournalBatch()]);
  expect(racing.map(({ value, reason }) => value?.number ?? reason.code).sort()).toEqual([1, 'nothing_to_export']);
  const [batch] = (await accountant.listJournalBatches()).items;
  const file = await accountant.downloadJournalBatch(on(batch));

  const backdated = await pay(await approved([{}]), '2020-04-01');
  await admin.updateDepartment(on((await admin.listDepartments()).items[0], { name: 'Renamed' }));
  expect((await accountant.listJournalEntries()).items).toMatchObject([
    { documentId: backdated.id, batchNumber: null },
  ]);
  expect(await accountant.createJournalBatch()).toMatchObject({ number: 2, entryCount: 1, total: '100.00' });
  expect(await accountant.downloadJournalBatch(on(batch))).toEqual(file);

  const april = { entries: 'all', from: '2020-04-01', to: '2020-04-30', limit: 1 };
  const { items, nextCursor: cursor } = await accountant.listJournalEntries({ query: april });
  expect(items).toMatchObject([{ date: '2020-04-02', batchNumber: 1 }]);
  expect(await accountant.listJournalEntries({ query: { ...april, cursor } })).toMatchObject({
    items: [{ date: '2020-04-01', batchNumber: 2 }],
    nextCursor: null,
  });
});

test('an entry that a batch passed over is still there for the next', async () => {
  const { accountant, approved, pay } = await books();
  for (const day of ['01', '03', '02']) await pay(await approved([{}]), `2020-04-${day}`);
  expect(await accountant.createJournalBatch({ body: { to: '2020-04-02' } })).toMatchObject({ entryCount: 2 });
  expect(await accountant.createJournalBatch()).toMatchObject({ entryCount: 1, firstDate: '2020-04-03' });
  expect(await accountant.getJournalTotals()).toMatchObject({ entryCount: 0 });
});

test('a closed period takes no entries, and its accrual outlasts the payment', async () => {
  const { accountant, approved, pay } = await books();
  const close = (closedThrough) => accountant.closeBooks({ body: { closedThrough } });
  const accrual = () => accountant.getAccrual({ query: { asOf: '2020-03-31' } });
  await pay(await approved([{ amount: '1' }]), '2020-03-31');
  const claim = await approved([{ amount: '40' }, { amount: '2', date: '2020-04-01' }]);

  await expect(close('2199-01-31')).rejects.toMatchObject({ code: 'period_not_over' });
  await close('2020-03-31');
  await expect(pay(claim, '2020-03-31')).rejects.toMatchObject({ code: 'period_closed', field: 'paidOn' });
  const owed = { total: '40.00', postings: [{ code: '6110', amount: '40.00', department: expect.any(String) }] };
  expect(await accrual()).toMatchObject({ ...owed, claims: [{ id: claim.id, status: 'approved', amount: '40.00' }] });
  await pay(claim, '2020-04-01');
  expect(await accrual()).toMatchObject(owed);

  await close('2020-02-29');
  expect(await accountant.getClosing()).toEqual({ closedThrough: '2020-02-29' });
  expect(await pay(await approved([{}]), '2020-03-31')).toMatchObject({ status: 'paid' });
});

test('a claim that was paid in a period stays out of its accrual when it is later reversed and sent back', async () => {
  const { accountant, cashier, approved, pay } = await books();
  const claim = await pay(await approved([{ amount: '40' }]), '2020-03-20');
  await cashier.reversePayment(on(claim, { comment: 'Wrong amount' }));
  await cashier.sendBackDocument(on(claim, { comment: 'Wrong amount' }));
  expect(await accountant.getAccrual({ query: { asOf: '2020-03-31' } })).toEqual({
    total: '0.00',
    postings: [],
    claims: [],
  });
});

test('a vendor payment’s voucher and its reversal link to the payment, and are told apart in a file', async () => {
  const { accountant, cashier, typeNamed, exported } = await books();
  const deptId = (await cashier.listDepartments()).items[0].id;
  const payment = await cashier.recordDirectPayment({
    body: { vendor: 'Acme', amount: '90', typeId: typeNamed('Hotel').id, deptId },
  });
  const use = async () => (await accountant.getPairActivity(on(typeNamed('Hotel')))).paidToVendors;
  expect(await use()).toBe('90.00');
  await cashier.reverseDirectPayment(on(payment, { comment: 'Paid twice' }));
  expect(await use()).toBe('0.00');

  expect((await accountant.listJournalEntries()).items).toMatchObject([
    { directPaymentId: payment.id, reversalReason: 'Paid twice' },
    { directPaymentId: payment.id, reversalReason: null },
  ]);
  expect(Object.keys(groupBy(await exported({ layout: 'csv' }), (row) => row.Memo))).toEqual([
    'Vendor payment Acme',
    'Reversal: Vendor payment Acme',
  ]);
});
