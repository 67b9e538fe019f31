import { shiftDate } from '../calendar';
import type { Minor } from '../money/money';
import type { Refusal } from '../refusals';

const DAYS_TO_SETTLE = 30;

/** For an advance that names no date: a month after its trip ends, or after today if that is later. */
export const defaultSettleBy = (today: string, tripEnd?: string | null) =>
  shiftDate(tripEnd && tripEnd > today ? tripEnd : today, DAYS_TO_SETTLE);

/** What blocks submitting an advance. */
export function refusalOfAdvance(
  { amount, reason, settleBy }: { amount: Minor; reason: string; settleBy: string | null },
  today: string,
): Refusal | undefined {
  if (amount <= 0) return { code: 'amount_required', field: 'amount' };
  if (!reason.trim()) return { code: 'advance_reason_required', field: 'reason' };
  return settleBy && settleBy < today ? { code: 'settle_by_passed', field: 'settleBy' } : undefined;
}
