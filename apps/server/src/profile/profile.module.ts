import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module';
import { AdministrationModule } from '../administration/administration.module';
import { BankAccountsModule } from '../bank-accounts/bank-accounts.module';
import { CompaniesModule } from '../companies/companies.module';
import { MembersModule } from '../members/members.module';
import { ProfileController } from './profile.controller';
import { ProfileService } from './profile.service';

@Module({
  imports: [AccountsModule, CompaniesModule, MembersModule, BankAccountsModule, AdministrationModule],
  controllers: [ProfileController],
  providers: [ProfileService],
})
export class ProfileModule {}
