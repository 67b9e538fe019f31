import { currencySymbol, formatMoney } from '@defray/core';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { zhCN } from 'date-fns/locale/zh-CN';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';
import { createContext, use, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

/** The day on which a moment falls on this device, such as "2027-01-06". */
export const calendarDate = (moment: Date) => format(moment, 'yyyy-MM-dd');

export const today = () => calendarDate(new Date());

/** Keeps a date or a name on one line, unless it is too long for a narrow one. */
export const unbroken = (text: string) => (text.length > 18 ? text : text.replaceAll(' ', '\u00a0'));

/** The open company's currency. Amounts in it take the short symbol. */
export const HomeCurrency = createContext('');

// `parseISO` reads a calendar date as local midnight, so that it shows as the same day in every zone.
const daysAgo = (iso: string) => differenceInCalendarDays(new Date(), parseISO(iso));
const isThisYear = (iso: string) => parseISO(iso).getFullYear() === new Date().getFullYear();

export function createFormats(t: TFunction, language: string, home: string) {
  const print = (iso: string, pattern: string) =>
    unbroken(format(parseISO(iso), pattern, { locale: language === 'zh-CN' ? zhCN : enUS }));
  const shortDate = (iso: string) => print(iso, t(isThisYear(iso) ? 'format.dayMonth' : 'format.dayMonthYear'));
  const date = (iso: string) => (isThisYear(iso) ? print(iso, t('format.weekdayDayMonth')) : shortDate(iso));
  const time = (iso: string) => print(iso, 'HH:mm');

  return {
    /** "¥2,786.40" at home, and "US$100.00" for a foreign amount. */
    money: (amount: string | number, currency = home) => formatMoney(amount, currency, { home, trim: false }),
    /** "¥500": without decimals that are all zero */
    shortMoney: (amount: string | number, currency = home) => formatMoney(amount, currency, { home, trim: true }),
    symbol: (currency = home) => currencySymbol(currency, home).trim(),
    /** "Wed, 6 Jan" */
    date,
    /** "6 Jan" */
    shortDate,
    /** "09:12" */
    time,
    /** "January 2027" */
    month: (iso: string) => print(iso, t('format.monthYear')),
    /** "Today", "Yesterday" or "Wed, 6 Jan" */
    day: (iso: string) => [t('format.today'), t('format.yesterday')][daysAgo(iso)] ?? date(iso),
    /** "18–20 Jan" */
    dateRange(from: string, to: string) {
      if (from === to) return shortDate(from);
      if (from.slice(0, 4) !== to.slice(0, 4))
        return [from, to].map((iso) => print(iso, t('format.dayMonthYear'))).join(' – ');
      if (!isThisYear(from))
        return `${print(from, t('format.otherYearRangeStart'))} – ${print(to, t('format.otherYearRangeEnd'))}`;
      if (from.slice(0, 7) !== to.slice(0, 7)) return `${shortDate(from)} – ${shortDate(to)}`;
      return `${print(from, t('format.rangeStart'))}–${print(to, t('format.rangeEnd'))}`;
    },
    /** "Today 09:12", "Thu 09:12" within a week, and "6 Jan 09:12" beyond it */
    moment(iso: string) {
      const days = daysAgo(iso);
      if (days === 0) return `${t('format.today')} ${time(iso)}`;
      return `${days > 0 && days < 7 ? print(iso, 'EEE') : shortDate(iso)} ${time(iso)}`;
    },
    /** The time since: "5 min", "3 h" or "2 days" */
    age(iso: string) {
      const minutes = Math.max(1, differenceInMinutes(new Date(), parseISO(iso)));
      const hours = Math.floor(minutes / 60);
      if (hours === 0) return t('format.minutes', { count: minutes });
      return hours < 24 ? t('format.hours', { count: hours }) : t('format.days', { count: Math.floor(hours / 24) });
    },
    list: (words: readonly string[]) => words.join(t('common.listSeparator')),
  };
}

export type Formats = ReturnType<typeof createFormats>;

/** Dates and money in the user's language. Dates come as ISO texts: a calendar date or a moment. */
export function useFormat() {
  const { t, i18n } = useTranslation();
  const home = use(HomeCurrency);
  return useMemo(() => createFormats(t, i18n.language, home), [t, i18n.language, home]);
}
