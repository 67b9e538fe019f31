import { Module } from '@nestjs/common';
import { SharesService } from './shares.service';

@Module({
  providers: [SharesService],
  exports: [SharesService],
})
export class SharesModule {}
