import type { StoredFile } from '@defray/core';

export async function shareUri(uri: string, { name }: Pick<StoredFile, 'name' | 'mimeType'>) {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}
