import { belongsToTrip, getInheritedChargeToId, isOnTrip, MAX_CLAIM_LINES, tripCovering } from '@defray/core';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useDraftInAddress, useNewDraftId } from '@/features/documents/drafts/draft-gate';
import { useUsualPayMethod } from '@/features/documents/people/use-usual-pay-method';
import { useUnfiledLines } from '@/features/lines/use-lines';
import { useAll, useRoute } from '@/lib/query';
import { useMe } from '@/lib/session';
import { ClaimEditor } from './claim-screen';
import { useClaimDraft } from './use-claim-draft';

export function NewClaimScreen() {
  const { t } = useTranslation();
  const me = useMe();
  const params = useLocalSearchParams<{ lines?: string; applicantId?: string; trip?: string }>();
  const { id, isNamed } = useNewDraftId();
  const linked = useRoute('getDocument', { params: { id: params.trip ?? '' } }, { enabled: Boolean(params.trip) }).data;
  const trip = linked?.kind === 'travel_request' ? linked : undefined;

  const unfiled = useUnfiledLines().lines;
  const offered = unfiled.filter((line) => (trip ? belongsToTrip(line, trip) : params.lines === 'all'));
  const traveller = trip && (isOnTrip(trip, me.id) ? me.id : trip.applicantId);
  // A delegate with no expenses of their own means those of the person they file for.
  const applicantId =
    params.applicantId ??
    traveller ??
    (offered.find(({ ownerId }) => ownerId === me.id) ?? offered[0])?.ownerId ??
    me.id;
  const lines = offered.filter(({ ownerId }) => ownerId === applicantId).slice(0, MAX_CLAIM_LINES);
  const trips = useAll('listTravelRequests', { query: { applicantId } }, { enabled: params.lines === 'all' }).data;
  const claimed = trip ?? tripCovering(lines, trips ?? []);
  const start = {
    title: '',
    applicantId,
    travelRequestId: claimed?.id ?? null,
    chargeToId: claimed ? getInheritedChargeToId(claimed, applicantId) : null,
    payeeId: null,
    payMethod: useUsualPayMethod(applicantId).payMethod,
    payeeAccount: null,
    allocationMode: null,
    allocations: [],
    offsets: [],
    lineIds: lines.map((line) => line.id),
  };
  const draft = useClaimDraft(id, isNamed ? undefined : start);
  useDraftInAddress(draft);

  const dropIfEmpty = useEffectEvent(() => {
    const left = draft.readStored();
    const names = left && (left.applicantId !== applicantId || left.chargeToId || left.payeeId);
    if (left && !names && !left.title && left.lineIds.length === 0 && !draft.document?.round) draft.remove();
  });
  useEffect(() => () => dropIfEmpty(), []);

  return <ClaimEditor draft={draft} title={t('claims.newTitle')} />;
}
