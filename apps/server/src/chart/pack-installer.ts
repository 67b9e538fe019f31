import { randomUUID } from 'node:crypto';
import { CONTROLS, customField, SUBJECT_DEFAULTS, type Company, type StarterPack } from '@defray/core';
import { Injectable } from '@nestjs/common';
import { Database } from '../platform/database/database';
import { ExpenseTypeEntity } from './expense-type.entity';
import { ALLOWANCES, PACKS } from './starter-packs';
import { SubjectEntity } from './subject.entity';

@Injectable()
export class PackInstaller {
  constructor(private readonly db: Database) {}

  async install({ id: companyId, homeCurrency }: Pick<Company, 'id' | 'homeCurrency'>, pack: StarterPack) {
    const { controls, groups } = PACKS[pack];
    const subjectOf = (code: string, name: string) => ({
      ...SUBJECT_DEFAULTS,
      companyId,
      id: randomUUID(),
      code,
      name,
    });
    const subjects: SubjectEntity[] = CONTROLS.map((control) => ({ ...subjectOf(...controls[control]), control }));
    const types: Partial<ExpenseTypeEntity>[] = [];

    for (const { pairs, ...heading } of groups) {
      const group = subjectOf(heading.code, heading.name);
      subjects.push(group);
      for (const [code, subjectName, name, icon, colour, { allowance, field, ...settings } = {}] of pairs) {
        const subject = { ...subjectOf(code, subjectName), parentId: group.id };
        const unitRate = allowance && ALLOWANCES[homeCurrency]?.[allowance];
        subjects.push(subject);
        types.push({
          ...{ companyId, id: randomUUID(), name, icon, colour, subjectId: subject.id, order: types.length },
          ...settings,
          ...(allowance ? { entry: 'quantity', unitRate, archived: !unitRate } : { archived: false }),
          customFields: field ? [customField.parse({ ...field, id: randomUUID(), kind: 'text' })] : [],
        });
      }
    }
    await this.db.manager.insert(SubjectEntity, subjects);
    await this.db.manager.insert(ExpenseTypeEntity, types);
  }
}
