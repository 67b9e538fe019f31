import { createMMKV } from 'react-native-mmkv';

// A file of its own, so that rewriting the cache never touches the one that holds unsent work.
const cache = createMMKV({ id: 'defray-cache' });

export const cacheStorage = {
  getItem: (key: string) => cache.getString(key),
  setItem: (key: string, value: string) => cache.set(key, value),
  removeItem: (key: string) => void cache.remove(key),
};
