import Big from 'big.js';
import { refusalOfAmount, sumOf, toDecimal, toMinor, type Minor } from '../money/money';
import { splitBy } from '../money/split';
import type { Refusal } from '../refusals';
import type { Allocation, Target } from './contract';

type Entries = readonly Allocation[];

const RATIO_TOLERANCE = '0.01';
// Fine enough for a third of 9,000.00 to come out as 3,000.00.
const RATIO_STEPS = 10_000;

export const isByRatio = (entries: Entries) => entries[0]?.ratio !== null;

/** The percentage that no target has yet. Negative if they have too much. */
export const ratioLeft = (entries: Entries) =>
  entries.reduce((left, { ratio }) => left.minus(ratio ?? 0), Big(100)).toFixed();

const ratiosAddUp = (entries: Entries) => Big(ratioLeft(entries)).abs().lte(RATIO_TOLERANCE);

/** A refund splits by its size, so its amounts may be entered with or without their sign. */
const sizesOf = (total: Minor, entries: Entries, currency: string) =>
  entries.map(({ amount }) => toMinor(amount, currency)).map((size) => (total < 0 ? Math.abs(size) : size));

/** The same as `ratioLeft`, for amounts. */
export const amountLeft = (total: Minor, entries: Entries, currency: string): Minor =>
  Math.abs(total) - sumOf(sizesOf(total, entries, currency));

/** Each target's part of `total`: never above what is left, and the last takes what rounding leaves over. */
export function partsOf(total: Minor, entries: Entries, currency: string): Minor[] {
  let left = Math.abs(total);
  const wanted = isByRatio(entries)
    ? entries.map(({ ratio }) => Big(left).times(`${ratio}e-2`).round(0, Big.roundHalfUp).toNumber())
    : sizesOf(total, entries, currency);
  const last = ratiosAddUp(entries) ? entries.map(({ ratio }) => Number(ratio) > 0).lastIndexOf(true) : -1;
  return wanted.map((size, index) => {
    const part = index === last ? left : Math.max(Math.min(size, left), 0);
    left -= part;
    return Math.sign(total) * part + 0;
  });
}

/** The entries as a form shows them: typed amounts as they are, and ratios with what they come to. */
export function withAmounts(total: Minor, entries: Entries, currency: string): Allocation[] {
  const amounts = isByRatio(entries)
    ? partsOf(total, entries, currency)
    : entries.map(({ amount }) => toMinor(amount, currency));
  return entries.map((entry, index) => ({ ...entry, amount: toDecimal(amounts[index] ?? 0, currency) }));
}

/** What stops entries from being saved at all. */
export const refusalOfEntries = (entries: Entries, currency: string) =>
  entries.map(({ amount }) => refusalOfAmount(amount, currency, 'allocations')).find(Boolean);

/** What blocks submitting. No entries at all is no fault: the cost then goes to the default. */
export function refusalOfSplit(total: Minor, entries: Entries, currency: string): Refusal | undefined {
  const field = 'allocations';
  if (entries.length === 0) return undefined;
  const values = isByRatio(entries) ? entries.map(({ ratio }) => Number(ratio)) : sizesOf(total, entries, currency);
  if (values.some((value) => value < 0)) return { code: 'allocation_negative', field };
  if (isByRatio(entries)) return ratiosAddUp(entries) ? undefined : { code: 'allocation_ratio_total', field };

  const left = amountLeft(total, entries, currency);
  const params = { amount: toDecimal(Math.abs(left), currency) };
  return left === 0 ? undefined : { code: left > 0 ? 'allocation_short' : 'allocation_over', field, params };
}

/** Entries that give each target its weight's part, as ratios or, given the `whole`, as amounts. */
export function entriesByWeight(
  targets: readonly Target[],
  weights: readonly number[],
  whole?: { total: Minor; currency: string },
): Allocation[] {
  const parts = splitBy(whole?.total ?? 100 * RATIO_STEPS, weights);
  return targets.map(({ targetType, targetId }, index) => {
    const part = parts[index] ?? 0;
    return whole
      ? { targetType, targetId, ratio: null, amount: toDecimal(part, whole.currency) }
      : { targetType, targetId, ratio: Big(part).div(RATIO_STEPS).toFixed(), amount: '0' };
  });
}

/** Entered amounts keep their proportions when their total is lowered. Ratios need no change. */
export function rescaled(total: Minor, entries: Allocation[], currency: string): Allocation[] {
  if (isByRatio(entries) || amountLeft(total, entries, currency) === 0) return entries;
  const weights = entries.map(({ amount }) => Math.abs(toMinor(amount, currency)));
  return entriesByWeight(entries, weights, { total, currency });
}

/** The same split, entered the other way. One that is incomplete stays as incomplete. */
export function switched(total: Minor, entries: Entries, currency: string): Allocation[] {
  if (isByRatio(entries))
    return withAmounts(Math.abs(total), entries, currency).map((entry) => ({ ...entry, ratio: null }));

  // Two decimal places where they lead back to the same amounts, and otherwise as many as that takes.
  const sizes = sizesOf(total, entries, currency);
  const inPlaces = (places: number) =>
    entries.map((entry, index) => {
      const ratio = total === 0 ? Big(0) : Big(`${sizes[index]}e2`).div(Math.abs(total));
      return { ...entry, ratio: ratio.round(places).toFixed() };
    });
  const short = inPlaces(2);
  const holds = ratiosAddUp(short) && partsOf(Math.abs(total), short, currency).join() === sizes.join();
  return holds || amountLeft(total, entries, currency) !== 0
    ? short
    : inPlaces(Math.max(String(Math.abs(total)).length - 1, 4));
}

/** A split that holds in any currency. While its total is unknown, its amounts are taken to be the whole. */
export function inRatios(total: Minor, entries: Allocation[], currency: string): Allocation[] {
  if (isByRatio(entries)) return entries;
  if (total === 0) return entriesByWeight(entries, sizesOf(total, entries, currency).map(Math.abs));
  return switched(total, entries, currency).map((entry) => ({ ...entry, amount: '0' }));
}
