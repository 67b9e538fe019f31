import {
  DEFAULT_FARE_POLICY,
  freezeChoice,
  withQuotes,
  type FlightQuery,
  type FlightSearch,
  type Quote,
} from '@defray/core';
import { useMemo } from 'react';
import { refusalOf, useOnline, type ApiError } from '@/lib/api';
import { useRoute } from '@/lib/query';
import { useCompany } from '@/lib/session';

/** Why the sources add nothing to the comparison. */
export type Lack = 'offline' | 'noAirport' | 'noSources' | 'noFlights';

function lackOf(search: FlightSearch | undefined, error: ApiError | null, online: boolean): Lack | undefined {
  if (['place_unknown', 'fare_same_place'].includes(refusalOf(error)?.code ?? '')) return 'noAirport';
  if (error || !online) return 'offline';
  if (!search || search.items.length > 0) return undefined;
  if (search.sources.length === 0) return 'noSources';
  // A source that did not answer may well have flights.
  return search.sources.every(({ status }) => status === 'answered') ? 'noFlights' : 'offline';
}

/** A day's flights, with the traveller's quotes among them. Prices that could not be refreshed are never shown. */
export function useFares(query: FlightQuery, quotes: Quote[]) {
  const online = useOnline();
  const { homeCurrency } = useCompany();
  const policy = useRoute('getFarePolicy').data ?? DEFAULT_FARE_POLICY;
  const { data, error, refetch } = useRoute('searchFlights', { query });
  const search = online && !error ? data : undefined;
  const lack = lackOf(search, error, online);
  const { date } = query;
  const { items, sources } = useMemo(() => withQuotes(search, { date, quotes }), [search, date, quotes]);

  return {
    items,
    sources,
    policy,
    lack,
    isLoading: !search && !lack,
    refetch,
    /** The choice as the server will freeze it. */
    choose: (offerId: string, among = quotes) =>
      freezeChoice(offerId, among === quotes ? { items, sources } : withQuotes(search, { date, quotes: among }), {
        policy,
        homeCurrency,
        now: new Date(),
      }),
  };
}
