import { z } from 'zod';
import { isCurrency } from '../money/currency';

export const id = z.guid().toLowerCase();

// PostgreSQL stores neither NUL nor half a surrogate pair, and nobody means to type them.
const UNSTORABLE = /[\0\uD800-\uDFFF]/gu;

export const text = (maxLength: number) =>
  z
    .string()
    .overwrite((value) => value.replace(UNSTORABLE, '').trim())
    .max(maxLength);

export const name = text(100).min(1);

export const calendarDate = z.iso
  .date()
  .refine((date) => date >= '1970' && date < '2200', 'Expected a year from 1970 to 2199');

export const timestamp = z.iso.datetime().refine((time) => time >= '0001', 'Expected a year from 1');

export const currency = z.string().trim().toUpperCase().refine(isCurrency, 'Expected an ISO 4217 currency code');

/** An exact number as replies give it. */
export const decimal = z.string().regex(/^-?\d{1,16}(\.\d{1,24})?$/, 'Expected a decimal number such as "720.00"');

export const decimalInput = z.union([z.string().trim(), z.number()]).transform(String).pipe(decimal);

export const version = z.int32().nonnegative();

export const byId = z.object({ id });

export const pageQuery = (maxLimit: number, defaultLimit = 50) =>
  z.object({
    limit: z.coerce.number<number>().int().min(1).max(maxLimit).default(defaultLimit),
    cursor: z.string().max(500).optional(),
  });

/** For lists that the app keeps whole, so that its pickers work offline. */
export const referencePageQuery = pageQuery(5000, 1000);

export type PageQuery = z.output<typeof referencePageQuery>;

export const page = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** A file's bytes, sent or received as the whole body. */
export const bytes = z.unknown().meta({ type: 'string', format: 'binary' });
