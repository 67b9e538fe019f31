import { Module } from '@nestjs/common';
import { ChartModule } from '../chart/chart.module';
import { CompaniesModule } from '../companies/companies.module';
import { LedgerModule } from '../ledger/ledger.module';
import { AccrualsService } from './accruals.service';
import { BatchesService } from './batches.service';
import { JournalController } from './journal.controller';
import { JournalService } from './journal.service';

@Module({
  imports: [CompaniesModule, ChartModule, LedgerModule],
  controllers: [JournalController],
  providers: [AccrualsService, BatchesService, JournalService],
})
export class JournalModule {}
