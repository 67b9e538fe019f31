import { attempt } from 'es-toolkit';
import { storage } from './storage';

/** Keeps what was typed into a form and not saved, so that leaving it or a crash loses nothing. */
export function unsavedForm<Unsaved>(format: `${string}.v${number}`, ...address: string[]) {
  const key = [format, ...address].join('/');
  return {
    read: () => JSON.parse(storage.getString(key) ?? 'null') as Unsaved | null,
    // On a full device the typing goes on, and Save says what is wrong.
    keep: (unsaved: Unsaved) => void attempt(() => storage.set(key, JSON.stringify(unsaved))),
    forget: () => void storage.remove(key),
  };
}
