import { join } from 'node:path';
import pg from 'pg';
import { DataSource, DefaultNamingStrategy, type DataSourceOptions } from 'typeorm';
import { lockDataFolder } from '../data-folder';
import type { Settings } from '../settings';
import { StartupError } from '../startup-error';
import { Database } from './database';
import { startEmbedded } from './embedded';
import { HangWatch } from './hang-watch';
import { migrate, type Upgrade } from './migrate';
import { MIGRATIONS } from './migrations';
import { OutageReportingPool } from './outages';
import { PreparingClient } from './preparing-client';
import { columnOf } from './rows-of';

/** A new connection has to plan its statements afresh, so an idle one is kept for a while. */
const IDLE_MS = 240_000;

// A calendar date must never pass through a Date, which would shift it by the server's time zone.
pg.types.setTypeParser(pg.types.builtins.DATE, (text) => text);
pg.types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) => new Date(text));
pg.types.setTypeParser(pg.types.builtins.INT8, (text) => {
  if (!Number.isSafeInteger(Number(text))) throw new RangeError(`${text} is too large to stay exact`);
  return Number(text);
});

class SnakeCaseColumns extends DefaultNamingStrategy {
  override columnName(property: string) {
    return columnOf(property);
  }
}

async function connectionTo({ DATABASE_URL, DEFRAY_DATA_DIR }: Settings, inMemory: boolean | Blob) {
  if (DATABASE_URL && !inMemory) {
    const watch = new HangWatch(DATABASE_URL);
    return {
      options: {
        url: DATABASE_URL,
        connectTimeoutMS: 10_000,
        extra: { idleTimeoutMillis: IDLE_MS, keepAlive: true, keepAliveInitialDelayMillis: 30_000 },
      },
      watch,
      stop: async () => watch.stop(),
    };
  }

  const unlock = await lockDataFolder(DEFRAY_DATA_DIR);
  const image = inMemory instanceof Blob ? inMemory : undefined;
  const embedded = await startEmbedded(inMemory ? undefined : join(DEFRAY_DATA_DIR, 'database'), image);
  return {
    // It has one connection, so the timeout is how long a request may wait for its turn.
    options: {
      username: 'postgres',
      ssl: false,
      poolSize: 1,
      connectTimeoutMS: 60_000,
      extra: { stream: embedded.connect, idleTimeoutMillis: 0 },
    },
    stop: () => embedded.stop().finally(unlock),
  };
}

interface Opening extends Partial<Upgrade> {
  entities?: DataSourceOptions['entities'];
  inMemory?: boolean | Blob;
}

export async function openDatabase(
  settings: Settings,
  { entities, inMemory = false, schema = MIGRATIONS.length, beforeUpgrade }: Opening,
): Promise<Database> {
  const { options, watch, stop } = await connectionTo(settings, inMemory);
  const source = new DataSource({
    type: 'postgres',
    driver: { Pool: OutageReportingPool },
    entities,
    migrations: MIGRATIONS.slice(0, schema),
    namingStrategy: new SnakeCaseColumns(),
    installExtensions: false,
    ...options,
    extra: {
      ...options.extra,
      Client: PreparingClient,
      onConnect: (client: PreparingClient) => {
        watch?.add(client);
        // Compiling a statement takes half a second, which none of ours wins back.
        return client.query('SET jit = off');
      },
    },
  });
  const close = async () => {
    if (source.isInitialized) await source.destroy();
    await stop?.();
  };

  const db = new Database(source, close);
  try {
    await source.initialize();
    await migrate(db, { schema, beforeUpgrade });
  } catch (cause) {
    await close();
    if (cause instanceof StartupError) throw cause;
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new StartupError(`The database cannot be opened: ${message || code}`, { cause });
  }
  return db;
}
