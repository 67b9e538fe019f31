import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module';
import { ChartModule } from '../chart/chart.module';
import { CompaniesModule } from '../companies/companies.module';
import { DelegationsModule } from '../delegations/delegations.module';
import { DepartmentsModule } from '../departments/departments.module';
import { DocumentsModule } from '../documents/documents.module';
import { FilesModule } from '../files/files.module';
import { FlowsModule } from '../flows/flows.module';
import { InvitationsModule } from '../invitations/invitations.module';
import { LinesModule } from '../lines/lines.module';
import { MembersModule } from '../members/members.module';
import { RatesModule } from '../rates/rates.module';
import { StandInsModule } from '../stand-ins/stand-ins.module';
import { StandardsModule } from '../standards/standards.module';
import { WorkflowModule } from '../workflow/workflow.module';
import { AdministrationController } from './administration.controller';
import { AdministrationService } from './administration.service';
import { Admission } from './admission';
import { AdmissionController } from './admission.controller';
import { CompanyExport } from './company-export';
import { CurrencyChange } from './currency-change';
import { Departures } from './departures';
import { Overviews } from './overviews';
import { StaffImport } from './staff-import';
import { Staffing } from './staffing';
import { StaffingController } from './staffing.controller';

@Module({
  imports: [
    AccountsModule,
    ChartModule,
    CompaniesModule,
    DelegationsModule,
    DepartmentsModule,
    DocumentsModule,
    FilesModule,
    FlowsModule,
    InvitationsModule,
    LinesModule,
    MembersModule,
    RatesModule,
    StandardsModule,
    StandInsModule,
    WorkflowModule,
  ],
  controllers: [AdministrationController, AdmissionController, StaffingController],
  providers: [
    AdministrationService,
    Admission,
    CompanyExport,
    CurrencyChange,
    Departures,
    Overviews,
    StaffImport,
    Staffing,
  ],
  exports: [Departures],
})
export class AdministrationModule {}
