import { Module } from '@nestjs/common';
import { LedgerService } from './ledger.service';
import { Vouchers } from './vouchers';

@Module({
  providers: [LedgerService, Vouchers],
  exports: [LedgerService, Vouchers],
})
export class LedgerModule {}
