import { Controller } from '@nestjs/common';
import { Input, Serves, type Call, type Reply } from '../platform/http/call';
import { pageOfAll } from '../platform/http/paging';
import { PayingAccounts } from './paying-accounts';

@Controller()
export class PayingAccountsController {
  constructor(private readonly accounts: PayingAccounts) {}

  @Serves('listPayingAccounts')
  async list(@Input() { caller, query }: Call<'listPayingAccounts'>): Reply<'listPayingAccounts'> {
    return pageOfAll(await this.accounts.list(caller), query);
  }

  @Serves('addPayingAccount')
  async add(@Input() { caller, body, change }: Call<'addPayingAccount'>): Reply<'addPayingAccount'> {
    return this.accounts.view(caller, await change(() => this.accounts.save(caller, body)));
  }

  @Serves('updatePayingAccount')
  async update(@Input() { caller, params, body, change }: Call<'updatePayingAccount'>): Reply<'updatePayingAccount'> {
    return this.accounts.view(caller, await change(() => this.accounts.save(caller, body, params.id)));
  }
}
