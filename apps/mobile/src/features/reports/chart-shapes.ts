import { daysBetween, type BudgetUse, type ReportRow } from '@defray/core';
import { clamp } from 'es-toolkit';
import { LEVEL_TONES } from '@/features/budgets/budget-panel';
import type { ReportView } from './use-report-view';

/** A rectangle of a row's bar, for the screen and for paper. `x` and `width` are in percent. */
export type Shape = {
  ink: 'accent' | 'warning' | 'danger' | 'ink' | 'edge' | 'rule';
  x?: number;
  y: number;
  width: number;
  height: number;
  opacity?: number;
};

const THINNEST = 2;
const MARK = 0.5;

export const STAGE_OPACITY = { paid: 1, approved: 0.6, pending: 0.3 };

/** From 0 to 1. There is none for a project's budget, or for any other report. */
export function yearGone({ isBudgets, query, period: { current }, today }: ReportView) {
  if (!isBudgets || query.by !== 'department' || !current) return undefined;
  return clamp((daysBetween(current.from, today) + 1) / (daysBetween(current.from, current.to) + 1), 0, 1);
}

function budgetShapes(use: BudgetUse, gone: number | undefined): Shape[] {
  const whole = Math.max(Number(use.budget), Number(use.used)) || 1;
  const lengthOf = (amount: number) => (Math.max(0, amount) / whole) * 100;
  const placeOf = (part: number) => Math.max(0, lengthOf(Number(use.budget) * part) - MARK);
  const parts = { paid: Number(use.opening) + Number(use.paid), approved: use.approved, pending: use.pending };

  const shapes: Shape[] = [{ ink: 'rule', y: 3, width: 100, height: 12 }];
  let x = 0;
  for (const stage of ['paid', 'approved', 'pending'] as const) {
    const width = lengthOf(Number(parts[stage]));
    shapes.push({ ink: LEVEL_TONES[use.level], x, y: 3, width, height: 12, opacity: STAGE_OPACITY[stage] });
    x += width;
  }
  for (const part of [0.8, 1]) shapes.push({ ink: 'ink', x: placeOf(part), y: 0, width: MARK, height: 18 });
  if (gone !== undefined) shapes.push({ ink: 'edge', y: 20, width: placeOf(gone) + MARK, height: 4 });
  return shapes;
}

/** Gives the shapes of each row of a report, on one scale. */
export function shapesFor(view: ReportView, rows: readonly ReportRow[]) {
  const longest = rows.reduce((most, { amount, against = 0 }) => Math.max(most, Number(amount), Number(against)), 0);
  const lengthOf = (amount: string) => (Number(amount) > 0 ? Math.max(THINNEST, (Number(amount) / longest) * 100) : 0);
  const isCompared = hasAgainst(rows);

  return ({ amount, against = '0', budget }: ReportRow) => {
    const bars: Shape[] = [
      { ink: 'accent', y: 0, width: lengthOf(amount), height: 12 },
      { ink: 'edge', y: 16, width: lengthOf(against), height: 5 },
    ];
    const shapes = budget ? budgetShapes(budget, yearGone(view)) : bars.slice(0, isCompared ? 2 : 1);
    return { shapes, height: Math.max(...shapes.map(({ y, height }) => y + height)) };
  };
}

export const hasAgainst = (rows: readonly ReportRow[]) => rows.some(({ against }) => Number(against));
