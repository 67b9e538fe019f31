import type { ExpenseLine } from '@defray/core';
import { useRoute } from '@/lib/query';
import { useCompany } from '@/lib/session';

export type Conversion = Pick<ExpenseLine, 'rate' | 'rateDate'> & {
  /** `pending` is the server's word that it has no rate, and `unknown` that it could not be asked. */
  state: 'home' | 'found' | 'estimated' | 'loading' | 'pending' | 'unknown';
};

const CURRENT_KEPT_MS = 600_000;

/** The table's rate for an expense. `saved` still knows its own while offline. */
export function useConversion(currency: string, date: string, saved?: ExpenseLine): Conversion {
  const isHome = currency === useCompany().homeCurrency;
  const { data, error } = useRoute('getRate', { query: { from: currency, date } }, { enabled: !isHome && date !== '' });
  // Today's rates stay on the device, so that a currency converts as it is picked, and roughly even offline.
  const { data: current } = useRoute('getCurrentRates', {}, { staleTime: CURRENT_KEPT_MS });

  if (isHome) return { state: 'home', rate: '1', rateDate: date };
  if (data) return { state: data.rate ? 'found' : 'pending', rate: data.rate, rateDate: data.date };
  if (saved?.rateDate && saved.currency === currency && saved.date === date)
    return { state: 'found', rate: saved.tableRate ?? saved.rate, rateDate: saved.rateDate };

  const last = current?.items.find(({ from }) => from === currency);
  const holds = current && last && last.date <= date && date <= current.date;
  if (last && (holds || error)) return { state: holds ? 'found' : 'estimated', rate: last.rate, rateDate: last.date };
  return { state: error ? 'unknown' : 'loading', rate: null, rateDate: null };
}
