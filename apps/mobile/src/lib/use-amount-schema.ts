import type { Refusal } from '@defray/core';
import { z } from 'zod';
import { useErrorText } from './api';
import { useCompany } from './session';
import { readAmount } from './typed-amount';

/** An amount in the home currency as people type it. Nothing typed is "0". */
export function useAmountSchema(refusalOf?: (amount: string) => Refusal | undefined) {
  const errorText = useErrorText();
  const { homeCurrency } = useCompany();
  return z.string().transform((typed, context) => {
    const { amount = '0', refusal = refusalOf?.(amount) } = readAmount(typed, homeCurrency);
    if (refusal) context.addIssue(errorText(refusal));
    return amount;
  });
}
