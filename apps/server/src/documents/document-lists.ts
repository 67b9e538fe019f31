import { concernsAmong, fields, FLAG_NAMES, mayRead, type DocumentRow, type Page } from '@defray/core';
import { Injectable } from '@nestjs/common';
import { compact } from 'es-toolkit';
import sql, { empty, join, raw, type Sql } from 'sql-template-tag';
import { z } from 'zod';
import { contains } from '../platform/database/contains';
import { Database } from '../platform/database/database';
import { columnOf } from '../platform/database/rows-of';
import type { Call } from '../platform/http/call';
import type { Caller } from '../platform/http/caller';
import { pageOf, readCursor } from '../platform/http/paging';
import type { BoxQuery } from './boxes';
import { PayeeAccounts } from './payee-accounts';
import { LISTED, presentRow, type ListedDocument } from './present-row';

const CURSOR = z.tuple([fields.timestamp, fields.id]);
const COLUMNS = raw(LISTED.map((property) => `d.${columnOf(property)}`).join());
const PEOPLE = [sql`d.filed_by_id`, sql`d.applicant_id`, sql`d.charge_to_id`, sql`d.payee_id`];
const FEW = 2000;

/** With the flags that `presentRow` works out. */
const HAS_CONCERN = sql`(d.flags && ${concernsAmong(FLAG_NAMES)} OR d.payee_id <> d.applicant_id
  OR (d.round > 1 AND d.status = 'in_approval'))`;

function matching({ directory }: Caller, search: string) {
  const people = directory.findIdsByName(search);
  const names = people.length > 0 ? PEOPLE.map((column) => sql`${column} = ANY(${people})`) : [];
  return join(
    [contains(sql`d.title`, search), sql`strpos(d.number, ${search.toUpperCase()}) > 0`, ...names],
    ' OR ',
    '(',
    ')',
  );
}

@Injectable()
export class DocumentLists {
  constructor(
    private readonly db: Database,
    private readonly payeeAccounts: PayeeAccounts,
  ) {}

  async page(
    caller: Caller,
    box: BoxQuery,
    { status, kind, flagged, search, limit, cursor }: Omit<Call<'listDocuments'>['query'], 'box'>,
  ): Promise<Page<DocumentRow>> {
    const last = readCursor(CURSOR, cursor);
    const [beyond, direction] = box.oldestFirst ? [raw('>'), raw('ASC')] : [raw('<'), raw('DESC')];
    const filters = compact([
      status && sql`d.status = ${status}`,
      kind && sql`d.kind = ${kind}`,
      flagged && sql`${HAS_CONCERN} = ${flagged}`,
      search && matching(caller, search),
    ]);
    const beyondLast = last && sql`(${box.sortAt}, d.id) ${beyond} (${last[0]}, ${last[1]})`;
    const firstOf = (columns: Sql, conditions: Sql[]) => sql`
      SELECT ${columns} FROM documents d ${box.join ?? empty}
      WHERE d.company_id = ${caller.companyId} AND ${join(compact([box.where, beyondLast, ...conditions]), ' AND ')}
      ORDER BY ${box.sortAt} ${direction}, d.id ${direction} LIMIT ${limit + 1}`;

    // A filter may pass over every document, so it asks only for ids, which an index gives without the wide rows.
    const filtered =
      filters.length === 0
        ? []
        : box.among
          ? await this.narrowed(caller, box.among, filters)
          : [sql`d.id = ANY(ARRAY(${firstOf(sql`d.id`, filters)}))`];
    const rows = await this.db.rows<ListedDocument & { sortAt: Date }>(
      firstOf(sql`${COLUMNS}, ${box.sortAt} AS sort_at`, filtered),
    );

    const { items, nextCursor } = pageOf(rows, limit, ({ sortAt, id }) => [sortAt, id]);
    const readable = items.filter((document) => mayRead(caller, document));
    const marks = await this.payeeAccounts.marksFor(caller, readable);
    return { items: readable.map((document) => presentRow(caller, document, marks.get(document.id))), nextCursor };
  }

  /** If few documents pass the filters, finding those first is quicker than walking a long join in order. */
  private async narrowed({ companyId }: Caller, among: (ids: string[]) => Sql, filters: Sql[]): Promise<Sql[]> {
    const found = await this.db.rows<{ id: string }>(sql`
      SELECT d.id FROM documents d WHERE d.company_id = ${companyId} AND d.round > 0 AND ${join(filters, ' AND ')}
      ORDER BY d.updated_at DESC LIMIT ${FEW}`);
    return found.length < FEW ? [among(found.map(({ id }) => id))] : filters;
  }
}
