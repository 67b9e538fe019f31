import { clamp } from 'es-toolkit/math';
import { sumOf, toDecimal, type Minor } from '../money/money';
import type { Refusal } from '../refusals';

/** What is left of a paid advance. */
export interface Balance {
  outstanding: Minor;
  /** The part of it that open pay runs will offset. */
  reserved: Minor;
  /** The part of it that a claim fell short of, and that its holder must pay back. */
  due: Minor;
}

export interface Offset {
  advanceId: string;
  amount: Minor;
}

export const availableOf = ({ outstanding, reserved }: Balance): Minor => outstanding - reserved;

/** Offsets apply in order, up to the claim's total. What is left of the total is paid out. */
export function applyOffsets<Asked extends Offset>(total: Minor, asked: readonly Asked[]) {
  let payable = Math.max(total, 0);
  const offsets = asked.map((offset) => {
    const applied = Math.min(offset.amount, payable);
    payable -= applied;
    return { ...offset, applied };
  });
  return { offsets, payable };
}

/** Lowers each offset to its advance's outstanding amount, which may have fallen since the offset was proposed. */
export const capOffsets = <Asked extends Offset>(
  offsets: readonly Asked[],
  outstandingById: ReadonlyMap<string, Minor>,
): Asked[] =>
  offsets.map((offset) => ({
    ...offset,
    amount: Math.min(offset.amount, outstandingById.get(offset.advanceId) ?? 0),
  }));

/** The total that paying `claims` in order would offset. Several of them may propose the same advance. */
export function sumAppliedOffsets(
  claims: readonly { amount: Minor; offsets: readonly Offset[] }[],
  outstandingById: ReadonlyMap<string, Minor>,
): Minor {
  const remainingById = new Map(outstandingById);
  let total = 0;
  for (const { amount, offsets } of claims) {
    for (const { advanceId, applied } of applyOffsets(amount, capOffsets(offsets, remainingById)).offsets) {
      remainingById.set(advanceId, (remainingById.get(advanceId) ?? 0) - applied);
      total += applied;
    }
  }
  return total;
}

/** Below zero, it is the amount due from the payee. */
export const netPayableOf = (total: Minor, offsets: readonly Offset[]): Minor =>
  total - sumOf(offsets.map(({ amount }) => amount));

/** Covers as much of `total` as it can: from the trip's own advances first, then in the order given. */
export function proposeOffsets(
  total: Minor,
  oldestFirst: readonly { id: string; travelRequestId: string | null; available: Minor }[],
  travelRequestId: string | null,
): Offset[] {
  const ofTrip = oldestFirst.filter((advance) => travelRequestId && advance.travelRequestId === travelRequestId);
  const whole = [...new Set([...ofTrip, ...oldestFirst])].map(({ id, available }) => ({
    advanceId: id,
    amount: available,
  }));
  return applyOffsets(total, whole)
    .offsets.filter(({ applied }) => applied > 0)
    .map(({ advanceId, applied }) => ({ advanceId, amount: applied }));
}

/** Whether `amount` can be offset against a balance, or repaid. */
export function refusalOfSettling(
  amount: Minor,
  balance: Balance,
  currency: string,
  field: string,
): Refusal | undefined {
  if (amount <= 0) return { code: 'amount_not_positive', field };
  if (amount <= availableOf(balance)) return undefined;
  return amount > balance.outstanding
    ? { code: 'above_outstanding', field, params: { amount: toDecimal(balance.outstanding, currency) } }
    : { code: 'advance_reserved', field };
}

export function balanceAfter(
  { outstanding, due }: Omit<Balance, 'reserved'>,
  settlements: readonly { amount: Minor; dueChange: Minor }[],
) {
  for (const { amount, dueChange } of settlements) {
    outstanding -= amount;
    due = clamp(due + dueChange, 0, outstanding);
  }
  return { outstanding, due };
}
