import type { TripSummary } from '@defray/core';
import { compact } from 'es-toolkit';
import { useDirectory } from '@/features/members/use-directory';
import { useAll } from '@/lib/query';

/** The department and the project that bear a cost, as "Sales · Atlas". */
export function useTargetNames() {
  const { departmentsById } = useDirectory();
  const projects = useAll('listProjects').data;
  return ({ deptId, projectId }: Pick<TripSummary, 'deptId' | 'projectId'>) =>
    compact([departmentsById.get(deptId ?? '')?.name, projects?.find(({ id }) => id === projectId)?.name]).join(' · ');
}
