import pg from 'pg';

/** Each connection keeps a plan for each name, so their number is bounded. Any further statement is planned every time. */
const MAX_STATEMENTS = 1000;
/** A kept plan assumes a few rows. It is no good for a long list or a large batch. */
const MAX_LIST_LENGTH = 50;
const MAX_TEXT_LENGTH = 20_000;

const names = new Map<string, string>();

const isLarge = (value: unknown) =>
  Array.isArray(value) ? value.length > MAX_LIST_LENGTH : typeof value === 'string' && value.length > MAX_TEXT_LENGTH;

function nameOf(text: string, values: unknown[]) {
  if (values.length === 0 || isLarge(text) || values.some(isLarge)) return undefined;
  if (!names.has(text) && names.size < MAX_STATEMENTS) names.set(text, `defray ${names.size}`);
  return names.get(text);
}

/** Prepares what TypeORM sends. For the short statements of a request, planning costs more than running. */
export class PreparingClient extends pg.Client {
  override query = ((text: unknown, values: unknown, ...rest: unknown[]) => {
    const statement = typeof text === 'string' && Array.isArray(values) ? { text, name: nameOf(text, values) } : text;
    return Reflect.apply(pg.Client.prototype.query, this, [statement, values, ...rest]);
  }) as pg.Client['query'];
}
