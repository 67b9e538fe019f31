import { refusalOfAction, refusalOfPeople, resolvePeople, type DocumentKind, type DraftChanges } from '@defray/core';
import { Injectable } from '@nestjs/common';
import { Clock } from '../platform/clock';
import type { Caller } from '../platform/http/caller';
import { checkVersion } from '../platform/http/versions';
import { enforce, refuse } from '../platform/refused';
import type { DocumentChanges, DocumentEntity } from './document.entity';
import { DocumentsService, readableBy } from './documents.service';
import { PayeeAccounts } from './payee-accounts';

export interface DraftTarget {
  kind: DocumentKind;
  id: string;
  mayCreate: boolean;
}

function peopleAfter(caller: Caller, draft: DocumentEntity, changes: DraftChanges) {
  const {
    applicantId = draft.applicantId,
    chargeToId = draft.chargeToByHand ? draft.chargeToId : null,
    payeeId = draft.payeeByHand ? draft.payeeId : null,
  } = changes;
  const people = resolvePeople(draft.filedById, { applicantId, chargeToId, payeeId });
  // Someone who left since they were named blocks submitting, but not the saving of other edits.
  const changed = (['applicantId', 'chargeToId', 'payeeId'] as const).some((field) => people[field] !== draft[field]);
  if (changed) enforce(refusalOfPeople(caller, people, draft.kind));
  // Only its filer changes the applicant. Anyone else would lose access, or gain the right to submit.
  if (people.applicantId !== draft.applicantId && caller.userId !== draft.filedById)
    refuse('not_allowed', { field: 'applicantId' });
  return { ...people, chargeToByHand: chargeToId !== null, payeeByHand: payeeId !== null };
}

/** What saving a draft means for every kind: who may, which version, the four people and the payee's account. */
@Injectable()
export class DraftsService {
  constructor(
    private readonly clock: Clock,
    private readonly documents: DocumentsService,
    private readonly payeeAccounts: PayeeAccounts,
  ) {}

  /** `saveContent` sees the draft with its new people. It saves the kind's own part, and says what that changes. */
  async save(
    caller: Caller,
    target: DraftTarget,
    changes: DraftChanges,
    saveContent: (draft: DocumentEntity, before: DocumentEntity) => Promise<DocumentChanges>,
  ): Promise<string> {
    const draft = await this.open(caller, target, changes.version);
    const people = peopleAfter(caller, draft, changes);
    const kept = people.payeeId === draft.payeeId ? draft.account : null;
    const account =
      changes.payeeAccount === undefined
        ? kept
        : await this.payeeAccounts.choose(caller, people.payeeId, changes.payeeAccount, kept);
    const shared = {
      ...people,
      account,
      offsets: people.payeeId === draft.payeeId ? draft.offsets : [],
      payMethod: changes.payMethod ?? (changes.payeeAccount ? 'transfer' : draft.payMethod),
      editedVersion: draft.version + 1,
      editedFromVersion: Math.min(changes.version ?? draft.version, draft.version),
    };

    await this.documents.write(draft, { ...shared, ...(await saveContent({ ...draft, ...shared }, draft)) });
    return draft.id;
  }

  private async open(caller: Caller, { kind, id, mayCreate }: DraftTarget, seenVersion: number | undefined) {
    const existing = await this.documents.find(caller.companyId, id, { lock: true });
    if (!existing && mayCreate) return this.blank(caller, kind, id);

    const draft = readableBy(caller, existing);
    if (draft.kind !== kind) refuse('not_found');
    enforce(refusalOfAction('edit', caller, draft));
    checkVersion(seenVersion, draft.version, draft.editedVersion);
    return draft;
  }

  blank({ companyId, userId }: Caller, kind: DocumentKind, id: string): DocumentEntity {
    const now = this.clock.now();
    return {
      companyId,
      id,
      kind,
      ...resolvePeople(userId, {}),
      number: null,
      status: 'draft',
      title: '',
      typedTitle: '',
      amount: 0,
      flags: [],
      chargeToByHand: false,
      payeeByHand: false,
      travellerIds: [],
      travelRequestId: null,
      startsOn: null,
      endsOn: null,
      finished: false,
      payMethod: null,
      account: null,
      allocationMode: null,
      allocations: [],
      defaultBearer: null,
      budgetAlerted: false,
      policyVersion: null,
      payRunId: null,
      bookedOn: null,
      offsets: [],
      settleBy: null,
      outstanding: 0,
      reserved: 0,
      due: 0,
      round: 0,
      steps: [],
      waitingOn: [],
      waitingRole: null,
      everApproved: false,
      submittedById: null,
      submittedAt: null,
      version: 0,
      editedVersion: 0,
      editedFromVersion: 0,
      createdAt: now,
      updatedAt: now,
    };
  }
}
