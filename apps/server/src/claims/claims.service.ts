import {
  allocationTotals,
  chargesOfClaim,
  isOpen,
  isSameTarget,
  MAX_MINOR,
  modeOf,
  openTargets,
  refusalOfAllocation,
  refusalOfClaim,
  rescaled,
  withAmounts,
  type Claim,
  type ClaimChanges,
  type SplitClaim,
  type Target,
} from '@defray/core';
import { Injectable } from '@nestjs/common';
import { pick } from 'es-toolkit';
import sql from 'sql-template-tag';
import { Offsets } from '../advances/offsets';
import { BudgetChecks } from '../budgets/budget-checks';
import { ExpenseTypesService } from '../chart/expense-types.service';
import { DocumentViews } from '../documents/document-views';
import type { DocumentChanges, DocumentEntity } from '../documents/document.entity';
import { DraftsService, type DraftTarget } from '../documents/drafts.service';
import type { KindHandler, Submitted } from '../documents/kind-handler';
import { ClaimLines } from '../lines/claim-lines';
import type { ExpenseLineEntity } from '../lines/expense-line.entity';
import { presentLine } from '../lines/present-line';
import { Repricing } from '../lines/repricing';
import type { Caller } from '../platform/http/caller';
import { enforce, refuse } from '../platform/refused';
import { ProjectsService } from '../projects/projects.service';
import { SharesService } from '../shares/shares.service';
import { TripLinks } from '../travel-requests/trip-links';
import { TripShares } from '../travel-requests/trip-shares';
import { fallbackOf, sharesOf } from './claim-shares';

@Injectable()
export class ClaimsService implements KindHandler {
  constructor(
    private readonly projects: ProjectsService,
    private readonly types: ExpenseTypesService,
    private readonly drafts: DraftsService,
    private readonly views: DocumentViews,
    private readonly lines: ClaimLines,
    private readonly repricing: Repricing,
    private readonly shares: SharesService,
    private readonly budgets: BudgetChecks,
    private readonly trips: TripLinks,
    private readonly tripShares: TripShares,
    private readonly offsets: Offsets,
  ) {}

  save(caller: Caller, target: Omit<DraftTarget, 'kind'>, changes: ClaimChanges): Promise<string> {
    return this.drafts.save(caller, { ...target, kind: 'claim' }, changes, async (draft) => {
      const typedTitle = changes.title ?? draft.typedTitle;
      const { travelRequestId = draft.travelRequestId } = changes;
      const claim = { ...draft, typedTitle, travelRequestId };
      if (travelRequestId !== draft.travelRequestId) await this.trips.check(caller, claim);
      const { allocationMode = draft.allocationMode, allocations = draft.allocations } = changes;
      await this.projects.checkEntries(caller, allocations);
      return {
        typedTitle,
        travelRequestId,
        allocationMode,
        allocations,
        offsets: await this.offsets.forDraft(caller, claim, changes),
        ...(await this.lines.arrange(caller, claim, changes.lineIds)),
      };
    });
  }

  async view(caller: Caller, claim: DocumentEntity): Promise<Claim> {
    const trip = await this.trips.tripOf(caller, claim);
    const [base, lines] = await Promise.all([this.views.base(caller, claim), this.lines.of(claim)]);
    const { homeCurrency } = caller.company;
    const fallback = fallbackOf(caller, claim, trip);
    const split = { ...claim, lines };
    return {
      typedTitle: claim.typedTitle,
      ...base,
      kind: 'claim',
      travelRequestId: claim.travelRequestId,
      trip,
      totalHome: base.amount,
      ...(await this.offsets.present(caller, claim)),
      lines: lines.map((line) => presentLine(caller, line)),
      allocationMode: modeOf(split),
      typedAllocation: {
        allocationMode: claim.allocationMode,
        allocations: withAmounts(claim.amount, claim.allocations, homeCurrency),
      },
      allocations: allocationTotals(split, fallback, homeCurrency),
      defaultBearer: fallback,
      budgets: isOpen(claim.status) ? await this.budgets.of(caller, chargesOfClaim(split, fallback, homeCurrency)) : [],
    };
  }

  async submit(caller: Caller, claim: DocumentEntity): Promise<Submitted> {
    await this.trips.check(caller, claim);
    const defaultBearer = fallbackOf(caller, claim, await this.trips.tripOf(caller, claim));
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
    const offsets = await this.offsets.forSubmission(caller, claim);
    await this.checkAllocation(caller, { ...claim, lines });
    const shares = sharesOf(caller, claim, lines, defaultBearer);
    await this.tripShares.around(caller, claim, () => this.shares.replace(claim, shares));
    const flags = await this.trips.flagsOf(caller, { ...claim, ...changes });
    return { ...changes, flags, defaultBearer, offsets, charges: shares };
  }

  async moved(caller: Caller, claim: DocumentEntity): Promise<void> {
    if (claim.status === 'approved') await this.shares.restage(claim, { stage: 'approved' });
    if (claim.status === 'draft') {
      await this.lines.thaw(claim);
      await this.repricing.catchUp(caller, sql`claim_id = ${claim.id}`);
      await this.tripShares.around(caller, claim, () => this.shares.replace(claim, []));
    }
  }

  release(claim: DocumentEntity): Promise<void> {
    return this.lines.unfile(claim);
  }

  /** Stores a submitted claim's changed lines and allocation. Where a total has fallen, its split keeps its proportions. */
  async restate(
    caller: Caller,
    stored: DocumentEntity,
    lines: ExpenseLineEntity[],
    previousLines: readonly ExpenseLineEntity[],
  ): Promise<DocumentChanges> {
    const { homeCurrency } = caller.company;
    for (const line of lines) line.allocations = rescaled(line.homeAmount ?? 0, line.allocations, homeCurrency);
    const summed = await this.lines.sumUpAmendedLines(caller, stored, lines, previousLines);
    const allocations = rescaled(summed.amount ?? 0, stored.allocations, homeCurrency);
    const changes = { ...summed, ...pick(stored, ['title', 'allocationMode']), allocations };

    const claim = { ...stored, ...changes };
    const shares = sharesOf(caller, claim, lines, fallbackOf(caller, claim));
    const stage = claim.status === 'approved' ? 'approved' : 'pending';
    await this.tripShares.around(caller, claim, () => this.shares.replace(claim, shares, { stage }));
    const flags = await this.trips.flagsOf(caller, claim);
    return { ...changes, ...(await this.budgets.judge(caller, { ...claim, flags }, shares)) };
  }

  /** A target that was archived may stay if it is among those that bear the claim `already`. */
  async checkAllocation(caller: Caller, claim: SplitClaim, already: readonly Target[] = []): Promise<void> {
    const isSplit = [claim, ...claim.lines].some(({ allocations }) => allocations.length > 0);
    const isOpenTarget = openTargets(caller.directory, isSplit ? await this.projects.list(caller) : []);
    const isUsable = (target: Target) => isOpenTarget(target) || already.some((held) => isSameTarget(held, target));
    enforce(refusalOfAllocation(claim, caller.company.homeCurrency, isUsable));
  }
}
