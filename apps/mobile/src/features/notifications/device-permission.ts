import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import { Linking } from 'react-native';
import { storage } from '@/lib/storage';

export type Permission = 'granted' | 'denied' | 'undetermined';

// From Android 13 the status is "denied" even before the user was asked, so only the app knows whether they were.
const ASKED_KEY = 'notifications-asked.v1';

export async function readPermission(): Promise<Permission> {
  const { granted, canAskAgain } = await getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain && !storage.getBoolean(ASKED_KEY) ? 'undetermined' : 'denied';
}

export function requestPermission(): Promise<unknown> {
  storage.set(ASKED_KEY, true);
  return requestPermissionsAsync();
}

export const openSystemSettings: (() => unknown) | undefined = () => Linking.openSettings();
