import { BOOKKEEPERS } from '@defray/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Revisions } from '../companies/revisions';
import type { Caller } from '../platform/http/caller';
import { Imports, type ImportDefinition } from '../platform/tables';
import { ChartStore } from './chart-store';
import { Charts } from './charts';
import { DraftChart } from './draft-chart';
import { planSubjects, SUBJECT_COLUMNS, SUBJECT_EXAMPLES, subjectValues, withWholeCodes } from './subject-table';
import { planTypes, TYPE_COLUMNS, TYPE_EXAMPLES, typeValues } from './type-table';
import { presentType } from './present-type';

/** Offers the subjects, and the types with their subjects, to the table importer. Archived ones are in no file. */
@Injectable()
export class ChartImport implements OnModuleInit {
  constructor(
    private readonly imports: Imports,
    private readonly revisions: Revisions,
    private readonly charts: Charts,
    private readonly store: ChartStore,
  ) {}

  onModuleInit() {
    const guard: Pick<ImportDefinition, 'roles' | 'lock'> = {
      roles: BOOKKEEPERS,
      lock: ({ company }) => this.revisions.renew(company),
    };

    this.imports.register({
      ...guard,
      kind: 'subjects',
      columns: SUBJECT_COLUMNS,
      examples: (_, language) => SUBJECT_EXAMPLES[language],
      current: async ({ company }) => {
        const chart = await this.charts.of(company);
        return [...chart.subjects.values()].filter(({ archived }) => !archived).map((one) => subjectValues(chart, one));
      },
      plan: async (caller, read) => {
        const rows = withWholeCodes(read);
        const draft = await this.draft(caller, rows);
        return {
          rows: await planSubjects(draft, rows),
          apply: () => this.store.writeSubjects(caller, draft.revisions()),
        };
      },
    });

    this.imports.register({
      ...guard,
      kind: 'expense-types',
      columns: TYPE_COLUMNS,
      examples: (_, language) => TYPE_EXAMPLES[language],
      current: async (caller) => {
        const chart = await this.charts.of(caller.company);
        const inUse = [...chart.types.values()].filter(({ archived }) => !archived);
        return inUse.map((type) => typeValues(chart, presentType(caller, type)));
      },
      plan: async (caller, read) => {
        const rows = withWholeCodes(read);
        const draft = await this.draft(caller, rows);
        const planned = await planTypes(caller, draft, rows);
        return {
          rows: planned.rows,
          apply: async () => {
            await this.store.writeSubjects(caller, draft.revisions());
            await this.store.writeTypes(caller, planned.revisions);
          },
        };
      },
    });
  }

  private async draft(caller: Caller, rows: { values: { code?: string | null } }[]) {
    return new DraftChart(
      await this.charts.of(caller.company),
      await this.store.awaitedSubjectIds(caller),
      new Set(rows.map(({ values }) => values.code)),
    );
  }
}
