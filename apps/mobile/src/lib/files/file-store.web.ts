import type { StoredFile } from '@defray/core';
import { noop } from 'es-toolkit';
import { createStore, del, get, set } from 'idb-keyval';
import { isImage } from './is-image';

const unsent = createStore('defray-files', 'unsent');
const shown = new Map<string, string>();

export const readPicked = async (uri: string) => (await fetch(uri)).arrayBuffer();

export const dropPicked = (uri: string) => URL.revokeObjectURL(uri);

export async function keepUnsent(id: string, uri: string): Promise<number> {
  const bytes = await readPicked(uri);
  await set(id, bytes, unsent);
  // Otherwise a browser that runs short of space may clear it.
  navigator.storage?.persist().catch(noop);
  return bytes.byteLength;
}

export const readUnsent = (id: string) => get<ArrayBuffer>(id, unsent);

export const dropUnsent = (id: string) => del(id, unsent);

export async function uriToShow(file: Pick<StoredFile, 'id' | 'name' | 'mimeType'>, load: () => Promise<ArrayBuffer>) {
  // A blob shares the page's origin, so nothing but a plain picture keeps a type that a browser would open.
  const type = isImage(file) ? file.mimeType : 'application/octet-stream';
  const uri = shown.get(file.id) ?? URL.createObjectURL(new Blob([await load()], { type }));
  shown.set(file.id, uri);
  return uri;
}

export function forgetShownFiles() {
  for (const uri of shown.values()) URL.revokeObjectURL(uri);
  shown.clear();
}
