import { Module } from '@nestjs/common';
import { NotificationsController } from './notifications.controller';
import { NotificationsService } from './notifications.service';
import { PreferencesController } from './preferences.controller';
import { PreferencesService } from './preferences.service';

@Module({
  controllers: [NotificationsController, PreferencesController],
  providers: [NotificationsService, PreferencesService],
})
export class NotificationsModule {}
