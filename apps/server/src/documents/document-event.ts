import type { Minor, Move, TimelineEntry } from '@defray/core';
import type { CompanyEvent } from '../platform/events/event';

export type TimelineNote = Pick<TimelineEntry, 'forId' | 'comment' | 'own' | 'changes'>;

/** A line of a document's timeline. It holds the document as it then stood, which is what people are told about. */
export interface DocumentEvent extends CompanyEvent<
  Move['before'],
  Move['after'] & { title: string; amount: Minor },
  TimelineNote & { round: number }
> {
  type: TimelineEntry['type'];
}

export const isDocumentEvent = (event: CompanyEvent): event is DocumentEvent => event.subject === 'document';
