import { faresTotal, fields as contractFields, getPreviousArrival, type Leg } from '@defray/core';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack, toast } from '@/components/ui';
import { DraftGate } from '@/features/documents/drafts/draft-gate';
import { FlightCompare } from '@/features/flights/flight-compare';
import { useFormat } from '@/lib/format';
import { useCompany } from '@/lib/session';
import { getSearchDate, withLeg } from './itinerary';
import { useTripDraft, type TripDraft } from './use-trip-draft';

/** Flight compare for a draft trip, one leg after another. */
export function LegFlightsScreen() {
  const { t } = useTranslation();
  const draft = useTripDraft(useLocalSearchParams<{ trip: string }>().trip);
  return (
    <DraftGate draft={draft} title={t('compare.title')}>
      {(fields) => <LegFlights draft={{ ...draft, fields }} />}
    </DraftGate>
  );
}

const DOUBLE_TAP_MS = 500;

const awaitsFare = ({ from, to, date, choice, estimate }: Leg) => from && to && date && !choice && estimate === null;

function LegFlights({ draft: { id, fields: trip, update } }: { draft: TripDraft }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { homeCurrency } = useCompany();
  const params = useLocalSearchParams<{ leg?: string; date?: string }>();
  const [hasJustMoved, setJustMoved] = useState(false);
  const index = Number(params.leg ?? 0);
  const leg = trip.legs[index];
  const date = contractFields.calendarDate.safeParse(params.date).data ?? getSearchDate(trip, index);
  const form = `/travel-requests/${id}` as const;
  if (!leg?.from || !leg.to || !date) return <Redirect href={form} />;

  const changed = (changes: Partial<Leg>) => withLeg(trip, index, (current) => ({ ...current, ...changes }));

  function settle(fare: Pick<Leg, 'date' | 'choice' | 'reason' | 'estimate'>) {
    update(changed(fare));
    if (fare.date && leg?.date && fare.date !== leg.date) toast(t('trips.legMoved', { date: format.date(fare.date) }));
    const next = trip.legs.findIndex((other, at) => at > index && awaitsFare(other));
    if (next < 0) return goBack(form);
    router.setParams({ leg: next, date: undefined });
    setJustMoved(true);
    setTimeout(() => setJustMoved(false), DOUBLE_TAP_MS);
  }

  return (
    <FlightCompare
      key={index}
      leg={{ ...leg, date }}
      about={[
        ...(trip.legs.length > 1 ? [t('compare.legOf', { number: index + 1, total: trip.legs.length })] : []),
        t('trips.travellerCount', { count: trip.travellerIds.length }),
      ]}
      back={form}
      held={hasJustMoved}
      previousArrival={getPreviousArrival(trip.legs, index)}
      totalWith={(choice) => faresTotal({ ...trip, ...changed({ choice }) }, homeCurrency)}
      onDate={(day) => router.setParams({ date: day })}
      onChange={(changes) => update(changed(changes))}
      onSettle={(fare) => settle({ ...fare, date })}
    />
  );
}
