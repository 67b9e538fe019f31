import { z } from 'zod';
import { DOCUMENT_KINDS } from '../documents/kinds';
import { id, page, timestamp } from '../http/fields';
import { defineRoutes } from '../http/route';
import { ROLES } from '../members/roles';

const flowStep = z.discriminatedUnion('by', [
  z.object({ by: z.enum(['leader', 'cost_owners']) }),
  z.object({ by: z.literal('role'), role: z.enum(ROLES) }),
]);
export type FlowStep = z.infer<typeof flowStep>;

const approvalFlow = z.object({ docType: z.enum(DOCUMENT_KINDS), steps: z.array(flowStep) });
export type ApprovalFlow = z.infer<typeof approvalFlow>;

export const step = z.object({
  round: z.int(),
  order: z.int(),
  kind: z.enum(['confirm', 'approve']),
  basis: z.enum(['applicant', 'payee', 'charge_to', 'leader', 'cost_owners', 'role']).describe('Why the step exists'),
  personId: id.nullable().describe('Who is to confirm, or whose leader is to approve'),
  role: z.enum(ROLES).nullable().describe('The role that the flow names'),
  pool: z.enum(ROLES).nullable().describe('The role whose holders were given the step, if it went to no one by name'),
  approverIds: z.array(id).describe('Any one of these may decide'),
  approverId: id.nullable().describe('Who decided, or the only one who can'),
  own: z.boolean().describe('An admin with nobody else to turn to decides their own document'),
  decision: z.enum(['pending', 'approved', 'rejected']),
  comment: z.string().nullable(),
  at: timestamp.nullable(),
});
export type Step = z.infer<typeof step>;

export const flowRoutes = defineRoutes({
  listFlows: {
    method: 'GET',
    path: '/flows',
    summary: 'List the approval flow of each kind of document',
    access: 'member',
    reply: page(approvalFlow),
  },
});
