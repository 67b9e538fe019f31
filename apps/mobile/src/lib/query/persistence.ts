import { maskedAccountNumber } from '@defray/core';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistedClient, PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import { isPlainObject, orderBy } from 'es-toolkit';
import Constants from 'expo-constants';
import { cacheStorage } from './cache-storage';

const FORMAT = 1;
const MAX_QUERIES = 300;

function withoutAccountNumbers(_key: string, value: unknown) {
  if (!isPlainObject(value)) return value;
  if ('last4' in value && 'number' in value) return { ...value, number: null };
  if (typeof value.payeeAccount !== 'string') return value;
  return { ...value, payeeAccount: maskedAccountNumber(value.payeeAccount.slice(-4)) };
}

/** Keeps the latest answers, also those whose last refresh failed: they are what the app shows offline. */
function serialize({ clientState, ...cache }: PersistedClient) {
  const queries = orderBy(clientState.queries, [({ state }) => state.dataUpdatedAt], ['desc'])
    .slice(0, MAX_QUERIES)
    .map((query) => ({
      ...query,
      state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
    }));
  return JSON.stringify({ ...cache, clientState: { mutations: [], queries } }, withoutAccountNumbers);
}

export const persistOptions = {
  persister: createAsyncStoragePersister({ storage: cacheStorage, key: 'queries', serialize, throttleTime: 500 }),
  // Another release may expect other fields, and all of this can be read again.
  buster: `${FORMAT}/${Constants.expoConfig?.version}`,
  maxAge: Infinity,
  dehydrateOptions: { shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && !meta?.fleeting },
} satisfies Omit<PersistQueryClientOptions, 'queryClient'>;
