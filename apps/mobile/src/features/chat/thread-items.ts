import type { Message, TimelineEntry } from '@defray/core';
import { sortBy } from 'es-toolkit';
import { calendarDate } from '@/lib/format';
import type { Outgoing } from './outgoing';

export type ThreadItem = { key: string; at: string } & (
  | { type: 'day' }
  | { type: 'event'; event: TimelineEntry }
  | { type: 'message'; message: Message | Outgoing; startsRun?: boolean }
);

const dayOf = (item?: ThreadItem) => item && calendarDate(new Date(item.at));
const itemOf = (message: Message | Outgoing): ThreadItem => ({
  type: 'message',
  key: message.id,
  at: message.createdAt,
  message,
});

interface Parts {
  messages: readonly Message[];
  outgoing: readonly Outgoing[];
  timeline: readonly TimelineEntry[];
  /** Earlier messages are yet to be loaded, so the decisions among them wait too. */
  hasEarlier: boolean;
}

/** Messages and decisions, oldest first, under their days. What is still being sent comes last. */
export function threadItems({ messages, outgoing, timeline, hasEarlier }: Parts): ThreadItem[] {
  const posted = sortBy(messages, ['position']).map(itemOf);
  const from = (hasEarlier && posted[0]?.at) || '';
  const events = timeline
    .filter(({ at }) => at >= from)
    .map((event): ThreadItem => ({ type: 'event', key: `event ${event.id}`, at: event.at, event }));
  const unsent = outgoing.filter(({ id }) => !messages.some((message) => message.id === id)).map(itemOf);

  return [...sortBy([...events, ...posted], ['at']), ...unsent].flatMap((item, index, all): ThreadItem[] => {
    const previous = dayOf(all[index - 1]) === dayOf(item) ? all[index - 1] : undefined;
    const day: ThreadItem[] = previous ? [] : [{ type: 'day', key: `day ${item.key}`, at: item.at }];
    if (item.type !== 'message') return [...day, item];
    return [
      ...day,
      { ...item, startsRun: previous?.type !== 'message' || previous.message.senderId !== item.message.senderId },
    ];
  });
}
