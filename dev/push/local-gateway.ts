import type { PushGateway, PushHost } from '../../apps/mobile/src/features/notifications/push-gateway';
import { tray } from './tray';

/** Shows the server's events as notifications of the device. It uses no vendor, so it works only while the app runs. */
export default function createLocalGateway(host: PushHost): PushGateway {
  return {
    register(userId) {
      tray.prepare(host.channelName());
      let storing: Promise<unknown> | undefined;
      const stop = host.onEvent((event) => {
        if (event.type === 'ready')
          storing ??= host.storeToken(userId, `local:${host.deviceId}`).catch(() => (storing = undefined));
        if (event.type === 'push' && !host.isInView(event)) tray.show(event);
        if (event.type === 'cleared') tray.dismiss(event.tag);
      });
      return () => {
        stop();
        tray.dismissAll();
      };
    },
    onMessage: tray.onOpen,
  };
}
