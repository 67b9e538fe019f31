import type { Page, PageQuery } from '@defray/core';
import { attempt } from 'es-toolkit';
import { z } from 'zod';
import { refuse } from '../refused';

/** The sort key of the last item of the page before, or undefined on the first page. */
export function readCursor<Key>(shape: z.ZodType<Key>, cursor: string | undefined): Key | undefined {
  if (!cursor) return undefined;
  const [error, key] = attempt<Key, Error>(() => shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString())));
  return error
    ? refuse('malformed', { field: 'cursor', params: { reason: 'the cursor is not from this list' } })
    : (key as Key);
}

/** `rows` was fetched with `limit + 1`: the extra one tells that there is a next page. */
export function pageOf<Row>(rows: Row[], limit: number, keyOf: (last: Row) => unknown): Page<Row> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: last ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url') : null,
  };
}

/** Pages a list that is held whole. */
export function pageOfAll<Item>(all: readonly Item[], { limit, cursor }: PageQuery): Page<Item> {
  const start = readCursor(z.int().nonnegative(), cursor) ?? 0;
  return pageOf(all.slice(start, start + limit + 1), limit, () => start + limit);
}
