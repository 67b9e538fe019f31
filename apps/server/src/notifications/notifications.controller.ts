import { Controller } from '@nestjs/common';
import { Input, Serves, type Call, type Reply } from '../platform/http/call';
import { NotificationsService } from './notifications.service';

@Controller()
export class NotificationsController {
  constructor(private readonly notifications: NotificationsService) {}

  @Serves('listNotifications')
  list(@Input() { caller, query }: Call<'listNotifications'>): Reply<'listNotifications'> {
    return this.notifications.list(caller, query);
  }

  @Serves('readNotifications')
  async markRead(@Input() { caller, body }: Call<'readNotifications'>): Reply<'readNotifications'> {
    await this.notifications.markRead(caller, body.upToId);
  }
}
