import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { draftClaim, on, recordExpense, staffedCompany, submitClaim } from '../../test';
import { startServer } from '../../test/server';

const server = await startServer();
const staff = await staffedCompany(server.url);
const { admin, accountant, employee, leader } = staff;

const typeWith = (settings: object) =>
  accountant.createExpenseType({
    body: { name: randomUUID(), subject: { code: randomUUID(), name: 'Costs' }, ...settings },
  });
const submitting = (line: object, person = employee) => submitClaim(person, { payMethod: 'cash' }, line);
const outcomeOf = (line: object, person = employee) =>
  submitting(line, person).then(
    ({ status }) => status,
    ({ code }) => code,
  );

describe('a quantity at the company’s rate', () => {
  test('the server works the amount out, whatever was sent', async () => {
    const { id: typeId } = await typeWith({ entry: 'quantity', unit: 'mile', unitRate: '0.655' });
    expect(await recordExpense(employee, { typeId, quantity: '101', amount: '9999', currency: 'USD' })).toMatchObject({
      amount: '66.16',
      homeAmount: '66.16',
      currency: 'CNY',
      unit: 'mile',
      unitRate: '0.655',
    });
    expect(await outcomeOf({ typeId, amount: '9999' })).toBe('quantity_required');
    await expect(recordExpense(employee, { typeId, quantity: '9'.repeat(16) })).rejects.toMatchObject({
      code: 'amount_too_large',
    });
  });

  test('a new rate reaches drafts and leaves submitted claims', async () => {
    const type = await typeWith({ entry: 'quantity', unit: 'km', unitRate: '1.2' });
    const line = { typeId: type.id, quantity: 100, amount: undefined };
    const [submitted, draft] = [await submitting(line), await draftClaim(employee, {}, line)];
    await accountant.updateExpenseType(on(type, { unitRate: '1.5' }));

    expect(await employee.getDocument(on(draft))).toMatchObject({ totalHome: '150.00', lines: [{ unitRate: '1.5' }] });
    expect(await employee.getDocument(on(submitted))).toMatchObject({
      totalHome: '120.00',
      lines: [{ unitRate: '1.2' }],
    });
  });
});

describe('several days', () => {
  test('a stay is divided over its nights, which also count against other claims', async () => {
    const { id: typeId } = await typeWith({ entry: 'nights', perDayLimit: 500 });
    const stay = { typeId, date: '2026-03-01', days: 3 };
    expect((await recordExpense(employee, { ...stay, amount: '1500.01' })).overBy).toBe('0.01');
    expect(await outcomeOf({ ...stay, amount: '1500' })).toBe('in_approval');

    expect((await recordExpense(employee, { typeId, date: '2026-03-03', days: 2, amount: '200' })).overBy).toBe(
      '100.00',
    );
    expect((await recordExpense(employee, { typeId, date: '2026-03-04', amount: '500' })).overStandard).toBe(false);
  });

  test('days do not thin out a type that has none', async () => {
    const { id: typeId } = await typeWith({ perItemLimit: 500 });
    expect(await recordExpense(employee, { typeId, amount: '650', days: 2 })).toMatchObject({
      days: 1,
      overBy: '150.00',
    });
  });
});

test('a receipt and an invoice number are required above their amounts', async () => {
  const { id: typeId } = await typeWith({ receiptAbove: 50, invoiceNoAbove: 200 });
  const { path } = await employee.uploadFile({ params: { id: randomUUID() }, body: Buffer.from('receipt') });
  const large = { typeId, amount: '201', receiptPaths: [path] };

  expect(await outcomeOf({ typeId, amount: '50' })).toBe('in_approval');
  expect(await outcomeOf({ typeId, amount: '50.01' })).toBe('receipt_required');
  expect(await outcomeOf({ ...large, invoiceNo: ' - ' })).toBe('invoice_no_required');
  expect(await outcomeOf({ ...large, invoiceNo: 'A-1' })).toBe('in_approval');
});

