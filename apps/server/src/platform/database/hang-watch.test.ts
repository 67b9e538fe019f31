import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { noop } from 'es-toolkit';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { readSettings } from '../settings';
import { openDatabase } from './open-database';
import { databaseOutageOf } from './outages';
import { scratchDatabase } from '../../../test/scratch-database';

/** A database behind a relay that can fall silent. */
async function relayed(onTestFinished) {
  const scratch = await scratchDatabase();
  const url = new URL(scratch.url);
  const { hostname, port } = url;
  const sockets: Socket[] = [];
  const line = { isSilent: false };
  const relay = createServer((near) => {
    const far = connect(Number(port || 5432), hostname);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ])
      sockets.push(
        from
          .on('data', (bytes) => line.isSilent || to.write(bytes))
          .on('close', () => to.destroy())
          .on('error', noop),
      );
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${relay.address().port}`;
  const db = await openDatabase(readSettings({ DATABASE_URL: url.href }), { schema: 0 });
  onTestFinished(async () => {
    await db.onApplicationShutdown();
    for (const socket of sockets) socket.destroy();
    relay.close();
    await scratch.drop();
  });
  return { db, line };
}

const onPostgres = test.runIf(process.env.DATABASE_URL).concurrent;

onPostgres('a PostgreSQL that stops answering is an outage, until it answers again', async ({ onTestFinished }) => {
  const { db, line } = await relayed(onTestFinished);
  const ask = () => db.rows(sql`SELECT 1 AS one`);
  await Promise.all([ask(), ask()]);
  line.isSilent = true;
  // The third finds no open connection.
  const asked = [ask(), db.transaction(ask), ask()];
  for (const failure of await Promise.all(asked.map((one) => one.catch((error) => databaseOutageOf(error) ?? error))))
    expect(failure).toMatchObject({ code: 'database_unavailable' });
  line.isSilent = false;
  expect(await ask()).toEqual([{ one: 1 }]);
});

onPostgres('a statement that takes longer than a hang is given is not cut off', async ({ onTestFinished }) => {
  const { db } = await relayed(onTestFinished);
  expect(await db.rows(sql`SELECT 1 AS one FROM pg_sleep(12)`)).toEqual([{ one: 1 }]);
});
