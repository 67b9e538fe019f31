import sql, { raw, type Sql } from 'sql-template-tag';

/** The groupings that have few enough rows to be worth totals, with their columns of `cost_shares`. */
export const DIMENSIONS = {
  type: 'type_id',
  department: 'department_id',
  project: 'project_id',
};

/** Stands for "none" in a key, so that every grouping has the same total. */
export const NO_KEY = raw(`'00000000-0000-0000-0000-000000000000'::uuid`);

export const TOTALS_KEY = raw('company_id, dimension, basis, stage, source, month, key_id');

const EACH_DIMENSION = raw(
  Object.entries(DIMENSIONS)
    .map(([name, column]) => `('${name}', share.${column})`)
    .join(', '),
);

/** Sums signed shares into rows of `monthly_totals`: once for each grouping, by expense month and by payment month. */
export const monthlyTotalsOf = (signedShares: Sql) => sql`
  SELECT ${TOTALS_KEY}, sum(sign * amount)::bigint AS amount FROM (
    SELECT share.*, dimension, basis, date_trunc('month', day::timestamp)::date AS month, coalesce(key, ${NO_KEY}) AS key_id
    FROM ${signedShares} share,
      LATERAL (VALUES ${EACH_DIMENSION}) dimensions (dimension, key),
      LATERAL (VALUES ('expense', share.expense_date), ('payment', share.paid_on)) bases (basis, day)
    WHERE day IS NOT NULL
  ) spread GROUP BY ${TOTALS_KEY}`;
