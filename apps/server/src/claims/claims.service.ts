import {
  MAX_MINOR,
  refusalOfClaim,
  toDecimal,
  type Claim,
  type ClaimChanges,
  type Cost,
  deductibleTaxOf,
  splitBy,
  type TripSummary,
} from '@defray/core';
import { Injectable } from '@nestjs/common';
import { groupBy, invariant } from 'es-toolkit';
import { ExpenseTypesService } from '../chart/expense-types.service';
import { DocumentViews } from '../documents/document-views';
import type { DocumentChanges, DocumentEntity } from '../documents/document.entity';
import { DraftsService, type DraftTarget } from '../documents/drafts.service';
import type { KindHandler } from '../documents/kind-handler';
import { ClaimLines } from '../lines/claim-lines';
import type { ExpenseLineEntity } from '../lines/expense-line.entity';
import { presentLine } from '../lines/present-line';
import type { Caller } from '../platform/http/caller';
import { enforce, refuse } from '../platform/refused';
import { SharesService, type Share } from '../shares/shares.service';
import { TripLinks } from '../travel-requests/trip-links';
import { TripShares } from '../travel-requests/trip-shares';

const defaultTarget = ({ directory }: Caller, { chargeToId }: DocumentEntity, trip: TripSummary | null) => ({
  departmentId: trip?.deptId ?? directory.members.get(chargeToId)?.departmentId ?? null,
  projectId: trip?.projectId ?? null,
});

function shareOf(
  caller: Caller,
  target: Pick<Share, 'departmentId' | 'projectId'>,
  claim: DocumentEntity,
  line: ExpenseLineEntity,
): Share {
  const { id, date, typeId, subjectId, homeAmount } = line;
  const { applicantId, chargeToId, payeeId } = claim;
  return {
    ...target,
    source: 'line',
    lineId: id,
    expenseDate: date,
    typeId,
    subjectId,
    applicantId,
    chargeToId,
    payeeId,
    amount: homeAmount ?? 0,
    tax: deductibleTaxOf(line, caller.company.homeCurrency),
  };
}

function costOf({ lineId, subjectId, amount, tax, departmentId, projectId, chargeToId }: Share): Cost {
  invariant(subjectId, `A share of line ${lineId} has no subject`);
  return { subjectId, amount, tax, departmentId, projectId, personId: chargeToId };
}

@Injectable()
export class ClaimsService implements KindHandler {
  constructor(
    private readonly types: ExpenseTypesService,
    private readonly drafts: DraftsService,
    private readonly views: DocumentViews,
    private readonly lines: ClaimLines,
    private readonly shares: SharesService,
    private readonly trips: TripLinks,
    private readonly tripShares: TripShares,
  ) {}

  save(caller: Caller, target: Omit<DraftTarget, 'kind'>, changes: ClaimChanges): Promise<string> {
    return this.drafts.save(caller, { ...target, kind: 'claim' }, changes, async (draft) => {
      const typedTitle = changes.title ?? draft.typedTitle;
      const { travelRequestId = draft.travelRequestId } = changes;
      const claim = { ...draft, typedTitle, travelRequestId };
      if (travelRequestId !== draft.travelRequestId) await this.trips.check(caller, claim);
      return { typedTitle, travelRequestId, ...(await this.lines.arrange(caller, claim, changes.lineIds)) };
    });
  }

  async view(caller: Caller, claim: DocumentEntity): Promise<Claim> {
    const trip = await this.trips.tripOf(caller, claim);
    const [base, lines, allocations] = await Promise.all([
      this.views.base(caller, claim),
      this.lines.of(claim),
      this.allocationsOf(caller, claim, trip),
    ]);
    return {
      ...base,
      kind: 'claim',
      typedTitle: claim.typedTitle,
      travelRequestId: claim.travelRequestId,
      trip,
      totalHome: base.amount,
      lines: lines.map((line) => presentLine(caller, line)),
      allocations,
    };
  }

  async submit(caller: Caller, claim: DocumentEntity): Promise<DocumentChanges> {
    await this.trips.check(caller, claim);
    const target = defaultTarget(caller, claim, await this.trips.tripOf(caller, claim));
    const { lines, changes } = await this.lines.freeze(caller, claim);
    const types = new Map((await this.types.list(caller)).map((type) => [type.id, type]));
    enforce(
      refusalOfClaim(
        { ...claim, lines: lines.map((line) => presentLine(caller, line)) },
        types,
        caller.company.homeCurrency,
        caller.directory,
      ),
    );
    if ((changes.amount ?? 0) > MAX_MINOR) refuse('amount_too_large', { field: 'lineIds' });
    const shares = lines.map((line) => shareOf(caller, target, claim, line));
    await this.tripShares.around(caller, claim, () => this.shares.replace(claim, shares));
    return changes;
  }

  async moved(caller: Caller, claim: DocumentEntity): Promise<void> {
    if (claim.status === 'approved') await this.shares.advance(claim, { stage: 'approved' });
    if (claim.status === 'draft') {
      await this.lines.thaw(claim);
      await this.tripShares.around(caller, claim, () => this.shares.replace(claim, []));
    }
  }

  release(claim: DocumentEntity): Promise<void> {
    return this.lines.unfile(claim);
  }

  async pay(_caller: Caller, claim: DocumentEntity, paidOn: string): Promise<Cost[]> {
    return (await this.shares.advance(claim, { stage: 'paid', paidOn })).map(costOf);
  }

  async unpaidCosts(claim: DocumentEntity): Promise<Cost[]> {
    return (await this.shares.unpaidOf(claim)).map(costOf);
  }

  /** Stores the changed lines of a submitted claim. Their shares keep their targets and their proportions. */
  async restate(caller: Caller, claim: DocumentEntity, lines: ExpenseLineEntity[]): Promise<DocumentChanges> {
    const held = groupBy(await this.shares.unpaidOf(claim), ({ lineId }) => lineId ?? '');
    const shares = lines.flatMap((line) => {
      const { id, typeId, subjectId, homeAmount } = line;
      const own = held[id] ?? [];
      const weights = own.map(({ amount }) => amount);
      const amounts = splitBy(homeAmount ?? 0, weights);
      const taxes = splitBy(deductibleTaxOf(line, caller.company.homeCurrency), amounts);
      return own.map((share, at) => ({ ...share, typeId, subjectId, amount: amounts[at] ?? 0, tax: taxes[at] ?? 0 }));
    });
    const stage = claim.status === 'approved' ? 'approved' : 'pending';
    await this.tripShares.around(caller, claim, () => this.shares.replace(claim, shares, { stage }));
    return { ...(await this.lines.sumUp(caller, claim, lines)), title: claim.title };
  }

  private async allocationsOf(
    caller: Caller,
    claim: DocumentEntity,
    trip: TripSummary | null,
  ): Promise<Claim['allocations']> {
    const totals =
      claim.status === 'draft'
        ? [{ ...defaultTarget(caller, claim, trip), amount: claim.amount }]
        : await this.shares.totalsByTarget(claim);
    return totals.map(({ departmentId, projectId, amount }) => ({
      targetType: projectId ? 'project' : 'dept',
      targetId: projectId ?? departmentId ?? '',
      ...(projectId && departmentId && { deptId: departmentId }),
      amount: toDecimal(amount, caller.company.homeCurrency),
    }));
  }
}
