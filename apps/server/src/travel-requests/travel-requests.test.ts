import { randomUUID } from 'node:crypto';
import { inputOfLeg } from '@defray/core';
import sql from 'sql-template-tag';
import { beforeEach, describe, expect, test } from 'vitest';
import { approveAll, approvedTrip, draftClaim, draftTrip, legWith, on } from '../../test';
import { recordExpense, staffedCompany, submitClaim, submitTrip } from '../../test';
import { startServer } from '../../test/server';
import { Jobs } from '../platform/jobs/jobs';

const server = await startServer();
const { admin, leader, accountant, cashier, employee, hire, typeNamed } = await staffedCompany(server.url);
const sales = await admin.createDepartment({ body: { name: 'Sales' } });
const atlas = await admin.createProject({ body: { name: 'Atlas' } });
const omar = await hire('Omar Haddad', { leaderUserId: leader.id, departmentId: sales.id });
const stranger = await hire('Sam Lee');

const OUT = { from: 'BJS', to: 'SHA', date: '2031-03-04' };
const BACK = { from: 'SHA', to: 'BJS', date: '2031-03-06' };

const importFares = (priceAtY = 1190) =>
  admin.applyImport({
    query: { kind: 'fares' },
    body: Buffer.from(`From,To,Flight,Departs,Arrives,Platform,Price,Cabin
PEK,SHA,CA1501,00:35,02:45,X,1260,Economy
PEK,SHA,CA1501,00:35,02:45,Y,${priceAtY},Economy
PEK,SHA,CA1501,00:35,02:45,Z,4000,Business
PEK,PVG,MU5152,02:00,04:15,X,1900,Economy
SHA,PEK,CA1502,18:00,20:10,X,1000,Economy`),
  });

const quoteOf = (fields = {}) => ({
  id: randomUUID(),
  flightNo: 'ca 1501',
  depart: '2031-03-04T00:35',
  platform: 'Trip.com',
  price: '1100',
  currency: 'CNY',
  ...fields,
});

const refusal = (code: string, field?: string) => ({ code, ...(field && { field }) });

beforeEach(async () => void (await importFares()));

