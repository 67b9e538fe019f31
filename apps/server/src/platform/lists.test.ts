import { api, BOXES, fields, type Route, type RouteName } from '@defray/core';
import { range } from 'es-toolkit';
import { expect, test, vi } from 'vitest';
import { approveAll, approvedTrip, draftClaim, offsetting, on, paidAdvance, recordExpense } from '../../test';
import { accountNumber, approvedClaim, staffedCompany, submitClaim, type Person, type Staff } from '../../test';
import { startServer } from '../../test/server';
import { PreparingClient } from './database/preparing-client';
import { Jobs } from './jobs/jobs';

const server = await startServer();
// Their statements would be counted too.
await server.app.get(Jobs).onModuleDestroy();

/** Adds `length` items to each list, and makes records whose own parts are that long. */
async function grow(staff: Staff, length: number) {
  const { admin, leader, accountant, cashier, employee } = staff;
  const trip = await approvedTrip(employee, [leader]);
  const advance = await paidAdvance(staff, employee, '500');
  const [lineIds, items] = [[] as string[], [] as { id: string }[]];
  for (const index of range(length)) {
    const name = `Number ${length}.${index}`;
    const { id: departmentId } = await admin.createDepartment({ body: { name, budgetAnnual: 9000 } });
    const colleague = await staff.hire(name, { departmentId, leaderUserId: leader.id });
    await colleague.addBankAccount({ body: { bank: 'ICBC', number: accountNumber() } });
    await colleague.giveDelegation({ body: { delegateId: employee.id } });
    await admin.createProject({ body: { name, budget: 9000 } });
    await admin.createGrade({ body: { name, memberIds: [colleague.id] } });
    await admin.invite({ body: { emails: [`${length}.${index}@example.com`] } });
    await admin.publishPolicy({ body: { body: name } });
    await accountant.saveRate({ body: { from: 'USD', date: `2020-0${length}-1${index}`, rate: '7.2' } });
    await cashier.recordDirectPayment({ body: { vendor: name, amount: 90, typeId: staff.typeNamed('Hotel').id } });
    await submitClaim(employee, { applicantId: colleague.id });
    await draftClaim(employee);
    await recordExpense(employee);
    await approvedClaim(staff, colleague, '30');
    const linked = await approvedClaim(staff, employee, '50', {
      travelRequestId: trip.id,
      ...offsetting(advance, '10'),
    });
    await cashier.payDocument(on(linked));
    items.push({ id: (await approvedClaim(staff, colleague, '40')).id });
    lineIds.push((await recordExpense(employee, { currency: 'USD', amount: 5, merchant: name })).id);
  }
  const claim = await approveAll(await submitClaim(employee, { lineIds }), [leader, accountant]);
  for (const text of lineIds) await leader.postMessage(on(claim, { text }));
  return { trip, advance, claim, run: await cashier.createPayRun({ body: { items } }) };
}

const bareReadsOf = (person: Person) =>
  Object.entries<Route>(api)
    .filter(([, { method, params, query }]) => method === 'GET' && !params && query?.safeParse({}).success !== false)
    .filter(([name, { reply, access }]) => reply !== fields.bytes && access !== 'public' && name !== 'streamEvents')
    .map(([name]) => [`${name} as ${person.name}`, () => (person[name as RouteName] as () => Promise<unknown>)()]);

async function statementsAt(staff: Staff, length: number) {
  const { admin, leader, accountant, cashier, employee } = staff;
  const { trip, advance, claim, run } = await grow(staff, length);
  const reads: Record<string, () => Promise<unknown>> = {
    ...Object.fromEntries([
      ...bareReadsOf(admin),
      ...[employee, leader, cashier].flatMap((person) =>
        BOXES.map((box) => [`${box} as ${person.name}`, () => person.listDocuments({ query: { box } })]),
      ),
    ]),
    home: () => employee.getHome(),
    lines: () => employee.listLines(),
    notifications: () => employee.listNotifications(),
    trip: () => leader.getDocument(on(trip)),
    advance: () => cashier.getDocument(on(advance)),
    claim: () => cashier.getDocument(on(claim)),
    vouchers: () => accountant.getVouchers(on(claim)),
    thread: () => employee.listMessages(on(claim)),
    run: () => cashier.getPayRun(on(run)),
  };
  await server.deliverEvents();

  const statements = vi.spyOn(PreparingClient.prototype, 'run');
  async function countOf(read: () => Promise<unknown>) {
    statements.mockClear();
    await read();
    return statements.mock.calls.length;
  }
  const counts: Record<string, number> = {};
  // The least of three leaves out a cache that is filled, and the server's own polling.
  for (const [name, read] of Object.entries(reads))
    counts[name] = Math.min(await countOf(read), await countOf(read), await countOf(read));
  statements.mockRestore();
  return counts;
}

