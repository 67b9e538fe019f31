import { randomUUID } from 'node:crypto';
import { refusalOfBic, type PayingAccount, type PayingAccountChanges, type RepaymentMethod } from '@defray/core';
import { Injectable } from '@nestjs/common';
import { pick } from 'es-toolkit';
import { BankAccountsService } from '../bank-accounts/bank-accounts.service';
import { Charts } from '../chart/charts';
import { RevisionCache, Revisions } from '../companies/revisions';
import { Clock } from '../platform/clock';
import { Database } from '../platform/database/database';
import { Events } from '../platform/events/events';
import type { Caller } from '../platform/http/caller';
import { enforce, onViolation, refuse } from '../platform/refused';
import { PayingAccountEntity } from './paying-account.entity';

/** Where money leaves from or arrives. */
export interface Source {
  subjectId: string;
  payingAccountId: string | null;
}

const shown = (account: PayingAccountEntity) =>
  pick(account, ['id', 'holder', 'bank', 'last4', 'bic', 'subjectId', 'archived']);

/** The company's own bank accounts. One that has none pays from its chart's bank subject. */
@Injectable()
export class PayingAccounts {
  private readonly cache = new RevisionCache((companyId) =>
    this.db.manager.find(PayingAccountEntity, {
      where: { companyId },
      order: { archived: 'ASC', createdAt: 'ASC', id: 'ASC' },
    }),
  );

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly events: Events,
    private readonly revisions: Revisions,
    private readonly bankAccounts: BankAccountsService,
    private readonly charts: Charts,
  ) {}

  async list({ company }: Caller): Promise<PayingAccount[]> {
    const accounts = await this.cache.of(company);
    return accounts.map((account) => ({ ...shown(account), number: this.bankAccounts.numberOf(account) }));
  }

  async view(caller: Caller, id: string): Promise<PayingAccount> {
    return (await this.list(caller)).find((account) => account.id === id) ?? refuse('not_found');
  }

  /** An archived account is never the default, but a run that was opened on it still names it. */
  async sources({ company }: Caller, chosenId?: string | null): Promise<Record<RepaymentMethod, Source>> {
    const chart = await this.charts.of(company);
    const account = (await this.cache.of(company)).find(({ id, archived }) => (chosenId ? id === chosenId : !archived));
    if (chosenId && !account) refuse('paying_account_unknown', { field: 'payingAccountId' });
    return {
      transfer: {
        subjectId: account?.subjectId ?? chart.controlSubjectId('bank'),
        payingAccountId: account?.id ?? null,
      },
      cash: { subjectId: chart.controlSubjectId('cash'), payingAccountId: null },
      payroll: { subjectId: chart.controlSubjectId('payroll'), payingAccountId: null },
    };
  }

  async save(caller: Caller, changes: PayingAccountChanges, id?: string): Promise<string> {
    const { company } = caller;
    await this.revisions.renew(company);
    const before = (await this.cache.of(company)).find((account) => account.id === id);
    if (id && !before) refuse('not_found');
    const chart = await this.charts.of(company);
    const {
      number = before ? this.bankAccounts.numberOf(before) : '',
      holder,
      bank,
      bic = '',
      subjectId = chart.controlSubjectId('bank'),
      archived = false,
    } = { ...before, ...changes };
    enforce(refusalOfBic(bic));
    const subject = chart.subjects.get(subjectId);
    if (!subject || !chart.mayBePaidFrom(subject)) refuse('subject_not_for_account', { field: 'subjectId' });

    const account: PayingAccountEntity = {
      ...(before ?? { companyId: company.id, id: randomUUID(), createdAt: this.clock.now() }),
      ...this.bankAccounts.seal(caller, caller.userId, { holder: holder || company.name, bank, number }, 'number'),
      bic,
      subjectId,
      archived,
    };
    await this.db.manager
      .upsert(PayingAccountEntity, account, ['companyId', 'id'])
      .catch(onViolation({ paying_accounts_number: { code: 'account_exists', field: 'number' } }));
    await this.events.recordChange(caller, 'paying_account', account.id, before ? shown(before) : null, shown(account));
    return account.id;
  }
}
