import type { FileReading, StoredFile } from '@defray/core';
import { queryOptions, useQueries, useQuery } from '@tanstack/react-query';
import { client } from '@/lib/api';
import { queryKey } from '@/lib/query';
import { useCompany } from '@/lib/session';
import { useRecords } from '@/lib/sync';

const ASK_AGAIN_MS = 1000;

function useReadingOptions() {
  const companyId = useCompany().id;
  const unsent = useRecords();
  return ({ id }: StoredFile) =>
    queryOptions({
      queryKey: queryKey(companyId, 'getFileReading', { params: { id } }),
      queryFn: () => client.getFileReading({ params: { id } }, { companyId }),
      enabled: !unsent.has(id),
      staleTime: Infinity,
      refetchOnReconnect: true,
      refetchInterval: ({ state }) => state.data?.kind === 'pending' && ASK_AGAIN_MS,
    });
}

/** What the server reads in a file, from the moment that it has it. */
export const useReading = (file: StoredFile) => useQuery(useReadingOptions()(file));

export type ReadFile = StoredFile & { reading: FileReading };

/** Those of the files in which something has been read so far. */
export function useReadFiles(files: readonly StoredFile[]): ReadFile[] {
  const answers = useQueries({ queries: files.map(useReadingOptions()) });
  return files.flatMap((file, index) => {
    const reading = answers[index]?.data;
    if (reading?.kind === 'e_invoice') return [{ ...file, reading, invoice: reading }];
    return reading?.kind === 'receipt' ? [{ ...file, reading }] : [];
  });
}
