import type { Chart, Subject } from '@defray/core';
import { groupBy, maxBy, range } from 'es-toolkit';

export const labelOf = (subject: Pick<Subject, 'code' | 'name'> | undefined) =>
  subject ? `${subject.code} ${subject.name}` : '';

export const subjectsInUse = (chart: Chart) => [...chart.subjects.values()].filter(({ archived }) => !archived);

export const typesInUse = (chart: Chart) => [...chart.types.values()].filter(({ archived }) => !archived);

export const pathOf = (chart: Chart, { parentId }: Subject) =>
  chart
    .chainOf(parentId)
    .reverse()
    .map((id) => chart.subjects.get(id)?.name)
    .join(' › ');

/** The subjects in use, each open one followed by those under it. */
export function treeOf(chart: Chart, isOpen: (subject: Subject) => boolean): Subject[] {
  const under = groupBy(subjectsInUse(chart), ({ parentId }) => parentId ?? '');
  const below = (id: string): Subject[] =>
    (under[id] ?? []).flatMap((subject) => [subject, ...(isOpen(subject) ? below(subject.id) : [])]);
  return below('');
}

/** Where most types have their subjects, and so where a new one most likely belongs. Empty for the top level. */
export function usualParentId(chart: Chart): string {
  const byParent = groupBy(typesInUse(chart), ({ subjectId }) => chart.subjects.get(subjectId)?.parentId ?? '');
  return maxBy(Object.entries(byParent), ([, types]) => types.length)?.[0] ?? '';
}

/** A free code that goes on as those under the parent do: 6180 after 6110 to 6170, and 5602.03 after 5602.02. */
export function nextCodeUnder(chart: Chart, parentId: string): string {
  const parent = chart.subjects.get(parentId);
  if (!parent) return '';
  const all = [...chart.subjects.values()];
  const taken = new Set(all.map(({ code }) => code));
  const codes = all
    .filter((subject) => subject.parentId === parentId && /\d\d$/.test(subject.code))
    .map(({ code }) => code);
  const [first = `${parent.code}.00`] = codes;
  const step = codes.length > 0 && codes.every((code) => code.endsWith('0')) ? 10 : 1;
  return (
    range(Number(first.slice(-2)) + step, 100, step)
      .map((ending) => first.slice(0, -2) + String(ending).padStart(2, '0'))
      .find((code) => !taken.has(code)) ?? ''
  );
}
