import { z } from 'zod';
import { offsetFields } from '../advances/contract';
import { byId, bytes, calendarDate, decimal, id, page, pageQuery, timestamp } from '../http/fields';
import { defineRoutes } from '../http/route';
import { TABLE_FORMATS, tableLanguage } from '../imports/contract';
import { CASHIERS, FINANCE } from '../members/roles';
import { payingAccountChoice, paymentTerms } from '../payments/contract';
import { seenVersion } from '../workflow/contract';

export const MAX_RUN_ITEMS = 1000;

export const BANK_FILE_FORMATS = [...TABLE_FORMATS, 'pain.001.001.09', 'pain.001.001.03'] as const;
export type BankFileFormat = (typeof BANK_FILE_FORMATS)[number];

const runStatus = z.enum(['open', 'paid', 'cancelled']);

const payRunRow = z.object({
  id,
  number: z.int(),
  status: runStatus,
  payOn: calendarDate,
  payingAccountId: id.nullable(),
  count: z.int().describe('Without what the bank refused'),
  total: decimal,
  createdById: id,
  createdAt: timestamp,
});
export type PayRunRow = z.infer<typeof payRunRow>;

const payRun = payRunRow.extend({
  items: z.array(
    z.object({
      id,
      number: z.string(),
      title: z.string(),
      payeeId: id,
      payeeBank: z.object({ holder: z.string(), bank: z.string(), last4: z.string() }).nullable(),
      offset: decimal,
      payable: decimal,
      refused: z.boolean(),
    }),
  ),
});
export type PayRun = z.infer<typeof payRun>;

const settlement = paymentTerms.omit({ method: true, payingAccountId: true });

const newRun = z.strictObject({
  items: z
    .array(z.strictObject({ id, ...seenVersion.shape, ...offsetFields.shape }))
    .min(1)
    .max(MAX_RUN_ITEMS),
  payOn: calendarDate.optional().describe('The day on which the bank is asked to pay. Today by default'),
  payingAccountId: payingAccountChoice,
  paid: settlement.optional().describe('Marks it paid in the same step, where no bank file is needed'),
});
export type NewPayRun = z.output<typeof newRun>;

const outcome = settlement.extend({
  refusedIds: z.array(id).max(MAX_RUN_ITEMS).default([]).describe('The documents that the bank did not pay'),
});
export type PayRunOutcome = z.output<typeof outcome>;

export const payRunRoutes = defineRoutes({
  listPayRuns: {
    method: 'GET',
    path: '/pay-runs',
    summary: 'List pay runs, newest first',
    access: FINANCE,
    query: pageQuery(200).extend({ status: runStatus.optional() }),
    reply: page(payRunRow),
  },
  createPayRun: {
    method: 'POST',
    path: '/pay-runs',
    summary: 'Put approved documents in a run, which locks them and reserves their offsets',
    access: CASHIERS,
    creates: true,
    body: newRun,
    reply: payRun,
  },
  getPayRun: {
    method: 'GET',
    path: '/pay-runs/:id',
    summary: 'Read a pay run',
    access: FINANCE,
    params: byId,
    reply: payRun,
  },
  downloadBankFile: {
    method: 'GET',
    path: '/pay-runs/:id/file',
    summary: 'Get an open run’s transfers as a file for the bank',
    access: CASHIERS,
    params: byId,
    query: z.object({ format: z.enum(BANK_FILE_FORMATS).default('xlsx'), language: tableLanguage }),
    reply: bytes,
  },
  markPayRunPaid: {
    method: 'POST',
    path: '/pay-runs/:id/pay',
    summary: 'Record a run’s payments. What the bank refused goes back to the desk',
    access: CASHIERS,
    params: byId,
    body: outcome,
    reply: payRun,
  },
  cancelPayRun: {
    method: 'POST',
    path: '/pay-runs/:id/cancel',
    summary: 'Cancel a run of which the bank paid nothing',
    access: CASHIERS,
    params: byId,
    reply: payRun,
  },
});
