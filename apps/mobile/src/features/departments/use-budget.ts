import { minorDigits, readTypedAmount, refusalOfAmount } from '@defray/core';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useErrorText } from '@/lib/api';
import { useCompany } from '@/lib/session';

/** A budget in a form: an amount in the home currency as people type it, or nothing for no budget. */
export function useBudget() {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { homeCurrency: currency } = useCompany();

  const schema = z.string().transform((typed, context) => {
    if (typed.trim() === '') return null;
    const amount = readTypedAmount(typed, minorDigits(currency));
    const refusal =
      amount && (amount.startsWith('-') ? { code: 'amount_negative' } : refusalOfAmount(amount, currency));
    if (amount && !refusal) return amount;
    context.addIssue(refusal ? errorText(refusal) : t('departments.notAnAmount'));
    return z.NEVER;
  });

  return { schema, currency, input: { inputMode: 'decimal', placeholder: t('departments.noBudget') } as const };
}
