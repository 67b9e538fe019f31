import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { foundCompany, signUp, staffedCompany } from '../../test';
import { inSoap, NDC_REPLIES } from '../../test/ndc';
import { startServer } from '../../test/server';
import { readSettings } from '../platform/settings';

const KEY = randomUUID();
const query = { from: 'Beijing', to: '上海', date: '2027-03-04' };
const record = (flightNo, price, { currency = 'CNY', ...flight } = {}) => ({
  flightNo,
  depart: '2027-03-04T08:00',
  ...flight,
  offers: [{ price, currency }],
});

/** What each endpoint answers, by its name. One without a reply hangs. */
let replies;
let asked;

const endpoints = createServer((request, response) => {
  const { pathname, searchParams } = new URL(request.url, 'http://localhost');
  const name = pathname.slice(1);
  const reply = replies[name];
  asked.push({ name, key: request.headers['x-key'], ...Object.fromEntries(searchParams) });
  if (typeof reply === 'number') response.writeHead(reply, { location: '/B' }).end();
  else if (reply?.fault)
    response.writeHead('soapaction' in request.headers ? 500 : 400, { 'content-type': 'text/xml' }).end(reply.fault);
  else if (reply) response.end(typeof reply === 'string' ? reply : JSON.stringify(reply));
}).listen(0, '127.0.0.1');
await once(endpoints, 'listening');
afterAll(() => endpoints.close().closeAllConnections());

const endpoint = (name, more?) => ({
  kind: 'http',
  name,
  url: `http://127.0.0.1:${endpoints.address().port}/${name}`,
  headers: { 'X-Key': KEY },
  ...more,
});
const server = await startServer({
  DEFRAY_FARE_DEADLINE_MS: '2000',
  DEFRAY_FARE_CACHE_SECONDS: '20',
  DEFRAY_FARE_SOURCES: JSON.stringify([
    ...['A', 'B', 'C'].map((name) => endpoint(name)),
    endpoint('Airline', { kind: 'ndc', version: '19.2', agencyId: '1', soap: true }),
    endpoint('Private', { companies: [randomUUID()] }),
  ]),
});
const { admin, employee } = await staffedCompany(server.url);
for (const { id } of (await admin.listFareSources({})).items)
  await admin.switchFareSource({ body: { id, enabled: true } });

beforeEach(() => {
  server.clock.advance(20_000);
  asked = [];
  replies = {
    A: [record('CA 1501', 1260)],
    B: { items: [record('ca1501', '1295.00')] },
    C: [],
    Airline: inSoap(NDC_REPLIES['19.2']),
  };
});

const search = (changes?) => employee.searchFlights({ query: { ...query, ...changes } });
const pricesOf = ({ offers }) => offers.map(({ platform, homePrice }) => [platform, homePrice]);
const healthOf = async (name) => (await admin.listFareSources({})).items.find((source) => source.name === name).health;

test('one flight is one row with each platform’s price, whatever each source calls it', async () => {
  const { items, sources } = await search();
  expect(items).toMatchObject([
    { carrier: 'CA', flightNo: 'CA1501', depart: '2027-03-04T08:00', from: 'PEK', to: 'SHA', durationMinutes: 130 },
    { flightNo: 'SC465+SC4661', stops: 1, offers: [{ platform: 'Airline', price: 3400.5, currency: 'CNY' }] },
  ]);
  expect(pricesOf(items[0])).toEqual([
    ['Airline', '1190.00'],
    ['A', '1260.00'],
    ['B', '1295.00'],
  ]);
  expect(sources.map(({ status }) => status)).toEqual(Array(4).fill('answered'));
  expect(asked).toContainEqual({
    name: 'A',
    key: KEY,
    from: 'BJS',
    to: 'SHA',
    fromAirports: 'PEK,PKX',
    toAirports: 'SHA,PVG',
    date: '2027-03-04',
    currency: 'CNY',
  });
});

test('with one of four sources hanging, the others show by the deadline, and nobody waits for it twice', async () => {
  replies.C = undefined;
  const answer = await search();
  expect(answer.items[0].offers).toHaveLength(3);
  expect(answer.sources.map(({ status }) => status)).toEqual(['answered', 'answered', 'timed_out', 'answered']);
  expect(await search()).toEqual(answer);
  expect(asked).toHaveLength(4);
});

test.each([
  [503, 'failed', 'HTTP 503'],
  [302, 'failed', 'HTTP 302'],
  ['<html>', 'malformed', 'The reply is not JSON'],
  [{ flights: [] }, 'malformed', 'The reply is not a list of flights'],
  [[record('CA1501', 0)], 'malformed', 'No record in the reply is a valid fare for this route and day'],
  [[' '.repeat(11 * 2 ** 20)], 'malformed', 'The reply is larger than 10 MB'],
])('a broken source hides no other, and the admin sees why (%#)', async (reply, status, detail) => {
  replies.C = reply;
  expect((await search()).items[0].offers).toHaveLength(3);
  expect(await healthOf('C')).toMatchObject({ status, detail });
});

