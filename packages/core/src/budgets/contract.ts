import { z } from 'zod';
import { target } from '../allocation/contract';
import { decimal, page } from '../http/fields';
import { defineRoutes } from '../http/route';
import { BOOKKEEPERS } from '../members/roles';

const standing = target.extend({
  name: z.string(),
  year: z.int().nullable().describe('Null for a project, whose budget is for its life'),
  budget: decimal,
  left: decimal.describe('Negative when it is overspent'),
  percent: z.int().nullable().describe('Null for a budget of zero'),
  level: z.enum(['ok', 'warning', 'over']).describe('A warning from 80%, and over above 100%'),
});
export type BudgetStanding = z.infer<typeof standing>;

export const budgetCheck = standing.extend({
  used: decimal.describe('By everything but this document'),
  amount: decimal.describe('This document’s part'),
});
export type BudgetCheck = z.infer<typeof budgetCheck>;

export const budgetChecks = z.array(budgetCheck).describe('The budgets that it draws on, as they stand now');

const budgetUse = standing.extend({
  opening: decimal.describe('Used before the company moved in'),
  paid: decimal,
  approved: decimal,
  pending: decimal,
  used: decimal.describe('The sum of those four'),
});
export type BudgetUse = z.infer<typeof budgetUse>;

export const budgetRoutes = defineRoutes({
  listBudgets: {
    method: 'GET',
    path: '/budgets',
    summary: 'List every budget with what is used of it: a department’s in one year, a project’s over its life',
    access: BOOKKEEPERS,
    query: z.object({ year: z.coerce.number<number>().int().min(1970).max(2199).optional() }),
    reply: page(budgetUse),
  },
});
