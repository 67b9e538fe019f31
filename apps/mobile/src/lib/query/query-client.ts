import type { Company } from '@defray/core';
import { hashKey, QueryCache, QueryClient, type Query } from '@tanstack/react-query';
import { debounce, isEqual, isPlainObject } from 'es-toolkit';
import { switchCompany, useSession } from '../session';
import { entityOf, queryKey, type ChangeName } from './routes';
import { ALSO_STALE } from './staleness';

const COMPANIES = hashKey(queryKey(undefined, 'listCompanies', {}, 'all'));

/** Roles and settings follow the server, and a member who was removed is taken out of the company. */
function followCompany(companies: Company[]) {
  const { company } = useSession.getState();
  const current = companies.find(({ id }) => id === company?.id) ?? null;
  if (company && !current) useSession.setState({ company: null, removedFrom: company.name });
  else if (!isEqual(current, company)) switchCompany(current);
}

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    onSuccess: (data, { queryHash }) => queryHash === COMPANIES && followCompany(data as Company[]),
  }),
  defaultOptions: {
    // Nothing pauses while offline: a call fails at once, so that its screen can say why.
    queries: { networkMode: 'always', refetchOnReconnect: 'always', retry: false, staleTime: 1000, gcTime: Infinity },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

function keyOfReply(companyId: string | undefined, name: ChangeName, reply: unknown) {
  if (!isPlainObject(reply)) return undefined;
  const request = { params: { id: reply.id } };
  if ('timeline' in reply) return queryKey(companyId, 'getDocument', request);
  return entityOf(name) === 'lines' ? queryKey(companyId, 'getLine', request) : undefined;
}

// A device that comes back online may send hundreds of expenses in a row, and they share one refresh.
const refreshAfterLast = debounce(
  () =>
    queryClient.refetchQueries(
      { type: 'active', predicate: ({ state }) => state.isInvalidated },
      { cancelRefetch: false },
    ),
  300,
);

/** Puts a change's reply into the cache, and starts to read again whatever the change has made stale. */
export async function noteChange(companyId: string | undefined, name: ChangeName, reply?: unknown) {
  const entity = entityOf(name);
  const entities: unknown[] = [entity, ...(ALSO_STALE[entity] ?? [])];
  const isStale = ({ queryKey: [owner, read] }: Query) => (owner ?? companyId) === companyId && entities.includes(read);

  // A read that began before the change would bring the old state back.
  await queryClient.cancelQueries({ predicate: isStale });
  const key = keyOfReply(companyId, name, reply);
  if (key) queryClient.setQueryData(key, reply);
  if (entity === 'companies' && isPlainObject(reply) && reply.id === useSession.getState().company?.id)
    switchCompany(reply as Company);

  const fresh = key && hashKey(key);
  const comesInRuns = name === 'saveLine';
  void queryClient.invalidateQueries({
    predicate: (query) => isStale(query) && query.queryHash !== fresh,
    refetchType: comesInRuns ? 'none' : 'active',
  });
  if (comesInRuns) refreshAfterLast();
}
