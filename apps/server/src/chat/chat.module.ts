import { Module } from '@nestjs/common';
import { DocumentsModule } from '../documents/documents.module';
import { FilesModule } from '../files/files.module';
import { MembersModule } from '../members/members.module';
import { ChatController } from './chat.controller';
import { ConfidentialCopies } from './confidential-copies';
import { MessageSender } from './message-sender';
import { MessageReader } from './message-reader';

@Module({
  imports: [DocumentsModule, FilesModule, MembersModule],
  controllers: [ChatController],
  providers: [ConfidentialCopies, MessageSender, MessageReader],
})
export class ChatModule {}
