import { z } from 'zod';
import { payMethod } from '../documents/contract';
import { filePath } from '../files/contract';
import { byId, calendarDate, id, page, referencePageQuery, text } from '../http/fields';
import { defineRoutes } from '../http/route';
import { MAX_RECEIPTS } from '../lines/contract';
import { FINANCE } from '../members/roles';

export const payingAccountChoice = id.nullish().describe('For a transfer. The company’s first account by default');

/** What the cashier says about a payment, whether of one document or of many. */
export const paymentTerms = z.strictObject({
  paidOn: calendarDate.optional().describe('Today by default'),
  method: payMethod.optional().describe('What the document asks for by default'),
  payingAccountId: payingAccountChoice,
  reference: text(140).default(''),
  proofPaths: z.array(filePath).max(MAX_RECEIPTS).optional(),
});
export type PaymentTerms = z.output<typeof paymentTerms>;

const payingAccount = z.object({
  id,
  holder: z.string(),
  bank: z.string(),
  number: z.string(),
  last4: z.string(),
  bic: z.string(),
  subjectId: id,
  archived: z.boolean(),
});
export type PayingAccount = z.infer<typeof payingAccount>;

const newAccount = z.strictObject({
  holder: text(100).optional().describe('The company’s name by default'),
  bank: text(100).optional(),
  number: text(80),
  bic: text(20).toUpperCase().optional(),
  subjectId: id.optional().describe('The chart’s bank subject by default'),
});
const accountChanges = newAccount.extend({ archived: z.boolean() }).partial();
export type PayingAccountChanges = z.output<typeof accountChanges>;

export const paymentRoutes = defineRoutes({
  listPayingAccounts: {
    method: 'GET',
    path: '/paying-accounts',
    summary: 'List the company’s own bank accounts, the default first',
    access: FINANCE,
    query: referencePageQuery,
    reply: page(payingAccount),
  },
  addPayingAccount: {
    method: 'POST',
    path: '/paying-accounts',
    summary: 'Add an account that the company pays from',
    access: FINANCE,
    creates: true,
    body: newAccount,
    reply: payingAccount,
  },
  updatePayingAccount: {
    method: 'PATCH',
    path: '/paying-accounts/:id',
    summary: 'Change or archive a paying account',
    access: FINANCE,
    params: byId,
    body: accountChanges,
    reply: payingAccount,
  },
});
