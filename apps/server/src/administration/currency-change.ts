import { convert, fareFlags, faresTotal, inRatios, mapLimits, MAX_MINOR, toDecimal, toMinor } from '@defray/core';
import type { Leg, Minor } from '@defray/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import sql, { raw } from 'sql-template-tag';
import { Charts } from '../chart/charts';
import { ExpenseTypeEntity } from '../chart/expense-type.entity';
import { CompaniesService } from '../companies/companies.service';
import type { DocumentEntity } from '../documents/document.entity';
import { DocumentsService } from '../documents/documents.service';
import { ApprovalFlowEntity } from '../flows/approval-flow.entity';
import { ClaimLines } from '../lines/claim-lines';
import { LineAppraisal } from '../lines/line-appraisal';
import { Database } from '../platform/database/database';
import type { Caller } from '../platform/http/caller';
import { refuse } from '../platform/refused';
import { RatesService } from '../rates/rates.service';
import { TravelRequestEntity } from '../travel-requests/travel-request.entity';

const BUDGET_COLUMNS = { departments: 'budget_annual', projects: 'budget', budget_openings: 'amount' };

/** What was typed with no currency beside it keeps its figure, rounded to the new currency's decimal places. */
function keepingFigures(from: string, to: string) {
  function figure(amount: Minor): Minor;
  function figure(amount: Minor | null): Minor | null;
  function figure(amount: Minor | null) {
    const kept = amount && toMinor(toDecimal(amount, from), to);
    return kept && kept > MAX_MINOR ? refuse('amount_too_large', { field: 'homeCurrency' }) : kept;
  }
  return { from, to, figure, decimal: (amount: string) => toDecimal(figure(toMinor(amount, from)), to) };
}

type Change = ReturnType<typeof keepingFigures>;

/** Restates every amount that is stored in the home currency, when that changes. All documents are still drafts. */
@Injectable()
export class CurrencyChange implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly companies: CompaniesService,
    private readonly charts: Charts,
    private readonly rates: RatesService,
    private readonly documents: DocumentsService,
    private readonly appraisal: LineAppraisal,
    private readonly claimLines: ClaimLines,
  ) {}

  onModuleInit() {
    this.companies.addCurrencyFollower(async (caller, from) => {
      const change = keepingFigures(from, caller.company.homeCurrency);
      await this.restateSettings(caller, change);
      const drafts = await this.documents.lockAll(caller.companyId, sql`true`);
      await this.repriceLines(caller, change);
      for (const draft of drafts) await this.documents.write(draft, await this.restated(caller, draft, change));
      // Last, since a claim's flags compare it with its trip.
      for (const draft of drafts) if (draft.kind === 'claim') await this.claimLines.refresh(caller, draft);
    });
  }

  private async restateSettings({ companyId }: Caller, { figure, decimal }: Change) {
    const { manager } = this.db;
    for (const [table, column] of Object.entries(BUDGET_COLUMNS)) {
      const rows = await this.db.rows<{ old: Minor | null }>(
        sql`SELECT DISTINCT ${raw(column)} AS old FROM ${raw(table)} WHERE company_id = ${companyId}`,
      );
      const amounts = rows.map(({ old }) => old);
      await this.db.rows(sql`
        UPDATE ${raw(table)} SET ${raw(column)} = kept
        FROM unnest(${amounts}::bigint[], ${amounts.map((old) => figure(old))}::bigint[]) figures (was, kept)
        WHERE company_id = ${companyId} AND ${raw(column)} = was`);
    }
    for (const type of await manager.findBy(ExpenseTypeEntity, { companyId })) {
      const thresholds = { receiptAbove: figure(type.receiptAbove), invoiceNoAbove: figure(type.invoiceNoAbove) };
      await manager.update(
        ExpenseTypeEntity,
        { companyId, id: type.id },
        { ...mapLimits<Minor, Minor>(type, figure), ...thresholds },
      );
    }
    for (const { docType, ...flow } of await manager.findBy(ApprovalFlowEntity, { companyId })) {
      const steps = flow.steps.map((step) => (step.above ? { ...step, above: decimal(step.above) } : step));
      await manager.update(ApprovalFlowEntity, { companyId, docType }, { steps });
    }
  }

  private async repriceLines(caller: Caller, { from }: Change) {
    const { types } = await this.charts.of(caller.company);
    const lines = await this.claimLines.lockAll(caller.companyId, sql`true`);
    for (const line of lines) {
      // The card was charged in the old currency. The new version keeps a device from sending that amount again.
      if (line.cardAmount !== null) Object.assign(line, { cardAmount: null, version: line.version + 1 });
      line.allocations = inRatios(line.homeAmount ?? 0, line.allocations, from);
      await this.appraisal.follow(caller, line, types.get(line.typeId ?? ''));
    }
    await this.appraisal.price(caller, lines);
    for (const line of lines) await this.appraisal.flag(caller, [line]);
    await this.appraisal.store(caller.companyId, lines);
  }

  private async restated(caller: Caller, { companyId, id, ...draft }: DocumentEntity, change: Change) {
    if (draft.kind === 'claim') return { allocations: inRatios(draft.amount, draft.allocations, change.from) };
    if (draft.kind === 'advance') return { amount: change.figure(draft.amount) };

    const trip = await this.db.manager.findOneByOrFail(TravelRequestEntity, { companyId, id });
    const legs = await Promise.all(trip.legs.map((leg) => this.restatedLeg(caller, leg, change)));
    const otherCosts = change.figure(trip.otherCosts);
    await this.db.manager.update(TravelRequestEntity, { companyId, id }, { legs, otherCosts });
    return { amount: faresTotal({ ...draft, legs }, change.to) + otherCosts, flags: fareFlags(legs, change.to) };
  }

  /** A choice holds a comparison of prices in the old currency, so the fare is chosen again. */
  private async restatedLeg({ companyId, today }: Caller, leg: Leg, { to, decimal }: Change): Promise<Leg> {
    const quotes = [];
    for (const { price, currency, ...quote } of leg.quotes) {
      const found = await this.rates.find(companyId, currency, to, today);
      const homePrice = found ? toDecimal(convert(toMinor(price, currency), currency, found.rate, to), to) : null;
      quotes.push({ ...quote, price, currency, homePrice });
    }
    return { ...leg, quotes, choice: null, estimate: leg.estimate && decimal(leg.estimate) };
  }
}
