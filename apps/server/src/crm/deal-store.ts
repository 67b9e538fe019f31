import { priceAt, toDecimal, type Minor, type UnconvertedDeals } from '@defray/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { chunk, memoize } from 'es-toolkit';
import sql, { type Sql } from 'sql-template-tag';
import { CompaniesService } from '../companies/companies.service';
import { Database } from '../platform/database/database';
import { rowsOf } from '../platform/database/rows-of';
import type { CallerCompany } from '../platform/http/caller';
import { RatesService } from '../rates/rates.service';
import type { Deal, DealSource } from './deal';

type Stored = Deal & { source: DealSource; homeAmount?: Minor | null };

const BATCH_DEALS = 5000;

/** Keeps won deals, each with what it comes to at home by the rate of the day on which it closed. */
@Injectable()
export class DealStore implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly companies: CompaniesService,
    private readonly rates: RatesService,
  ) {}

  onModuleInit() {
    this.rates.addFollower(({ company }, since) =>
      this.reprice(company, sql`closed_on >= ${since} AND currency <> ${company.homeCurrency}`),
    );
    this.companies.addCurrencyFollower(({ company }) => this.reprice(company, sql`true`));
  }

  async all(companyId: string, source: DealSource): Promise<Map<string, Deal>> {
    const deals = await this.db.rows<Deal>(sql`
      SELECT id, name, account_id, owner_id, closed_on, amount, currency FROM deals
      WHERE company_id = ${companyId} AND source = ${source} ORDER BY closed_on, id`);
    return new Map(deals.map((deal) => [deal.id, deal]));
  }

  /** The company is held, so that no rate changes meanwhile. */
  async write(company: CallerCompany, source: DealSource, changed: Deal[], removedIds: string[]): Promise<void> {
    await this.db.rows(
      sql`DELETE FROM deals WHERE company_id = ${company.id} AND source = ${source} AND id = ANY(${removedIds})`,
    );
    await this.priceAndStore(
      company,
      changed.map((deal) => ({ ...deal, source })),
    );
  }

  /** `deals` is a FROM and its WHERE. */
  async unconvertedAmong(deals: Sql): Promise<UnconvertedDeals> {
    const sums = await this.db.rows<{ currency: string; amount: Minor; deals: number; since: string }>(sql`
      SELECT currency, sum(amount)::bigint AS amount, count(*) AS deals, min(closed_on) AS since
      FROM ${deals} AND home_amount IS NULL GROUP BY 1 ORDER BY 1`);
    return sums.map((sum) => ({ ...sum, amount: toDecimal(sum.amount, sum.currency) }));
  }

  private async reprice(company: CallerCompany, concerned: Sql) {
    const deals = await this.db.rows<Stored>(
      sql`SELECT * FROM deals WHERE company_id = ${company.id} AND ${concerned}`,
    );
    await this.priceAndStore(company, deals);
  }

  private async priceAndStore({ id: companyId, homeCurrency }: CallerCompany, deals: Stored[]) {
    const findRate = memoize((deal: Deal) => this.rates.find(companyId, deal.currency, homeCurrency, deal.closedOn), {
      getCacheKey: ({ currency, closedOn }) => `${currency} ${closedOn}`,
    });
    const rows = [];
    for (const deal of deals) {
      const { homeAmount } = priceAt(await findRate(deal), { ...deal, cardAmount: null }, homeCurrency);
      if (homeAmount !== deal.homeAmount) rows.push({ ...deal, companyId, homeAmount });
    }
    for (const batch of chunk(rows, BATCH_DEALS))
      await this.db.rows(sql`
        INSERT INTO deals SELECT * FROM ${rowsOf('deals', batch)}
        ON CONFLICT (company_id, source, id) DO UPDATE SET name = excluded.name, account_id = excluded.account_id,
          owner_id = excluded.owner_id, closed_on = excluded.closed_on, amount = excluded.amount,
          currency = excluded.currency, home_amount = excluded.home_amount`);
  }
}
