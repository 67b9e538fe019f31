import type { Charge, DocumentDetail, Status } from '@defray/core';
import type { Caller } from '../platform/http/caller';
import type { DocumentChanges, DocumentEntity } from './document.entity';

export interface Submitted extends DocumentChanges {
  /** What it takes from budgets. Its cost shares are written already. */
  charges?: readonly Charge[];
}

/** What one kind of document adds to the shared workflow. Whatever writes is called with the document locked. */
export interface KindHandler {
  view(caller: Caller, document: DocumentEntity): Promise<DocumentDetail>;
  /** Refuses a draft that is not ready, freezes its content, and says what that changes on the document. */
  submit(caller: Caller, document: DocumentEntity): Promise<Submitted>;
  /** Follows a change of status other than by submitting or paying. It may still refuse. */
  moved?(caller: Caller, document: DocumentEntity, from: Status): Promise<void>;
  /** Lets go of what a draft holds, before it is deleted or discarded. */
  release?(document: DocumentEntity): Promise<void>;
}
