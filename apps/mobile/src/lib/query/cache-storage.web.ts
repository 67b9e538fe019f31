import { createStore, del, get, set } from 'idb-keyval';

const cache = createStore('defray-cache', 'queries');

export const cacheStorage = {
  getItem: (key: string) => get<string>(key, cache),
  setItem: (key: string, value: string) => set(key, value, cache),
  removeItem: (key: string) => del(key, cache),
};
