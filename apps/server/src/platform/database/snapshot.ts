import sql, { raw, type Sql } from 'sql-template-tag';
import type { Database } from './database';

/** Runs `read` against the database as it is at one moment. */
export const inSnapshot = <Result>(db: Database, read: () => Promise<Result>) =>
  db.transaction(async () => {
    await db.rows(sql`SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY`);
    return read();
  });

/** A query's rows, `size` at a time, so that none of any length is held whole. It needs an open transaction. */
export async function* batchesOf<Row>(db: Database, query: Sql, size: number): AsyncGenerator<Row[]> {
  await db.rows(sql`DECLARE batches NO SCROLL CURSOR FOR ${query}`);
  for (;;) {
    const rows = await db.rows<Row>(raw(`FETCH ${size} batches`));
    if (rows.length === 0) break;
    yield rows;
  }
  await db.rows(sql`CLOSE batches`);
}
