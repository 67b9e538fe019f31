import type { Department } from '@defray/core';
import { groupBy } from 'es-toolkit';

export type Branch = Department & { ancestors: Department[] };

/** The departments in use, each followed by those inside it. */
export function treeOf(departments: readonly Department[]): Branch[] {
  const inUse = departments.filter(({ archived }) => !archived).sort((a, b) => a.name.localeCompare(b.name));
  const ids = new Set(inUse.map(({ id }) => id));
  const inside = groupBy(inUse, ({ parentId }) => (parentId && ids.has(parentId) ? parentId : ''));
  const below = (ancestors: Department[]): Branch[] =>
    (inside[ancestors.at(-1)?.id ?? ''] ?? []).flatMap((department) => [
      { ...department, ancestors },
      ...below([...ancestors, department]),
    ]);
  return below([]);
}

/** Where a department may move: anywhere but into itself. */
export const possibleParents = (departments: readonly Department[], movedId: string | undefined) =>
  treeOf(departments).filter((branch) => ![branch, ...branch.ancestors].some(({ id }) => id === movedId));

export const pathOf = ({ ancestors }: Branch) => ancestors.map(({ name }) => name).join(' › ');
