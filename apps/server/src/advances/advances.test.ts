import { randomUUID } from 'node:crypto';
import { dateIn, shiftDate } from '@defray/core';
import { beforeEach, describe, expect, test } from 'vitest';
import { accountNumber, approveAll, approvedAdvance, approvedClaim, approvedTrip, draftClaim } from '../../test';
import { offsetting, on, paidAdvance, recordExpense, staffedCompany, submitAdvance, type Person } from '../../test';
import { startServer } from '../../test/server';

const server = await startServer();
const staff = await staffedCompany(server.url);
const { leader, accountant, cashier } = staff;
const secondCashier = await staff.hire('Dana Roth', { roles: ['cashier'] });
const today = dateIn('Asia/Shanghai', new Date());
const because = { comment: 'Entered by mistake' };

let holder: Person;
beforeEach(async () => {
  holder = await staff.hire('Omar Haddad');
  await holder.addBankAccount({ body: { number: accountNumber('1111') } });
});

const holds = (amount: string, person = holder) => paidAdvance(staff, person, amount);
const claimOf = (amount: string, fields = {}) => approvedClaim(staff, holder, amount, fields);
const now = (document: { id: string }) => accountant.getDocument(on(document));
const repay = (advance, amount: string, fields = {}) =>
  cashier.recordRepayment(on(advance, { amount, method: 'cash', ...fields }));
const refused = (call: Promise<unknown>, code: string) => expect(call).rejects.toMatchObject({ code });
const linesOf = ({ postings }) => postings.map(({ code, amount }) => `${code} ${amount}`);
const lastVoucher = async (document) => linesOf((await accountant.getVouchers(on(document))).posted.at(-1));
const owed = (query = {}) => cashier.listAdvances({ query: { applicantId: holder.id, ...query } });
const spent = async (query = {}) =>
  (await accountant.getSpendingReport({ query: { by: 'person', ...query } })).rows.find(({ id }) => id === holder.id)
    ?.amount;

describe('an advance', () => {
  test('needs an amount and a reason, pays its applicant, and posts to the advances subject', async () => {
    await refused(submitAdvance(holder, '0'), 'amount_required');
    await refused(submitAdvance(holder, '5', { reason: ' ' }), 'advance_reason_required');
    const filed = await submitAdvance(staff.employee, '500', { applicantId: holder.id });
    expect(filed).toMatchObject({ status: 'submitted', payeeId: holder.id, settleBy: shiftDate(today, 30) });

    const paid = await cashier.payDocument(on(await approveAll(filed, [holder, leader])));
    expect(paid).toMatchObject({ status: 'paid', outstanding: '500.00', paidAt: today });
    expect(await lastVoucher(paid)).toEqual(['1250 500.00', '1010 -500.00']);
    expect(await spent()).toBeUndefined();
    expect((await staff.hire('Kai').then((other) => other.listAdvances())).items).toEqual([]);
  });

  test('C21: is paid once, and after a reversal cannot be offset', async () => {
    const advance = await holds('1000');
    await refused(cashier.payDocument(on(advance)), 'wrong_status');
    expect(await cashier.reversePayment(on(advance, because))).toMatchObject({
      status: 'approved',
      outstanding: '0.00',
      paidAt: null,
    });
    await refused(cashier.payDocument(on(await claimOf('10'), offsetting(advance, '10'))), 'advance_not_outstanding');
    expect((await accountant.cancelAdvance(on(advance, because))).status).toBe('closed');
  });

  test('is written off by an accountant, and reopens when that is reversed', async () => {
    const advance = await holds('500');
    await repay(advance, '200', { method: 'payroll' });
    expect(await lastVoucher(advance)).toEqual(['2150 200.00', '1250 -200.00']);
    await refused(cashier.reversePayment(on(advance, because)), 'advance_settled');
    await refused(cashier.writeOffAdvance(on(advance, because)), 'not_allowed');

    const closed = await accountant.writeOffAdvance(on(advance, { comment: 'Stolen' }));
    expect(closed).toMatchObject({ status: 'closed', outstanding: '0.00' });
    expect(await lastVoucher(advance)).toEqual(['6900 300.00', '1250 -300.00']);
    const undo = { params: { id: advance.id, entryId: closed.statement[2].id }, body: because };
    await refused(cashier.reverseSettlement(undo), 'not_allowed');
    expect(await accountant.reverseSettlement(undo)).toMatchObject({ status: 'paid', outstanding: '300.00' });
  });

  test('is never repaid by its own holder', async () => {
    const advance = await holds('100', secondCashier);
    await refused(secondCashier.recordRepayment(on(advance, { amount: '100' })), 'not_allowed');
  });

  test('is listed as it stood on any day, and nothing is dated before its payment', async () => {
    const day = (back: number) => shiftDate(today, -back);
    const advance = await cashier.payDocument(on(await approvedAdvance(staff, holder, '900'), { paidOn: day(10) }));
    await refused(repay(advance, '400', { paidOn: day(11) }), 'dated_too_early');
    await repay(advance, '400', { paidOn: day(5) });
    await repay(advance, '500');
    const totals = await Promise.all([11, 10, 5, 0].map(async (back) => (await owed({ asOf: day(back) })).total));
    expect(totals).toEqual(['0.00', '900.00', '500.00', '0.00']);
  });

  test('keeps its holder and amount on a past day after it is reversed and edited', async () => {
    const asOf = shiftDate(today, -10);
    const advance = await cashier.payDocument(on(await approvedAdvance(staff, holder, '900'), { paidOn: asOf }));
    await cashier.reversePayment(on(advance, because));
    await cashier.sendBackDocument(on(advance, because));
    await holder.saveAdvance({ body: { id: advance.id, amount: '500', applicantId: staff.employee.id } });
    expect((await owed({ asOf })).items).toMatchObject([
      { applicantId: holder.id, amount: '900.00', outstanding: '900.00' },
    ]);
  });
});

