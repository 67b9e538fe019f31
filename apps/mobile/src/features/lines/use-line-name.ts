import type { ExpenseLine } from '@defray/core';
import { useTranslation } from 'react-i18next';
import { useExpenseTypes } from '@/features/chart/use-expense-types';

/** An expense goes by its merchant, or else by its type. */
export function useLineName() {
  const { t } = useTranslation();
  const { typeOf } = useExpenseTypes();
  return (line?: Pick<ExpenseLine, 'merchant' | 'typeId'>) =>
    line?.merchant || typeOf(line?.typeId)?.name || t('lines.untitled');
}
