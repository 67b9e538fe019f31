import { sumOf, type Cost, type Minor } from '@defray/core';
import { Injectable } from '@nestjs/common';
import { groupBy, invariant } from 'es-toolkit';
import sql, { raw, type Sql } from 'sql-template-tag';
import { Database } from '../platform/database/database';
import { equalsAny } from '../platform/database/equals-any';
import { rowsOf } from '../platform/database/rows-of';
import { monthlyTotalsOf, TOTALS_KEY } from './monthly-totals';

/** The part of a cost that one department or project bears. */
export interface Share {
  source: 'line' | 'trip' | 'vendor';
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
  /** The part of `amount` that is over standard. */
  overBy?: Minor | null;
}

export type Stage = { stage: 'pending' | 'approved'; paidOn?: undefined } | { stage: 'paid'; paidOn: string };

interface RecordKey {
  companyId: string;
  id: string;
}

const SHARE_COLUMNS = raw(`source, line_id, expense_date, type_id, subject_id, applicant_id, charge_to_id, payee_id,
  department_id, project_id, amount, tax, over_by`);

export function costOf({ lineId, subjectId, amount, tax, departmentId, projectId, chargeToId }: Share): Cost {
  invariant(subjectId, `A share of line ${lineId} has no subject`);
  return { subjectId, amount, tax, departmentId, projectId, personId: chargeToId };
}

/** Shares that differ only in their amounts, as one. */
function summed(alike: readonly Share[], sign: 1 | -1): Share[] {
  const sum = (part: 'amount' | 'tax' | 'overBy') => sign * sumOf(alike.map((share) => share[part] ?? 0));
  return alike[0] ? [{ ...alike[0], amount: sum('amount'), tax: sum('tax'), overBy: sum('overBy') || null }] : [];
}

const staged = (recordId: string, shares: readonly Share[], stage: Stage) =>
  shares.map((share) => ({ ...share, ...stage, recordId }));

const restaged = ({ stage, paidOn }: Stage) => sql`(
  SELECT record_id, ${stage}::text AS stage, ${paidOn ?? null}::date AS paid_on, ${SHARE_COLUMNS} FROM removed ORDER BY id) kept`;

/** Cost shares feed budgets and reports. Paid ones are never removed. */
@Injectable()
export class SharesService {
  constructor(private readonly db: Database) {}

  /** Puts `shares` in place of a record's unpaid ones. */
  replace(record: RecordKey, shares: readonly Share[], stage: Stage = { stage: 'pending' }): Promise<Share[]> {
    return this.write(record.companyId, [record.id], rowsOf('cost_shares', staged(record.id, shares, stage)));
  }

  /** Moves a record's unpaid shares to another stage. */
  restage(record: RecordKey, stage: Stage): Promise<Share[]> {
    return this.write(record.companyId, [record.id], restaged(stage));
  }

  payAll(companyId: string, recordIds: readonly string[], paidOn: string): Promise<(Share & { recordId: string })[]> {
    return this.write(companyId, recordIds, restaged({ stage: 'paid', paidOn }));
  }

  /** Cancels what stands paid with negative shares on `date`. A claim that is `stillOwed` is approved once more. */
  async reverse({ companyId, id }: RecordKey, date: string, { stillOwed }: { stillOwed: boolean }): Promise<void> {
    const paid = await this.db.rows<Share>(sql`
      SELECT ${SHARE_COLUMNS} FROM cost_shares WHERE company_id = ${companyId} AND record_id = ${id} ORDER BY id`);
    // Earlier payments and their reversals cancel out.
    const standing = Object.values(groupBy(paid, ({ amount, tax, overBy, ...rest }) => JSON.stringify(rest)))
      .flatMap((alike) => summed(alike, 1))
      .filter(({ amount, tax }) => amount !== 0 || tax !== 0);
    const negated = standing.flatMap((share) => summed([share], -1));
    const rows = [
      ...staged(id, negated, { stage: 'paid', paidOn: date }),
      ...staged(id, stillOwed ? standing : [], { stage: 'approved' }),
    ];
    await this.write(companyId, [id], rowsOf('cost_shares', rows));
  }

  unpaidOf({ companyId, id }: RecordKey): Promise<Share[]> {
    return this.db.rows(sql`
      SELECT ${SHARE_COLUMNS} FROM cost_shares
      WHERE company_id = ${companyId} AND record_id = ${id} AND stage <> 'paid' ORDER BY id`);
  }

  /** One statement keeps the monthly totals equal to the shares. It takes their rows in key order, so none deadlock. */
  private write(companyId: string, recordIds: readonly string[], shares: Sql) {
    return this.db.rows<Share & { recordId: string }>(sql`
      WITH removed AS (
        DELETE FROM cost_shares
        WHERE company_id = ${companyId} AND ${equalsAny(sql`record_id`, recordIds)} AND stage <> 'paid'
        RETURNING *
      ), added AS (
        INSERT INTO cost_shares (company_id, record_id, stage, paid_on, ${SHARE_COLUMNS})
        SELECT ${companyId}, record_id, stage, paid_on, ${SHARE_COLUMNS} FROM ${shares} RETURNING *
      ), totals AS (
        INSERT INTO monthly_totals (${TOTALS_KEY}, amount)
        ${monthlyTotalsOf(sql`(SELECT *, 1 AS sign FROM added UNION ALL SELECT *, -1 FROM removed)`)}
        ORDER BY ${TOTALS_KEY}
        ON CONFLICT (${TOTALS_KEY}) DO UPDATE SET amount = monthly_totals.amount + excluded.amount
      )
      SELECT record_id, ${SHARE_COLUMNS} FROM added ORDER BY id`);
  }
}
