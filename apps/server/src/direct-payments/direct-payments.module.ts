import { Module } from '@nestjs/common';
import { BudgetsModule } from '../budgets/budgets.module';
import { ChartModule } from '../chart/chart.module';
import { DocumentsModule } from '../documents/documents.module';
import { FilesModule } from '../files/files.module';
import { LedgerModule } from '../ledger/ledger.module';
import { MembersModule } from '../members/members.module';
import { PaymentsModule } from '../payments/payments.module';
import { ProjectsModule } from '../projects/projects.module';
import { SharesModule } from '../shares/shares.module';
import { TravelRequestsModule } from '../travel-requests/travel-requests.module';
import { DirectPaymentLists } from './direct-payment-lists';
import { DirectPaymentsController } from './direct-payments.controller';
import { DirectPaymentsService } from './direct-payments.service';

@Module({
  imports: [
    MembersModule,
    ProjectsModule,
    FilesModule,
    ChartModule,
    DocumentsModule,
    LedgerModule,
    SharesModule,
    BudgetsModule,
    TravelRequestsModule,
    PaymentsModule,
  ],
  controllers: [DirectPaymentsController],
  providers: [DirectPaymentLists, DirectPaymentsService],
})
export class DirectPaymentsModule {}
