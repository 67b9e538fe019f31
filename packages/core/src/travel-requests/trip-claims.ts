import type { ExpenseType } from '../chart/contract';
import type { ExpenseLine } from '../lines/contract';
import { toMinor, type Minor } from '../money/money';
import type { TripSummary } from './contract';

const TICKET_ICONS: (ExpenseType['icon'] | undefined)[] = ['plane', 'train-front'];

/** Tickets are bought ahead of a trip, and refunds come after it. */
export function isOutsideTrip(
  { date, amount }: Pick<ExpenseLine, 'date' | 'amount'>,
  type: Pick<ExpenseType, 'icon'> | undefined,
  trip: Pick<TripSummary, 'start' | 'end'> | null | undefined,
): boolean {
  if (!trip?.start || !trip.end || amount.startsWith('-')) return false;
  return date > trip.end || (date < trip.start && !TICKET_ICONS.includes(type?.icon));
}

/** The trip during which all of the expenses fall, if there is just one. */
export function tripCovering(lines: readonly Pick<ExpenseLine, 'date'>[], trips: readonly TripSummary[]) {
  const covering = trips.filter(
    ({ start, end }) => start && end && lines.every(({ date }) => date >= start && date <= end),
  );
  return lines.length > 0 && covering.length === 1 ? covering[0] : undefined;
}

/** How far a trip's spending, with a draft's total added, is above its estimate. With no estimate there is no check. */
export function aboveEstimate(
  { actual, estCost }: Pick<TripSummary, 'actual' | 'estCost'>,
  homeCurrency: string,
  drafted = '0',
): Minor {
  const estimate = toMinor(estCost, homeCurrency);
  return estimate && Math.max(0, toMinor(actual, homeCurrency) + toMinor(drafted, homeCurrency) - estimate);
}

/**
 * The trip as its claim inherits it. A `chargeToId` that is set on the claim and differs from the trip's clears
 * `deptId`, so that the cost defaults to that person's department. The project is kept.
 */
export function applyChargeTo(trip: TripSummary, chargeToId: string | null): TripSummary {
  const isOverridden = chargeToId !== null && chargeToId !== trip.chargeToId;
  return isOverridden ? { ...trip, deptId: null } : trip;
}

/** The `chargeToId` that a claim of `applicantId` takes from its trip. Null follows the applicant. */
export const getInheritedChargeToId = (trip: Pick<TripSummary, 'chargeToId'>, applicantId: string) =>
  trip.chargeToId === applicantId ? null : trip.chargeToId;
