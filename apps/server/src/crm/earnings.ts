import { fields, toDecimal } from '@defray/core';
import type { LinesQuery, Minor, Page, PageQuery, ReportLine, ReportQuery } from '@defray/core';
import { Injectable } from '@nestjs/common';
import sql, { empty, raw, type Sql } from 'sql-template-tag';
import { z } from 'zod';
import { Database } from '../platform/database/database';
import type { Caller } from '../platform/http/caller';
import { pageOf, readCursor } from '../platform/http/paging';
import { columnFor, matchesOf, meetsAll, spanOf } from '../reports/selection';
import type { Sum } from '../reports/share-sums';
import { countedSource, type Deal } from './deal';
import { DealStore } from './deal-store';

type DealRow = Deal &
  Pick<ReportLine, 'projectId' | 'departmentId' | 'chargeToId'> & {
    homeAmount: Minor | null;
    account: string | null;
    owner: string | null;
  };

const position = z.tuple([fields.calendarDate, fields.text(300)]);

/**
 * The won deals that a request chooses, with the columns that a cost share has. A deal belongs to its account's only
 * project or, where there are several, to the one that has the deal's name.
 */
function dealsIn(caller: Caller, query: LinesQuery) {
  const { companyId } = caller;
  const { from, to } = spanOf(query);
  const soleProjectBy = (key: Sql) => sql`(
    SELECT jsonb_object_agg(key, id) FROM (
      SELECT ${key} AS key, min(id::text) AS id FROM projects
      WHERE company_id = ${companyId} AND crm_account_id IS NOT NULL GROUP BY 1 HAVING count(*) = 1) sole)`;
  return sql`(
      SELECT d.*, d.account_id AS customer_id, a.name AS account, o.name AS owner, m.department_id,
        o.user_id AS charge_to_id, o.user_id AS applicant_id, o.user_id AS payee_id,
        coalesce(
          ${soleProjectBy(sql`crm_account_id`)} ->> d.account_id,
          ${soleProjectBy(sql`crm_account_id || chr(31) || lower(name)`)} ->> (d.account_id || chr(31) || lower(d.name))
        )::uuid AS project_id
      FROM deals d
        LEFT JOIN crm_accounts a ON (a.company_id, a.source, a.id) = (d.company_id, d.source, d.account_id)
        LEFT JOIN crm_owners o ON (o.company_id, o.source, o.id) = (d.company_id, d.source, d.owner_id)
        LEFT JOIN members m ON (m.company_id, m.user_id) = (d.company_id, o.user_id)) deals
    WHERE company_id = ${companyId} AND source = ${countedSource(companyId)} AND closed_on BETWEEN ${from} AND ${to}
      AND ${meetsAll(matchesOf(caller, query))}`;
}

const lineOf = (deal: DealRow, homeCurrency: string): ReportLine => ({
  id: deal.id,
  source: 'deal',
  stage: 'approved',
  title: deal.name,
  date: deal.closedOn,
  departmentId: deal.departmentId,
  projectId: deal.projectId,
  chargeToId: deal.chargeToId,
  amount: toDecimal(deal.homeAmount ?? 0, homeCurrency),
  deal: {
    account: deal.account,
    owner: deal.owner,
    amount: toDecimal(deal.amount, deal.currency),
    currency: deal.currency,
    hasRate: deal.homeAmount !== null,
  },
  reversal: false,
  ...{ recordId: null, number: null, invoiceNo: null, paidOn: null },
  ...{ typeId: null, subjectId: null, applicantId: null, payeeId: null },
});

/** The earning side of the sales report, within what the caller may report on. */
@Injectable()
export class Earnings {
  constructor(
    private readonly db: Database,
    private readonly deals: DealStore,
  ) {}

  sums(caller: Caller, query: ReportQuery): Promise<Sum[]> {
    return this.db.rows(sql`
      SELECT ${raw(query.by === 'month' ? 'closed_on' : columnFor(query.by, query))} AS id, sum(home_amount)::bigint AS amount
      FROM ${dealsIn(caller, query)} AND home_amount IS NOT NULL GROUP BY 1`);
  }

  unconverted(caller: Caller, query: ReportQuery) {
    return this.deals.unconvertedAmong(dealsIn(caller, query));
  }

  async list(caller: Caller, query: LinesQuery & PageQuery): Promise<Page<ReportLine>> {
    const last = readCursor(position, query.cursor);
    const rows = await this.db.rows<DealRow>(sql`
      SELECT * FROM ${dealsIn(caller, query)} ${last ? sql`AND (closed_on, id) < (${last[0]}, ${last[1]})` : empty}
      ORDER BY closed_on DESC, id DESC LIMIT ${query.limit + 1}`);
    const { items, nextCursor } = pageOf(rows, query.limit, ({ closedOn, id }) => [closedOn, id]);
    return { items: items.map((deal) => lineOf(deal, caller.company.homeCurrency)), nextCursor };
  }
}
