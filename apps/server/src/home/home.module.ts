import { Module } from '@nestjs/common';
import { DocumentsModule } from '../documents/documents.module';
import { HomeController } from './home.controller';
import { HomeService } from './home.service';

@Module({
  imports: [DocumentsModule],
  controllers: [HomeController],
  providers: [HomeService],
})
export class HomeModule {}
