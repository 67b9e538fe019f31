import { toDecimal, type Minor, type Overview } from '@defray/core';
import { Inject, Injectable } from '@nestjs/common';
import sql, { raw } from 'sql-template-tag';
import { isCurrencyFixed } from '../companies/home-currency';
import { Clock } from '../platform/clock';
import { Database } from '../platform/database/database';
import type { Caller } from '../platform/http/caller';
import { isLoopbackOnly, SETTINGS, type Settings } from '../platform/settings';

type Figures = Omit<Overview, 'server' | 'outstanding' | 'closedThrough'> & { outstanding: Minor };

@Injectable()
export class Overviews {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  async of({ companyId, company }: Caller): Promise<Overview> {
    const read = (figure: string, table: string, condition = sql`true`) =>
      sql`(SELECT ${raw(figure)} FROM ${raw(table)} WHERE company_id = ${companyId} AND ${condition})`;
    const count = read.bind(null, 'count(*)');
    const hasLimit = sql`(coalesce(per_item_limit, per_day_limit) IS NOT NULL OR grade_limits || person_limits <> '{}')`;

    const figures = await this.db.row<Figures>(sql`SELECT
      ${count('members', sql`status = 'active'`)} AS members,
      ${count('invitations', sql`used_by_id IS NULL AND expires_at > ${this.clock.now()}`)} AS invitations,
      ${count('departments', sql`NOT archived`)} AS departments,
      ${count('projects', sql`active`)} AS projects,
      ${read('count(budget_annual)', 'departments', sql`NOT archived`)} + ${read('count(budget)', 'projects', sql`active`)} AS budgets,
      ${count('expense_types', sql`NOT archived`)} AS types,
      ${count('expense_types', sql`NOT archived AND ${hasLimit}`)} AS limited_types,
      ${count('subjects', sql`NOT archived`)} AS subjects,
      ${count('grades')} AS grades,
      ${read('jsonb_array_length(steps)', 'approval_flows', sql`doc_type = 'claim' AND mode = 'fixed'`)} AS claim_steps,
      ${count('stand_ins', sql`in_force`)} AS stand_ins,
      ${count('paying_accounts', sql`NOT archived`)} AS paying_accounts,
      ${count('sheet_fares')} AS sheet_fares,
      ${count('deals')} AS deals,
      ${read(`json_build_object('kind', kind, 'failed', coalesce(result ? 'cause', false))`, 'crm_links')} AS crm,
      ${read('max(version)', 'policies')} AS policy_version,
      greatest(${read('max(date)', 'rates')}, (SELECT max(date) FROM feed_rates)) AS latest_rate_date,
      ${read('coalesce(sum(outstanding), 0)::bigint', 'documents', sql`outstanding > 0`)} AS outstanding,
      ${isCurrencyFixed(companyId)} AS currency_fixed`);

    const { DEFRAY_PUBLIC_URL: publicUrl = null, SMTP_URL } = this.settings;
    return {
      ...figures,
      outstanding: toDecimal(figures.outstanding, company.homeCurrency),
      closedThrough: company.closedThrough,
      server: { publicUrl, loopbackOnly: isLoopbackOnly(this.settings), sendsMail: Boolean(SMTP_URL) },
    };
  }
}
