import { randomUUID } from 'node:crypto';
import { SUBJECT_DEFAULTS, type NewSubject, type Subject, type SubjectChanges } from '@defray/core';
import { Injectable } from '@nestjs/common';
import { Revisions } from '../companies/revisions';
import type { Caller } from '../platform/http/caller';
import { enforce, refuse } from '../platform/refused';
import { ChartStore } from './chart-store';
import { Charts } from './charts';

@Injectable()
export class SubjectsService {
  constructor(
    private readonly revisions: Revisions,
    private readonly charts: Charts,
    private readonly store: ChartStore,
  ) {}

  async list({ company }: Caller): Promise<Subject[]> {
    return [...(await this.charts.of(company)).subjects.values()];
  }

  async view({ company }: Caller, id: string): Promise<Subject> {
    return (await this.charts.of(company)).subjects.get(id) ?? refuse('not_found');
  }

  async create(caller: Caller, fields: NewSubject): Promise<string> {
    await this.revisions.renew(caller.company);
    const chart = await this.charts.of(caller.company);
    const after = { ...SUBJECT_DEFAULTS, ...fields, id: randomUUID() };
    enforce(chart.refusalOfSubject(after, await this.store.awaitedSubjectIds(caller)));
    await this.store.writeSubjects(caller, [{ before: null, after }]);
    return after.id;
  }

  async update(caller: Caller, id: string, changes: SubjectChanges): Promise<string> {
    await this.revisions.renew(caller.company);
    const chart = await this.charts.of(caller.company);
    const before = chart.subjects.get(id) ?? refuse('not_found');
    const after = { ...before, ...changes };
    enforce(chart.refusalOfSubject(after, await this.store.awaitedSubjectIds(caller)));

    const revisions = [{ before, after }];
    const relieved = changes.control && chart.subjects.get(chart.controlSubjectId(changes.control));
    if (relieved && relieved !== before) revisions.push({ before: relieved, after: { ...relieved, control: null } });
    await this.store.writeSubjects(caller, revisions);
    return id;
  }
}
