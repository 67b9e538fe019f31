import { api } from '@defray/core';
import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { serverAddress } from './server-address';

let watching = false;

/** Online means that our own server answers, which an office network can do without the internet. */
export function watchConnection(): (() => void) | undefined {
  if (!serverAddress()) return undefined;
  NetInfo.configure({
    reachabilityUrl: serverAddress() + api.getHealth.path,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  });
  const stop = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    const online = isConnected === false ? false : isInternetReachable;
    if (typeof online === 'boolean') onlineManager.setOnline(online);
  });
  watching = true;
  return () => {
    watching = false;
    stop();
  };
}

/** A call that contradicts the last probe brings the next one forward. */
export function noteReachability(reached: boolean) {
  if (watching && reached !== onlineManager.isOnline()) void NetInfo.refresh();
}

export const useOnline = () => useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
