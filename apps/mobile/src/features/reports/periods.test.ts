import { changeOf, getComparedPart, periodOf } from './periods';

test.each([
  ['month', '2027-03-31', '2027-03-01 2027-03-31', '2027-02-01 2027-02-28'],
  ['lastMonth', '2027-01-07', '2026-12-01 2026-12-31', '2026-11-01 2026-11-30'],
  ['quarter', '2027-02-10', '2027-01-01 2027-03-31', '2026-10-01 2026-11-10'],
  ['lastQuarter', '2027-01-01', '2026-10-01 2026-12-31', '2026-07-01 2026-09-30'],
  ['year', '2028-02-29', '2028-01-01 2028-12-31', '2027-01-01 2027-02-28'],
  ['lastYear', '2027-12-31', '2026-01-01 2026-12-31', '2025-01-01 2025-12-31'],
])('%s on %s is %s, compared with %s', (name, today, ...spans) => {
  const { current, previous } = periodOf({ period: name, compare: 'previous' }, today);
  expect([current, previous].map(({ from, to }) => `${from} ${to}`)).toEqual(spans);
});

test.each([
  ['previous', '2027-03-01 2027-04-30', '2027-01-01 2027-02-28'],
  ['previous', '2027-03-05 2027-03-14', '2027-02-23 2027-03-04'],
  ['year', '2029-02-01 2029-02-28', '2028-02-01 2028-02-29'],
])('the %s comparison of %s is %s', (compare, span, expected) => {
  const [from, to] = span.split(' ');
  const { previous } = periodOf({ period: 'custom', compare, from, to }, '2030-01-01');
  expect(`${previous.from} ${previous.to}`).toBe(expected);
});

test.each([
  ['2027-03-01', '2027-03-05 2027-03-20', { from: '2027-02-17', to: '2027-03-04' }],
  ['2027-03-01', '2027-03-25 2027-04-05', { from: '2027-03-13', to: '2027-03-19' }],
  ['2027-04-01', '2027-03-25 2027-04-05', { from: '2027-03-20', to: '2027-03-24' }],
  ['2027-11-01', '2027-10-01 2027-12-31', { from: '2027-07-01', to: '2027-09-30', row: '2027-08-01' }],
])('the month %s of %s is compared with %j', (month, span, expected) => {
  const [from, to] = span.split(' ');
  const { current, previous } = periodOf({ period: 'custom', compare: 'previous', from, to }, '2030-01-01');
  expect(getComparedPart(month, current, previous)).toEqual(expected);
});

test('a change is in whole percent, and there is none from nothing', () => {
  expect([changeOf('116.00', '100.00'), changeOf('94.00', '100.00')]).toEqual([16, -6]);
  expect([changeOf('5.00', '0.00'), changeOf('5.00', undefined)]).toEqual([undefined, undefined]);
});