test('a department’s type serves its sub-departments and nobody else', async () => {
  const sales = await admin.createDepartment({ body: { name: 'Sales' } });
  const north = await admin.createDepartment({ body: { name: 'North', parentId: sales.id } });
  const { id: typeId } = await typeWith({ departmentIds: [sales.id] });

  expect(await outcomeOf({ typeId })).toBe('type_not_for_department');
  expect(await outcomeOf({ typeId }, await staff.hire('Omar Haddad', { departmentId: north.id }))).toBe('in_approval');
  await expect(typeWith({ departmentIds: [randomUUID()] })).rejects.toMatchObject({ code: 'department_unknown' });
});

describe('custom fields', () => {
  const purpose = { label: 'Purpose', kind: 'choice', choices: ['Sales', 'Hiring'], required: true };

  test('a required one blocks submitting, and approvers read it as it was whatever becomes of the type', async () => {
    const type = await typeWith({ customFields: [purpose] });
    const answering = (value: string) => ({
      typeId: type.id,
      customValues: [{ id: type.customFields[0].id, kind: 'choice', label: 'Any', value }],
    });
    expect(await outcomeOf({ typeId: type.id })).toBe('custom_value_required');
    expect(await outcomeOf(answering('Leisure'))).toBe('custom_value_required');

    const claim = await submitting(answering('Hiring'));
    await accountant.updateExpenseType(on(type, { customFields: [{ ...type.customFields[0], label: 'Why' }] }));
    await accountant.updateExpenseType(on(type, { customFields: [] }));
    expect((await leader.getDocument(on(claim))).lines[0].customValues).toMatchObject([
      { label: 'Purpose', value: 'Hiring' },
    ]);
  });

  test('a field for members takes only members, and leaves the limit alone', async () => {
    const type = await typeWith({ perItemLimit: 100, customFields: [{ label: 'With', kind: 'members' }] });
    const naming = (...value: string[]) =>
      recordExpense(employee, { typeId: type.id, amount: '300', customValues: [{ ...type.customFields[0], value }] });

    expect((await naming(leader.id, admin.id)).overBy).toBe('200.00');
    await expect(naming(randomUUID())).rejects.toMatchObject({ code: 'member_unknown' });
  });
});

test('an expense that arrives after its type was archived is kept whole, and asks for a new type', async () => {
  const type = await typeWith({
    entry: 'quantity',
    unit: 'km',
    unitRate: 2,
    customFields: [{ label: 'Route', kind: 'text' }],
  });
  await accountant.updateExpenseType(on(type, { archived: true }));
  const customValues = [{ id: type.customFields[0].id, label: 'Route', kind: 'text', value: 'Suzhou' }];
  const draft = await draftClaim(employee, {}, { typeId: type.id, quantity: '40', customValues });
  await expect(employee.submitDocument(on(draft))).rejects.toMatchObject({ code: 'type_archived' });

  const [line] = draft.lines;
  await employee.saveLine(on(line, { typeId: staff.typeNamed('Taxi').id, amount: line.amount, customValues }));
  expect(await employee.submitDocument(on(draft))).toMatchObject({ totalHome: '80.00', lines: [{ customValues }] });
});

test('a person’s habits are their most used types and each merchant’s last one', async () => {
  const person = await staff.hire('Mei Chen');
  const [taxi, meals] = [staff.typeNamed('Taxi').id, staff.typeNamed('Meals').id];
  await recordExpense(person, { typeId: taxi, merchant: 'Didi', date: '2026-05-01' });
  await recordExpense(person, { typeId: taxi, date: '2026-05-02' });
  await recordExpense(person, { typeId: meals, merchant: 'DIDI', date: '2026-05-03' });
  expect(await person.getHabits()).toEqual({
    typeIds: [taxi, meals],
    merchants: [{ merchant: 'DIDI', typeId: meals }],
  });
});
