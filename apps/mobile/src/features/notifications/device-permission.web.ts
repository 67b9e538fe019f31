import type { Permission } from './device-permission';

export async function readPermission(): Promise<Permission> {
  if (!('Notification' in window)) return 'denied';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

/** A browser takes the question only straight after something that the user did. */
export const requestPermission = async (): Promise<unknown> =>
  navigator.userActivation?.isActive && Notification.requestPermission();

export const openSystemSettings = undefined;
