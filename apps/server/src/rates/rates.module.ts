import { Module } from '@nestjs/common';
import { CompaniesModule } from '../companies/companies.module';
import { MembersModule } from '../members/members.module';
import { MissingRates } from './missing-rates';
import { RateFeed } from './rate-feed';
import { RateImport } from './rate-import';
import { RatesController } from './rates.controller';
import { RatesService } from './rates.service';

@Module({
  imports: [CompaniesModule, MembersModule],
  controllers: [RatesController],
  providers: [MissingRates, RateFeed, RateImport, RatesService],
  exports: [MissingRates, RatesService],
})
export class RatesModule {}
