import type { ReportFilter } from '@defray/core';
import { namedOption } from '@/components/ui';
import { useTargets } from '@/features/allocation/use-targets';
import { useExpenseTypes } from '@/features/chart/use-expense-types';
import { useDirectory } from '@/features/members/use-directory';

const optionsOf = (named: Iterable<{ id: string; name: string }>) => [...named].map(namedOption);

/** What a report can be filtered by. Whatever is archived is among it, since its costs remain. */
export function useFilterOptions() {
  const { nameOf } = useDirectory();
  const { departments, projects } = useTargets();
  const { typesById } = useExpenseTypes();
  const options = {
    type: optionsOf(typesById.values()),
    department: optionsOf(departments),
    project: optionsOf(projects),
  };
  const filterName = (filter: ReportFilter, id: string | null | undefined) =>
    filter === 'person' ? nameOf(id) : (options[filter].find(({ value }) => value === id)?.label ?? '');
  return { options, filterName };
}
