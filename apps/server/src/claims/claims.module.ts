import { Module } from '@nestjs/common';
import { ChartModule } from '../chart/chart.module';
import { DocumentsModule } from '../documents/documents.module';
import { LinesModule } from '../lines/lines.module';
import { SharesModule } from '../shares/shares.module';
import { TravelRequestsModule } from '../travel-requests/travel-requests.module';
import { ClaimsController } from './claims.controller';
import { ClaimsService } from './claims.service';

@Module({
  imports: [ChartModule, DocumentsModule, SharesModule, LinesModule, TravelRequestsModule],
  controllers: [ClaimsController],
  providers: [ClaimsService],
  exports: [ClaimsService],
})
export class ClaimsModule {}
