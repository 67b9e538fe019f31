import { AUDIT_SUBJECTS, type AuditEntry } from '@defray/core';
import { Controller } from '@nestjs/common';
import sql, { empty } from 'sql-template-tag';
import { z } from 'zod';
import { Database } from '../platform/database/database';
import { Input, Serves, type Call, type Reply } from '../platform/http/call';
import { pageOf, readCursor } from '../platform/http/paging';

const IS_IDENTIFYING_FIELD = sql`
  (other.company_id, other.subject, other.subject_id) = (e.company_id, e.subject, e.subject_id)
  AND key IN ('name', 'code', 'email', 'bank', 'last4') AND value IS NOT NULL`;

const FROM_EARLIER_EVENTS = sql`(
  SELECT coalesce(jsonb_object_agg(key, value ORDER BY other.id), '{}') FROM events other, jsonb_each_text(other.after)
  WHERE ${IS_IDENTIFYING_FIELD} AND other.id <= e.id)`;

const FROM_LATER_EVENTS = sql`(
  SELECT coalesce(jsonb_object_agg(key, value ORDER BY other.id DESC), '{}') FROM events other, jsonb_each_text(other.before)
  WHERE ${IS_IDENTIFYING_FIELD} AND other.id >= e.id)`;

const IS_EVENT_SUBJECT = sql`company_id = e.company_id AND id::text = e.subject_id`;

const FROM_CURRENT_ROW = sql`coalesce(CASE e.subject
  WHEN 'expense_type' THEN (SELECT jsonb_build_object('name', name) FROM expense_types WHERE ${IS_EVENT_SUBJECT})
  WHEN 'subject' THEN (SELECT jsonb_build_object('name', name, 'code', code) FROM subjects WHERE ${IS_EVENT_SUBJECT})
  WHEN 'department' THEN (SELECT jsonb_build_object('name', name) FROM departments WHERE ${IS_EVENT_SUBJECT})
  END, '{}')`;

/**
 * The fields that identify the record as of event `e`, which stores only what changed. Records that are created with
 * the company have no creation event, so they need the first two sources. The rightmost source takes precedence.
 */
const KNOWN = sql`${FROM_CURRENT_ROW} || ${FROM_LATER_EVENTS} || ${FROM_EARLIER_EVENTS}`;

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
