import type { PushMessage } from '@defray/core';
import { attempt, noop } from 'es-toolkit';
import type { tray as phoneTray } from './tray';

const shown = new Map<string, Notification>();
const handlers = new Set<(message: PushMessage) => void>();

/** expo-notifications shows nothing in a browser, so this uses the browser's own. */
export const tray: typeof phoneTray = {
  prepare: noop,

  show(message) {
    const { tag, title, body } = message;
    // A phone's browser has no such constructor, or one that throws.
    const [, notification] = attempt(
      () => Notification.permission === 'granted' && new Notification(title, { body, tag }),
    );
    if (!notification) return;
    shown.set(tag, notification);
    notification.onclick = () => {
      window.focus();
      tray.dismiss(tag);
      for (const handler of handlers) handler(message);
    };
  },

  dismiss(tag) {
    shown.get(tag)?.close();
    shown.delete(tag);
  },

  dismissAll: () => [...shown.keys()].forEach(tray.dismiss),

  onOpen(handler) {
    handlers.add(handler);
    return () => void handlers.delete(handler);
  },
};
