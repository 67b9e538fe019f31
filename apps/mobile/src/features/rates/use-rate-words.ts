import { convert, isStaleRate, toDecimal, toMinor, type ExpenseLine } from '@defray/core';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/lib/format';
import { useCompany } from '@/lib/session';
import { percentFrom, rateText } from './rate-text';

/** How an expense was converted, for those who check it. */
export function useRateWords() {
  const { t } = useTranslation();
  const { money, shortDate } = useFormat();
  const { homeCurrency } = useCompany();
  return {
    rateOf({ rate, rateDate, date, cardAmount }: ExpenseLine) {
      if (rate && cardAmount) return t('rates.card.rate', { rate: rateText(rate) });
      if (!rate || !rateDate) return t('documents.line.ratePending');
      const words = { rate, date: shortDate(rateDate) };
      return t(isStaleRate(rateDate, date) ? 'rates.staleOf' : 'documents.line.rateOf', words);
    },
    /** What the table would have made of an expense that is claimed as its card was charged. */
    byTable({ amount, currency, rate, tableRate, cardAmount }: ExpenseLine) {
      if (!cardAmount || !rate) return '';
      if (!tableRate) return t('rates.card.noTable');
      const home = convert(toMinor(amount, currency), currency, tableRate, homeCurrency);
      const percent = percentFrom(tableRate, rate);
      return t(percent < 0 ? 'rates.card.below' : 'rates.card.above', {
        amount: money(toDecimal(home, homeCurrency)),
        rate: rateText(tableRate),
        percent: Math.abs(percent).toFixed(1),
      });
    },
  };
}