describe('the draft', () => {
  test('its estimate is fares × travellers plus other costs', async () => {
    const trip = await employee.saveTravelRequest({
      body: {
        legs: [await legWith(employee, OUT, 'CA1501', 'X'), { ...BACK, estimate: 553.5 }],
        travellerIds: [employee.id, omar.id, omar.id],
        otherCosts: 1500,
      },
    });
    expect(trip).toMatchObject({
      estCost: '5127.00',
      amount: '5127.00',
      cities: ['Beijing', 'Shanghai', 'Beijing'],
      start: OUT.date,
      end: BACK.date,
    });
    expect(await employee.updateTravelRequest(on(trip, { travellerIds: [omar.id] }))).toMatchObject({
      estCost: '3313.50',
    });
  });

  test('the plain fields alone make a trip, and come back as they were sent', async () => {
    const body = {
      purpose: 'Customer visit',
      cities: ['Beijing', 'Shanghai'],
      start: '2031-03-04',
      end: '2031-03-06',
      estCost: '3000.00',
      projectId: atlas.id,
      deptId: sales.id,
      chargeToId: omar.id,
      flightChoice: {
        carrier: 'CA',
        flightNo: 'CA1501',
        depart: '2031-03-04T00:35',
        platform: 'X',
        price: 1260,
        currency: 'CNY',
      },
    };
    const trip = await employee.saveTravelRequest({ body });
    expect(trip).toMatchObject({
      ...body,
      otherCosts: '1740.00',
      legs: [{ choice: { offer: { selfReported: false } } }],
    });
    expect(await employee.submitDocument(on(trip))).toMatchObject({
      ...body,
      status: 'in_approval',
      number: expect.stringMatching(/^TR-\d{4}-\d{4}$/),
    });
  });

  test('its traveller follows the applicant, and its department the charge-to person until it is submitted', async () => {
    const mover = await hire('Mia Novak', { departmentId: sales.id });
    const trip = await employee.updateTravelRequest(on(await draftTrip(employee), { applicantId: mover.id }));
    expect(trip).toMatchObject({ travellerIds: [mover.id], deptId: sales.id, deptByHand: false });

    await employee.submitDocument(on(trip));
    const support = await admin.createDepartment({ body: { name: 'Support' } });
    await admin.updateMember({ params: { userId: mover.id }, body: { departmentId: support.id } });
    expect(await employee.getDocument(on(trip))).toMatchObject({ deptId: sales.id });
  });

  test.each([
    [{ purpose: '' }, refusal('purpose_required', 'purpose')],
    [{ cities: [] }, refusal('destination_required')],
    [{ cities: ['Wuxi', 'Wuxi'] }, refusal('leg_goes_nowhere', 'legs.0.to')],
    [{ end: null }, refusal('trip_dates_required', 'end')],
    [{ end: '2031-03-03' }, refusal('trip_ends_early', 'end')],
    [{ legs: [BACK, OUT] }, refusal('leg_out_of_order', 'legs.1.date')],
  ])('%j saves, and blocks submitting', async (fields, expected) => {
    await expect(employee.submitDocument(on(await draftTrip(employee, fields)))).rejects.toMatchObject(expected);
  });

  test.each([
    [{ otherCosts: -1 }, 'amount_negative'],
    [{ estCost: '1.005' }, 'amount_precision'],
    [{ travellerIds: [randomUUID()] }, 'member_unknown'],
    [{ deptId: randomUUID() }, 'department_unknown'],
    [{ projectId: randomUUID() }, 'project_unknown'],
    [{ legs: [{ ...OUT, quotes: [quoteOf({ price: 0 })] }] }, 'amount_required'],
    [{ legs: [{ ...OUT, estimate: 9e10 }], travellerIds: [employee.id, omar.id] }, 'amount_too_large'],
  ])('bad input %# is refused', async (fields, code) => {
    await expect(draftTrip(employee, fields)).rejects.toMatchObject({ status: 422, code });
  });

  test('it can be deleted', async () => {
    const trip = await draftTrip(employee);
    await employee.deleteDocument(on(trip));
    await expect(employee.getDocument(on(trip))).rejects.toMatchObject({ status: 404 });
  });
});

