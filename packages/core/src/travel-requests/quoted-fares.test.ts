import { expect, test } from 'vitest';
import { checkAgainstQuotes } from './quoted-fares';

const TYPES = new Map([
  ['air', { icon: 'plane' }],
  ['hotel', { icon: 'bed-double' }],
]);
const FARES = [
  { flightNo: 'CA1501', homePrice: '1260' },
  { flightNo: 'MU5152', homePrice: '1000' },
];

/** Each line is its amount, its merchant and its type. Gives each one's quote and how far above that it is. */
function check(travellers: number, ...lines: [number, string?, string?][]) {
  const checks = checkAgainstQuotes(
    lines.map(([amount, merchant = '', typeId = 'air'], id) => ({
      id,
      typeId,
      merchant,
      note: '',
      homeAmount: `${amount}`,
    })),
    { fares: FARES, travellerIds: Array(travellers).fill('') },
    TYPES,
    'JPY',
  );
  return lines.map((_, id) => checks.get(id) && [checks.get(id).quoted, checks.get(id).above]);
}

test('each ticket meets the fare that fits it, in whatever order they come', () => {
  expect(check(1, [1050], [1260], [700, '', 'hotel'], [-200])).toEqual([[1000, 50], [1260, 0], undefined, undefined]);
});

test('a ticket that names its flight meets that flight’s fare, whatever its type', () => {
  expect(check(1, [1260, 'mu 5152', 'hotel'])).toEqual([[1000, 260]]);
  expect(check(1, [1260, 'MU51520', 'hotel'])).toEqual([undefined]);
  expect(check(1, [80, 'Taxi to MU5152', 'hotel'])).toEqual([undefined]);
});

test('one ticket may cover both ways, and several travellers', () => {
  expect(check(1, [2300])).toEqual([[2260, 40]]);
  expect(check(2, [4520])).toEqual([[4520, 0]]);
});

test('a seat is claimed once', () => {
  expect(check(1, [1260, 'CA1501'], [1260, 'CA1501'])).toEqual([
    [1260, 0],
    [0, 1260],
  ]);
  expect(check(1, [2520, 'CA1501'])).toEqual([[1260, 1260]]);
});
