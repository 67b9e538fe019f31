import { toDecimal, type Notification, type Page, type PageQuery } from '@defray/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import sql, { empty } from 'sql-template-tag';
import { z } from 'zod';
import { isDocumentEvent } from '../documents/document-event';
import { Database } from '../platform/database/database';
import { rowsOf } from '../platform/database/rows-of';
import type { CompanyEvent } from '../platform/events/event';
import { Outbox } from '../platform/events/outbox';
import type { Caller } from '../platform/http/caller';
import { pageOf, readCursor } from '../platform/http/paging';
import { recipientsOf } from './recipients';

type Told = CompanyEvent & Pick<Notification, 'kind' | 'personId' | 'read'>;

function present({ company }: Caller, told: Told): Notification {
  const { id, kind, actorId, personId, read, at } = told;
  const shared = { id, kind, actorId, personId, read, createdAt: at.toISOString() };
  if (!isDocumentEvent(told)) return { ...shared, document: null, comment: null };
  const { after, detail, subjectId } = told;
  const document = {
    id: subjectId,
    kind: after.kind,
    title: after.title,
    amount: toDecimal(after.amount, company.homeCurrency),
  };
  return { ...shared, document, comment: detail.comment ?? null };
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
      subjects: ['document', 'delegation', 'member'],
      handle: (event) => this.tell(event),
    });
  }

  async list(caller: Caller, { limit, cursor }: PageQuery): Promise<Page<Notification>> {
    const lastId = readCursor(z.int(), cursor);
    const rows = await this.db.rows<Told>(sql`
      SELECT events.*, n.kind, n.person_id, n.read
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

  private async tell(event: CompanyEvent) {
    const { companyId, id: eventId, actorId } = event;
    const everyone = await recipientsOf(event, () =>
      this.db.rows(
        sql`SELECT user_id FROM members WHERE company_id = ${companyId} AND status = 'active' AND 'admin' = ANY(roles)`,
      ),
    );
    const rows = everyone
      .filter(({ userId }) => userId !== actorId)
      .map((recipient) => ({ ...recipient, companyId, eventId, read: false }));
    if (rows.length > 0)
      await this.db.rows(
        sql`INSERT INTO notifications SELECT * FROM ${rowsOf('notifications', rows)} ON CONFLICT DO NOTHING`,
      );
  }
}
