import { isOnTrip } from '@defray/core';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { DraftGate, useDraftInAddress, useNewDraftId } from '@/features/documents/drafts/draft-gate';
import { useUsualPayMethod } from '@/features/documents/people/use-usual-pay-method';
import { useRoute } from '@/lib/query';
import { useMe } from '@/lib/session';
import type { AdvanceFields } from '@/lib/sync';
import { AdvanceForm } from './advance-form';
import { useAdvanceDraft } from './use-advance-draft';

function AdvanceEditor({ draft, title }: { draft: ReturnType<typeof useAdvanceDraft>; title: string }) {
  return (
    <DraftGate draft={draft} title={title}>
      {(fields) => <AdvanceForm key={draft.id} draft={{ ...draft, fields }} title={title} />}
    </DraftGate>
  );
}

export function AdvanceScreen() {
  const { t } = useTranslation();
  const draft = useAdvanceDraft(useLocalSearchParams<{ id: string }>().id);
  return <AdvanceEditor draft={draft} title={draft.document?.number ?? t('documents.kinds.advance')} />;
}

export function NewAdvanceScreen() {
  const { t } = useTranslation();
  const me = useMe();
  const { trip: tripId = '' } = useLocalSearchParams<{ trip?: string }>();
  const { id, isNamed } = useNewDraftId();
  const linked = useRoute('getDocument', { params: { id: tripId } }, { enabled: tripId !== '' }).data;
  const trip = linked?.kind === 'travel_request' ? linked : undefined;
  const applicantId = trip && !isOnTrip(trip, me.id) ? trip.applicantId : me.id;
  const start: AdvanceFields = {
    applicantId,
    chargeToId: trip && trip.chargeToId !== applicantId ? trip.chargeToId : null,
    payMethod: useUsualPayMethod(applicantId).payMethod,
    payeeAccount: null,
    amount: '0',
    reason: trip?.purpose ?? '',
    travelRequestId: trip?.id ?? null,
    settleBy: null,
  };
  const draft = useAdvanceDraft(id, isNamed ? undefined : start);
  useDraftInAddress(draft);
  return <AdvanceEditor draft={draft} title={t('advances.newTitle')} />;
}
