import { z } from 'zod';
import { byId, decimal, decimalInput, id, name, page, referencePageQuery, text } from '../http/fields';
import { defineRoutes } from '../http/route';
import { BOOKKEEPERS } from '../members/roles';

export const CONTROLS = ['bank', 'cash', 'advances', 'input_tax', 'write_offs'] as const;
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
] as const;
export type TypeIcon = (typeof TYPE_ICONS)[number];

export const TYPE_COLOURS = ['accent', 'info', 'warning', 'danger', 'violet'] as const;
export type TypeColour = (typeof TYPE_COLOURS)[number];

const subject = z.object({
  id,
  code: z.string(),
  name: z.string(),
  parentId: id.nullable(),
  control: z.enum(CONTROLS).nullable(),
  archived: z.boolean(),
});
export type Subject = z.infer<typeof subject>;

const subjectFields = z.object({ code: text(40).min(1), name });

const expenseType = z.object({
  id,
  name: z.string(),
  subjectId: id,
  icon: z.enum(TYPE_ICONS),
  colour: z.enum(TYPE_COLOURS),
  order: z.int(),
  perItemLimit: decimal.nullable(),
  perDayLimit: decimal.nullable(),
  archived: z.boolean(),
});
export type ExpenseType = z.infer<typeof expenseType>;

const typeChanges = expenseType
  .pick({ subjectId: true, icon: true, colour: true, archived: true })
  .extend({ name, perItemLimit: decimalInput.nullable(), perDayLimit: decimalInput.nullable() })
  .partial();
export type ExpenseTypeChanges = z.output<typeof typeChanges>;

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
    body: subjectFields,
    reply: subject,
  },
  updateSubject: {
    method: 'PATCH',
    path: '/subjects/:id',
    summary: 'Change a subject',
    access: BOOKKEEPERS,
    params: byId,
    body: subjectFields.partial(),
    reply: subject,
  },
  listExpenseTypes: {
    method: 'GET',
    path: '/expense-types',
    summary: 'List the expense types in their order, archived ones included',
    access: 'member',
    query: referencePageQuery,
    reply: page(expenseType),
  },
  createExpenseType: {
    method: 'POST',
    path: '/expense-types',
    summary: 'Create an expense type on a free subject',
    access: BOOKKEEPERS,
    creates: true,
    body: typeChanges.required({ name: true, subjectId: true }),
    reply: expenseType,
  },
  updateExpenseType: {
    method: 'PATCH',
    path: '/expense-types/:id',
    summary: 'Change, remap or archive an expense type',
    access: BOOKKEEPERS,
    params: byId,
    body: typeChanges,
    reply: expenseType,
  },
});
