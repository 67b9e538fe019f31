import { Module } from '@nestjs/common';
import { BankAccountsModule } from '../bank-accounts/bank-accounts.module';
import { DocumentLists } from './document-lists';
import { DocumentViews } from './document-views';
import { DocumentsController } from './documents.controller';
import { DocumentsService } from './documents.service';
import { DraftsService } from './drafts.service';
import { PayeeAccounts } from './payee-accounts';

@Module({
  imports: [BankAccountsModule],
  controllers: [DocumentsController],
  providers: [DocumentLists, DocumentViews, DocumentsService, DraftsService, PayeeAccounts],
  exports: [DocumentLists, DocumentViews, DocumentsService, DraftsService, PayeeAccounts],
})
export class DocumentsModule {}
