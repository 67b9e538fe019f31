import { Module } from '@nestjs/common';
import { FileReadings } from './file-readings';
import { FilesController } from './files.controller';
import { FilesService } from './files.service';
import { ReleasedFiles } from './released-files';

@Module({
  controllers: [FilesController],
  providers: [FileReadings, FilesService, ReleasedFiles],
  exports: [FileReadings, FilesService, ReleasedFiles],
})
export class FilesModule {}
