import { NOTICE_KINDS, REQUEST_NOTICES, type NotificationKind, type Role } from '@defray/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { difference, keyBy } from 'es-toolkit';
import sql, { empty, raw, type Sql } from 'sql-template-tag';
import { Directories } from '../members/directories';
import { Database } from '../platform/database/database';
import { rowsOf } from '../platform/database/rows-of';
import type { CompanyEvent, EventSubject } from '../platform/events/event';
import { Outbox } from '../platform/events/outbox';
import { LiveService } from './live.service';
import { Outreach, type Contact } from './outreach';
import { RECIPIENTS, type Recipient } from './recipients';
import { announcementOf, type Told } from './told';

const MESSAGE_KINDS = (Object.keys(NOTICE_KINDS) as NotificationKind[]).filter(
  (kind) => NOTICE_KINDS[kind].topic === 'messages',
);
const STATUS_ASKED_IN = JSON.stringify(
  Object.fromEntries(Object.entries(REQUEST_NOTICES).map(([status, kind]) => [kind, status])),
);

/**
 * Whether notification `n` still waits for its reader, to act or to read the chat. The document as it is now decides,
 * so events may be handled late or out of order.
 */
const STILL_WAITS: Sql = sql`EXISTS (
  SELECT FROM documents d WHERE d.company_id = n.company_id AND d.id = n.document_id AND CASE
    WHEN n.kind = ANY(${MESSAGE_KINDS}) THEN d.thread -> 'unread' ? n.user_id::text
    ELSE n.user_id = ANY(d.waiting_on) AND d.status = ${STATUS_ASKED_IN}::jsonb ->> n.kind END)`;

type Written = Omit<Told, 'actorId'> & { userId: string; isNew: boolean };

/** Turns events into notifications, and hands them to every channel. */
@Injectable()
export class Notifier implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly outbox: Outbox,
    private readonly directories: Directories,
    private readonly live: LiveService,
    private readonly outreach: Outreach,
  ) {}

  onModuleInit() {
    this.outbox.subscribe('notifications', {
      subjects: Object.keys(RECIPIENTS) as EventSubject[],
      handle: (event) => this.tell(event),
    });
  }

  private async tell(event: CompanyEvent) {
    const everyone = await RECIPIENTS[event.subject]?.(event, (role) => this.findMembers(event.companyId, role));
    const recipients = everyone?.filter(({ userId, evenIfActor }) => userId !== event.actorId || evenIfActor) ?? [];
    // A reminder is listed in each company, but the reminder job sends one for all of them.
    if (event.subject === 'reminder') return void (await this.write(event, recipients));

    const contacts = await this.outreach.reachableOf(recipients.map(({ userId }) => userId));
    const written =
      contacts.length > 0
        ? await this.db.transaction(async () => this.reachOut(event, contacts, await this.write(event, recipients)))
        : await this.write(event, recipients);
    const idsOf = (isNew: boolean) => written.filter((row) => row.isNew === isNew).map(({ userId }) => userId);
    this.live.announce(event, difference(idsOf(false), idsOf(true)));
  }

  private async findMembers(companyId: string, role?: Role) {
    const members = await this.db.rows<{ userId: string }>(sql`
      SELECT user_id FROM members
      WHERE company_id = ${companyId} AND status = 'active' ${role ? sql`AND ${role} = ANY(roles)` : empty}`);
    return members.map(({ userId }) => userId);
  }

  /** Adds the event's notifications, and clears the earlier ones that it settles or takes the place of. */
  private write({ companyId, id: eventId, subject, subjectId }: CompanyEvent, recipients: Recipient[]) {
    const rows = recipients.map(({ userId, kind, personId, document, comment, params }) => ({
      companyId,
      userId,
      kind,
      personId,
      documentId: document?.id,
      details: { document, comment, params },
    }));
    const documentId = subject === 'document' || subject === 'thread' ? subjectId : null;
    if (rows.length === 0 && !documentId) return [];
    const returning = raw('RETURNING user_id, kind, person_id, details');
    return this.db.rows<Written>(sql`
      WITH added AS (
        INSERT INTO notifications (company_id, user_id, event_id, kind, person_id, document_id, details, read, pending)
        SELECT company_id, user_id, ${eventId}, kind, person_id, document_id, details, asks AND NOT waits, waits
        FROM ${rowsOf('notifications', rows)} n,
          LATERAL (SELECT kind = ANY(${[...MESSAGE_KINDS, ...Object.values(REQUEST_NOTICES)]}) AS asks, ${STILL_WAITS} AS waits) state
        ON CONFLICT DO NOTHING ${returning}
      ), cleared AS (
        UPDATE notifications n SET read = true, pending = false
        WHERE company_id = ${companyId} AND document_id = ${documentId} AND pending
          AND (kind = ANY(${MESSAGE_KINDS})) = ${subject === 'thread'}
          AND (NOT ${STILL_WAITS} OR user_id IN (SELECT user_id FROM added WHERE ${subject === 'thread'} OR added.kind = n.kind))
        ${returning}
      )
      SELECT *, true AS is_new FROM added UNION ALL SELECT *, false FROM cleared`);
  }

  private async reachOut({ companyId, actorId, subject }: CompanyEvent, contacts: Contact[], written: Written[]) {
    // A run of messages sends one email, until its reader has opened the chat.
    const toldAlready = written.filter(({ isNew }) => !isNew && subject === 'thread').map(({ userId }) => userId);
    const fresh = keyBy(
      written.filter(({ isNew, userId }) => isNew && !toldAlready.includes(userId)),
      ({ userId }) => userId,
    );

    const office = await this.directories.officeOf(companyId);
    await this.outreach.send(
      contacts.flatMap((contact) => {
        const told = fresh[contact.userId];
        if (!told || !office.directory.isActive(told.userId)) return [];
        return [{ ...contact, ...announcementOf(office, { ...told, actorId }, contact) }];
      }),
    );
    return written;
  }
}
