import { mapLimits, refusalOfUnit, type ExpenseType, type Subject } from '@defray/core';
import { Injectable } from '@nestjs/common';
import Big from 'big.js';
import sql, { raw } from 'sql-template-tag';
import { readHomeAmount } from '../companies/home-amount';
import { Database } from '../platform/database/database';
import { columnOf, copiedFrom, rowsOf } from '../platform/database/rows-of';
import { Events, type BeforeAndAfter } from '../platform/events/events';
import type { Caller } from '../platform/http/caller';
import { enforce, onViolation } from '../platform/refused';
import type { ExpenseTypeEntity } from './expense-type.entity';
import { presentType } from './present-type';

type Follower = (caller: Caller, typeIds: string[]) => Promise<void>;

/** Refuses a type whose amounts cannot be kept. */
export function readType(caller: Caller, type: ExpenseType): ExpenseTypeEntity {
  enforce(refusalOfUnit(type));
  const unitRate = type.entry === 'quantity' ? type.unitRate : null;
  return {
    ...type,
    companyId: caller.companyId,
    unit: type.entry === 'quantity' ? type.unit : '',
    unitRate: unitRate && Big(unitRate).toFixed(),
    ...mapLimits(type, (limit, field) => readHomeAmount(caller, limit, field)),
    receiptAbove: readHomeAmount(caller, type.receiptAbove, 'receiptAbove'),
    invoiceNoAbove: readHomeAmount(caller, type.invoiceNoAbove, 'invoiceNoAbove'),
  };
}

/** Writes any number of subjects or types with their history. The caller has renewed the company's revision. */
@Injectable()
export class ChartStore {
  private readonly followers: Follower[] = [];

  constructor(
    private readonly db: Database,
    private readonly events: Events,
  ) {}

  /** A follower runs in the transaction that changes types. */
  addFollower(follower: Follower): void {
    this.followers.push(follower);
  }

  /** The subjects that submitted claims were frozen with, and have yet to post to. */
  async awaitedSubjectIds({ companyId }: Caller): Promise<Set<string>> {
    const rows = await this.db.rows<{ subjectId: string }>(
      sql`SELECT DISTINCT subject_id FROM cost_shares WHERE company_id = ${companyId} AND stage <> 'paid'`,
    );
    return new Set(rows.map(({ subjectId }) => subjectId));
  }

  async writeSubjects(caller: Caller, revisions: readonly BeforeAndAfter<Subject>[]): Promise<void> {
    const rows = revisions.map(({ after }) => ({ ...after, companyId: caller.companyId }));
    await this.upsert('subjects', rows).catch(
      onViolation({ subjects_code: { code: 'subject_code_taken', field: 'code' } }),
    );
    await this.events.recordChanges(caller, 'subject', revisions);
  }

  async writeTypes(caller: Caller, revisions: readonly BeforeAndAfter<ExpenseType>[]): Promise<void> {
    const read = revisions.map(({ before, after }) => ({ before, row: readType(caller, after) }));
    await this.upsert(
      'expense_types',
      read.map(({ row }) => row),
    ).catch(onViolation({ expense_types_name: { code: 'name_taken', field: 'name' } }));
    await this.events.recordChanges(
      caller,
      'expense_type',
      read.map(({ before, row }) => ({ before, after: presentType(caller, row) })),
    );
    const changedIds = revisions.flatMap(({ before }) => before?.id ?? []);
    await this.tellFollowers(caller, changedIds);
  }

  async tellFollowers(caller: Caller, typeIds: string[]): Promise<void> {
    if (typeIds.length > 0) for (const follow of this.followers) await follow(caller, typeIds);
  }

  /** One statement, at whose end the database checks one to one, so that rows can trade subjects or controls. */
  private async upsert(table: string, rows: readonly object[]) {
    if (!rows[0]) return;
    const properties = Object.keys(rows[0]);
    const names = raw(properties.map((property) => `"${columnOf(property)}"`).join());
    await this.db.rows(sql`
      INSERT INTO ${raw(table)} (${names}) SELECT ${names} FROM ${rowsOf(table, rows)}
      ON CONFLICT (company_id, id) DO UPDATE SET ${copiedFrom('excluded', properties)}`);
  }
}
