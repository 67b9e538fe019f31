import { standingOf, toDecimal, toMinor } from '@defray/core';
import type { BudgetUse, LinesQuery, PageQuery, Report, ReportQuery } from '@defray/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { mapValues, pick, sumBy } from 'es-toolkit';
import { BudgetUsage } from '../budgets/budget-usage';
import type { Caller } from '../platform/http/caller';
import { asTree } from './present-report';
import { departmentsUnder, reachOf } from './reach';
import { ReportsService, type ReportSource } from './reports.service';
import { ALL_TIME, type Selection } from './selection';
import { ShareLines } from './share-lines';

const yearOf = ({ today }: Caller, { from, to }: ReportQuery) => Number((from ?? to ?? today).slice(0, 4));

function summed([first, ...others]: readonly BudgetUse[], currency: string): BudgetUse | undefined {
  if (!first) return undefined;
  const parts = pick(first, ['budget', 'opening', 'paid', 'approved', 'pending', 'used']);
  const sums = mapValues(parts, (_, part) => sumBy([first, ...others], (use) => toMinor(use[part], currency)));
  const amounts = mapValues(sums, (amount) => toDecimal(amount, currency));
  return { ...standingOf({ ...first, name: '', budget: sums.budget }, sums.used, currency), ...amounts };
}

@Injectable()
export class BudgetReport implements ReportSource, OnModuleInit {
  constructor(
    private readonly reports: ReportsService,
    private readonly usage: BudgetUsage,
    private readonly lines: ShareLines,
  ) {}

  onModuleInit() {
    this.reports.register('budgets', this);
  }

  async summarize(caller: Caller, query: ReportQuery): Promise<Report> {
    const { homeCurrency } = caller.company;
    const shown = await this.targetsOf(caller, query);
    const rows = (await this.usage.list(caller, yearOf(caller, query), ({ targetId }) => shown.has(targetId)))
      .sort((one, other) => (other.percent ?? 0) - (one.percent ?? 0))
      .map((budget) => ({
        id: budget.targetId,
        name: budget.name,
        amount: budget.used,
        against: budget.budget,
        budget,
      }));
    const tree = asTree(rows, caller.directory);
    const outermost = tree.filter(({ depth }) => depth === 0).map((row) => row.budget);
    const budget = summed(outermost, homeCurrency);
    return { rows: tree, total: budget?.used ?? toDecimal(0, homeCurrency), against: budget?.budget, budget };
  }

  async list(caller: Caller, query: LinesQuery & PageQuery) {
    const ids = [...(await this.targetsOf(caller, query))].filter((id) => id === (query.row ?? id));
    const year = yearOf(caller, query);
    const counted: Pick<Selection, 'from' | 'to' | 'matches'> =
      query.by === 'project'
        ? { ...ALL_TIME, matches: [{ project_id: ids }] }
        : {
            from: `${year}-01-01`,
            to: `${year}-12-31`,
            matches: [{ department_id: departmentsUnder(caller.directory, (id) => ids.includes(id)) }],
          };
    const stages = query.stage ? [query.stage] : (['paid', 'approved', 'pending'] as const);
    const sources = ['line', 'vendor', 'trip'] as const;
    return this.lines.list(caller, { ...counted, stages, sources, measure: 'amount', day: 'expense_date' }, query);
  }

  /** Bookkeepers see every budget, and a head those of their departments. */
  private async targetsOf(caller: Caller, { by }: ReportQuery) {
    const reach = reachOf(caller);
    const budgets = [...(await this.usage.budgets(caller)).values()].filter(
      ({ targetType, targetId }) =>
        (targetType === 'project') === (by === 'project') && (!reach || reach.departmentIds.includes(targetId)),
    );
    return new Set(budgets.map(({ targetId }) => targetId));
  }
}
