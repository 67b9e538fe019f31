import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { draftClaim, on, recordExpense, staffedCompany, submitClaim } from '../../test';
import { startServer } from '../../test/server';

const server = await startServer();
const { admin, employee, leader, accountant, cashier, hire, typeNamed } = await staffedCompany(server.url);

describe('standards', () => {
  const taxi = typeNamed('Taxi');
  const ride = (person, amount, fields = {}) => recordExpense(person, { typeId: taxi.id, amount, ...fields });
  const overBy = async (line) => (await line).overBy;

  async function graded(perItemLimit) {
    const person = await hire('Alex Kim');
    const grade = await admin.createGrade({ body: { name: randomUUID(), memberIds: [person.id] } });
    await accountant.updateExpenseType(on(taxi, { perItemLimit: 80, gradeLimits: { [grade.id]: { perItemLimit } } }));
    return { person, grade };
  }

  test('C35: a grade’s limit wins over the type’s, and each flagged line needs a reason', async () => {
    const { person } = await graded(120);
    const rides = [ride(person, 100), ride(person, 120), ride(person, 150), ride(employee, 100), ride(employee, 150)];
    expect(await Promise.all(rides.map(overBy))).toEqual([null, null, '30.00', '20.00', '70.00']);

    const line = { typeId: taxi.id, amount: 150 };
    await expect(submitClaim(person, {}, line)).rejects.toMatchObject({ code: 'over_reason_required' });
    expect((await submitClaim(person, {}, { ...line, overReason: 'Rush hour' })).flags).toContain('over_standard');
  });

  test('a personal limit wins over the grade’s, and it is the applicant’s that counts', async () => {
    const { person } = await graded(120);
    await admin.updateExpenseType(on(taxi, { personLimits: { [person.id]: { perItemLimit: 50 } } }));
    expect(await overBy(ride(employee, 60, { ownerId: person.id }))).toBe('10.00');
    const { personLimits } = await admin.updateExpenseType(on(taxi, { personLimits: { [person.id]: {} } }));
    expect(personLimits).toEqual({});
    expect(await overBy(ride(person, 110))).toBeNull();
  });

  test('a personal limit reaches its person, their delegate, the bookkeepers, and whoever files for them', async () => {
    const { person } = await graded(120);
    await admin.updateExpenseType(on(taxi, { personLimits: { [person.id]: { perItemLimit: 50 } } }));
    const knows = async (reader, query = {}) =>
      (await reader.listExpenseTypes({ query })).items.some(({ personLimits }) => person.id in personLimits);
    const filing = { ownerId: person.id };

    expect([await knows(person), await knows(admin), await knows(employee)]).toEqual([true, true, false]);
    expect(await knows(employee, filing)).toBe(true);
    await admin.updateCompany({ body: { delegatesOnly: true } });
    expect(await knows(employee, filing)).toBe(false);
    await person.giveDelegation({ body: { delegateId: employee.id } });
    expect(await knows(employee)).toBe(true);
  });

  test('a draft follows a change of grade, and a submitted claim does not', async () => {
    const { person, grade } = await graded(120);
    const line = { typeId: taxi.id, amount: 100 };
    const [draft, submitted] = [await draftClaim(person, {}, line), await submitClaim(person, {}, line)];
    const isFlagged = async (claim) => (await person.getDocument(on(claim))).flags.includes('over_standard');

    await admin.updateGrade(on(grade, { memberIds: [] }));
    expect([await isFlagged(draft), await isFlagged(submitted)]).toEqual([true, false]);
    await admin.updateGrade(on(grade, { memberIds: [person.id] }));
    expect(await isFlagged(draft)).toBe(false);
    await admin.deleteGrade(on(grade));
    expect(await isFlagged(draft)).toBe(true);
    const gradeLimits = { [grade.id]: { perDayLimit: 1 } };
    await expect(admin.updateExpenseType(on(taxi, { gradeLimits }))).rejects.toMatchObject({ code: 'grade_unknown' });
  });

  test('a shared bill is divided among its people before it is compared', async () => {
    await admin.updateExpenseType(on(taxi, { perItemLimit: 80 }));
    const sharedWithIds = [leader.id, cashier.id, cashier.id, employee.id];
    expect(await overBy(ride(employee, 240, { sharedWithIds }))).toBeNull();
    expect(await overBy(ride(employee, 270, { sharedWithIds }))).toBe('10.00');
    await expect(ride(employee, 100, { sharedWithIds: [randomUUID()] })).rejects.toMatchObject({
      code: 'member_unknown',
    });
  });
});

test('each policy is a numbered version that stays, is unread until read, and is kept on what is submitted under it', async () => {
  expect(await employee.getPolicy()).toEqual({ policy: null, unread: false });
  expect((await submitClaim(employee)).policyVersion).toBeNull();

  const first = await admin.publishPolicy({ body: { body: '# Hotels\n- Up to 500', replaces: 0 } });
  const claim = await submitClaim(employee);
  await employee.markPolicyRead({ body: { version: 1 } });
  expect(await employee.getPolicy()).toEqual({ policy: first, unread: false });

  const refused = (body) => admin.publishPolicy({ body }).catch(({ code }) => code);
  expect(await refused({ body: first.body })).toBe('policy_unchanged');
  expect(await refused({ body: 'Written meanwhile', replaces: 0 })).toBe('stale_version');
  await admin.publishPolicy({ body: { body: '# Hotels\n- Up to 600', summary: 'Hotel limits changed' } });

  expect(await employee.getPolicy()).toMatchObject({ policy: { version: 2 }, unread: true });
  await server.deliverEvents();
  expect((await employee.listNotifications()).items[0]).toMatchObject({
    kind: 'policy_published',
    comment: 'Hotel limits changed',
  });
  expect((await admin.getPolicy()).unread).toBe(false);
  expect((await employee.getDocument(on(claim))).policyVersion).toBe(1);
  expect(await employee.getPolicyVersion({ params: { version: 1 } })).toEqual(first);
  expect((await employee.listPolicyVersions()).items.map(({ version }) => version)).toEqual([2, 1]);
  await expect(employee.markPolicyRead({ body: { version: 3 } })).rejects.toMatchObject({ status: 404 });
});
