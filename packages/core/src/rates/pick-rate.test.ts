import { expect, test } from 'vitest';
import { pickRate } from './pick-rate';

const TABLE = [
  { from: 'USD', to: 'CNY', date: '2026-08-31', rate: '7.1' },
  { from: 'USD', to: 'CNY', date: '2026-09-01', rate: '7.2' },
  { from: 'EUR', to: 'USD', date: '2026-09-01', rate: '1.1' },
  { from: 'EUR', to: 'CNY', date: '2026-09-01', rate: '8' },
  { from: 'EUR', to: 'JPY', date: '2026-08-20', rate: '165' },
];

test.each([
  ['direct before crossed on one day', 'USD', 'CNY', '2026-09-05', { rate: '7.2', date: '2026-09-01' }],
  ['never a later one', 'USD', 'CNY', '2026-08-31', { rate: '7.1', date: '2026-08-31' }],
  ['inverted, to 12 digits', 'CNY', 'USD', '2026-09-01', { rate: '0.138888888889' }],
  [
    'crossed, and as old as its older half',
    'JPY',
    'CNY',
    '2026-09-01',
    { rate: '0.0484848484848', date: '2026-08-20' },
  ],
])('the rate is the newest on or before the date: %s', (_, from, to, date, expected) => {
  expect(pickRate(TABLE, from, to, date)).toMatchObject(expected);
});

test('with no rate there is none, and never 1', () => {
  expect(pickRate(TABLE, 'USD', 'CNY', '2026-08-30')).toBeUndefined();
  expect(pickRate(TABLE, 'THB', 'CNY', '2026-09-01')).toBeUndefined();
});
