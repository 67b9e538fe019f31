import {
  apportionExcess,
  excessOf,
  followType,
  MAX_DAYS,
  priceAt,
  refusalOfLineAmounts,
  sharesDailyTotal,
  shiftDate,
  standardFor,
  toMinor,
  type ClaimedSpend,
  type Minor,
  type Price,
  type Spend,
} from '@defray/core';
import { Injectable } from '@nestjs/common';
import { differenceBy, groupBy, pick, sortBy, without, xorBy } from 'es-toolkit';
import sql from 'sql-template-tag';
import { Charts } from '../chart/charts';
import type { ExpenseTypeEntity } from '../chart/expense-type.entity';
import { Database } from '../platform/database/database';
import { copiedFrom, rowsOf } from '../platform/database/rows-of';
import type { Caller } from '../platform/http/caller';
import { RatesService } from '../rates/rates.service';
import type { ExpenseLineEntity } from './expense-line.entity';
import { presentLine } from './present-line';

const WORKED_OUT = [
  ...([
    'version',
    'claimId',
    'typeId',
    'subjectId',
    'taxDeductible',
    'rate',
    'rateDate',
    'tableRate',
    'cardAmount',
    'homeAmount',
    'overBy',
    'overPart',
    'allocations',
  ] as const),
  ...(['amount', 'taxAmount', 'currency', 'quantity', 'unit', 'unitRate', 'days', 'customValues'] as const),
];
const SET_WORKED_OUT = copiedFrom('new', WORKED_OUT);

const NO_LIMITS = { perItemLimit: null, perDayLimit: null };

const allowanceOf = ({ ownerId, typeId }: Spend) => `${ownerId} ${typeId}`;

/** Null means no excess. */
const pickLowerExcess = (left: Minor | null, right: Minor | null) =>
  left === null || right === null ? null : Math.min(left, right);

export const inMinorUnits = ({ amount, taxAmount, ...typed }: ReturnType<typeof followType>) => ({
  ...typed,
  amount: toMinor(amount, typed.currency),
  taxAmount: taxAmount === null ? null : toMinor(taxAmount, typed.currency),
});

/** What the server works out about expenses: their home amounts, and whether they are over standard. */
@Injectable()
export class LineAppraisal {
  constructor(
    private readonly db: Database,
    private readonly charts: Charts,
    private readonly rates: RatesService,
  ) {}

  async priceOf(
    { company }: Caller,
    line: Pick<ExpenseLineEntity, 'amount' | 'currency' | 'date' | 'cardAmount'>,
  ): Promise<Price> {
    const found = await this.rates.find(company.id, line.currency, company.homeCurrency, line.date);
    return priceAt(found, line, company.homeCurrency);
  }

  /** Prices lines from the rate table as it is now. */
  async price({ company }: Caller, lines: readonly ExpenseLineEntity[]): Promise<void> {
    const find = this.rates.finder(company.id);
    for (const line of lines)
      Object.assign(
        line,
        priceAt(await find(line.currency, company.homeCurrency, line.date), line, company.homeCurrency),
      );
  }

  /** Brings an expense in step with its type as it is now. A quantity that has grown too dear is asked for again. */
  async follow(caller: Caller, line: ExpenseLineEntity, type: ExpenseTypeEntity | undefined): Promise<void> {
    const { homeCurrency } = caller.company;
    const { amount, currency } = line;
    const entered = presentLine(caller, line);
    const priced = followType(entered, type, homeCurrency);
    const typed = refusalOfLineAmounts(priced)
      ? followType({ ...entered, quantity: null }, type, homeCurrency)
      : priced;
    Object.assign(line, inMinorUnits(typed));
    if (line.amount !== amount || line.currency !== currency) Object.assign(line, await this.priceOf(caller, line));
  }

