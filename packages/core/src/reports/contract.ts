import { z } from 'zod';
import { budgetUse } from '../budgets/contract';
import { unconvertedDeals } from '../crm/contract';
import { bytes, calendarDate, decimal, id, page, pageQuery, text } from '../http/fields';
import { defineRoutes } from '../http/route';
import { TABLE_FORMATS, tableLanguage } from '../imports/contract';
import { BOOKKEEPERS } from '../members/roles';
import { REPORT_NAMES } from './kinds';
import { EXTRAS, GROUPINGS, PERSON_ROLES, SIDES } from './terms';

const stage = z.enum(['paid', 'approved', 'pending']);

const period = { from: calendarDate.optional(), to: calendarDate.optional() };

const reportQuery = z.strictObject({
  ...period,
  report: z.enum(REPORT_NAMES).default('spending'),
  by: z.enum(GROUPINGS).optional().describe('By default the first grouping that the report has'),
  rollUp: z.enum(['true', 'false']).optional().describe('A department’s row includes those below it'),
  compareFrom: calendarDate.optional().describe('With `compareTo`, a period whose figures are given as `against`'),
  compareTo: calendarDate.optional(),
  typeId: id.optional(),
  departmentId: id.optional().describe('With the departments below it'),
  projectId: id.optional(),
  personId: id.optional(),
  personAs: z.enum(PERSON_ROLES).default('chargeTo').describe('Who counts as the person'),
  basis: z.enum(['payment', 'expense']).default('payment').describe('What is unpaid always goes by expense date'),
  include: z
    .string()
    .regex(new RegExp(`^((${EXTRAS.join('|')})(,|$))*$`), `Expected some of ${EXTRAS.join()}`)
    .default('')
    .describe('What counts beside paid claims'),
});
export type AskedReport = z.output<typeof reportQuery>;
export type ReportQuery = AskedReport & Required<Pick<AskedReport, 'by'>>;

const against = decimal.optional().describe('What it is held against: the earlier period, a budget or an estimate');

const reportRow = z.object({
  id: z.string().nullable().describe('Null for costs with no such target. For a month, its first day'),
  name: z.string().nullable(),
  code: z.string().optional().describe('Of a subject'),
  depth: z.int().optional().describe('In a tree. The rows of depth 0 sum to the total'),
  amount: decimal,
  against,
  budget: budgetUse.optional(),
});
export type ReportRow = z.infer<typeof reportRow>;

const report = z.object({
  rows: z.array(reportRow),
  total: decimal,
  against,
  budget: budgetUse.optional(),
  unconverted: unconvertedDeals.optional(),
});
export type Report = z.infer<typeof report>;

const figureChoice = z.object({
  row: text(200).optional().describe('The id of one row of the report, or "-" for the row without one'),
  stage: stage.optional(),
  side: z.enum(SIDES).optional().describe('Of the sales report. By default its earning'),
});
export type LinesQuery = ReportQuery & z.output<typeof figureChoice>;

const reportLine = z.object({
  id: z.string(),
  source: z.enum(['line', 'vendor', 'trip', 'deal']),
  recordId: id.nullable().describe('The document or vendor payment. Null if the caller may not open it'),
  number: z.string().nullable(),
  title: z.string().describe('The merchant, vendor or purpose. Empty for a document that the caller may not open'),
  invoiceNo: z.string().nullable(),
  stage,
  reversal: z.boolean(),
  date: calendarDate,
  paidOn: calendarDate.nullable(),
  typeId: id.nullable(),
  subjectId: id.nullable(),
  departmentId: id.nullable(),
  projectId: id.nullable(),
  applicantId: id.nullable(),
  chargeToId: id.nullable(),
  payeeId: id.nullable(),
  amount: decimal.describe('Its part of the figure'),
  against,
  deal: z
    .object({
      account: z.string().nullable(),
      owner: z.string().nullable(),
      amount: decimal,
      currency: z.string(),
      hasRate: z.boolean(),
    })
    .optional()
    .describe('As its CRM has it'),
});
export type ReportLine = z.infer<typeof reportLine>;

const read = { method: 'GET', access: 'member' } as const;

export const reportRoutes = defineRoutes({
  getSpendingReport: {
    ...read,
    path: '/reports/spending',
    summary: 'Sum the spending that the caller may report on. By default that is paid claims, by payment date',
    query: reportQuery.omit({ report: true }),
    reply: report,
  },
  getReport: {
    ...read,
    path: '/reports/summary',
    summary: 'Get the rows and the total of any report. A filter that the report does not have is ignored',
    query: reportQuery,
    reply: report,
  },
  listReportLines: {
    ...read,
    path: '/reports/lines',
    summary: 'List what lies behind a report’s total or one of its rows: what is unpaid, then the latest paid first',
    query: reportQuery.extend({ ...figureChoice.shape, ...pageQuery(200).shape }),
    reply: page(reportLine),
  },
  exportReport: {
    ...read,
    path: '/reports/export',
    summary: 'Download a report’s rows, or every line behind them, as a spreadsheet',
    query: reportQuery.extend({
      ...figureChoice.shape,
      content: z.enum(['rows', 'lines']).default('rows'),
      format: z.enum(TABLE_FORMATS).default('xlsx'),
      language: tableLanguage,
    }),
    reply: bytes,
  },
  downloadArchive: {
    ...read,
    path: '/reports/archive',
    summary: 'Download the original receipts and e-invoices of all that was paid in a period, as a ZIP with an index',
    access: BOOKKEEPERS,
    query: z.strictObject({ ...period, language: tableLanguage }),
    reply: bytes,
  },
});
