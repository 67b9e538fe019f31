import { randomUUID } from 'node:crypto';
import { dateIn, shiftDate } from '@defray/core';
import { beforeEach, describe, expect, test } from 'vitest';
import { approveAll, draftClaim, on, recordExpense, staffedCompany, submitClaim, type Staff } from '../../test';
import { offsetting, paidAdvance } from '../../test/advances';
import { startServer } from '../../test/server';
import { DAY_MS } from '../platform/clock';
import { Jobs } from '../platform/jobs/jobs';

const server = await startServer();
let staff: Staff;
beforeEach(async () => {
  staff = await staffedCompany(server.url);
});

const setFlow = (body) => staff.admin.saveFlow({ params: { docType: 'claim' }, body });
const routeOf = ({ steps }) => steps.map(({ approverIds }) => approverIds);
const read = (document) => staff.admin.getDocument(on(document));
const refused = (call: Promise<unknown>, code: string) => expect(call).rejects.toMatchObject({ code });
const onLine = (claim, line, body) => ({ params: { id: claim.id, lineId: line.id }, body });

describe('fixed flows', () => {
  test('steps take the spec’s shape, apply above their amount, and leave running documents alone', async () => {
    const { admin, leader, accountant, cashier, employee } = staff;
    const running = await submitClaim(employee);
    const flow = await setFlow({
      steps: [
        { userId: admin.id, order: 2, above: 5000 },
        { role: 'cashier', order: 1 },
      ],
    });
    expect(flow.steps).toEqual([
      { by: 'role', role: 'cashier', order: 1 },
      { by: 'member', userId: admin.id, order: 2, above: '5000.00' },
    ]);
    expect(routeOf(await submitClaim(employee, {}, { amount: '5000' }))).toEqual([[cashier.id]]);
    expect(routeOf(await submitClaim(employee, {}, { amount: '5000.01' }))).toEqual([[cashier.id], [admin.id]]);
    expect(routeOf(await read(running))).toEqual([[leader.id], [accountant.id]]);

    await setFlow({ steps: [{ userId: admin.id, above: 5000 }] });
    expect(routeOf(await submitClaim(employee))).toEqual([[leader.id]]);
    await setFlow({ steps: [{ userId: employee.id }] });
    expect(routeOf(await submitClaim(employee))).toEqual([[leader.id]]);
    await refused(setFlow({ steps: [{ userId: randomUUID() }] }), 'member_unknown');
    await refused(setFlow({ steps: [{ by: 'leader', above: -1 }] }), 'amount_negative');
  });

  test('the heads of the other departments in the allocation are among the cost’s owners', async () => {
    const { admin, leader, accountant, cashier, employee } = staff;
    const sales = await admin.createDepartment({ body: { name: 'Sales', headUserId: cashier.id } });
    const headless = await admin.createDepartment({ body: { name: 'Support' } });
    const allocations = [
      { targetType: 'dept', targetId: sales.id, amount: '60' },
      { targetType: 'dept', targetId: headless.id, amount: '40' },
    ];
    const claim = await submitClaim(employee, { allocations });
    expect(routeOf(claim)).toEqual([[leader.id], [cashier.id], [accountant.id]]);
    const lowered = await leader.lowerLine(onLine(claim, claim.lines[0], { amount: '50.01', comment: 'Half' }));
    expect(lowered.allocations.map(({ amount }) => amount)).toEqual(['30.01', '20.00']);
  });

  test('an admin reassigns a step, though not to someone involved, nor on their own claim', async () => {
    const { admin, leader, accountant, cashier, employee, hire } = staff;
    const claim = await submitClaim(employee);
    await refused(leader.reassignStep(on(claim, { approverId: cashier.id })), 'not_allowed');
    await refused(admin.reassignStep(on(claim, { approverId: employee.id })), 'approver_involved');
    const moved = await admin.reassignStep(on(claim, { approverId: cashier.id }));
    expect(moved.timeline.at(-1)).toMatchObject({ type: 'reassigned', actorId: admin.id, forId: cashier.id });
    await refused(leader.approveDocument(on(claim)), 'not_found');

    await hire('Second Admin', { roles: ['admin'] });
    expect((await cashier.approveDocument(on(claim))).waitingOn).toEqual([accountant.id]);
    await refused(admin.reassignStep(on(claim, { approverId: leader.id, order: 1 })), 'step_not_open');
    await refused(admin.reassignStep(on(await submitClaim(admin), { approverId: cashier.id })), 'not_allowed');
  });
});

