import { Platform } from 'react-native';
import { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { deviceStorage } from '../storage';

/** A phone must be told where its company's server is. A web page came from it. */
export const ASKS_FOR_SERVER = Platform.OS !== 'web';

const presetAddress = () => process.env.EXPO_PUBLIC_API_URL || (ASKS_FOR_SERVER ? '' : window.location.origin);

export const useServer = create<{ chosen: string | null }>()(
  persist((): { chosen: string | null } => ({ chosen: null }), {
    name: 'server',
    version: 1,
    storage: deviceStorage(),
  }),
);

/** Empty on a phone that has not been given one. */
export const serverAddress = () => useServer.getState().chosen ?? presetAddress();

export const useServerAddress = () => useServer(({ chosen }) => chosen ?? presetAddress());

export const setServerAddress = (chosen: string) => useServer.setState({ chosen });

/** Takes a bare host name, or the web app's address as it is copied from a browser. */
export function readServerAddress(typed: string): string | undefined {
  const text = typed.normalize('NFKC').trim();
  const { data } = z.url({ protocol: /^https?$/ }).safeParse(text.includes('://') ? text : `https://${text}`);
  return data && new URL(data).origin;
}
