import { Module } from '@nestjs/common';
import { ChartModule } from '../chart/chart.module';
import { CompaniesModule } from '../companies/companies.module';
import { DocumentsModule } from '../documents/documents.module';
import { FilesModule } from '../files/files.module';
import { ProjectsModule } from '../projects/projects.module';
import { RatesModule } from '../rates/rates.module';
import { ClaimLines } from './claim-lines';
import { LineAccess } from './line-access';
import { LineAppraisal } from './line-appraisal';
import { LineInvoices } from './line-invoices';
import { LinesController } from './lines.controller';
import { LinesService } from './lines.service';
import { Repricing } from './repricing';

@Module({
  imports: [CompaniesModule, ProjectsModule, FilesModule, ChartModule, RatesModule, DocumentsModule],
  controllers: [LinesController],
  providers: [ClaimLines, LineAccess, LineAppraisal, LineInvoices, LinesService, Repricing],
  exports: [ClaimLines, LineAppraisal, Repricing],
})
export class LinesModule {}
