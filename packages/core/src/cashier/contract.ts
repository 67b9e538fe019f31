import { z } from 'zod';
import { advance, claimOffset, REPAYMENT_METHODS } from '../advances/contract';
import { documentRow } from '../documents/contract';
import { byId, calendarDate, decimal, decimalInput, id, page, pageQuery, text } from '../http/fields';
import { defineRoutes } from '../http/route';
import { ENTRY_KINDS } from '../ledger/voucher';
import { FINANCE } from '../members/roles';
import { payingAccountChoice } from '../payments/contract';
import { documentAction, seenVersion, withReason } from '../workflow/contract';

const payable = documentRow.extend({
  offsets: z
    .array(claimOffset.extend({ outstanding: decimal }))
    .describe('Those that the claim proposes, lowered to what the claims before it leave'),
  offset: decimal.describe('What they take off'),
  payable: decimal,
  returned: z.boolean().describe('An earlier payment of it to the same account was reversed'),
  refused: z.boolean().describe('The bank refused its transfer to the same account in an earlier pay run'),
  notOffset: decimal.describe('What the payee would still owe once everything listed is paid'),
});
export type Payable = z.infer<typeof payable>;

const repayment = z.strictObject({
  ...seenVersion.shape,
  amount: decimalInput,
  method: z.enum(REPAYMENT_METHODS).default('cash'),
  paidOn: calendarDate.optional().describe('Today by default'),
  payingAccountId: payingAccountChoice,
  reference: text(140).default(''),
});
export type RepaymentInput = z.output<typeof repayment>;

const historyEntry = z.object({
  id,
  kind: z.enum(ENTRY_KINDS),
  date: calendarDate,
  party: z.string().describe('The member or the vendor'),
  memo: z.string(),
  amount: decimal.describe('What was paid, repaid or written off. Negative on a reversal'),
  offset: decimal,
  method: z.enum(REPAYMENT_METHODS).nullable(),
  reference: z.string(),
  documentId: id.nullable(),
  directPaymentId: id.nullable(),
  reversalReason: z.string().nullable().describe('Set on an entry that reverses an earlier one'),
  reversed: z.boolean(),
});
export type HistoryEntry = z.infer<typeof historyEntry>;

const onAdvance = { method: 'POST', access: 'member', params: byId, reply: advance } as const;

export const cashierRoutes = defineRoutes({
  listPayables: {
    method: 'GET',
    path: '/payables',
    summary: 'List as much of what waits for the caller to pay as one run holds, the oldest first',
    access: FINANCE,
    query: z.object({
      offsets: z.enum(['proposed', 'all']).default('proposed').describe('`all` also offsets what the claims leave out'),
    }),
    reply: z.object({ items: z.array(payable), total: decimal, more: z.boolean() }),
  },
  listPaymentHistory: {
    method: 'GET',
    path: '/payments',
    summary: 'List payments, repayments, write-offs and their reversals, newest first',
    access: FINANCE,
    query: pageQuery(200).extend({
      search: text(100).optional().describe('Part of a name, a number, a title or a reference, or an exact amount'),
      kind: z.enum([...ENTRY_KINDS, 'reversal']).optional(),
    }),
    reply: page(historyEntry),
  },
  reversePayment: documentAction('reverse', 'Reverse a payment, which leaves the document approved', withReason),
  switchAccount: documentAction(
    'switch-account',
    'As the payee, be paid to another saved account. Approvals stay',
    seenVersion.extend({ accountId: id.optional().describe('The payee’s default account if left out') }),
  ),
  recordRepayment: {
    ...onAdvance,
    path: '/advances/:id/repayments',
    summary: 'Record that an advance was paid back, whole or in part',
    creates: true,
    body: repayment,
  },
  writeOffAdvance: {
    ...onAdvance,
    path: '/advances/:id/write-off',
    summary: 'Write off what is outstanding, which closes the advance',
    body: withReason,
  },
  cancelAdvance: {
    ...onAdvance,
    path: '/advances/:id/cancel',
    summary: 'Close an approved advance that will not be paid',
    body: withReason,
  },
  reverseSettlement: {
    ...onAdvance,
    path: '/advances/:id/statement/:entryId/reverse',
    summary: 'Reverse a repayment or a write-off',
    params: byId.extend({ entryId: id }),
    body: withReason,
  },
});
