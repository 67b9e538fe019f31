import { useQuery } from '@tanstack/react-query';
import { createElement, useEffect, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { Pending } from '@/components/pending';
import { Screen } from '@/components/ui';
import { queryClient, scriptQuery } from '@/lib/query';
import type * as Screens from './later-screens';

const SCRIPT = scriptQuery('screens', () => import('./later-screens'));
const AFTER_FIRST_SCREEN_MS = 1500;

/** Fetches them ahead, so that nobody waits for one, and a page that outlives its release still has them. */
export function useLaterScreensAhead() {
  useEffect(() => {
    const timer = setTimeout(() => void queryClient.prefetchQuery(SCRIPT), AFTER_FIRST_SCREEN_MS);
    return () => clearTimeout(timer);
  }, []);
}

/** The route of a screen that `later-screens.ts` lists. */
export const laterScreen = (name: keyof typeof Screens) =>
  function LaterScreen() {
    const { t } = useTranslation();
    const { data: screens, error, refetch } = useQuery(SCRIPT);
    if (screens) return createElement(screens[name] as ComponentType);
    return (
      <Screen title={t('common.loading')} back="/">
        {<Pending error={error} onRetry={refetch} />}
      </Screen>
    );
  };
