import { toDecimal, type Page, type PayRun, type PayRunRow } from '@defray/core';
import { Injectable } from '@nestjs/common';
import { pick } from 'es-toolkit';
import sql, { empty } from 'sql-template-tag';
import { z } from 'zod';
import { shownPartOf } from '../bank-accounts/bank-accounts.service';
import { Database } from '../platform/database/database';
import type { Call } from '../platform/http/call';
import type { Caller } from '../platform/http/caller';
import { pageOf, readCursor } from '../platform/http/paging';
import { refuse } from '../platform/refused';
import type { PayRunEntity } from './pay-run.entity';

type Head = Omit<PayRunEntity, 'companyId' | 'items' | 'refusedIds'>;

const rowOf = ({ company }: Caller, run: Head): PayRunRow => ({
  ...pick(run, ['id', 'number', 'status', 'payOn', 'payingAccountId', 'count', 'createdById']),
  total: toDecimal(run.total, company.homeCurrency),
  createdAt: run.createdAt.toISOString(),
});

@Injectable()
export class PayRunViews {
  constructor(private readonly db: Database) {}

  async stored({ companyId }: Caller, id: string, { lock = false } = {}): Promise<PayRunEntity> {
    const [run] = await this.db.rows<PayRunEntity>(
      sql`SELECT * FROM pay_runs WHERE company_id = ${companyId} AND id = ${id} ${lock ? sql`FOR NO KEY UPDATE` : empty}`,
    );
    return run ?? refuse('not_found');
  }

  async view(caller: Caller, id: string): Promise<PayRun> {
    const { homeCurrency } = caller.company;
    const run = await this.stored(caller, id);
    const refused = new Set(run.refusedIds);
    const items = run.items.map(({ account, offset, payable, ...item }) => ({
      ...item,
      payeeBank: account && shownPartOf(account),
      offset: toDecimal(offset, homeCurrency),
      payable: toDecimal(payable, homeCurrency),
      refused: refused.has(item.id),
    }));
    return { ...rowOf(caller, run), items };
  }

  async list(caller: Caller, { status, limit, cursor }: Call<'listPayRuns'>['query']): Promise<Page<PayRunRow>> {
    const last = readCursor(z.int32(), cursor);
    const runs = await this.db.rows<Head>(sql`
      SELECT id, number, status, pay_on, paying_account_id, count, total, created_by_id, created_at FROM pay_runs
      WHERE company_id = ${caller.companyId} ${status ? sql`AND status = ${status}` : empty}
        ${last ? sql`AND number < ${last}` : empty}
      ORDER BY number DESC LIMIT ${limit + 1}`);
    return pageOf(
      runs.map((run) => rowOf(caller, run)),
      limit,
      ({ number }) => number,
    );
  }
}
