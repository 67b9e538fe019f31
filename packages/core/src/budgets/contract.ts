import { z } from 'zod';
import { target } from '../allocation/contract';
import { calendarDate, decimal, decimalInput, id, page } from '../http/fields';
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

const budgetCheck = standing.extend({
  used: decimal.describe('By everything but this document'),
  amount: decimal.describe('This document’s part'),
});
export type BudgetCheck = z.infer<typeof budgetCheck>;

export const budgetChecks = z
  .array(budgetCheck)
  .describe('The budgets that it draws on, as they stand now. Empty for a draft');

export const budgetUse = standing.extend({
  opening: decimal.describe('Used before the company moved in'),
  paid: decimal,
  approved: decimal,
  pending: decimal,
  used: decimal.describe('The sum of those four'),
});
export type BudgetUse = z.infer<typeof budgetUse>;

const charge = z.strictObject({
  departmentId: id.nullable().default(null),
  projectId: id.nullable().default(null),
  expenseDate: calendarDate,
  amount: decimalInput,
});

export const budgetRoutes = defineRoutes({
  checkBudgets: {
    method: 'POST',
    path: '/budgets/check',
    summary: 'Say how the budgets would stand if these costs were submitted. It changes nothing',
    access: 'member',
    body: z.object({
      charges: z.array(charge).max(1000),
      travelRequestId: id.nullish().describe('The trip whose estimate they take the place of'),
    }),
    reply: z.object({ budgets: z.array(budgetCheck) }),
  },
  listBudgets: {
    method: 'GET',
    path: '/budgets',
    summary: 'List every budget with what is used of it: a department’s in one year, a project’s over its life',
    access: BOOKKEEPERS,
    query: z.object({ year: z.coerce.number<number>().int().min(1970).max(2199).optional() }),
    reply: page(budgetUse),
  },
});
