import { Controller } from '@nestjs/common';
import { Input, Serves, type Call, type Reply } from '../platform/http/call';
import { pageOfAll } from '../platform/http/paging';
import { GradesService } from './grades.service';

@Controller()
export class GradesController {
  constructor(private readonly grades: GradesService) {}

  @Serves('listGrades')
  async list(@Input() { caller, query }: Call<'listGrades'>): Reply<'listGrades'> {
    return pageOfAll(await this.grades.list(caller), query);
  }

  @Serves('createGrade')
  async create(@Input() { caller, body, change }: Call<'createGrade'>): Reply<'createGrade'> {
    return this.grades.view(caller, await change(() => this.grades.save(caller, null, body)));
  }

  @Serves('updateGrade')
  async update(@Input() { caller, params, body, change }: Call<'updateGrade'>): Reply<'updateGrade'> {
    return this.grades.view(caller, await change(() => this.grades.save(caller, params.id, body)));
  }

  @Serves('deleteGrade')
  async remove(@Input() { caller, params, change }: Call<'deleteGrade'>) {
    await change(() => this.grades.remove(caller, params.id));
  }
}
