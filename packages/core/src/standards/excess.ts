import { sortBy } from 'es-toolkit';
import { daysBetween, shiftDate } from '../calendar';
import { sumOf, type Minor } from '../money/money';

export interface Limits {
  perItemLimit: Minor | null;
  perDayLimit: Minor | null;
}

export interface Spend {
  ownerId: string;
  typeId: string | null;
  date: string;
  days: number;
  homeAmount: Minor | null;
  sharedWithIds: readonly string[];
}

export interface Excess {
  per: 'item' | 'day';
  limit: Minor;
  /** Over all of the expense's days. */
  overBy: Minor;
}

/** The part at `index` of `count` even parts. The odd minor units go to the first ones. */
const partOf = (amount: Minor, count: number, index: number) => Math.ceil((amount - index) / count);

/** The number of people who share an expense, including its owner. */
export const countSharers = ({ ownerId, sharedWithIds }: Pick<Spend, 'ownerId' | 'sharedWithIds'>) =>
  new Set([ownerId, ...sharedWithIds]).size;

/** The owner's part of an expense that they share with the members whom it names. */
const ownPart = (spend: Spend): Minor => partOf(spend.homeAmount ?? 0, countSharers(spend), 0);

/**
 * By how much an expense is over its standard, once it is divided among its people and over its days. `others` are the
 * person's other expenses that count toward a day.
 */
export function excessOf(
  spend: Spend,
  { perItemLimit, perDayLimit }: Limits,
  others: readonly Spend[] = [],
): Excess | undefined {
  const amount = ownPart(spend);
  if (amount <= 0) return undefined;
  if (perItemLimit !== null && amount > perItemLimit * spend.days)
    return { per: 'item', limit: perItemLimit, overBy: amount - perItemLimit * spend.days };
  if (perDayLimit === null) return undefined;

  const dayTotals = new Array<Minor>(spend.days).fill(0);
  for (const each of [spend, ...others.filter(({ typeId }) => typeId === spend.typeId)]) {
    const start = daysBetween(spend.date, each.date);
    for (let day = Math.max(start, 0); day < Math.min(start + each.days, spend.days); day++)
      dayTotals[day] = (dayTotals[day] ?? 0) + partOf(ownPart(each), each.days, day - start);
  }
  const overBy = sumOf(dayTotals.map((total) => Math.max(total - perDayLimit, 0)));
  return overBy > 0 ? { per: 'day', limit: perDayLimit, overBy } : undefined;
}

/** Whether two expenses count toward the same daily total: one owner, one type and at least one common day. */
export function sharesDailyTotal(spend: Spend, other: Spend): boolean {
  const dayOffset = daysBetween(spend.date, other.date);
  const hasCommonDay = dayOffset < spend.days && -dayOffset < other.days;
  return spend.ownerId === other.ownerId && spend.typeId === other.typeId && hasCommonDay;
}

/** An expense of a submitted claim, with the `overPart` that `apportionExcess` gave it. */
export type ClaimedSpend = Spend & { overPart: Minor | null };

/**
 * Returns the part of each of `spends` that is above the standard. `excessOf` repeats a day's excess on every expense of
 * that day, whereas these parts sum to it. All expenses have one owner and one type, and `claimed` use the daily limit
 * first.
 */
export function apportionExcess(
  spends: readonly Spend[],
  { perItemLimit, perDayLimit }: Limits,
  claimed: readonly ClaimedSpend[],
): Map<Spend, Minor> {
  const usedByDate = new Map<string, Minor>();

  /** Spreads `amount` over the days of `spend`, and returns how much of it fits under `perDayLimit`. */
  function consumeDailyLimit({ date, days }: Spend, amount: Minor) {
    if (perDayLimit === null) return amount;
    let allowedAmount = 0;
    for (let dayIndex = 0; dayIndex < days; dayIndex++) {
      const day = shiftDate(date, dayIndex);
      const used = usedByDate.get(day) ?? 0;
      const allowed = Math.min(partOf(amount, days, dayIndex), perDayLimit - used);
      usedByDate.set(day, used + allowed);
      allowedAmount += allowed;
    }
    return allowedAmount;
  }

  for (const spend of sortByAmountSign(claimed)) consumeDailyLimit(spend, ownPart(spend) - (spend.overPart ?? 0));
  const overParts = new Map<Spend, Minor>();
  for (const spend of sortByAmountSign(spends)) {
    const withinItemLimit = Math.min(ownPart(spend), (perItemLimit ?? Infinity) * spend.days);
    overParts.set(spend, ownPart(spend) - consumeDailyLimit(spend, withinItemLimit));
  }
  return overParts;
}

/** Refunds come first, because they free up the daily limit. */
function sortByAmountSign<Item extends Spend>(spends: readonly Item[]): Item[] {
  return sortBy(spends, [({ homeAmount }) => Math.sign(homeAmount ?? 0)]);
}
