import { router, useNavigation } from 'expo-router';
import { useCallback } from 'react';

/** Returns a function that leaves the current screen for the detail screen of `documentId`. */
export function useReturnToDocument(documentId: string) {
  const navigation = useNavigation();
  return useCallback(() => {
    const detailRoute = navigation.getState()?.routes.findLast(({ name }) => name === 'documents/[id]');
    const detailParams: { id?: string } | undefined = detailRoute?.params;
    // `dismissTo` ignores the id, so it would take over the screen of another document, such as a claim's trip.
    if (detailParams?.id === documentId) router.dismissTo(`/documents/${documentId}`);
    else router.replace(`/documents/${documentId}`);
  }, [documentId, navigation]);
}
