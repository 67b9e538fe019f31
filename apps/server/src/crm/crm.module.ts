import { Module } from '@nestjs/common';
import { CompaniesModule } from '../companies/companies.module';
import { MembersModule } from '../members/members.module';
import { ProjectsModule } from '../projects/projects.module';
import { RatesModule } from '../rates/rates.module';
import { ReportsModule } from '../reports/reports.module';
import { CrmReader } from './crm-reader';
import { CrmSync } from './crm-sync';
import { CrmController } from './crm.controller';
import { CrmService } from './crm.service';
import { DealImport } from './deal-import';
import { DealStore } from './deal-store';
import { Earnings } from './earnings';
import { Parties } from './parties';
import { SalesReport } from './sales-report';

@Module({
  imports: [CompaniesModule, MembersModule, ProjectsModule, RatesModule, ReportsModule],
  controllers: [CrmController],
  providers: [CrmReader, CrmService, CrmSync, DealImport, DealStore, Earnings, Parties, SalesReport],
})
export class CrmModule {}
