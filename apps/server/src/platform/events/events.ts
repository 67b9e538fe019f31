import { Injectable } from '@nestjs/common';
import { isEqual, pick } from 'es-toolkit';
import sql from 'sql-template-tag';
import { Clock } from '../clock';
import { Database } from '../database/database';
import type { CompanyEvent, EventSubject } from './event';
import { Outbox } from './outbox';

interface Author {
  companyId: string;
  userId: string;
}

type NewEvent = Pick<CompanyEvent, 'subject' | 'subjectId' | 'type'> &
  Partial<Pick<CompanyEvent, 'before' | 'after' | 'detail'>>;

@Injectable()
export class Events {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly outbox: Outbox,
  ) {}

  /** Joins the open transaction, so an event exists exactly if its change does. */
  async append(
    { companyId, userId }: Author,
    { subject, subjectId, type, before = {}, after = {}, detail = {} }: NewEvent,
  ): Promise<void> {
    const consumers = this.outbox.consumersOf(subject);
    this.db.afterCommit(() => consumers.length > 0 && this.outbox.wake());
    await this.db.rows(sql`
      WITH event AS (
        INSERT INTO events (company_id, subject, subject_id, type, actor_id, at, before, after, detail)
        VALUES (${companyId}, ${subject}, ${subjectId}, ${type}, ${userId}, ${this.clock.now()}, ${before}, ${after}, ${detail})
        RETURNING company_id, id, at
      )
      INSERT INTO outbox (company_id, event_id, consumer, run_at)
      SELECT company_id, id, unnest(${consumers}::text[]), at FROM event`);
  }

  /** Records a setting's creation, or the fields of it that changed, before and after. */
  async recordChange<Value extends object>(
    author: Author,
    subject: EventSubject,
    subjectId: string,
    before: Value | null,
    after: Value,
  ): Promise<void> {
    if (!before) return this.append(author, { subject, subjectId, type: 'created', after });
    const changed = (Object.keys(after) as (keyof Value)[]).filter((key) => !isEqual(before[key], after[key]));
    if (changed.length === 0) return;
    await this.append(author, {
      subject,
      subjectId,
      type: 'changed',
      before: pick(before, changed),
      after: pick(after, changed),
    });
  }

  /** Oldest first. */
  historyOf<Event extends CompanyEvent>(companyId: string, subject: EventSubject, subjectId: string): Promise<Event[]> {
    return this.db.rows(
      sql`SELECT * FROM events WHERE company_id = ${companyId} AND subject = ${subject} AND subject_id = ${subjectId} ORDER BY id`,
    );
  }
}
