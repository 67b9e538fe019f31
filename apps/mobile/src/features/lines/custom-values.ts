import { customValue, isSameField, readTypedAmount, type CustomField, type CustomValue } from '@defray/core';

/** The custom fields as a form holds them. */
export interface CustomEntries {
  /** What is typed or chosen, by field id. */
  custom: Record<string, string | string[]>;
  /** The values that the expense was saved with. Those that its type has no field for stay until they are removed. */
  earlier: CustomValue[];
}

export const entriesOf = (earlier: CustomValue[]): CustomEntries => ({
  earlier,
  custom: Object.fromEntries(earlier.map(({ id, value }) => [id, value])),
});

export const readNumber = (typed: string) => readTypedAmount(typed, 2);

/** Nothing, if the field is empty or cannot be read. */
export function valueIn({ custom }: CustomEntries, field: CustomField): CustomValue | undefined {
  const entered = custom[field.id];
  return customValue.safeParse({ ...field, value: field.kind === 'number' ? readNumber(String(entered)) : entered })
    .data;
}

export const leftOver = ({ earlier }: CustomEntries, fields: readonly CustomField[] = []) =>
  earlier.filter((value) => !fields.some((field) => isSameField(field, value)));

export const customValuesOf = (entries: CustomEntries, fields: readonly CustomField[] = []) => [
  ...fields.flatMap((field) => valueIn(entries, field) ?? []),
  ...leftOver(entries, fields),
];

/** Moves left-over values into the empty fields that have their label and kind. */
export function carryOver(entries: CustomEntries, fields: readonly CustomField[]): CustomEntries {
  const custom = { ...entries.custom };
  const carried = new Set<CustomValue>();
  for (const value of leftOver(entries, fields)) {
    const heir = fields.find(
      ({ id, label, kind }) => label === value.label && kind === value.kind && !custom[id]?.length,
    );
    if (!heir) continue;
    custom[heir.id] = value.value;
    carried.add(value);
  }
  return { custom, earlier: entries.earlier.filter((value) => !carried.has(value)) };
}
