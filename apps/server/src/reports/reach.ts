import { BOOKKEEPERS, chainFrom, type Directory } from '@defray/core';
import { groupBy } from 'es-toolkit';
import type { Caller } from '../platform/http/caller';

const teams = new WeakMap<Directory, Record<string, string[]>>();

/** Everyone by their leader. Finding these for thousands of members would take longer than a report. */
function teamsOf(directory: Directory) {
  const found = teams.get(directory) ?? groupBy([...directory.members.keys()], (id) => directory.leaderOf(id) ?? '');
  teams.set(directory, found);
  return found;
}

export const departmentsUnder = (directory: Directory, isTop: (departmentId: string) => boolean) =>
  [...directory.departments.keys()].filter((id) => directory.departmentChain(id).some(isTop));

/**
 * What a caller may report on: themselves and everyone under them, and the departments that they head.
 * Undefined for those who may report on everything.
 */
export function reachOf({ userId, directory }: Caller) {
  if (directory.hasAnyRole(userId, BOOKKEEPERS)) return undefined;
  // A superior with no named leader defaults to their department's head, who may be the caller or one of their people.
  const superiorIds = chainFrom(userId, (id) => directory.leaderOf(id));
  const excludedIds = superiorIds.filter((id) => !directory.isActive(directory.members.get(id)?.leaderUserId));
  const people = new Set([userId]);
  for (const leaderId of people)
    for (const id of teamsOf(directory)[leaderId] ?? []) if (!excludedIds.includes(id)) people.add(id);
  return {
    personIds: [...people],
    departmentIds: departmentsUnder(directory, (id) => directory.departments.get(id)?.headUserId === userId),
  };
}
