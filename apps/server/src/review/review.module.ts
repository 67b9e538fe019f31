import { Module } from '@nestjs/common';
import { ChartModule } from '../chart/chart.module';
import { ClaimsModule } from '../claims/claims.module';
import { DepartmentsModule } from '../departments/departments.module';
import { DocumentsModule } from '../documents/documents.module';
import { FilesModule } from '../files/files.module';
import { LedgerModule } from '../ledger/ledger.module';
import { LinesModule } from '../lines/lines.module';
import { PaymentsModule } from '../payments/payments.module';
import { ProjectsModule } from '../projects/projects.module';
import { WorkflowModule } from '../workflow/workflow.module';
import { Reallocator } from './reallocate';
import { ReviewController } from './review.controller';
import { ReviewService } from './review.service';
import { LineAmendmentsController } from './line-amendments.controller';
import { LineAmendments } from './line-amendments';

@Module({
  imports: [
    DepartmentsModule,
    ProjectsModule,
    FilesModule,
    ChartModule,
    DocumentsModule,
    LedgerModule,
    LinesModule,
    ClaimsModule,
    PaymentsModule,
    WorkflowModule,
  ],
  controllers: [ReviewController, LineAmendmentsController],
  providers: [Reallocator, ReviewService, LineAmendments],
})
export class ReviewModule {}
