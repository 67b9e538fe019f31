import { Injectable, type OnModuleInit } from '@nestjs/common';
import sql from 'sql-template-tag';
import { DocumentsService } from '../documents/documents.service';
import type { Caller } from '../platform/http/caller';
import { RatesService } from '../rates/rates.service';
import { ClaimLines } from './claim-lines';
import { LineAppraisal } from './line-appraisal';

/** Expenses follow the rate table until their claim is submitted, so "rate pending" resolves by itself. */
@Injectable()
export class Repricing implements OnModuleInit {
  constructor(
    private readonly rates: RatesService,
    private readonly documents: DocumentsService,
    private readonly appraisal: LineAppraisal,
    private readonly claimLines: ClaimLines,
  ) {}

  onModuleInit() {
    this.rates.addFollower((caller, since) => this.reprice(caller, since));
  }

  private async reprice(caller: Caller, since: string) {
    const { companyId, company } = caller;
    const open = sql`subject_id IS NULL AND currency <> ${company.homeCurrency} AND date >= ${since}`;
    const drafts = await this.documents.lockAll(
      companyId,
      sql`id IN (SELECT claim_id FROM expense_lines WHERE company_id = ${companyId} AND ${open})`,
    );

    const changed = [];
    for (const line of await this.claimLines.lockAll(companyId, open)) {
      const price = await this.appraisal.priceOf(caller, line);
      if (price.rate === line.rate && price.rateDate === line.rateDate) continue;
      changed.push(Object.assign(line, price));
      await this.appraisal.flag(caller, [line]);
    }
    await this.appraisal.store(companyId, changed);

    const touched = new Set(changed.map(({ claimId }) => claimId));
    for (const draft of drafts) if (touched.has(draft.id)) await this.claimLines.refresh(caller, draft);
  }
}
