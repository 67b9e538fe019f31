import { memoize } from 'es-toolkit';
import type { QueryArrayResult } from 'pg';

const shapeOf = memoize((columns: string) => {
  const properties = columns.replace(/_([^,])/g, (_, letter: string) => letter.toUpperCase()).split(',');
  return { properties, blank: Object.fromEntries(properties.map((property) => [property, null])) };
});

/** Names each value by its column, in camel case. */
export function toRows<Row>({ fields, rows }: QueryArrayResult): Row[] {
  if (rows.length === 0) return [];
  const { properties, blank } = shapeOf(fields.map(({ name }) => name).join());
  return rows.map((values) => {
    // V8 turns an object that grows key by key into a dictionary, which is several times slower to read and copy.
    const row: Record<string, unknown> = Object.assign({}, blank);
    properties.forEach((property, index) => (row[property] = values[index]));
    return row as Row;
  });
}
