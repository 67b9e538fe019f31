import { Module } from '@nestjs/common';
import { ClaimsModule } from '../claims/claims.module';
import { DocumentsModule } from '../documents/documents.module';
import { FlowsModule } from '../flows/flows.module';
import { MembersModule } from '../members/members.module';
import { PaymentsModule } from '../payments/payments.module';
import { TravelRequestsModule } from '../travel-requests/travel-requests.module';
import { KindHandlers } from './kind-handlers';
import { Moves } from './moves';
import { WorkflowController } from './workflow.controller';
import { WorkflowService } from './workflow.service';

@Module({
  imports: [MembersModule, FlowsModule, DocumentsModule, TravelRequestsModule, ClaimsModule, PaymentsModule],
  controllers: [WorkflowController],
  providers: [KindHandlers, Moves, WorkflowService],
  exports: [KindHandlers, Moves, WorkflowService],
})
export class WorkflowModule {}
