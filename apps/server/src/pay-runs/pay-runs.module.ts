import { Module } from '@nestjs/common';
import { AdvancesModule } from '../advances/advances.module';
import { BankAccountsModule } from '../bank-accounts/bank-accounts.module';
import { DocumentsModule } from '../documents/documents.module';
import { MembersModule } from '../members/members.module';
import { PaymentsModule } from '../payments/payments.module';
import { WorkflowModule } from '../workflow/workflow.module';
import { BankFiles } from './bank-files';
import { PayRunViews } from './pay-run-views';
import { PayRunsController } from './pay-runs.controller';
import { PayRunsService } from './pay-runs.service';

@Module({
  imports: [MembersModule, BankAccountsModule, DocumentsModule, AdvancesModule, PaymentsModule, WorkflowModule],
  controllers: [PayRunsController],
  providers: [BankFiles, PayRunViews, PayRunsService],
})
export class PayRunsModule {}
