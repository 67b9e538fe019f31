import {
  isPayable,
  maskedAccountNumber,
  refusalOfAction,
  type DraftChanges,
  type Flag,
  type PayMethod,
} from '@defray/core';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import type { BankAccountEntity } from '../bank-accounts/bank-account.entity';
import { BankAccountsService, sealedPartOf } from '../bank-accounts/bank-accounts.service';
import { Database } from '../platform/database/database';
import type { Caller } from '../platform/http/caller';
import { refuse } from '../platform/refused';
import type { DocumentEntity, PayeeAccount } from './document.entity';

const copyOf = (saved: BankAccountEntity): PayeeAccount => ({
  ...sealedPartOf(saved),
  accountId: saved.id,
  typedById: null,
});

/** Which account a document pays, and who may see how much of it. */
@Injectable()
export class PayeeAccounts {
  constructor(
    private readonly db: Database,
    private readonly accounts: BankAccountsService,
  ) {}

  async choose(
    caller: Caller,
    payeeId: string,
    choice: DraftChanges['payeeAccount'],
    current: PayeeAccount | null,
  ): Promise<PayeeAccount | null> {
    if (!choice) return null;
    // A client that sends a document back as it received it has chosen nothing new.
    if (current && choice === maskedAccountNumber(current.last4)) return current;
    const details = typeof choice === 'string' ? { number: choice } : choice;
    if ('number' in details)
      return {
        ...this.accounts.seal(caller, payeeId, details, 'payeeAccount'),
        accountId: null,
        typedById: caller.userId,
      };

    return this.saved({ companyId: caller.companyId, payeeId }, details.accountId, 'payeeAccount');
  }

  /** One of the payee's saved accounts, or else their default. */
  async saved(
    { companyId, payeeId }: Pick<DocumentEntity, 'companyId' | 'payeeId'>,
    accountId: string | undefined,
    field: string,
  ): Promise<PayeeAccount> {
    const saved = await this.accounts.accountsOf(companyId, payeeId);
    return copyOf(saved.find(({ id }) => id === (accountId ?? id)) ?? refuse('account_unknown', { field }));
  }

  /** How the document would be paid as things stand. A draft follows the payee's saved accounts; nothing else does. */
  async settle({
    companyId,
    kind,
    status,
    payeeId,
    payMethod,
    account,
  }: DocumentEntity): Promise<{ payMethod: PayMethod; account: PayeeAccount | null }> {
    if (payMethod === 'cash' || !isPayable(kind)) return { payMethod: 'cash', account: null };
    if (status !== 'draft' || account?.typedById) return { payMethod: 'transfer', account };

    const saved = await this.accounts.accountsOf(companyId, payeeId);
    const chosen = saved.find(({ id }) => id === account?.accountId) ?? saved[0];
    return chosen
      ? { payMethod: 'transfer', account: copyOf(chosen) }
      : { payMethod: payMethod ?? 'cash', account: null };
  }

  /** A payee who submits or confirms a document has vouched for the details typed on it. */
  async rememberVouchedFor(caller: Caller, { payeeId, account }: DocumentEntity): Promise<void> {
    if (account?.typedById && caller.userId === payeeId) await this.accounts.remember(caller, account);
  }

  numberFor(caller: Caller, document: DocumentEntity): string | null {
    const { account, payeeId } = document;
    if (!account) return null;
    const mayKnow = caller.userId === payeeId || !refusalOfAction('pay', caller, document);
    return mayKnow ? this.accounts.numberOf(account) : maskedAccountNumber(account.last4);
  }

  /** The two usual signs of redirected pay, by document, for those of `documents` that wait for the caller to pay. */
  async marksFor(
    { companyId, userId }: Caller,
    documents: readonly Pick<DocumentEntity, 'id' | 'status' | 'account' | 'waitingOn'>[],
  ): Promise<Map<string, Flag[]>> {
    const ids = documents
      .filter(({ status, account, waitingOn }) => status === 'approved' && account && waitingOn.includes(userId))
      .map(({ id }) => id);
    if (ids.length === 0) return new Map();

    const paidTo = sql`SELECT FROM payments p WHERE p.company_id = d.company_id AND p.account_fingerprint = d.account->>'fingerprint'`;
    const savedBy = sql`SELECT FROM bank_accounts a WHERE a.company_id = d.company_id AND a.fingerprint = d.account->>'fingerprint'`;
    const rows = await this.db.rows<{ id: string; marks: Flag[] }>(sql`
      SELECT d.id, array_remove(ARRAY[
        CASE WHEN NOT EXISTS (${paidTo} AND p.payee_id = d.payee_id AND NOT p.reversed) THEN 'new_account' END,
        CASE WHEN EXISTS (${savedBy} AND a.user_id <> d.payee_id) OR EXISTS (${paidTo} AND p.payee_id <> d.payee_id)
          THEN 'shared_account' END
      ], NULL) AS marks
      FROM documents d WHERE d.company_id = ${companyId} AND d.id = ANY(${ids})`);
    return new Map(rows.map(({ id, marks }) => [id, marks]));
  }
}
