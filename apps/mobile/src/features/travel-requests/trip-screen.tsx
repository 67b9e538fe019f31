import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { DraftGate, useDraftInAddress, useNewDraftId } from '@/features/documents/drafts/draft-gate';
import { useMe } from '@/lib/session';
import type { TripFields } from '@/lib/sync';
import { asReturn, BLANK_LEG } from './itinerary';
import { TripForm } from './trip-form';
import { useTripDraft } from './use-trip-draft';
import { useUsualOrigin } from './use-usual-origin';

function TripEditor({ draft, title }: { draft: ReturnType<typeof useTripDraft>; title: string }) {
  return (
    <DraftGate draft={draft} title={title}>
      {(fields) => <TripForm key={draft.id} draft={{ ...draft, fields }} title={title} />}
    </DraftGate>
  );
}

export function TripScreen() {
  const { t } = useTranslation();
  const draft = useTripDraft(useLocalSearchParams<{ id: string }>().id);
  return <TripEditor draft={draft} title={draft.document?.number ?? t('documents.kinds.travel_request')} />;
}

export function NewTripScreen() {
  const { t } = useTranslation();
  const me = useMe();
  const { id, isNamed } = useNewDraftId();
  const start: TripFields = {
    ...asReturn({ legs: [{ ...BLANK_LEG, from: useUsualOrigin().origin }], start: null, end: null }),
    applicantId: me.id,
    chargeToId: null,
    purpose: '',
    travellerIds: [me.id],
    deptId: null,
    projectId: null,
    otherCosts: '0',
  };
  const draft = useTripDraft(id, isNamed ? undefined : start);
  useDraftInAddress(draft);
  return <TripEditor draft={draft} title={t('trips.newTitle')} />;
}
