import { toDecimal, tripEstimate, type TravelRequest } from '@defray/core';
import { pick } from 'es-toolkit';
import { useDraft } from '@/features/documents/drafts/use-draft';
import { useCompany } from '@/lib/session';
import type { TripFields } from '@/lib/sync';
import { BLANK_LEG } from './itinerary';

function fieldsOf(trip: TravelRequest): TripFields {
  const [first = BLANK_LEG, ...later] = trip.legs;
  return {
    ...pick(trip, ['applicantId', 'purpose', 'start', 'end', 'travellerIds', 'projectId', 'otherCosts']),
    chargeToId: trip.setByHand.chargeTo ? trip.chargeToId : null,
    deptId: trip.deptByHand ? trip.deptId : null,
    legs: [{ ...first, date: first.date ?? trip.start }, ...later],
  };
}

export function useTripDraft(id: string, start?: TripFields) {
  const { homeCurrency } = useCompany();
  const draft = useDraft('travel_request', id, fieldsOf, start);
  const estimateOf = (fields: TripFields) => toDecimal(tripEstimate(fields, homeCurrency), homeCurrency);

  function update(changes: Partial<TripFields>) {
    const current = draft.readStored() ?? start;
    if (!current) return;
    const fields = { ...current, ...changes };
    draft.save({ fields, title: fields.purpose, amount: estimateOf(fields) });
  }

  return {
    ...draft,
    amount: draft.fields ? estimateOf(draft.fields) : '0',
    update,
    ensureSaved: () => draft.readStored() ?? update({}),
  };
}

export type TripDraft = ReturnType<typeof useTripDraft> & { fields: TripFields };
