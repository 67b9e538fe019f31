import { MAX_MINOR, refusalOfClaim, toDecimal, type Claim, type ClaimChanges, type Posting } from '@defray/core';
import { Injectable } from '@nestjs/common';
import { invariant } from 'es-toolkit';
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

const defaultTarget = ({ directory }: Caller, { chargeToId }: DocumentEntity) => ({
  departmentId: directory.members.get(chargeToId)?.departmentId ?? null,
  projectId: null,
});

function shareOf(
  caller: Caller,
  claim: DocumentEntity,
  { id, date, typeId, subjectId, homeAmount }: ExpenseLineEntity,
): Share {
  const { applicantId, chargeToId, payeeId } = claim;
  return {
    ...defaultTarget(caller, claim),
    source: 'line',
    lineId: id,
    expenseDate: date,
    typeId,
    subjectId,
    applicantId,
    chargeToId,
    payeeId,
    amount: homeAmount ?? 0,
  };
}

@Injectable()
export class ClaimsService implements KindHandler {
  constructor(
    private readonly types: ExpenseTypesService,
    private readonly drafts: DraftsService,
    private readonly views: DocumentViews,
    private readonly lines: ClaimLines,
    private readonly shares: SharesService,
  ) {}

  save(caller: Caller, target: Omit<DraftTarget, 'kind'>, changes: ClaimChanges): Promise<string> {
    return this.drafts.save(caller, { ...target, kind: 'claim' }, changes, async (draft) => {
      const typedTitle = changes.title ?? draft.typedTitle;
      return { typedTitle, ...(await this.lines.arrange(caller, { ...draft, typedTitle }, changes.lineIds)) };
    });
  }

  async view(caller: Caller, claim: DocumentEntity): Promise<Claim> {
    const [base, lines, allocations] = await Promise.all([
      this.views.base(caller, claim),
      this.lines.of(claim),
      this.allocationsOf(caller, claim),
    ]);
    return {
      ...base,
      kind: 'claim',
      typedTitle: claim.typedTitle,
      totalHome: base.amount,
      lines: lines.map((line) => presentLine(caller, line)),
      allocations,
    };
  }

  async submit(caller: Caller, claim: DocumentEntity): Promise<DocumentChanges> {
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
    await this.shares.replace(
      claim,
      lines.map((line) => shareOf(caller, claim, line)),
    );
    return changes;
  }

  async moved(_caller: Caller, claim: DocumentEntity): Promise<void> {
    if (claim.status === 'approved') await this.shares.advance(claim, { stage: 'approved' });
    if (claim.status === 'draft') {
      await this.lines.thaw(claim);
      await this.shares.replace(claim, []);
    }
  }

  release(claim: DocumentEntity): Promise<void> {
    return this.lines.unfile(claim);
  }

  async pay(_caller: Caller, claim: DocumentEntity, paidOn: string): Promise<Posting[]> {
    const shares = await this.shares.advance(claim, { stage: 'paid', paidOn });
    return shares.map(({ subjectId, amount, departmentId, projectId, chargeToId }) => {
      invariant(subjectId, `A share of claim ${claim.id} has no subject`);
      return { subjectId, amount, departmentId, projectId, personId: chargeToId };
    });
  }

  private async allocationsOf(caller: Caller, claim: DocumentEntity): Promise<Claim['allocations']> {
    const totals =
      claim.status === 'draft'
        ? [{ ...defaultTarget(caller, claim), amount: claim.amount }]
        : await this.shares.totalsByTarget(claim);
    return totals.map(({ departmentId, projectId, amount }) => ({
      targetType: projectId ? 'project' : 'dept',
      targetId: projectId ?? departmentId ?? '',
      amount: toDecimal(amount, caller.company.homeCurrency),
    }));
  }
}
