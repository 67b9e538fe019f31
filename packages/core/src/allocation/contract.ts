import Big from 'big.js';
import { z } from 'zod';
import { decimal, decimalInput, id } from '../http/fields';

export const MAX_TARGETS = 50;

export const allocationMode = z.enum(['whole', 'perLine']);
export type AllocationMode = z.infer<typeof allocationMode>;

export const target = z.object({ targetType: z.enum(['dept', 'project']), targetId: id });
export type Target = z.infer<typeof target>;

export const allocation = target.extend({
  deptId: id.optional().describe('The department under which a project’s share counts too'),
  ratio: decimal.nullable().describe('In percent. Null unless it was entered as a ratio'),
  amount: decimal.describe('In the home currency'),
});
export type Allocation = z.infer<typeof allocation>;

const entry = target.extend({
  ratio: decimalInput.nullish().describe('In percent'),
  amount: decimalInput.nullish().describe('In the home currency. Worked out, if there is a ratio'),
});

export const allocationsInput = z
  .array(entry)
  .max(MAX_TARGETS)
  .refine(
    (entries) => new Set(entries.map(({ ratio }) => ratio == null)).size <= 1,
    'Expected a ratio for every target, or for none',
  )
  .transform((entries) =>
    entries.map(({ ratio, amount, ...named }): Allocation =>
      ratio == null
        ? { ...named, ratio: null, amount: Big(amount ?? 0).toFixed() }
        : { ...named, ratio: Big(ratio).toFixed(), amount: '0' },
    ),
  );
