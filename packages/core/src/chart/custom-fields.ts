import { z } from 'zod';
import { calendarDate, decimal, id, text } from '../http/fields';

export const FIELD_KINDS = ['text', 'number', 'date', 'choice', 'members'] as const;

export const MAX_CUSTOM_FIELDS = 20;
export const MAX_CUSTOM_TEXT = 500;

const label = text(60).min(1);

export const customField = z.object({
  id,
  label,
  kind: z.enum(FIELD_KINDS),
  required: z.boolean().default(false),
  choices: z.array(text(100).min(1)).max(200).default([]),
});
export type CustomField = z.output<typeof customField>;

const answer = z.object({ id: id.describe('The field’s'), label });

/** What was entered in a custom field. It carries its label and kind, so it stays readable whatever becomes of the field. */
export const customValue = z.discriminatedUnion('kind', [
  answer.extend({ kind: z.enum(['text', 'choice']), value: text(MAX_CUSTOM_TEXT).min(1) }),
  answer.extend({ kind: z.literal('number'), value: decimal }),
  answer.extend({ kind: z.literal('date'), value: calendarDate }),
  answer.extend({ kind: z.literal('members'), value: z.array(id).min(1).max(200) }),
]);
export type CustomValue = z.output<typeof customValue>;

type Identified = Pick<CustomField, 'id' | 'kind'>;

export const isSameField = (one: Identified, other: Identified) => one.id === other.id && one.kind === other.kind;

/** A value as a file holds it. */
export const customValueText = ({ value }: CustomValue, nameOf: (userId: string) => string) =>
  typeof value === 'string' ? value : value.map(nameOf).join(', ');

/** The first field that is required and empty, or that holds a choice which is no longer offered. */
export function unansweredField(fields: readonly CustomField[], values: readonly CustomValue[]) {
  return fields.find((field) => {
    const entered = values.find((value) => isSameField(value, field));
    return entered ? entered.kind === 'choice' && !field.choices.includes(entered.value) : field.required;
  });
}
