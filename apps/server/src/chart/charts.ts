import { Chart as ChartOf } from '@defray/core';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { RevisionCache } from '../companies/revisions';
import { Database } from '../platform/database/database';
import { refuse } from '../platform/refused';
import { ExpenseTypeEntity } from './expense-type.entity';

export type Chart = ChartOf<ExpenseTypeEntity>;

/** The type that a new cost may be booked to. */
export function typeInUse({ types }: Chart, typeId: string): ExpenseTypeEntity {
  const type = types.get(typeId) ?? refuse('type_unknown', { field: 'typeId' });
  return type.archived ? refuse('type_archived', { field: 'typeId', params: { name: type.name } }) : type;
}

async function paidFrom(db: Database, companyId: string) {
  const accounts = await db.rows<{ subjectId: string }>(
    sql`SELECT subject_id FROM paying_accounts WHERE company_id = ${companyId}`,
  );
  return accounts.map(({ subjectId }) => subjectId);
}

@Injectable()
export class Charts extends RevisionCache<Chart> {
  constructor(db: Database) {
    super(
      async (companyId) =>
        new ChartOf(
          await db.manager.find(ExpenseTypeEntity, { where: { companyId }, order: { order: 'ASC', id: 'ASC' } }),
          await db.rows(sql`
            SELECT id, code, name, parent_id, control, export_under_parent, archived FROM subjects
            WHERE company_id = ${companyId} ORDER BY code COLLATE "C"`),
          await paidFrom(db, companyId),
        ),
    );
  }
}
