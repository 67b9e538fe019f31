import { toDecimal, type Notification, type Page, type PageQuery, type Role } from '@defray/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import sql, { empty } from 'sql-template-tag';
import { z } from 'zod';
import { Database } from '../platform/database/database';
import { rowsOf } from '../platform/database/rows-of';
import type { CompanyEvent, EventSubject } from '../platform/events/event';
import { Outbox } from '../platform/events/outbox';
import type { Caller } from '../platform/http/caller';
import { pageOf, readCursor } from '../platform/http/paging';
import { RECIPIENTS, type NoticeDetails } from './recipients';

type Told = Pick<Notification, 'id' | 'kind' | 'actorId' | 'personId' | 'read'> & { at: Date; details: NoticeDetails };

function present({ company }: Caller, { at, details, ...told }: Told): Notification {
  const { document, comment = null, params = {} } = details;
  return {
    ...told,
    document: document ? { ...document, amount: toDecimal(document.amount, company.homeCurrency) } : null,
    comment,
    params,
    createdAt: at.toISOString(),
  };
}

/** A notification is an event as one member is told of it, so it goes by the event's id. */
@Injectable()
export class NotificationsService implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly outbox: Outbox,
  ) {}

  onModuleInit() {
    this.outbox.subscribe('notifications', {
      subjects: Object.keys(RECIPIENTS) as EventSubject[],
      handle: (event) => this.tell(event),
    });
  }

  async list(caller: Caller, { limit, cursor }: PageQuery): Promise<Page<Notification>> {
    const lastId = readCursor(z.int(), cursor);
    const rows = await this.db.rows<Told>(sql`
      SELECT events.id, events.actor_id, events.at, n.kind, n.person_id, n.read, n.details
      FROM notifications n JOIN events ON events.company_id = n.company_id AND events.id = n.event_id
      WHERE n.company_id = ${caller.companyId} AND n.user_id = ${caller.userId} ${lastId ? sql`AND n.event_id < ${lastId}` : empty}
      ORDER BY n.event_id DESC LIMIT ${limit + 1}`);
    return pageOf(
      rows.map((row) => present(caller, row)),
      limit,
      ({ id }) => id,
    );
  }

  async markRead({ companyId, userId }: Caller, upToId: number): Promise<void> {
    await this.db.rows(sql`
      UPDATE notifications SET read = true
      WHERE company_id = ${companyId} AND user_id = ${userId} AND NOT read AND event_id <= ${upToId}`);
  }

  private async findMembers(companyId: string, role?: Role) {
    const members = await this.db.rows<{ userId: string }>(sql`
      SELECT user_id FROM members
      WHERE company_id = ${companyId} AND status = 'active' ${role ? sql`AND ${role} = ANY(roles)` : empty}`);
    return members.map(({ userId }) => userId);
  }

  private async tell(event: CompanyEvent) {
    const { companyId, id: eventId, actorId } = event;
    const everyone = (await RECIPIENTS[event.subject]?.(event, (role) => this.findMembers(companyId, role))) ?? [];
    const rows = everyone
      .filter(({ userId, evenIfActor }) => userId !== actorId || evenIfActor)
      .map(({ userId, kind, personId, document, comment, params }) => ({
        companyId,
        eventId,
        userId,
        kind,
        personId,
        documentId: document?.id,
        details: { document, comment, params },
        read: false,
        pending: false,
      }));
    if (rows.length > 0)
      await this.db.rows(
        sql`INSERT INTO notifications SELECT * FROM ${rowsOf('notifications', rows)} ON CONFLICT DO NOTHING`,
      );
  }
}