  /** Sets `overBy` and `overPart` on the `lines` of one claim. A day's total also counts the owner's submitted claims. */
  async flag({ company, directory }: Caller, lines: readonly ExpenseLineEntity[]): Promise<void> {
    const { types } = await this.charts.of(company);
    const typeOf = ({ typeId, ownerId }: Spend) => {
      const type = types.get(typeId ?? '');
      return type && standardFor(type, ownerId, directory);
    };
    const limitedByDay = lines.filter((line) => typeOf(line)?.perDayLimit != null);
    const claimedByAllowance = groupBy(await this.claimedOnDaysOf(company.id, limitedByDay), allowanceOf);

    for (const [allowance, group] of Object.entries(groupBy(lines, allowanceOf))) {
      const limits = (group[0] && typeOf(group[0])) ?? NO_LIMITS;
      const claimed = claimedByAllowance[allowance] ?? [];
      const overParts = apportionExcess(sortBy(group, ['date', 'id']), limits, claimed);
      for (const line of group) {
        const others = limits.perDayLimit === null ? [] : [...without(group, line), ...claimed];
        line.overBy = excessOf(line, limits, others)?.overBy ?? null;
        line.overPart = line.overBy === null ? null : (overParts.get(line) ?? 0);
      }
    }
  }

  /**
   * As `flag`, for a submitted claim whose `previousLines` were amended to `lines`. Limits may have changed since submit,
   * so only a line whose type, amount or daily total changed is flagged again, and only a new type can raise an excess.
   */
  async flagAmendedLines(
    caller: Caller,
    lines: readonly ExpenseLineEntity[],
    previousLines: readonly ExpenseLineEntity[],
  ): Promise<void> {
    // Holds both versions of a changed line, and the previous version of a struck one.
    const changedLines = xorBy(previousLines, lines, ({ id, typeId, homeAmount }) => `${id} ${typeId} ${homeAmount}`);
    if (changedLines.length === 0) return;
    const retypedLines = differenceBy(lines, previousLines, ({ id, typeId }) => `${id} ${typeId}`);

    const { types } = await this.charts.of(caller.company);
    function isAffectedBy(line: ExpenseLineEntity, others: readonly ExpenseLineEntity[]) {
      const type = types.get(line.typeId ?? '');
      const hasDailyLimit =
        type !== undefined && standardFor(type, line.ownerId, caller.directory).perDayLimit !== null;
      return others.some((other) => other.id === line.id || (hasDailyLimit && sharesDailyTotal(line, other)));
    }

    const storedFlags = lines.map((line) => ({ line, overBy: line.overBy, overPart: line.overPart }));
    await this.flag(caller, lines);
    for (const { line, overBy, overPart } of storedFlags) {
      if (isAffectedBy(line, retypedLines)) continue;
      const mayFall = isAffectedBy(line, changedLines);
      line.overBy = mayFall ? pickLowerExcess(line.overBy, overBy) : overBy;
      line.overPart = mayFall ? pickLowerExcess(line.overPart, overPart) : overPart;
    }
  }

  /** Stores what was worked out for locked lines, and the claim that they are on. */
  async store(companyId: string, lines: readonly ExpenseLineEntity[]): Promise<void> {
    if (lines.length === 0) return;
    const rows = lines.map((line) => pick(line, ['id', ...WORKED_OUT]));
    await this.db.rows(sql`
      UPDATE expense_lines line SET ${SET_WORKED_OUT}
      FROM ${rowsOf('expense_lines', rows)} new
      WHERE line.company_id = ${companyId} AND line.id = new.id AND line.id = ANY(${rows.map(({ id }) => id)})`);
  }

  private async claimedOnDaysOf(companyId: string, lines: readonly ExpenseLineEntity[]) {
    if (lines.length === 0) return [];
    const dates = lines.flatMap(({ date, days }) => [date, shiftDate(date, days - 1)]).sort();
    return this.db.rows<ClaimedSpend>(sql`
      SELECT owner_id, type_id, date, days, home_amount, over_part, shared_with_ids FROM expense_lines
      WHERE company_id = ${companyId} AND subject_id IS NOT NULL AND id <> ALL(${lines.map(({ id }) => id)})
        AND owner_id = ANY(${lines.map(({ ownerId }) => ownerId)}) AND type_id = ANY(${lines.map(({ typeId }) => typeId)})
        AND date BETWEEN ${dates[0]}::date - ${MAX_DAYS}::int AND ${dates.at(-1)} AND date + days > ${dates[0]}`);
  }
}
