import type { PushMessage } from '@defray/core';
import * as Notifications from 'expo-notifications';

const channelId = 'documents';

export const tray = {
  prepare(name: string) {
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    // Android asks for the permission only once a channel exists. iOS ignores this.
    void Notifications.setNotificationChannelAsync(channelId, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
    });
  },

  show(message: PushMessage) {
    const { tag: identifier, title, body } = message;
    // It is refused while the user has not allowed notifications.
    Notifications.scheduleNotificationAsync({
      identifier,
      content: { title, body, data: message },
      trigger: { channelId },
    }).catch(() => undefined);
  },

  dismiss: (tag: string): void => void Notifications.dismissNotificationAsync(tag),

  dismissAll: (): void => void Notifications.dismissAllNotificationsAsync(),

  onOpen(handler: (message: PushMessage) => void): () => void {
    function open(response: Notifications.NotificationResponse | null) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      handler(response.notification.request.content.data as PushMessage);
    }
    open(Notifications.getLastNotificationResponse());
    const listener = Notifications.addNotificationResponseReceivedListener(open);
    return () => listener.remove();
  },
};
