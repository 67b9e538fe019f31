import { randomUUID } from 'node:crypto';
import type { Grade, GradeChanges } from '@defray/core';
import { Injectable } from '@nestjs/common';
import { omit, pick } from 'es-toolkit';
import { ChartStore } from '../chart/chart-store';
import { ExpenseTypesService } from '../chart/expense-types.service';
import { Directories } from '../members/directories';
import { MembersService } from '../members/members.service';
import { Clock } from '../platform/clock';
import { Database } from '../platform/database/database';
import { Events } from '../platform/events/events';
import type { Caller } from '../platform/http/caller';
import { onViolation, refuse } from '../platform/refused';
import { GradeEntity } from './grade.entity';

@Injectable()
export class GradesService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly events: Events,
    private readonly directories: Directories,
    private readonly members: MembersService,
    private readonly types: ExpenseTypesService,
    private readonly chart: ChartStore,
  ) {}

  async list({ companyId }: Caller): Promise<Grade[]> {
    const grades = await this.db.manager.find(GradeEntity, {
      where: { companyId },
      order: { createdAt: 'ASC', id: 'ASC' },
    });
    return grades.map((grade) => pick(grade, ['id', 'name']));
  }

  async view(caller: Caller, id: string): Promise<Grade> {
    return (await this.list(caller)).find((grade) => grade.id === id) ?? refuse('not_found');
  }

  async save(caller: Caller, knownId: string | null, { name, memberIds }: GradeChanges): Promise<string> {
    await this.directories.renew(caller);
    const before = knownId ? await this.view(caller, knownId) : null;
    const key = { companyId: caller.companyId, id: knownId ?? randomUUID() };
    if (name) {
      const { manager } = this.db;
      await (
        before
          ? manager.update(GradeEntity, key, { name })
          : manager.insert(GradeEntity, { ...key, name, createdAt: this.clock.now() })
      ).catch(onViolation({ grades_name: { code: 'name_taken', field: 'name' } }));
      await this.events.recordChange(caller, 'grade', key.id, before, { id: key.id, name });
    }
    if (memberIds) {
      await this.members.giveGrade(caller, key.id, memberIds);
      await this.reappraise(caller);
    }
    return key.id;
  }

  /** After members' grades have changed, so that their open expenses are held to their new standards. */
  async reappraise(caller: Caller): Promise<void> {
    const graded = (await this.types.list(caller)).filter(({ gradeLimits }) => Object.keys(gradeLimits).length > 0);
    await this.chart.tellFollowers(
      caller,
      graded.map(({ id }) => id),
    );
  }

  async remove(caller: Caller, id: string): Promise<string> {
    await this.directories.renew(caller);
    const grade = await this.view(caller, id);
    await this.members.giveGrade(caller, id, []);
    const limited = (await this.types.list(caller)).filter(({ gradeLimits }) => id in gradeLimits);
    await this.chart.writeTypes(
      caller,
      limited.map((before) => ({ before, after: { ...before, gradeLimits: omit(before.gradeLimits, [id]) } })),
    );
    await this.db.manager.delete(GradeEntity, { companyId: caller.companyId, id });
    await this.events.append(caller, { subject: 'grade', subjectId: id, type: 'deleted', before: grade });
    return id;
  }
}
