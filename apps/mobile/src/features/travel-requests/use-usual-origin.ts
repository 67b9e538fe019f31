import { rememberChoice, useRecentChoices } from '@/lib/preferences';
import { useMe } from '@/lib/session';

/** Most people leave from the same city every time. */
export function useUsualOrigin() {
  const list = `trip-origin ${useMe().id}`;
  const [origin = ''] = useRecentChoices(list);
  return { origin, remember: (place: string) => rememberChoice(list, place) };
}
