import { daysBetween, type ExpenseLine } from '@defray/core';
import { today } from '@/lib/format';
import { rememberChoice, useRecentChoices } from '@/lib/preferences';
import { useCompany } from '@/lib/session';

const CURRENCY_KEPT_DAYS = 2;

const spentIn = (companyId: string, ownerId: string) => `spent-in ${companyId} ${ownerId}`;

/** The types and currencies of the latest expenses, newest first. */
export function useLastChoices() {
  const { id } = useCompany();
  const lists = { types: `expense-types ${id}`, currencies: `currencies ${id}` };
  return {
    lists,
    typeIds: useRecentChoices(lists.types),
    remember({ typeId, currency, ownerId }: ExpenseLine) {
      if (typeId) rememberChoice(lists.types, typeId);
      rememberChoice(lists.currencies, currency);
      rememberChoice(spentIn(id, ownerId), `${today()} ${currency}`);
    },
  };
}

/** A foreign currency stays with one person while they keep using it, so that a taxi at home is not saved in yen. */
export function useLikelyCurrency(ownerId: string) {
  const { id, homeCurrency } = useCompany();
  const [day, currency] = useRecentChoices(spentIn(id, ownerId))[0]?.split(' ') ?? [];
  return day && currency && daysBetween(day, today()) <= CURRENCY_KEPT_DAYS ? currency : homeCurrency;
}
