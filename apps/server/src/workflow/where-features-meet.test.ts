import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { approvedClaim, approvedTrip, draftClaim, draftTrip, offsetting, on, paidAdvance } from '../../test';
import { recordExpense, staffedCompany, submitAdvance, submitClaim, type Person } from '../../test';
import { startServer } from '../../test/server';

const server = await startServer();
const staff = await staffedCompany(server.url);
const { admin, leader, accountant, cashier, employee } = staff;
const because = { comment: 'Entered by mistake' };

let holder: Person;
beforeEach(async () => {
  holder = await staff.hire('Omar Haddad');
});

const now = (document: { id: string }) => holder.getDocument(on(document));
const refused = (call: Promise<unknown>, code: string) => expect(call).rejects.toMatchObject({ code });

describe('an offset that comes too late in its claim to take anything', () => {
  async function claimOverTwoAdvances() {
    const [first, second] = [await paidAdvance(staff, holder, '100'), await paidAdvance(staff, holder, '50')];
    const offsets = [...offsetting(first, '100').offsets, ...offsetting(second, '50').offsets];
    return { second, claim: await approvedClaim(staff, holder, '100', { offsets }) };
  }

  test.each([
    ['reversed', 'approved', (advance) => cashier.reversePayment(on(advance, because))],
    ['written off', 'closed', (advance) => accountant.writeOffAdvance(on(advance, because))],
  ])('leaves alone an advance that was %s while its run was at the bank', async (_, status, change) => {
    const { second, claim } = await claimOverTwoAdvances();
    const run = await cashier.createPayRun({ body: { items: [{ id: claim.id }] } });
    await change(second);
    await cashier.markPayRunPaid(on(run));
    expect(await now(second)).toMatchObject({ status, outstanding: '0.00' });
    expect(await now(claim)).toMatchObject({ status: 'paid', netPayable: '0.00' });
  });

  test('keeps the advance’s payment from being reversed until the claim’s is', async () => {
    const { second, claim } = await claimOverTwoAdvances();
    await cashier.payDocument(on(claim));
    await refused(cashier.reversePayment(on(second, because)), 'advance_settled');
    await cashier.reversePayment(on(claim, because));
    expect((await cashier.reversePayment(on(second, because))).status).toBe('approved');
  });
});

describe('claims of 800 and 600 that both propose to offset one advance of 500', () => {
  async function createClaims() {
    const proposal = offsetting(await paidAdvance(staff, holder, '500'), '500');
    return [await approvedClaim(staff, holder, '800', proposal), await approvedClaim(staff, holder, '600', proposal)];
  }

  test('the payee’s Home subtracts the advance once', async () => {
    await createClaims();
    expect((await holder.getHome()).incoming).toEqual({ count: 2, amount: '900.00', offset: '500.00' });
  });

  test('the payee’s Home subtracts nothing once the first claim has settled the advance', async () => {
    const [first] = await createClaims();
    await cashier.payDocument(on(first));
    expect((await holder.getHome()).incoming).toEqual({ count: 1, amount: '600.00', offset: '0.00' });
  });

  test('the cashier’s Home has the total of the cashier desk', async () => {
    await createClaims();
    expect((await cashier.getHome()).toPayAmount).toBe((await cashier.listPayables()).total);
  });

  test('the second claim’s voucher preview does not credit the settled advance', async () => {
    const [first, second] = await createClaims();
    await cashier.payDocument(on(first));
    const { preview } = await accountant.getVouchers(on(second));
    expect(preview.postings.map(({ amount }) => amount)).toEqual(['600.00', '-600.00']);
  });
});

test('nothing is due once a claim and its repayment are reversed, in the order that they were made', async () => {
  const advance = await paidAdvance(staff, holder, '1000');
  const claim = await cashier.payDocument(on(await approvedClaim(staff, holder, '700', offsetting(advance, '1000'))));
  const { statement } = await cashier.recordRepayment(on(advance, { amount: '300' }));
  await cashier.reversePayment(on(claim, because));
  await cashier.reverseSettlement({ params: { id: advance.id, entryId: statement.at(-1).id }, body: because });
  expect(await now(advance)).toMatchObject({ outstanding: '1000.00', due: '0.00' });
});

