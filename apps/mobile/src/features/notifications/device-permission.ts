import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import { Linking } from 'react-native';

export type Permission = 'granted' | 'denied' | 'undetermined';

export const readPermission = async (): Promise<Permission> => (await getPermissionsAsync()).status;

export const requestPermission = (): Promise<unknown> => requestPermissionsAsync();

export const openSystemSettings: (() => unknown) | undefined = () => Linking.openSettings();
