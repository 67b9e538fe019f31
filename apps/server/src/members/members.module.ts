import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { AccountsModule } from '../accounts/accounts.module';
import { CompaniesModule } from '../companies/companies.module';
import { AccessGuard } from './access.guard';
import { Directories } from './directories';
import { MembersController } from './members.controller';
import { MembersService } from './members.service';

@Module({
  imports: [AccountsModule, CompaniesModule],
  controllers: [MembersController],
  providers: [{ provide: APP_GUARD, useClass: AccessGuard }, Directories, MembersService],
  exports: [Directories, MembersService],
})
export class MembersModule {}
