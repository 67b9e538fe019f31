import { Module } from '@nestjs/common';
import { AccountsController } from './accounts.controller';
import { AccountsService } from './accounts.service';
import { MailedCodes } from './mailed-codes';
import { SessionsService } from './sessions.service';
import { Tokens } from './tokens';

@Module({
  controllers: [AccountsController],
  providers: [AccountsService, MailedCodes, SessionsService, Tokens],
  exports: [AccountsService, MailedCodes, SessionsService, Tokens],
})
export class AccountsModule {}
