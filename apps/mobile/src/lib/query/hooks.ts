import type { Page, PageQuery } from '@defray/core';
import { keepPreviousData, useInfiniteQuery, useMutation, useQuery, type InfiniteData } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit';
import { useRef } from 'react';
import { isPassing, type ApiError } from '../api';
import { newId } from '../ids';
import { useSession } from '../session';
import { firstPageOf } from './persistence';
import { noteChange, queryClient } from './query-client';
import { call, queryKey } from './routes';
import type { ChangeName, Item, ListName, ReadName, Reply, Request } from './routes';

export interface ReadOptions {
  enabled?: boolean;
  staleTime?: number;
  refetchInterval?: number;
  /** Goes on showing the last answer while a changed request loads, as a search does. */
  keepPrevious?: boolean;
}

type ReadArguments<Name extends ReadName> =
  Record<never, never> extends Request<Name>
    ? [request?: Request<Name>, options?: ReadOptions]
    : [request: Request<Name>, options?: ReadOptions];

const useCompanyId = () => useSession(({ company }) => company?.id);

const settingsOf = ({ keepPrevious, ...options }: ReadOptions = {}) => ({
  ...options,
  placeholderData: keepPrevious ? keepPreviousData : undefined,
});

function readPage<Name extends ListName>(
  name: Name,
  request: { query?: unknown } = {},
  companyId?: string,
  page?: Partial<PageQuery>,
) {
  const query = { ...(request.query as object | undefined), ...page };
  return call(name, { ...request, query }, { companyId }) as Promise<Page<Item<Name>>>;
}

export function useRoute<Name extends ReadName>(name: Name, ...[request, options]: ReadArguments<Name>) {
  const companyId = useCompanyId();
  return useQuery<unknown, ApiError, Reply<Name>>({
    queryKey: queryKey(companyId, name, request),
    queryFn: () => call(name, request, { companyId }),
    ...settingsOf(options),
  });
}

/** A whole list, however many pages it has. `data` is its items. */
export function useAll<Name extends ListName>(name: Name, ...[request, options]: ReadArguments<Name>) {
  const companyId = useCompanyId();
  return useQuery<Item<Name>[], ApiError>({
    queryKey: queryKey(companyId, name, request, 'all'),
    queryFn: async () => {
      const items: Item<Name>[] = [];
      let cursor: string | undefined;
      do {
        const page = await readPage(name, request, companyId, { cursor });
        items.push(...page.items);
        cursor = page.nextCursor ?? undefined;
      } while (cursor);
      return items;
    },
    ...settingsOf(options),
  });
}

/** A list that goes stale reads its pages again one by one, so those after the first are as large as they may be. */
const LATER_PAGE_ROWS = 200;

const itemsOf = <Row>({ pages }: InfiniteData<Page<Row>>) => pages.flatMap(({ items }) => items);

/** A list that grows as it is scrolled. `data` is the items so far. */
export function usePages<Name extends ListName>(name: Name, ...[request, options]: ReadArguments<Name>) {
  const companyId = useCompanyId();
  const key = queryKey(companyId, name, request, 'pages');
  const query = useInfiniteQuery<Page<Item<Name>>, ApiError, Item<Name>[], readonly unknown[], string>({
    queryKey: key,
    queryFn: ({ pageParam }) =>
      readPage(name, request, companyId, pageParam ? { cursor: pageParam, limit: LATER_PAGE_ROWS } : {}),
    initialPageParam: '',
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: itemsOf,
    ...settingsOf(options),
  });
  const loadMore = () => {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  };
  /** For a list that shows its top, where the pages below can load again when they are reached. */
  const restart = () => {
    queryClient.setQueryData(key, (data) => data && firstPageOf(data));
    return query.refetch();
  };
  return { ...query, loadMore, restart };
}

/** A change that waits for the server's answer. It is never queued: offline, it fails with "Connect to continue". */
export function useChange<Name extends ChangeName>(name: Name) {
  const companyId = useCompanyId();
  // Until the server has said yes or no, the same request again is the same action.
  const unanswered = useRef<{ request: Request<Name>; idempotencyKey: string }>(undefined);

  return useMutation<Reply<Name>, ApiError, Request<Name>>({
    mutationFn: (request) => {
      if (!unanswered.current || !isEqual(unanswered.current.request, request))
        unanswered.current = { request, idempotencyKey: newId() };
      return call(name, request, { companyId, idempotencyKey: unanswered.current.idempotencyKey });
    },
    onSettled: async (reply, error) => {
      if (error && isPassing(error)) return;
      unanswered.current = undefined;
      // A refusal often means that the screen was out of date.
      await noteChange(companyId, name, reply);
    },
  });
}
