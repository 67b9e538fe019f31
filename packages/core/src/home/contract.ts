import { z } from 'zod';
import { documentRow } from '../documents/contract';
import { decimal } from '../http/fields';
import { defineRoutes } from '../http/route';

const home = z.object({
  toApprove: z.int().describe('Confirmations included'),
  toPay: z.int(),
  toPayAmount: decimal,
  drafts: z.int(),
  unreadNotifications: z.int(),
  unreadMessages: z.int(),
  unreadChats: z.array(documentRow).describe('The first few documents that have them'),
  incoming: z
    .object({ count: z.int(), amount: decimal, offset: decimal.describe('Already taken off `amount`') })
    .describe('What is submitted and will be paid to the caller'),
  inProgress: z
    .array(documentRow)
    .describe('The latest open documents that the caller filed, applied for or is paid by'),
  setup: z
    .object({ invited: z.boolean(), rolesAssigned: z.boolean(), bankAccount: z.boolean(), firstClaim: z.boolean() })
    .nullable()
    .describe('An admin’s checklist, until it is done or a claim has been paid'),
});
export type Home = z.infer<typeof home>;

export const homeRoutes = defineRoutes({
  getHome: { method: 'GET', path: '/home', summary: 'Read what waits for the caller', access: 'member', reply: home },
});
