import type { Control } from '@defray/core';
import { Injectable } from '@nestjs/common';
import { RevisionCache } from '../companies/revisions';
import { Database } from '../platform/database/database';
import { ExpenseTypeEntity } from './expense-type.entity';
import { SubjectEntity } from './subject.entity';

const byId = <Row extends { id: string }>(rows: Row[]): ReadonlyMap<string, Row> =>
  new Map(rows.map((row) => [row.id, row]));

/** A company's expense types and subjects. */
export class Chart {
  readonly types;
  readonly subjects;
  private readonly controls;

  constructor(types: ExpenseTypeEntity[], subjects: SubjectEntity[]) {
    this.types = byId(types);
    this.subjects = byId(subjects);
    this.controls = new Map(subjects.map(({ control, id }) => [control, id]));
  }

  controlSubjectId(control: Control): string {
    const id = this.controls.get(control);
    if (!id) throw new Error(`The chart has no ${control} subject`);
    return id;
  }
}

@Injectable()
export class Charts extends RevisionCache<Chart> {
  constructor(db: Database) {
    super(
      async (companyId) =>
        new Chart(
          await db.manager.find(ExpenseTypeEntity, { where: { companyId }, order: { order: 'ASC', id: 'ASC' } }),
          await db.manager.find(SubjectEntity, { where: { companyId }, order: { code: 'ASC' } }),
        ),
    );
  }
}
