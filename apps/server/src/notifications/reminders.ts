import { TZDate } from '@date-fns/tz';
import { channelsByTopic, dateIn, MOST_IN_A_REMINDER, reminderOf, type Overdue } from '@defray/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { compact, groupBy, uniq } from 'es-toolkit';
import sql from 'sql-template-tag';
import { Directories } from '../members/directories';
import { Clock, DAY_MS, MINUTE_MS } from '../platform/clock';
import { Database } from '../platform/database/database';
import { Events } from '../platform/events/events';
import { Jobs } from '../platform/jobs/jobs';
import { LiveService } from './live.service';
import { Outreach } from './outreach';
import { announcementOf, pushOf } from './told';

const EVERY_MS = 10 * MINUTE_MS;
const [FIRST_HOUR, LAST_HOUR] = [9, 20];

interface Waiting extends Overdue {
  userId: string;
  companyId: string;
  companyName: string;
  timeZone: string;
  title: string;
  lastRemindedAt: Date | null;
}

/** How much of the day is left in which to send one. None at night. */
function daytimeLeftMs(timeZone: string, now: Date) {
  const local = new TZDate(now, timeZone);
  return local.getHours() < FIRST_HOUR ? 0 : Math.max(0, local.setHours(LAST_HOUR, 0, 0, 0) - now.getTime());
}

/** One reminder a day for each user, about all that waits for them in every company. */
@Injectable()
export class Reminders implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly jobs: Jobs,
    private readonly events: Events,
    private readonly directories: Directories,
    private readonly live: LiveService,
    private readonly outreach: Outreach,
  ) {}

  onModuleInit() {
    this.jobs.every('reminders', EVERY_MS, () => this.sendDue());
  }

  async sendDue(): Promise<void> {
    for (const waiting of Object.values(groupBy(await this.findWaiting(), ({ userId }) => userId)))
      await this.remind(waiting);
  }

  /** Approvals first, and the longest wait first. An approval has waited since the decision before it. */
  private async findWaiting() {
    const rows = await this.db.rows<Waiting & { settleBy: string | null }>(sql`
      SELECT w.*, c.name AS company_name, c.time_zone, r.sent_at AS last_reminded_at
      FROM (
        SELECT unnest(waiting_on) AS user_id, company_id, false AS is_advance, number, title, NULL::date AS settle_by,
          greatest(submitted_at, (SELECT max((step ->> 'at')::timestamptz) FROM jsonb_array_elements(steps) step)) AS since
        FROM documents WHERE waiting_on <> '{}' AND status IN ('submitted', 'in_approval')
        UNION ALL
        SELECT applicant_id, company_id, true, number, title, settle_by, NULL FROM documents WHERE outstanding > 0
      ) w
      JOIN companies c ON c.id = w.company_id
      JOIN members m ON m.company_id = w.company_id AND m.user_id = w.user_id AND m.status = 'active'
      LEFT JOIN reminders r ON r.user_id = w.user_id
      WHERE w.since < ${this.clock.after(-DAY_MS)} OR w.settle_by IS NOT NULL
      ORDER BY w.since, w.settle_by`);
    return rows.filter(({ settleBy, timeZone }) => !settleBy || settleBy < dateIn(timeZone, this.clock.now()));
  }

  private async remind(waiting: Waiting[]) {
    const [first] = waiting;
    if (!first) return;
    const { userId, lastRemindedAt } = first;
    const now = this.clock.now();
    const lifeMs = daytimeLeftMs(first.timeZone, now);
    const hadOneToday = waiting.some(
      ({ timeZone }) => lastRemindedAt && dateIn(timeZone, lastRemindedAt) >= dateIn(timeZone, now),
    );
    const [contact] = lifeMs > 0 && !hadOneToday ? await this.outreach.contactsOf([userId]) : [];
    if (!contact) return;

    const { kind, params } = reminderOf(waiting);
    const office = await this.directories.officeOf(first.companyId);
    const spansCompanies = uniq(waiting.map(({ companyId }) => companyId)).length > 1;
    const announcement = {
      ...announcementOf(office, { kind, actorId: userId, personId: null, details: { params } }, contact),
      lines: waiting
        .slice(0, MOST_IN_A_REMINDER)
        .map(({ number, title, companyName }) => compact([title, number, spansCompanies && companyName]).join(' · ')),
    };

    const isOurs = await this.db.transaction(async () => {
      // Of two servers that read the same last reminder, only one gets to replace it.
      const claimed = await this.db.rows(sql`
        INSERT INTO reminders (user_id, sent_at) VALUES (${userId}, ${now})
        ON CONFLICT (user_id) DO UPDATE SET sent_at = excluded.sent_at WHERE reminders.sent_at = ${lastRemindedAt}
        RETURNING 1`);
      if (claimed.length === 0) return false;
      for (const [companyId, there] of Object.entries(groupBy(waiting, (item) => item.companyId))) {
        await this.events.append(
          { companyId, userId },
          { subject: 'reminder', subjectId: userId, type: 'sent', after: reminderOf(there) },
        );
      }
      await this.outreach.send([{ ...contact, ...announcement }], lifeMs);
      return true;
    });
    if (isOurs && channelsByTopic(contact.topics).reminders.push)
      this.live.push(userId, pushOf(announcement, 'reminder'));
  }
}
