import {
  BOOKKEEPERS,
  chainFrom,
  hasAnyRole,
  shiftDate,
  sumOf,
  toDecimal,
  type Grouping,
  type Minor,
  type SpendingReport,
} from '@defray/core';
import { Injectable } from '@nestjs/common';
import sql, { raw, type Sql } from 'sql-template-tag';
import { Database } from '../platform/database/database';
import type { Call } from '../platform/http/call';
import type { Caller } from '../platform/http/caller';
import { DIMENSIONS, NO_KEY } from '../shares/monthly-totals';

const NAMES: Record<Grouping, Sql> = {
  type: sql`expense_types`,
  department: sql`departments`,
  project: sql`projects`,
  person: sql`(SELECT company_id, id, display_name AS name FROM members JOIN users ON id = user_id)`,
};

const monthStartOf = (date: string) => `${date.slice(0, 7)}-01`;

/** The shares that the caller may report on: their own, their people's, and those of the departments that they head. */
function ownScope({ userId, directory }: Caller): Sql {
  const people = [...directory.members.keys()].filter((id) =>
    chainFrom(id, (person) => directory.leaderOf(person)).includes(userId),
  );
  const heads = (id: string) => directory.departments.get(id)?.headUserId === userId;
  const departments = [...directory.departments.keys()].filter((id) => directory.departmentChain(id).some(heads));
  return sql`(payee_id = ${userId} OR applicant_id = ANY(${people}) OR charge_to_id = ANY(${people}) OR department_id = ANY(${departments}))`;
}

function paidAmounts(caller: Caller, by: Grouping, from: string, to: string): Sql {
  const { companyId, userId, directory } = caller;
  const paid = sql`company_id = ${companyId} AND stage = 'paid' AND source = 'line'`;
  const shares = (start: string, end: string) => sql`
    SELECT ${raw(DIMENSIONS[by])} AS id, amount FROM cost_shares WHERE ${paid} AND paid_on >= ${start} AND paid_on < ${end}`;
  const end = shiftDate(to, 1);
  if (!hasAnyRole(directory.rolesOf(userId), BOOKKEEPERS)) return sql`${shares(from, end)} AND ${ownScope(caller)}`;

  // Whole months come from their totals, and only the odd days at either end from the shares.
  const firstWhole = monthStartOf(shiftDate(monthStartOf(shiftDate(from, -1)), 31));
  const afterWhole = monthStartOf(end);
  if (firstWhole >= afterWhole) return shares(from, end);
  return sql`${shares(from, firstWhole)} UNION ALL ${shares(afterWhole, end)} UNION ALL
    SELECT nullif(key_id, ${NO_KEY}), amount FROM monthly_totals
    WHERE ${paid} AND dimension = ${by} AND basis = 'payment' AND month >= ${firstWhole} AND month < ${afterWhole}`;
}

@Injectable()
export class ReportsService {
  constructor(private readonly db: Database) {}

  async spending(
    caller: Caller,
    { by, from = '1970-01-01', to = '2199-12-31' }: Call<'getSpendingReport'>['query'],
  ): Promise<SpendingReport> {
    const rows = await this.db.rows<{ id: string | null; name: string | null; amount: Minor }>(sql`
      SELECT sums.id, named.name, sums.amount
      FROM (SELECT id, sum(amount)::bigint AS amount FROM (${paidAmounts(caller, by, from, to)}) paid GROUP BY id) sums
      LEFT JOIN ${NAMES[by]} named ON named.company_id = ${caller.companyId} AND named.id = sums.id
      WHERE sums.amount <> 0 ORDER BY sums.amount DESC, named.name`);
    const inHome = (amount: Minor) => toDecimal(amount, caller.company.homeCurrency);
    return {
      rows: rows.map((row) => ({ ...row, amount: inHome(row.amount) })),
      total: inHome(sumOf(rows.map(({ amount }) => amount))),
    };
  }
}
