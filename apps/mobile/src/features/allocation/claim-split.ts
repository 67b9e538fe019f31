import { allocationTotals, isByRatio, MAX_TARGETS, sumOf, switched, toMinor } from '@defray/core';
import type { Allocation, AllocationMode, Bearer, Claim, ExpenseLine } from '@defray/core';

export type SplitChanges = Partial<Claim['typedAllocation']> & { lines?: { id: string; allocations: Allocation[] }[] };

/** A claim as the rules of allocation take it. */
export function splitOf(typed: Claim['typedAllocation'], lines: readonly ExpenseLine[], currency: string) {
  const sized = lines.map((line) => ({ ...line, homeAmount: toMinor(line.homeAmount ?? '0', currency) }));
  const { allocationMode, allocations } = typed;
  return { allocationMode, allocations, lines: sized, total: sumOf(sized.map(({ homeAmount }) => homeAmount)) };
}

export type ClaimSplit = ReturnType<typeof splitOf>;

/** Each mode keeps its own values. One that has none yet starts from the other's. */
export function changeOfMode(
  split: ClaimSplit,
  mode: AllocationMode,
  fallback: Bearer,
  currency: string,
): SplitChanges {
  const { allocations, lines, total } = split;
  const linesAreSplit = lines.some((line) => line.allocations.length > 0);
  if (mode === 'perLine' && !linesAreSplit && allocations.length > 0) {
    const ratios = isByRatio(allocations) ? allocations : switched(total, allocations, currency);
    return { allocationMode: mode, lines: lines.map(({ id }) => ({ id, allocations: ratios })) };
  }
  if (mode === 'whole' && linesAreSplit && allocations.length === 0)
    return {
      allocationMode: mode,
      allocations: allocationTotals(split, fallback, currency)
        .slice(0, MAX_TARGETS)
        .map(({ deptId, ...entry }) => entry),
    };
  return { allocationMode: mode };
}