describe('offsets', () => {
  test('C1: a claim above the advance pays the difference', async () => {
    const advance = await holds('12000');
    const claim = await claimOf('12300', offsetting(advance, '12000'));
    const { preview } = await accountant.getVouchers(on(claim));
    const paid = await cashier.payDocument(on(claim));
    expect(paid).toMatchObject({ status: 'paid', advanceOffset: '12000.00', payment: { amount: '300.00' } });
    expect(linesOf(preview).slice(1)).toEqual(['1250 -12000.00', '1010 -300.00']);
    expect(await lastVoucher(claim)).toEqual(linesOf(preview));
    expect(await now(advance)).toMatchObject({ status: 'repaid', outstanding: '0.00' });
    expect((await cashier.listPayables()).items.map(({ id }) => id)).not.toContain(claim.id);
  });

  test('C2: a claim below its offset pays nothing, and the rest is due', async () => {
    const advance = await holds('1000');
    const paid = await cashier.payDocument(on(await claimOf('900'), offsetting(advance, '1000')));
    expect(paid).toMatchObject({ netPayable: '-100.00', payment: { amount: '0.00' } });
    expect(await now(advance)).toMatchObject({ outstanding: '100.00', due: '100.00' });
    expect(await repay(advance, '100')).toMatchObject({ status: 'repaid', outstanding: '0.00', due: '0.00' });
  });

  test('an unpaid claim shows only the offset that another claim left of its advance', async () => {
    const advance = await holds('1000');
    const claim = await claimOf('700', offsetting(advance, '700'));
    await cashier.payDocument(on(await claimOf('900', offsetting(advance, '900'))));
    expect(await now(claim)).toMatchObject({ advanceOffset: '100.00', netPayable: '600.00' });
  });

  test('C22: reversing a claim gives its offset back', async () => {
    const advance = await holds('1000');
    const claim = await cashier.payDocument(on(await claimOf('1000'), offsetting(advance, '1000')));
    expect([claim.status, claim.payment.amount, (await now(advance)).outstanding]).toEqual(['paid', '0.00', '0.00']);
    expect((await cashier.reversePayment(on(claim, because))).status).toBe('approved');
    expect(await now(advance)).toMatchObject({ status: 'paid', outstanding: '1000.00' });
  });

  test('C23: an offset and a repayment settle an advance to the cent', async () => {
    const advance = await holds('1000');
    const claim = await cashier.payDocument(on(await claimOf('619.34'), offsetting(advance, '619.34')));
    expect((await owed()).total).toBe('380.66');
    expect((await repay(advance, '380.66')).statement).toMatchObject([
      { kind: 'advance', amount: '1000.00' },
      { kind: 'offset', amount: '-619.34', claim: { number: claim.number } },
      { kind: 'repayment', amount: '-380.66', method: 'cash' },
    ]);
    expect((await owed()).items).toEqual([]);
  });

  test('C25: the cashier changes a proposed offset', async () => {
    const advance = await holds('1000');
    const lines = await Promise.all(['700', '63'].map((amount) => recordExpense(holder, { amount })));
    const claim = await claimOf('763', { lineIds: lines.map(({ id }) => id), ...offsetting(advance, '700') });
    expect((await now(advance)).outstanding).toBe('1000.00');
    expect((await cashier.payDocument(on(claim, offsetting(advance, '763')))).payment.amount).toBe('0.00');
    expect(await now(advance)).toMatchObject({ outstanding: '237.00', due: '0.00' });
  });

  test('C26: only the payee’s advances are offset', async () => {
    const payee = await staff.hire('Mei Chen');
    const [applicants, payees] = [await holds('1000'), await holds('500', payee)];
    const claim = await claimOf('1000', { payeeId: payee.id });
    await refused(cashier.payDocument(on(claim, offsetting(applicants, '500'))), 'advance_of_another');
    expect((await cashier.payDocument(on(claim, offsetting(payees, '500')))).payment.amount).toBe('500.00');
    expect([(await now(payees)).outstanding, (await now(applicants)).outstanding]).toEqual(['0.00', '1000.00']);
  });

  test('a draft keeps too high an offset but cannot be submitted, and a new payee clears it', async () => {
    const draft = await draftClaim(holder, offsetting(await holds('50'), '50.01'));
    await refused(holder.submitDocument(on(draft)), 'above_outstanding');
    expect((await holder.updateClaim(on(draft, { payeeId: leader.id }))).offsets).toEqual([]);
  });

  test('a draft remembers that an advance is not to be offset', async () => {
    const draft = await draftClaim(holder, offsetting(await holds('50'), '0'));
    expect(draft.offsets).toMatchObject([{ amount: '0.00' }]);
    expect(await holder.submitDocument(on(draft))).toMatchObject({ offsets: [], netPayable: '100.00' });
  });

  test('advanceOffset takes from the trip’s advance first, then from the oldest', async () => {
    const trip = await approvedTrip(holder, [leader]);
    const [oldest, , ofTrip] = [
      await holds('100'),
      await holds('100'),
      await paidAdvance(staff, holder, '100', { travelRequestId: trip.id }),
    ];
    const draft = await draftClaim(holder, { travelRequestId: trip.id, advanceOffset: 130 });
    expect(draft.offsets).toMatchObject([
      { advanceId: ofTrip.id, amount: '100.00' },
      { advanceId: oldest.id, amount: '30.00' },
    ]);
    await refused(holder.updateClaim(on(draft, { advanceOffset: 301 })), 'above_outstanding');
  });

  test('nothing is paid if the outstanding amount changed since the cashier looked', async () => {
    const advance = await holds('500');
    const claim = await claimOf('300');
    await repay(advance, '100');
    const offsets = [{ advanceId: advance.id, amount: '300', outstanding: '500.00' }];
    await refused(cashier.payDocument(on(claim, { offsets })), 'outstanding_changed');
    expect((await now(claim)).status).toBe('approved');
  });
});

