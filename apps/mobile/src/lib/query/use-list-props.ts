import { useErrorText } from '../api';

type Source<Data> = {
  data?: Data;
  error: unknown;
  refetch: () => unknown;
  restart?: () => unknown;
  loadMore?: () => void;
  isFetchingNextPage?: boolean;
};

/** The props of a `List` that shows what `useAll`, `usePages` or `useRoute` loads. */
export function useListProps<Data>({ data, error, refetch, restart, loadMore, isFetchingNextPage }: Source<Data>) {
  const errorText = useErrorText();
  return {
    items: data,
    error: error ? errorText(error) : undefined,
    onRefresh: restart ?? refetch,
    onEndReached: loadMore,
    loadingMore: isFetchingNextPage,
  };
}
