import { habitsOf, type Habits } from '@defray/core';
import { useRoute } from '@/lib/query';
import { recordsOf, useRecords } from '@/lib/sync';
import { useLastChoices } from './use-last-choices';

/** The user's habits as the server knows them, with what this device has yet to send. */
export function useHabits(): Habits {
  const { data } = useRoute('getHabits');
  const { typeIds } = useLastChoices();
  const unsent = recordsOf(useRecords(), 'line').map(({ state }) => state);
  return {
    typeIds: [...(data?.typeIds ?? []), ...typeIds],
    merchants: habitsOf([...unsent.reverse(), ...(data?.merchants ?? [])]).merchants,
  };
}
