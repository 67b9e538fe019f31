import type { ExpenseLine } from '@defray/core';
import { useTranslation } from 'react-i18next';
import { useExpenseTypes } from '@/features/chart/use-expense-types';
import { useFormat } from '@/lib/format';

/** By how much an expense is over its standard, and the reason given. */
export function useExcessText() {
  const { t } = useTranslation();
  const format = useFormat();
  const { typeOf } = useExpenseTypes();
  return ({ typeId, merchant, overBy, overReason: reason }: ExpenseLine): string => {
    const expense = typeOf(typeId)?.name ?? merchant;
    const text = t('documents.notices.overStandard', { expense, amount: format.money(overBy ?? 0) });
    return reason ? t('documents.notices.withReason', { text, reason }) : text;
  };
}
