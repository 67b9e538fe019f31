import type { ExpenseLine } from '@defray/core';
import { orderBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useAll } from '@/lib/query';
import { useCompany } from '@/lib/session';
import { cachedDocument, linesOf, recordsOf, useRecords } from '@/lib/sync';
import { layOver } from './device-lines';

/** The unfiled expenses, those on drafts that are still on the device, and `filed`, each in its latest state. */
export function useKnownLines(filed?: readonly ExpenseLine[]) {
  const { id: companyId } = useCompany();
  const records = useRecords();
  const { data, error, refetch } = useAll('listLines');

  const linesById = useMemo(() => {
    const onDrafts = recordsOf(records, 'claim').flatMap(({ id }) => linesOf(cachedDocument(companyId, id)));
    return layOver([...(data ?? []), ...onDrafts, ...(filed ?? [])], records);
  }, [data, filed, records, companyId]);

  return { linesById, isLoading: !data && !error, error: data ? null : error, refetch };
}

/** The expenses on no claim that the user owns, recorded or may claim as a delegate, newest first. */
export function useUnfiledLines() {
  const { linesById, ...query } = useKnownLines();
  const lines = useMemo(() => {
    const unfiled = [...linesById.values()].filter(({ claimId }) => claimId === null);
    return orderBy(unfiled, ['date', ({ localOnly = false }) => localOnly], ['desc', 'desc']);
  }, [linesById]);
  return { lines, ...query };
}
