import { createHash } from 'node:crypto';
import { describeRefusal, ROW_STATUSES, type Language } from '@defray/core';
import type { ImportPreview, PreviewRow, Refusal, RowStatus } from '@defray/core';
import { mapInSlices } from '../slices';
import { nameIn } from './cells';
import type { Columns, PlannedRow } from './definition';
import type { ReadTable } from './read-table';

const LISTED_PER_STATUS = 200;

const problemOf = (refusal: Refusal) => ({ ...refusal, detail: describeRefusal(refusal) });

export async function previewOf(
  columns: Columns,
  { headings, match, unreadable }: ReadTable,
  planned: PlannedRow[],
  language: Language,
): Promise<ImportPreview> {
  const written = (column: string, value: unknown) =>
    value == null ? '' : (columns[column]?.cell.write(value, language) ?? String(value));
  const rows = [
    ...(await mapInSlices(unreadable, ({ refusals, ...row }): PreviewRow => {
      return { status: 'error', ...row, detail: '', changes: [], problems: refusals.map(problemOf) };
    })),
    ...(await mapInSlices(planned, ({ row, status, label, detail = '', changes = [], refusal }) => ({
      row,
      status,
      label,
      detail,
      changes: changes.map(({ column, before, after }) => ({
        column,
        before: written(column, before),
        after: written(column, after),
      })),
      problems: refusal ? [problemOf(refusal)] : [],
    }))),
  ].sort((one, other) => (one.row ?? 0) - (other.row ?? 0));
  const groups = ROW_STATUSES.map((status) => [status, rows.filter((row) => row.status === status)] as const);
  const hash = createHash('sha256');
  await mapInSlices(rows, (row) => hash.update(JSON.stringify(row)));

  return {
    headings,
    columns: Object.entries(columns).map(([key, { names, required }]) => ({
      key,
      label: nameIn(language, names),
      required: Boolean(required),
      source: match[key] ?? null,
    })),
    counts: Object.fromEntries(groups.map(([status, group]) => [status, group.length])) as Record<RowStatus, number>,
    rows: groups.flatMap(([, group]) => group.slice(0, LISTED_PER_STATUS)),
    fingerprint: hash.digest('base64url'),
  };
}
