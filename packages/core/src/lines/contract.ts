import { z } from 'zod';
import { allocation, allocationsInput } from '../allocation/contract';
import { customValue, MAX_CUSTOM_FIELDS } from '../chart/custom-fields';
import { filePath, storedFile } from '../files/contract';
import {
  byId,
  calendarDate,
  currency,
  decimal,
  decimalInput,
  id,
  page,
  pageQuery,
  text,
  version,
} from '../http/fields';
import { defineRoutes } from '../http/route';
import { INVOICE_FLAGS, MAX_INVOICE_NO } from './invoice-checks';

export const MAX_RECEIPTS = 20;
export const MAX_DAYS = 366;
export const MAX_SHARERS = 200;

const lineInput = z.strictObject({
  version: version.optional(),
  ownerId: id.optional().describe('Whose expense it is. The caller’s, for a new one'),
  date: calendarDate.optional().describe('Today, for a new one'),
  typeId: id.nullable().default(null),
  amount: decimalInput.optional().describe('With tax. Negative for a refund. Worked out, if there is a quantity'),
  quantity: decimalInput.nullable().default(null).describe('For a type that is paid at the company’s rate'),
  days: z.int().min(1).max(MAX_DAYS).default(1).describe('For a type that is entered over nights or days, from `date`'),
  // Room for the values of an earlier type beside those of its own.
  customValues: z
    .array(customValue)
    .max(3 * MAX_CUSTOM_FIELDS)
    .default([]),
  taxAmount: decimalInput.nullable().default(null),
  currency: currency.optional().describe('The home currency, for a new one'),
  cardAmount: decimalInput
    .nullable()
    .default(null)
    .describe('What a card was charged for it in the home currency, if the company accepts that'),
  merchant: text(200).default(''),
  note: text(2000).default(''),
  invoiceNo: text(MAX_INVOICE_NO).nullable().default(null),
  overReason: text(500).default(''),
  sharedWithIds: z.array(id).max(MAX_SHARERS).default([]).describe('The other members who shared it'),
  allocations: allocationsInput.default([]).describe('Its own split, for a claim that is allocated per line'),
  receiptPaths: z.array(filePath).max(MAX_RECEIPTS).default([]),
});
export type LineInput = z.output<typeof lineInput>;

const cut = z.object({
  from: decimal.describe('What was claimed'),
  to: decimal.nullable().describe('What was allowed. Null if it was struck'),
  currency: z.string(),
  byId: id,
  reason: z.string(),
});
export type Cut = z.infer<typeof cut>;

export const expenseLine = z.object({
  id,
  version,
  claimId: id.nullable(),
  ownerId: id,
  createdById: id,
  date: calendarDate,
  typeId: id.nullable(),
  subjectId: id.nullable().describe('Frozen when its claim is submitted'),
  amount: decimal,
  quantity: decimal.nullable(),
  unit: z.string(),
  unitRate: decimal.nullable().describe('Follows the type until its claim is submitted'),
  days: z.int(),
  cut: cut.nullish().describe('Set once an approver has lowered or struck it'),
  customValues: z.array(customValue),
  taxAmount: decimal.nullable(),
  taxDeductible: z.boolean().describe('Frozen with the subject, and false until then'),
  currency: z.string(),
  cardAmount: decimal.nullable(),
  rate: decimal.nullable().describe('The table’s, or the one that `cardAmount` implies'),
  tableRate: decimal.nullable().describe('Given beside a `cardAmount`'),
  rateDate: calendarDate.nullable().describe('Of the table’s rate'),
  ratePending: z.boolean(),
  homeAmount: decimal.nullable(),
  merchant: z.string(),
  note: z.string(),
  invoiceNo: z.string().nullable(),
  invoiceFlags: z.array(z.enum(INVOICE_FLAGS)).describe('For approvers to look at. None of them blocks'),
  overStandard: z.boolean(),
  overBy: decimal.nullable().describe('In the home currency. Every expense of a day repeats that day’s excess'),
  overPart: decimal.nullable().describe('This expense’s own part of the excess, which reports sum'),
  overReason: z.string(),
  sharedWithIds: z.array(id),
  allocations: z.array(allocation),
  receiptPaths: z.array(z.string()),
  receipts: z.array(storedFile),
});
export type ExpenseLine = z.infer<typeof expenseLine>;

const habits = z.object({
  typeIds: z.array(id).describe('Most used first'),
  merchants: z.array(z.object({ merchant: z.string(), typeId: id })).describe('Each with its last type, newest first'),
});
export type Habits = z.infer<typeof habits>;

export const lineRoutes = defineRoutes({
  listLines: {
    method: 'GET',
    path: '/lines',
    summary: 'List the unfiled expenses that the caller owns, recorded or may claim as a delegate',
    access: 'member',
    query: pageQuery(1000, 200).extend({ ownerId: id.optional() }),
    reply: page(expenseLine),
  },
  getHabits: {
    method: 'GET',
    path: '/lines/habits',
    summary: 'Read the types and merchants of the caller’s latest expenses',
    access: 'member',
    reply: habits,
  },
  getLine: {
    method: 'GET',
    path: '/lines/:id',
    summary: 'Read an expense',
    access: 'member',
    params: byId,
    reply: expenseLine,
  },
  saveLine: {
    method: 'PUT',
    path: '/lines/:id',
    summary: 'Create or replace an expense, under an id that the client made',
    access: 'member',
    params: byId,
    body: lineInput,
    reply: expenseLine,
  },
  deleteLine: {
    method: 'DELETE',
    path: '/lines/:id',
    summary: 'Delete an expense that is unfiled or on a draft',
    access: 'member',
    params: byId,
    query: z.object({
      version: z.coerce
        .number<number>()
        .int()
        .optional()
        .describe('The version that the user saw. A stale one gets 409'),
    }),
  },
});
