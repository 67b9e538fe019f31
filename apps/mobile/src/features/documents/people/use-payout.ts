import { refusalOfPayMethod, type DocumentRow } from '@defray/core';
import { useTranslation } from 'react-i18next';
import { useAll } from '@/lib/query';
import type { DraftPayee } from '@/lib/sync';
import { maskedAccount } from '../account-text';

export const useAccountsOf = (userId: string) => useAll('listBankAccounts', { query: { userId } });

/** How a draft will be paid. `savedBank` is the account on the server's copy of it. */
export function usePayout(
  payeeId: string,
  { payMethod, payeeAccount }: Omit<DraftPayee, 'payeeId'>,
  savedBank?: DocumentRow['payeeBank'],
) {
  const { t } = useTranslation();
  const accounts = useAccountsOf(payeeId);
  const isCash = payMethod === 'cash';

  const typed = !isCash && payeeAccount === undefined && savedBank?.typedById ? savedBank : undefined;
  const chosen = accounts.data?.find(({ id, isDefault }) => (payeeAccount ? id === payeeAccount.accountId : isDefault));
  const saved = isCash || typed ? undefined : chosen;
  const bank = typed ?? saved;
  const withoutBank = isCash ? 'cash' : accounts.data ? 'none' : 'transfer';

  return {
    payeeId,
    accounts,
    isCash,
    typed,
    saved,
    bank,
    text: bank ? maskedAccount(bank) : t(`people.payout.${withoutBank}`),
    refusal: accounts.data && refusalOfPayMethod(payMethod, bank !== undefined),
  };
}

export type Payout = ReturnType<typeof usePayout>;
