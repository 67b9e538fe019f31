import { createHash, randomUUID } from 'node:crypto';
import { parse } from 'csv-parse/sync';
import { range, sumBy } from 'es-toolkit';
import { unzipSync } from 'fflate';
import { readSheet } from 'read-excel-file/node';
import { describe, expect, test } from 'vitest';
import { approveAll, approvedTrip, on, recordExpense, staffedCompany, submitClaim } from '../../test';
import { startServer } from '../../test/server';
import { PaidShares } from './paid-shares';

const server = await startServer();

async function office(settings?: object) {
  const staff = await staffedCompany(server.url, settings);
  const { admin, leader, accountant, cashier, employee } = staff;
  const [{ id: deptId }] = (await admin.listDepartments()).items;
  const approvers = [admin, leader, accountant];

  async function paidClaim(lines: object[], fields = {}, filer = employee) {
    const lineIds = [];
    for (const line of lines) lineIds.push((await recordExpense(filer, { ownerId: fields.applicantId, ...line })).id);
    return cashier.payDocument(on(await approveAll(await submitClaim(filer, { lineIds, ...fields }), approvers)));
  }
  const payVendor = (vendor: string, amount: string, fields = {}) =>
    cashier.recordDirectPayment({ body: { vendor, amount, deptId, typeId: staff.typeNamed('Taxi').id, ...fields } });
  const report = (query = {}) => accountant.getReport({ query });
  const sheet = async (query = {}, who = accountant) => readSheet(Buffer.from(await who.exportReport({ query })));
  return { ...staff, deptId, approvers, paidClaim, payVendor, report, sheet };
}

const amountsOf = ({ rows }) => rows.map(({ name, amount }) => [name, amount]);

test('C4, C19: a report sums the home amounts that were frozen at submit', async () => {
  const { accountant, paidClaim, report } = await office({ homeCurrency: 'EUR' });
  const rate = { from: 'JPY', to: 'EUR', date: '2026-09-01' };
  await accountant.saveRate({ body: { ...rate, rate: '0.00878233' } });
  await paidClaim([{ amount: '100' }, { amount: '50000', currency: 'JPY', date: rate.date }]);
  await accountant.saveRate({ body: { ...rate, rate: '0.01' } });
  expect((await report()).total).toBe('539.12');
  expect((await accountant.listReportLines()).items.map(({ amount }) => amount).sort()).toEqual(['100.00', '439.12']);
});

describe('a comparison by month', async () => {
  const { payVendor, report } = await office();
  for (const [paidAt, amount] of [
    ['2021-02-20', '1'],
    ['2021-03-01', '20'],
    ['2021-03-15', '300'],
    ['2021-03-23', '4000'],
  ])
    await payVendor('Acme', amount, { paidAt });

  test.each([
    ['2021-03-05', '2021-03-20', '2021-02-17', '2021-03-04', { '2021-03-01': '21.00' }],
    ['2021-03-02', '2021-03-29', '2021-02-02', '2021-03-01', { '2021-03-01': '21.00' }],
    ['2021-03-25', '2021-04-05', '2021-03-13', '2021-03-24', { '2021-03-01': '300.00', '2021-04-01': '4000.00' }],
    ['2021-04-01', '2021-05-31', '2021-02-01', '2021-03-31', { '2021-04-01': '1.00', '2021-05-01': '4320.00' }],
    ['2022-02-10', '2022-03-10', '2021-02-10', '2021-03-10', { '2022-02-01': '1.00', '2022-03-01': '20.00' }],
  ])('gives each month of %s – %s its part of %s – %s', async (from, to, compareFrom, compareTo, expected) => {
    const { rows } = await report({ report: 'vendors', by: 'month', from, to, compareFrom, compareTo });
    expect(Object.fromEntries(rows.map(({ id, against }) => [id, against]))).toEqual(expected);
  });
});

