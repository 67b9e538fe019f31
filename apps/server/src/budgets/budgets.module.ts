import { Module } from '@nestjs/common';
import { DepartmentsModule } from '../departments/departments.module';
import { MembersModule } from '../members/members.module';
import { ProjectsModule } from '../projects/projects.module';
import { SharesModule } from '../shares/shares.module';
import { BudgetChecks } from './budget-checks';
import { BudgetUsage } from './budget-usage';
import { BudgetsController } from './budgets.controller';
import { OpeningImport } from './opening-import';

@Module({
  imports: [MembersModule, DepartmentsModule, ProjectsModule, SharesModule],
  controllers: [BudgetsController],
  providers: [BudgetChecks, BudgetUsage, OpeningImport],
  exports: [BudgetChecks, BudgetUsage],
})
export class BudgetsModule {}
