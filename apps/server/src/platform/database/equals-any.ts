import sql, { type Sql } from 'sql-template-tag';

/** PostgreSQL replans `= ANY($1)` on every execution when `values` has one element, but caches the plan for `= $1`. */
export const equalsAny = (column: Sql, values: readonly string[]): Sql =>
  values.length === 1 ? sql`${column} = ${values[0]}` : sql`${column} = ANY(${values})`;
