import type { ExpenseLine } from '@defray/core';
import { useTranslation } from 'react-i18next';
import { useCompany } from '@/lib/session';
import type { ExpenseFormState } from './use-expense-form';

type CardAmountFieldProps = Pick<ExpenseFormState, 'form' | 'line'> & { saved?: ExpenseLine };

export function CardAmountField({ form, line, saved }: CardAmountFieldProps) {
  const { t } = useTranslation();
  const { homeCurrency: currency, cardAmounts } = useCompany();
  if (line.currency === currency || !(cardAmounts || saved?.cardAmount || line.cardAmount)) return null;
  return (
    <form.AppField name="cardAmount">
      {(field) => (
        <field.Text
          label={t('rates.card.field', { currency })}
          placeholder={t('rates.card.fieldHint')}
          inputMode="decimal"
        />
      )}
    </form.AppField>
  );
}
