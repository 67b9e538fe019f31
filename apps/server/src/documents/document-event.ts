import type { Minor, Move, TimelineEntry } from '@defray/core';
import type { CompanyEvent } from '../platform/events/event';
import type { DocumentChanges, DocumentEntity } from './document.entity';

export type TimelineNote = Pick<TimelineEntry, 'forId' | 'amount' | 'last4' | 'comment' | 'own' | 'changes'>;

/** A change to a locked document that its timeline will tell of. */
export interface DocumentMove {
  document: DocumentEntity;
  type: TimelineEntry['type'];
  changes: DocumentChanges;
  note?: TimelineNote;
}

/** A line of a document's timeline. It holds the document as it then stood, which is what people are told about. */
export interface DocumentEvent extends CompanyEvent<
  Move['before'],
  Move['after'] & { title: string; amount: Minor },
  TimelineNote & { round: number }
> {
  type: TimelineEntry['type'];
}
