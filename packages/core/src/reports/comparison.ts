import { daysBetween, shiftDate } from '../calendar';

type DateRange = { from: string; to: string };

/**
 * The number of days from a day of `earlier` to the day of `current` that it is compared with. Undefined unless
 * `earlier` is the equally long range just before `current`: other ranges, and those that both start on the first of a
 * month, are matched month by month.
 */
export function getComparisonDayOffset(current: DateRange, earlier: DateRange): number | undefined {
  const dayCount = daysBetween(earlier.from, earlier.to) + 1;
  const isAdjacent = shiftDate(earlier.to, 1) === current.from;
  const isSameLength = daysBetween(current.from, current.to) + 1 === dayCount;
  const isMonthAligned = current.from.endsWith('-01') && earlier.from.endsWith('-01');
  return isAdjacent && isSameLength && !isMonthAligned ? dayCount : undefined;
}
