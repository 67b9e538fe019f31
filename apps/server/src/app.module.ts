import { Module } from '@nestjs/common';
import { AccountsModule } from './accounts/accounts.module';
import { AdministrationModule } from './administration/administration.module';
import { AuditModule } from './audit/audit.module';
import { AdvancesModule } from './advances/advances.module';
import { DailyBackups } from './backup/automatic-backups';
import { BankAccountsModule } from './bank-accounts/bank-accounts.module';
import { BudgetsModule } from './budgets/budgets.module';
import { CashierModule } from './cashier/cashier.module';
import { ChartModule } from './chart/chart.module';
import { ChatModule } from './chat/chat.module';
import { ClaimsModule } from './claims/claims.module';
import { CompaniesModule } from './companies/companies.module';
import { CrmModule } from './crm/crm.module';
import { DelegationsModule } from './delegations/delegations.module';
import { DepartmentsModule } from './departments/departments.module';
import { DirectPaymentsModule } from './direct-payments/direct-payments.module';
import { DocumentsModule } from './documents/documents.module';
import { FilesModule } from './files/files.module';
import { FlightsModule } from './flights/flights.module';
import { FlowsModule } from './flows/flows.module';
import { HomeModule } from './home/home.module';
import { JournalModule } from './journal/journal.module';
import { LedgerModule } from './ledger/ledger.module';
import { LinesModule } from './lines/lines.module';
import { MembersModule } from './members/members.module';
import { NotificationsModule } from './notifications/notifications.module';
import { PayRunsModule } from './pay-runs/pay-runs.module';
import { PaymentsModule } from './payments/payments.module';
import { PolicyModule } from './policy/policy.module';
import { ProfileModule } from './profile/profile.module';
import { ProjectsModule } from './projects/projects.module';
import { RatesModule } from './rates/rates.module';
import { ReportsModule } from './reports/reports.module';
import { ReviewModule } from './review/review.module';
import { SharesModule } from './shares/shares.module';
import { StandInsModule } from './stand-ins/stand-ins.module';
import { StandardsModule } from './standards/standards.module';
import { TravelRequestsModule } from './travel-requests/travel-requests.module';
import { WorkflowModule } from './workflow/workflow.module';

@Module({
  imports: [
    DailyBackups,
    AccountsModule,
    CompaniesModule,
    MembersModule,
    DepartmentsModule,
    ProjectsModule,
    DelegationsModule,
    BankAccountsModule,
    FilesModule,
    ChartModule,
    StandardsModule,
    PolicyModule,
    RatesModule,
    FlowsModule,
    DocumentsModule,
    LedgerModule,
    SharesModule,
    FlightsModule,
    LinesModule,
    ChatModule,
    BudgetsModule,
    TravelRequestsModule,
    AdvancesModule,
    ClaimsModule,
    PaymentsModule,
    DirectPaymentsModule,
    WorkflowModule,
    PayRunsModule,
    CashierModule,
    ReviewModule,
    StandInsModule,
    JournalModule,
    AdministrationModule,
    ProfileModule,
    AuditModule,
    HomeModule,
    ReportsModule,
    CrmModule,
    NotificationsModule,
  ],
})
export class AppModule {}
