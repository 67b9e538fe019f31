import type { Directory } from '../members/directory';
import { sumOf, toDecimal, type Minor } from '../money/money';
import { splitBy } from '../money/split';
import type { Refusal } from '../refusals';
import type { Allocation, AllocationMode, Target } from './contract';
import { entriesByWeight, partsOf, refusalOfSplit, withAmounts } from './split-entries';

/** Who bears a cost. What a trip or a vendor payment names counts under both. */
export interface Bearer {
  departmentId: string | null;
  projectId: string | null;
}

interface SplitLine {
  id: string;
  homeAmount: Minor | null;
  allocations: readonly Allocation[];
}

export interface SplitClaim<Line extends SplitLine = SplitLine> {
  /** Null follows what was entered. */
  allocationMode: AllocationMode | null;
  allocations: readonly Allocation[];
  lines: readonly Line[];
}

export type Portion = Bearer & { amount: Minor };
export type Charge = Portion & { expenseDate: string };

const bearerOf = ({ targetType, targetId }: Target): Bearer =>
  targetType === 'dept' ? { departmentId: targetId, projectId: null } : { departmentId: null, projectId: targetId };

const amountOf = ({ homeAmount }: SplitLine) => homeAmount ?? 0;

const totalOf = ({ lines }: SplitClaim) => sumOf(lines.map(amountOf));

export const modeOf = ({ allocationMode, allocations, lines }: SplitClaim): AllocationMode =>
  allocationMode ??
  (allocations.length === 0 && lines.some((line) => line.allocations.length > 0) ? 'perLine' : 'whole');

/** Who bears whatever is not allocated: the linked trip's targets, or else the charge-to person's department. */
export const defaultBearer = (
  directory: Directory,
  chargeToId: string,
  trip?: { deptId: string | null; projectId: string | null } | null,
): Bearer => ({
  departmentId: trip?.deptId ?? directory.members.get(chargeToId)?.departmentId ?? null,
  projectId: trip?.projectId ?? null,
});

/** The targets' totals are fixed first. Each line then splits by what they still lack, so both kinds of sum are exact. */
function wholeParts(claim: SplitClaim, currency: string): Map<string, Minor[]> {
  let remaining = partsOf(totalOf(claim), claim.allocations, currency);
  const refundsFirst = [...claim.lines].sort((one, other) => Math.sign(amountOf(one)) - Math.sign(amountOf(other)));
  return new Map(
    refundsFirst.map((line) => {
      const parts = splitBy(amountOf(line), remaining);
      remaining = remaining.map((amount, index) => amount - (parts[index] ?? 0));
      return [line.id, parts];
    }),
  );
}

/** Who bears how much of each line. */
export function allocate<Line extends SplitLine>(claim: SplitClaim<Line>, fallback: Bearer, currency: string) {
  const isWhole = modeOf(claim) === 'whole';
  const whole = isWhole && !refusalOfSplit(totalOf(claim), claim.allocations, currency) && wholeParts(claim, currency);
  return claim.lines.map((line): { line: Line; portions: Portion[] } => {
    const entries = isWhole ? claim.allocations : line.allocations;
    if (entries.length === 0) return { line, portions: [{ ...fallback, amount: amountOf(line) }] };
    const parts = (isWhole ? whole && whole.get(line.id) : partsOf(amountOf(line), entries, currency)) || [];
    const portions = entries.map((entry, index) => ({ ...bearerOf(entry), amount: parts[index] ?? 0 }));
    return { line, portions: portions.filter(({ amount }) => amount !== 0) };
  });
}

const bearerKey = ({ departmentId, projectId }: Bearer) => `${departmentId} ${projectId}`;

export function summedBy<Part extends { amount: Minor }>(
  parts: readonly Part[],
  keyOf: (part: Part) => string,
): Part[] {
  const sums = new Map<string, Part>();
  for (const part of parts)
    sums.set(keyOf(part), { ...part, amount: part.amount + (sums.get(keyOf(part))?.amount ?? 0) });
  return [...sums.values()];
}

/** What each target bears in each year, which is what budgets go by. */
export function chargesOfClaim(
  claim: SplitClaim<SplitLine & { date: string }>,
  fallback: Bearer,
  currency: string,
): Charge[] {
  const charges = allocate(claim, fallback, currency).flatMap(({ line, portions }) =>
    portions.map((portion) => ({ ...portion, expenseDate: line.date })),
  );
  return summedBy(charges, (charge) => `${bearerKey(charge)} ${charge.expenseDate.slice(0, 4)}`);
}

/** What each target bears of the whole claim. */
export function allocationTotals(claim: SplitClaim, fallback: Bearer, currency: string): Allocation[] {
  if (modeOf(claim) === 'whole' && claim.allocations.length > 0)
    return withAmounts(totalOf(claim), claim.allocations, currency);

  const all = allocate(claim, fallback, currency).flatMap(({ portions }) => portions);
  const totals = summedBy(all.length > 0 ? all : [{ ...fallback, amount: 0 }], bearerKey);
  return totals.map(({ departmentId, projectId, amount }) => ({
    targetType: projectId ? 'project' : 'dept',
    targetId: projectId ?? departmentId ?? '',
    ...(projectId && departmentId && { deptId: departmentId }),
    ratio: null,
    amount: toDecimal(amount, currency),
  }));
}

export const isSameTarget = (one: Target, other: Target) =>
  one.targetType === other.targetType && one.targetId === other.targetId;

/** Tests whether a target takes new costs. */
export const openTargets =
  (directory: Directory, projects: readonly { id: string; active: boolean }[]) =>
  ({ targetType, targetId }: Target) =>
    targetType === 'dept'
      ? directory.departments.get(targetId)?.archived === false
      : projects.some(({ id, active }) => active && id === targetId);

/** What in a claim's allocation blocks submitting it. A fault in one line's split names it in `params.lineId`. */
export function refusalOfAllocation(
  claim: SplitClaim,
  currency: string,
  isUsable: (target: Target) => boolean,
): Refusal | undefined {
  const check = (total: Minor, entries: readonly Allocation[]): Refusal | undefined => {
    const gone = entries.find((entry) => !isUsable(entry));
    if (!gone) return refusalOfSplit(total, entries, currency);
    return { code: gone.targetType === 'dept' ? 'department_unknown' : 'project_unknown', field: 'allocations' };
  };
  if (modeOf(claim) === 'whole') return check(totalOf(claim), claim.allocations);
  for (const line of claim.lines) {
    const refusal = check(amountOf(line), line.allocations);
    if (refusal) return { ...refusal, params: { ...refusal.params, lineId: line.id } };
  }
  return undefined;
}

/** One bill for several people: an equal part for each, borne by their department. */
export function splitAmongPeople(userIds: readonly string[], directory: Directory): Allocation[] {
  const departmentIds = [...new Set(userIds)].flatMap((userId) => directory.members.get(userId)?.departmentId ?? []);
  const distinct = [...new Set(departmentIds)];
  return entriesByWeight(
    distinct.map((targetId) => ({ targetType: 'dept', targetId })),
    distinct.map((id) => departmentIds.filter((other) => other === id).length),
  );
}
