import { Controller } from '@nestjs/common';
import { Input, Serves, type Call, type Reply } from '../platform/http/call';
import { pageOfAll } from '../platform/http/paging';
import { DelegationsService } from './delegations.service';

@Controller()
export class DelegationsController {
  constructor(private readonly delegations: DelegationsService) {}

  @Serves('listDelegations')
  async list(@Input() { caller, query }: Call<'listDelegations'>): Reply<'listDelegations'> {
    return pageOfAll(await this.delegations.list(caller), query);
  }

  @Serves('giveDelegation')
  async give(@Input() { caller, body, change }: Call<'giveDelegation'>): Reply<'giveDelegation'> {
    return this.delegations.view(caller, await change(() => this.delegations.give(caller, body)));
  }

  @Serves('endDelegation')
  async end(@Input() { caller, params, change }: Call<'endDelegation'>): Reply<'endDelegation'> {
    await change(() => this.delegations.end(caller, params.id));
  }
}
