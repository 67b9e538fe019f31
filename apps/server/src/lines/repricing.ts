import { Injectable, type OnModuleInit } from '@nestjs/common';
import { compact, groupBy, isEqual } from 'es-toolkit';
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

  /** For expenses that were frozen until now, and so missed whatever changed meanwhile. */
  async catchUp(caller: Caller, thawed: Sql): Promise<void> {
    const { types } = await this.charts.of(caller.company);
    await this.revise(caller, thawed, async (line) => {
      await this.appraisal.follow(caller, line, types.get(line.typeId ?? ''));
      Object.assign(line, await this.appraisal.priceOf(caller, line));
    });
  }

  private async revise(caller: Caller, concerned: Sql, update: (line: ExpenseLineEntity) => Promise<unknown>) {
    const { companyId } = caller;
    const open = sql`subject_id IS NULL AND ${concerned}`;
    await this.documents.lockAll(
      companyId,
      sql`id IN (SELECT claim_id FROM expense_lines WHERE company_id = ${companyId} AND ${open})`,
    );

    const lines = await this.claimLines.lockAll(companyId, open);
    const previousLines = lines.map((line) => ({ ...line }));
    for (const line of lines) await update(line);
    // The lines of one draft share their daily totals. An unfiled line is flagged alone.
    const groups = groupBy(lines, ({ id, claimId }) => claimId ?? id);
    for (const group of Object.values(groups)) await this.appraisal.flag(caller, group);
    const changed = lines.filter((line, index) => !isEqual(line, previousLines[index]));
    await this.appraisal.store(companyId, changed);

    // Looked up again, as an expense may have been filed while this waited for its lock.
    const claimIds = compact(changed.map(({ claimId }) => claimId));
    for (const draft of await this.documents.findAll(companyId, claimIds, { lock: true }))
      await this.claimLines.refresh(caller, draft);
  }
}
