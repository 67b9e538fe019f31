import {
  currentSteps,
  decide,
  OPEN_STATUSES,
  refusalOfAction,
  standsInFor,
  statusOfRound,
  type Action,
  type Decision,
  type DocumentDetail,
  type PaymentInput,
  type TimelineEntry,
} from '@defray/core';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Offsets } from '../advances/offsets';
import type { TimelineNote } from '../documents/document-event';
import type { DocumentChanges, DocumentEntity } from '../documents/document.entity';
import { DocumentsService } from '../documents/documents.service';
import { PayeeAccounts } from '../documents/payee-accounts';
import { Directories } from '../members/directories';
import { PaymentsService } from '../payments/payments.service';
import { Clock } from '../platform/clock';
import type { Caller } from '../platform/http/caller';
import { checkVersion } from '../platform/http/versions';
import { enforce, refuse } from '../platform/refused';
import { KindHandlers } from './kind-handlers';
import { Moves, onBehalf } from './moves';
import { RoundChanges } from './round-changes';

/** The actions of the state table, for every kind of document. Each takes a document that `lockFor` has cleared. */
@Injectable()
export class WorkflowService {
  constructor(
    private readonly clock: Clock,
    private readonly directories: Directories,
    private readonly documents: DocumentsService,
    private readonly payeeAccounts: PayeeAccounts,
    private readonly offsets: Offsets,
    private readonly payments: PaymentsService,
    private readonly kinds: KindHandlers,
    private readonly moves: Moves,
    private readonly roundChanges: RoundChanges,
  ) {}

  async view(caller: Caller, id: string): Promise<DocumentDetail> {
    const document = await this.documents.read(caller, id);
    return this.kinds.of(document).view(caller, document);
  }

  async lock(caller: Caller, id: string, seenVersion?: number): Promise<DocumentEntity> {
    await this.directories.hold(caller);
    const document = await this.documents.lock(caller, id);
    checkVersion(seenVersion, document.version);
    return document;
  }

  async lockFor(action: Action, caller: Caller, id: string, seenVersion?: number): Promise<DocumentEntity> {
    const document = await this.lock(caller, id, seenVersion);
    enforce(refusalOfAction(action, caller, { ...document, linked: await this.documents.linkedTo(document) }));
    return document;
  }

  async accept(
    caller: Caller,
    document: DocumentEntity,
    type: 'confirmed' | 'approved',
    comment?: string,
  ): Promise<void> {
    const step = currentSteps(document).find(({ approverIds }) => approverIds.includes(caller.userId));
    const steps = this.decided(caller, document, 'approved', comment);
    const status = statusOfRound({ ...document, steps });
    const note = {
      comment: comment || undefined,
      own: step?.own || undefined,
      ...onBehalf(caller, type === 'confirmed' ? step?.personId : standsInFor(document, caller.userId)),
    };
    await this.move(
      caller,
      document,
      type,
      { steps, status, everApproved: document.everApproved || status === 'approved' },
      note,
    );
    if (type === 'confirmed') await this.payeeAccounts.rememberVouchedFor(caller, document);
  }

  async returnToDraft(
    caller: Caller,
    document: DocumentEntity,
    type: 'rejected' | 'objected' | 'withdrawn' | 'sent_back',
    comment?: string,
  ): Promise<void> {
    const steps = type === 'withdrawn' ? document.steps : this.decided(caller, document, 'rejected', comment);
    const returnedAs = await this.roundChanges.factsOf(caller, document);
    const forId = type === 'rejected' ? standsInFor(document, caller.userId) : undefined;
    await this.move(caller, document, type, { steps, status: 'draft', returnedAs }, { comment, forId });
  }

  async pay(caller: Caller, document: DocumentEntity, input: PaymentInput): Promise<void> {
    const order = await this.offsets.orderFor(caller, document, input);
    await this.moves.makeAll(caller, await this.payments.pay(caller, [order], input));
  }

  async cancel(caller: Caller, document: DocumentEntity): Promise<void> {
    const unpaidAdvances = await this.documents.lockAll(
      document.companyId,
      sql`travel_request_id = ${document.id} AND kind = 'advance' AND status = ANY(${OPEN_STATUSES})`,
    );
    if (unpaidAdvances.some(({ payRunId }) => payRunId)) refuse('in_pay_run');
    for (const advance of unpaidAdvances) await this.moves.make(caller, advance, 'cancelled', { status: 'closed' });
    await this.move(caller, document, 'cancelled', { status: 'closed' }, {});
  }

  async finish(caller: Caller, document: DocumentEntity): Promise<void> {
    await this.moves.make(caller, document, 'finished', { finished: true });
    await this.kinds.of(document).moved?.(caller, document, document.status);
  }

  async discard(caller: Caller, document: DocumentEntity): Promise<void> {
    await this.kinds.of(document).release?.(document);
    await this.moves.make(caller, document, 'discarded', { status: 'closed' });
  }

  async remove(document: DocumentEntity): Promise<string> {
    await this.kinds.of(document).release?.(document);
    await this.documents.remove(document);
    return document.id;
  }

  private decided({ userId }: Caller, document: DocumentEntity, decision: Decision['decision'], comment?: string) {
    return decide(document, {
      approverId: userId,
      decision,
      comment: comment || null,
      at: this.clock.now().toISOString(),
    });
  }

  private async move(
    caller: Caller,
    document: DocumentEntity,
    type: TimelineEntry['type'],
    changes: DocumentChanges,
    note: TimelineNote,
  ) {
    const from = document.status;
    await this.moves.make(caller, document, type, changes, note);
    if (document.status !== from) await this.kinds.of(document).moved?.(caller, document, from);
  }
}
