import { compact } from 'es-toolkit';
import { say, type Language } from '../language';
import { formatMoney } from '../money/format-money';
import type { Notification } from './contract';
import { NOTICE_KINDS, type NoticeKind } from './kinds';

export interface NoticeReader {
  userId: string;
  language: Language;
  /** The company's. */
  currency: string;
  nameOf: (userId: string) => string;
}

export interface WordedNotice {
  title: string;
  lines: string[];
  /** The screen of the app that it opens. */
  path: string;
}

type Told = Pick<Notification, 'kind' | 'actorId' | 'personId' | 'document' | 'comment' | 'params'>;

function pathOf({ topic, path }: NoticeKind, document: Told['document']) {
  if (path || !document) return path ?? '/';
  return `/${topic === 'messages' ? 'chat' : 'documents'}/${document.id}`;
}

const dayIn = (language: Language, date: string | number) =>
  new Date(date).toLocaleDateString(say(language, { en: 'en-GB', zh: 'zh-CN' }), {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    timeZone: 'UTC',
  });

export function wordNotice(told: Told, { userId, language, currency, nameOf }: NoticeReader): WordedNotice {
  const { actorId, personId, document, comment, params } = told;
  const kind: NoticeKind = NOTICE_KINDS[told.kind];
  const money = (amount?: string | number) =>
    amount === undefined ? '' : formatMoney(amount, currency, { home: currency, trim: false });

  const title = say(language, kind, {
    ...params,
    date: params.date ? dayIn(language, params.date) : '',
    actor: nameOf(actorId),
    person: personId === userId ? say(language, { en: 'you', zh: '你' }) : personId ? nameOf(personId) : '',
    amount: money(params.amount ?? document?.amount),
  });
  const total = money(document?.amount);
  const about = compact([document?.title, !title.includes(total) && total]).join(' · ');
  return { title, lines: compact([about, comment && `“${comment}”`]), path: pathOf(kind, document) };
}
