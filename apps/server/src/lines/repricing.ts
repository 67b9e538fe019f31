import { Injectable, type OnModuleInit } from '@nestjs/common';
import { isEqual } from 'es-toolkit';
import sql, { type Sql } from 'sql-template-tag';
import { ChartStore } from '../chart/chart-store';
import { Charts } from '../chart/charts';
import { DocumentsService } from '../documents/documents.service';
import type { Caller } from '../platform/http/caller';
import { RatesService } from '../rates/rates.service';
import { ClaimLines } from './claim-lines';
import type { ExpenseLineEntity } from './expense-line.entity';
import { LineAppraisal } from './line-appraisal';

/** Expenses follow the rate table and their type until their claim is submitted, so "rate pending" resolves by itself. */
@Injectable()
export class Repricing implements OnModuleInit {
  constructor(
    private readonly rates: RatesService,
    private readonly charts: Charts,
    private readonly chartStore: ChartStore,
    private readonly documents: DocumentsService,
    private readonly appraisal: LineAppraisal,
    private readonly claimLines: ClaimLines,
  ) {}

  onModuleInit() {
    this.rates.addFollower((caller, since) =>
      this.revise(caller, sql`currency <> ${caller.company.homeCurrency} AND date >= ${since}`, async (line) =>
        Object.assign(line, await this.appraisal.priceOf(caller, line)),
      ),
    );
    this.chartStore.addFollower(async (caller, typeIds) => {
      const { types } = await this.charts.of(caller.company);
      await this.revise(caller, sql`type_id = ANY(${typeIds})`, (line) =>
        this.appraisal.follow(caller, line, types.get(line.typeId ?? '')),
      );
    });
  }

  private async revise(caller: Caller, concerned: Sql, update: (line: ExpenseLineEntity) => Promise<unknown>) {
    const { companyId } = caller;
    const open = sql`subject_id IS NULL AND ${concerned}`;
    const drafts = await this.documents.lockAll(
      companyId,
      sql`id IN (SELECT claim_id FROM expense_lines WHERE company_id = ${companyId} AND ${open})`,
    );

    const changed = [];
    for (const line of await this.claimLines.lockAll(companyId, open)) {
      const before = { ...line };
      await update(line);
      await this.appraisal.flag(caller, [line]);
      if (!isEqual(line, before)) changed.push(line);
    }
    await this.appraisal.store(companyId, changed);

    const touched = new Set(changed.map(({ claimId }) => claimId));
    for (const draft of drafts) if (touched.has(draft.id)) await this.claimLines.refresh(caller, draft);
  }
}
