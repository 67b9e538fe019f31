import { expect, test } from 'vitest';
import { approveAll, on, recordExpense, staffedCompany, submitClaim } from '../../test';
import { startServer } from '../../test/server';

const server = await startServer();
const { admin, leader, accountant, cashier, employee, typeNamed } = await staffedCompany(server.url);
const [hotel, meals, phone] = ['Hotel', 'Meals', 'Phone'].map(typeNamed);
await accountant.updateExpenseType(on(hotel, { taxDeductible: true }));
await accountant.updateExpenseType(on(meals, { taxDeductible: false }));

const recode = (who, claim, body) => who.recodeLine({ params: { id: claim.id, lineId: claim.lines[0].id }, body });
const sidesOf = ({ postings }) => postings.map(({ code, amount }) => `${code} ${amount}`);
const previewOf = async (claim) => (await accountant.getVouchers(on(claim))).preview;
const pay = async (claim) => cashier.payDocument(on(await approveAll(claim, [leader, accountant])));

test('the voucher that is previewed is the one that is posted, with converted input tax', async () => {
  await accountant.saveRate({ body: { from: 'USD', to: 'CNY', date: '2020-01-01', rate: '7.1234' } });
  const lines = [
    await recordExpense(employee, { typeId: hotel.id, currency: 'USD', amount: '100.07', taxAmount: '5.66' }),
    await recordExpense(employee, { typeId: meals.id, amount: '106', taxAmount: '6' }),
  ];
  const claim = await submitClaim(employee, { lineIds: lines.map(({ id }) => id) });

  const preview = await previewOf(claim);
  expect(sidesOf(preview)).toEqual(['6130 672.52', '6110 106.00', '1400 40.32', '1010 -818.84']);
  expect(preview.postings[0]).toMatchObject({ person: 'Lin Wu', department: expect.any(String) });
  await pay(claim);
  expect(await accountant.getVouchers(on(claim))).toMatchObject({ preview: null, posted: [preview] });
});

test('whether tax is deductible is frozen with the subject', async () => {
  await accountant.updateExpenseType(on(phone, { taxDeductible: true }));
  const claim = await submitClaim(employee, {}, { typeId: phone.id, amount: '106', taxAmount: '6' });
  await accountant.updateExpenseType(on(phone, { taxDeductible: false }));
  await recode(accountant, claim, { taxAmount: '5' });
  expect(sidesOf(await previewOf(claim))).toEqual(['6320 101.00', '1400 5.00', '1010 -106.00']);
});

test('an accountant recodes an approved line without a new round, and the timeline has before and after', async () => {
  const submitted = await submitClaim(employee, {}, { typeId: meals.id, amount: '530', merchant: 'Bund View' });
  const claim = await approveAll(submitted, [leader, accountant]);
  const sales = await admin.createDepartment({ body: { name: 'Sales' } });
  await admin.updateMember({ params: { userId: employee.id }, body: { departmentId: sales.id } });

  const recoded = await recode(accountant, claim, { typeId: hotel.id, taxAmount: 30, comment: 'A room' });
  const { status, amount, steps, allocations } = claim;
  expect(recoded).toMatchObject({ status, amount, steps, allocations, lines: [{ subjectId: hotel.subjectId }] });
  expect(recoded.timeline.at(-1)).toMatchObject({
    type: 'amended',
    actorId: accountant.id,
    comment: 'A room',
    changes: [
      { field: 'type', label: 'Bund View', before: 'Meals', after: 'Hotel' },
      { field: 'subject', before: '6110 Travel meals', after: '6130 Lodging' },
      { field: 'tax', before: null, after: '30.00', currency: 'CNY' },
    ],
  });
  expect(sidesOf(await previewOf(claim))).toEqual(['6130 500.00', '1400 30.00', '1010 -530.00']);
  expect(await recode(accountant, claim, { typeId: hotel.id, taxAmount: '30.0' })).toEqual(recoded);

  await expect(recode(accountant, claim, { version: claim.version })).rejects.toMatchObject({ code: 'stale_version' });
  await pay(recoded);
  await expect(recode(accountant, claim, { taxAmount: 1 })).rejects.toMatchObject({ code: 'wrong_status' });
});

test('a recoded line is held to the standard of its new type', async () => {
  const gifts = await accountant.updateExpenseType(on(typeNamed('Gifts'), { perItemLimit: '80' }));
  const claim = await submitClaim(employee, {}, { typeId: meals.id });
  expect(await recode(accountant, claim, { typeId: gifts.id })).toMatchObject({
    flags: ['over_standard', 'missing_receipt'],
    lines: [{ overBy: '20.00' }],
  });
});

test('a refused change leaves the claim as it was', async () => {
  const archived = await accountant.updateExpenseType(on(typeNamed('Training'), { archived: true }));
  const claim = await submitClaim(employee, {}, { typeId: meals.id });
  for (const [who, body, code] of [
    [employee, { typeId: hotel.id }, 'not_allowed'],
    [leader, { typeId: hotel.id }, 'not_allowed'],
    [accountant, { typeId: archived.id }, 'type_archived'],
    [accountant, { typeId: hotel.id, taxAmount: '100.01' }, 'tax_above_amount'],
    [accountant, { taxAmount: '1.005' }, 'amount_precision'],
  ])
    await expect(recode(who, claim, body)).rejects.toMatchObject({ code });
  expect(await employee.getDocument(on(claim))).toEqual(claim);
});

test('an accountant’s own claim is recoded by someone else', async () => {
  const claim = await submitClaim(accountant, {}, { typeId: meals.id });
  await expect(recode(accountant, claim, { taxAmount: 6 })).rejects.toMatchObject({ status: 403 });
  expect((await recode(admin, claim, { taxAmount: 6 })).lines[0].taxAmount).toBe('6.00');
});

test('the timeline says for whom a stand-in lowered an expense', async () => {
  const staff = await staffedCompany(server.url);
  await staff.leader.nameStandIn({ body: { standInId: staff.admin.id, endsOn: '2199-01-01' } });
  const { id, lines } = await submitClaim(staff.employee);

  const body = { amount: '80', comment: 'Too high' };
  const { timeline } = await staff.admin.lowerLine({ params: { id, lineId: lines[0].id }, body });

  expect(timeline.at(-1)).toMatchObject({ type: 'lowered', actorId: staff.admin.id, forId: staff.leader.id });
});
