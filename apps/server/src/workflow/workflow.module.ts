import { Module } from '@nestjs/common';
import { AdvancesModule } from '../advances/advances.module';
import { BudgetsModule } from '../budgets/budgets.module';
import { ChartModule } from '../chart/chart.module';
import { ClaimsModule } from '../claims/claims.module';
import { DocumentsModule } from '../documents/documents.module';
import { FlowsModule } from '../flows/flows.module';
import { MembersModule } from '../members/members.module';
import { PaymentsModule } from '../payments/payments.module';
import { PolicyModule } from '../policy/policy.module';
import { TravelRequestsModule } from '../travel-requests/travel-requests.module';
import { KindHandlers } from './kind-handlers';
import { Moves } from './moves';
import { RoundChanges } from './round-changes';
import { Submissions } from './submissions';
import { WorkflowController } from './workflow.controller';
import { WorkflowService } from './workflow.service';

@Module({
  imports: [
    ChartModule,
    MembersModule,
    PolicyModule,
    FlowsModule,
    DocumentsModule,
    BudgetsModule,
    TravelRequestsModule,
    AdvancesModule,
    ClaimsModule,
    PaymentsModule,
  ],
  controllers: [WorkflowController],
  providers: [KindHandlers, Moves, RoundChanges, Submissions, WorkflowService],
  exports: [KindHandlers, Moves, WorkflowService],
})
export class WorkflowModule {}
