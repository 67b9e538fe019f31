import { beforeEach, describe, expect, test } from 'vitest';
import { draftClaim, on, recordExpense, staffedCompany, type Staff } from '../../test';
import { startServer } from '../../test/server';

const server = await startServer();

let staff: Staff;
beforeEach(async () => {
  staff = await staffedCompany(server.url);
});

const [MONDAY, TUESDAY] = ['2024-03-04', '2024-03-05'];

const setLimits = (limits, typeName = 'Taxi') =>
  staff.accountant.updateExpenseType(on(staff.typeNamed(typeName), limits));

/** Each line is a taxi ride on `MONDAY`, unless its fields say otherwise. Its merchant is its index in `lines`. */
async function draftLines(...lines) {
  const lineIds = [];
  for (const [index, fields] of lines.entries()) {
    const defaults = { typeId: staff.typeNamed('Taxi').id, date: MONDAY, merchant: String(index), overReason: 'Late' };
    lineIds.push((await recordExpense(staff.employee, { ...defaults, ...fields })).id);
  }
  return draftClaim(staff.employee, { lineIds });
}

const submitLines = async (...lines) => staff.employee.submitDocument(on(await draftLines(...lines)));

const sortLines = ({ lines }) => lines.toSorted((left, right) => left.merchant.localeCompare(right.merchant));

const addressFirstLine = (claim, body) => ({ params: { id: claim.id, lineId: sortLines(claim)[0].id }, body });

const listOverBy = (claim) => sortLines(claim).map(({ overBy }) => overBy);

const addNote = (claim) => staff.employee.supplementLine(addressFirstLine(claim, { note: 'To the airport' }));

const lowerFirstLine = (claim, amount) =>
  staff.leader.lowerLine(addressFirstLine(claim, { amount, comment: 'Too high' }));

describe('amending a submitted claim', () => {
  test('a note adds no flag after the limit was reduced', async () => {
    const claim = await submitLines({ amount: 100 });
    await setLimits({ perItemLimit: 80 });
    const amended = await addNote(claim);
    expect(amended).toMatchObject({ flags: claim.flags, lines: [{ overBy: null }] });
  });

  test('a note removes no flag after the limit was raised', async () => {
    await setLimits({ perItemLimit: 80 });
    const claim = await submitLines({ amount: 100 });
    await setLimits({ perItemLimit: 200 });
    const amended = await addNote(claim);
    expect(amended).toMatchObject({ flags: claim.flags, lines: [{ overBy: '20.00', overPart: '20.00' }] });
  });

  test('a note adds no flag after a later claim exceeded the daily limit', async () => {
    await setLimits({ perDayLimit: 150 });
    const claim = await submitLines({ amount: 100 });
    await submitLines({ amount: 90 });
    expect(listOverBy(await addNote(claim))).toEqual([null]);
  });

  test('lowering a line adds no flag after the limit was reduced', async () => {
    const claim = await submitLines({ amount: 100 }, { amount: 70 });
    await setLimits({ perDayLimit: 50 });
    expect(listOverBy(await lowerFirstLine(claim, '90'))).toEqual([null, null]);
  });

  test('lowering a line keeps the flag of a line that is over the item limit', async () => {
    await setLimits({ perItemLimit: 80 });
    const claim = await submitLines({ amount: 100 }, { amount: 110 });
    await setLimits({ perItemLimit: 200 });
    expect(listOverBy(await lowerFirstLine(claim, '80'))).toEqual([null, '30.00']);
  });

  test('lowering a line keeps the flag of another day', async () => {
    await setLimits({ perDayLimit: 80 });
    const claim = await submitLines({ amount: 100 }, { amount: 110, date: TUESDAY });
    await setLimits({ perDayLimit: 200 });
    expect(listOverBy(await lowerFirstLine(claim, '80'))).toEqual([null, '30.00']);
  });

  test('lowering a line reduces the excess of every line of its day', async () => {
    await setLimits({ perDayLimit: 150 });
    const claim = await submitLines({ amount: 100 }, { amount: 90 });
    expect(listOverBy(await lowerFirstLine(claim, '70'))).toEqual(['10.00', '10.00']);
  });

  test('striking a line clears the flag of the rest of its day', async () => {
    await setLimits({ perDayLimit: 150 });
    const claim = await submitLines({ amount: 100 }, { amount: 90 });
    const amended = await staff.leader.strikeLine(addressFirstLine(claim, { comment: 'Private' }));
    expect(listOverBy(amended)).toEqual([null]);
  });

  test('recoding a line moves it from the daily total of its old type to that of its new type', async () => {
    await setLimits({ perDayLimit: 150 });
    const meals = await setLimits({ perDayLimit: 120 }, 'Meals');
    const claim = await submitLines({ amount: 100 }, { amount: 90 }, { amount: 50, typeId: meals.id });
    const amended = await staff.accountant.recodeLine(addressFirstLine(claim, { typeId: meals.id }));
    expect(listOverBy(amended)).toEqual(['30.00', null, '30.00']);
  });
});

describe('a draft', () => {
  test('is flagged by a new daily limit that its lines exceed only together', async () => {
    const draft = await draftLines({ amount: 100 }, { amount: 90 });
    await setLimits({ perDayLimit: 150 });
    expect(listOverBy(await staff.employee.getDocument(on(draft)))).toEqual(['40.00', '40.00']);
  });

  test('is flagged by a limit that changed while it was in approval', async () => {
    const claim = await submitLines({ amount: 100 });
    await setLimits({ perItemLimit: 80 });
    expect(listOverBy(await staff.employee.withdrawDocument(on(claim)))).toEqual(['20.00']);
  });
});
