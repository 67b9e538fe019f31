import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module';
import { DocumentsModule } from '../documents/documents.module';
import { MembersModule } from '../members/members.module';
import { LiveService } from './live.service';
import { NotificationsController } from './notifications.controller';
import { NotificationsService } from './notifications.service';
import { Notifier } from './notifier';
import { Outreach } from './outreach';
import { PreferencesController } from './preferences.controller';
import { PreferencesService } from './preferences.service';
import { Reminders } from './reminders';
import { StreamController } from './stream.controller';
import { Streams } from './streams';

@Module({
  imports: [AccountsModule, DocumentsModule, MembersModule],
  controllers: [NotificationsController, PreferencesController, StreamController],
  providers: [LiveService, NotificationsService, Notifier, Outreach, PreferencesService, Reminders, Streams],
})
export class NotificationsModule {}