describe('repayments and reversals', () => {
  test('C3: a repayment is above zero and within what is outstanding', async () => {
    const advance = await holds('500');
    await repay(advance, '30');
    await refused(repay(advance, '470.01'), 'above_outstanding');
    for (const amount of ['0', '-10']) await refused(repay(advance, amount), 'amount_not_positive');
    expect((await repay(advance, '470')).status).toBe('repaid');
  });

  test('C24: a reversed repayment stays listed, and cannot be edited or reversed again', async () => {
    const advance = await holds('1000');
    expect((await repay(advance, '700')).outstanding).toBe('300.00');
    const { outstanding, statement } = await repay(advance, '300');
    expect(outstanding).toBe('0.00');
    const undo = { params: { id: advance.id, entryId: statement[2].id }, body: because };
    const reopened = await cashier.reverseSettlement(undo);
    expect(reopened).toMatchObject({ status: 'paid', outstanding: '300.00' });
    expect(reopened.statement.map(({ amount }) => amount)).toEqual(['1000.00', '-700.00', '-300.00', '300.00']);
    await refused(cashier.reverseSettlement(undo), 'already_reversed');
    await expect(
      server.db.manager.query('UPDATE postings SET amount = 1 WHERE entry_id = $1', [statement[1].id]),
    ).rejects.toThrow('append-only');
  });

  test('C29: a bounced transfer keeps its approvals, is paid to another account, and counts once', async () => {
    const yesterday = shiftDate(today, -1);
    const lines = await Promise.all(['130.84', '9.16'].map((amount) => recordExpense(holder, { amount })));
    const claim = await claimOf('140', { lineIds: lines.map(({ id }) => id) });
    await cashier.payDocument(on(claim, { paidOn: yesterday }));
    await cashier.reversePayment(on(claim, { comment: 'Account closed' }));
    expect([await spent({ to: yesterday }), await spent({ from: today })]).toEqual(['140.00', '-140.00']);

    const { id: accountId } = await holder.addBankAccount({ body: { number: accountNumber('2222') } });
    await refused(cashier.switchAccount(on(claim, { accountId })), 'not_allowed');
    expect(await holder.switchAccount(on(claim, { accountId }))).toMatchObject({
      status: 'approved',
      steps: claim.steps,
    });
    await refused(cashier.payDocument(on(claim, { paidOn: yesterday })), 'dated_too_early');
    expect((await cashier.payDocument(on(claim))).payeeBank.last4).toBe('2222');
    expect(await spent()).toBe('140.00');
    const history = await cashier.listPaymentHistory({ query: { search: claim.number } });
    expect(history.items.map(({ amount }) => amount)).toEqual(['140.00', '-140.00', '140.00']);

    await cashier.reversePayment(on(claim, because));
    expect(await spent()).toBeUndefined();
  });
});

