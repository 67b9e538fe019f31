import { Module } from '@nestjs/common';
import { AdvancesModule } from '../advances/advances.module';
import { BankAccountsModule } from '../bank-accounts/bank-accounts.module';
import { ChartModule } from '../chart/chart.module';
import { CompaniesModule } from '../companies/companies.module';
import { FilesModule } from '../files/files.module';
import { LedgerModule } from '../ledger/ledger.module';
import { SharesModule } from '../shares/shares.module';
import { PayingAccounts } from './paying-accounts';
import { PayingAccountsController } from './paying-accounts.controller';
import { PaymentsService } from './payments.service';
import { Settlements } from './settlements';

@Module({
  imports: [CompaniesModule, BankAccountsModule, FilesModule, ChartModule, LedgerModule, SharesModule, AdvancesModule],
  controllers: [PayingAccountsController],
  providers: [PayingAccounts, PaymentsService, Settlements],
  exports: [PayingAccounts, PaymentsService, Settlements],
})
export class PaymentsModule {}
