import type { StoredFile } from '@defray/core';
import { Directory, File, Paths } from 'expo-file-system';

// The system may empty the cache folder, so a file that exists nowhere else yet is kept among the documents.
const unsentFile = (id: string) => new File(Paths.document, 'unsent', id);
const shownFolder = () => new Directory(Paths.cache, 'shown');

/** Under its own name, which is what another app sees when it is shared. Android refuses some signs in it. */
const shownFile = ({ id, name }: Pick<StoredFile, 'id' | 'name'>) =>
  new File(shownFolder(), id, name.replace(/[\\/:*?"<>|%#[\]^`{}]|^\./g, '_').slice(-80));

export const readPicked = (uri: string) => new File(uri).arrayBuffer();

/** The picker's copy in the app's cache, not the user's own photo. */
export function dropPicked(uri: string) {
  const picked = new File(uri);
  if (picked.exists) picked.delete();
}

/** Copies a picked file into the app's own storage, and gives its size in bytes. */
export async function keepUnsent(id: string, uri: string): Promise<number> {
  const kept = unsentFile(id);
  kept.parentDirectory.create({ intermediates: true, idempotent: true });
  await new File(uri).copy(kept);
  return kept.size;
}

export async function readUnsent(id: string): Promise<ArrayBuffer | undefined> {
  const kept = unsentFile(id);
  return kept.exists ? kept.arrayBuffer() : undefined;
}

export async function dropUnsent(id: string) {
  const kept = unsentFile(id);
  if (kept.exists) kept.delete();
}

/** An address on the device from which a file can be shown or shared. */
export async function uriToShow(file: Pick<StoredFile, 'id' | 'name' | 'mimeType'>, load: () => Promise<ArrayBuffer>) {
  const shown = shownFile(file);
  if (!shown.exists) {
    const bytes = new Uint8Array(await load());
    shown.create({ intermediates: true, overwrite: true });
    shown.write(bytes);
  }
  return shown.uri;
}

export function forgetShownFiles() {
  const folder = shownFolder();
  if (folder.exists) folder.delete();
}
