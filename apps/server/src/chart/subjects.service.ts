import { randomUUID } from 'node:crypto';
import type { Subject } from '@defray/core';
import { Injectable } from '@nestjs/common';
import { Revisions } from '../companies/revisions';
import { Database } from '../platform/database/database';
import { Events } from '../platform/events/events';
import type { Caller } from '../platform/http/caller';
import { onViolation, refuse } from '../platform/refused';
import { Charts } from './charts';
import { SubjectEntity } from './subject.entity';

type SubjectFields = Pick<Subject, 'code' | 'name'>;

const present = ({ companyId, ...subject }: SubjectEntity): Subject => subject;

@Injectable()
export class SubjectsService {
  constructor(
    private readonly db: Database,
    private readonly events: Events,
    private readonly revisions: Revisions,
    private readonly charts: Charts,
  ) {}

  async list({ company }: Caller): Promise<Subject[]> {
    return [...(await this.charts.of(company)).subjects.values()].map(present);
  }

  async view({ company }: Caller, id: string): Promise<Subject> {
    return present((await this.charts.of(company)).subjects.get(id) ?? refuse('not_found'));
  }

  async create(caller: Caller, fields: SubjectFields): Promise<string> {
    await this.revisions.renew(caller.company);
    return this.store(caller, null, { ...fields, id: randomUUID(), parentId: null, control: null, archived: false });
  }

  async update(caller: Caller, id: string, changes: Partial<SubjectFields>): Promise<string> {
    await this.revisions.renew(caller.company);
    const before = await this.view(caller, id);
    return this.store(caller, before, { ...before, ...changes });
  }

  private async store(caller: Caller, before: Subject | null, after: Subject) {
    await this.db.manager
      .upsert(SubjectEntity, { ...after, companyId: caller.companyId }, ['companyId', 'id'])
      .catch(onViolation({ subjects_code: { code: 'subject_code_taken', field: 'code' } }));
    await this.events.recordChange(caller, 'subject', after.id, before, after);
    return after.id;
  }
}
