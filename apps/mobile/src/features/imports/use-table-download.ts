import { TABLE_MIME_TYPES } from '@defray/core';
import { useMutation } from '@tanstack/react-query';
import { shareBytes } from '@/lib/files';
import { toastError } from '@/lib/toast-error';

const MIME_TYPES = { ...TABLE_MIME_TYPES, zip: 'application/zip' };

type Download = { name: string; format: keyof typeof MIME_TYPES; load: () => Promise<unknown> };

/** Fetches a table or an archive and hands it to another app, or to the browser's downloads. */
export function useTableDownload() {
  return useMutation({
    mutationFn: async ({ name, format, load }: Download) =>
      shareBytes((await load()) as ArrayBuffer, { name: `${name}.${format}`, mimeType: MIME_TYPES[format] }),
    onError: toastError,
  });
}
