import { Controller } from '@nestjs/common';
import { Input, Serves, type Call, type Reply } from '../platform/http/call';
import { pageOfAll } from '../platform/http/paging';
import { BankAccountsService } from './bank-accounts.service';

@Controller()
export class BankAccountsController {
  constructor(private readonly accounts: BankAccountsService) {}

  @Serves('listBankAccounts')
  async list(@Input() { caller, query }: Call<'listBankAccounts'>): Reply<'listBankAccounts'> {
    return pageOfAll(await this.accounts.list(caller, query.userId), query);
  }

  @Serves('addBankAccount')
  async add(@Input() { caller, body, change }: Call<'addBankAccount'>): Reply<'addBankAccount'> {
    return this.accounts.view(caller, await change(() => this.accounts.add(caller, body)));
  }

  @Serves('updateBankAccount')
  async update(@Input() { caller, params, body, change }: Call<'updateBankAccount'>): Reply<'updateBankAccount'> {
    return this.accounts.view(caller, await change(() => this.accounts.update(caller, params.id, body)));
  }

  @Serves('removeBankAccount')
  async remove(@Input() { caller, params, change }: Call<'removeBankAccount'>): Reply<'removeBankAccount'> {
    await change(() => this.accounts.remove(caller, params.id));
  }
}
