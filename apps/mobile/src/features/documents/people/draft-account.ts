import type { BankDetails, DocumentRow } from '@defray/core';
import { useChange } from '@/lib/query';
import { useCompany } from '@/lib/session';
import { cachedDocument, useQueue, type DraftPayee } from '@/lib/sync';

export function accountFieldsOf({ payMethod, payeeBank }: DocumentRow): Omit<DraftPayee, 'payeeId'> {
  const saved = payeeBank?.accountId ? { accountId: payeeBank.accountId } : null;
  return { payMethod, payeeAccount: payeeBank?.typedById ? undefined : saved };
}

/** A full account number goes straight to the server, and so needs a connection. */
export function useSendAccount(route: 'updateClaim' | 'updateAdvance', id: string, ensureSaved: () => void) {
  const queue = useQueue();
  const { id: companyId } = useCompany();
  const update = useChange(route);
  return async (payeeAccount: BankDetails) => {
    ensureSaved();
    await queue.flush(id);
    const version = cachedDocument(companyId, id)?.version;
    await update.mutateAsync({ params: { id }, body: { version, payMethod: 'transfer', payeeAccount } });
  };
}
