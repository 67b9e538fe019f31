import type { ImportKind, ImportReading } from '@defray/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { client } from '@/lib/api';
import { pickBytes } from '@/lib/files';
import { newId } from '@/lib/ids';
import { useLanguage } from '@/lib/preferences';
import { queryClient, useChange } from '@/lib/query';

export type Choices = Pick<ImportReading, 'dateOrder' | 'decimalMark'> & { sources?: Record<string, string> };

/** A picked file, what the user said about reading it, and what the server would make of it. */
export function useImport(kind: ImportKind) {
  const language = useLanguage();
  const [file, setFile] = useState<{ id: string; name: string; bytes: ArrayBuffer }>();
  const [choices, setChoices] = useState<Choices>({});
  const { sources = {}, ...conventions } = choices;
  const match = Object.entries(sources).map((pair) => pair.join(':'));
  const query = { kind, language, match: match.join(), ...conventions };

  const picking = useMutation({
    mutationFn: pickBytes,
    onSuccess(picked) {
      if (!picked) return;
      setFile({ ...picked, id: newId() });
      setChoices({});
    },
  });
  const preview = useQuery({
    queryKey: ['import-preview', file?.id, query],
    queryFn: () => client.previewImport({ query, body: file?.bytes }),
    enabled: file !== undefined,
    placeholderData: (last, lastQuery) => (lastQuery?.queryKey[1] === file?.id ? last : undefined),
    staleTime: 'static',
    gcTime: 0,
    meta: { fleeting: true },
  });
  const applying = useChange('applyImport');

  return {
    fileName: file?.name,
    choices,
    preview,
    failure: picking.error ?? applying.error,
    isApplying: applying.isPending,
    choose: (more: Choices) => setChoices({ ...choices, ...more, sources: { ...sources, ...more.sources } }),
    pick() {
      applying.reset();
      picking.mutate();
    },
    apply: (onDone: () => void) =>
      applying.mutate(
        { query: { ...query, fingerprint: preview.data?.fingerprint }, body: file?.bytes },
        {
          onSuccess() {
            void queryClient.invalidateQueries();
            onDone();
          },
          onError: ({ kind: cause }) => cause === 'refusal' && void preview.refetch(),
        },
      ),
  };
}
