import { Module } from '@nestjs/common';
import { DocumentsModule } from '../documents/documents.module';
import { FilesModule } from '../files/files.module';
import { FlightsModule } from '../flights/flights.module';
import { ProjectsModule } from '../projects/projects.module';
import { RatesModule } from '../rates/rates.module';
import { TravelRequestsController } from './travel-requests.controller';
import { TravelRequestsService } from './travel-requests.service';
import { TripLegs } from './trip-legs';
import { TripLinks } from './trip-links';

@Module({
  imports: [ProjectsModule, FilesModule, RatesModule, DocumentsModule, FlightsModule],
  controllers: [TravelRequestsController],
  providers: [TravelRequestsService, TripLegs, TripLinks],
  exports: [TravelRequestsService, TripLinks],
})
export class TravelRequestsModule {}
