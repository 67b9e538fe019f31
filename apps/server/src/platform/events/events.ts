import { Injectable } from '@nestjs/common';
import { isEqual, pick } from 'es-toolkit';
import sql from 'sql-template-tag';
import { Clock } from '../clock';
import { Database } from '../database/database';
import { rowsOf } from '../database/rows-of';
import type { CompanyEvent, EventSubject } from './event';
import { Outbox } from './outbox';

interface Author {
  companyId: string;
  userId: string;
}

type NewEvent = Pick<CompanyEvent, 'subject' | 'subjectId' | 'type'> &
  Partial<Pick<CompanyEvent, 'before' | 'after' | 'detail'>>;

/** A setting before and after a change. A new one has no before. */
export interface BeforeAndAfter<Value> {
  before: Value | null;
  after: Value;
}

function eventsOf<Value extends object>(
  subject: EventSubject,
  subjectId: string,
  { before, after }: BeforeAndAfter<Value>,
): NewEvent[] {
  if (!before) return [{ subject, subjectId, type: 'created', after }];
  const changed = (Object.keys(after) as (keyof Value)[]).filter((key) => !isEqual(before[key], after[key]));
  if (changed.length === 0) return [];
  return [{ subject, subjectId, type: 'changed', before: pick(before, changed), after: pick(after, changed) }];
}

@Injectable()
export class Events {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly outbox: Outbox,
  ) {}

  /** Joins the open transaction, so an event exists exactly if its change does. */
  append(author: Author, event: NewEvent): Promise<void> {
    return this.appendAll(author, [event]);
  }

  /** Records a setting's creation, or the fields of it that changed, before and after. */
  recordChange<Value extends object>(
    author: Author,
    subject: EventSubject,
    subjectId: string,
    before: Value | null,
    after: Value,
  ): Promise<void> {
    return this.appendAll(author, eventsOf(subject, subjectId, { before, after }));
  }

  recordChanges(
    author: Author,
    subject: EventSubject,
    revisions: readonly BeforeAndAfter<{ id: string }>[],
  ): Promise<void> {
    return this.appendAll(
      author,
      revisions.flatMap((revision) => eventsOf(subject, revision.after.id, revision)),
    );
  }

  /** Oldest first. */
  historyOf<Event extends CompanyEvent>(companyId: string, subject: EventSubject, subjectId: string): Promise<Event[]> {
    return this.db.rows(
      sql`SELECT * FROM events WHERE company_id = ${companyId} AND subject = ${subject} AND subject_id = ${subjectId} ORDER BY id`,
    );
  }

  /** The events are all about one kind of subject. */
  async appendAll({ companyId, userId }: Author, events: readonly NewEvent[]): Promise<void> {
    if (!events[0]) return;
    const consumers = this.outbox.consumersOf(events[0].subject);
    const rows = events.map(({ before = {}, after = {}, detail = {}, ...event }) => ({
      ...event,
      before,
      after,
      detail,
    }));
    this.db.afterCommit(() => consumers.length > 0 && this.outbox.wake());
    await this.db.rows(sql`
      WITH event AS (
        INSERT INTO events (company_id, subject, subject_id, type, actor_id, at, before, after, detail)
        SELECT ${companyId}, subject, subject_id, type, ${userId}, ${this.clock.now()}, before, after, detail
        FROM ${rowsOf('events', rows)}
        RETURNING company_id, id, at
      )
      INSERT INTO outbox (company_id, event_id, consumer, run_at)
      SELECT company_id, id, unnest(${consumers}::text[]), at FROM event`);
  }
}
