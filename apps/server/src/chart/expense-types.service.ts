import { randomUUID } from 'node:crypto';
import { limitsKnownTo, TYPE_DEFAULTS, type ExpenseType, type ExpenseTypeChanges } from '@defray/core';
import { Injectable } from '@nestjs/common';
import { difference, pick } from 'es-toolkit';
import sql from 'sql-template-tag';
import { Directories } from '../members/directories';
import { Database } from '../platform/database/database';
import type { BeforeAndAfter } from '../platform/events/events';
import type { Caller } from '../platform/http/caller';
import { enforce, refuse } from '../platform/refused';
import { ChartStore } from './chart-store';
import { Charts } from './charts';
import { presentType } from './present-type';
import { SubjectsService } from './subjects.service';

@Injectable()
export class ExpenseTypesService {
  constructor(
    private readonly db: Database,
    private readonly directories: Directories,
    private readonly charts: Charts,
    private readonly store: ChartStore,
    private readonly subjects: SubjectsService,
  ) {}

  async list(caller: Caller, ownerId?: string): Promise<ExpenseType[]> {
    const known = limitsKnownTo(caller, ownerId);
    return [...(await this.charts.of(caller.company)).types.values()].map((type) =>
      presentType(caller, known === 'everyone' ? type : { ...type, personLimits: pick(type.personLimits, known) }),
    );
  }

  async view(caller: Caller, id: string): Promise<ExpenseType> {
    return presentType(caller, (await this.charts.of(caller.company)).types.get(id) ?? refuse('not_found'));
  }

  async create(caller: Caller, fields: ExpenseTypeChanges & Pick<ExpenseType, 'name'>): Promise<string> {
    if (!fields.subjectId && !fields.subject) refuse('subject_required', { field: 'subjectId' });
    await this.directories.renew(caller);
    const order = (await this.charts.of(caller.company)).types.size;
    const blank = { ...TYPE_DEFAULTS, id: randomUUID(), name: fields.name, subjectId: '', order };
    return this.pair(caller, { before: null, after: await this.edited(caller, blank, fields) });
  }

  async update(caller: Caller, id: string, { swapWith, ...changes }: ExpenseTypeChanges): Promise<string> {
    await this.directories.renew(caller);
    const before = await this.view(caller, id);
    return this.pair(caller, { before, after: await this.edited(caller, before, changes) }, swapWith);
  }

  async putFirst(caller: Caller, ids: string[]): Promise<string> {
    const { companyId } = caller;
    await this.directories.renew(caller);
    await this.db.rows(sql`
      UPDATE expense_types type SET "order" = ranked.place FROM (
        SELECT id, row_number() OVER (ORDER BY array_position(${ids}::uuid[], id), "order") - 1 AS place
        FROM expense_types WHERE company_id = ${companyId}
      ) ranked WHERE type.company_id = ${companyId} AND type.id = ranked.id`);
    return companyId;
  }

  private async edited(caller: Caller, type: ExpenseType, { subject, customFields, ...changes }: ExpenseTypeChanges) {
    for (const id of difference(changes.departmentIds ?? [], type.departmentIds))
      enforce(caller.directory.refusalOfDepartment(id, 'departmentIds'));
    for (const id of Object.keys(changes.personLimits ?? {}))
      enforce(caller.directory.refusalOfMember(id, 'personLimits', { mayHaveLeft: true }));
    if (changes.gradeLimits) await this.checkGrades(caller, Object.keys(changes.gradeLimits));
    return {
      ...type,
      ...changes,
      gradeLimits: { ...type.gradeLimits, ...changes.gradeLimits },
      personLimits: { ...type.personLimits, ...changes.personLimits },
      ...(subject && { subjectId: await this.subjects.create(caller, subject) }),
      customFields: customFields?.map(({ id = randomUUID(), ...field }) => ({ id, ...field })) ?? type.customFields,
    };
  }

  private async checkGrades({ companyId }: Caller, ids: string[]) {
    const known = await this.db.rows(sql`SELECT id FROM grades WHERE company_id = ${companyId} AND id = ANY(${ids})`);
    if (known.length < ids.length) refuse('grade_unknown', { field: 'gradeLimits' });
  }

  /** A swap names the holder that its author saw, so a subject that has changed hands since is refused. */
  private async pair(caller: Caller, { before, after }: BeforeAndAfter<ExpenseType>, swapWith?: string) {
    const revisions = [{ before, after }];
    if (after.subjectId !== before?.subjectId) {
      const chart = await this.charts.of(caller.company);
      enforce(chart.refusalOfPairing(after.subjectId, ({ id }) => id === swapWith));
      const holder = chart.holderOf(after.subjectId);
      const other = holder && presentType(caller, holder);
      if (before && other) revisions.push({ before: other, after: { ...other, subjectId: before.subjectId } });
    }
    await this.store.writeTypes(caller, revisions);
    return after.id;
  }
}
