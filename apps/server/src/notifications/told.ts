import {
  NOTICE_KINDS,
  toDecimal,
  wordNotice,
  type Language,
  type Notification,
  type PushMessage,
  type Topic,
  type TopicChoices,
  type WordedNotice,
} from '@defray/core';
import type { Office } from '../platform/http/caller';
import type { NoticeDetails } from './recipients';

export interface Told extends Pick<Notification, 'kind' | 'actorId' | 'personId'> {
  details: NoticeDetails;
}

export interface Reader {
  userId: string;
  language: Language;
  topics: TopicChoices;
}

/** A notice in its reader's language, ready for any channel. */
export interface Announcement extends WordedNotice {
  topic: Topic;
  companyId: string;
  companyName: string;
}

export function unpack({ company }: Office, { kind, actorId, personId, details }: Told) {
  const { document, comment = null, params = {} } = details;
  const shown = document ? { ...document, amount: toDecimal(document.amount, company.homeCurrency) } : null;
  return { kind, actorId, personId, document: shown, comment, params };
}

export function announcementOf(office: Office, told: Told, { userId, language }: Reader): Announcement {
  const { company, directory } = office;
  const nameOf = (id: string) => directory.nameOf(id);
  return {
    ...wordNotice(unpack(office, told), { userId, language, nameOf, currency: company.homeCurrency }),
    topic: NOTICE_KINDS[told.kind].topic,
    companyId: company.id,
    companyName: company.name,
  };
}

export const pushOf = ({ companyId, title, lines, path }: Announcement, tag: string): PushMessage => ({
  companyId,
  tag,
  title,
  body: lines.join('\n'),
  path,
});
