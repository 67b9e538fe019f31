import { z } from 'zod';
import { byId, id, page, referencePageQuery, text } from '../http/fields';
import { defineRoutes } from '../http/route';

export const bankDetails = z.object({
  holder: text(100).optional().describe('The member’s name by default'),
  bank: text(100).optional(),
  number: text(80),
});
export type BankDetails = z.output<typeof bankDetails>;

const bankAccount = z.object({
  id,
  userId: id,
  holder: z.string(),
  bank: z.string(),
  last4: z.string(),
  number: z.string().nullable().describe('Shown to its owner only'),
  isDefault: z.boolean(),
});
export type BankAccount = z.infer<typeof bankAccount>;

const fields = bankDetails.extend({ isDefault: z.boolean().optional() });

export const bankAccountRoutes = defineRoutes({
  listBankAccounts: {
    method: 'GET',
    path: '/bank-accounts',
    summary: 'List the caller’s accounts, or another member’s masked ones, the default first',
    access: 'member',
    query: referencePageQuery.extend({ userId: id.optional() }),
    reply: page(bankAccount),
  },
  addBankAccount: {
    method: 'POST',
    path: '/bank-accounts',
    summary: 'Save an account of the caller’s',
    access: 'member',
    creates: true,
    body: fields,
    reply: bankAccount,
  },
  updateBankAccount: {
    method: 'PATCH',
    path: '/bank-accounts/:id',
    summary: 'Change an account or make it the default. Submitted documents keep what they had',
    access: 'member',
    params: byId,
    body: fields.partial(),
    reply: bankAccount,
  },
  removeBankAccount: {
    method: 'DELETE',
    path: '/bank-accounts/:id',
    summary: 'Remove an account',
    access: 'member',
    params: byId,
  },
});