test('C9: the person is the charge-to person, unless the applicant or the payee is asked for', async () => {
  const { hire, approvers, paidClaim, report } = await office();
  const [b, c, d] = [await hire('B'), await hire('C'), await hire('D')];
  approvers.push(b);
  await paidClaim([{ amount: '450' }], { applicantId: b.id, chargeToId: c.id, payeeId: d.id });
  for (const [personAs, name] of [
    [undefined, 'C'],
    ['applicant', 'B'],
    ['payee', 'D'],
  ])
    expect(amountsOf(await report({ by: 'person', personAs }))).toEqual([[name, '450.00']]);
});

test('C17: report and export keep the subject that a claim was paid under', async () => {
  const { accountant, paidClaim, report, sheet } = await office();
  const subject = async (code: string) => (await accountant.createSubject({ body: { code, name: `S${code}` } })).id;
  const type = await accountant.createExpenseType({ body: { name: 'Repairs', subjectId: await subject('6601') } });
  await paidClaim([{ amount: '660', typeId: type.id }]);
  await accountant.updateExpenseType(on(type, { subjectId: await subject('6602') }));
  await paidClaim([{ amount: '701.50', typeId: type.id }]);
  expect((await report({ by: 'subject' })).rows).toMatchObject([
    { code: '6602', amount: '701.50' },
    { code: '6601', amount: '660.00' },
  ]);
  expect((await sheet({ by: 'subject' })).slice(-4)).toEqual([
    ['Subject code', 'Subject', 'Amount', 'Share (%)'],
    ['6602', 'S6602', 701.5, 51.5],
    ['6601', 'S6601', 660, 48.5],
    [null, 'Total', 1361.5, 100],
  ]);
});

test('C28: a reversal lowers the paid total, and leaves the budget’s use', async () => {
  const { admin, accountant, cashier, paidClaim, report } = await office();
  const project = await admin.createProject({ body: { name: 'P', budget: '800' } });
  const allocations = [{ targetType: 'project', targetId: project.id, ratio: 100 }];
  await paidClaim([{ amount: '200' }], { allocations });
  const claim = await paidClaim([{ amount: '500' }], { allocations });
  expect((await report({ projectId: project.id })).total).toBe('700.00');
  await cashier.reversePayment(on(claim, { comment: 'Bounced' }));
  expect((await report({ projectId: project.id })).total).toBe('200.00');

  const query = { report: 'budgets', by: 'project' };
  const use = { paid: '200.00', approved: '500.00', used: '700.00', left: '100.00', level: 'warning' };
  expect(await report(query)).toMatchObject({ rows: [{ budget: use }], budget: use });
  const { items } = await accountant.listReportLines({ query: { ...query, row: project.id, stage: 'approved' } });
  expect(items).toMatchObject([{ recordId: claim.id, amount: '500.00' }]);
});

test('C29: a claim that is paid, reversed and paid again counts once', async () => {
  const { accountant, cashier, paidClaim, report } = await office();
  const claim = await paidClaim([{ amount: '130.84' }, { amount: '9.16' }]);
  await cashier.reversePayment(on(claim, { comment: 'Bounced' }));
  await cashier.payDocument(on(claim));
  expect((await report()).total).toBe('140.00');
  const reversals = (await accountant.listReportLines()).items.filter(({ reversal }) => reversal);
  expect(reversals.map(({ amount }) => amount).sort()).toEqual(['-130.84', '-9.16']);
});

test('C34: vendor payments are apart from claims, and are no member’s', async () => {
  const { cashier, employee, paidClaim, payVendor, report } = await office();
  await paidClaim([{ amount: '1600' }, { amount: '160' }]);
  await payVendor('ACME Ltd.', '1000');
  await payVendor('Acme Ltd', '160');
  expect((await report()).total).toBe('1760.00');
  expect(amountsOf(await report({ by: 'person', include: 'vendor' }))).toEqual([
    [employee.name, '1760.00'],
    [null, '1160.00'],
  ]);
  const query = { report: 'vendors' };
  const vendors = await cashier.getReport({ query });
  expect(amountsOf(vendors)).toEqual([['ACME Ltd.', '1160.00']]);
  expect((await cashier.listReportLines({ query: { ...query, row: vendors.rows[0].id } })).items).toHaveLength(2);
  expect((await employee.getReport({ query })).rows).toEqual([]);
});