describe('flexible flows', () => {
  beforeEach(() => setFlow({ mode: 'flexible' }));

  test('the submitter orders uninvolved approvers, and is offered them again', async () => {
    const { admin, leader, cashier, employee } = staff;
    const draft = await draftClaim(employee);
    await refused(employee.submitDocument(on(draft)), 'approvers_required');
    await refused(employee.submitDocument(on(draft, { approverIds: [cashier.id] })), 'approver_without_role');
    await refused(
      leader.submitDocument(on(await draftClaim(leader), { approverIds: [leader.id] })),
      'approver_involved',
    );

    const claim = await employee.submitDocument(on(draft, { approverIds: [admin.id, leader.id] }));
    expect(routeOf(claim)).toEqual([[admin.id], [leader.id]]);
    expect((await employee.listFlows()).items[0].lastApproverIds).toEqual([admin.id, leader.id]);
    await admin.rejectDocument(on(claim, { comment: 'Again' }));
    expect(routeOf(await employee.submitDocument(on(claim)))).toEqual([[admin.id], [leader.id]]);
  });

  test('a chosen approver who loses the role loses the step', async () => {
    const { admin, leader, employee, hire } = staff;
    const other = await hire('Mei Chen', { roles: ['leader'], leaderUserId: leader.id });
    const claim = await employee.submitDocument(on(await draftClaim(employee), { approverIds: [other.id] }));
    await admin.updateMember({ params: { userId: other.id }, body: { roles: ['employee'] } });
    expect((await read(claim)).waitingOn).toEqual([leader.id]);
  });
});

