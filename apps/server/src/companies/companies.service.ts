import { randomUUID } from 'node:crypto';
import type { Company, Role } from '@defray/core';
import { Injectable } from '@nestjs/common';
import { isEmptyObject, pick } from 'es-toolkit';
import sql, { empty } from 'sql-template-tag';
import { Clock } from '../platform/clock';
import { Database } from '../platform/database/database';
import { Events } from '../platform/events/events';
import type { Call } from '../platform/http/call';
import type { Caller } from '../platform/http/caller';
import { refuse } from '../platform/refused';
import { CompanyEntity } from './company.entity';
import { isCurrencyFixed } from './home-currency';
import { newInviteCode } from './invite-code';
import { Revisions } from './revisions';

/** Runs in the transaction that gives a company another home currency, which `caller` already has. */
type CurrencyFollower = (caller: Caller, from: string) => Promise<void>;

const present = (company: CompanyEntity & { roles: Role[] }): Company => ({
  ...pick(company, ['id', 'name', 'homeCurrency', 'timeZone', 'legalName', 'taxId', 'roles']),
  ...pick(company, ['delegatesOnly', 'confirmChargeTo', 'cardAmounts']),
  inviteCode: company.roles.includes('admin') ? company.inviteCode : null,
  createdAt: company.createdAt.toISOString(),
});

@Injectable()
export class CompaniesService {
  private readonly currencyFollowers: CurrencyFollower[] = [];

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly events: Events,
    private readonly revisions: Revisions,
  ) {}

  addCurrencyFollower(follower: CurrencyFollower): void {
    this.currencyFollowers.push(follower);
  }

  async listFor(userId: string, onlyId?: string): Promise<Company[]> {
    const companies = await this.db.rows<CompanyEntity & { roles: Role[] }>(sql`
      SELECT companies.*, members.roles FROM members JOIN companies ON companies.id = members.company_id
      WHERE members.user_id = ${userId} AND members.status = 'active' ${onlyId ? sql`AND companies.id = ${onlyId}` : empty}
      ORDER BY companies.created_at, companies.id`);
    return companies.map(present);
  }

  async view(userId: string, id: string): Promise<Company> {
    return (await this.listFor(userId, id))[0] ?? refuse('not_found');
  }

  async create(userId: string, settings: Pick<Company, 'name' | 'homeCurrency' | 'timeZone'>): Promise<CompanyEntity> {
    const company = {
      ...settings,
      id: randomUUID(),
      inviteCode: newInviteCode(),
      delegatesOnly: false,
      confirmChargeTo: false,
      cardAmounts: false,
      legalName: '',
      taxId: '',
      closedThrough: null,
      defaultDepartmentId: randomUUID(),
      revision: randomUUID(),
      createdAt: this.clock.now(),
    };
    await this.db.manager.insert(CompanyEntity, company);
    await this.events.recordChange({ companyId: company.id, userId }, 'company', company.id, null, settings);
    return company;
  }

  async update(caller: Caller, changes: Call<'updateCompany'>['body']): Promise<string> {
    const { company } = caller;
    if (isEmptyObject(changes)) return company.id;
    await this.revisions.renew(company);
    if (changes.homeCurrency && changes.homeCurrency !== company.homeCurrency) {
      const { fixed } = await this.db.row<{ fixed: boolean }>(sql`SELECT ${isCurrencyFixed(company.id)} AS fixed`);
      if (fixed) refuse('currency_fixed', { field: 'homeCurrency' });
      const after = { ...caller, company: { ...company, homeCurrency: changes.homeCurrency } };
      for (const follow of this.currencyFollowers) await follow(after, company.homeCurrency);
    }
    await this.db.manager.update(CompanyEntity, { id: company.id }, changes);
    await this.events.recordChange(caller, 'company', company.id, company, changes);
    return company.id;
  }

  async replaceInviteCode(caller: Caller): Promise<string> {
    await this.db.manager.update(CompanyEntity, { id: caller.companyId }, { inviteCode: newInviteCode() });
    await this.events.append(caller, { subject: 'company', subjectId: caller.companyId, type: 'invite_code_replaced' });
    return caller.companyId;
  }
}
