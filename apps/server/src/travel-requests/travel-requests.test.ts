import { randomUUID } from 'node:crypto';
import { inputOfLeg } from '@defray/core';
import { beforeEach, describe, expect, test } from 'vitest';
import { draftTrip, legWith, on } from '../../test';
import { staffedCompany, submitTrip } from '../../test';
import { startServer } from '../../test/server';

const server = await startServer();
const { admin, leader, accountant, employee, hire } = await staffedCompany(server.url);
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
    [{ legs: [{ ...OUT, from: '' }, BACK] }, refusal('origin_required', 'legs.0.from')],
    [{ end: null }, refusal('trip_dates_required', 'end')],
    [{ end: '2031-03-03' }, refusal('trip_ends_early', 'end')],
    [{ legs: [BACK, OUT] }, refusal('leg_out_of_order', 'legs.1.date')],
  ])('%j saves, and blocks submitting', async (fields, expected) => {
    await expect(employee.submitDocument(on(await draftTrip(employee, fields)))).rejects.toMatchObject(expected);
  });

  test('a flight that departs before the previous one arrives blocks submitting', async () => {
    const laterLeg = await legWith(employee, { ...BACK, date: OUT.date }, 'CA1502', 'X');
    const earlierLeg = await legWith(employee, OUT, 'CA1501', 'Y');
    await expect(submitTrip(employee, { legs: [laterLeg, earlierLeg] })).rejects.toMatchObject(
      refusal('flights_overlap', 'legs.1.date'),
    );
  });

  test('two flights on one day are accepted in departure order', async () => {
    const earlierLeg = await legWith(employee, OUT, 'CA1501', 'Y');
    const laterLeg = await legWith(employee, { ...BACK, date: OUT.date }, 'CA1502', 'X');
    expect(await submitTrip(employee, { legs: [earlierLeg, laterLeg] })).toMatchObject({ status: 'in_approval' });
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
