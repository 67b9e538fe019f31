import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { once } from 'es-toolkit';
import { afterAll, expect } from 'vitest';
import { Clock, createApp, listen, readSettings } from '../src';
import { Database } from '../src/platform/database/database';
import { Outbox } from '../src/platform/events/outbox';
import { verify } from '../src/verify/verify';
import { scratchDatabase } from './scratch-database';

class MovableClock extends Clock {
  private aheadMs = 0;

  override now() {
    return new Date(Date.now() + this.aheadMs);
  }

  advance(ms: number) {
    this.aheadMs += ms;
  }
}

/** Making a database takes seconds, and copying one does not. This one stays open, so that its compiled code is shared. */
const original = once(() => PGlite.create());
const emptyDatabase = once(async () => (await original()).dumpDataDir('none'));

/** A real server for one test file. When the file ends, whatever its tests did must have kept every invariant. */
export async function startServer(environment: Record<string, string> = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'defray-'));
  const database = await scratchDatabase();
  const settings = readSettings({
    PORT: '0',
    DEFRAY_DATA_DIR: folder,
    DATABASE_URL: database?.url,
    DEFRAY_BACKUPS_KEPT: '0',
    ...environment,
  });
  const clock = new MovableClock();
  const app = await createApp(settings, { clock, inMemory: !database && (await emptyDatabase()) });
  const url = await listen(app, settings);

  const expectInvariants = async () =>
    expect((await verify(app)).filter(({ brokenBy }) => brokenBy.length > 0)).toEqual([]);
  afterAll(() =>
    expectInvariants().finally(async () => {
      await app.close();
      await database?.drop();
      await rm(folder, { recursive: true });
    }),
  );
  return {
    app,
    url,
    clock,
    settings,
    db: app.get(Database),
    expectInvariants,
    deliverEvents: () => app.get(Outbox).drain(),
  };
}
