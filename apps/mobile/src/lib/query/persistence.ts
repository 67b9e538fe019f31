import { maskedAccountNumber } from '@defray/core';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData } from '@tanstack/react-query';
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

/** A list starts from its top again, so the pages that were scrolled to are not kept. */
export function firstPageOf(data: unknown) {
  const { pages, pageParams } = data as InfiniteData<unknown>;
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}

type KeptQuery = PersistedClient['clientState']['queries'][number];

// The cache is written twice a second while one types or scrolls, and little of it has changed by then.
const texts = new WeakMap<KeptQuery['state'], string>();

function textOf(query: KeptQuery) {
  const data = query.queryKey.includes('pages') ? firstPageOf(query.state.data) : query.state.data;
  const state = { ...query.state, data, status: 'success', error: null, fetchFailureReason: null };
  const text = texts.get(query.state) ?? JSON.stringify({ ...query, state }, withoutAccountNumbers);
  texts.set(query.state, text);
  return text;
}

/** Keeps the latest answers, also those whose last refresh failed: they are what the app shows offline. */
function serialize({ clientState, ...cache }: PersistedClient) {
  const latest = orderBy(clientState.queries, [({ state }) => state.dataUpdatedAt], ['desc']).slice(0, MAX_QUERIES);
  return [JSON.stringify(cache), ...latest.map(textOf)].join('\n');
}

function deserialize(text: string) {
  const [cache, ...queries] = text.split('\n').map((line) => JSON.parse(line) as object);
  return { ...cache, clientState: { mutations: [], queries } } as unknown as PersistedClient;
}

export const persistOptions = {
  persister: createAsyncStoragePersister({
    storage: cacheStorage,
    key: 'queries',
    serialize,
    deserialize,
    throttleTime: 500,
  }),
  // Another release may expect other fields, and all of this can be read again.
  buster: `${FORMAT}/${Constants.expoConfig?.version}`,
  maxAge: Infinity,
  dehydrateOptions: { shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && !meta?.fleeting },
} satisfies Omit<PersistQueryClientOptions, 'queryClient'>;
