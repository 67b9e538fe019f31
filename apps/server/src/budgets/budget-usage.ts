import { periodOf, standingOf, sumOf, toDecimal } from '@defray/core';
import type { Budget, BudgetPeriod, BudgetUse, Minor } from '@defray/core';
import { Injectable } from '@nestjs/common';
import { groupBy, mapValues } from 'es-toolkit';
import sql, { type Sql } from 'sql-template-tag';
import { RevisionCache } from '../companies/revisions';
import { Database } from '../platform/database/database';
import type { Caller } from '../platform/http/caller';

const UNUSED = { opening: 0, paid: 0, approved: 0, pending: 0 };
type Stages = Record<keyof typeof UNUSED, Minor>;

/** Each period once for every key that counts toward it: a project's own, or a department's and those below it. */
function wantedRows({ directory }: Caller, periods: readonly BudgetPeriod[]): Sql {
  const pairs = [...directory.departments.keys()].flatMap((id) =>
    directory.departmentChain(id).map((above) => ({ id, above })),
  );
  const below = groupBy(pairs, ({ above }) => above);
  const rows = periods.flatMap(({ targetId, year }, place) =>
    (below[targetId] ?? [{ id: targetId }]).map(({ id }) => ({
      place,
      key: id,
      year: year ?? 0,
      since: `${year ?? 1970}-01-01`,
      until: `${year ?? 2199}-12-31`,
    })),
  );
  return sql`SELECT * FROM jsonb_to_recordset(${JSON.stringify(rows)})
    AS wanted (place int, key uuid, year int, since date, until date)`;
}

/** The one answer to how much of a budget is used, for checks and for reports. It reads no single expense. */
@Injectable()
export class BudgetUsage {
  private readonly cache = new RevisionCache(async (companyId) => {
    const budgets = await this.db.rows<Budget>(sql`
      SELECT 'dept' AS target_type, id AS target_id, name, budget_annual AS budget FROM departments
      WHERE company_id = ${companyId} AND budget_annual IS NOT NULL
      UNION ALL SELECT 'project', id, name, budget FROM projects WHERE company_id = ${companyId} AND budget IS NOT NULL
      ORDER BY target_type, name`);
    return new Map(budgets.map((budget) => [budget.targetId, budget]));
  });

  constructor(private readonly db: Database) {}

  budgets({ company }: Caller): Promise<ReadonlyMap<string, Budget>> {
    return this.cache.of(company);
  }

  async list(caller: Caller, year: number, isWanted: (budget: Budget) => boolean = () => true): Promise<BudgetUse[]> {
    const { homeCurrency } = caller.company;
    const periods = [...(await this.budgets(caller)).values()].filter(isWanted).map((budget) => periodOf(budget, year));
    return (await this.of(caller, periods)).map(({ period, stages, used }) => ({
      ...standingOf(period, used, homeCurrency),
      ...mapValues({ ...stages, used }, (amount) => toDecimal(amount, homeCurrency)),
    }));
  }

  async of<Period extends BudgetPeriod>(caller: Caller, periods: readonly Period[]) {
    if (periods.length === 0) return [];
    const { companyId } = caller;
    const rows = await this.db.rows<{ place: number; stage: keyof Stages; amount: Minor }>(sql`
      WITH wanted AS (${wantedRows(caller, periods)})
      SELECT place, stage, sum(amount)::bigint AS amount FROM (
        SELECT place, stage, amount FROM wanted, LATERAL (
          SELECT stage, sum(amount) AS amount FROM monthly_totals
          WHERE company_id = ${companyId} AND basis = 'expense' AND dimension IN ('department', 'project')
            AND key_id = key AND month BETWEEN since AND until
          GROUP BY stage) totals
        UNION ALL
        SELECT place, 'opening', amount FROM wanted JOIN budget_openings o ON company_id = ${companyId}
          AND coalesce(department_id, project_id) = key AND coalesce(o.year, 0) = wanted.year
      ) parts GROUP BY place, stage`);

    const byPlace = groupBy(rows, ({ place }) => place);
    return periods.map((period, place) => {
      const stages: Stages = { ...UNUSED };
      for (const { stage, amount } of byPlace[place] ?? []) stages[stage] = amount;
      return { period, stages, used: sumOf(Object.values(stages)) };
    });
  }
}
