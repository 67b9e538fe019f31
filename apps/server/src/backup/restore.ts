import { hash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import { attempt, noop } from 'es-toolkit';
import pg from 'pg';
import sql, { raw, type Sql } from 'sql-template-tag';
import tar from 'tar-stream';
import { createDataFolder } from '../platform/data-folder';
import type { Database } from '../platform/database/database';
import { schemaOf } from '../platform/database/migrate';
import { MIGRATIONS } from '../platform/database/migrations';
import { openDatabase } from '../platform/database/open-database';
import { openBlobStore } from '../platform/files/open-blob-store';
import { adoptSecret } from '../platform/keys';
import type { Settings } from '../platform/settings';
import { StartupError } from '../platform/startup-error';
import { FORMAT, manifest, type Manifest } from './format';

type Entries = ReturnType<typeof entriesOf>;

async function* entriesOf(path: string) {
  try {
    for await (const entry of pipeline(createReadStream(path), createGunzip(), tar.extract(), noop))
      yield { path: entry.header.name.split('/'), bytes: await buffer(entry) };
  } catch (cause) {
    throw new StartupError(`${path} cannot be read as a backup: ${(cause as Error).message}`, { cause });
  }
}

async function readManifest(entries: Entries, { DEFRAY_SECRET }: Settings) {
  const { value } = await entries.next();
  const [, about] = attempt(() => manifest.parse(JSON.parse(String(value?.bytes))));
  if (!about) throw new StartupError('This file is not a backup of Defray.');
  if (about.format > FORMAT || about.schema > MIGRATIONS.length)
    throw new StartupError(`This backup needs Defray ${about.version} or newer.`);
  if (DEFRAY_SECRET && DEFRAY_SECRET !== about.secret)
    throw new StartupError('This backup has another secret than DEFRAY_SECRET. Restore it with that setting unset.');
  return about;
}

function refuseToOverwrite(): never {
  throw new StartupError('This database is already in use. Restore into a new database or a new DEFRAY_DATA_DIR.');
}

/** Tables refer to each other in circles. So their rules are lifted for `load`, and all is checked as they return. */
async function withoutRules(db: Database, load: () => Promise<void>) {
  const alterations = (statement: Sql) => db.rows<{ name: string; lift: string; renew: string }>(statement);
  const rules = [
    ...(await alterations(sql`
      SELECT conrelid::regclass::text AS name, format('DROP CONSTRAINT %I', conname) AS lift,
        format('ADD CONSTRAINT %I %s', conname, pg_get_constraintdef(oid)) AS renew
      FROM pg_constraint WHERE contype = 'f' AND connamespace = to_regnamespace(quote_ident(current_schema))`)),
    ...(await alterations(sql`
      SELECT quote_ident(tablename) AS name, 'DISABLE TRIGGER USER' AS lift, 'ENABLE TRIGGER USER' AS renew
      FROM pg_tables WHERE schemaname = current_schema`)),
  ];
  for (const { name, lift } of rules) await db.rows(raw(`ALTER TABLE ${name} ${lift}`));
  await load();
  for (const { name, renew } of rules) await db.rows(raw(`ALTER TABLE ${name} ${renew}`));
}

async function continueSerialNumbers(db: Database) {
  const serials = await db.rows<{ name: string; columnName: string }>(sql`
    SELECT quote_ident(table_name) AS name, column_name FROM information_schema.columns
    WHERE table_schema = current_schema AND is_identity = 'YES'`);
  for (const { name, columnName } of serials)
    await db.rows(sql`
      SELECT setval(pg_get_serial_sequence(${name}, ${columnName}), greatest(max(${raw(columnName)}), 1)) FROM ${raw(name)}`);
}

async function load(db: Database, settings: Settings, entries: Entries) {
  const blobs = openBlobStore(settings);
  for await (const {
    path: [folder, name = ''],
    bytes,
  } of entries) {
    if (folder === 'files') await blobs.put(hash('sha256', bytes), bytes);
    if (folder !== 'tables') continue;
    const table = raw(pg.escapeIdentifier(name));
    await db.rows(sql`INSERT INTO ${table} SELECT * FROM unnest(${JSON.parse(bytes.toString())}::${table}[])`);
  }
}

/** Fills the database and the file store that `settings` name, whichever kind the backup was made from. All or nothing. */
export async function restore(settings: Settings, path: string): Promise<Manifest> {
  const entries = entriesOf(path);
  const about = await readManifest(entries, settings);
  createDataFolder(settings.DEFRAY_DATA_DIR);
  // The rows fit the tables of their day. The next start migrates them as it would any database.
  const db = await openDatabase(settings, { schema: about.schema, beforeUpgrade: refuseToOverwrite });
  try {
    await db.transaction(async () => {
      await db.rows(sql`LOCK TABLE users`);
      const users = await db.rows(sql`SELECT id FROM users LIMIT 1`);
      if (users.length > 0 || (await schemaOf(db)) !== about.schema) refuseToOverwrite();
      // A server that was started once and never used has still left rows here.
      await db.rows(sql`TRUNCATE installation, jobs, feed_rates`);
      await withoutRules(db, () => load(db, settings, entries));
      await continueSerialNumbers(db);
      await db.rows(sql`ANALYZE`);
      adoptSecret(settings, about.secret);
    });
  } finally {
    await db.onApplicationShutdown();
  }
  return about;
}
