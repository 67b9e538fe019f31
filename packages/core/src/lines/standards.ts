import { sumOf, type Minor } from '../money/money';

export interface Limits {
  perItemLimit: Minor | null;
  perDayLimit: Minor | null;
}

export interface Spend {
  typeId: string | null;
  date: string;
  homeAmount: Minor | null;
}

export interface Excess {
  per: 'item' | 'day';
  limit: Minor;
  overBy: Minor;
}

/** By how much an expense is over its standard. `others` are the person's other expenses that count toward a day. */
export function excessOf(
  spend: Spend,
  { perItemLimit, perDayLimit }: Limits,
  others: readonly Spend[] = [],
): Excess | undefined {
  const amount = spend.homeAmount ?? 0;
  if (amount <= 0) return undefined;
  if (perItemLimit !== null && amount > perItemLimit)
    return { per: 'item', limit: perItemLimit, overBy: amount - perItemLimit };
  if (perDayLimit === null) return undefined;

  const sameDay = others.filter(({ typeId, date }) => typeId === spend.typeId && date === spend.date);
  const dayTotal = amount + sumOf(sameDay.map(({ homeAmount }) => homeAmount ?? 0));
  return dayTotal > perDayLimit ? { per: 'day', limit: perDayLimit, overBy: dayTotal - perDayLimit } : undefined;
}
