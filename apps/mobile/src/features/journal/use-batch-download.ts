import type { JournalBatch } from '@defray/core';
import { useTableDownload } from '@/features/imports/use-table-download';
import { client } from '@/lib/api';

export function useBatchDownload() {
  const download = useTableDownload();
  return ({ id, number, format }: JournalBatch) =>
    download.mutate({
      name: `journal-${String(number).padStart(4, '0')}`,
      format,
      load: () => client.downloadJournalBatch({ params: { id } }),
    });
}
