import { z } from 'zod';
import { claim } from '../claims/contract';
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
  getVouchers: {
    method: 'GET',
    path: '/documents/:id/vouchers',
    summary: 'Read what a document has posted, and what paying it will post',
    access: BOOKKEEPERS,
    params: byId,
    reply: z.object({ posted: z.array(journalEntry), preview: voucher.nullable() }),
  },
});
