import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { DraftGate } from '@/features/documents/drafts/draft-gate';
import { ClaimForm } from './claim-form';
import { useClaimDraft } from './use-claim-draft';

export function ClaimScreen() {
  const { t } = useTranslation();
  const draft = useClaimDraft(useLocalSearchParams<{ id: string }>().id);
  return <ClaimEditor draft={draft} title={draft.document?.number ?? t('claims.draftTitle')} />;
}

export function ClaimEditor({ draft, title }: { draft: ReturnType<typeof useClaimDraft>; title: string }) {
  return (
    <DraftGate draft={draft} title={title}>
      {(fields) => <ClaimForm key={draft.id} draft={{ ...draft, fields }} title={title} />}
    </DraftGate>
  );
}
