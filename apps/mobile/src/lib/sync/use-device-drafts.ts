import { DOCUMENT_KINDS, resolvePeople, type Box, type DocumentRow, type RequestOf, type Api } from '@defray/core';
import { orderBy } from 'es-toolkit';
import { useMemo } from 'react';
import { search } from '../search';
import { useMe } from '../session';
import type { Draft } from './kinds';
import { isGone, useRecords } from './queues';
import type { QueuedRecord } from './record-store';

type Filter = RequestOf<Api['listDocuments']>['query'];

const HOLDS_DRAFT: Partial<Record<Box, (draft: DocumentRow) => boolean>> = {
  drafts: () => true,
  mine: ({ applicantId, filedById }) => applicantId === filedById,
  filed_for_others: ({ applicantId, filedById }) => applicantId !== filedById,
};

function rowOf(record: QueuedRecord, userId: string, known?: DocumentRow): DocumentRow[] {
  const kind = DOCUMENT_KINDS.find((name) => name === record.kind);
  if (!kind || isGone(record)) return [];
  if (known && known.status !== 'draft') return [known];
  const { fields, title, amount } = record.state as Draft;
  const savedAt = new Date(record.savedAt).toISOString();
  const row: Omit<DocumentRow, keyof ReturnType<typeof resolvePeople> | 'title' | 'amount'> = known ?? {
    id: record.id,
    kind,
    number: null,
    status: 'draft',
    payMethod: fields.payMethod ?? 'transfer',
    payeeBank: null,
    start: null,
    end: null,
    finished: false,
    waitingOn: [],
    waitingRole: null,
    flags: [],
    round: 0,
    version: 0,
    createdAt: savedAt,
    updatedAt: savedAt,
    submittedAt: null,
  };
  return [{ ...row, ...resolvePeople(known?.filedById ?? userId, fields), title, amount }];
}

/** Lays the drafts that are still on the device over the server's answer to `listDocuments` with this query. */
export function useDeviceDrafts(rows: DocumentRow[] | undefined, query: Filter = {}) {
  const { box = 'mine', status = 'draft', kind, search: typed = '' } = query;
  const { id: userId } = useMe();
  const records = useRecords();

  return useMemo(() => {
    const unlisted = [...records.values()].filter(({ id }) => !rows?.some((row) => row.id === id));
    const added = orderBy(unlisted, ['savedAt'], ['desc'])
      .flatMap((record) => rowOf(record, userId))
      .filter((row) => status === 'draft' && (kind ?? row.kind) === row.kind && HOLDS_DRAFT[box]?.(row));
    const found = search(added, typed, ({ title }) => title);
    const listed = rows?.flatMap((row) => {
      const record = records.get(row.id);
      return record ? rowOf(record, userId, row) : row;
    });
    return found.length > 0 ? [...found, ...(listed ?? [])] : listed;
  }, [rows, records, userId, box, status, kind, typed]);
}
