import { TRIP_LIMITS, type Leg } from '@defray/core';
import { pick } from 'es-toolkit';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, SectionHeader, Segmented, SideBySide, toast } from '@/components/ui';
import { useFormat } from '@/lib/format';
import { asReturn, BLANK_LEG, faresLost, rerouteLeg, reshape, shapeOf, SHAPES, through } from './itinerary';
import type { Itinerary, Route } from './itinerary';
import { Cities, Day, LegFare } from './leg-fields';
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
    const moved = rerouteLeg(trip, index, route);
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
          <Cities index={0} leg={out} onChange={(route) => move(0, route)} />
          <SideBySide>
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
          </SideBySide>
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
              <SideBySide>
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
              </SideBySide>
            </>
          )}
          {(shape !== 'return' || index === 0 || Boolean(out.from && out.to)) && (
            <LegFare draft={draft} leg={leg} index={index} />
          )}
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
