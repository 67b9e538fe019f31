import { createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pipeline, type Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pipeline as pipeAll } from 'node:stream/promises';
import { constants, createGzip } from 'node:zlib';
import { Logger } from '@nestjs/common';
import { noop } from 'es-toolkit';
import pg from 'pg';
import sql, { raw } from 'sql-template-tag';
import tar from 'tar-stream';
import { version } from '../../../../package.json';
import type { Database } from '../platform/database/database';
import { schemaOf } from '../platform/database/migrate';
import { batchesOf, inSnapshot } from '../platform/database/snapshot';
import { openBlobStore } from '../platform/files/open-blob-store';
import { loadSecret } from '../platform/keys';
import type { Settings } from '../platform/settings';
import { syncFolder } from '../platform/sync-folder';
import { FORMAT, type Manifest } from './format';

/** A confidential message must not outlive its reading. The other two a database makes for itself. */
const LEFT_OUT = ['confidential_copies', 'attempts', 'migrations'];
const ROWS_AT_ONCE = 2000;
/** Each of these rows holds a whole export or run. */
const BULKY_TABLES = ['journal_batches', 'pay_runs'];

type Add = (name: string, content: string | Buffer) => Promise<void>;

async function addTable(db: Database, table: string, add: Add) {
  const query = sql`SELECT whole_row::text FROM ${raw(pg.escapeIdentifier(table))} whole_row`;
  let part = 0;
  for await (const rows of batchesOf<{ wholeRow: string }>(db, query, BULKY_TABLES.includes(table) ? 1 : ROWS_AT_ONCE))
    await add(`tables/${table}/${part++}.json`, JSON.stringify(rows.map(({ wholeRow }) => wholeRow)));
}

async function addAll(db: Database, settings: Settings, add: Add) {
  const files = await inSnapshot(db, async () => {
    const about = { format: FORMAT, schema: await schemaOf(db), version, createdAt: new Date().toISOString() };
    await add('manifest.json', JSON.stringify({ ...about, secret: loadSecret(settings) } satisfies Manifest));
    const tables = await db.rows<{ tablename: string }>(
      sql`SELECT tablename FROM pg_tables WHERE schemaname = current_schema AND tablename <> ALL(${LEFT_OUT})`,
    );
    for (const { tablename } of tables) await addTable(db, tablename, add);
    return db.rows<{ hash: string }>(sql`SELECT DISTINCT hash FROM files`);
  });

  // A file is stored before its row and never changes, so these need no snapshot.
  const blobs = openBlobStore(settings);
  for (const { hash } of files) {
    if (await blobs.has(hash)) await add(`files/${hash}`, await buffer(await blobs.read(hash)));
    else Logger.warn(`The stored file ${hash} is missing, so the backup lacks it`, 'Backup');
  }
}

/** The database as it is at one moment, with its files and the secret. */
export function streamBackup(db: Database, settings: Settings): Readable {
  const pack = tar.pack();
  const add: Add = (name, content) =>
    new Promise((resolve, reject) =>
      pack.entry({ name, mode: 0o600 }, content, (error) => (error ? reject(error) : resolve())).on('error', reject),
    );
  addAll(db, settings, add).then(
    () => pack.finalize(),
    (error: Error) => pack.destroy(error),
  );
  return pipeline(pack, createGzip({ level: constants.Z_BEST_SPEED }), noop);
}

/** A file of that name is always a whole backup. */
export async function saveBackup(backup: Readable, path: string): Promise<void> {
  const unfinished = `${path}.partial`;
  try {
    // A file that is already there would keep its owner and its permissions.
    await rm(unfinished, { force: true });
    await pipeAll(backup, createWriteStream(unfinished, { flags: 'wx', mode: 0o600, flush: true }));
    await rename(unfinished, path);
    await syncFolder(dirname(path));
  } finally {
    await rm(unfinished, { force: true });
  }
}
