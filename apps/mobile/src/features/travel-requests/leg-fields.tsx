import { fields, TRIP_LIMITS, type Leg } from '@defray/core';
import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { Badge, DateField, type DateFieldProps, SideBySide } from '@/components/ui';
import { DraftTextField } from '@/features/documents/drafts/draft-text-field';
import { useFieldFault } from '@/features/documents/drafts/use-field-fault';
import { useFareText } from '@/features/flights/use-fare-text';
import { PlaceField } from '@/features/places/place-field';
import { withLeg, type Route } from './itinerary';
import { LegRow } from './leg-row';
import type { TripDraft } from './use-trip-draft';

type CitiesProps = { index: number; leg: Leg; onChange: (route: Partial<Route>) => void };

export function Cities({ index, leg, onChange }: CitiesProps) {
  const { t } = useTranslation();
  return (
    <SideBySide>
      <PlaceField
        {...useFieldFault<View>(`legs.${index}.from`)}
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
    </SideBySide>
  );
}

type DayProps = Pick<DateFieldProps, 'label' | 'onChange'> & {
  fields: (string | false)[];
  value: string | null;
  min?: string | null;
};

/** A browser reports a date on each key while its year is being typed. Only one that can be saved moves the leg. */
export function Day({ fields: names, label, value, min, onChange }: DayProps) {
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

export function LegFare({ draft, leg, index }: { draft: TripDraft; leg: Leg; index: number }) {
  const { t } = useTranslation();
  const { breachesOf, routeAndDayOf } = useFareText();
  const reasonFault = useFieldFault<TextInput>(`legs.${index}.reason`);
  const isGone = draft.record?.refusal?.field === `legs.${index}.offerId`;
  const needsReason = Boolean(leg.choice?.breaches.length);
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
        overline={leg.from && leg.to && routeAndDayOf(leg)}
        unchosen={{ title: t('trips.chooseFlight'), subtitle: isReady ? undefined : t('trips.routeFirst') }}
        chevron={isReady}
        disabled={!isReady}
        onPress={compare}
        // The reason field names the breach, and its badge would wrap the flight times on a phone.
        {...(needsReason && { badge: undefined })}
        {...(isGone && { badge: <Badge tone="danger" label={t('trips.chooseAgain')} /> })}
      />
      {leg.choice && needsReason && (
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
