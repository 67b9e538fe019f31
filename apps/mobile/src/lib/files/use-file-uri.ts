import type { StoredFile } from '@defray/core';
import { useQuery } from '@tanstack/react-query';
import { client } from '../api';
import { newId } from '../ids';
import { useCompany } from '../session';
import { readUnsent, uriToShow } from './file-store';
import { isImage } from './is-image';
import { shareUri } from './share';

export const uriOfFile = (file: StoredFile) =>
  uriToShow(
    file,
    async () =>
      (await readUnsent(file.id)) ?? ((await client.downloadFile({ params: { id: file.id } })) as ArrayBuffer),
  );

export const uriOfPage = ({ id }: StoredFile, page: number) =>
  uriToShow(
    { id: `${id}-${page}`, name: 'page.jpg', mimeType: 'image/jpeg' },
    async () => (await client.downloadFilePage({ params: { id }, query: { page } })) as ArrayBuffer,
  );

/** An address for a picture, whether it is still on the device or already on the server, or for a page of a file. */
export function useFileUri(file: StoredFile, page?: number) {
  return useQuery({
    queryKey: [useCompany().id, 'file-uri', file.id, page],
    queryFn: () => (page ? uriOfPage(file, page) : uriOfFile(file)),
    enabled: page !== undefined || isImage(file),
    meta: { fleeting: true },
  });
}

export const shareFile = async (file: StoredFile) => shareUri(await uriOfFile(file), file);

/** For an export or a template. */
export async function shareBytes(bytes: ArrayBuffer, file: Pick<StoredFile, 'name' | 'mimeType'>) {
  await shareUri(await uriToShow({ ...file, id: newId() }, async () => bytes), file);
}
