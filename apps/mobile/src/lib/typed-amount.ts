import { minorDigits, readTypedAmount, refusalOfAmount, type Refusal } from '@defray/core';

/** An amount that cannot be negative, as people type it. Nothing typed gives neither an amount nor a refusal. */
export function readAmount(typed: string, currency: string): { amount?: string; refusal?: Refusal } {
  if (typed.trim() === '') return {};
  const amount = readTypedAmount(typed, minorDigits(currency));
  if (!amount) return { refusal: { code: 'amount_required' } };
  const refusal: Refusal | undefined = amount.startsWith('-')
    ? { code: 'amount_negative' }
    : refusalOfAmount(amount, currency);
  return refusal ? { refusal } : { amount };
}
