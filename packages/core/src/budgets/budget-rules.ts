import { summedBy, type Charge } from '../allocation/allocate';
import type { Target } from '../allocation/contract';
import type { Directory } from '../members/directory';
import { toDecimal, type Minor } from '../money/money';
import type { BudgetStanding } from './contract';

const WARNING_PERCENT = 80;

export interface Budget extends Target {
  name: string;
  budget: Minor;
}

/** A department's budget in one year, or a project's. */
export interface BudgetPeriod extends Budget {
  year: number | null;
}

export type Draw = BudgetPeriod & { amount: Minor };

export const periodOf = (budget: Budget, year: number): BudgetPeriod => ({
  ...budget,
  year: budget.targetType === 'dept' ? year : null,
});

/** How much `charges` take from each budget. A department's cost also counts for those above it. */
export function drawsOf(charges: readonly Charge[], budgets: ReadonlyMap<string, Budget>, directory: Directory) {
  const draws = charges.flatMap(({ departmentId, projectId, expenseDate, amount }) =>
    [...directory.departmentChain(departmentId), projectId]
      .flatMap((id) => budgets.get(id ?? '') ?? [])
      .map((budget): Draw => ({ ...periodOf(budget, Number(expenseDate.slice(0, 4))), amount })),
  );
  return summedBy(draws, ({ targetId, year }) => `${targetId} ${year}`).filter(({ amount }) => amount !== 0);
}

/** The percentage never reads as 80 below the warning, nor as 100 above the budget. */
export function standingOf(period: BudgetPeriod, used: Minor, currency: string): BudgetStanding {
  const { targetType, targetId, name, year, budget } = period;
  const isOver = used > budget;
  const whole = budget === 0 ? null : Number((BigInt(used) * 100n) / BigInt(budget));
  return {
    targetType,
    targetId,
    name,
    year,
    budget: toDecimal(budget, currency),
    left: toDecimal(budget - used, currency),
    percent: isOver && whole === 100 ? 101 : whole,
    level: isOver ? 'over' : (whole ?? 0) >= WARNING_PERCENT ? 'warning' : 'ok',
  };
}

/** Who is alerted when a cost overruns a budget: the leaders who answer for it, and the accountants. */
export function budgetWatchers(directory: Directory, personIds: readonly string[], overrun: readonly Target[]) {
  const holders = (role: 'leader' | 'accountant') =>
    directory.holdersOf(directory.holdersOf(role).length > 0 ? role : 'admin');
  const leaders = personIds.flatMap((userId) => directory.leaderOf(userId) ?? holders('leader'));
  const heads = overrun.flatMap(({ targetId }) => directory.departments.get(targetId)?.headUserId ?? []);
  return [...new Set([...leaders, ...heads, ...holders('accountant')])].filter((id) => directory.isActive(id));
}
