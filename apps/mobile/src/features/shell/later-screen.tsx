import { useQuery } from '@tanstack/react-query';
import { createElement, useEffect, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { Pending } from '@/components/pending';
import { Screen } from '@/components/ui';
import { queryClient, scriptQuery } from '@/lib/query';
import type * as Screens from './later-screens';

const SCRIPT = scriptQuery('screens', () => import('./later-screens'));

/** Fetches them ahead, so that nobody waits for one, and a page that outlives its release still has them. */
export function useLaterScreensAhead() {
  useEffect(() => void queryClient.prefetchQuery(SCRIPT), []);
}

export const useLaterScreens = () => useQuery(SCRIPT);

/** The route of a screen that `later-screens.ts` lists. */
export const laterScreen = (name: keyof typeof Screens) =>
  function LaterScreen() {
    const { t } = useTranslation();
    const { data: screens, error, refetch } = useLaterScreens();
    if (screens) return createElement(screens[name] as ComponentType);
    return (
      <Screen title={t('common.loading')} back="/">
        {<Pending error={error} onRetry={refetch} />}
      </Screen>
    );
  };
