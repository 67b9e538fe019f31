import { Module } from '@nestjs/common';
import { DocumentsModule } from '../documents/documents.module';
import { FilesModule } from '../files/files.module';
import { ChatController } from './chat.controller';
import { ConfidentialCopies } from './confidential-copies';
import { PostingService } from './posting.service';
import { ReadingService } from './reading.service';

@Module({
  imports: [DocumentsModule, FilesModule],
  controllers: [ChatController],
  providers: [ConfidentialCopies, PostingService, ReadingService],
})
export class ChatModule {}
