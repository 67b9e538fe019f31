import sql from 'sql-template-tag';
import { MigrationExecutor } from 'typeorm';
import { StartupError } from '../startup-error';
import type { Database } from './database';
import { MIGRATIONS } from './migrations';

const MIGRATION_LOCK = 0x646566;

export interface Upgrade {
  /** How many of the migrations to apply. */
  schema: number;
  /** Runs if the database holds an earlier schema, before anything is changed. */
  beforeUpgrade?: (db: Database) => Promise<void>;
}

/** How many migrations the database has had. */
export async function schemaOf(db: Database): Promise<number> {
  const { isNew } = await db.row<{ isNew: boolean }>(sql`SELECT to_regclass('migrations') IS NULL AS is_new`);
  return isNew ? 0 : (await db.row<{ count: number }>(sql`SELECT count(*) FROM migrations`)).count;
}

export async function migrate(db: Database, { schema, beforeUpgrade }: Upgrade): Promise<void> {
  const present = await schemaOf(db);
  if (present > MIGRATIONS.length)
    throw new StartupError('A newer Defray has used this database. Upgrade, or restore a backup from before it did.');
  if (present >= schema) return;
  if (present > 0) await beforeUpgrade?.(db);

  // Servers that start together take turns, so each migration runs once.
  await db.transaction(async () => {
    await db.rows(sql`SELECT pg_advisory_xact_lock(${MIGRATION_LOCK})`);
    await new MigrationExecutor(db.manager.dataSource, db.manager.queryRunner).executePendingMigrations();
  });
}
