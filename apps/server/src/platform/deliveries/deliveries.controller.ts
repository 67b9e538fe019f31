import { fields, type FailedDelivery } from '@defray/core';
import { Controller } from '@nestjs/common';
import sql, { empty } from 'sql-template-tag';
import { z } from 'zod';
import { Clock } from '../clock';
import { Database } from '../database/database';
import { Input, Serves, type Call, type Reply } from '../http/call';
import type { Caller } from '../http/caller';
import { pageOf, readCursor } from '../http/paging';
import { Deliveries } from './deliveries';

type Failed = Omit<FailedDelivery, 'createdAt' | 'nextTryAt'> & { createdAt: Date; nextTryAt: Date | null };

const CURSOR = z.tuple([fields.timestamp, fields.id]);

const failedIn = ({ companyId }: Caller) => sql`last_error IS NOT NULL AND (company_id = ${companyId}
  OR (company_id IS NULL AND user_id IN (SELECT user_id FROM members WHERE company_id = ${companyId} AND status = 'active')))`;

@Controller()
export class DeliveriesController {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly deliveries: Deliveries,
  ) {}

  @Serves('listFailedDeliveries')
  async list(@Input() { caller, query }: Call<'listFailedDeliveries'>): Reply<'listFailedDeliveries'> {
    const last = readCursor(CURSOR, query.cursor);
    const rows = await this.db.rows<Failed>(sql`
      SELECT id, channel, user_id, attempts, last_error AS error, created_at,
        CASE WHEN greatest(run_at, ${this.clock.now()}) < expires_at THEN run_at END AS next_try_at
      FROM deliveries WHERE ${failedIn(caller)} ${last ? sql`AND (created_at, id) < (${last[0]}, ${last[1]})` : empty}
      ORDER BY created_at DESC, id DESC LIMIT ${query.limit + 1}`);
    const items = rows.map((row) => ({
      ...row,
      createdAt: row.createdAt.toISOString(),
      nextTryAt: row.nextTryAt?.toISOString() ?? null,
    }));
    return pageOf(items, query.limit, ({ createdAt, id }) => [createdAt, id]);
  }

  @Serves('retryDeliveries')
  async retry(@Input() { caller }: Call<'retryDeliveries'>): Reply<'retryDeliveries'> {
    await this.db.rows(sql`UPDATE deliveries SET run_at = ${this.clock.now()} WHERE ${failedIn(caller)}`);
    void this.deliveries.drain();
  }
}
