import { extrasOf, NO_ROW, REPORT_FILTERS } from '@defray/core';
import type { Grouping, LinesQuery, ReportLine, ReportQuery } from '@defray/core';
import sql, { join, raw, type Sql } from 'sql-template-tag';
import { columnOf } from '../platform/database/rows-of';
import type { Caller } from '../platform/http/caller';
import { monthEndOf } from './months';
import { departmentsUnder, reachOf } from './reach';

export const ALL_TIME = { from: '1970-01-01', to: '2199-12-31' };

/** Columns with their wanted values. A row meets it if any one of the columns has one of its values. */
export type Match = Record<string, readonly (string | null)[]>;

/** Which cost shares a figure sums. It is data, so that the database and `PaidShares` cannot read it differently. */
export interface Selection {
  measure: 'amount' | 'over_by';
  stages: readonly ReportLine['stage'][];
  sources: readonly ReportLine['source'][];
  /** Of a paid share. An unpaid one has only its expense date. */
  day: 'paid_on' | 'expense_date';
  from: string;
  to: string;
  matches: readonly Match[];
}

export const columnFor = (grouping: Grouping, { personAs }: ReportQuery) =>
  columnOf(`${grouping === 'person' ? personAs : grouping}Id`);

export function spanOf({ from = ALL_TIME.from, to = ALL_TIME.to, by, row }: LinesQuery) {
  if (by !== 'month' || !row) return { from, to };
  return { from: row > from ? row : from, to: monthEndOf(row) < to ? monthEndOf(row) : to };
}

function reachMatch(caller: Caller): Match[] {
  const reach = reachOf(caller);
  if (!reach) return [];
  const { personIds, departmentIds } = reach;
  const source = caller.directory.rolesOf(caller.userId).includes('cashier') ? ['vendor'] : [];
  return [
    {
      source,
      payee_id: [caller.userId],
      applicant_id: personIds,
      charge_to_id: personIds,
      department_id: departmentIds,
    },
  ];
}

/** The chosen row, the filters, and what the caller may report on. */
export function matchesOf(caller: Caller, query: LinesQuery): Match[] {
  const { by, row, rollUp } = query;
  const matchOf = (grouping: Grouping, id: string | null, withBelow = true): Match => ({
    [columnFor(grouping, query)]:
      id && grouping === 'department' && withBelow ? departmentsUnder(caller.directory, (top) => top === id) : [id],
  });
  return [
    ...(row !== undefined && by !== 'month' ? [matchOf(by, row === NO_ROW ? null : row, rollUp === 'true')] : []),
    ...REPORT_FILTERS.flatMap((filter) => {
      const id = query[`${filter}Id`];
      return id ? [matchOf(filter, id)] : [];
    }),
    ...reachMatch(caller),
  ];
}

export function selectionOf(caller: Caller, query: LinesQuery): Selection {
  const extras = extrasOf(query);
  return {
    ...spanOf(query),
    measure: query.report === 'over_standard' ? 'over_by' : 'amount',
    stages: ['paid', ...extras.filter((extra) => extra !== 'vendor')],
    sources: query.report === 'vendors' ? ['vendor'] : ['line', ...extras.filter((extra) => extra === 'vendor')],
    day: query.basis === 'payment' ? 'paid_on' : 'expense_date',
    matches: matchesOf(caller, query),
  };
}

function hasValue([column, values]: [string, Match[string]]) {
  const [isNull, isListed] = [sql`${raw(column)} IS NULL`, sql`${raw(column)} = ANY(${values})`];
  if (!values.includes(null)) return isListed;
  return values.length === 1 ? isNull : sql`${isNull} OR ${isListed}`;
}

export const meetsAll = (matches: readonly Match[]): Sql =>
  join([sql`true`, ...matches.map((match) => sql`(${join(Object.entries(match).map(hasValue), ' OR ')})`)], ' AND ');

// The database leaves the join out of a statement that does not name a vendor.
const SHARES = sql`(
  SELECT s.*, vendor_key AS vendor_id, vendor FROM cost_shares s
    LEFT JOIN direct_payments p ON p.company_id = s.company_id AND p.id = s.record_id) shares`;

/** Written out, since a partial index is chosen by what a statement says and not by its parameters. */
const spelled = (words: Selection['stages' | 'sources']) => raw(words.map((word) => `'${word}'`).join());

/** The FROM and WHERE of a selection's paid shares, or of its unpaid ones. */
export const sharesIn = (companyId: string, selection: Selection, part: 'paid' | 'unpaid') => sql`
  ${SHARES} WHERE company_id = ${companyId} AND source IN (${spelled(selection.sources)})
    AND ${part === 'paid' ? sql`stage = 'paid'` : sql`stage <> 'paid' AND stage IN (${spelled(selection.stages)})`}
    AND ${raw(part === 'paid' ? selection.day : 'expense_date')} BETWEEN ${selection.from} AND ${selection.to}
    AND ${raw(selection.measure)} <> 0 AND ${meetsAll(selection.matches)}`;
