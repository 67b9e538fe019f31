import { REQUEST_NOTICES, type Notification, type Page, type PageQuery } from '@defray/core';
import { Injectable } from '@nestjs/common';
import sql, { empty } from 'sql-template-tag';
import { z } from 'zod';
import { Database } from '../platform/database/database';
import type { Caller } from '../platform/http/caller';
import { pageOf, readCursor } from '../platform/http/paging';
import { unpack, type Told } from './told';

type Listed = Told & { id: number; at: Date; read: boolean; pending: boolean };

const present = (caller: Caller, { id, at, read, pending, ...told }: Listed): Notification => ({
  ...unpack(caller, told),
  id,
  read,
  settled: !pending && Object.values(REQUEST_NOTICES).includes(told.kind),
  createdAt: at.toISOString(),
});

/** A notification is an event as one member is told of it, so it goes by the event's id. */
@Injectable()
export class NotificationsService {
  constructor(private readonly db: Database) {}

  async list(caller: Caller, { limit, cursor }: PageQuery): Promise<Page<Notification>> {
    const lastId = readCursor(z.int(), cursor);
    const rows = await this.db.rows<Listed>(sql`
      SELECT events.id, events.actor_id, events.at, n.kind, n.person_id, n.read, n.pending, n.details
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
}
