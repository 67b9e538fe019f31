import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useErrorText } from '@/lib/api';
import { useCompany } from '@/lib/session';
import { readAmount } from '@/lib/typed-amount';

/** A budget, limit or threshold in a form: an amount in the home currency as people type it, or nothing. */
export function useOptionalAmount() {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { homeCurrency: currency } = useCompany();

  const schema = z.string().transform((typed, context) => {
    if (typed.trim() === '') return null;
    const { amount, refusal } = readAmount(typed, currency);
    if (refusal)
      context.addIssue(refusal.code === 'amount_required' ? t('departments.notAnAmount') : errorText(refusal));
    return amount ?? z.NEVER;
  });

  return { schema, currency, input: { inputMode: 'decimal', placeholder: t('departments.noBudget') } as const };
}
