import { randomUUID } from 'node:crypto';
import { CONTROLS, type StarterPack } from '@defray/core';
import { Injectable } from '@nestjs/common';
import { Database } from '../platform/database/database';
import { ExpenseTypeEntity } from './expense-type.entity';
import { PACKS } from './starter-packs';
import { SubjectEntity } from './subject.entity';

@Injectable()
export class PackInstaller {
  constructor(private readonly db: Database) {}

  async install(companyId: string, pack: StarterPack): Promise<void> {
    const { controls, groups } = PACKS[pack];
    const row = () => ({ companyId, id: randomUUID(), archived: false });
    const subjects: Partial<SubjectEntity>[] = CONTROLS.map((control) => ({
      ...row(),
      control,
      code: controls[control][0],
      name: controls[control][1],
    }));
    const types: Partial<ExpenseTypeEntity>[] = [];

    for (const { pairs, ...heading } of groups) {
      const group = { ...row(), ...heading };
      subjects.push(group);
      for (const [code, subjectName, name, icon, colour] of pairs) {
        const subject = { ...row(), code, name: subjectName, parentId: group.id };
        subjects.push(subject);
        types.push({ ...row(), name, icon, colour, subjectId: subject.id, order: types.length });
      }
    }
    await this.db.manager.insert(SubjectEntity, subjects);
    await this.db.manager.insert(ExpenseTypeEntity, types);
  }
}
