import { compact, omit, union, uniq } from 'es-toolkit';
import type { DocumentRow } from '../documents/contract';
import type { Actor } from '../documents/people';
import { currentSteps, type DocumentState } from '../documents/progress';
import { mayRead } from '../documents/relations';
import type { Message } from './contract';

/** What a document's own row knows of its chat, so that no list has to look at the messages. */
export interface Thread {
  count: number;
  posterIds: string[];
  /** By user. Whoever has read everything is left out. */
  unread: Record<string, number>;
  asked: { byId: string; round: number } | null;
}

type Discussed = DocumentState & { thread?: Thread | null; waitingOn: readonly string[] };

const SILENT: Thread = { count: 0, posterIds: [], unread: {}, asked: null };

export const threadOf = ({ thread }: Pick<Discussed, 'thread'>) => thread ?? SILENT;

const namedOn = ({ filedById, applicantId, chargeToId, payeeId, travellerIds }: Discussed) => [
  filedById,
  applicantId,
  chargeToId,
  payeeId,
  ...travellerIds,
];

/** The people named on the document, its current and past approvers and whoever posted, if they can still read it. */
export function otherParticipants(actor: Actor, document: Discussed): string[] {
  const current = currentSteps(document).flatMap(({ approverIds }) => approverIds);
  const past = document.steps.map(({ decision, approverId }) => decision !== 'pending' && approverId);
  return uniq([...namedOn(document), ...current, ...compact(past), ...threadOf(document).posterIds]).filter(
    (userId) => userId !== actor.userId && actor.directory.isActive(userId) && mayRead({ ...actor, userId }, document),
  );
}

export function afterPosting(
  document: Discussed,
  { senderId, readerIds, question }: Pick<Message, 'senderId' | 'readerIds' | 'question'>,
): Thread {
  const { count, posterIds, unread, asked } = threadOf(document);
  const asks = question && document.waitingOn.includes(senderId);
  const answers = senderId !== asked?.byId && namedOn(document).includes(senderId);
  return {
    count: count + 1,
    posterIds: union(posterIds, [senderId]),
    unread: { ...unread, ...Object.fromEntries(readerIds.map((userId) => [userId, (unread[userId] ?? 0) + 1])) },
    asked: asks ? { byId: senderId, round: document.round } : answers ? null : asked,
  };
}

export const withUnread = (thread: Thread, userId: string, count: number): Thread => ({
  ...thread,
  unread: count > 0 ? { ...thread.unread, [userId]: count } : omit(thread.unread, [userId]),
});

/** A question lapses once the document has moved on from whoever asked it. */
export function chatFor(userId: string, document: Discussed): DocumentRow['chat'] {
  if (!document.thread) return undefined;
  const { count, unread, asked } = document.thread;
  const isOpen = asked?.round === document.round && document.waitingOn.includes(asked.byId);
  return { count, unread: unread[userId] ?? 0, askedById: isOpen ? asked.byId : null };
}
