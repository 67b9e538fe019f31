import { getRandomValues } from 'expo-crypto';

/** A random UUID. Browsers withhold `randomUUID` from a page served over plain HTTP, but not random bytes. */
export function newId(): string {
  const random = getRandomValues(new Uint8Array(36));
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (place, index: number) => {
    const byte = random[index] ?? 0;
    return (place === 'x' ? byte % 16 : 8 + (byte % 4)).toString(16);
  });
}
