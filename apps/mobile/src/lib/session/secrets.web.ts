import { storage } from '../storage';

/** Browsers have no keychain. The server's content security policy keeps other scripts out of the page. */
export const secrets = {
  get: async (key: string) => storage.getString(key) ?? null,
  set: async (key: string, value: string) => storage.set(key, value),
  remove: async (key: string) => void storage.remove(key),
};
