import { z } from 'zod';
import { calendarDate, decimal, id } from '../http/fields';
import { defineRoutes } from '../http/route';

export const GROUPINGS = ['type', 'department', 'project', 'person'] as const;
export type Grouping = (typeof GROUPINGS)[number];

const spendingReport = z.object({
  rows: z.array(
    z.object({
      id: id.nullable().describe('Null for costs with no such target'),
      name: z.string().nullable(),
      amount: decimal,
    }),
  ),
  total: decimal,
});
export type SpendingReport = z.infer<typeof spendingReport>;

export const reportRoutes = defineRoutes({
  getSpendingReport: {
    method: 'GET',
    path: '/reports/spending',
    summary: 'Sum the paid claims that the caller may report on, by payment date. A person is the charge-to person',
    access: 'member',
    query: z.strictObject({
      by: z.enum(GROUPINGS).default('type'),
      from: calendarDate.optional(),
      to: calendarDate.optional(),
    }),
    reply: spendingReport,
  },
});