describe('at the same moment', () => {
  async function successesOf(...calls: Promise<unknown>[]) {
    const results = await Promise.allSettled(calls);
    for (const { reason } of results) if (reason) expect(reason.status).toBeOneOf([409, 422]);
    await server.expectInvariants();
    return results.filter(({ status }) => status === 'fulfilled').length;
  }

  test('two cashiers pay one claim once', async () => {
    const claim = await claimOf('80');
    expect(await successesOf(cashier.payDocument(on(claim)), secondCashier.payDocument(on(claim)))).toBe(1);
  });

  test('two claims cannot both spend one advance', async () => {
    const offset = offsetting(await holds('500'), '400');
    const [first, second] = [await claimOf('400', offset), await claimOf('400', offset)];
    expect(await successesOf(cashier.payDocument(on(first)), secondCashier.payDocument(on(second)))).toBe(1);
    expect((await owed()).total).toBe('100.00');
  });

  test('a repayment and an offset cannot both settle one advance', async () => {
    const advance = await holds('500');
    const claim = await claimOf('400', offsetting(advance, '400'));
    expect(await successesOf(secondCashier.payDocument(on(claim)), repay(advance, '400'))).toBe(1);
    expect((await owed()).total).toBe('100.00');
  });

  test('two runs and a single payment over the same documents pay each once', async () => {
    const offset = offsetting(await holds('500'), '100');
    const documents = [
      await claimOf('150', offset),
      await claimOf('160', offset),
      await approvedAdvance(staff, holder, '70'),
    ];
    const items = documents.map(({ id }) => ({ id }));
    const runs = [items, items.toReversed()].map((listed) =>
      cashier.createPayRun({ body: { items: listed, paid: {} } }),
    );
    expect(await successesOf(...runs, secondCashier.payDocument(on(documents[1])))).toBe(1);
  });

  test('a payment or a repayment that is sent again is made once', async () => {
    const advance = await holds('500');
    const claim = await claimOf('300', offsetting(advance, '100'));
    const [paying, repaying] = [0, 1].map(() => ({ headers: { 'Idempotency-Key': randomUUID() } }));
    const send = () => [
      cashier.payDocument(on(claim), paying),
      cashier.recordRepayment(on(advance, { amount: '50' }), repaying),
    ];
    expect(await successesOf(...send(), ...send())).toBe(4);
    expect(await successesOf(...send())).toBe(2);
    expect((await owed()).total).toBe('350.00');
  });
});
