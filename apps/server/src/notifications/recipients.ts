import {
  noticesOf,
  type Delegation,
  type DocumentKind,
  type Minor,
  type Notification,
  type NotificationKind,
  type Policy,
  type Reminder,
  type Role,
  type StandIn,
} from '@defray/core';
import type { Overrun } from '../budgets/budget-checks';
import type { Posted } from '../chat/thread-event';
import type { DocumentEvent } from '../documents/document-event';
import type { CompanyEvent, EventSubject } from '../platform/events/event';

export interface NoticeDetails {
  document?: { id: string; kind: DocumentKind; title: string; amount: Minor };
  comment?: string;
  /** For the wording. `amount` is a decimal in the home currency, and takes the place of the document's. */
  params?: Notification['params'];
}

export interface Recipient extends NoticeDetails {
  userId: string;
  kind: NotificationKind;
  personId?: string;
  /** Nobody is told of their own act, unless its outcome is news to them. */
  evenIfActor?: boolean;
}

/** The company's active members, or those of them who hold a role. */
type FindMembers = (role?: Role) => Promise<string[]>;

type Rule = (event: CompanyEvent, findMembers: FindMembers) => Recipient[] | Promise<Recipient[]>;

/** Who is told of the events about each subject. */
export const RECIPIENTS: Partial<Record<EventSubject, Rule>> = {
  document: (event) => {
    const move = event as DocumentEvent;
    const { kind: documentKind, title, amount, payeeId, applicantId } = move.after;
    return [...noticesOf(move)].map(([userId, kind]) => ({
      userId,
      kind,
      personId: move.type === 'paid' || kind === 'payment_needed' ? payeeId : applicantId,
      document: { id: move.subjectId, kind: documentKind, title, amount },
      comment: move.detail.comment,
      params: move.detail.amount ? { amount: move.detail.amount } : undefined,
    }));
  },

  thread: ({ type, after }) => {
    if (type !== 'posted') return [];
    const { readerIds, form, document, preview } = after as Posted;
    return readerIds.map((userId) => ({ userId, kind: form, document, comment: preview }));
  },

  reminder: ({ subjectId, after }) => [{ ...(after as Reminder), userId: subjectId, evenIfActor: true }],

  delegation: ({ type, after }) => {
    if (type !== 'created') return [];
    const { ownerId, delegateId } = after as Delegation;
    return [
      { userId: delegateId, kind: 'delegation_received', personId: ownerId },
      { userId: ownerId, kind: 'delegation_set_for_you', personId: delegateId },
    ];
  },

  rate: async ({ type, subjectId: currency, detail }, findMembers) => {
    if (type !== 'missing') return [];
    const accountants = await findMembers('accountant');
    const userIds = accountants.length > 0 ? accountants : await findMembers('admin');
    return userIds.map((userId) => ({ userId, kind: 'rate_missing', params: { currency, ...detail } }));
  },

  budget: ({ type, detail }) => {
    if (type !== 'overrun') return [];
    const { budgets, watcherIds, readerIds, document } = detail as Overrun;
    const params = { name: [...new Set(budgets.map(({ name }) => name))].join(', ') };
    return watcherIds.map((userId) => ({
      userId,
      kind: 'over_budget',
      params,
      document: readerIds.includes(userId) ? document : undefined,
      evenIfActor: true,
    }));
  },

  policy: async ({ after }, findMembers) => {
    const { version, summary } = after as Policy;
    const notice = { kind: 'policy_published', params: { version }, comment: summary || undefined } as const;
    return (await findMembers()).map((userId) => ({ userId, ...notice }));
  },

  stand_in: ({ type, after }) => {
    if (type !== 'created') return [];
    const { userId, standInId } = after as StandIn;
    return [
      { userId: standInId, kind: 'you_stand_in', personId: userId },
      { userId, kind: 'stand_in_set_for_you', personId: standInId },
    ];
  },

  member: async ({ type, actorId, subjectId, after }, findMembers) => {
    const hasLeft = actorId === subjectId && 'status' in after && after.status === 'left';
    if (type !== 'joined' && !hasLeft) return [];
    const kind = hasLeft ? 'member_left' : 'member_joined';
    return (await findMembers('admin')).map((userId) => ({ userId, kind, personId: actorId }));
  },
};
