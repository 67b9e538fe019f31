import { Controller } from '@nestjs/common';
import { Input, Serves, type Call, type Reply } from '../platform/http/call';
import { pageOfAll } from '../platform/http/paging';
import { ExpenseTypesService } from './expense-types.service';
import { PairActivities } from './pair-activities';
import { SubjectsService } from './subjects.service';

@Controller()
export class ChartController {
  constructor(
    private readonly subjects: SubjectsService,
    private readonly types: ExpenseTypesService,
    private readonly activities: PairActivities,
  ) {}

  @Serves('listSubjects')
  async listSubjects(@Input() { caller, query }: Call<'listSubjects'>): Reply<'listSubjects'> {
    return pageOfAll(await this.subjects.list(caller), query);
  }

  @Serves('createSubject')
  async createSubject(@Input() { caller, body, change }: Call<'createSubject'>): Reply<'createSubject'> {
    return this.subjects.view(caller, await change(() => this.subjects.create(caller, body)));
  }

  @Serves('updateSubject')
  async updateSubject(@Input() { caller, params, body, change }: Call<'updateSubject'>): Reply<'updateSubject'> {
    return this.subjects.view(caller, await change(() => this.subjects.update(caller, params.id, body)));
  }

  @Serves('listExpenseTypes')
  async listExpenseTypes(@Input() { caller, query }: Call<'listExpenseTypes'>): Reply<'listExpenseTypes'> {
    return pageOfAll(await this.types.list(caller, query.ownerId), query);
  }

  @Serves('createExpenseType')
  async createExpenseType(@Input() { caller, body, change }: Call<'createExpenseType'>): Reply<'createExpenseType'> {
    return this.types.view(caller, await change(() => this.types.create(caller, body)));
  }

  @Serves('updateExpenseType')
  async updateExpenseType(
    @Input() { caller, params, body, change }: Call<'updateExpenseType'>,
  ): Reply<'updateExpenseType'> {
    return this.types.view(caller, await change(() => this.types.update(caller, params.id, body)));
  }

  @Serves('orderExpenseTypes')
  async orderExpenseTypes(@Input() { caller, body, change }: Call<'orderExpenseTypes'>): Reply<'orderExpenseTypes'> {
    await change(() => this.types.putFirst(caller, body.ids));
  }

  @Serves('getPairActivity')
  getPairActivity(@Input() { caller, params, query }: Call<'getPairActivity'>): Reply<'getPairActivity'> {
    return this.activities.of(caller, params.id, query.swapWith);
  }
}
