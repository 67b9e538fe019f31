import { Controller } from '@nestjs/common';
import { Input, Serves, type Call, type Reply } from '../platform/http/call';
import { pageOfAll } from '../platform/http/paging';
import { DepartmentsService } from './departments.service';

@Controller()
export class DepartmentsController {
  constructor(private readonly departments: DepartmentsService) {}

  @Serves('listDepartments')
  async list(@Input() { caller, query }: Call<'listDepartments'>): Reply<'listDepartments'> {
    return pageOfAll(await this.departments.list(caller), query);
  }

  @Serves('createDepartment')
  async create(@Input() { caller, body, change }: Call<'createDepartment'>): Reply<'createDepartment'> {
    return this.departments.view(caller, await change(() => this.departments.create(caller, body)));
  }

  @Serves('updateDepartment')
  async update(@Input() { caller, params, body, change }: Call<'updateDepartment'>): Reply<'updateDepartment'> {
    return this.departments.view(caller, await change(() => this.departments.update(caller, params.id, body)));
  }
}
