import type { INestApplicationContext } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../platform/database/database';
import { BlobStore } from '../platform/files/blob-store';
import { INVARIANTS } from './invariants';

export interface Finding {
  invariant: string;
  brokenBy: string[];
}

export async function verify(app: INestApplicationContext): Promise<Finding[]> {
  const db = app.get(Database);
  const findings: Finding[] = [];
  for (const [invariant, query] of Object.entries(INVARIANTS)) {
    findings.push({ invariant, brokenBy: (await db.rows<{ id: string }>(query)).map(({ id }) => id) });
  }

  const missing = [];
  for (const { id, hash } of await db.rows<{ id: string; hash: string }>(sql`SELECT id, hash FROM files`)) {
    if (!(await app.get(BlobStore).has(hash))) missing.push(id);
  }
  return [...findings, { invariant: 'Every stored file exists', brokenBy: missing }];
}
