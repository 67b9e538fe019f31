import { allocate, allocationTotals, modeOf } from '@defray/core';
import type { FieldChange, Reallocation, SplitClaim } from '@defray/core';
import { Injectable } from '@nestjs/common';
import { isEqual } from 'es-toolkit';
import { Charts } from '../chart/charts';
import { fallbackOf } from '../claims/claim-shares';
import { ClaimsService } from '../claims/claims.service';
import { DepartmentsService } from '../departments/departments.service';
import type { DocumentEntity } from '../documents/document.entity';
import type { ExpenseLineEntity } from '../lines/expense-line.entity';
import type { Caller } from '../platform/http/caller';
import { refuse } from '../platform/refused';
import { ProjectsService } from '../projects/projects.service';

type Split = SplitClaim<ExpenseLineEntity>;

/** An accountant's change to who bears a submitted claim. */
@Injectable()
export class Reallocator {
  constructor(
    private readonly departments: DepartmentsService,
    private readonly projects: ProjectsService,
    private readonly charts: Charts,
    private readonly claims: ClaimsService,
  ) {}

  /** Changes the claim and the lines that it is given, and says what it changed. */
  async apply(caller: Caller, claim: DocumentEntity, lines: ExpenseLineEntity[], wanted: Reallocation) {
    const { homeCurrency } = caller.company;
    const before = { ...claim, lines: lines.map((line) => ({ ...line })) };
    for (const { id, allocations } of wanted.lines ?? []) {
      const line = lines.find((candidate) => candidate.id === id) ?? refuse('line_unknown', { field: 'lines' });
      if (!isEqual(line.allocations, allocations)) Object.assign(line, { allocations, version: line.version + 1 });
    }
    claim.allocations = wanted.allocations ?? claim.allocations;
    claim.allocationMode =
      wanted.allocationMode ?? (wanted.lines ? 'perLine' : wanted.allocations ? 'whole' : modeOf(before));

    const entries = [claim, ...lines].flatMap(({ allocations }) => allocations);
    await this.projects.checkEntries(caller, entries);
    const bearing = allocationTotals(before, fallbackOf(caller, claim), homeCurrency);
    await this.claims.checkAllocation(caller, { ...claim, lines }, bearing);
    return this.changesBetween(caller, claim, before, { ...claim, lines });
  }

  private async changesBetween(caller: Caller, claim: DocumentEntity, before: Split, after: Split) {
    const { homeCurrency } = caller.company;
    const fallback = fallbackOf(caller, claim);
    const held = allocate(before, fallback, homeCurrency);
    const moved = allocate(after, fallback, homeCurrency).filter(
      ({ portions }, at) => !isEqual(portions, held[at]?.portions),
    );
    if (moved.length === 0) return [];

    const { types } = await this.charts.of(caller.company);
    const targets = [...(await this.departments.list(caller)), ...(await this.projects.list(caller))];
    const names = new Map(targets.map(({ id, name }) => [id, name]));
    const inWords = (split: Split, lineId: string | null) =>
      allocationTotals(
        { ...split, lines: split.lines.filter(({ id }) => id === (lineId ?? id)) },
        fallback,
        homeCurrency,
      )
        .map(({ targetId, amount }) => `${names.get(targetId)} ${amount}`)
        .join(' · ');
    const change = (lineId: string | null, label: string): FieldChange => ({
      field: 'allocation',
      lineId,
      label,
      before: inWords(before, lineId),
      after: inWords(after, lineId),
    });
    return [before, after].every((split) => modeOf(split) === 'perLine' || split.allocations.length === 0)
      ? moved.map(({ line }) => change(line.id, line.merchant || (types.get(line.typeId ?? '')?.name ?? '')))
      : [change(null, claim.title)];
  }
}
