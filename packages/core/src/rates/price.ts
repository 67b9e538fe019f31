import Big from 'big.js';
import { daysBetween } from '../calendar';
import { convert, MAX_MINOR, refusalOfAmount, toDecimal, type Minor } from '../money/money';
import type { Refusal } from '../refusals';
import type { Rate } from './contract';
import { roundRate } from './pick-rate';

const FRESH_FOR_DAYS = 7;

/** Wider than any real pair of currencies. */
const MAX_RATE = 1e8;

const isPlausible = (rate: number) => rate >= 1 / MAX_RATE && rate <= MAX_RATE;

export const refusalOfRate = ({ from, to, rate }: Omit<Rate, 'date'>): Refusal | undefined =>
  from !== to && isPlausible(Number(rate)) ? undefined : { code: 'rate_invalid', field: 'rate' };

export function refusalOfCardAmount(cardAmount: string, amount: string, homeCurrency: string): Refusal | undefined {
  if (!isPlausible(Number(cardAmount) / Number(amount))) return { code: 'card_amount_invalid', field: 'cardAmount' };
  return refusalOfAmount(cardAmount, homeCurrency, 'cardAmount');
}

export interface Price {
  rate: string | null;
  rateDate: string | null;
  tableRate: string | null;
  cardAmount: Minor | null;
  homeAmount: Minor | null;
}

const RATE_PENDING: Price = { rate: null, rateDate: null, tableRate: null, cardAmount: null, homeAmount: null };

/**
 * What an expense comes to at home. What a card was charged stands, and implies its own rate. A home amount too large
 * to add up exactly can only come of a slip, and stays pending until that is put right.
 */
export function priceAt(
  found: Pick<Rate, 'rate' | 'date'> | undefined,
  { amount, currency, cardAmount }: { amount: Minor; currency: string; cardAmount: Minor | null },
  homeCurrency: string,
): Price {
  if (cardAmount && amount && currency !== homeCurrency) {
    const rate = roundRate(Big(toDecimal(cardAmount, homeCurrency)).div(toDecimal(amount, currency)));
    return { rate, rateDate: found?.date ?? null, tableRate: found?.rate ?? null, cardAmount, homeAmount: cardAmount };
  }
  if (!found) return RATE_PENDING;
  const homeAmount = convert(amount, currency, found.rate, homeCurrency);
  if (Math.abs(homeAmount) > MAX_MINOR) return RATE_PENDING;
  return { ...RATE_PENDING, rate: found.rate, rateDate: found.date, homeAmount };
}

export const isStaleRate = (rateDate: string | null, date: string) =>
  rateDate !== null && daysBetween(rateDate, date) > FRESH_FOR_DAYS;

/** What approvers should know about how an expense was converted. */
export function rateFlagOf(line: { date: string; rateDate: string | null; cardAmount: Minor | string | null }) {
  if (line.cardAmount) return 'card_amount';
  return isStaleRate(line.rateDate, line.date) ? 'stale_rate' : undefined;
}
