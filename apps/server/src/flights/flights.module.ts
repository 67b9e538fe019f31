import { Module } from '@nestjs/common';
import { CompaniesModule } from '../companies/companies.module';
import { RatesModule } from '../rates/rates.module';
import { FarePolicies } from './fare-policies';
import { FareSources } from './fare-sources';
import { FlightsController } from './flights.controller';
import { FlightsService } from './flights.service';
import { FareImport } from './sheet/fare-import';
import { FareSheet } from './sheet/fare-sheet';
import { SourceAnswers } from './sources/source-answers';

@Module({
  imports: [CompaniesModule, RatesModule],
  controllers: [FlightsController],
  providers: [FareImport, FarePolicies, FareSheet, FareSources, FlightsService, SourceAnswers],
  exports: [FarePolicies, FlightsService],
})
export class FlightsModule {}
