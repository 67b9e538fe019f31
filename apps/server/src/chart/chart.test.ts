import { randomUUID } from 'node:crypto';
import { STARTER_PACKS } from '@defray/core';
import { describe, expect, test } from 'vitest';
import {
  approveAll,
  draftClaim,
  foundCompany,
  on,
  recordExpense,
  signUp,
  staffedCompany,
  submitClaim,
} from '../../test';
import { startServer } from '../../test/server';

const server = await startServer();
const staff = await staffedCompany(server.url);
const { admin, accountant, cashier, employee, leader } = staff;

const newSubject = (fields = {}) =>
  accountant.createSubject({ body: { code: randomUUID(), name: 'Costs', ...fields } });
const newPair = (name: string, code: string = randomUUID()) =>
  accountant.createExpenseType({ body: { name, subject: { code, name } } });
const subjects = async () => (await accountant.listSubjects()).items;
const current = async ({ id }: { id: string }) =>
  (await accountant.listExpenseTypes()).items.find((type) => type.id === id);

describe('one to one', () => {
  test('C18: a rename keeps the subject and its leading zero, and a second type is refused', async () => {
    const subject = await newSubject({ code: '0660' });
    const meals = await accountant.updateExpenseType(on(staff.typeNamed('Meals'), { subjectId: subject.id }));
    const renamed = await accountant.updateExpenseType(on(meals, { name: 'Food' }));

    expect((await subjects()).find(({ id }) => id === renamed.subjectId)?.code).toBe('0660');
    await expect(
      accountant.updateExpenseType(on(staff.typeNamed('Taxi'), { subjectId: subject.id })),
    ).rejects.toMatchObject({
      status: 409,
      detail: 'This subject is already paired with Food',
    });
  });

  test('of two accountants racing for a subject, one wins and the other is told who holds it', async () => {
    const { id: subjectId } = await newSubject();
    const results = await Promise.allSettled([
      accountant.createExpenseType({ body: { name: 'Courier', subjectId } }),
      admin.createExpenseType({ body: { name: 'Postage', subjectId } }),
    ]);
    const winners = results.filter((result) => result.status === 'fulfilled');
    expect(winners).toHaveLength(1);
    expect(results.find((result) => result.status === 'rejected')?.reason).toMatchObject({
      status: 409,
      params: { holder: winners[0].value.name },
    });
  });

  test('a type and its subject are made together or not at all', async () => {
    await expect(newPair('taxi', 'NEVER')).rejects.toMatchObject({ code: 'name_taken' });
    expect((await subjects()).map(({ code }) => code)).not.toContain('NEVER');
    await expect(newPair('Tolls', '6120')).rejects.toMatchObject({ code: 'subject_code_taken', field: 'code' });
  });

  test('a swap moves both types or neither, and only with the holder that was seen', async () => {
    const [one, other, third] = [await newPair('Parking'), await newPair('Fuel'), await newPair('Car wash')];
    const swap = { subjectId: other.subjectId, swapWith: other.id };

    await expect(accountant.updateExpenseType(on(one, { ...swap, name: 'Hotel' }))).rejects.toMatchObject({
      status: 409,
    });
    expect(await current(other)).toEqual(other);

    expect((await accountant.updateExpenseType(on(one, swap))).subjectId).toBe(other.subjectId);
    expect((await current(other))?.subjectId).toBe(one.subjectId);
    await expect(admin.updateExpenseType(on(third, swap))).rejects.toMatchObject({ params: { holder: 'Parking' } });
  });

  test('an archived type keeps its subject, and comes back unless its name was taken', async () => {
    const type = await accountant.updateExpenseType(on(await newPair('Laundry'), { archived: true }));
    await expect(
      accountant.createExpenseType({ body: { name: 'Cleaning', subjectId: type.subjectId } }),
    ).rejects.toMatchObject({ code: 'subject_taken' });
    await newPair('Laundry');
    await expect(accountant.updateExpenseType(on(type, { archived: false }))).rejects.toMatchObject({
      code: 'name_taken',
    });
    expect(await accountant.updateExpenseType(on(type, { archived: false, name: 'Ironing' }))).toMatchObject({
      archived: false,
    });
  });
});