describe('the chosen fare', () => {
  test('C15: the approver reads the airport’s time, the platform and the price that were chosen', async () => {
    const trip = await submitTrip(employee, { legs: [await legWith(employee, OUT, 'CA1501', 'Y')] });
    expect(await leader.getDocument(on(trip))).toMatchObject({
      flightChoice: { depart: '2031-03-04T00:35', platform: 'Y', price: 1190 },
      start: '2031-03-04',
      flags: ['lowest_fare'],
    });
  });

  test('a client cannot invent a source’s price', async () => {
    const leg = await legWith(employee, OUT, 'CA1501', 'X');
    const [{ choice }] = (await draftTrip(employee, { legs: [leg] })).legs;
    const forged = { ...choice, offer: { ...choice.offer, price: 1, homePrice: '1.00' } };
    await expect(draftTrip(employee, { legs: [{ ...leg, choice: forged }] })).rejects.toMatchObject({ status: 400 });
    await expect(draftTrip(employee, { legs: [{ ...leg, offerId: 'made up' }] })).rejects.toMatchObject(
      refusal('fare_gone'),
    );

    const { id, ...flightChoice } = quoteOf({ platform: 'X', price: 700 });
    const plain = await draftTrip(employee, { flightChoice });
    expect(plain.flags).toEqual(['self_reported_fare']);
    expect(plain.legs[0].choice.offer).toMatchObject({ price: 700, source: 'quote', selfReported: true });
    expect(plain.legs[0].choice.others.map(({ offer }) => [offer.platform, offer.price])).toContainEqual(['X', 1260]);
  });

  test('it stays as it was frozen when prices move, until it is chosen again', async () => {
    const trip = await draftTrip(employee, { legs: [await legWith(employee, OUT, 'CA1501', 'Y')] });
    await importFares(1500);
    const legs = trip.legs.map(inputOfLeg);
    expect((await employee.updateTravelRequest(on(trip, { legs }))).legs).toEqual(trip.legs);

    const again = await employee.updateTravelRequest(
      on(trip, { legs: [{ ...legs[0], chosenAt: new Date().toISOString() }] }),
    );
    expect(again.legs[0].choice).toMatchObject({
      offer: { price: 1500 },
      lowest: { offer: { price: 1260 } },
      aboveLowest: '240.00',
    });
  });

  test('changing a city clears it', async () => {
    const trip = await draftTrip(employee, { legs: [await legWith(employee, OUT, 'CA1501', 'Y')] });
    const moved = await employee.updateTravelRequest(on(trip, { cities: ['BJS', 'CTU'] }));
    expect(moved).toMatchObject({ flightChoice: null, estCost: '0.00', flags: [] });
  });

  test.each([
    ['MU5152', 'X', 'price'],
    ['CA1501', 'Z', 'cabin'],
  ])('%s at %s needs a reason for its %s', async (flightNo, platform, breach) => {
    const leg = await legWith(employee, OUT, flightNo, platform);
    await expect(submitTrip(employee, { legs: [leg] })).rejects.toMatchObject(
      refusal('fare_reason_required', 'legs.0.reason'),
    );
    expect(await submitTrip(employee, { legs: [{ ...leg, reason: 'Flying with the client' }] })).toMatchObject({
      flags: ['fare_outside_policy'],
      legs: [{ reason: 'Flying with the client', choice: { breaches: [breach] } }],
    });
  });

  test('a quote is converted and compared like the rest, and without a rate needs an estimate', async () => {
    await accountant.saveRate({ body: { from: 'USD', to: 'CNY', date: '2020-01-01', rate: '7.2' } });
    const quotes = [quoteOf({ price: 100, currency: 'USD' }), quoteOf({ price: 1, currency: 'GBP' })];
    const trip = await draftTrip(employee, { legs: [{ ...(await legWith(employee, OUT, 'CA1501', 'Y')), quotes }] });
    expect(trip.legs[0].choice).toMatchObject({ aboveLowest: '470.00', breaches: ['price'], offerCount: 6 });

    const unrated = { ...OUT, quotes, offerId: quotes[1].id, reason: 'Cheapest by far' };
    await expect(submitTrip(employee, { legs: [unrated] })).rejects.toMatchObject(refusal('fare_estimate_required'));
    expect(await submitTrip(employee, { legs: [{ ...unrated, estimate: 9 }] })).toMatchObject({ estCost: '9.00' });
  });

  test('a quote’s screenshot opens for the trip’s readers alone', async () => {
    const file = await employee.uploadFile({ params: { id: randomUUID() }, body: Buffer.from('screenshot') });
    const quote = quoteOf({ screenshotPath: file.path });
    const legs = [{ ...OUT, to: 'Kunshan', quotes: [quote], offerId: quote.id }];
    const trip = await draftTrip(employee, { legs, travellerIds: [omar.id] });
    await expect(leader.downloadFile(on(file))).rejects.toMatchObject({ status: 404 });

    await employee.submitDocument(on(trip));
    for (const reader of [leader, omar]) expect(String(await reader.downloadFile(on(file)))).toBe('screenshot');
    await expect(stranger.downloadFile(on(file))).rejects.toMatchObject({ status: 404 });
    await expect(draftTrip(stranger, { legs })).rejects.toMatchObject(refusal('file_unknown'));
  });
});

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
