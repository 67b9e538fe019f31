import { Module } from '@nestjs/common';
import { BudgetsModule } from '../budgets/budgets.module';
import { DocumentsModule } from '../documents/documents.module';
import { FilesModule } from '../files/files.module';
import { FlightsModule } from '../flights/flights.module';
import { ProjectsModule } from '../projects/projects.module';
import { RatesModule } from '../rates/rates.module';
import { SharesModule } from '../shares/shares.module';
import { TravelRequestsController } from './travel-requests.controller';
import { TravelRequestsService } from './travel-requests.service';
import { TripLegs } from './trip-legs';
import { TripLinks } from './trip-links';
import { TripShares } from './trip-shares';

@Module({
  imports: [ProjectsModule, FilesModule, RatesModule, DocumentsModule, BudgetsModule, SharesModule, FlightsModule],
  controllers: [TravelRequestsController],
  providers: [TravelRequestsService, TripLegs, TripLinks, TripShares],
  exports: [TravelRequestsService, TripLinks, TripShares],
})
export class TravelRequestsModule {}
