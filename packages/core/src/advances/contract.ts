import { z } from 'zod';
import { documentBase, draftFields, payeeFields } from '../documents/contract';
import { byId, calendarDate, decimal, decimalInput, id, page, referencePageQuery, text } from '../http/fields';
import { defineRoutes } from '../http/route';
import { tripSummary } from '../travel-requests/contract';

export const REPAYMENT_METHODS = ['cash', 'transfer', 'payroll'] as const;
export type RepaymentMethod = (typeof REPAYMENT_METHODS)[number];

/** How a claim, or its payment, names the advances to offset. */
export const offsetFields = z
  .object({
    offsets: z
      .array(
        z.object({
          advanceId: id,
          amount: decimalInput,
          outstanding: decimalInput.optional().describe('As the cashier saw it. If it has changed, nothing is paid'),
        }),
      )
      .max(100),
    advanceOffset: decimalInput.describe('In place of `offsets`: taken from the trip’s advance, then from the oldest'),
  })
  .partial();
export type OffsetChoice = z.output<typeof offsetFields>;

export const claimOffset = z.object({ advanceId: id, number: z.string(), amount: decimal });

const advanceChanges = draftFields.extend({
  ...payeeFields.omit({ payeeId: true }).shape,
  amount: decimalInput.optional(),
  reason: text(200).optional().describe('Left out, it is the trip’s purpose, or just "Advance"'),
  travelRequestId: id.nullable().optional().describe('An approved trip that the applicant is on'),
  settleBy: calendarDate
    .nullable()
    .optional()
    .describe('By default 30 days after its trip ends, or after it is submitted'),
});
export type AdvanceChanges = z.output<typeof advanceChanges>;

const statementEntry = z.object({
  id,
  kind: z.enum(['advance', 'opening', 'offset', 'repayment', 'write_off']),
  date: calendarDate,
  amount: decimal.describe('What it added to the outstanding amount'),
  method: z.enum(REPAYMENT_METHODS).nullable(),
  reference: z.string().describe('Of a write-off, its reason'),
  claim: z.object({ id, number: z.string(), title: z.string(), readable: z.boolean() }).nullable(),
  recordedBy: id,
  reversalReason: z.string().nullable().describe('Set on an entry that reverses an earlier one'),
  reversed: z.boolean(),
});
export type StatementEntry = z.infer<typeof statementEntry>;

const balance = {
  reason: z.string(),
  travelRequestId: id.nullable(),
  settleBy: calendarDate.nullable(),
  outstanding: decimal,
  due: decimal.describe('The part of `outstanding` that a claim fell short of'),
  reserved: decimal.describe('The part of `outstanding` that open pay runs will offset'),
  overdue: z.boolean(),
};

export const advance = documentBase.extend({
  ...balance,
  kind: z.literal('advance'),
  trip: tripSummary.nullable(),
  paidAt: calendarDate.nullable(),
  statement: z.array(statementEntry),
});
export type Advance = z.infer<typeof advance>;

const openAdvance = z.object({
  ...balance,
  id,
  number: z.string(),
  applicantId: id,
  amount: decimal,
  paidAt: calendarDate,
  mayRepay: z.boolean().describe('Whether the caller may record a repayment'),
});
export type OpenAdvance = z.infer<typeof openAdvance>;

export const advanceRoutes = defineRoutes({
  listAdvances: {
    method: 'GET',
    path: '/advances',
    summary: 'List the outstanding advances that the caller may read, the oldest first',
    access: 'member',
    query: referencePageQuery.extend({
      applicantId: id.optional(),
      asOf: calendarDate.optional().describe('As they stood at the end of this day'),
    }),
    reply: page(openAdvance).extend({ total: decimal }),
  },
  saveAdvance: {
    method: 'POST',
    path: '/advances',
    summary: 'Create a draft advance, or change the draft that has this id',
    access: 'member',
    creates: true,
    body: advanceChanges.extend({ id: id.optional() }),
    reply: advance,
  },
  updateAdvance: {
    method: 'PATCH',
    path: '/advances/:id',
    summary: 'Change a draft advance',
    access: 'member',
    params: byId,
    body: advanceChanges,
    reply: advance,
  },
});
