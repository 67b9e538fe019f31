import Big from 'big.js';
import type { Refusal } from '../refusals';
import { minorDigits } from './currency';

/** A whole number of a currency's smallest unit. */
export type Minor = number;

/** A thousand such amounts still add up to a safe integer. */
export const MAX_MINOR: Minor = 9_000_000_000_000;

const unitOf = (currency: string) => 10 ** minorDigits(currency);

// Adding 0 turns -0 into 0.
const rounded = (value: Big): Minor => value.round(0, Big.roundHalfUp).toNumber() + 0;

export function refusalOfAmount(amount: string, currency: string, field = 'amount'): Refusal | undefined {
  const minor = Big(amount).times(unitOf(currency));
  if (minor.abs().gt(MAX_MINOR)) return { code: 'amount_too_large', field };
  if (!minor.mod(1).eq(0))
    return { code: 'amount_precision', field, params: { currency, digits: minorDigits(currency) } };
  return undefined;
}

/** Rounds half away from zero. Input that must not be rounded goes through `refusalOfAmount` first. */
export const toMinor = (amount: string, currency: string): Minor => rounded(Big(amount).times(unitOf(currency)));

export function toDecimal(minor: Minor, currency: string): string;
export function toDecimal(minor: Minor | null, currency: string): string | null;
export function toDecimal(minor: Minor | null, currency: string): string | null {
  if (minor === null) return null;
  if (!Number.isSafeInteger(minor)) throw new RangeError(`${minor} is not a whole number of minor units`);
  const digits = minorDigits(currency);
  return Big(`${minor}e-${digits}`).toFixed(digits);
}

/** `rate` is the units of `to` that one unit of `from` buys. */
export const convert = (minor: Minor, from: string, rate: string, to: string): Minor =>
  rounded(Big(toDecimal(minor, from)).times(rate).times(unitOf(to)));

export const sumOf = (amounts: readonly Minor[]): Minor => amounts.reduce((sum, amount) => sum + amount, 0);