test('a trip cannot return to draft once its advance is written off', async () => {
  const trip = await approvedTrip(holder, [leader]);
  await accountant.writeOffAdvance(on(await paidAdvance(staff, holder, '100', { travelRequestId: trip.id }), because));
  await refused(accountant.sendBackDocument(on(trip, because)), 'trip_in_use');
});

test('a draft still saves after an advance that it offsets has gone to someone else', async () => {
  const advance = await submitAdvance(holder, '100');
  const draft = await draftClaim(holder, offsetting(advance, '100'));
  await holder.withdrawDocument(on(advance));
  await holder.updateAdvance(on(advance, { applicantId: employee.id }));
  expect((await holder.updateClaim(on(draft, { title: 'Fair' }))).title).toBe('Fair');
  await refused(holder.submitDocument(on(draft)), 'advance_of_another');
});

test('a rate that is corrected during approval reaches an expense once it is struck or its claim returns', async () => {
  const enter = (rate: string) => accountant.saveRate({ body: { from: 'GBP', date: '2020-01-01', rate } });
  await enter('90');
  const pounds = async () => (await recordExpense(holder, { currency: 'GBP', amount: '10' })).id;
  const lineIds = [await pounds(), await pounds()];
  const claim = await submitClaim(holder, { lineIds });
  await enter('9');

  const struck = await leader.strikeLine({ params: { id: claim.id, lineId: lineIds[0] }, body: because });
  expect(struck.amount).toBe('900.00');
  expect((await holder.getLine({ params: { id: lineIds[0] } })).homeAmount).toBe('90.00');
  expect((await leader.rejectDocument(on(claim, because))).amount).toBe('90.00');
  expect((await holder.submitDocument(on(claim))).amount).toBe('90.00');
});

test('an accountant files claims for a member who has left, but no advance and no trip', async () => {
  const draft = await holder.saveAdvance({ body: { amount: '500', reason: 'Fair' } });
  await admin.removeMember({ params: { userId: holder.id } });
  const forThem = { applicantId: holder.id };
  await refused(accountant.submitDocument(on(draft)), 'member_left');
  await refused(submitAdvance(accountant, '500', forThem), 'member_left');
  await refused(draftTrip(accountant, forThem), 'member_left');
  expect((await submitClaim(accountant, forThem)).status).toBe('in_approval');
});

describe('a change that would hide a record from whoever makes it', () => {
  test('is refused on a draft, which stays as it was', async () => {
    const draft = await draftClaim(employee, { applicantId: holder.id });
    await refused(holder.updateClaim(on(draft, { applicantId: leader.id })), 'not_allowed');
    expect(await now(draft)).toMatchObject({ applicantId: holder.id, version: draft.version });
  });

  test('leaves an expense with the one who handed it over', async () => {
    const line = await recordExpense(employee, { ownerId: holder.id });
    const handed = await holder.saveLine(on(line, { amount: '100', ownerId: leader.id }));
    expect(handed).toMatchObject({ ownerId: leader.id, createdById: holder.id });
  });
});

test('adding a note to one’s claim is not told as an admin acting on their own', async () => {
  const { id, lines } = await submitClaim(holder);
  const { timeline } = await holder.supplementLine({ params: { id, lineId: lines[0].id }, body: { note: 'Lunch' } });
  expect(timeline.at(-1)).toMatchObject({ type: 'supplemented' });
  expect(timeline.at(-1)).not.toHaveProperty('own');
});

describe('a department head who reports to a director in their own department', () => {
  async function createOrganization() {
    const office = await admin.createDepartment({ body: { name: randomUUID() } });
    const director = await staff.hire('Grace Ho', { departmentId: office.id });
    const head = await staff.hire('Mia Roth', { departmentId: office.id, leaderUserId: director.id });
    await admin.updateDepartment(on(office, { headUserId: head.id }));
    await admin.updateMember({ params: { userId: holder.id }, body: { leaderUserId: director.id } });
    await submitClaim(head, {}, { amount: '30' });
    await submitClaim(holder, {}, { amount: '100' });
    return { director, head };
  }

  const getReportTotal = async (person: Person) =>
    (await person.getSpendingReport({ query: { by: 'person', include: 'pending' } })).total;

  test('does not see the spending of the director’s people in other departments', async () => {
    const { head } = await createOrganization();
    expect(await getReportTotal(head)).toBe('30.00');
  });

  test('is still in the director’s report', async () => {
    const { director } = await createOrganization();
    expect(await getReportTotal(director)).toBe('130.00');
  });
});
