import { refusalOfLink, type TripSummary } from '@defray/core';
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, IconTile, PickerSheet, Row } from '@/components/ui';
import { useErrorText } from '@/lib/api';
import { useFormat } from '@/lib/format';
import { useTripNotices } from './use-trip-notices';

export function TripRow({ trip, onPress }: { trip: TripSummary; onPress?: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Row
      position="only"
      leading={<IconTile name="plane" tone="info" />}
      title={trip.purpose}
      subtitle={t('trips.link.summary', { number: trip.number, amount: format.money(trip.estCost) })}
      chevron={Boolean(onPress)}
      onPress={onPress}
    />
  );
}

type TripLinkProps = {
  applicantId: string;
  trip: TripSummary | undefined;
  /** Those that can be chosen. */
  trips: TripSummary[];
  /** What the draft would add to the trip's spending. */
  spends?: string;
  onChange: (travelRequestId: string | null) => void;
};

/** A draft's trip. Someone with no approved trip never sees it. */
export function TripLink({ applicantId, trip, trips, spends, onChange }: TripLinkProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const errorText = useErrorText();
  const [isOpen, setOpen] = useState(false);
  const overspent = useTripNotices().estimate(trip, spends);
  if (!trip && trips.length === 0) return null;

  const refusal = trip && refusalOfLink(trip, applicantId);
  const unlink = { label: t('trips.link.unlink'), onPress: () => onChange(null) };
  return (
    <>
      {trip ? (
        <TripRow trip={trip} onPress={() => setOpen(true)} />
      ) : (
        <Row
          position="only"
          leading={<IconTile name="plane" tone="muted" />}
          title={t('trips.link.title')}
          subtitle={t('trips.link.approved', { count: trips.length })}
          chevron
          onPress={() => setOpen(true)}
        />
      )}
      {refusal && (
        <Banner tone="warning" action={unlink}>
          {errorText(refusal)}
        </Banner>
      )}
      {spends !== undefined && overspent !== undefined && (
        <Banner tone="warning" icon="flag">
          {overspent}
        </Banner>
      )}
      <PickerSheet
        open={isOpen}
        onClose={() => setOpen(false)}
        title={t('trips.link.title')}
        subtitle={t('trips.link.effect')}
        options={trips.map(({ id, purpose, number, start, end }) => ({
          value: id,
          label: purpose,
          subtitle: compact([number, start && end && format.dateRange(start, end)]).join(' · '),
        }))}
        value={trip?.id}
        onChange={onChange}
        action={trip && unlink}
      />
    </>
  );
}
