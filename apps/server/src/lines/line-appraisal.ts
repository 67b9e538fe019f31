import { convert, excessOf, MAX_MINOR, type Spend } from '@defray/core';
import { Injectable } from '@nestjs/common';
import { groupBy } from 'es-toolkit';
import sql from 'sql-template-tag';
import { Charts } from '../chart/charts';
import { Database } from '../platform/database/database';
import { rowsOf } from '../platform/database/rows-of';
import type { Caller } from '../platform/http/caller';
import { RatesService } from '../rates/rates.service';
import type { ExpenseLineEntity } from './expense-line.entity';

type Price = Pick<ExpenseLineEntity, 'rate' | 'rateDate' | 'homeAmount'>;
type OwnedSpend = Spend & { ownerId: string };

const RATE_PENDING: Price = { rate: null, rateDate: null, homeAmount: null };

const dayOf = ({ ownerId, typeId, date }: OwnedSpend) => `${ownerId} ${typeId} ${date}`;

/** What the server works out about expenses: their home amounts, and whether they are over standard. */
@Injectable()
export class LineAppraisal {
  constructor(
    private readonly db: Database,
    private readonly charts: Charts,
    private readonly rates: RatesService,
  ) {}

  /** A home amount too large to add up exactly can only come of a slip, and stays pending until that is put right. */
  async priceOf(
    { company }: Caller,
    { amount, currency, date }: Pick<ExpenseLineEntity, 'amount' | 'currency' | 'date'>,
  ): Promise<Price> {
    const found = await this.rates.find(company.id, currency, company.homeCurrency, date);
    if (!found) return RATE_PENDING;
    const homeAmount = convert(amount, currency, found.rate, company.homeCurrency);
    return Math.abs(homeAmount) > MAX_MINOR ? RATE_PENDING : { rate: found.rate, rateDate: found.date, homeAmount };
  }

  /** Sets `overBy` on lines that belong together. A day's total also counts their owner's claims beyond draft. */
  async flag({ company }: Caller, lines: readonly ExpenseLineEntity[]): Promise<void> {
    const { types } = await this.charts.of(company);
    const typeOf = ({ typeId }: Spend) => types.get(typeId ?? '');
    const limitedByDay = lines.filter((line) => typeOf(line)?.perDayLimit != null);
    const days = groupBy<OwnedSpend, string>(
      [...limitedByDay, ...(await this.claimedOnDaysOf(company.id, limitedByDay))],
      dayOf,
    );

    for (const line of lines) {
      const type = typeOf(line);
      const others = days[dayOf(line)]?.filter((other) => other !== line);
      line.overBy = (type && excessOf(line, type, others)?.overBy) ?? null;
    }
  }

  /** Stores what was worked out for locked lines, and the claim that they are on. */
  async store(companyId: string, lines: readonly ExpenseLineEntity[]): Promise<void> {
    if (lines.length === 0) return;
    const rows = lines.map(({ id, claimId, subjectId, rate, rateDate, homeAmount, overBy }) => ({
      id,
      claimId,
      subjectId,
      rate,
      rateDate,
      homeAmount,
      overBy,
    }));
    await this.db.rows(sql`
      UPDATE expense_lines line SET (claim_id, subject_id, rate, rate_date, home_amount, over_by) =
        (new.claim_id, new.subject_id, new.rate, new.rate_date, new.home_amount, new.over_by)
      FROM ${rowsOf('expense_lines', rows)} new
      WHERE line.company_id = ${companyId} AND line.id = new.id AND line.id = ANY(${rows.map(({ id }) => id)})`);
  }

  private async claimedOnDaysOf(companyId: string, lines: readonly ExpenseLineEntity[]) {
    if (lines.length === 0) return [];
    return this.db.rows<OwnedSpend>(sql`
      SELECT owner_id, type_id, date, home_amount FROM expense_lines
      WHERE company_id = ${companyId} AND subject_id IS NOT NULL AND id <> ALL(${lines.map(({ id }) => id)})
        AND owner_id = ANY(${lines.map(({ ownerId }) => ownerId)}) AND date = ANY(${lines.map(({ date }) => date)})`);
  }
}
