import { dateIn, Directory, type Actor, type Delegation, type Department, type Member } from '@defray/core';
import { useMemo } from 'react';
import { useAll, type ReadOptions } from '@/lib/query';
import { useCompany, useMe } from '@/lib/session';

const NONE: never[] = [];

function index(members: Member[], departments: Department[], delegations: Delegation[]) {
  const directory = new Directory(members, departments, delegations);
  const departmentsById = new Map(departments.map((department) => [department.id, department]));
  const memberOf = (userId: string | null | undefined) => directory.members.get(userId ?? '');
  return {
    members,
    departments,
    delegations,
    directory,
    departmentsById,
    memberOf,
    /** Empty until the members are known. */
    nameOf: (userId: string | null | undefined) => memberOf(userId)?.displayName ?? '',
    departmentOf: (userId: string | null | undefined) => departmentsById.get(memberOf(userId)?.departmentId ?? ''),
  };
}

// Every row of a list asks for names, and they all share one index.
let latest = index(NONE, NONE, NONE);

function sharedIndex(members: Member[], departments: Department[], delegations: Delegation[]) {
  if (latest.members !== members || latest.departments !== departments || latest.delegations !== delegations)
    latest = index(members, departments, delegations);
  return latest;
}

/** Who is who in the company, those who left included, and the user as core's rules want them. */
export function useDirectory(options: ReadOptions = { staleTime: 15_000 }) {
  const { id: userId } = useMe();
  const company = useCompany();
  const members = useAll('listMembers', {}, options);
  const departments = useAll('listDepartments', {}, options);
  const delegations = useAll('listDelegations', {}, options);
  const today = dateIn(company.timeZone, new Date());

  return useMemo(() => {
    const lookups = sharedIndex(members.data ?? NONE, departments.data ?? NONE, delegations.data ?? NONE);
    const actor: Actor = { userId, today, directory: lookups.directory, company };
    return { ...lookups, actor, isReady: Boolean(members.data && departments.data && delegations.data) };
  }, [members.data, departments.data, delegations.data, userId, today, company]);
}
