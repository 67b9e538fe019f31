import { firstLimits, type ExpenseType, type LimitPair } from '@defray/core';

/** Whose limits a column of the table holds. */
export type Column = { id: string; title: string; note: string } & (
  { of: 'everyone' | 'gradeLimits' } | { of: 'personLimits'; gradeId: string | null }
);

export const LIMITS = [
  ['perItemLimit', 'item'],
  ['perDayLimit', 'day'],
] as const;

/** The limits that a column sets for a type, and those that apply where it sets none. */
export function limitsIn(column: Column, type: ExpenseType): Record<'own' | 'inherited', LimitPair<string>> {
  if (column.of === 'everyone') return { own: type, inherited: firstLimits() };
  const grade = column.of === 'personLimits' ? type.gradeLimits[column.gradeId ?? ''] : undefined;
  return { own: firstLimits(type[column.of][column.id]), inherited: firstLimits(grade, type) };
}
