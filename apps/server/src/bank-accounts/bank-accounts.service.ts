import { randomUUID } from 'node:crypto';
import { compactAccountNumber, refusalOfAccountNumber, type BankAccount, type BankDetails } from '@defray/core';
import { Injectable } from '@nestjs/common';
import { pick } from 'es-toolkit';
import sql from 'sql-template-tag';
import { Clock } from '../platform/clock';
import { Database } from '../platform/database/database';
import { Events } from '../platform/events/events';
import type { Caller } from '../platform/http/caller';
import { Keys } from '../platform/keys';
import { enforce, onViolation, refuse } from '../platform/refused';
import { BankAccountEntity, type SealedAccount } from './bank-account.entity';

type AccountInput = BankDetails & { isDefault?: boolean };

export const sealedPartOf = (account: SealedAccount): SealedAccount =>
  pick(account, ['holder', 'bank', 'last4', 'sealedNumber', 'fingerprint']);

export const shownPartOf = (account: SealedAccount) => pick(account, ['holder', 'bank', 'last4']);

@Injectable()
export class BankAccountsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly events: Events,
    private readonly keys: Keys,
  ) {}

  /** The default comes first. */
  accountsOf(companyId: string, userId: string): Promise<BankAccountEntity[]> {
    return this.db.rows(
      sql`SELECT * FROM bank_accounts WHERE company_id = ${companyId} AND user_id = ${userId} ORDER BY rank DESC, id`,
    );
  }

  async list(caller: Caller, userId = caller.userId): Promise<BankAccount[]> {
    if (!caller.directory.members.has(userId)) refuse('not_found');
    return (await this.accountsOf(caller.companyId, userId)).map((account, index) => ({
      ...shownPartOf(account),
      id: account.id,
      userId,
      number: userId === caller.userId ? this.numberOf(account) : null,
      isDefault: index === 0,
    }));
  }

  async view(caller: Caller, id: string): Promise<BankAccount> {
    return (await this.list(caller)).find((account) => account.id === id) ?? refuse('not_found');
  }

  seal({ directory }: Caller, ownerId: string, details: BankDetails, field: string): SealedAccount {
    enforce(refusalOfAccountNumber(details.number, field));
    const number = compactAccountNumber(details.number);
    return {
      holder: details.holder || directory.nameOf(ownerId),
      bank: details.bank ?? '',
      last4: number.slice(-4),
      sealedNumber: this.keys.seal(number),
      fingerprint: this.keys.fingerprint(number),
    };
  }

  numberOf({ sealedNumber }: SealedAccount): string {
    return this.keys.unseal(sealedNumber);
  }

  add(caller: Caller, input: AccountInput): Promise<string> {
    return this.store(caller, this.seal(caller, caller.userId, input, 'number'), input.isDefault);
  }

  async update(caller: Caller, id: string, changes: Partial<AccountInput>): Promise<string> {
    const before = await this.own(caller, id);
    const details = { ...before, number: this.numberOf(before), ...changes };
    return this.store(caller, this.seal(caller, caller.userId, details, 'number'), changes.isDefault, before);
  }

  async remove(caller: Caller, id: string): Promise<string> {
    const before = shownPartOf(await this.own(caller, id));
    await this.db.manager.delete(BankAccountEntity, { companyId: caller.companyId, id });
    await this.events.append(caller, { subject: 'bank_account', subjectId: id, type: 'removed', before });
    return id;
  }

  /** For an account that is deleted. A submitted document has its own copy. */
  async forgetAllOf(userId: string): Promise<void> {
    await this.db.manager.delete(BankAccountEntity, { userId });
  }

  /** Adds details that were typed on a document to the caller's accounts, so that nobody types them twice. */
  async remember(caller: Caller, account: SealedAccount): Promise<void> {
    // Two claims that bring the same new account take turns.
    await this.db.rows(sql`SELECT pg_advisory_xact_lock(hashtext(${account.fingerprint}))`);
    const saved = await this.accountsOf(caller.companyId, caller.userId);
    if (!saved.some(({ fingerprint }) => fingerprint === account.fingerprint))
      await this.store(caller, sealedPartOf(account));
  }

  private async own({ companyId, userId }: Caller, id: string) {
    return (await this.db.manager.findOneBy(BankAccountEntity, { companyId, userId, id })) ?? refuse('not_found');
  }

  private async store(caller: Caller, sealed: SealedAccount, isDefault = false, before?: BankAccountEntity) {
    const { companyId, userId } = caller;
    const ranks = (await this.accountsOf(companyId, userId)).map(({ rank }) => rank);
    const account = {
      companyId,
      id: randomUUID(),
      userId,
      createdAt: this.clock.now(),
      rank: Math.min(0, ...ranks) - 1,
      ...before,
      ...sealed,
    };
    if (isDefault) account.rank = Math.max(0, ...ranks) + 1;

    await this.db.manager
      .upsert(BankAccountEntity, account, ['companyId', 'id'])
      .catch(onViolation({ bank_accounts_number: { code: 'account_exists', field: 'number' } }));
    await this.events.recordChange(
      caller,
      'bank_account',
      account.id,
      before ? shownPartOf(before) : null,
      shownPartOf(account),
    );
    return account.id;
  }
}
