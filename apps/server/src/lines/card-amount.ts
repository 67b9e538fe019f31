import { refusalOfCardAmount, toMinor, type ExpenseLine, type Minor } from '@defray/core';
import type { Caller } from '../platform/http/caller';
import { enforce, refuse } from '../platform/refused';

/** One that was accepted before the company switched card amounts off may stay as it is. */
export function readCardAmount(
  { company }: Caller,
  { cardAmount, amount, currency }: Pick<ExpenseLine, 'cardAmount' | 'amount' | 'currency'>,
  accepted: Minor | null | undefined,
): Minor | null {
  if (cardAmount === null || currency === company.homeCurrency) return null;
  enforce(refusalOfCardAmount(cardAmount, amount, company.homeCurrency));
  const charged = toMinor(cardAmount, company.homeCurrency);
  return company.cardAmounts || charged === accepted ? charged : refuse('card_amount_off', { field: 'cardAmount' });
}
