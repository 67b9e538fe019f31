import { refusalOfLeaving } from '@defray/core';
import { Injectable } from '@nestjs/common';
import { AccountsService, type ShownChanges } from '../accounts/accounts.service';
import { pinyinOf } from '../accounts/pinyin';
import { Departures } from '../administration/departures';
import { BankAccountsService } from '../bank-accounts/bank-accounts.service';
import { Revisions } from '../companies/revisions';
import { Directories } from '../members/directories';
import { Database } from '../platform/database/database';
import { refuse } from '../platform/refused';

/** Changes to an account that its companies see. */
@Injectable()
export class ProfileService {
  constructor(
    private readonly db: Database,
    private readonly accounts: AccountsService,
    private readonly revisions: Revisions,
    private readonly directories: Directories,
    private readonly bankAccounts: BankAccountsService,
    private readonly departures: Departures,
  ) {}

  async rename(userId: string, displayName: string): Promise<void> {
    await this.change(userId, { displayName, pinyin: await pinyinOf(displayName) });
  }

  markVerified(userId: string): Promise<void> {
    return this.change(userId, { emailVerified: true });
  }

  delete(userId: string): Promise<void> {
    return this.db.transaction(async () => {
      for (const company of await this.revisions.renewAllOf(userId)) {
        const caller = await this.directories.callerOf(userId, company);
        if (!caller.directory.isActive(userId)) continue;
        if (refusalOfLeaving(await this.departures.of(caller)))
          refuse('company_holds_account', { params: { name: company.name } });
        await this.departures.leave(caller);
      }
      await this.bankAccounts.forgetAllOf(userId);
      await this.accounts.erase(userId);
    });
  }

  private change(userId: string, changes: ShownChanges) {
    return this.db.transaction(async () => {
      await this.revisions.renewAllOf(userId);
      await this.accounts.update(userId, changes);
    });
  }
}
