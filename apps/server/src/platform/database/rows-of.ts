import { mapKeys, memoize } from 'es-toolkit';
import sql, { raw, type Sql } from 'sql-template-tag';

export const columnOf = memoize((property: string) =>
  property.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`),
);

/** Any number of objects as one parameter that reads like rows of `table`, for set-wise inserts and updates. */
export function rowsOf(table: string, rows: readonly object[]): Sql {
  const json = JSON.stringify(rows.map((row) => mapKeys(row, (_, property) => columnOf(property))));
  return sql`jsonb_populate_recordset(NULL::${raw(table)}, ${json})`;
}

/** For a `SET` that takes each of these properties or columns from the row called `source`. */
export const copiedFrom = (source: 'new' | 'excluded', names: readonly string[]): Sql =>
  raw(names.map((name) => `"${columnOf(name)}" = ${source}."${columnOf(name)}"`).join());
