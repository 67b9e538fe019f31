import { aboveEstimate, toDecimal, toMinor, type TravelRequest } from '@defray/core';
import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Money, Panel, ProgressBar, Row, Text } from '@/components/ui';
import { StatusBadge } from '@/features/documents/badges';
import { useNames } from '@/features/documents/use-names';
import { useFormat } from '@/lib/format';
import { useCompany } from '@/lib/session';

/** What has been spent against the estimate, and on which documents. */
export function TripSpending({ trip }: { trip: TravelRequest }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { homeCurrency } = useCompany();
  const { nameOf, leading } = useNames();
  const [actual, estimate] = [toMinor(trip.actual, homeCurrency), toMinor(trip.estCost, homeCurrency)];
  if (actual === 0 && trip.linked.length === 0) return null;

  const isOver = aboveEstimate(trip, homeCurrency) > 0;
  const spent = t('trips.spent', { amount: format.money(trip.actual) });
  const amount = format.money(toDecimal(Math.abs(estimate - actual), homeCurrency));
  return (
    <Panel>
      <View className="gap-2 p-3.5">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text weight="semibold">{spent}</Text>
          <Text variant="secondary" {...(isOver && { tone: 'danger', weight: 'semibold' })}>
            {estimate > 0 && t(isOver ? 'trips.overEstimate' : 'trips.leftOfEstimate', { amount })}
          </Text>
        </View>
        <ProgressBar label={spent} value={actual / Math.max(actual, estimate, 1)} tone={isOver ? 'danger' : 'accent'} />
      </View>
      {trip.linked.map((document) => (
        <Row
          key={document.id}
          leading={<Avatar id={document.applicantId} name={nameOf(document.applicantId)} />}
          title={t(`documents.kinds.${document.kind}`)}
          subtitle={compact([document.number, leading(document.applicantId)]).join(' · ')}
          value={<Money amount={document.amount} />}
          badge={<StatusBadge document={document} />}
          onPress={() => router.push(`/documents/${document.id}`)}
        />
      ))}
    </Panel>
  );
}
