import type { Minor, ReportQuery } from '@defray/core';
import { Injectable } from '@nestjs/common';
import sql, { empty, raw } from 'sql-template-tag';
import { Database } from '../platform/database/database';
import { DIMENSIONS, NO_KEY } from '../shares/monthly-totals';
import { monthEndOf, monthOf } from './months';
import { PaidShares } from './paid-shares';
import { columnFor, sharesIn, type Selection } from './selection';

/** A part of a row's figures. For a month, `id` is any of its days. */
export interface Sum {
  id: string | null;
  name?: string;
  amount: Minor;
  against?: Minor;
}

const isInTotals = ({ measure, matches, from, to }: Selection, { by }: ReportQuery) =>
  measure === 'amount' &&
  matches.length === 0 &&
  (by === 'month' || by in DIMENSIONS) &&
  from === monthOf(from) &&
  to === monthEndOf(to);

/** Sums cost shares from wherever that is quickest: the monthly totals, memory, or the shares themselves. */
@Injectable()
export class ShareSums {
  constructor(
    private readonly db: Database,
    private readonly paidShares: PaidShares,
  ) {}

  async of(companyId: string, selection: Selection, query: ReportQuery): Promise<Sum[]> {
    if (isInTotals(selection, query)) return this.fromTotals(companyId, selection, query);

    const keyOf = (day: string) => (query.by === 'month' ? day : columnFor(query.by, query));
    const fromShares = (part: 'paid' | 'unpaid', days?: string[]) =>
      this.db.rows<Sum>(sql`
        SELECT ${raw(keyOf(part === 'paid' ? selection.day : 'expense_date'))} AS id,
          sum(${raw(selection.measure)})::bigint AS amount ${query.by === 'vendor' ? sql`, max(vendor) AS name` : empty}
        FROM ${sharesIn(companyId, selection, part)} ${days ? sql`AND paid_on = ANY(${days})` : empty} GROUP BY 1`);
    // A vendor's name can be corrected later, so vendors are not kept in memory.
    if (!selection.sources.includes('line')) return fromShares('paid');

    const { columns, days } = await this.paidShares.daysOf(companyId, selection);
    const { add, result } = columns.summing(selection, keyOf(selection.day));
    for (const { blocks } of days) blocks?.forEach(add);
    const unread = days.filter(({ blocks }) => !blocks).map(({ date }) => date);
    const parts = await Promise.all([
      result(),
      unread.length > 0 ? fromShares('paid', unread) : [],
      selection.stages.some((stage) => stage !== 'paid') ? fromShares('unpaid') : [],
    ]);
    return parts.flat();
  }

  private fromTotals(companyId: string, { stages, sources, day, from, to }: Selection, { by }: ReportQuery) {
    const bases = stages.map((stage) => (stage === 'paid' && day === 'paid_on' ? 'payment' : 'expense'));
    return this.db.rows<Sum>(sql`
      SELECT sums.* FROM unnest(${stages}::text[], ${bases}::text[]) wanted (stage, basis), LATERAL (
        SELECT ${by === 'month' ? sql`month` : sql`nullif(key_id, ${NO_KEY})`} AS id, sum(amount)::bigint AS amount
        FROM monthly_totals
        WHERE company_id = ${companyId} AND dimension = ${by === 'month' ? 'type' : by} AND basis = wanted.basis
          AND stage = wanted.stage AND source = ANY(${sources}) AND month BETWEEN ${from} AND ${to}
        GROUP BY 1) sums`);
  }
}
