import pg from 'pg';
import sql, { raw, type Sql } from 'sql-template-tag';
import type { Database } from '../platform/database/database';

/** A company's rows in each table, as `table t WHERE …`. The catalogue lists them, so a new table is never missed. */
export async function tablesOf(db: Database, companyId: string): Promise<{ name: string; rows: Sql }[]> {
  const tables = await db.rows<{ name: string }>(sql`
    SELECT table_name AS name FROM information_schema.columns JOIN pg_tables ON (schemaname, tablename) = (table_schema, table_name)
    WHERE table_schema = current_schema AND column_name = 'company_id' ORDER BY table_name`);
  return [
    { name: 'companies', rows: sql`companies t WHERE id = ${companyId}` },
    ...tables.map(({ name }) => ({
      name,
      rows: sql`${raw(pg.escapeIdentifier(name))} t WHERE company_id = ${companyId}`,
    })),
  ];
}
