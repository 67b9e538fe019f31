import type { PayMethod } from '@defray/core';
import { rememberChoice, useRecentChoices } from '@/lib/preferences';
import { useCompany } from '@/lib/session';
import { useAccountsOf } from './use-payout';

/** Cash is never assumed, but someone with no account who was paid in cash last time is not asked again. */
export function useUsualPayMethod(payeeId: string) {
  const list = `pay-method ${useCompany().id} ${payeeId}`;
  const [last] = useRecentChoices(list);
  const hasNoAccount = useAccountsOf(payeeId).data?.length === 0;
  const payMethod: PayMethod = last === 'cash' && hasNoAccount ? 'cash' : 'transfer';
  return { payMethod, remember: (chosen: PayMethod) => rememberChoice(list, chosen) };
}
