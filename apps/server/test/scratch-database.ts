import { randomUUID } from 'node:crypto';
import pg from 'pg';

/** With DATABASE_URL set, each server gets a database of its own beside the one that it names. */
export async function scratchDatabase() {
  if (!process.env.DATABASE_URL) return undefined;
  const admin = new pg.Client(process.env.DATABASE_URL);
  const name = `defray_test_${randomUUID().replaceAll('-', '')}`;
  await admin.connect();
  await admin.query(`CREATE DATABASE ${name}`);
  return {
    url: Object.assign(new URL(process.env.DATABASE_URL), { pathname: name }).href,
    drop: () => admin.query(`DROP DATABASE ${name} WITH (FORCE)`).finally(() => admin.end()),
  };
}
