import { AUDIT_SUBJECTS, type AuditEntry } from '@defray/core';
import { Controller } from '@nestjs/common';
import sql, { empty } from 'sql-template-tag';
import { z } from 'zod';
import { Database } from '../platform/database/database';
import { Input, Serves, type Call, type Reply } from '../platform/http/call';
import { pageOf, readCursor } from '../platform/http/paging';

/** An event holds only what changed, so a record's name is taken from its events up to then. */
const KNOWN = sql`(
  SELECT coalesce(jsonb_object_agg(key, value ORDER BY earlier.id), '{}') FROM events earlier, jsonb_each_text(earlier.after)
  WHERE (earlier.company_id, earlier.subject, earlier.subject_id) = (e.company_id, e.subject, e.subject_id)
    AND earlier.id <= e.id AND key IN ('name', 'code', 'email', 'bank', 'last4') AND value IS NOT NULL)`;

@Controller()
export class AuditController {
  constructor(private readonly db: Database) {}

  @Serves('listAuditEntries')
  async list(@Input() { caller, query }: Call<'listAuditEntries'>): Reply<'listAuditEntries'> {
    const { topic, actorId, limit } = query;
    const lastId = readCursor(z.int(), query.cursor) ?? Number.MAX_SAFE_INTEGER;
    // The first condition on `subject` lets the index events_audit be used. `missing` and `overrun` are alerts.
    const rows = await this.db.rows<Omit<AuditEntry, 'at'> & { at: Date }>(sql`
      SELECT id, at, actor_id, subject, subject_id, type, before, after, ${KNOWN} AS known FROM events e
      WHERE company_id = ${caller.companyId} AND id < ${lastId} AND subject NOT IN ('document', 'thread', 'reminder')
        AND subject = ANY(${topic ? AUDIT_SUBJECTS[topic] : Object.values(AUDIT_SUBJECTS).flat()})
        AND type NOT IN ('missing', 'fed', 'overrun') ${actorId ? sql`AND actor_id = ${actorId}` : empty}
      ORDER BY id DESC LIMIT ${limit + 1}`);
    return pageOf(
      rows.map((row) => ({ ...row, at: row.at.toISOString() })),
      limit,
      ({ id }) => id,
    );
  }
}
