import {
  assignTo,
  currentSteps,
  refusalOfApprover,
  reroute,
  stepsOfRound,
  waitingOn,
  type Reassignment,
  type DocumentState,
  type Role,
  type TimelineEntry,
} from '@defray/core';
import { Injectable } from '@nestjs/common';
import { intersection, isEqual, pick } from 'es-toolkit';
import sql from 'sql-template-tag';
import type { DocumentEvent, DocumentMove, TimelineNote } from '../documents/document-event';
import type { DocumentChanges, DocumentEntity } from '../documents/document.entity';
import { DocumentsService } from '../documents/documents.service';
import { Events } from '../platform/events/events';
import type { Caller } from '../platform/http/caller';
import { enforce, refuse } from '../platform/refused';

export function onBehalf({ userId }: Caller, personId: string | null | undefined): TimelineNote {
  return personId && personId !== userId ? { forId: personId } : {};
}

function turnOf({ directory }: Caller, document: DocumentState): { waitingOn: string[]; waitingRole: Role | null } {
  const people = waitingOn(document, directory);
  const awaitsPayment = document.status === 'approved' && people.length > 0;
  return { waitingOn: people, waitingRole: awaitsPayment ? 'cashier' : (currentSteps(document)[0]?.pool ?? null) };
}

const standingOf = (document: DocumentEntity): DocumentEvent['after'] =>
  pick(document, [
    'kind',
    'title',
    'amount',
    'status',
    'waitingOn',
    'filedById',
    'applicantId',
    'chargeToId',
    'payeeId',
    'travellerIds',
  ]);

/** Writes a document's move together with whose turn it now is, and with its line of the timeline. */
@Injectable()
export class Moves {
  constructor(
    private readonly documents: DocumentsService,
    private readonly events: Events,
  ) {}

  make(
    caller: Caller,
    document: DocumentEntity,
    type: TimelineEntry['type'],
    changes: DocumentChanges,
    note: TimelineNote = {},
  ): Promise<void> {
    return this.makeAll(caller, [{ document, type, changes, note }]);
  }

  /** Each document makes at most one of `moves`. */
  async makeAll(caller: Caller, moves: readonly DocumentMove[]): Promise<void> {
    const writes = moves.map(({ document, changes, ...move }) => ({
      ...move,
      document,
      before: pick(document, ['status', 'waitingOn']) satisfies DocumentEvent['before'],
      changes: { ...changes, ...turnOf(caller, { ...document, ...changes }) },
    }));
    await this.documents.writeAll(writes);
    await this.events.appendAll(
      caller,
      writes.map(({ document, type, before, note }) => ({
        subject: 'document',
        subjectId: document.id,
        type,
        before,
        after: standingOf(document),
        detail: { ...note, round: document.round },
      })),
    );
  }

  async reassign(caller: Caller, document: DocumentEntity, { approverId, order, comment }: Reassignment) {
    const open = stepsOfRound(document).filter(({ kind, decision }) => kind === 'approve' && decision === 'pending');
    const chosen = open.find((step) => step.order === (order ?? step.order)) ?? refuse('step_not_open');
    enforce(refusalOfApprover(approverId, document, caller.directory, 'approverId'));
    const steps = document.steps.map((step) =>
      step === chosen ? { ...step, ...assignTo(approverId, document, caller.directory), reassigned: true } : step,
    );
    await this.make(caller, document, 'reassigned', { steps }, { forId: approverId, comment: comment || undefined });
  }

  /** After a change of members or stand-ins, so that nothing waits for someone who can no longer act. */
  async rerouteAll(caller: Caller): Promise<void> {
    for (const document of await this.documents.lockAll(caller.companyId, sql`waiting_on <> '{}'`)) {
      const steps = document.steps.map((step) =>
        step.round === document.round ? reroute(step, document, caller.directory) : step,
      );
      const turn = turnOf(caller, { ...document, steps });
      const [current] = currentSteps({ ...document, steps });
      const standIn = current?.standIns.find(({ userId }) => !document.waitingOn.includes(userId));
      const keptCount = intersection(turn.waitingOn, document.waitingOn).length;
      if (standIn && keptCount > 0) {
        await this.make(caller, document, 'stand_in_added', { steps }, { forId: standIn.userId });
      } else if (keptCount < document.waitingOn.length) {
        // The event also settles the notification of whoever lost the step, and notifies whoever got it.
        const forId = turn.waitingOn.length === 1 ? turn.waitingOn[0] : undefined;
        await this.make(caller, document, 'rerouted', { steps }, { forId });
      } else if (!isEqual([steps, turn.waitingOn], [document.steps, document.waitingOn])) {
        await this.documents.write(document, { steps, ...turn });
      }
    }
  }
}
