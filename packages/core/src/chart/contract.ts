import { z } from 'zod';
import { byId, decimal, decimalInput, id, name, page, referencePageQuery, text, timestamp } from '../http/fields';
import { defineRoutes } from '../http/route';
import { BOOKKEEPERS } from '../members/roles';
import { limitChanges, limitsById } from '../standards/contract';
import { customField, MAX_CUSTOM_FIELDS } from './custom-fields';

export const CONTROLS = ['bank', 'cash', 'advances', 'input_tax', 'payroll', 'write_offs'] as const;
export type Control = (typeof CONTROLS)[number];

export const TYPE_ICONS = [
  'receipt',
  'plane',
  'train-front',
  'bed-double',
  'utensils',
  'car-taxi-front',
  'car',
  'fuel',
  'wine',
  'gift',
  'smartphone',
  'package',
  'printer',
  'laptop',
  'graduation-cap',
  'calendar-days',
  'bus',
  'coffee',
] as const;
export type TypeIcon = (typeof TYPE_ICONS)[number];

export const TYPE_COLOURS = ['accent', 'info', 'warning', 'danger', 'violet'] as const;
export type TypeColour = (typeof TYPE_COLOURS)[number];

/** How an expense is entered: as an amount, as a quantity at the company's rate, or as one amount for a stay. */
export const ENTRIES = ['amount', 'quantity', 'nights', 'days'] as const;
export type Entry = (typeof ENTRIES)[number];

const subject = z.object({
  id,
  code: z.string(),
  name: z.string(),
  parentId: id.nullable(),
  control: z.enum(CONTROLS).nullable(),
  exportUnderParent: z.boolean().describe('Journal exports use its parent’s code'),
  archived: z.boolean(),
});
export type Subject = z.infer<typeof subject>;

const newSubject = subject
  .pick({ parentId: true, exportUnderParent: true })
  .partial()
  .extend({ code: text(40).min(1), name });
export type NewSubject = z.output<typeof newSubject>;

const subjectChanges = newSubject
  .extend({ archived: z.boolean(), control: z.enum(CONTROLS).describe('Takes this role from the subject that has it') })
  .partial();
export type SubjectChanges = z.output<typeof subjectChanges>;

const expenseType = z.object({
  id,
  name: z.string(),
  subjectId: id,
  icon: z.enum(TYPE_ICONS),
  colour: z.enum(TYPE_COLOURS),
  order: z.int(),
  hint: text(300),
  entry: z.enum(ENTRIES),
  unit: text(20).describe('What a quantity counts, such as km'),
  unitRate: decimal.nullable().describe('What the company pays for one unit, in the home currency'),
  perItemLimit: decimal.nullable(),
  perDayLimit: decimal.nullable(),
  gradeLimits: limitsById.describe('By grade id. A limit that is set wins over the type’s'),
  personLimits: limitsById.describe('By user id, as far as the caller may know. One that is set wins over the grade’s'),
  receiptAbove: decimal.nullable().describe('A receipt is required above this amount: always if 0, never if null'),
  invoiceNoAbove: decimal.nullable().describe('The same for an invoice number'),
  departmentIds: z.array(id).max(1000).describe('Who may use it, with their sub-departments. Everyone, if empty'),
  taxDeductible: z.boolean(),
  customFields: z.array(customField),
  archived: z.boolean(),
});
export type ExpenseType = z.infer<typeof expenseType>;

const customFieldsInput = z
  .array(
    customField
      .partial({ id: true })
      .refine(({ kind, choices }) => kind !== 'choice' || choices.length > 0, 'Expected at least one choice'),
  )
  .max(MAX_CUSTOM_FIELDS)
  .refine((all) => new Set(all.map((field) => field.id ?? field)).size === all.length, 'Expected each id once');

const typeFields = expenseType
  .omit({ id: true, order: true })
  .extend({
    name,
    subject: newSubject.describe('A subject to create and pair, in place of subjectId'),
    unitRate: decimalInput.nullable(),
    perItemLimit: decimalInput.nullable(),
    perDayLimit: decimalInput.nullable(),
    gradeLimits: limitChanges,
    personLimits: limitChanges,
    receiptAbove: decimalInput.nullable(),
    invoiceNoAbove: decimalInput.nullable(),
    customFields: customFieldsInput,
  })
  .partial();

const typeChanges = typeFields.extend({
  swapWith: id.optional().describe('The type that holds subjectId. It takes this type’s subject in return'),
});
export type ExpenseTypeChanges = z.output<typeof typeChanges>;

const settings = expenseType.extend(subject.shape).partial();

const pairChange = z.object({
  id: z.int(),
  about: z.enum(['expense_type', 'subject']),
  created: z.boolean(),
  actorId: id,
  at: timestamp,
  before: settings,
  after: settings,
});
export type PairChange = z.infer<typeof pairChange>;

const pairActivity = z.object({
  year: z.int(),
  amount: decimal.describe('Submitted or paid, with an expense date in the year'),
  count: z.int(),
  paidToVendors: decimal.describe('Paid directly in the year, and not reversed'),
  openLines: z.int().describe('Expenses not yet submitted, which follow a remap'),
  drafts: z.int().describe('The draft claims that some of those are on'),
  history: z.array(pairChange).describe('The latest changes to the type and to its subject, newest first'),
});
export type PairActivity = z.infer<typeof pairActivity>;

export const chartRoutes = defineRoutes({
  listSubjects: {
    method: 'GET',
    path: '/subjects',
    summary: 'List the accounting subjects by code',
    access: 'member',
    query: referencePageQuery,
    reply: page(subject),
  },
  createSubject: {
    method: 'POST',
    path: '/subjects',
    summary: 'Create a subject',
    access: BOOKKEEPERS,
    creates: true,
    body: newSubject,
    reply: subject,
  },
  updateSubject: {
    method: 'PATCH',
    path: '/subjects/:id',
    summary: 'Change, move or archive a subject, or make it a control subject',
    access: BOOKKEEPERS,
    params: byId,
    body: subjectChanges,
    reply: subject,
  },
  listExpenseTypes: {
    method: 'GET',
    path: '/expense-types',
    summary: 'List the expense types in their order, archived ones included',
    access: 'member',
    query: referencePageQuery.extend({
      ownerId: id.optional().describe('Adds the personal limits of someone for whom the caller is filing'),
    }),
    reply: page(expenseType),
  },
  createExpenseType: {
    method: 'POST',
    path: '/expense-types',
    summary: 'Create an expense type on a free subject, or together with a new one',
    access: BOOKKEEPERS,
    creates: true,
    body: typeFields.required({ name: true }),
    reply: expenseType,
  },
  updateExpenseType: {
    method: 'PATCH',
    path: '/expense-types/:id',
    summary: 'Change, remap, swap or archive an expense type',
    access: BOOKKEEPERS,
    params: byId,
    body: typeChanges,
    reply: expenseType,
  },
  orderExpenseTypes: {
    method: 'POST',
    path: '/expense-types/order',
    summary: 'Put these expense types first, in this order',
    access: BOOKKEEPERS,
    body: z.object({ ids: z.array(id).max(5000) }),
  },
  getPairActivity: {
    method: 'GET',
    path: '/expense-types/:id/activity',
    summary: 'Read a type’s use this year, the drafts that a remap would touch, and its history',
    access: BOOKKEEPERS,
    params: byId,
    query: z.object({ swapWith: id.optional().describe('Counts this type’s drafts too, as a swap would touch them') }),
    reply: pairActivity,
  },
});
