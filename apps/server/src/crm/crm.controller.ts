import { Controller } from '@nestjs/common';
import { Input, Serves, type Call, type Reply } from '../platform/http/call';
import { pageOfAll } from '../platform/http/paging';
import { CrmService } from './crm.service';
import { Parties } from './parties';

@Controller()
export class CrmController {
  constructor(
    private readonly crm: CrmService,
    private readonly parties: Parties,
  ) {}

  @Serves('getCrm')
  view(@Input() { caller }: Call<'getCrm'>): Reply<'getCrm'> {
    return this.crm.view(caller);
  }

  @Serves('saveCrmLink')
  async save(@Input() { caller, body, change }: Call<'saveCrmLink'>): Reply<'saveCrmLink'> {
    await change(() => this.crm.save(caller, body));
    return this.crm.syncNow(caller);
  }

  @Serves('removeCrmLink')
  async remove(@Input() { caller, change }: Call<'removeCrmLink'>): Reply<'removeCrmLink'> {
    await change(() => this.crm.remove(caller));
  }

  @Serves('removeImportedDeals')
  async removeImported(@Input() { caller, change }: Call<'removeImportedDeals'>): Reply<'removeImportedDeals'> {
    await change(() => this.crm.removeImported(caller));
  }

  @Serves('testCrmLink')
  test(@Input() { caller, body }: Call<'testCrmLink'>): Reply<'testCrmLink'> {
    return this.crm.test(caller, body);
  }

  @Serves('syncCrm')
  sync(@Input() { caller }: Call<'syncCrm'>): Reply<'syncCrm'> {
    return this.crm.syncNow(caller);
  }

  @Serves('listCrmAccounts')
  async accounts(@Input() { caller, query }: Call<'listCrmAccounts'>): Reply<'listCrmAccounts'> {
    return pageOfAll(await this.parties.list(caller.companyId, 'account'), query);
  }

  @Serves('listCrmOwners')
  async owners(@Input() { caller, query }: Call<'listCrmOwners'>): Reply<'listCrmOwners'> {
    return pageOfAll(await this.parties.list(caller.companyId, 'owner'), query);
  }

  @Serves('matchCrmOwner')
  async match(@Input() { caller, body, change }: Call<'matchCrmOwner'>): Reply<'matchCrmOwner'> {
    await change(() => this.parties.match(caller, body));
  }
}
