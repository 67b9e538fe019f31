import { mayHandleLine, suggestTitle, sumOf } from '@defray/core';
import { Injectable } from '@nestjs/common';
import { partition } from 'es-toolkit';
import sql, { type Sql } from 'sql-template-tag';
import { Charts } from '../chart/charts';
import type { DocumentChanges, DocumentEntity } from '../documents/document.entity';
import { DocumentsService } from '../documents/documents.service';
import { Database } from '../platform/database/database';
import type { Caller } from '../platform/http/caller';
import { refuse } from '../platform/refused';
import { flagsOfClaim } from './claim-flags';
import { ExpenseLineEntity } from './expense-line.entity';
import { LineAppraisal } from './line-appraisal';

/** A draft is shown to its applicant, so it holds nobody's expenses but theirs and, until they move, the filer's. */
export const fitsOn = (draft: DocumentEntity, { ownerId }: { ownerId: string }) =>
  ownerId === draft.applicantId || ownerId === draft.filedById;

/** The expenses of one claim, taken together. The claim is locked before any of these writes. */
@Injectable()
export class ClaimLines {
  constructor(
    private readonly db: Database,
    private readonly charts: Charts,
    private readonly documents: DocumentsService,
    private readonly appraisal: LineAppraisal,
  ) {}

  of({ companyId, id }: DocumentEntity): Promise<ExpenseLineEntity[]> {
    return this.db.rows(
      sql`SELECT *, possible_duplicate(expense_lines) FROM expense_lines
        WHERE company_id = ${companyId} AND claim_id = ${id} ORDER BY date, created_at, id`,
    );
  }

  /** Makes `lineIds` the draft's expenses. Without them it keeps those that still fit its applicant. */
  async arrange(caller: Caller, draft: DocumentEntity, lineIds?: readonly string[]): Promise<DocumentChanges> {
    const candidates = await this.lockAll(draft.companyId, sql`claim_id = ${draft.id} OR id = ANY(${lineIds ?? []})`);
    const visible = candidates.filter((line) => line.claimId === draft.id || mayHandleLine(caller, line));
    const wanted = new Set(lineIds ?? visible.filter((line) => fitsOn(draft, line)).map(({ id }) => id));
    const [lines, dropped] = partition(visible, ({ id }) => wanted.has(id));

    const missingId = [...wanted].find((id) => !lines.some((line) => line.id === id));
    if (missingId) refuse('line_unknown', { field: 'lineIds', params: { lineId: missingId } });
    for (const line of lines) {
      const about = { field: 'lineIds', params: { lineId: line.id } };
      if (line.claimId && line.claimId !== draft.id) refuse('line_already_claimed', about);
      if (!fitsOn(draft, line)) refuse('line_of_another', about);
      line.claimId = draft.id;
    }
    for (const line of dropped) line.claimId = null;
    return this.sumUp(caller, draft, lines, dropped);
  }

  /** After one of a draft's expenses changed. */
  async refresh(caller: Caller, draft: DocumentEntity): Promise<void> {
    await this.documents.write(draft, await this.sumUp(caller, draft, await this.of(draft)));
  }

  /** Fixes each line's subject and rate for the round that starts. */
  async freeze(caller: Caller, draft: DocumentEntity) {
    const { types } = await this.charts.of(caller.company);
    const lines = await this.of(draft);
    for (const line of lines) {
      await this.appraisal.follow(caller, line, types.get(line.typeId ?? ''));
      line.subjectId = types.get(line.typeId ?? '')?.subjectId ?? null;
      line.taxDeductible = types.get(line.typeId ?? '')?.taxDeductible ?? false;
    }
    await this.appraisal.price(caller, lines);
    return { lines, changes: await this.sumUp(caller, draft, lines) };
  }

  /** Changes one expense of a submitted claim, whose totals the caller then restates. */
  async revise(line: ExpenseLineEntity, changes: Partial<ExpenseLineEntity>): Promise<void> {
    const { companyId, id, version } = line;
    const written = { ...changes, version: version + 1 };
    await this.db.manager.update(ExpenseLineEntity, { companyId, id }, written);
    const stored = sql`SELECT *, possible_duplicate(expense_lines) FROM expense_lines`;
    Object.assign(line, await this.db.row(sql`${stored} WHERE company_id = ${companyId} AND id = ${id}`));
  }

  async thaw({ companyId, id }: DocumentEntity): Promise<void> {
    await this.db.manager.update(
      ExpenseLineEntity,
      { companyId, claimId: id },
      { subjectId: null, taxDeductible: false },
    );
  }

  async unfile({ companyId, id }: DocumentEntity): Promise<void> {
    await this.db.manager.update(ExpenseLineEntity, { companyId, claimId: id }, { claimId: null });
  }

  lockAll(companyId: string, condition: Sql): Promise<ExpenseLineEntity[]> {
    return this.db.rows(sql`
      SELECT * FROM (
        SELECT *, possible_duplicate(expense_lines) FROM expense_lines
        WHERE company_id = ${companyId} AND (${condition}) ORDER BY id FOR NO KEY UPDATE
      ) locked ORDER BY date, created_at, id`);
  }

  /** Flags and stores `lines`, and says what follows from them for their claim. */
  private async sumUp(
    caller: Caller,
    draft: DocumentEntity,
    lines: ExpenseLineEntity[],
    dropped: ExpenseLineEntity[] = [],
  ): Promise<DocumentChanges> {
    await this.appraisal.flag(caller, lines);
    await this.appraisal.store(draft.companyId, [...lines, ...dropped]);
    return this.summarizeLines(caller, draft, lines);
  }

  /** As `sumUp`, for a submitted claim whose `previousLines` were amended to `lines`. */
  async sumUpAmendedLines(
    caller: Caller,
    claim: DocumentEntity,
    lines: ExpenseLineEntity[],
    previousLines: readonly ExpenseLineEntity[],
  ): Promise<DocumentChanges> {
    await this.appraisal.flagAmendedLines(caller, lines, previousLines);
    await this.appraisal.store(claim.companyId, lines);
    return this.summarizeLines(caller, claim, lines);
  }

  private async summarizeLines(caller: Caller, claim: DocumentEntity, lines: ExpenseLineEntity[]) {
    const trip = claim.travelRequestId ? await this.documents.find(claim.companyId, claim.travelRequestId) : undefined;
    const { types } = await this.charts.of(caller.company);
    return {
      title: claim.typedTitle || trip?.title || suggestTitle(lines, types),
      amount: sumOf(lines.map(({ homeAmount }) => homeAmount ?? 0)),
      flags: flagsOfClaim(caller, claim, lines, { types, trip }),
    };
  }
}
