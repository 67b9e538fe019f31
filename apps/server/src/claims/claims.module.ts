import { Module } from '@nestjs/common';
import { AdvancesModule } from '../advances/advances.module';
import { BudgetsModule } from '../budgets/budgets.module';
import { ChartModule } from '../chart/chart.module';
import { DocumentsModule } from '../documents/documents.module';
import { LinesModule } from '../lines/lines.module';
import { ProjectsModule } from '../projects/projects.module';
import { SharesModule } from '../shares/shares.module';
import { TravelRequestsModule } from '../travel-requests/travel-requests.module';
import { ClaimsController } from './claims.controller';
import { ClaimsService } from './claims.service';

@Module({
  imports: [
    ProjectsModule,
    ChartModule,
    DocumentsModule,
    BudgetsModule,
    SharesModule,
    LinesModule,
    TravelRequestsModule,
    AdvancesModule,
  ],
  controllers: [ClaimsController],
  providers: [ClaimsService],
  exports: [ClaimsService],
})
export class ClaimsModule {}
