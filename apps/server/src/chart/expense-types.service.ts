import { randomUUID } from 'node:crypto';
import { toDecimal, type ExpenseType, type ExpenseTypeChanges } from '@defray/core';
import { Injectable } from '@nestjs/common';
import { readHomeAmount } from '../companies/home-amount';
import { Revisions } from '../companies/revisions';
import { Database } from '../platform/database/database';
import { Events } from '../platform/events/events';
import type { Caller } from '../platform/http/caller';
import { onViolation, refuse } from '../platform/refused';
import { Charts, type Chart } from './charts';
import { ExpenseTypeEntity } from './expense-type.entity';

const BLANK = { icon: 'receipt', colour: 'accent', perItemLimit: null, perDayLimit: null, archived: false } as const;

const present = ({ company }: Caller, { companyId, ...type }: ExpenseTypeEntity): ExpenseType => ({
  ...type,
  perItemLimit: toDecimal(type.perItemLimit, company.homeCurrency),
  perDayLimit: toDecimal(type.perDayLimit, company.homeCurrency),
});

function checkFree({ types, subjects }: Chart, subjectId: string) {
  const field = 'subjectId';
  const subject = subjects.get(subjectId);
  if (!subject || subject.archived) refuse('subject_unknown', { field });
  if (subject.control || [...subjects.values()].some(({ parentId }) => parentId === subjectId))
    refuse('subject_not_pairable', { field });
  const holder = [...types.values()].find((type) => type.subjectId === subjectId);
  if (holder) refuse('subject_taken', { field, params: { holder: holder.name, holderId: holder.id } });
}

@Injectable()
export class ExpenseTypesService {
  constructor(
    private readonly db: Database,
    private readonly events: Events,
    private readonly revisions: Revisions,
    private readonly charts: Charts,
  ) {}

  async list(caller: Caller): Promise<ExpenseType[]> {
    return [...(await this.charts.of(caller.company)).types.values()].map((type) => present(caller, type));
  }

  async view(caller: Caller, id: string): Promise<ExpenseType> {
    return present(caller, (await this.charts.of(caller.company)).types.get(id) ?? refuse('not_found'));
  }

  async create(caller: Caller, fields: ExpenseTypeChanges & Pick<ExpenseType, 'name' | 'subjectId'>): Promise<string> {
    await this.revisions.renew(caller.company);
    const order = await this.db.manager.countBy(ExpenseTypeEntity, { companyId: caller.companyId });
    return this.store(caller, null, { ...BLANK, ...fields, id: randomUUID(), order });
  }

  async update(caller: Caller, id: string, changes: ExpenseTypeChanges): Promise<string> {
    await this.revisions.renew(caller.company);
    const before = await this.view(caller, id);
    return this.store(caller, before, { ...before, ...changes });
  }

  private async store(caller: Caller, before: ExpenseType | null, after: ExpenseType) {
    if (after.subjectId !== before?.subjectId) checkFree(await this.charts.of(caller.company), after.subjectId);
    const perItemLimit = readHomeAmount(caller, after.perItemLimit, 'perItemLimit');
    const perDayLimit = readHomeAmount(caller, after.perDayLimit, 'perDayLimit');
    await this.db.manager
      .upsert(ExpenseTypeEntity, { ...after, companyId: caller.companyId, perItemLimit, perDayLimit }, [
        'companyId',
        'id',
      ])
      .catch(onViolation({ expense_types_name: { code: 'name_taken', field: 'name' } }));
    await this.events.recordChange(caller, 'expense_type', after.id, before, after);
    return after.id;
  }
}
