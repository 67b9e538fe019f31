import { noop } from 'es-toolkit';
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
  /** When the statement that is under way was sent. */
  askedAt?: number;
  private previous: Promise<unknown> = Promise.resolve();

  constructor(config?: pg.ClientConfig) {
    super(config);
    // Between the pool's listener and TypeORM's there is a moment with none, when an error would end the process.
    this.on('error', noop);
  }

  override query = (async (text: string, values: unknown[] = []) => {
    const result = await this.run(text, values);
    // After a failed statement PostgreSQL answers COMMIT with a rollback, and with no error.
    if (text === 'COMMIT' && result.command !== text) throw new Error('A transaction went on after a failed statement');
    return result;
  }) as pg.Client['query'];

  /** Reads that run side by side share their transaction's connection, and `pg` wants one statement at a time. */
  run(text: string, values: unknown[], rowMode?: 'array'): Promise<pg.QueryResult> {
    const statement = { text, values, rowMode, name: nameOf(text, values) };
    const result = this.previous.then(() => this.send(statement));
    this.previous = result.then(noop, noop);
    return result;
  }

  /** With a callback, since the promise that `pg` would make keeps each result in memory until a full collection. */
  private send(statement: pg.QueryConfig) {
    this.askedAt = performance.now();
    return new Promise<pg.QueryResult>((resolve, reject) =>
      super.query(statement, (error, result) => {
        this.askedAt = undefined;
        if (error) reject(error);
        else resolve(result);
      }),
    );
  }
}
