import { DOCUMENT_KINDS } from '@defray/core';
import { useLocalSearchParams } from 'expo-router';

/** The inbox's tab and filters, which live in the address. */
export function useInboxQuery() {
  const params = useLocalSearchParams<Partial<Record<'box' | 'kind' | 'flagged' | 'search', string>>>();
  return {
    box: params.box === 'history' ? 'history' : 'inbox',
    kind: DOCUMENT_KINDS.find((kind) => kind === params.kind),
    flagged: params.flagged === 'true' ? 'true' : undefined,
    search: params.search?.trim() || undefined,
  } as const;
}
