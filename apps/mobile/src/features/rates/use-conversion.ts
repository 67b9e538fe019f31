import type { ExpenseLine } from '@defray/core';
import { useRoute } from '@/lib/query';
import { useCompany } from '@/lib/session';

export type Conversion = Pick<ExpenseLine, 'rate' | 'rateDate'> & {
  /** `pending` is the server's word that it has no rate, and `unknown` that it could not be asked. */
  state: 'home' | 'found' | 'loading' | 'pending' | 'unknown';
};

/** The rate that the server will give an expense. `saved` still knows its own while offline. */
export function useConversion(currency: string, date: string, saved?: ExpenseLine): Conversion {
  const isHome = currency === useCompany().homeCurrency;
  const { data, error } = useRoute('getRate', { query: { from: currency, date } }, { enabled: !isHome && date !== '' });

  if (isHome) return { state: 'home', rate: '1', rateDate: date };
  if (data) return { state: data.rate ? 'found' : 'pending', rate: data.rate, rateDate: data.date };
  if (saved?.rate && saved.currency === currency && saved.date === date)
    return { state: 'found', rate: saved.rate, rateDate: saved.rateDate };
  return { state: error ? 'unknown' : 'loading', rate: null, rateDate: null };
}
