import { once } from 'node:events';
import { mkdtemp, open, rename, rm, stat, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import sql, { raw } from 'sql-template-tag';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { foundCompany, recordExpense, signUp, upload } from '../../test';
import { startServer } from '../../test/server';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './clock';
import { OPERATOR_FILE } from './data-folder';
import { openDatabase } from './database/open-database';
import { databaseOutageOf } from './database/outages';
import { PreparingClient } from './database/preparing-client';
import { openBlobStore } from './files/open-blob-store';
import { Jobs } from './jobs/jobs';

const server = await startServer();
const { db, settings } = server;
const { admin } = await foundCompany(await signUp(server.url, 'Ada Moreno'));

async function newFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'defray-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  return folder;
}

describe('the database', () => {
  test.each([
    ['disk_full', 507, 'storage_full'],
    ['admin_shutdown', 503, 'database_unavailable'],
    ['deadlock_detected', 503, 'database_unavailable'],
    ['division_by_zero', 500, 'internal'],
  ])('failing with %s gives %i and no record', async (condition, status, code) => {
    await db.rows(raw(`CREATE FUNCTION fail() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN RAISE ${condition}; END'`));
    onTestFinished(async () => void (await db.rows(sql`DROP FUNCTION fail CASCADE`)));
    await db.rows(sql`
      CREATE CONSTRAINT TRIGGER fail AFTER INSERT ON expense_lines INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION fail()`);
    await expect(recordExpense(admin)).rejects.toMatchObject({ status, code });
    expect((await admin.listLines()).items).toEqual([]);
  });

  test.runIf(settings.DATABASE_URL)('a connection that is cut in a transaction is an outage', async () => {
    const cut = db.transaction(() => db.rows(sql`SELECT pg_terminate_backend(pg_backend_pid())`));
    expect(await cut.catch(databaseOutageOf)).toMatchObject({ code: 'database_unavailable' });
    expect(await admin.getHealth()).toEqual({ status: 'ok' });
  });

  test('a connection that breaks while nobody holds it does not end the process', () => {
    expect(() => new PreparingClient().emit('error', new Error('terminating connection'))).not.toThrow();
  });

  test('the embedded one starts again after it could not write its log, with all that was committed', async () => {
    const folder = await newFolder();
    await writeFile(join(folder, OPERATOR_FILE), 'left by an earlier server');
    const own = await openDatabase({ ...settings, DATABASE_URL: undefined, DEFRAY_DATA_DIR: folder }, { schema: 0 });
    onTestFinished(own.onApplicationShutdown);
    await expect(stat(join(folder, OPERATOR_FILE))).rejects.toThrow('ENOENT');
    await own.rows(sql`CREATE TABLE notes AS SELECT 'kept' AS note`);
    await own.rows(sql`SELECT pg_switch_wal()`);

    const log = join(folder, 'database', 'pg_wal');
    await rename(log, `${log}.away`);
    for (const statement of [sql`INSERT INTO notes VALUES ('lost')`, sql`SELECT 1`])
      expect(await own.rows(statement).catch((error) => databaseOutageOf(error) ?? error)).toMatchObject({
        code: 'database_unavailable',
      });
    await rename(`${log}.away`, log);
    expect(await own.rows(sql`SELECT * FROM notes`)).toEqual([{ note: 'kept' }]);
  });
});

describe('a transaction', () => {
  const write = () => db.rows(sql`INSERT INTO jobs (name, next_run_at) VALUES ('stray', now())`);

  test('that went on after a failed statement is not acknowledged', async () => {
    const swallowing = () => write().then(() => db.rows(sql`SELECT 1 / 0`).catch(String));
    await expect(db.transaction(swallowing)).rejects.toThrow('failed statement');
  });

  test('that failed takes along the work that was still under way', async () => {
    let late;
    const work = () =>
      Promise.all([
        (late = Promise.resolve()
          .then(() => sleep(0))
          .then(write)),
        Promise.reject(new Error('No')),
      ]);
    await expect(db.transaction(work)).rejects.toThrow('No');
    await expect(late).rejects.toThrow('rolled back');
    expect(await db.rows(sql`SELECT name FROM jobs WHERE name = 'stray'`)).toEqual([]);
  });
});

describe('the file store', () => {
  test('that fails gives a refusal and no record', async () => {
    const blocked = join(settings.DEFRAY_DATA_DIR, 'files');
    await writeFile(blocked, '');
    await expect(upload(admin, Buffer.from('receipt'))).rejects.toMatchObject({
      status: 503,
      code: 'file_store_unavailable',
    });
    expect(await db.rows(sql`SELECT id FROM files`)).toEqual([]);
    await rm(blocked);
    expect(await upload(admin, Buffer.from('receipt'))).toMatchObject({ size: 7 });
  });

  test.each([
    [503, 'SlowDown', 'file_store_unavailable'],
    [403, 'AccessDenied', 'file_store_unavailable'],
    [507, 'XMinioStorageFull', 'storage_full'],
  ])('in a bucket that answers %i %s gives %s', async (status, reason, code) => {
    const bucket = createServer((_, response) =>
      response.writeHead(status).end(`<Error><Code>${reason}</Code></Error>`),
    );
    await once(bucket.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => bucket.close().closeAllConnections());
    const store = openBlobStore({ ...settings, DEFRAY_S3_URL: `http://127.0.0.1:${bucket.address().port}/receipts` });
    await expect(store.put('ab12', Buffer.from('receipt'))).rejects.toMatchObject({ code });
  });

  test.skipIf(process.platform === 'win32')('flushes each folder on the way to a new file', async () => {
    const folder = await newFolder();
    const handle = await open(folder);
    await handle.close();
    const flushed = new Set();
    const sync = vi.spyOn(Object.getPrototypeOf(handle), 'sync').mockImplementation(async function () {
      flushed.add((await this.stat()).ino);
    });
    onTestFinished(() => sync.mockRestore());
    await openBlobStore({ ...settings, DEFRAY_DATA_DIR: folder }).put('ab12', Buffer.from('receipt'));
    for (const path of ['', 'files', 'files/ab']) expect(flushed).toContain((await stat(join(folder, path))).ino);
  });
});

test('a daily job that failed runs again within the hour, and holds up no other', async () => {
  const jobs = server.app.get(Jobs);
  const [failing, next] = [
    vi.fn().mockResolvedValue(0).mockRejectedValueOnce(new Error('No room')),
    vi.fn(async () => 0),
  ];
  jobs.every('failing', DAY_MS, failing);
  jobs.every('next', DAY_MS, next);
  await jobs.runDue();
  expect(next).toHaveBeenCalledOnce();
  server.clock.advance(HOUR_MS);
  await jobs.runDue();
  expect([failing.mock.calls.length, next.mock.calls.length]).toEqual([2, 1]);
});

test.skipIf(settings.DATABASE_URL)('the embedded database learns within a minute that a table has grown', async () => {
  const jobs = server.app.get(Jobs);
  await jobs.runDue();
  await db.rows(sql`CREATE TABLE grown AS SELECT generate_series(1, 5000)`);
  server.clock.advance(MINUTE_MS);
  await jobs.runDue();
  expect(await db.row(sql`SELECT reltuples FROM pg_class WHERE relname = 'grown'`)).toEqual({ reltuples: 5000 });
});
