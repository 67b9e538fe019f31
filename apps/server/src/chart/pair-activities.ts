import { toDecimal, type Minor, type PairActivity, type PairChange } from '@defray/core';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../platform/database/database';
import type { Caller } from '../platform/http/caller';
import { ExpenseTypesService } from './expense-types.service';

const HISTORY_LENGTH = 200;

@Injectable()
export class PairActivities {
  constructor(
    private readonly db: Database,
    private readonly types: ExpenseTypesService,
  ) {}

  async of(caller: Caller, typeId: string, swapWith = typeId): Promise<PairActivity> {
    const { companyId, company, today } = caller;
    const { subjectId } = await this.types.view(caller, typeId);
    const year = Number(today.slice(0, 4));
    const inYear = sql`BETWEEN ${`${year}-01-01`} AND ${`${year}-12-31`}`;

    const use = await this.db.row<
      Record<'amount' | 'paidToVendors', Minor> & Pick<PairActivity, 'count' | 'openLines' | 'drafts'>
    >(sql`
      SELECT * FROM (
        SELECT coalesce(sum(home_amount), 0)::bigint AS amount, count(*) FROM expense_lines
        WHERE company_id = ${companyId} AND subject_id IS NOT NULL AND type_id = ${typeId} AND date ${inYear}
      ) claimed, (
        SELECT count(*) AS open_lines, count(DISTINCT claim_id) AS drafts FROM expense_lines
        WHERE company_id = ${companyId} AND subject_id IS NULL AND type_id IN (${typeId}, ${swapWith})
      ) unclaimed, (
        SELECT coalesce(sum(amount), 0)::bigint AS paid_to_vendors FROM direct_payments
        WHERE company_id = ${companyId} AND type_id = ${typeId} AND NOT reversed AND paid_at ${inYear}
      ) vendors`);
    const changes = await this.db.rows<Omit<PairChange, 'at'> & { at: Date }>(sql`
      SELECT id, subject AS about, type = 'created' AS created, actor_id, at, before, after FROM events
      WHERE company_id = ${companyId} AND subject_id IN (${typeId}, ${subjectId})
        AND subject IN ('expense_type', 'subject')
      ORDER BY id DESC LIMIT ${HISTORY_LENGTH}`);

    return {
      ...use,
      year,
      amount: toDecimal(use.amount, company.homeCurrency),
      paidToVendors: toDecimal(use.paidToVendors, company.homeCurrency),
      history: changes.map((change) => ({ ...change, at: change.at.toISOString() })),
    };
  }
}
