import {
  api,
  fields,
  readTypedAmount,
  TYPE_DEFAULTS,
  type Chart,
  type CustomField,
  type ExpenseType,
} from '@defray/core';
import { omit } from 'es-toolkit';
import { z } from 'zod';
import { nextCodeUnder, usualParentId } from '../subject-tree';

/** An amount as people type it, or nothing. */
type Amount = z.ZodType<string | null, string>;

/** Stands in `subjectId` for a subject that is made together with the type. */
export const NEW_SUBJECT = '';

export const blankType = (subjectId = NEW_SUBJECT): ExpenseType => ({
  ...TYPE_DEFAULTS,
  id: '',
  name: '',
  order: 0,
  subjectId,
});

/** What the editor holds. Amounts stay text while they are typed. */
export const typeSchema = (amount: Amount) =>
  api.createExpenseType.body
    .pick({
      name: true,
      icon: true,
      colour: true,
      hint: true,
      entry: true,
      unit: true,
      departmentIds: true,
      taxDeductible: true,
    })
    .required()
    .extend({
      unitRate: z.string(),
      perItemLimit: amount,
      perDayLimit: amount,
      receiptAbove: z.string().trim().min(1).pipe(amount).nullable(),
      invoiceNoAbove: z.string().trim().min(1).pipe(amount).nullable(),
      customFields: z.custom<CustomField[]>(),
      subjectId: z.string(),
      /** The holder that the user saw when they took its subject. */
      swapWith: z.string().nullable(),
      parentId: z.string(),
      code: fields.text(40),
      subjectName: fields.text(100),
    })
    .refine(({ subjectId, code }) => subjectId !== NEW_SUBJECT || code !== '', {
      path: ['code'],
      message: 'form.required',
    });

export type TypeValues = z.input<ReturnType<typeof typeSchema>>;

const typed = (amount: string | null) => amount?.replace(/\.0+$/, '') ?? null;

export function valuesOf(type: ExpenseType, chart: Chart): TypeValues {
  const parentId = chart.subjects.get(type.subjectId)?.parentId ?? usualParentId(chart);
  return {
    ...omit(type, ['id', 'order', 'archived', 'gradeLimits', 'personLimits']),
    unitRate: type.unitRate ?? '',
    perItemLimit: typed(type.perItemLimit) ?? '',
    perDayLimit: typed(type.perDayLimit) ?? '',
    receiptAbove: typed(type.receiptAbove),
    invoiceNoAbove: typed(type.invoiceNoAbove),
    swapWith: null,
    parentId,
    code: nextCodeUnder(chart, parentId),
    subjectName: '',
  };
}

/** The type as edited so far. An amount that cannot be read yet counts as none. */
export function typeFrom(values: TypeValues, stored: ExpenseType, amount: Amount): ExpenseType {
  const read = (text: string | null) => amount.safeParse(text).data ?? null;
  return {
    ...stored,
    ...omit(values, ['swapWith', 'parentId', 'code', 'subjectName']),
    unitRate: readTypedAmount(values.unitRate, 2) ?? null,
    perItemLimit: read(values.perItemLimit),
    perDayLimit: read(values.perDayLimit),
    receiptAbove: read(values.receiptAbove),
    invoiceNoAbove: read(values.invoiceNoAbove),
  };
}

/** A new subject takes its type's name unless it is given one. */
export const newSubjectOf = ({ code, subjectName, name, parentId }: TypeValues) => ({
  code,
  name: subjectName.trim() || name,
  parentId: parentId || null,
});
