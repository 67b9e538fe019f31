import { z } from 'zod';
import { allocationMode, allocationsInput } from '../allocation/contract';
import { claim, MAX_CLAIM_LINES } from '../claims/contract';
import { byId, decimalInput, id, text, version } from '../http/fields';
import { defineRoutes } from '../http/route';
import { journalEntry, voucher } from '../journal/contract';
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

export const reviewRoutes = defineRoutes({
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
