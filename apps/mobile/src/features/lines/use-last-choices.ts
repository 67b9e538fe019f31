import type { ExpenseLine } from '@defray/core';
import { rememberChoice, useRecentChoices } from '@/lib/preferences';
import { useCompany } from '@/lib/session';

/** The types and currencies of the latest expenses, newest first. */
export function useLastChoices() {
  const { id } = useCompany();
  const lists = { types: `expense-types ${id}`, currencies: `currencies ${id}` };
  return {
    lists,
    typeIds: useRecentChoices(lists.types),
    currencies: useRecentChoices(lists.currencies),
    remember({ typeId, currency }: ExpenseLine) {
      if (typeId) rememberChoice(lists.types, typeId);
      rememberChoice(lists.currencies, currency);
    },
  };
}
