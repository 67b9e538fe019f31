import { Module, type DynamicModule } from '@nestjs/common';
import { APP_FILTER } from '@nestjs/core';
import { Clock } from './clock';
import { Codes } from './codes';
import { Counters } from './database/counters';
import { Database } from './database/database';
import { Upkeep } from './database/upkeep';
import { Deliveries } from './deliveries/deliveries';
import { DeliveriesController } from './deliveries/deliveries.controller';
import { Broadcast } from './events/broadcast';
import { Events } from './events/events';
import { Outbox } from './events/outbox';
import { BlobStore } from './files/blob-store';
import { openBlobStore } from './files/open-blob-store';
import { Attempts } from './http/attempts';
import { Changes } from './http/changes';
import { ProblemFilter } from './http/problem.filter';
import { ServiceController } from './http/service.controller';
import { Jobs } from './jobs/jobs';
import { Keys, loadSecret } from './keys';
import { Mailer } from './mail/mailer';
import { SETTINGS, type Settings } from './settings';
import { SmsSender } from './sms/sms-sender';
import { Imports } from './tables/imports';
import { ImportsController } from './tables/imports.controller';

@Module({
  controllers: [ServiceController, DeliveriesController, ImportsController],
  providers: [Upkeep, { provide: APP_FILTER, useClass: ProblemFilter }],
})
export class PlatformModule {
  static with(settings: Settings, database: Database, clock: Clock): DynamicModule {
    const providers = [
      { provide: SETTINGS, useValue: settings },
      { provide: Database, useValue: database },
      { provide: Clock, useValue: clock },
      { provide: Keys, useValue: new Keys(loadSecret(settings)) },
      { provide: BlobStore, useValue: openBlobStore(settings) },
      Attempts,
      Broadcast,
      Changes,
      Codes,
      Counters,
      Deliveries,
      Events,
      Imports,
      Jobs,
      Mailer,
      Outbox,
      SmsSender,
    ];
    return { module: PlatformModule, global: true, providers, exports: providers };
  }
}
