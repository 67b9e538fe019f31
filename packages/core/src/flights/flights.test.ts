import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { minutesBetween } from './duration';
import { judgeFare } from './fare-policy';
import { readFlightNumber } from './flight-number';
import { mergeFlights, quotedFlight } from './merge';
import { findFare, lowestFare, rankFlights } from './ranking';

const quote = (id, flightNo, time, homePrice, more = {}) =>
  quotedFlight({
    id,
    flightNo,
    depart: `2027-03-04T${time}`,
    platform: id,
    price: homePrice ?? 1,
    currency: 'CNY',
    homePrice,
    ...more,
  });

function listing(id, flightNo, time, homePrice, { operatedBy = null, ...more } = {}) {
  const flight = quote(id, flightNo, time, homePrice, more);
  return { ...flight, operatedBy, offers: [{ ...flight.offers[0], selfReported: false }] };
}

const rowsOf = (flights) => flights.map(({ flightNo, offers }) => `${flightNo} ${offers.map(({ id }) => id).join('')}`);

test.each([
  [['CA 1501', 'ca1501', 'CA-01501', 'ＣＡ１５０１'], 'CA1501'],
  [['3u 8881'], '3U8881'],
  [['LH 0400 / UA 12'], 'LH400+UA12'],
  [['1501', 'CA', 'CA15012', 'Air China', 'CA1501+', ''], undefined],
])('reads the flight number %j', (spellings, flightNo) => {
  for (const spelling of spellings) expect(readFlightNumber(spelling), spelling).toBe(flightNo);
});

test.each([
  ['2027-03-04T23:30', 'Asia/Shanghai', '2027-03-05T01:35', 'Asia/Shanghai', 125],
  ['2027-03-04T13:00', 'Asia/Shanghai', '2027-03-04T08:30', 'America/Los_Angeles', 690],
  ['2027-03-27T19:00', 'America/New_York', '2027-03-28T07:00', 'Europe/London', 420],
  ['2027-03-04T10:00', 'Asia/Kolkata', '2027-03-04T12:00', 'Asia/Kathmandu', 105],
])('from %s in %s to %s in %s', (depart, fromZone, arrive, toZone, minutes) => {
  expect(minutesBetween(depart, fromZone, arrive, toZone)).toBe(minutes);
});

describe('merging', () => {
  const route = { from: 'PEK', to: 'SHA' };
  const listings = [
    listing('a', 'CA1501', '08:00', '1260.00'),
    listing('b', 'ZH1501', '08:00', '1190.00'),
    listing('c', 'ZH1501', '08:00', '1300.00', { operatedBy: 'CA1501' }),
    listing('d', 'SC5501', '08:00', null, { ...route, operatedBy: 'CA' }),
    listing('e', 'MU5102', '08:00', '1200.00', route),
    listing('f', 'MU5130', '08:00', '1210.00', { from: 'PKX', to: 'PVG' }),
    listing('g', 'FM9102', '08:00', '1220.00', { ...route, operatedBy: 'MU' }),
    listing('h', 'KN2102', '08:00', '1230.00', { operatedBy: 'MU' }),
  ];

  test('joins codeshares in any order, and keeps apart flights that only leave together', () => {
    fc.assert(
      fc.property(fc.shuffledSubarray(listings, { minLength: listings.length }), (shuffled) => {
        const merged = mergeFlights(shuffled);
        expect(rowsOf(merged)).toEqual(['CA1501 bacd', 'MU5102 eg', 'MU5130 f', 'KN2102 h']);
        expect(mergeFlights(merged)).toEqual(merged);
      }),
    );
  });

  test('a quote joins its flight, also under a codeshare’s number, and cannot move it', () => {
    const [flight] = mergeFlights([quote('q', 'zh 1501', '22:00', '900.00', { stops: 2 }), ...mergeFlights(listings)]);
    expect(rowsOf([flight])).toEqual(['CA1501 qbacd']);
    expect(flight).toMatchObject({ depart: '2027-03-04T08:00', stops: 0 });
  });
});

test('what has no rate or no duration ranks last', () => {
  const flights = [
    listing('a', 'CA1', '07:00', null, { durationMinutes: 140 }),
    listing('b', 'CA2', '08:00', '1000.00', { durationMinutes: 120 }),
    listing('c', 'CA3', '09:00', '990.00'),
  ];
  expect(rowsOf(rankFlights(flights, 'price'))).toEqual(['CA3 c', 'CA2 b', 'CA1 a']);
  expect(rowsOf(rankFlights(flights, 'duration'))).toEqual(['CA2 b', 'CA1 a', 'CA3 c']);
  expect(lowestFare(flights).offer.id).toBe('c');
  expect(lowestFare(flights.slice(0, 1))).toBeUndefined();
});

describe('the fare policy', () => {
  const flights = [
    listing('too early', 'CA1', '05:59', '500.00'),
    listing('lowest', 'CA2', '10:00', '1000.00'),
    listing('with a stop', 'CA3', '08:00', '600.00', { stops: 1 }),
    listing('at the margin', 'CA4', '08:00', '1100.00'),
    listing('over the margin', 'CA5', '08:00', '1100.01'),
    listing('business', 'CA6', '08:00', '4000.00', { cabin: 'business' }),
    listing('without a rate', 'CA7', '08:00', null),
  ];

  test.each([
    ['lowest', 'lowest', '0.00', []],
    ['at the margin', 'lowest', '100.00', []],
    ['over the margin', 'lowest', '100.01', ['price']],
    ['business', 'business', '0.00', ['cabin']],
    ['without a rate', 'lowest', null, ['no_rate']],
  ])('judges the fare "%s"', (id, lowestId, aboveLowest, breaches) => {
    const verdict = judgeFare(findFare(flights, id), flights, { cabin: 'economy', marginPercent: 10 }, 'CNY');
    expect(verdict).toMatchObject({ lowest: { offer: { id: lowestId } }, aboveLowest, breaches });
  });
});
