import { z } from 'zod';
import { id, page, pageQuery, timestamp } from '../http/fields';
import { defineRoutes } from '../http/route';
import { BOOKKEEPERS } from '../members/roles';

/** Documents have their timelines and money has the journal, so this log is of everything else. */
export const AUDIT_SUBJECTS = {
  people: ['member', 'invitation', 'delegation'],
  accounts: ['bank_account', 'paying_account'],
  approval: ['flow', 'stand_in'],
  chart: ['expense_type', 'subject', 'grade'],
  budgets: ['department', 'project', 'budget'],
  rates: ['rate', 'fare_policy', 'fare_source', 'fare_sheet'],
  company: ['company', 'policy', 'crm'],
} as const;

export type AuditTopic = keyof typeof AUDIT_SUBJECTS;
export const AUDIT_TOPICS = Object.keys(AUDIT_SUBJECTS) as AuditTopic[];

const values = z.record(z.string(), z.unknown());

const auditEntry = z.object({
  id: z.int(),
  at: timestamp,
  actorId: id,
  subject: z.enum(Object.values(AUDIT_SUBJECTS).flat()),
  subjectId: z.string(),
  type: z.string().describe('What happened, such as `created`, `changed` or `removed`'),
  known: z.record(z.string(), z.string()).describe('What the record was called then: its name, code, bank and so on'),
  before: values,
  after: values,
});
export type AuditEntry = z.infer<typeof auditEntry>;

export const auditRoutes = defineRoutes({
  listAuditEntries: {
    method: 'GET',
    path: '/audit',
    summary: 'List who changed which setting, with before and after, newest first',
    access: BOOKKEEPERS,
    query: pageQuery(200).extend({ topic: z.enum(AUDIT_TOPICS).optional(), actorId: id.optional() }),
    reply: page(auditEntry),
  },
});
