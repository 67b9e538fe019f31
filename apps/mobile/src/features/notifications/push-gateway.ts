import type { LiveEvent, PushMessage } from '@defray/core';

/** How notifications reach this device. A build setting says which implementation `#push-gateway` is. */
export interface PushGateway {
  /** Has the user's notifications shown on this device, until the returned function is called. */
  register(userId: string): () => void;
  /** `handler` gets each message that the user opens, also the one that started the app. */
  onMessage(handler: (message: PushMessage) => void): () => void;
}

/** What the app gives to the module's default export, which makes the gateway. */
export interface PushHost {
  /** The same for as long as the app is installed. */
  deviceId: string;
  /** For the system's own settings, in the user's language. */
  channelName: () => string;
  onEvent: (handler: (event: LiveEvent) => void) => () => void;
  storeToken: (userId: string, token: string) => Promise<void>;
  /** Whether the user is looking at the screen that a message would open. */
  isInView: (message: PushMessage) => boolean;
}
