import { Module } from '@nestjs/common';
import { CompaniesModule } from '../companies/companies.module';
import { ChartController } from './chart.controller';
import { Charts } from './charts';
import { ExpenseTypesService } from './expense-types.service';
import { PackInstaller } from './pack-installer';
import { SubjectsService } from './subjects.service';

@Module({
  imports: [CompaniesModule],
  controllers: [ChartController],
  providers: [Charts, ExpenseTypesService, PackInstaller, SubjectsService],
  exports: [Charts, PackInstaller],
})
export class ChartModule {}
