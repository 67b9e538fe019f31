import { randomUUID } from 'node:crypto';
import { toDecimal, type Department, type DepartmentChanges } from '@defray/core';
import { Injectable } from '@nestjs/common';
import { readHomeAmount } from '../companies/home-amount';
import { Directories } from '../members/directories';
import { Database } from '../platform/database/database';
import { Events } from '../platform/events/events';
import type { Caller, CallerCompany } from '../platform/http/caller';
import { enforce, onViolation, refuse } from '../platform/refused';
import { DepartmentEntity } from './department.entity';

const BLANK = { parentId: null, headUserId: null, budgetAnnual: null, archived: false };

const present = ({ company }: Caller, { companyId, budgetAnnual, ...department }: DepartmentEntity): Department => ({
  ...department,
  budgetAnnual: toDecimal(budgetAnnual, company.homeCurrency),
});

function isInUse({ directory }: Caller, id: string) {
  return (
    [...directory.members.values()].some(({ status, departmentId }) => status === 'active' && departmentId === id) ||
    [...directory.departments.values()].some(({ archived, parentId }) => !archived && parentId === id)
  );
}

@Injectable()
export class DepartmentsService {
  constructor(
    private readonly db: Database,
    private readonly events: Events,
    private readonly directories: Directories,
  ) {}

  async list(caller: Caller): Promise<Department[]> {
    const departments = await this.db.manager.find(DepartmentEntity, {
      where: { companyId: caller.companyId },
      order: { name: 'ASC', id: 'ASC' },
    });
    return departments.map((department) => present(caller, department));
  }

  async view(caller: Caller, id: string): Promise<Department> {
    return present(
      caller,
      (await this.db.manager.findOneBy(DepartmentEntity, { companyId: caller.companyId, id })) ?? refuse('not_found'),
    );
  }

  async createDefault(company: CallerCompany, name: string): Promise<void> {
    await this.db.manager.insert(DepartmentEntity, {
      ...BLANK,
      companyId: company.id,
      id: company.defaultDepartmentId,
      name,
    });
  }

  async create(caller: Caller, fields: DepartmentChanges & { name: string }): Promise<string> {
    await this.directories.renew(caller);
    return this.store(caller, null, { ...BLANK, ...fields, id: randomUUID() });
  }

  async update(caller: Caller, id: string, changes: DepartmentChanges): Promise<string> {
    await this.directories.renew(caller);
    const before = await this.view(caller, id);
    return this.store(caller, before, { ...before, ...changes });
  }

  private async store(caller: Caller, before: Department | null, after: Department) {
    const { directory, companyId, company } = caller;
    const { id, parentId, headUserId, archived } = after;
    if (parentId && (!archived || parentId !== before?.parentId))
      enforce(directory.refusalOfDepartment(parentId, 'parentId'));
    if (directory.departmentChain(parentId).includes(id)) refuse('department_cycle', { field: 'parentId' });
    if (headUserId && headUserId !== before?.headUserId) enforce(directory.refusalOfMember(headUserId, 'headUserId'));
    if (archived && id === company.defaultDepartmentId) refuse('department_is_default');
    if (archived && isInUse(caller, id)) refuse('department_in_use');

    const budgetAnnual = readHomeAmount(caller, after.budgetAnnual, 'budgetAnnual');
    await this.db.manager
      .upsert(DepartmentEntity, { ...after, companyId, budgetAnnual }, ['companyId', 'id'])
      .catch(onViolation({ departments_name: { code: 'name_taken', field: 'name' } }));
    await this.events.recordChange(caller, 'department', id, before, after);
    return id;
  }
}
