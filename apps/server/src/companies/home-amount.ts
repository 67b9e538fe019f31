import { refusalOfAmount, toMinor, type Minor } from '@defray/core';
import type { Caller } from '../platform/http/caller';
import { enforce, refuse } from '../platform/refused';

/** Reads a budget, a limit or another amount that is in the home currency and cannot be negative. */
export function readHomeAmount(caller: Caller, amount: string, field: string): Minor;
export function readHomeAmount(caller: Caller, amount: string | null, field: string): Minor | null;
export function readHomeAmount({ company }: Caller, amount: string | null, field: string): Minor | null {
  if (amount === null) return null;
  enforce(refusalOfAmount(amount, company.homeCurrency, field));
  const minor = toMinor(amount, company.homeCurrency);
  return minor < 0 ? refuse('amount_negative', { field }) : minor;
}
