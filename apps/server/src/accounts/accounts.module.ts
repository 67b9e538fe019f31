import { Module } from '@nestjs/common';
import { AccountsController } from './accounts.controller';
import { AccountsService } from './accounts.service';
import { SessionsService } from './sessions.service';
import { Tokens } from './tokens';

@Module({
  controllers: [AccountsController],
  providers: [AccountsService, SessionsService, Tokens],
  exports: [Tokens],
})
export class AccountsModule {}
