import { createMMKV } from 'react-native-mmkv';
import { createJSONStorage } from 'zustand/middleware';

/** Small values that outlive a restart. On the web this is localStorage, which holds about 5 MB. */
export const storage = createMMKV({ id: 'defray' });

/** For zustand's `persist`: `{ name, version, storage: deviceStorage() }`. A store is whole on its first render. */
export const deviceStorage = <State>() =>
  createJSONStorage<State>(() => ({
    getItem: (key) => storage.getString(key) ?? null,
    setItem: (key, value) => storage.set(key, value),
    removeItem: (key) => storage.remove(key),
  }));
