import { fields, TRIP_LIMITS, type Leg } from '@defray/core';
import { compact, pick } from 'es-toolkit';
import { router } from 'expo-router';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { Button, DateField, SectionHeader, Segmented, toast, type DateFieldProps } from '@/components/ui';
import { DraftTextField } from '@/features/documents/draft-text-field';
import { useFareText } from '@/features/flights/use-fare-text';
import { PlaceField } from '@/features/places/place-field';
import { useFormat } from '@/lib/format';
import { asReturn, BLANK_LEG, faresLost, reroute, reshape, shapeOf, SHAPES, through, withLeg } from './itinerary';
import type { Itinerary, Route } from './itinerary';
import { LegRow } from './leg-row';
import { useFieldFault } from './use-field-fault';
import type { TripDraft } from './use-trip-draft';

export function ItineraryFields({ draft }: { draft: TripDraft }) {
  const { t } = useTranslation();
  const format = useFormat();
  const trip = pick(draft.fields, ['legs', 'start', 'end']);
  const { legs } = trip;
  const [out = BLANK_LEG] = legs;
  const [wantsMore, setWantsMore] = useState(shapeOf(legs) === 'multi_city');
  const shape = wantsMore ? 'multi_city' : shapeOf(legs);

  function change(next: Itinerary) {
    const lost = faresLost(trip, next);
    draft.update(next);
    if (lost.length > 0)
      toast(t('trips.faresCleared', { count: lost.length, flights: format.list(lost) }), {
        undo: () => draft.update(trip),
      });
  }

  function move(index: number, route: Partial<Route>) {
    const moved = withLeg(trip, index, (leg) => reroute(leg, route));
    change(shape === 'return' ? asReturn(moved) : moved);
  }

  const setLegs = (next: Leg[]) => change(through(next, trip));
  const lastDay = (
    <Day
      fields={['end']}
      label={t('trips.ends')}
      value={trip.end}
      min={legs.at(-1)?.date}
      onChange={(end) => draft.update({ end })}
    />
  );

  return (
    <>
      <Segmented
        label={t('trips.itinerary')}
        options={SHAPES.map((value) => ({ value, label: t(`trips.shapes.${value}`) }))}
        value={shape}
        onChange={(next) => {
          setWantsMore(next === 'multi_city');
          change(reshape(trip, next));
        }}
      />
      {shape !== 'multi_city' && (
        <>
          <Cities index={0} leg={out} onChange={(route) => move(0, route)} wayBack={shape === 'return'} />
          <View className="flex-row gap-2.5">
            <Day
              fields={['start', 'legs.0.date']}
              label={t('trips.leaves')}
              value={out.date}
              onChange={(date) => move(0, { date })}
            />
            {shape === 'return' ? (
              <Day
                fields={['end', 'legs.1.date']}
                label={t('trips.returns')}
                value={trip.end}
                min={out.date}
                onChange={(date) => move(1, { date })}
              />
            ) : (
              lastDay
            )}
          </View>
        </>
      )}
      {legs.map((leg, index) => (
        <Fragment key={index}>
          {shape === 'multi_city' && (
            <>
              <SectionHeader
                title={t('trips.leg', { number: index + 1 })}
                action={
                  legs.length > 1
                    ? { label: t('common.remove'), onPress: () => setLegs(legs.filter((_, at) => at !== index)) }
                    : undefined
                }
              />
              <Cities index={index} leg={leg} onChange={(route) => move(index, route)} />
              <View className="flex-row gap-2.5">
                <Day
                  fields={[
                    `legs.${index}.date`,
                    index === 0 && 'start',
                    index === legs.length - 1 && leg.to === out.from && 'end',
                  ]}
                  label={t('trips.date')}
                  value={leg.date}
                  min={legs[index - 1]?.date}
                  onChange={(date) => move(index, { date })}
                />
                {index === legs.length - 1 && leg.to !== out.from && lastDay}
              </View>
            </>
          )}
          <LegFare draft={draft} leg={leg} index={index} />
        </Fragment>
      ))}
      {shape === 'multi_city' && legs.length < TRIP_LIMITS.legs && (
        <Button
          compact
          variant="secondary"
          icon="plus"
          label={t('trips.addLeg')}
          onPress={() => setLegs([...legs, { ...BLANK_LEG, from: legs.at(-1)?.to ?? '' }])}
        />
      )}
    </>
  );
}

type CitiesProps = { index: number; leg: Leg; wayBack?: boolean; onChange: (route: Partial<Route>) => void };

function Cities({ index, leg, wayBack, onChange }: CitiesProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-2.5">
      <PlaceField
        {...useFieldFault<View>(wayBack ? 'legs.1.to' : `legs.${index}.from`)}
        label={t('trips.from')}
        value={leg.from}
        onChange={(from) => onChange({ from })}
        className="flex-1"
      />
      <PlaceField
        {...useFieldFault<View>(`legs.${index}.to`)}
        label={t('trips.to')}
        value={leg.to}
        onChange={(to) => onChange({ to })}
        className="flex-1"
      />
    </View>
  );
}

type DayProps = Pick<DateFieldProps, 'label' | 'onChange'> & {
  fields: (string | false)[];
  value: string | null;
  min?: string | null;
};

/** A browser reports a date on each key while its year is being typed. Only one that can be saved moves the leg. */
function Day({ fields: names, label, value, min, onChange }: DayProps) {
  const [unfinished, setUnfinished] = useState<string>();
  return (
    <DateField
      {...useFieldFault<View>(...compact(names))}
      label={label}
      value={unfinished ?? value ?? ''}
      min={min ?? undefined}
      onChange={(date) => {
        const { success } = fields.calendarDate.safeParse(date);
        setUnfinished(success || date === '' ? undefined : date);
        if (success) onChange(date);
      }}
      className="flex-1"
    />
  );
}

function LegFare({ draft, leg, index }: { draft: TripDraft; leg: Leg; index: number }) {
  const { t } = useTranslation();
  const { breachesOf } = useFareText();
  const reasonFault = useFieldFault<TextInput>(`legs.${index}.reason`);
  const isReady = Boolean(leg.from && leg.to && (leg.date ?? draft.fields.end));

  function compare() {
    draft.ensureSaved();
    router.push({ pathname: '/flights', params: { trip: draft.id, leg: index } });
  }

  return (
    <>
      <LegRow
        leg={leg}
        position="only"
        unchosen={{ title: t('trips.chooseFlight'), subtitle: isReady ? undefined : t('trips.routeFirst') }}
        chevron={isReady}
        disabled={!isReady}
        onPress={compare}
      />
      {leg.choice && leg.choice.breaches.length > 0 && (
        <DraftTextField
          {...reasonFault}
          label={t('compare.reason.label')}
          hint={breachesOf(leg.choice)}
          maxLength={TRIP_LIMITS.reason}
          value={leg.reason}
          onChangeText={(reason) => draft.update(withLeg(draft.fields, index, (current) => ({ ...current, reason })))}
        />
      )}
    </>
  );
}
