import { minorDigits, spansDays, type CustomValue, type ExpenseLine, type ExpenseType } from '@defray/core';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useDirectory } from '@/features/members/use-directory';
import { useFormat } from '@/lib/format';
import { useCompany } from '@/lib/session';

/** Words for a type's terms, and for what they add to an expense. */
export function useTypeText() {
  const { t } = useTranslation();
  const format = useFormat();
  const { nameOf } = useDirectory();
  const { homeCurrency } = useCompany();

  /** "¥1.20 per km". A rate may be finer than the currency's smallest unit. */
  function rateText({ unitRate, unit }: Pick<ExpenseType, 'unitRate' | 'unit'>) {
    if (unitRate === null) return t('chart.terms.noRate');
    const isFine = (unitRate.split('.')[1]?.length ?? 0) > minorDigits(homeCurrency);
    return t('chart.terms.rate', { rate: isFine ? format.symbol() + unitRate : format.shortMoney(unitRate), unit });
  }

  /** "¥500 a night". An expense over several days meets either limit once for each. */
  function limitText(type: ExpenseType | undefined, per: 'item' | 'day', limit: string) {
    const span = type?.entry === 'nights' ? 'night' : 'day';
    return t(`chart.terms.${spansDays(type) ? span : per}`, { limit: format.shortMoney(limit) });
  }

  return {
    rateText,
    limitText,
    termsOf: (type: ExpenseType) =>
      compact([
        type.entry === 'quantity' && rateText(type),
        type.perItemLimit && limitText(type, 'item', type.perItemLimit),
        type.perDayLimit && limitText(type, 'day', type.perDayLimit),
      ]).join(' · '),

    /** "120 × ¥1.20 per km" or "3 nights" */
    measureOf(line: ExpenseLine, type: ExpenseType | undefined) {
      if (line.quantity !== null) return `${line.quantity} × ${rateText(line)}`;
      if (line.days === 1) return undefined;
      return t(type?.entry === 'nights' ? 'lines.nightCount' : 'lines.dayCount', { count: line.days });
    },

    valueText({ kind, value }: CustomValue) {
      if (kind === 'members') return format.list(value.map((userId) => nameOf(userId)));
      return kind === 'date' ? format.date(value) : value;
    },
  };
}
