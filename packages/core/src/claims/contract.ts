import { z } from 'zod';
import { claimOffset, offsetFields } from '../advances/contract';
import { allocation, allocationMode, allocationsInput } from '../allocation/contract';
import { budgetChecks } from '../budgets/contract';
import { documentBase, draftFields, payeeFields } from '../documents/contract';
import { byId, decimal, id, text } from '../http/fields';
import { defineRoutes } from '../http/route';
import { expenseLine } from '../lines/contract';
import { tripSummary } from '../travel-requests/contract';

export const MAX_CLAIM_LINES = 1000;

const claimChanges = draftFields.extend({
  ...payeeFields.shape,
  ...offsetFields.shape,
  title: text(200).optional().describe('Suggested from the trip or the expenses while it is empty'),
  travelRequestId: id.nullable().optional().describe('An approved trip that the applicant is on'),
  lineIds: z.array(id).max(MAX_CLAIM_LINES).optional(),
  allocationMode: allocationMode.nullish().describe('Null is per line if only expenses have allocations, else whole'),
  allocations: allocationsInput.optional().describe('The split of the whole claim'),
});
export type ClaimChanges = z.output<typeof claimChanges>;

export const claim = documentBase.extend({
  kind: z.literal('claim'),
  typedTitle: z.string().describe('Empty while `title` is a suggestion'),
  travelRequestId: id.nullable(),
  trip: tripSummary.nullable(),
  totalHome: decimal,
  offsets: z.array(claimOffset),
  advanceOffset: decimal,
  netPayable: decimal.describe('Below zero, the amount due from the payee'),
  lines: z.array(expenseLine),
  allocationMode,
  typedAllocation: z.object({ allocationMode: allocationMode.nullable(), allocations: z.array(allocation) }),
  allocations: z.array(allocation).describe('What each target bears in all'),
  defaultBearer: z
    .object({ departmentId: id.nullable(), projectId: id.nullable() })
    .describe('Who bears what is not allocated'),
  budgets: budgetChecks,
});
export type Claim = z.infer<typeof claim>;

export const claimRoutes = defineRoutes({
  saveClaim: {
    method: 'POST',
    path: '/claims',
    summary: 'Create a draft claim, or change the draft that has this id',
    access: 'member',
    creates: true,
    body: claimChanges.extend({ id: id.optional() }),
    reply: claim,
  },
  updateClaim: {
    method: 'PATCH',
    path: '/claims/:id',
    summary: 'Change a draft claim',
    access: 'member',
    params: byId,
    body: claimChanges,
    reply: claim,
  },
});
