import { z } from 'zod';
import { DOCUMENT_KINDS } from '../documents/kinds';
import { decimal, decimalInput, id, page, timestamp } from '../http/fields';
import { defineRoutes } from '../http/route';
import { ADMINS, ROLES } from '../members/roles';

export const MAX_FLOW_STEPS = 10;

export const STEP_ROLES = ['leader', 'accountant', 'cashier', 'admin'] as const;

const docType = z.enum(DOCUMENT_KINDS);
const mode = z.enum(['fixed', 'flexible']).describe('In a flexible flow the submitter picks the approvers');

const stepWith = <Terms extends z.ZodRawShape>(terms: Terms) =>
  z.union([
    z.strictObject({ by: z.enum(['leader', 'cost_owners']), ...terms }),
    z.strictObject({ by: z.literal('role').default('role'), role: z.enum(STEP_ROLES), ...terms }),
    z.strictObject({ by: z.literal('member').default('member'), userId: id, ...terms }),
  ]);

const flowStep = stepWith({
  order: z.int(),
  above: decimal.optional().describe('The step applies only above this amount in the home currency'),
});
export type FlowStep = z.infer<typeof flowStep>;

const approvalFlow = z.object({ docType, mode, steps: z.array(flowStep) });
export type ApprovalFlow = z.infer<typeof approvalFlow>;

export const step = z.object({
  round: z.int(),
  order: z.int(),
  kind: z.enum(['confirm', 'approve']),
  basis: z
    .enum(['applicant', 'payee', 'charge_to', 'leader', 'cost_owners', 'department_head', 'role', 'member', 'chosen'])
    .describe('Why the step exists'),
  personId: id.nullable().describe('Whom the step names, or for `leader` and `cost_owners`, whose leader'),
  role: z.enum(ROLES).nullable().describe('The role that the flow names'),
  pool: z.enum(ROLES).nullable().describe('The role whose holders were given the step, if it went to no one by name'),
  approverIds: z.array(id).describe('Any one of these may decide'),
  approverId: id.nullable().describe('Who decided, or the only one who can, stand-ins aside'),
  standIns: z.array(z.object({ userId: id, forId: id })).describe('Those of `approverIds` who act for someone away'),
  reassigned: z.boolean().optional().describe('An admin gave the step to its holder'),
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
    reply: page(
      approvalFlow.extend({ lastApproverIds: z.array(id).describe('Whom the caller last picked in a flexible flow') }),
    ),
  },
  saveFlow: {
    method: 'PUT',
    path: '/flows/:docType',
    summary: 'Replace the flow of a kind of document. Submitted documents keep their steps',
    access: ADMINS,
    params: z.object({ docType }),
    body: z.object({
      mode: mode.default('fixed'),
      steps: z
        .array(stepWith({ order: z.int().optional().describe('As listed, by default'), above: decimalInput.nullish() }))
        .max(MAX_FLOW_STEPS)
        .optional()
        .describe('They stay as they are if left out'),
    }),
    reply: approvalFlow,
  },
});
