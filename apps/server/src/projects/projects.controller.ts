import { Controller } from '@nestjs/common';
import { Input, Serves, type Call, type Reply } from '../platform/http/call';
import { pageOfAll } from '../platform/http/paging';
import { ProjectsService } from './projects.service';

@Controller()
export class ProjectsController {
  constructor(private readonly projects: ProjectsService) {}

  @Serves('listProjects')
  async list(@Input() { caller, query }: Call<'listProjects'>): Reply<'listProjects'> {
    return pageOfAll(await this.projects.list(caller), query);
  }

  @Serves('createProject')
  async create(@Input() { caller, body, change }: Call<'createProject'>): Reply<'createProject'> {
    return this.projects.view(caller, await change(() => this.projects.create(caller, body)));
  }

  @Serves('updateProject')
  async update(@Input() { caller, params, body, change }: Call<'updateProject'>): Reply<'updateProject'> {
    return this.projects.view(caller, await change(() => this.projects.update(caller, params.id, body)));
  }
}
