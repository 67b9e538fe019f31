import { Controller } from '@nestjs/common';
import { Input, Serves, type Call, type Reply } from '../platform/http/call';
import { pageOfAll } from '../platform/http/paging';
import { CompaniesService } from './companies.service';

@Controller()
export class CompaniesController {
  constructor(private readonly companies: CompaniesService) {}

  @Serves('listCompanies')
  async list(@Input() { caller, query }: Call<'listCompanies'>): Reply<'listCompanies'> {
    return pageOfAll(await this.companies.listFor(caller.userId), query);
  }

  @Serves('updateCompany')
  async update(@Input() { caller, body, change }: Call<'updateCompany'>): Reply<'updateCompany'> {
    return this.companies.view(caller.userId, await change(() => this.companies.update(caller, body)));
  }

  @Serves('replaceInviteCode')
  async replaceInviteCode(@Input() { caller, change }: Call<'replaceInviteCode'>): Reply<'replaceInviteCode'> {
    return this.companies.view(caller.userId, await change(() => this.companies.replaceInviteCode(caller)));
  }
}
