import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState, Screen, SkeletonRows } from '@/components/ui';
import { refusalOf, useErrorText } from '@/lib/api';
import { ClaimForm } from './claim-form';
import { useClaimDraft } from './use-claim-draft';

export function ClaimScreen() {
  const { t } = useTranslation();
  const draft = useClaimDraft(useLocalSearchParams<{ id: string }>().id);
  return <ClaimEditor draft={draft} title={draft.document?.number ?? t('claims.draftTitle')} />;
}

/** Shows the form once the draft is known, and leaves for the document once it is a draft no longer. */
export function ClaimEditor({ draft, title }: { draft: ReturnType<typeof useClaimDraft>; title: string }) {
  const errorText = useErrorText();
  const { id, fields, record, document, query } = draft;
  const hasMovedOn = !record && document !== undefined && document.status !== 'draft';
  const isHidden = !record && refusalOf(query.error)?.code === 'not_found';
  // The cached copy may be from before it was returned.
  const leaves = hasMovedOn && !query.isFetching;

  useFocusEffect(
    useCallback(() => {
      if (leaves) router.dismissTo(`/documents/${id}`);
    }, [leaves, id]),
  );

  if (fields && !hasMovedOn && !isHidden) return <ClaimForm key={id} draft={{ ...draft, fields }} title={title} />;
  return (
    <Screen title={title} back="/">
      {query.error ? <ErrorState message={errorText(query.error)} onRetry={query.refetch} /> : <SkeletonRows />}
    </Screen>
  );
}
