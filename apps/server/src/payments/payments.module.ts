import { Module } from '@nestjs/common';
import { ChartModule } from '../chart/chart.module';
import { LedgerModule } from '../ledger/ledger.module';
import { PaymentsService } from './payments.service';

@Module({
  imports: [ChartModule, LedgerModule],
  providers: [PaymentsService],
  exports: [PaymentsService],
})
export class PaymentsModule {}
