import { randomUUID } from 'node:crypto';
import { refusalOfEntries, toDecimal, type Allocation, type Project, type ProjectChanges } from '@defray/core';
import { Injectable } from '@nestjs/common';
import { readHomeAmount } from '../companies/home-amount';
import { RevisionCache, Revisions } from '../companies/revisions';
import { Database } from '../platform/database/database';
import { Events } from '../platform/events/events';
import type { Caller } from '../platform/http/caller';
import { enforce, onViolation, refuse } from '../platform/refused';
import { ProjectEntity } from './project.entity';

@Injectable()
export class ProjectsService {
  private readonly cache = new RevisionCache((companyId) =>
    this.db.manager.find(ProjectEntity, { where: { companyId }, order: { name: 'ASC', id: 'ASC' } }),
  );

  constructor(
    private readonly db: Database,
    private readonly events: Events,
    private readonly revisions: Revisions,
  ) {}

  async list({ company }: Caller): Promise<Project[]> {
    const projects = await this.cache.of(company);
    return projects.map(({ companyId, budget, ...project }) => ({
      ...project,
      budget: toDecimal(budget, company.homeCurrency),
    }));
  }

  async view(caller: Caller, id: string): Promise<Project> {
    return (await this.list(caller)).find((project) => project.id === id) ?? refuse('not_found');
  }

  async checkActive(caller: Caller, projectId: string | null): Promise<void> {
    if (projectId && !(await this.cache.of(caller.company)).some(({ id, active }) => id === projectId && active))
      refuse('project_unknown', { field: 'projectId' });
  }

  /** For any split that is stored. A draft's may be incomplete or name what is archived, but nothing unknown. */
  async checkEntries(caller: Caller, entries: readonly Allocation[]): Promise<void> {
    const field = 'allocations';
    enforce(refusalOfEntries(entries, caller.company.homeCurrency));
    for (const { targetType, targetId } of entries) {
      if (targetType === 'dept' && !caller.directory.departments.has(targetId)) refuse('department_unknown', { field });
      if (targetType === 'project' && !(await this.cache.of(caller.company)).some(({ id }) => id === targetId))
        refuse('project_unknown', { field });
    }
  }

  async create(caller: Caller, fields: ProjectChanges & { name: string }): Promise<string> {
    await this.revisions.renew(caller.company);
    return this.store(caller, null, { id: randomUUID(), budget: null, crmAccountId: null, active: true, ...fields });
  }

  async update(caller: Caller, id: string, changes: ProjectChanges): Promise<string> {
    await this.revisions.renew(caller.company);
    const before = await this.view(caller, id);
    return this.store(caller, before, { ...before, ...changes });
  }

  private async store(caller: Caller, before: Project | null, after: Project) {
    const budget = readHomeAmount(caller, after.budget, 'budget');
    await this.db.manager
      .upsert(
        ProjectEntity,
        { ...after, companyId: caller.companyId, budget, crmAccountId: after.crmAccountId || null },
        ['companyId', 'id'],
      )
      .catch(onViolation({ projects_name: { code: 'name_taken', field: 'name' } }));
    await this.events.recordChange(caller, 'project', after.id, before, after);
    return after.id;
  }
}
