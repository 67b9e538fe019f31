import { TABLE_MIME_TYPES, type TableFormat } from '@defray/core';
import { useMutation } from '@tanstack/react-query';
import { toast } from '@/components/ui';
import { useErrorText } from '@/lib/api';
import { shareBytes } from '@/lib/files';

type Download = { name: string; format: TableFormat; load: () => Promise<unknown> };

/** Fetches a table and hands it to another app, or to the browser's downloads. */
export function useTableDownload() {
  const errorText = useErrorText();
  return useMutation({
    mutationFn: async ({ name, format, load }: Download) =>
      shareBytes((await load()) as ArrayBuffer, { name: `${name}.${format}`, mimeType: TABLE_MIME_TYPES[format] }),
    onError: (error) => toast(errorText(error), { tone: 'danger' }),
  });
}