test('travel holds what was spent against the estimate, and the chosen fare against the lowest', async () => {
  const { accountant, leader, cashier, employee, paidClaim, payVendor, report } = await office();
  const quotes = ['1260', '1190'].map((price) => ({
    ...{ id: randomUUID(), flightNo: 'CA1501', depart: '2031-03-04T08:00' },
    ...{ platform: `At ${price}`, price, currency: 'CNY' },
  }));
  const leg = { from: 'PEK', to: 'SHA', date: '2031-03-04', quotes, offerId: quotes[0].id, reason: 'Refundable' };
  const plan = { cities: undefined, legs: [leg], otherCosts: '500', travellerIds: [employee.id, accountant.id] };
  const trip = await approvedTrip(employee, [leader], plan);
  await paidClaim([{ amount: '700' }], { travelRequestId: trip.id });
  await payVendor('Airline', '2520', { travelRequestId: trip.id });
  await employee.cancelDocument(on(await approvedTrip(employee, [leader], { otherCosts: '999' })));

  expect(await report({ report: 'trips' })).toMatchObject({ total: '3220.00', against: '3020.00' });
  expect((await report({ report: 'fares', by: 'month' })).rows).toEqual([
    { id: '2031-03-01', name: '2031-03', amount: '2520.00', against: '2380.00' },
  ]);
  const query = { report: 'trips', row: employee.id };
  expect((await leader.listReportLines({ query })).items).toMatchObject([{ recordId: trip.id, amount: '3220.00' }]);
  expect((await cashier.listReportLines({ query })).items).toEqual([]);
});

test('an employee, a leader and a head get only what they may see, in every form', async () => {
  const { admin, leader, employee, hire, approvers, paidClaim, sheet } = await office();
  const [director, head] = [await hire('Director', { roles: ['leader'] }), await hire('Head', { roles: ['leader'] })];
  await admin.updateMember({ params: { userId: leader.id }, body: { leaderUserId: director.id } });
  const sales = await admin.createDepartment({ body: { name: 'Sales', headUserId: head.id, budgetAnnual: '900' } });
  const north = await admin.createDepartment({ body: { name: 'North', parentId: sales.id } });
  await admin.createDepartment({ body: { name: 'Board', budgetAnnual: '5000' } });
  approvers.push(head);
  await paidClaim([{ amount: '10', merchant: 'Noodles' }]);
  await paidClaim([{ amount: '200', merchant: 'Hotel' }], {}, await hire('Seller', { departmentId: north.id }));
  await paidClaim([{ amount: '3000', merchant: 'Lawyer' }], {}, await hire('Other', { leaderUserId: admin.id }));

  // The director reports on the employee, but never had the claim to decide.
  const seen = [
    [employee, 10, 'Noodles'],
    [leader, 10, 'Noodles'],
    [director, 10, ''],
    [head, 200, 'Hotel'],
  ];
  for (const [who, amount, title] of seen) {
    expect((await who.getSpendingReport()).total).toBe(`${amount}.00`);
    expect((await who.listReportLines()).items).toMatchObject([{ title, recordId: title ? expect.any(String) : null }]);
    expect((await sheet({}, who)).at(-1)).toEqual(['Total', amount, 100]);
    const lines = (await sheet({ content: 'lines' }, who)).filter(([date]) => date instanceof Date);
    expect(lines.map((line) => line.slice(2, 4))).toEqual([[title || null, amount]]);
  }
  expect((await employee.getSpendingReport({ query: { departmentId: sales.id } })).total).toBe('0.00');
  const query = { report: 'budgets' };
  expect(amountsOf(await head.getReport({ query }))).toEqual([['Sales', '200.00']]);
  expect((await employee.getReport({ query })).rows).toEqual([]);
  expect((await employee.listReportLines({ query: { ...query, row: sales.id } })).items).toEqual([]);
});

