import type { RouteName } from '@defray/core';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { queryClient } from './query';

/** A tab stays mounted while another is shown, so coming back to it would not read its route again. */
export function useRefreshOnReturn(route: RouteName) {
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries(
        { type: 'active', stale: true, predicate: ({ queryKey }) => queryKey.includes(route) },
        { cancelRefetch: false },
      );
    }, [route]),
  );
}
