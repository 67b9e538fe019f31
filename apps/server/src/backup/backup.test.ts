import { randomUUID } from 'node:crypto';
import { mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { gunzipSync } from 'node:zlib';
import sql from 'sql-template-tag';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createApp, listen, readSettings } from '..';
import { accountNumber, approveAll, on, signIn, staffedCompany, submitClaim } from '../../test';
import { scratchDatabase } from '../../test/scratch-database';
import { startServer } from '../../test/server';
import { DAY_MS } from '../platform/clock';
import { Database } from '../platform/database/database';
import { MIGRATIONS } from '../platform/database/migrations';
import { openDatabase } from '../platform/database/open-database';
import { Jobs } from '../platform/jobs/jobs';
import { restore } from './restore';
import { saveBackup, streamBackup } from './write-backup';

const server = await startServer({ DEFRAY_BACKUPS_KEPT: '2' });
const scratch = mkdtempSync(join(tmpdir(), 'defray-'));
afterAll(() => rmSync(scratch, { recursive: true }));

test('a restore brings back every value, goes on counting, and is all or nothing', async () => {
  const { employee, leader, accountant, cashier } = await staffedCompany(server.url);
  const number = accountNumber();
  const file = await employee.uploadFile({ params: { id: randomUUID() }, body: Buffer.from('Taxi 100.00') });
  const merchant = '锦江 "Inn", (a\\b) {NULL}';
  const claim = await submitClaim(employee, { payeeAccount: number }, { merchant, receiptPaths: [file.path] });
  await employee.postMessage(on(claim, { text: 'For your eyes', confidential: true }));
  await approveAll(claim, [leader, accountant]);
  await employee.getFileReading(on(file));
  const path = join(scratch, 'whole.tar.gz');
  await saveBackup(streamBackup(server.db, server.settings), path);
  expect(gunzipSync(readFileSync(path)).includes('tables/confidential_copies')).toBe(false);

  const database = await scratchDatabase();
  onTestFinished(async () => void (await database?.drop()));
  const settings = readSettings({ PORT: '0', DEFRAY_DATA_DIR: join(scratch, 'moved'), DATABASE_URL: database?.url });
  writeFileSync(`${path}.cut`, readFileSync(path).subarray(0, -40));
  await expect(restore(settings, `${path}.cut`)).rejects.toThrow('cannot be read as a backup');
  await restore(settings, path);
  await expect(restore(settings, path)).rejects.toThrow('already in use');

  const app = await createApp(settings);
  onTestFinished(() => app.close());
  const there = await signIn(await listen(app, settings), cashier);
  expect(await there.getDocument(on(claim))).toEqual(await cashier.getDocument(on(claim)));
  expect(await there.getDocument(on(claim))).toMatchObject({ payeeAccount: number, lines: [{ merchant }] });
  expect(String(await there.downloadFile(on(file)))).toBe('Taxi 100.00');
  expect((await there.payDocument(on(claim))).timeline.at(-1)).toMatchObject({ type: 'paid' });
});

test('a backup is not written through a link that someone left in its way', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'defray-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  symlinkSync(join(folder, 'copy'), join(folder, 'backup.partial'));
  await saveBackup(Readable.from('secret'), join(folder, 'backup'));
  expect(readdirSync(folder)).toEqual(['backup']);
});

test('the embedded database keeps its newest daily backups, and PostgreSQL is left to its operator', async () => {
  for (let day = 0; day < 3; day++) {
    server.clock.advance(DAY_MS);
    await server.app.get(Jobs).runDue();
  }
  const dayBefore = (days: number) =>
    server.clock
      .after(-days * DAY_MS)
      .toISOString()
      .slice(0, 10);
  const days = readdirSync(server.settings.DEFRAY_DATA_DIR, { recursive: true, encoding: 'utf8' }).flatMap(
    (name) => /^backups.daily-(.{10})/.exec(name)?.[1] ?? [],
  );
  expect(days.sort()).toEqual(server.settings.DATABASE_URL ? [] : [dayBefore(1), dayBefore(0)]);
});

test('an upgrade is backed up first, and a database of a newer release is refused', async () => {
  const settings = readSettings({ DEFRAY_DATA_DIR: mkdtempSync(join(scratch, 'old-')) });
  const old = await openDatabase(settings, { schema: MIGRATIONS.length - 1 });
  await old.onApplicationShutdown();

  const app = await createApp(settings);
  await app.get(Database).rows(sql`INSERT INTO migrations (timestamp, name) VALUES (2e12, 'Later')`);
  await app.close();
  expect(readdirSync(join(settings.DEFRAY_DATA_DIR, 'backups'))).toEqual([expect.stringMatching(/^before-upgrade-/)]);
  await expect(createApp(settings)).rejects.toThrow('A newer Defray has used this database');
});
