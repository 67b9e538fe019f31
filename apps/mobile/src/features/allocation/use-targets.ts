import { openTargets, type Allocation, type Target } from '@defray/core';
import { compact } from 'es-toolkit';
import { useDirectory } from '@/features/members/use-directory';
import { useFormat } from '@/lib/format';
import { useAll } from '@/lib/query';

export const percentText = (ratio: string) => `${Number(Number(ratio).toFixed(2))}%`;

/** The departments and projects that can bear a cost. */
export function useTargets() {
  const format = useFormat();
  const { departments, departmentsById, directory, isReady } = useDirectory();
  const projects = useAll('listProjects', {}, { staleTime: 15_000 }).data;

  function nameOf({ targetType, targetId, deptId }: Target & Pick<Allocation, 'deptId'>) {
    const target = targetType === 'dept' ? departmentsById.get(targetId) : projects?.find(({ id }) => id === targetId);
    return compact([departmentsById.get(deptId ?? '')?.name, target?.name]).join(' · ');
  }

  return {
    departments,
    projects: projects ?? [],
    nameOf,
    /** What the device does not know yet is left for the server to judge. */
    isUsable: (target: Target) => !isReady || !nameOf(target) || openTargets(directory, projects ?? [])(target),
    /** "Sales 60%, Atlas 40%" */
    summaryOf: (entries: readonly Allocation[]) =>
      format.list(
        entries.map(
          (entry) => `${nameOf(entry)} ${entry.ratio ? percentText(entry.ratio) : format.money(entry.amount)}`,
        ),
      ),
  };
}