describe('settling without refiling', () => {
  async function claimOf(...lines) {
    const saved = [];
    for (const line of lines) saved.push(await recordExpense(staff.employee, line));
    return [await submitClaim(staff.employee, { lineIds: saved.map(({ id }) => id) }), ...saved];
  }

  test('a receipt and a note are added in approval, which clears the flag and keeps the round', async () => {
    const { leader, employee } = staff;
    const [claim, line] = await claimOf({ merchant: 'Didi' });
    const inbox = async (flagged) => (await leader.listDocuments({ query: { box: 'inbox', flagged } })).items.length;
    expect([claim.flags, await inbox('true'), await inbox('false')]).toEqual([['missing_receipt'], 1, 0]);

    const file = await employee.uploadFile({ params: { id: randomUUID() }, body: Buffer.from('receipt') });
    const addition = { receiptPaths: [file.path], note: 'To the airport' };
    await refused(leader.supplementLine(onLine(claim, line, addition)), 'not_allowed');
    const added = await employee.supplementLine(onLine(claim, line, addition));
    expect(added).toMatchObject({ status: 'in_approval', round: 1, flags: [], lines: [addition] });
    expect(added.timeline.at(-1)?.changes).toMatchObject([{ field: 'receipts' }, { after: 'To the airport' }]);
    expect([await inbox('true'), await inbox('false')]).toEqual([0, 1]);
    expect(String(await leader.downloadFile({ params: file }))).toBe('receipt');
    await refused(leader.approveDocument(on(claim, { version: claim.version })), 'stale_version');

    const [another, its] = await claimOf({ amount: '12' });
    expect((await employee.supplementLine(onLine(another, its, addition))).flags).toEqual(['possible_duplicate']);
  });

  test('what is lowered and struck is not paid or reported', async () => {
    const { admin, leader, accountant, cashier, employee } = staff;
    await admin.saveRate({ body: { from: 'USD', to: 'CNY', date: '2020-01-01', rate: '7.2' } });
    const [claim, hotel, wine] = await claimOf({ amount: '100', taxAmount: '6', currency: 'USD' }, { amount: '80' });
    await admin.saveRate({ body: { from: 'USD', to: 'CNY', date: '2020-01-01', rate: '9' } });

    const lowered = await leader.lowerLine(onLine(claim, hotel, { amount: '75', comment: 'Minibar' }));
    expect(lowered).toMatchObject({ amount: '620.00', waitingOn: [leader.id] });
    expect(lowered.lines[0]).toMatchObject({ homeAmount: '540.00', taxAmount: '4.50', cut: { from: '100.00' } });
    expect(lowered.timeline.at(-1)).toMatchObject({
      comment: 'Minibar',
      changes: [{ field: 'amount', before: '100.00', after: '75.00', currency: 'USD' }],
    });
    const struck = await leader.strikeLine(onLine(claim, wine, { comment: 'Private' }));
    const paid = await cashier.payDocument(on(await approveAll(struck, [leader, accountant])));
    expect(paid.payment?.amount).toBe('540.00');
    expect((await admin.getSpendingReport({ query: { by: 'type' } })).total).toBe('540.00');

    expect((await employee.listLines()).items).toMatchObject([{ amount: '80.00', cut: { reason: 'Private' } }]);
    expect((await submitClaim(employee, { lineIds: [wine.id] })).flags).toContain('cut_before');
  });

  test('mileage is lowered by its distance, and stays lowered in the next round', async () => {
    const { admin, leader, employee, typeNamed } = staff;
    const type = await admin.updateExpenseType(
      on(typeNamed('Taxi'), { entry: 'quantity', unit: 'km', unitRate: '1.2' }),
    );
    const [claim, drive] = await claimOf({ typeId: type.id, quantity: '100' });
    await refused(leader.lowerLine(onLine(claim, drive, { amount: '96', comment: 'Detour' })), 'quantity_required');
    await leader.lowerLine(onLine(claim, drive, { quantity: '80', comment: 'Detour' }));
    await leader.rejectDocument(on(claim, { comment: 'Wrong account' }));
    expect(await employee.submitDocument(on(claim))).toMatchObject({ amount: '96.00', flags: ['resubmitted'] });
  });

  test('only the current approver cuts, and only so that the total falls and stays above zero', async () => {
    const { leader, accountant, employee } = staff;
    const [claim, fare, refund] = await claimOf({ amount: '100' }, { amount: '-30' });
    const lower = (who, line, amount) => who.lowerLine(onLine(claim, line, { amount, comment: 'Because' }));
    const strike = (line) => leader.strikeLine(onLine(claim, line, { comment: 'Because' }));
    await refused(lower(accountant, fare, '90'), 'not_allowed');
    await refused(lower(employee, fare, '90'), 'not_allowed');
    await refused(lower(leader, fare, '100'), 'not_lower');
    await refused(lower(leader, fare, '0'), 'lowered_to_nothing');
    await refused(lower(leader, fare, '99.999'), 'amount_precision');
    await refused(lower(leader, fare, '30'), 'nothing_left_to_pay');
    await refused(lower(leader, refund, '-20'), 'not_lower');
    await refused(strike(refund), 'not_lower');
    await refused(strike(fare), 'nothing_left_to_pay');
    expect(await employee.getDocument(on(claim))).toEqual(claim);
    expect((await lower(leader, refund, '-40')).amount).toBe('60.00');
  });

  test('a resubmitted claim says what changed since the last round', async () => {
    const { leader, employee } = staff;
    const [claim, hotel] = await claimOf({ merchant: 'Hotel', amount: '650' }, { merchant: 'Bar', amount: '80' });
    await leader.rejectDocument(on(claim, { comment: 'Too much' }));
    await employee.saveLine({ params: hotel, body: { merchant: 'Hotel', typeId: hotel.typeId, amount: '500' } });
    const taxi = await recordExpense(employee, { merchant: 'Taxi', amount: '45' });
    await employee.updateClaim(on(claim, { lineIds: [hotel.id, taxi.id] }));

    expect((await employee.submitDocument(on(claim))).timeline.at(-1)?.changes).toMatchObject([
      { field: 'total', before: '730.00', after: '545.00' },
      { label: 'Hotel', field: 'amount', before: '650.00', after: '500.00' },
      { label: 'Taxi', field: 'expense', before: null, after: '45.00' },
      { label: 'Bar', field: 'expense', before: '80.00', after: null },
    ]);
    await leader.rejectDocument(on(claim, { comment: 'Still too much' }));
    expect((await employee.submitDocument(on(claim))).timeline.at(-1)?.changes).toEqual([]);
    expect((await leader.getDocument(on(claim))).flags).toContain('resubmitted');
  });

  test('offsets, custom fields and the day to settle by are among those changes', async () => {
    const { leader, employee, typeNamed } = staff;
    const changesOf = async (document, edit) => {
      await leader.rejectDocument(on(document, { comment: 'Look again' }));
      await edit();
      return (await employee.submitDocument(on(document))).timeline.at(-1)?.changes;
    };
    const advance = await paidAdvance(staff, employee, '500');
    const { id: typeId, customFields } = typeNamed('Client meals');
    const dinner = (value) => ({ typeId, amount: '400', customValues: [{ ...customFields[0], value }] });
    const [claim, line] = await claimOf(dinner('Two buyers'));
    expect(
      await changesOf(claim, async () => {
        await employee.saveLine(on(line, dinner('One buyer')));
        await employee.updateClaim(on(claim, offsetting(advance, '300')));
      }),
    ).toMatchObject([
      { field: 'offsets', before: null, after: `${advance.number} ¥300.00` },
      { field: 'customValues', before: 'Guests: Two buyers', after: 'Guests: One buyer' },
    ]);

    const loan = await employee.saveAdvance({ body: { amount: '80', reason: 'Stamps', settleBy: '2099-01-10' } });
    await employee.submitDocument(on(loan));
    expect(await changesOf(loan, () => employee.updateAdvance(on(loan, { settleBy: '2099-02-10' })))).toMatchObject([
      { field: 'settleBy', before: '2099-01-10', after: '2099-02-10' },
    ]);
  });
});

