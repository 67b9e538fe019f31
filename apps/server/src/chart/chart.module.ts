import { Module } from '@nestjs/common';
import { CompaniesModule } from '../companies/companies.module';
import { MembersModule } from '../members/members.module';
import { ChartImport } from './chart-import';
import { ChartStore } from './chart-store';
import { ChartController } from './chart.controller';
import { Charts } from './charts';
import { ExpenseTypesService } from './expense-types.service';
import { PackInstaller } from './pack-installer';
import { PairActivities } from './pair-activities';
import { SubjectsService } from './subjects.service';

@Module({
  imports: [CompaniesModule, MembersModule],
  controllers: [ChartController],
  providers: [ChartImport, Charts, ChartStore, ExpenseTypesService, PackInstaller, PairActivities, SubjectsService],
  exports: [Charts, ChartStore, ExpenseTypesService, PackInstaller],
})
export class ChartModule {}
