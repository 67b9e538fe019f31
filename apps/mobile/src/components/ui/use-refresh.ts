import { useState } from 'react';

/** Pull-to-refresh props that spin for the user's own pull, and not for a refetch in the background. */
export function useRefresh(reload: (() => unknown) | undefined) {
  const [refreshing, setRefreshing] = useState(false);
  if (!reload) return undefined;
  return {
    refreshing,
    async onRefresh() {
      setRefreshing(true);
      try {
        await reload();
      } finally {
        setRefreshing(false);
      }
    },
  };
}
