import { Module } from '@nestjs/common';
import { CompaniesModule } from '../companies/companies.module';
import { MembersModule } from '../members/members.module';
import { RatesModule } from '../rates/rates.module';
import { CrmReader } from './crm-reader';
import { CrmSync } from './crm-sync';
import { CrmController } from './crm.controller';
import { CrmService } from './crm.service';
import { DealImport } from './deal-import';
import { DealStore } from './deal-store';
import { Parties } from './parties';

@Module({
  imports: [CompaniesModule, MembersModule, RatesModule],
  controllers: [CrmController],
  providers: [CrmReader, CrmService, CrmSync, DealImport, DealStore, Parties],
})
export class CrmModule {}
