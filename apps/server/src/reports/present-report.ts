import { REPORTS, shiftDate, toDecimal, type Directory, type Minor, type Report, type ReportQuery } from '@defray/core';
import { groupBy, sumBy } from 'es-toolkit';
import type { Caller } from '../platform/http/caller';
import { monthEndOf, monthOf } from './months';
import type { Labeller } from './report-names';
import type { Sum } from './share-sums';

type Row = Sum & { against: Minor; depth?: number };

/** Adds each sum to every row that `rowIdsOf` names for it. */
function merged(sums: readonly Sum[], rowIdsOf: (id: string) => string[] = (id) => [id]): Row[] {
  const rows = new Map<string | null, Row>();
  for (const { id: ownId, name, amount, against = 0 } of sums) {
    for (const id of ownId === null ? [null] : rowIdsOf(ownId)) {
      const row = rows.get(id) ?? { id, name, amount: 0, against: 0 };
      row.amount += amount;
      row.against += against;
      rows.set(id, row);
    }
  }
  return [...rows.values()]
    .filter(({ amount, against }) => amount !== 0 || against !== 0)
    .sort((a, b) => b.amount - a.amount || b.against - a.against || (String(a.id) < String(b.id) ? -1 : 1));
}

/** In the order of time, with the empty months between the others. */
function byMonth(sums: readonly Sum[]): Row[] {
  const rows = new Map(merged(sums, (day) => [monthOf(day)]).map((row) => [row.id ?? '', row]));
  const months = [...rows.keys()].sort();
  const all: Row[] = [];
  for (let id = months[0]; id && id <= (months.at(-1) ?? id); id = shiftDate(monthEndOf(id), 1))
    all.push(rows.get(id) ?? { id, amount: 0, against: 0 });
  return all;
}

/** Puts each department under the nearest one above it that has a row, keeping their order otherwise. */
export function asTree<Item extends { id: string | null }>(rows: readonly Item[], directory: Directory) {
  const ids = new Set(rows.map(({ id }) => id));
  const parentOf = ({ id }: Item) => directory.departmentChain(id).find((above) => above !== id && ids.has(above));
  const children = groupBy(rows, (row) => parentOf(row) ?? 'top');
  const under = (id: string | null, depth: number): (Item & { depth: number })[] =>
    (children[id ?? ''] ?? []).flatMap((row) => [{ ...row, depth }, ...under(row.id, depth + 1)]);
  return under('top', 0);
}

function rowsOf({ directory }: Caller, { by, rollUp, departmentId }: ReportQuery, sums: readonly Sum[]) {
  if (by === 'month') return byMonth(sums);
  if (by !== 'department' || rollUp !== 'true') return merged(sums);
  const aboveFilter = directory.departmentChain(departmentId).slice(1);
  const rolled = merged(sums, (id) => directory.departmentChain(id).filter((above) => !aboveFilter.includes(above)));
  return asTree(rolled, directory);
}

export function presentReport(caller: Caller, query: ReportQuery, sums: readonly Sum[], labelOf: Labeller): Report {
  const inHome = (amount: Minor) => toDecimal(amount, caller.company.homeCurrency);
  const isCompared = Boolean(REPORTS[query.report].against ?? query.compareFrom);
  const compared = (against: Minor) => (isCompared ? inHome(against) : undefined);
  return {
    rows: rowsOf(caller, query, sums).map(({ id, name, depth, amount, against }) => {
      const label = labelOf(id, query.by);
      return {
        id,
        name: name ?? label.name,
        code: label.code,
        depth,
        amount: inHome(amount),
        against: compared(against),
      };
    }),
    total: inHome(sumBy(sums, ({ amount }) => amount)),
    against: compared(sumBy(sums, ({ against = 0 }) => against)),
  };
}
