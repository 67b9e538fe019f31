import { useFocusEffect, useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { Pending } from '@/components/pending';
import { Screen } from '@/components/ui';
import { refusalOf } from '@/lib/api';
import { newId } from '@/lib/ids';
import { useReturnToDocument } from '../use-return-to-document';
import type { OpenDraft } from './use-draft';

type DraftGateProps<Fields> = {
  draft: Omit<OpenDraft, 'fields'> & { fields: Fields | undefined };
  title: string;
  children: (fields: Fields) => ReactNode;
};

/** Shows its screen once the draft is known, and leaves for the document once it is a draft no longer. */
export function DraftGate<Fields>({ draft, title, children }: DraftGateProps<Fields>) {
  const { id, fields, record, document, query } = draft;
  const returnToDocument = useReturnToDocument(id);
  const hasMovedOn = !record && document !== undefined && document.status !== 'draft';
  const isHidden = !record && refusalOf(query.error)?.code === 'not_found';
  // The cached copy may be from before it was returned.
  const leaves = hasMovedOn && !query.isFetching;

  useFocusEffect(
    useCallback(() => {
      if (leaves) returnToDocument();
    }, [leaves, returnToDocument]),
  );

  if (fields && !hasMovedOn && !isHidden) return children(fields);
  return (
    <Screen title={title} back="/">
      {<Pending error={query.error} onRetry={query.refetch} />}
    </Screen>
  );
}

/** The id for a screen that starts a draft, and whether the address already names it. */
export function useNewDraftId() {
  const { draft } = useLocalSearchParams<{ draft?: string }>();
  const [id] = useState(() => draft ?? newId());
  return { id, isNamed: draft !== undefined };
}

/** From its first change the address names the draft, so that a reload finds it. */
export function useDraftInAddress({ id, record }: Pick<OpenDraft, 'id' | 'record'>) {
  const navigation = useNavigation<{ setParams(params: { draft: string }): void }>();
  const isSaved = record !== undefined;
  useEffect(() => {
    if (isSaved) navigation.setParams({ draft: id });
  }, [isSaved, id, navigation]);
}
