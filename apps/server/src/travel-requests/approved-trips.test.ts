import sql from 'sql-template-tag';
import { describe, expect, test } from 'vitest';
import { approveAll, approvedTrip, draftClaim, draftTrip, on } from '../../test';
import { recordExpense, staffedCompany, submitClaim, submitTrip } from '../../test';
import { startServer } from '../../test/server';
import { Jobs } from '../platform/jobs/jobs';

const server = await startServer();
const { admin, leader, accountant, cashier, employee, hire, typeNamed } = await staffedCompany(server.url);
const sales = await admin.createDepartment({ body: { name: 'Sales' } });
const atlas = await admin.createProject({ body: { name: 'Atlas' } });
const omar = await hire('Omar Haddad', { leaderUserId: leader.id, departmentId: sales.id });
const stranger = await hire('Sam Lee');

const refusal = (code: string, field?: string) => ({ code, ...(field && { field }) });

describe('an approved trip', () => {
  test('its travellers read it once it is submitted, are told, and may claim for it', async () => {
    const trip = await draftTrip(employee, { travellerIds: [employee.id, omar.id] });
    await expect(omar.getDocument(on(trip))).rejects.toMatchObject({ status: 404 });
    await approveAll(await employee.submitDocument(on(trip)), [leader]);

    expect((await omar.getDocument(on(trip))).actions).toEqual(['request_advance', 'claim_expenses']);
    expect((await employee.getDocument(on(trip))).actions).toEqual([
      'cancel',
      'finish',
      'request_advance',
      'claim_expenses',
    ]);
    await expect(stranger.getDocument(on(trip))).rejects.toMatchObject({ status: 404 });
    await expect(cashier.payDocument(on(trip))).rejects.toMatchObject({ status: 403 });
    await server.deliverEvents();
    const news = (await omar.listNotifications()).items.filter(({ document }) => document?.id === trip.id);
    expect(news.map(({ kind }) => kind)).toEqual(['approved', 'you_travel']);

    expect((await omar.listTravelRequests()).items.map(({ id }) => id)).toEqual([trip.id]);
    expect((await stranger.listTravelRequests({ query: { applicantId: omar.id } })).items).toEqual([]);
  });

  test('a claim links only to an approved trip that its applicant is on', async () => {
    const link = { travelRequestId: (await submitTrip(employee)).id };
    await expect(draftClaim(employee, link)).rejects.toMatchObject(refusal('trip_not_approved', 'travelRequestId'));
    await leader.approveDocument({ params: { id: link.travelRequestId } });
    await expect(draftClaim(employee, { ...link, applicantId: omar.id })).rejects.toMatchObject(
      refusal('trip_of_another'),
    );
    await expect(draftClaim(stranger, link)).rejects.toMatchObject(refusal('trip_unknown'));

    const claim = await draftClaim(employee, link);
    await accountant.sendBackDocument({ params: { id: link.travelRequestId }, body: { comment: 'Wrong project' } });
    await expect(employee.submitDocument(on(claim))).rejects.toMatchObject(refusal('trip_not_approved'));
  });

  test('its claim takes its title, and counts under both its department and its project', async () => {
    const trip = await approvedTrip(employee, [leader], {
      deptId: sales.id,
      projectId: atlas.id,
      estCost: 3000,
      travellerIds: [employee.id, omar.id],
    });
    const claim = await submitClaim(employee, { travelRequestId: trip.id }, { amount: 1260 });
    expect(claim).toMatchObject({
      title: 'Shanghai trade fair',
      trip: { number: trip.number, estCost: '3000.00' },
      allocations: [{ targetType: 'project', targetId: atlas.id, deptId: sales.id, amount: '1260.00' }],
    });
    await cashier.payDocument(on(await approveAll(claim, [leader, accountant])));
    for (const [by, { id }] of [
      ['department', sales],
      ['project', atlas],
    ] as const) {
      const { rows } = await accountant.getSpendingReport({ query: { by } });
      expect(rows).toMatchObject([{ id, amount: '1260.00' }]);
    }

    const draft = await draftClaim(omar, { travelRequestId: trip.id });
    expect(await employee.getDocument(on(trip))).toMatchObject({ actual: '1260.00', linked: [{ id: claim.id }] });
    expect(await omar.getDocument(on(trip))).toMatchObject({ actual: '1260.00', linked: [{ id: draft.id }] });
  });

  test('a claim that is charged to another person goes to that person’s department, under the same project', async () => {
    const trip = await approvedTrip(employee, [leader], { projectId: atlas.id });
    const claim = await submitClaim(employee, { travelRequestId: trip.id, chargeToId: omar.id });
    expect(claim).toMatchObject({ defaultBearer: { departmentId: sales.id, projectId: atlas.id } });
  });

  test('the claim of a traveller from another department goes to the trip’s department', async () => {
    const { id: deptId } = await admin.createDepartment({ body: { name: 'Service' } });
    const trip = await approvedTrip(employee, [leader], { deptId, travellerIds: [employee.id, omar.id] });
    const claim = await draftClaim(omar, { travelRequestId: trip.id });
    expect(claim.defaultBearer.departmentId).toBe(deptId);
  });

  test('with a claim beyond draft it cannot return to draft, nor be cancelled until that is paid', async () => {
    const trip = await approvedTrip(employee, [leader], { chargeToId: omar.id });
    const claim = await submitClaim(employee, { travelRequestId: trip.id });
    const because = on(trip, { comment: 'Not my budget' });
    await expect(omar.objectToDocument(because)).rejects.toMatchObject(refusal('trip_in_use'));
    await expect(accountant.sendBackDocument(because)).rejects.toMatchObject(refusal('trip_in_use'));
    await expect(employee.cancelDocument(on(trip))).rejects.toMatchObject(refusal('trip_being_claimed'));
    expect((await omar.getDocument(on(trip))).actions).toEqual([]);

    await cashier.payDocument(on(await approveAll(claim, [leader, accountant])));
    await expect(leader.cancelDocument(on(trip))).rejects.toMatchObject({ status: 403 });
    expect(await employee.cancelDocument(on(trip))).toMatchObject({ status: 'closed', actions: [] });
  });

  test('of cancelling it and submitting its claim at once, one wins', async () => {
    const trip = await approvedTrip(employee, [leader]);
    const claim = await draftClaim(employee, { travelRequestId: trip.id });
    const outcomes = await Promise.allSettled([employee.cancelDocument(on(trip)), employee.submitDocument(on(claim))]);
    expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test('cancelling it closes its unpaid advances', async () => {
    const trip = await approvedTrip(employee, [leader]);
    const { id } = await submitTrip(employee);
    await server.db.rows(sql`UPDATE documents SET kind = 'advance', travel_request_id = ${trip.id} WHERE id = ${id}`);
    expect((await employee.cancelDocument(on(trip))).linked).toMatchObject([{ id, status: 'closed', waitingOn: [] }]);
  });

  test('once finished it leaves Home, and still takes a late claim', async () => {
    const trip = await approvedTrip(employee, [leader]);
    const isOnHome = async () => (await employee.getHome()).inProgress.some(({ id }) => id === trip.id);
    expect(await isOnHome()).toBe(true);
    expect(await employee.finishDocument(on(trip))).toMatchObject({
      status: 'approved',
      finished: true,
      actions: ['claim_expenses'],
    });
    expect(await isOnHome()).toBe(false);
    expect(await submitClaim(employee, { travelRequestId: trip.id })).toMatchObject({ status: 'in_approval' });
  });
});

describe('what is left of the estimate', () => {
  const heldFor = ({ id }: { id: string }) =>
    server.db.rows(sql`SELECT * FROM cost_shares WHERE record_id = ${id} AND source = 'trip'`);

  test('is a cost share from submitting, and shrinks and grows with the claims', async () => {
    const trip = await draftTrip(employee, { deptId: sales.id, projectId: atlas.id, estCost: 3000 });
    expect(await heldFor(trip)).toEqual([]);
    await employee.submitDocument(on(trip));
    expect(await heldFor(trip)).toMatchObject([
      { stage: 'pending', amount: 300000, departmentId: sales.id, projectId: atlas.id, expenseDate: '2031-03-04' },
    ]);
    await leader.approveDocument(on(trip));
    await submitClaim(employee, { travelRequestId: trip.id }, { amount: 1260 });
    expect(await heldFor(trip)).toMatchObject([{ stage: 'approved', amount: 174000 }]);

    const second = await submitClaim(employee, { travelRequestId: trip.id }, { amount: 1800 });
    expect(await heldFor(trip)).toEqual([]);
    await employee.withdrawDocument(on(second));
    expect(await heldFor(trip)).toMatchObject([{ amount: 174000 }]);
  });

  test.each(['withdrawDocument', 'cancelDocument', 'finishDocument'] as const)('is let go by %s', async (action) => {
    const trip = await submitTrip(employee, { estCost: 500 });
    if (action !== 'withdrawDocument') await leader.approveDocument(on(trip));
    expect(await heldFor(trip)).toHaveLength(1);
    await employee[action](on(trip));
    expect(await heldFor(trip)).toEqual([]);
  });

  test('is let go once the trip is 60 days past', async () => {
    const endedDaysAgo = async (days: number) => {
      const trip = await approvedTrip(employee, [leader], { estCost: 500 });
      await server.db.rows(sql`UPDATE documents SET ends_on = current_date - ${days}::int WHERE id = ${trip.id}`);
      return trip;
    };
    const [recent, past] = [await endedDaysAgo(58), await endedDaysAgo(63)];
    await server.db.rows(sql`DELETE FROM jobs`);
    await server.app.get(Jobs).runDue();
    expect([await heldFor(recent), await heldFor(past)]).toMatchObject([[{ amount: 50000 }], []]);
  });
});

describe('a claim is flagged', () => {
  test('when it takes its trip above the estimate, until it is lowered', async () => {
    const link = { travelRequestId: (await approvedTrip(employee, [leader], { estCost: 300 })).id };
    expect((await submitClaim(employee, link, { amount: 200 })).flags).not.toContain('above_estimate');
    const claim = await submitClaim(employee, link, { amount: '100.01' });
    expect(claim).toMatchObject({ flags: expect.arrayContaining(['above_estimate']), trip: { actual: '300.01' } });

    const lowered = await leader.lowerLine({
      params: { id: claim.id, lineId: claim.lines[0].id },
      body: { amount: '100', comment: 'Rounded' },
    });
    expect(lowered.flags).not.toContain('above_estimate');
  });

  test.each([
    ['Taxi', '2031-03-03', 50, true],
    ['Taxi', '2031-03-04', 50, false],
    ['Taxi', '2031-03-06', 50, false],
    ['Flights', '2031-02-20', 50, false],
    ['Flights', '2031-03-07', 50, true],
    ['Flights', '2031-03-07', -50, false],
  ])('by its trip’s dates: %s on %s for %d, %s', async (type, date, amount, isOutside) => {
    const link = { travelRequestId: (await approvedTrip(employee, [leader])).id };
    const lines = [
      await recordExpense(employee, { date, amount, typeId: typeNamed(type).id }),
      await recordExpense(employee, { date: '2031-03-05', amount: 80 }),
    ];
    const { flags } = await submitClaim(employee, { ...link, lineIds: lines.map(({ id }) => id) });
    expect(flags.includes('outside_trip_dates')).toBe(isOutside);
    expect(flags).not.toContain('above_estimate');
  });
});
