import { concernsAmong, fields, FLAG_NAMES, mayRead, type DocumentRow, type Page } from '@defray/core';
import { Injectable } from '@nestjs/common';
import sql, { empty, join, raw } from 'sql-template-tag';
import { z } from 'zod';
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

/** With the flags that `presentRow` works out. */
const HAS_CONCERN = sql`(d.flags && ${concernsAmong(FLAG_NAMES)} OR d.payee_id <> d.applicant_id
  OR (d.round > 1 AND d.status = 'in_approval'))`;

function matching({ directory }: Caller, search: string) {
  const wanted = search.toLowerCase();
  const people = [...directory.members.values()]
    .filter(({ displayName, pinyin }) => `${displayName} ${pinyin}`.toLowerCase().includes(wanted))
    .map(({ userId }) => userId);
  return sql`(strpos(lower(concat(d.title, ' ', d.number)), lower(${search})) > 0
    OR ARRAY[d.filed_by_id, d.applicant_id, d.charge_to_id, d.payee_id] && ${people})`;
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
    const conditions = [
      sql`d.company_id = ${caller.companyId}`,
      box.where,
      status && sql`d.status = ${status}`,
      kind && sql`d.kind = ${kind}`,
      flagged && sql`${HAS_CONCERN} = ${flagged}`,
      search && matching(caller, search),
      last && sql`(${box.sortAt}, d.id) ${beyond} (${last[0]}, ${last[1]})`,
    ];
    const rows = await this.db.rows<ListedDocument & { sortAt: Date }>(sql`
      SELECT ${COLUMNS}, ${box.sortAt} AS sort_at FROM documents d ${box.join ?? empty}
      WHERE ${join(conditions.filter(Boolean), ' AND ')}
      ORDER BY ${box.sortAt} ${direction}, d.id ${direction} LIMIT ${limit + 1}`);

    const { items, nextCursor } = pageOf(rows, limit, ({ sortAt, id }) => [sortAt, id]);
    const readable = items.filter((document) => mayRead(caller, document));
    const marks = await this.payeeAccounts.marksFor(caller, readable);
    return { items: readable.map((document) => presentRow(caller, document, marks.get(document.id))), nextCursor };
  }
}
