import { useErrorText } from '@/lib/api';

type Pages<Item> = {
  data?: Item[];
  error: unknown;
  refetch: () => unknown;
  loadMore: () => void;
  isFetchingNextPage: boolean;
};

/** The props of a `List` that shows what `usePages` loads. */
export function usePagedList<Item extends { id: string }>({
  data,
  error,
  refetch,
  loadMore,
  isFetchingNextPage,
}: Pages<Item>) {
  const errorText = useErrorText();
  return {
    items: data,
    keyOf: ({ id }: Item) => id,
    error: error ? errorText(error) : undefined,
    onRefresh: refetch,
    onEndReached: loadMore,
    loadingMore: isFetchingNextPage,
  };
}
