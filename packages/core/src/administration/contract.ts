import { z } from 'zod';
import { CRM_KINDS } from '../crm/contract';
import { bytes, calendarDate, decimal, id, name } from '../http/fields';
import { defineRoutes } from '../http/route';
import { ADMINS, BOOKKEEPERS } from '../members/roles';

const held = z.array(z.object({ id, number: z.string(), title: z.string(), amount: decimal }));

const departure = z.object({
  owed: held.describe('Advances, each with what is outstanding. They block leaving'),
  inApproval: held.describe('What the caller filed or applied for. They block leaving'),
  beingPaid: held.describe('Advances in an open pay run. They block leaving'),
  unpaid: held.describe('Approved advances, which leaving cancels'),
  lastAdmin: z.boolean(),
  onlyMember: z.boolean(),
});
export type Departure = z.infer<typeof departure>;

const count = z.int();

const overview = z.object({
  members: count,
  invitations: count,
  departments: count,
  projects: count,
  budgets: count,
  types: count,
  limitedTypes: count,
  subjects: count,
  grades: count,
  claimSteps: count.nullable().describe('Null when submitters pick their approvers'),
  standIns: count,
  payingAccounts: count,
  sheetFares: count,
  deals: count,
  crm: z.object({ kind: z.enum(CRM_KINDS), failed: z.boolean() }).nullable(),
  policyVersion: count.nullable(),
  latestRateDate: calendarDate.nullable(),
  closedThrough: calendarDate.nullable(),
  outstanding: decimal,
  currencyFixed: z.boolean().describe('Something has been submitted or paid'),
  server: z.object({
    publicUrl: z.string().nullable(),
    loopbackOnly: z.boolean().describe('No other device can reach the server'),
    sendsMail: z.boolean(),
  }),
});
export type Overview = z.infer<typeof overview>;

export const administrationRoutes = defineRoutes({
  getOverview: {
    method: 'GET',
    path: '/companies/overview',
    summary: 'Read how far each part of the company is set up',
    access: BOOKKEEPERS,
    reply: overview,
  },
  getDeparture: {
    method: 'GET',
    path: '/companies/leave',
    summary: 'List what stops the caller from leaving the company',
    access: 'member',
    reply: departure,
  },
  leaveCompany: { method: 'POST', path: '/companies/leave', summary: 'Leave the company', access: 'member' },
  exportCompany: {
    method: 'POST',
    path: '/companies/export',
    summary: 'Get the company’s records and files as one ZIP file',
    access: ADMINS,
    reply: bytes,
  },
  deleteCompany: {
    method: 'POST',
    path: '/companies/delete',
    summary: 'Delete a company of which the caller is the only member, with all its records and files',
    access: ADMINS,
    body: z.object({ name: name.describe('The company’s name, as confirmation') }),
  },
});
