import { Module } from '@nestjs/common';
import { FileReadings } from './file-readings';
import { FilesController } from './files.controller';
import { FilesService } from './files.service';

@Module({
  controllers: [FilesController],
  providers: [FileReadings, FilesService],
  exports: [FileReadings, FilesService],
})
export class FilesModule {}