test('no list or detail makes more queries as it gets longer', async () => {
  const staff = await staffedCompany(server.url);
  const short = await statementsAt(staff, 1);
  expect(Math.min(...Object.values(short))).toBeGreaterThan(0);
  expect(await statementsAt(staff, 3)).toEqual(short);
}, 120_000);

test('the history has each document once, by its last decision, and is searched like any list', async () => {
  const { leader, employee, accountant } = await staffedCompany(server.url);
  const twice = await leader.rejectDocument(on(await submitClaim(employee, { title: 'Taxi 上海' }), { comment: 'No' }));
  const once = await leader.approveDocument(on(await submitClaim(employee, { title: 'Zürich' })));
  await leader.approveDocument(on(await employee.submitDocument(on(twice))));
  const found = async (person: Person, query: object) =>
    (await person.listDocuments({ query })).items.map(({ id }) => id);

  expect(await found(leader, { box: 'history' })).toEqual([twice.id, once.id]);
  for (const [person, box] of [[leader, 'history'] as const, [accountant, 'all'] as const]) {
    for (const search of ['tAXI', '上海', twice.number?.toLowerCase()])
      expect(await found(person, { box, search })).toEqual([twice.id]);
    expect(await found(person, { box, search: 'ZÜR' })).toEqual([once.id]);
    const { nextCursor: cursor } = await person.listDocuments({ query: { box, search: 'lin w', limit: 1 } });
    expect(await found(person, { box, search: 'lin w', cursor })).toEqual([once.id]);
    expect(await found(person, { box, search: 'Oslo' })).toEqual([]);
  }
});

test.each([
  { title: 'Zürich fair', search: 'zurich' },
  { title: 'Zurich fair', search: 'Zürich' },
  { title: 'İstanbul', search: 'istanbul' },
  { title: 'Đà Nẵng', search: 'da nang' },
  { title: 'Hauptstraße', search: 'Straße' },
  { title: 'Москва', search: 'МОСКВА' },
  { title: '差旅（上海）', search: '(上海)' },
  { title: '서울 출장', search: '서울' },
  { title: 'Café [a-z]^\\.:', search: '[a-z]^\\.:' },
])('searching documents for $search finds only $title', async ({ title, search }) => {
  const { employee } = await staffedCompany(server.url);
  await draftClaim(employee, { title });
  await draftClaim(employee, { title: 'Malmö' });

  expect((await employee.listDocuments({ query: { search } })).items).toMatchObject([{ title }]);
});

test.each([
  { name: 'José Núñez', search: 'jose nunez' },
  { name: '张伟', search: 'zhangwei' },
])('searching documents and payments for $search finds those of $name', async ({ name, search }) => {
  const staff = await staffedCompany(server.url);
  const { id } = await staff.cashier.payDocument(on(await approvedClaim(staff, await staff.hire(name), '10')));

  expect((await staff.cashier.listDocuments({ query: { box: 'all', search } })).items).toMatchObject([{ id }]);
  expect((await staff.cashier.listPaymentHistory({ query: { search } })).items).toMatchObject([{ documentId: id }]);
});

test('the payment history is searched by party, reference, amount and reason', async () => {
  const office = await staffedCompany(server.url);
  const { cashier, employee, typeNamed } = office;
  const advance = await paidAdvance(office, employee, '500');
  await cashier.recordRepayment(on(advance, { amount: '123.45', method: 'cash', reference: 'Till-7' }));
  await cashier.payDocument(on(await approvedClaim(office, employee, '61.50'), { reference: 'Wire-9' }));
  const vendor = await cashier.recordDirectPayment({
    body: { vendor: 'Acme', amount: 90, typeId: typeNamed('Hotel').id },
  });
  await cashier.reverseDirectPayment(on(vendor, { comment: 'Paid twice' }));

  const kindsFound = {
    'lin wu': ['payment', 'repayment', 'advance'],
    'till-7': ['repayment'],
    '123.45': ['repayment'],
    'WIRE-9': ['payment'],
    '61.5': ['payment'],
    acme: ['vendor_payment', 'vendor_payment'],
    twice: ['vendor_payment'],
    Oslo: [],
  };
  for (const [search, kinds] of Object.entries(kindsFound))
    expect(
      (await cashier.listPaymentHistory({ query: { search } })).items.map(({ kind }) => kind),
      search,
    ).toEqual(kinds);
});
