import { daysBetween, faresTotal, toDecimal, type TravelRequest } from '@defray/core';
import { compact, isEqual } from 'es-toolkit';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, IconTile, Money, Panel, Row, SectionHeader, Text } from '@/components/ui';
import { useTargetNames } from '@/features/allocation/use-target-names';
import { DocumentLayout } from '@/features/documents/detail/document-layout';
import { useNames } from '@/features/documents/use-names';
import { ChoiceReview } from '@/features/flights/choice-review';
import { useFareText } from '@/features/flights/use-fare-text';
import { useFormat } from '@/lib/format';
import { useCompany } from '@/lib/session';
import { LegRow } from './leg-row';
import { TripSpending } from './trip-spending';

export function TripBody({ document: trip }: { document: TravelRequest }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { homeCurrency } = useCompany();
  const { leading } = useNames();
  const { breachesOf, routeAndDayOf } = useFareText();
  const targetsOf = useTargetNames();
  const { start, end, legs, travellerIds } = trip;
  const travelsAlone = isEqual(travellerIds, [trip.applicantId]);
  const days =
    start && end && `${format.dateRange(start, end)} · ${t('format.days', { count: daysBetween(start, end) + 1 })}`;
  const party = t('trips.travellerCount', { count: travellerIds.length });

  const breaches = legs.flatMap(({ choice, reason }) => {
    const text = choice && breachesOf(choice);
    if (!text) return [];
    return reason ? t('documents.notices.withReason', { text, reason }) : text;
  });
  const notice = breaches.length > 0 && (
    <Banner tone="warning" icon="flag">
      {breaches.join('\n')}
    </Banner>
  );

  return (
    <DocumentLayout document={trip} notices={notice}>
      <Row
        position="only"
        leading={<IconTile name="calendar-days" tone="muted" />}
        overline={travelsAlone ? undefined : compact([days, party]).join(' · ')}
        title={<Text weight="semibold">{travelsAlone && days ? days : format.list(travellerIds.map(leading))}</Text>}
      />
      <TripSpending trip={trip} />
      {legs.map((leg, index) => (
        <Fragment key={index}>
          <SectionHeader title={routeAndDayOf(leg)} />
          <Panel>
            <LegRow leg={leg} unchosen={{ title: t('trips.noFlight') }} />
            {leg.choice && <ChoiceReview leg={leg} choice={leg.choice} />}
          </Panel>
        </Fragment>
      ))}
      <SectionHeader title={t('trips.estimate')} />
      <Panel>
        <Row
          leading={<IconTile name="plane" tone="muted" />}
          title={t('trips.faresFor', { count: travellerIds.length })}
          value={<Money amount={toDecimal(faresTotal(trip, homeCurrency), homeCurrency)} />}
        />
        <Row
          leading={<IconTile name="bed-double" tone="muted" />}
          title={t('trips.otherCosts')}
          value={<Money amount={trip.otherCosts} />}
        />
        <Row
          leading={<IconTile name="building" tone="muted" />}
          overline={t('documents.cost')}
          title={targetsOf(trip)}
          value={<Money amount={trip.estCost} />}
        />
      </Panel>
    </DocumentLayout>
  );
}