test('a day with thousands of shares is summed and exported whole', async () => {
  const { admin, accountant, paidClaim, report, typeNamed } = await office();
  const allocations = [];
  for (const number of range(50)) {
    const { id } = await admin.createProject({ body: { name: `P${number}` } });
    allocations.push({ targetType: 'project', targetId: id, ratio: 2 });
  }
  const lines = range(1, 102).map((amount) => ({ amount, typeId: typeNamed('Taxi').id }));
  await paidClaim(lines, { allocations });

  const fromDatabase = await report({ by: 'person' });
  await server.app.get(PaidShares).catchUp();
  expect([fromDatabase.total, await report({ by: 'person' })]).toEqual(['5151.00', fromDatabase]);
  const file = await accountant.exportReport({ query: { content: 'lines', format: 'csv' } });
  const amounts = parse(Buffer.from(file), { columns: true }).flatMap(({ Amount }) => Amount || []);
  expect([amounts.length, sumBy(amounts, (amount) => Math.round(amount * 100))]).toEqual([5050, 515_100]);
}, 120_000);

describe('files', async () => {
  const { accountant, cashier, employee, paidClaim, payVendor, sheet } = await office();
  const upload = async (who, name: string, content: string) =>
    (await who.uploadFile({ params: { id: randomUUID() }, query: { name }, body: Buffer.from(content) })).path;
  const receiptPaths = [
    await upload(employee, '../../发票.xml', 'first'),
    await upload(employee, '../../发票.xml', 'second'),
  ];
  const claim = await paidClaim([
    { amount: '12.50', date: '2026-03-04', merchant: '=1+1', receiptPaths },
    { amount: '-2', date: '2026-03-05', merchant: '<b>x</b>' },
  ]);
  await payVendor('𠮷野家/..', '40', { receiptPaths: [await upload(cashier, 'bill.pdf', 'third')] });

  test('have real numbers and dates, keep text as text, and say what they count', async () => {
    const query = { content: 'lines', basis: 'expense', include: 'approved', personId: employee.id, to: '2026-12-31' };
    const note =
      '… – 2026-12-31 · Paid claims + approved claims, by expense date · Charge-to person: Lin Wu · Amounts in CNY';
    expect((await sheet(query)).map((row) => row.slice(0, 4))).toEqual(
      expect.arrayContaining([
        [note, null, null, null],
        [new Date('2026-03-04'), claim.number, '=1+1', 12.5],
        [new Date('2026-03-05'), claim.number, '<b>x</b>', -2],
      ]),
    );
    const csv = parse(Buffer.from(await accountant.exportReport({ query: { ...query, format: 'csv' } })), {
      bom: true,
    });
    expect(csv.map((row) => row.slice(0, 4))).toContainEqual(['2026-03-04', claim.number, "'=1+1", '12.50']);
    expect([csv[0][0], csv.at(-1)[0]]).toEqual(['Date', note]);
  });

  test('the archive holds each original under a safe name, and an index that sums to what was paid', async () => {
    const { 'index.xlsx': index, ...files } = unzipSync(new Uint8Array(await accountant.downloadArchive()));
    expect(Object.values(files).map((bytes) => String(Buffer.from(bytes)))).toEqual(['first', 'second', 'third']);
    expect(Object.keys(files).flatMap((path) => path.split('/'))).not.toContain('..');
    const rows = (await readSheet(Buffer.from(index))).slice(1).map((row) => row.slice(-3));
    expect(rows.reduce((sum, [amount]) => sum + amount, 0)).toBe(50.5);
    expect(rows).toContainEqual([-2, 'No receipt', null]);
    for (const [, path, hash] of rows.filter((row) => row[2]))
      expect(createHash('sha256').update(files[path]).digest('hex')).toBe(hash);
    const earlier = await accountant.downloadArchive({ query: { to: '2020-01-01' } });
    expect(Object.keys(unzipSync(new Uint8Array(earlier)))).toEqual(['index.xlsx']);
  });

  test.each([{ by: 'vendor' }, { from: '2026-02-01', to: '2026-01-01' }, { by: 'month', row: 'x' }, { row: 'x' }])(
    '%j is refused before anything is sent',
    async (query) => {
      const asked = accountant.exportReport({ query: { content: 'lines', ...query } });
      await expect(asked).rejects.toMatchObject({ status: 400 });
    },
  );
});
