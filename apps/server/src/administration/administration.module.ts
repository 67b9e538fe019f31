import { Module } from '@nestjs/common';
import { ChartModule } from '../chart/chart.module';
import { CompaniesModule } from '../companies/companies.module';
import { DepartmentsModule } from '../departments/departments.module';
import { FlowsModule } from '../flows/flows.module';
import { MembersModule } from '../members/members.module';
import { WorkflowModule } from '../workflow/workflow.module';
import { AdministrationController } from './administration.controller';
import { AdministrationService } from './administration.service';

@Module({
  imports: [CompaniesModule, MembersModule, DepartmentsModule, ChartModule, FlowsModule, WorkflowModule],
  controllers: [AdministrationController],
  providers: [AdministrationService],
})
export class AdministrationModule {}
