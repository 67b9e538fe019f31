import { z } from 'zod';
import { payMethod } from '../documents/contract';
import { filePath, storedFile } from '../files/contract';
import {
  byId,
  calendarDate,
  decimal,
  decimalInput,
  id,
  page,
  pageQuery,
  referencePageQuery,
  text,
} from '../http/fields';
import { defineRoutes } from '../http/route';
import { MAX_RECEIPTS } from '../lines/contract';
import { CASHIERS, FINANCE } from '../members/roles';
import { payingAccountChoice } from '../payments/contract';

/** What says nothing about the money, and so can be corrected later. */
const description = z.strictObject({
  vendor: text(200).min(1),
  invoiceNo: text(200).nullish(),
  note: text(2000).optional(),
  receiptPaths: z.array(filePath).max(MAX_RECEIPTS).optional(),
});

const newDirectPayment = description.extend({
  amount: decimalInput,
  taxAmount: decimalInput.nullable().default(null),
  typeId: id,
  deptId: id.optional().describe('By default the trip’s, or else the one that new members start in'),
  projectId: id.nullish().describe('By default the trip’s. Null for none'),
  travelRequestId: id.nullable().default(null).describe('The trip whose estimate it uses up'),
  paidAt: z
    .union([calendarDate, z.iso.datetime({ offset: true })])
    .optional()
    .describe('Today by default'),
  method: payMethod.default('transfer'),
  payingAccountId: payingAccountChoice,
});
export type NewDirectPayment = z.output<typeof newDirectPayment>;

const directPaymentChanges = description.partial();
export type DirectPaymentChanges = z.output<typeof directPaymentChanges>;

const directPayment = z.object({
  id,
  vendor: z.string(),
  amount: decimal,
  taxAmount: decimal.nullable(),
  typeId: id,
  deptId: id,
  projectId: id.nullable(),
  travelRequestId: id.nullable(),
  paidAt: calendarDate,
  method: payMethod,
  payingAccountId: id.nullable(),
  invoiceNo: z.string().nullable(),
  note: z.string(),
  receipts: z.array(storedFile),
  recordedById: id,
  possibleDuplicate: z.boolean().describe('Another payment or an expense has its file, or its vendor, date and amount'),
  reversal: z.object({ date: calendarDate, reason: z.string() }).nullable(),
});
export type DirectPayment = z.infer<typeof directPayment>;

const vendor = directPayment.pick({ vendor: true, typeId: true, deptId: true });
export type Vendor = z.infer<typeof vendor>;

const one = { path: '/direct-payments/:id', params: byId, reply: directPayment } as const;

export const directPaymentRoutes = defineRoutes({
  listDirectPayments: {
    method: 'GET',
    path: '/direct-payments',
    summary: 'List what the company paid to vendors itself, newest first',
    access: FINANCE,
    query: pageQuery(200).extend({
      search: text(100).optional().describe('Part of a vendor, an invoice number or a note'),
    }),
    reply: page(directPayment),
  },
  listVendors: {
    method: 'GET',
    path: '/vendors',
    summary: 'List the vendors paid so far with their last type and department, the latest first',
    access: FINANCE,
    query: referencePageQuery,
    reply: page(vendor),
  },
  recordDirectPayment: {
    method: 'POST',
    path: '/direct-payments',
    summary: 'Record a payment to a vendor and post it to the ledger',
    access: CASHIERS,
    creates: true,
    body: newDirectPayment,
    reply: directPayment,
  },
  getDirectPayment: { ...one, method: 'GET', summary: 'Read a vendor payment', access: FINANCE },
  updateDirectPayment: {
    ...one,
    method: 'PATCH',
    summary: 'Correct the vendor, invoice number, note or files. To change what was posted, reverse it',
    access: CASHIERS,
    body: directPaymentChanges,
  },
  reverseDirectPayment: {
    ...one,
    method: 'POST',
    path: '/direct-payments/:id/reverse',
    summary: 'Reverse a vendor payment, which frees its invoice number',
    access: CASHIERS,
    body: z.object({ comment: text(2000).min(1) }),
  },
});
