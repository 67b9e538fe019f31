import { z } from 'zod';
import { allocationMode, allocationsInput } from '../allocation/contract';
import { claim, MAX_CLAIM_LINES } from '../claims/contract';
import { filePath } from '../files/contract';
import { byId, decimalInput, id, text, version } from '../http/fields';
import { defineRoutes } from '../http/route';
import { journalEntry, voucher } from '../journal/contract';
import { MAX_RECEIPTS } from '../lines/contract';
import { BOOKKEEPERS } from '../members/roles';

const recoding = z
  .strictObject({
    version: version.describe('The version of the claim that the user saw'),
    typeId: id,
    taxAmount: decimalInput.nullable().describe('In the currency of the expense'),
    comment: text(2000),
  })
  .partial();
export type Recoding = z.output<typeof recoding>;

const reallocation = recoding.pick({ version: true, comment: true }).extend({
  allocationMode: allocationMode
    .optional()
    .describe('Whole if only `allocations` is given, and per line if only `lines`'),
  allocations: allocationsInput.optional(),
  lines: z
    .array(z.strictObject({ id, allocations: allocationsInput }))
    .max(MAX_CLAIM_LINES)
    .optional(),
});
export type Reallocation = z.output<typeof reallocation>;

const seen = z.strictObject({ version: recoding.shape.version });

const supplement = seen.extend({
  receiptPaths: z.array(filePath).max(MAX_RECEIPTS).default([]).describe('Added to those that it has'),
  note: text(2000).optional(),
  overReason: text(500).optional(),
});
export type Supplement = z.output<typeof supplement>;

const striking = seen.extend({ comment: text(2000).min(1) });

const lowering = striking.extend({
  amount: decimalInput.optional().describe('In the currency of the expense'),
  quantity: decimalInput.optional().describe('In place of `amount`, for an expense paid at the company’s rate'),
});
export type Lowering = z.output<typeof lowering>;

const onLine = <Body extends z.ZodType>(name: string, summary: string, body: Body) =>
  ({
    method: 'POST',
    path: `/documents/:id/lines/:lineId/${name}`,
    summary,
    access: 'member',
    params: byId.extend({ lineId: id }),
    body,
    reply: claim,
  }) as const;

export const reviewRoutes = defineRoutes({
  supplementLine: onLine('supplement', 'Add receipts, a note or a reason to an expense in approval', supplement),
  lowerLine: onLine('lower', 'As the current approver, lower an expense', lowering),
  strikeLine: onLine('strike', 'As the current approver, take an expense off the claim. It stays, unfiled', striking),
  recodeLine: {
    method: 'PATCH',
    path: '/documents/:id/lines/:lineId',
    summary: 'As an accountant, change the type or the tax of an expense on a claim that is not paid yet',
    access: 'member',
    params: byId.extend({ lineId: id }),
    body: recoding,
    reply: claim,
  },
  reallocateClaim: {
    method: 'PATCH',
    path: '/documents/:id/allocations',
    summary: 'As an accountant, change who bears a claim that is not paid yet',
    access: 'member',
    params: byId,
    body: reallocation,
    reply: claim,
  },
  getVouchers: {
    method: 'GET',
    path: '/documents/:id/vouchers',
    summary: 'Read what a document has posted, and what paying it will post',
    access: BOOKKEEPERS,
    params: byId,
    reply: z.object({ posted: z.array(journalEntry), preview: voucher.nullable() }),
  },
});
