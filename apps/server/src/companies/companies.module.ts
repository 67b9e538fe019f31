import { Module } from '@nestjs/common';
import { CompaniesController } from './companies.controller';
import { CompaniesService } from './companies.service';
import { Revisions } from './revisions';

@Module({
  controllers: [CompaniesController],
  providers: [CompaniesService, Revisions],
  exports: [CompaniesService, Revisions],
})
export class CompaniesModule {}
