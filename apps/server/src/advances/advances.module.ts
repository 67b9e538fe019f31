import { Module } from '@nestjs/common';
import { DocumentsModule } from '../documents/documents.module';
import { TravelRequestsModule } from '../travel-requests/travel-requests.module';
import { AdvancesController } from './advances.controller';
import { AdvancesService } from './advances.service';
import { Balances } from './balances';
import { Offsets } from './offsets';

@Module({
  imports: [DocumentsModule, TravelRequestsModule],
  controllers: [AdvancesController],
  providers: [AdvancesService, Balances, Offsets],
  exports: [AdvancesService, Balances, Offsets],
})
export class AdvancesModule {}