test('a SOAP fault, which comes with the status 500, is shown in the airline’s own words', async () => {
  replies.Airline = { fault: inSoap('<s:Fault><faultstring>Unknown agency</faultstring></s:Fault>') };
  await search();
  expect(await healthOf('Airline')).toMatchObject({ status: 'failed', detail: 'Unknown agency' });
});

test('a bad record, or one for another day or city, costs only itself', async () => {
  replies.C = [
    null,
    record('MU1', -5),
    record('MU2', 9, { currency: 'XYZ' }),
    record('MU3', 9, { depart: '2027-03-05T08:00' }),
    record('MU4', 9, { to: 'CAN' }),
    record('MU5', 9, { depart: '2027-03-04T01:00:00Z' }),
    record(5152, 1180, { carrier: 'MU', depart: '2027-03-04T11:30:00+08:00' }),
  ];
  expect((await search()).items.filter(({ carrier }) => carrier === 'MU')).toMatchObject([
    { flightNo: 'MU5152', depart: '2027-03-04T11:30' },
  ]);
  expect(await healthOf('C')).toMatchObject({ status: 'answered', offers: 1, skipped: 6 });
});

test('a price without a rate comes last, and takes its place as soon as a rate is entered', async () => {
  replies.C = [record('CA1501', 160.05, { currency: 'USD' })];
  const before = (await search()).items[0].offers.at(-1);
  expect(before).toMatchObject({ platform: 'C', price: 160.05, homePrice: null });
  await admin.saveRate({ body: { from: 'USD', rate: '7.2' } });
  expect((await search()).items[0].offers[0]).toEqual({ ...before, homePrice: '1152.36' });
});

test('searches share an answer for a while, and an offer keeps its id when its price moves', async () => {
  const offerOfA = async () => (await search()).items[0].offers.find(({ platform }) => platform === 'A');
  const [before] = await Promise.all([offerOfA(), search({ from: 'bjs' })]);
  replies.A[0].offers[0].price = 1500;
  expect(await offerOfA()).toEqual(before);
  expect(asked).toHaveLength(4);
  server.clock.advance(20_000);
  expect(await offerOfA()).toMatchObject({ id: before.id, price: 1500 });
});

test('gives the lowest price of the neighbouring days, in one cabin if asked', async () => {
  replies.C = [record('MU5152', 990, { depart: '2027-03-05T11:30' })];
  const lowest = async (cabin?) => (await employee.getNeighbouringDays({ query: { ...query, cabin } })).items;
  expect(await lowest()).toEqual([
    { date: '2027-03-03', lowest: null },
    { date: '2027-03-04', lowest: '1190.00' },
    { date: '2027-03-05', lowest: '990.00' },
  ]);
  expect((await lowest('business')).map((day) => day.lowest)).toEqual([null, '3400.50', null]);
});

test('omits a neighbouring day that is outside the supported date range', async () => {
  const { items } = await employee.getNeighbouringDays({ query: { ...query, date: '1970-01-01' } });
  expect(items.map(({ date }) => date)).toEqual(['1970-01-01', '1970-01-02']);
});

test('a company asks no endpoint until its admin says so, and never one kept for another company', async () => {
  const { admin: other } = await foundCompany(await signUp(server.url, 'Other'));
  expect(await other.searchFlights({ query })).toEqual({ items: [], sources: [] });
  await expect(other.switchFareSource({ body: { id: 'http:Private', enabled: true } })).rejects.toMatchObject({
    status: 404,
  });
  await expect(other.checkFareSource({ body: { id: 'http:Private', ...query } })).rejects.toMatchObject({
    status: 404,
  });
  expect(asked).toEqual([]);
  expect(await other.checkFareSource({ body: { id: 'http:A', ...query } })).toMatchObject({
    enabled: false,
    health: { status: 'answered', offers: 1 },
  });
});

test.each([
  ['Atlantis', 'place_unknown'],
  ['PKX', 'fare_same_place'],
])('refuses a flight from Beijing to %s', async (to, code) => {
  await expect(search({ to })).rejects.toMatchObject({ code, field: 'to' });
});

test('members read the fare policy that an admin sets', async () => {
  expect(await employee.getFarePolicy({})).toEqual({ cabin: 'economy', marginPercent: 20 });
  await admin.saveFarePolicy({ body: { cabin: 'business', marginPercent: 0 } });
  expect(await employee.getFarePolicy({})).toEqual({ cabin: 'business', marginPercent: 0 });
});

test.each([
  ['[{', 'expected a JSON list'],
  [JSON.stringify([endpoint('A'), endpoint('A')]), 'a name of its own'],
  [JSON.stringify([endpoint('A', { kind: 'ndc', agencyId: '1', version: '18.1' })]), 'an NDC version is one of'],
  [JSON.stringify([endpoint('A', { url: 'https://me:secret@fares.example' })]), 'credentials go in headers'],
])('the server says what is wrong with its list of sources (%#)', (DEFRAY_FARE_SOURCES, message) => {
  expect(() => readSettings({ DEFRAY_FARE_SOURCES })).toThrow(message);
});