describe('the tree', () => {
  test('only a leaf is paired, and a paired subject stays a leaf in use', async () => {
    const parent = await newSubject();
    const child = await newSubject({ parentId: parent.id });
    const pairWith = ({ id }: { id: string }) =>
      accountant.createExpenseType({ body: { name: 'Visas', subjectId: id } });

    await expect(pairWith(parent)).rejects.toMatchObject({ code: 'subject_not_pairable' });
    await expect(accountant.updateSubject(on(parent, { parentId: child.id }))).rejects.toMatchObject({
      code: 'subject_cycle',
    });
    await pairWith(child);
    await expect(newSubject({ parentId: child.id })).rejects.toMatchObject({ code: 'subject_parent_in_use' });
    for (const subject of [parent, child])
      await expect(accountant.updateSubject(on(subject, { archived: true }))).rejects.toMatchObject({
        code: 'subject_in_use',
      });
  });

  test('a sub-subject is not restored under a parent that was paired meanwhile', async () => {
    const parent = await newSubject();
    const child = await accountant.updateSubject(on(await newSubject({ parentId: parent.id }), { archived: true }));
    await accountant.createExpenseType({ body: { name: 'Books', subjectId: parent.id } });
    await expect(accountant.updateSubject(on(child, { archived: false }))).rejects.toMatchObject({
      code: 'subject_parent_in_use',
    });
  });

  test('a control moves to a free leaf, which then cannot be paired', async () => {
    const { id, subjectId } = staff.typeNamed('Train');
    await expect(accountant.updateSubject(on({ id: subjectId }, { control: 'bank' }))).rejects.toMatchObject({
      code: 'subject_taken',
    });
    const bank = await accountant.updateSubject(on(await newSubject(), { control: 'bank' }));

    expect((await subjects()).filter(({ control }) => control === 'bank')).toEqual([bank]);
    await expect(accountant.updateSubject(on(bank, { control: 'cash' }))).rejects.toMatchObject({
      code: 'subject_not_for_control',
    });
    await expect(accountant.updateExpenseType(on({ id }, { subjectId: bank.id }))).rejects.toMatchObject({
      code: 'subject_not_pairable',
    });
  });
});

test('a remap moves drafts and leaves submitted expenses, whose subject stays a leaf until they are paid', async () => {
  const type = await newPair('Repairs');
  const typeId = type.id;
  const submitted = await submitClaim(employee, {}, { typeId, amount: '660' });
  const draft = await draftClaim(employee, {}, { typeId });
  await recordExpense(employee, { typeId });
  expect(await accountant.getPairActivity(on(type))).toMatchObject({
    amount: '660.00',
    count: 1,
    openLines: 2,
    drafts: 1,
  });
  const other = await newPair('Upkeep');
  expect(await accountant.getPairActivity({ params: { id: other.id }, query: { swapWith: typeId } })).toMatchObject({
    count: 0,
    openLines: 2,
    drafts: 1,
  });

  const subject = await newSubject();
  await admin.updateExpenseType(on(type, { subjectId: subject.id, perItemLimit: 900 }));
  expect((await employee.submitDocument(on(draft, { version: draft.version }))).lines[0].subjectId).toBe(subject.id);
  expect((await employee.getDocument(on(submitted))).lines[0].subjectId).toBe(type.subjectId);
  expect((await accountant.getPairActivity(on(type))).history).toMatchObject([
    {
      actorId: admin.id,
      before: { subjectId: type.subjectId, perItemLimit: null },
      after: { subjectId: subject.id, perItemLimit: '900.00' },
    },
    { about: 'subject', created: true },
    { about: 'expense_type', created: true, actorId: accountant.id },
  ]);

  await expect(newSubject({ parentId: type.subjectId })).rejects.toMatchObject({ code: 'subject_awaits_payment' });
  await cashier.payDocument(on(await approveAll(submitted, [leader, accountant])));
  expect((await newSubject({ parentId: type.subjectId })).parentId).toBe(type.subjectId);
});

test('types are listed in the order that the accountant gave them', async () => {
  await accountant.orderExpenseTypes({ body: { ids: [staff.typeNamed('Flights').id, staff.typeNamed('Hotel').id] } });
  const { items } = await employee.listExpenseTypes();
  expect(items.slice(0, 3).map(({ id }) => id)).toEqual(
    ['Flights', 'Hotel', 'Meals'].map((name) => staff.typeNamed(name).id),
  );
});

test.each(STARTER_PACKS)('the %s pack has mileage, a per diem and hotel nights', async (starterPack) => {
  const { admin: founder } = await foundCompany(await signUp(server.url, 'Founder'), { starterPack });
  const special = (await founder.listExpenseTypes()).items.filter(({ entry }) => entry !== 'amount');
  expect(special).toMatchObject([{ entry: 'nights' }, { unitRate: '1.2', archived: false }, { unitRate: '100' }]);
});

test('in a currency with no starting rates, mileage waits in the archive for one', async () => {
  const { admin: founder, typeNamed } = await foundCompany(await signUp(server.url, 'Founder'), {
    homeCurrency: 'KWD',
  });
  const restore = (fields = {}) => founder.updateExpenseType(on(typeNamed('Mileage'), { archived: false, ...fields }));
  await expect(restore()).rejects.toMatchObject({ code: 'unit_rate_invalid' });
  expect(await restore({ unitRate: '0.125' })).toMatchObject({ archived: false, unit: 'km' });
});
