import { Module } from '@nestjs/common';
import { BudgetsModule } from '../budgets/budgets.module';
import { Archive } from './archive';
import { BudgetReport } from './budget-report';
import { PaidShares } from './paid-shares';
import { ReportFiles } from './report-files';
import { ReportNames } from './report-names';
import { ReportsController } from './reports.controller';
import { ReportsService } from './reports.service';
import { ShareLines } from './share-lines';
import { ShareSums } from './share-sums';
import { SpendingReport } from './spending-report';
import { TravelReport } from './travel-report';

@Module({
  imports: [BudgetsModule],
  controllers: [ReportsController],
  providers: [
    ReportsService,
    SpendingReport,
    BudgetReport,
    TravelReport,
    ShareSums,
    ShareLines,
    PaidShares,
    ReportNames,
    ReportFiles,
    Archive,
  ],
  exports: [ReportsService, ReportNames, ShareLines, ShareSums],
})
export class ReportsModule {}
