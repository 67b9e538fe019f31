import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sumOf, toDecimal, toMinor } from '../money/money';
import { allocate, allocationTotals, refusalOfAllocation } from './allocate';
import { entriesByWeight, partsOf, refusalOfSplit, rescaled, switched } from './split-entries';

const FALLBACK = { departmentId: 'home', projectId: null };
const targets = (count) =>
  Array.from({ length: count }, (_, at) => ({ targetType: at % 2 ? 'project' : 'dept', targetId: `t${at}` }));
const ratios = (...values) =>
  targets(values.length).map((each, at) => ({ ...each, ratio: `${values[at]}`, amount: '0' }));
const amounts = (...values) =>
  targets(values.length).map((each, at) => ({ ...each, ratio: null, amount: `${values[at]}` }));
const linesOf = (sizes, splitOf = () => []) =>
  sizes.map((homeAmount, at) => ({ id: `l${at}`, homeAmount, allocations: splitOf(homeAmount) }));

const currencies = fc.constantFrom('JPY', 'CNY', 'KWD');
const weights = fc.array(fc.nat(50), { minLength: 1, maxLength: 8 }).filter((all) => sumOf(all) > 0);
const sizes = fc.oneof(fc.integer({ min: -5, max: 9 }), fc.integer({ min: -1e6, max: 1e11 })).filter(Boolean);
const claims = fc.array(sizes, { minLength: 1, maxLength: 12 }).filter((all) => sumOf(all) > 0);
const entriesFor = (total, parts, currency, byAmount) =>
  entriesByWeight(targets(parts.length), parts, byAmount ? { total, currency } : undefined);

test('C5: ratio shares round half up, never above what is left, and the last takes the remainder', () => {
  expect(partsOf(103, ratios(25, 25, 25, 25), 'JPY')).toEqual([26, 26, 26, 25]);
  expect(partsOf(2, ratios(25, 25, 25, 25), 'JPY')).toEqual([1, 1, 0, 0]);
  expect(partsOf(-103, ratios(25, 25, 25, 25), 'JPY')).toEqual([-26, -26, -26, -25]);
  expect(partsOf(100, ratios(33.33, 33.33, 33.33, 0), 'JPY')).toEqual([33, 33, 34, 0]);
});

test.each([
  [ratios(60, 30), 'allocation_ratio_total'],
  [ratios(33.33, 33.33, 33.33), undefined],
  [ratios(50.005, 50.005), undefined],
  [ratios(50.01, 50.001), 'allocation_ratio_total'],
  [ratios(120, -20), 'allocation_negative'],
  [amounts(600, 399.99), 'allocation_short'],
  [amounts(600, 400.01), 'allocation_over'],
  [amounts(1200, -200), 'allocation_negative'],
])('a split of 1,000 is checked (%#)', (entries, code) => {
  expect(refusalOfSplit(100_000, entries, 'CNY')?.code).toBe(code);
});

test('a refund’s amounts may be entered with or without their sign', () => {
  for (const entries of [amounts(60, 40), amounts(-60, -40)]) expect(partsOf(-100, entries, 'JPY')).toEqual([-60, -40]);
});

test('a whole-claim split keeps every line’s total and every target’s total exact', () => {
  fc.assert(
    fc.property(claims, weights, currencies, fc.boolean(), (all, parts, currency, byAmount) => {
      const allocations = entriesFor(sumOf(all), parts, currency, byAmount);
      const claim = { allocationMode: null, allocations, lines: linesOf(all) };
      expect(refusalOfAllocation(claim, currency, () => true)).toBeUndefined();

      const split = allocate(claim, FALLBACK, currency);
      for (const { line, portions } of split) {
        expect(sumOf(portions.map(({ amount }) => amount))).toBe(line.homeAmount);
        for (const { amount } of portions) expect(Math.sign(amount)).toBe(Math.sign(line.homeAmount));
      }
      for (const { targetId, amount } of allocationTotals(claim, FALLBACK, currency)) {
        const borne = split.flatMap(({ portions }) =>
          portions.filter((p) => (p.departmentId ?? p.projectId) === targetId),
        );
        expect(toDecimal(sumOf(borne.map((portion) => portion.amount)), currency)).toBe(amount);
      }
    }),
    { numRuns: 500 },
  );
});

test('per line, shares sum to their line and targets to the claim', () => {
  fc.assert(
    fc.property(claims, weights, currencies, fc.boolean(), (all, parts, currency, byAmount) => {
      const lines = linesOf(all, (size) => (size % 3 ? entriesFor(size, parts, currency, byAmount) : []));
      const claim = { allocationMode: 'perLine', allocations: ratios(100), lines };
      expect(refusalOfAllocation(claim, currency, () => true)).toBeUndefined();
      for (const { line, portions } of allocate(claim, FALLBACK, currency))
        expect(sumOf(portions.map(({ amount }) => amount))).toBe(line.homeAmount);
      const totals = allocationTotals(claim, FALLBACK, currency);
      expect(sumOf(totals.map(({ amount }) => toMinor(amount, currency)))).toBe(sumOf(all));
    }),
    { numRuns: 300 },
  );
});

test('lowering a total rescales its amounts exactly, and raises none', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1e9 }), fc.nat(1e9), weights, currencies, (total, cut, parts, currency) => {
      const lowered = cut % total;
      const before = entriesFor(total, parts, currency, true);
      const after = rescaled(lowered, before, currency);
      expect(refusalOfSplit(lowered, after, currency)).toBeUndefined();
      after.forEach(({ amount }, at) => expect(Number(amount)).toBeLessThanOrEqual(Number(before[at].amount)));
    }),
  );
});

test('switching between ratios and amounts moves no cent', () => {
  fc.assert(
    fc.property(sizes, weights, currencies, fc.boolean(), (total, parts, currency, byAmount) => {
      const entries = entriesFor(total, parts, currency, byAmount);
      const other = switched(total, entries, currency);
      expect(other[0].ratio === null).toBe(!byAmount);
      expect(refusalOfSplit(total, other, currency)).toBeUndefined();
      expect(partsOf(total, other, currency)).toEqual(partsOf(total, entries, currency));
    }),
    { numRuns: 500 },
  );
});
