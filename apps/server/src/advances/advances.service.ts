import { defaultSettleBy, refusalOfAdvance, type Advance, type AdvanceChanges } from '@defray/core';
import { Injectable } from '@nestjs/common';
import { readHomeAmount } from '../companies/home-amount';
import { DocumentViews } from '../documents/document-views';
import type { DocumentChanges, DocumentEntity } from '../documents/document.entity';
import { DraftsService, type DraftTarget } from '../documents/drafts.service';
import type { KindHandler } from '../documents/kind-handler';
import type { Caller } from '../platform/http/caller';
import { enforce } from '../platform/refused';
import { TripLinks } from '../travel-requests/trip-links';
import { Balances, presentBalance } from './balances';

/** An advance has no table of its own: its balance is on its document, so that one lock guards both. */
@Injectable()
export class AdvancesService implements KindHandler {
  constructor(
    private readonly drafts: DraftsService,
    private readonly views: DocumentViews,
    private readonly trips: TripLinks,
    private readonly balances: Balances,
  ) {}

  save(caller: Caller, target: Omit<DraftTarget, 'kind'>, changes: AdvanceChanges): Promise<string> {
    return this.drafts.save(caller, { ...target, kind: 'advance' }, changes, async (draft) => {
      const { travelRequestId = draft.travelRequestId, settleBy = draft.settleBy } = changes;
      if (travelRequestId !== draft.travelRequestId) await this.trips.check(caller, { ...draft, travelRequestId });
      const amount = readHomeAmount(caller, changes.amount ?? null, 'amount') ?? draft.amount;
      const reason = changes.reason ?? (draft.title || (await this.usualReason(caller, { ...draft, travelRequestId })));
      return { title: reason, typedTitle: reason, amount, travelRequestId, settleBy };
    });
  }

  async view(caller: Caller, advance: DocumentEntity): Promise<Advance> {
    const [base, trip, statement] = await Promise.all([
      this.views.base(caller, advance),
      this.trips.tripOf(caller, advance),
      this.balances.statementOf(caller, advance),
    ]);
    const payout = statement.find(
      ({ kind, reversed, reversalReason }) => ['advance', 'opening'].includes(kind) && !reversed && !reversalReason,
    );
    return {
      ...base,
      ...presentBalance(caller, advance),
      kind: 'advance',
      trip,
      paidAt: payout?.date ?? null,
      statement,
    };
  }

  async submit(caller: Caller, advance: DocumentEntity): Promise<DocumentChanges> {
    enforce(refusalOfAdvance({ ...advance, reason: advance.title }, caller.today));
    await this.trips.check(caller, advance);
    const trip = await this.trips.tripOf(caller, advance);
    const held = await this.balances.owed(caller.companyId, advance.applicantId);
    return {
      settleBy: advance.settleBy ?? defaultSettleBy(caller.today, trip?.end),
      flags: held.some((other) => presentBalance(caller, other).overdue) ? ['overdue_advance'] : [],
    };
  }

  private async usualReason(caller: Caller, advance: DocumentEntity) {
    return (await this.trips.tripOf(caller, advance))?.purpose ?? 'Advance';
  }
}
