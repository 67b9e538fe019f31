import { channelsByTopic, say } from '@defray/core';
import { Injectable } from '@nestjs/common';
import { truncate } from 'es-toolkit/compat';
import sql from 'sql-template-tag';
import { Database } from '../platform/database/database';
import { equalsAny } from '../platform/database/equals-any';
import { Mailer } from '../platform/mail/mailer';
import { SmsSender } from '../platform/sms/sms-sender';
import type { Announcement, Reader } from './told';

/** Three parts of a Chinese SMS. */
const SMS_LENGTH = 200;
const OPEN = { en: 'Open in Defray', zh: '在 Defray 中查看' };
const WHY = {
  en: 'You get this as a member of {{company}}. Choose which emails you get under Profile, Notifications.',
  zh: '你是 {{company}} 的成员，因此收到此邮件。可在“我的”页面的“通知设置”中选择接收哪些邮件。',
};

export interface Contact extends Reader {
  email: string;
  phone: string | null;
}

/** Email and SMS: what reaches someone whose app is closed. */
@Injectable()
export class Outreach {
  constructor(
    private readonly db: Database,
    private readonly mailer: Mailer,
    private readonly sms: SmsSender,
  ) {}

  /** Those of the users whom this server has some way to reach. */
  async reachableOf(userIds: readonly string[]): Promise<Contact[]> {
    if (userIds.length === 0 || !(this.mailer.isSetUp || this.sms.isSetUp)) return [];
    return (await this.contactsOf(userIds)).filter(({ phone }) => this.mailer.isSetUp || phone);
  }

  contactsOf(userIds: readonly string[]): Promise<Contact[]> {
    return this.db.rows(
      sql`SELECT id AS user_id, language, topics, email, phone FROM users WHERE ${equalsAny(sql`id`, userIds)}`,
    );
  }

  /** Sends each through the channels that its reader has chosen for its topic. */
  async send(notices: readonly (Announcement & Contact)[], lifeMs?: number): Promise<void> {
    const wanting = (channel: 'email' | 'sms') =>
      notices.filter(({ topics, topic }) => channelsByTopic(topics)[topic][channel]);

    await this.mailer.send(
      ...wanting('email').map(({ userId, companyId, companyName, email, language, title, lines, path }) => ({
        userId,
        companyId,
        lifeMs,
        language,
        lines,
        to: email,
        subject: [title, ...lines.slice(0, 1)].join(' · '),
        heading: title,
        action: {
          label: say(language, OPEN),
          path: `/open?${new URLSearchParams({ company: companyId, next: path })}`,
        },
        footer: say(language, WHY, { company: companyName }),
      })),
    );
    await this.sms.send(
      ...wanting('sms').flatMap(({ userId, companyId, phone, title, lines }) => {
        // Plain punctuation keeps an English text in the alphabet that fits 160 characters in one SMS.
        const text = [`Defray: ${title}`, ...lines].join('\n').replaceAll(' · ', ', ').replace(/[“”]/g, '"');
        return phone ? [{ userId, companyId, lifeMs, to: phone, text: truncate(text, { length: SMS_LENGTH }) }] : [];
      }),
    );
  }
}
