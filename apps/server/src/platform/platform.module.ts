import { Module, type DynamicModule } from '@nestjs/common';
import { APP_FILTER } from '@nestjs/core';
import { Clock } from './clock';
import { Counters } from './database/counters';
import { Database } from './database/database';
import { Upkeep } from './database/upkeep';
import { Events } from './events/events';
import { Outbox } from './events/outbox';
import { BlobStore } from './files/blob-store';
import { FolderBlobStore } from './files/folder-blob-store';
import { Changes } from './http/changes';
import { ProblemFilter } from './http/problem.filter';
import { ServiceController } from './http/service.controller';
import { Jobs } from './jobs/jobs';
import { Keys } from './keys';
import { SETTINGS, type Settings } from './settings';
import { Imports } from './tables/imports';
import { ImportsController } from './tables/imports.controller';

@Module({
  controllers: [ServiceController, ImportsController],
  providers: [Upkeep, { provide: APP_FILTER, useClass: ProblemFilter }],
})
export class PlatformModule {
  static with(settings: Settings, database: Database, clock: Clock): DynamicModule {
    const providers = [
      { provide: SETTINGS, useValue: settings },
      { provide: Database, useValue: database },
      { provide: Clock, useValue: clock },
      { provide: Keys, useValue: Keys.load(settings) },
      { provide: BlobStore, useValue: new FolderBlobStore(settings.DEFRAY_DATA_DIR) },
      Changes,
      Counters,
      Events,
      Imports,
      Jobs,
      Outbox,
    ];
    return { module: PlatformModule, global: true, providers, exports: providers };
  }
}
