import { Module } from '@nestjs/common';
import { AdvancesModule } from '../advances/advances.module';
import { ChartModule } from '../chart/chart.module';
import { DocumentsModule } from '../documents/documents.module';
import { LedgerModule } from '../ledger/ledger.module';
import { MembersModule } from '../members/members.module';
import { PaymentsModule } from '../payments/payments.module';
import { WorkflowModule } from '../workflow/workflow.module';
import { AdvanceImport } from './advance-import';
import { CashierController } from './cashier.controller';
import { Corrections } from './corrections';
import { Payables } from './payables';
import { PaymentHistory } from './payment-history';

@Module({
  imports: [MembersModule, ChartModule, DocumentsModule, LedgerModule, AdvancesModule, PaymentsModule, WorkflowModule],
  controllers: [CashierController],
  providers: [AdvanceImport, Corrections, Payables, PaymentHistory],
})
export class CashierModule {}