describe('stand-ins', () => {
  const inDays = (days: number) => shiftDate(dateIn('Asia/Shanghai', server.clock.now()), days);

  test('a stand-in covers what already waits, and the timeline says for whom they acted', async () => {
    const { leader, cashier, employee } = staff;
    const [first, second] = [await submitClaim(employee), await submitClaim(employee)];
    const body = { standInId: cashier.id, endsOn: inDays(3) };
    await refused(cashier.nameStandIn({ body: { ...body, userId: leader.id } }), 'not_allowed');
    await refused(leader.nameStandIn({ body: { ...body, endsOn: inDays(-1) } }), 'stand_in_dates');
    await leader.nameStandIn({ body });

    expect((await cashier.getHome()).toApprove).toBe(2);
    const approved = await cashier.approveDocument(on(first));
    expect(approved.timeline.at(-1)).toMatchObject({ type: 'approved', actorId: cashier.id, forId: leader.id });
    await leader.endStandIn({ params: { userId: leader.id } });
    await refused(cashier.approveDocument(on(second)), 'not_found');
    expect((await cashier.getDocument(on(first))).id).toBe(first.id);
  });

  test('a stand-in’s own claim goes up instead', async () => {
    const { admin, leader, employee } = staff;
    await admin.nameStandIn({ body: { userId: leader.id, standInId: employee.id, endsOn: inDays(3) } });
    expect((await submitClaim(employee)).waitingOn).toEqual([leader.id, admin.id]);
  });

  test('a stand-in starts and ends with the company’s calendar', async () => {
    const { leader, cashier, employee } = staff;
    await leader.nameStandIn({ body: { standInId: cashier.id, startsOn: inDays(1), endsOn: inDays(2) } });
    const claim = await submitClaim(employee);
    async function waitedForIn(days: number) {
      server.clock.advance(days * DAY_MS);
      await server.app.get(Jobs).runDue();
      server.clock.advance(-days * DAY_MS);
      return (await read(claim)).waitingOn;
    }
    expect(claim.waitingOn).toEqual([leader.id]);
    expect(await waitedForIn(1)).toEqual([leader.id, cashier.id]);
    expect(await waitedForIn(2)).toEqual([leader.id, cashier.id]);
    expect(await waitedForIn(3)).toEqual([leader.id]);
  });
});
