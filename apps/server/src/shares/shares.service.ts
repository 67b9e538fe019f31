import type { Minor } from '@defray/core';
import { Injectable } from '@nestjs/common';
import sql, { raw, type Sql } from 'sql-template-tag';
import { Database } from '../platform/database/database';
import { rowsOf } from '../platform/database/rows-of';
import { monthlyTotalsOf, TOTALS_KEY } from './monthly-totals';

/** The part of a cost that one department or project bears. */
export interface Share {
  source: 'line' | 'trip';
  lineId: string | null;
  expenseDate: string;
  typeId: string | null;
  subjectId: string | null;
  applicantId: string | null;
  chargeToId: string | null;
  payeeId: string | null;
  departmentId: string | null;
  projectId: string | null;
  amount: Minor;
  /** The part of `amount` that is deductible tax. */
  tax: Minor;
}

export type Stage = { stage: 'pending' | 'approved'; paidOn?: undefined } | { stage: 'paid'; paidOn: string };

interface RecordKey {
  companyId: string;
  id: string;
}

const SHARE_COLUMNS = raw(`source, line_id, expense_date, type_id, subject_id, applicant_id, charge_to_id, payee_id,
  department_id, project_id, amount, tax`);

/** Cost shares feed budgets and reports. Paid ones are never removed. */
@Injectable()
export class SharesService {
  constructor(private readonly db: Database) {}

  /** Puts `shares` in place of a record's unpaid ones. */
  replace(record: RecordKey, shares: readonly Share[], stage: Stage = { stage: 'pending' }): Promise<Share[]> {
    return this.write(record, rowsOf('cost_shares', shares), stage);
  }

  /** Moves a record's unpaid shares to another stage. */
  advance(record: RecordKey, stage: Stage): Promise<Share[]> {
    return this.write(record, sql`(SELECT * FROM removed ORDER BY id) kept`, stage);
  }

  unpaidOf({ companyId, id }: RecordKey): Promise<Share[]> {
    return this.db.rows(sql`
      SELECT ${SHARE_COLUMNS} FROM cost_shares
      WHERE company_id = ${companyId} AND record_id = ${id} AND stage <> 'paid' ORDER BY id`);
  }

  /** One statement keeps the monthly totals equal to the shares. It takes their rows in key order, so none deadlock. */
  private write({ companyId, id }: RecordKey, shares: Sql, { stage, paidOn }: Stage) {
    return this.db.rows<Share>(sql`
      WITH removed AS (
        DELETE FROM cost_shares WHERE company_id = ${companyId} AND record_id = ${id} AND stage <> 'paid' RETURNING *
      ), added AS (
        INSERT INTO cost_shares (company_id, record_id, stage, paid_on, ${SHARE_COLUMNS})
        SELECT ${companyId}, ${id}, ${stage}, ${paidOn ?? null}, ${SHARE_COLUMNS} FROM ${shares} RETURNING *
      ), totals AS (
        INSERT INTO monthly_totals (${TOTALS_KEY}, amount)
        ${monthlyTotalsOf(sql`(SELECT *, 1 AS sign FROM added UNION ALL SELECT *, -1 FROM removed)`)}
        ORDER BY ${TOTALS_KEY}
        ON CONFLICT (${TOTALS_KEY}) DO UPDATE SET amount = monthly_totals.amount + excluded.amount
      )
      SELECT ${SHARE_COLUMNS} FROM added ORDER BY id`);
  }
}
