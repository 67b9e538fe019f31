import type { Advance } from '@defray/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, IconTile, Money, Panel, Row, Text } from '@/components/ui';
import { DocumentLayout } from '@/features/documents/detail/document-layout';
import { TripRow } from '@/features/travel-requests/trip-link';
import { useFormat } from '@/lib/format';
import { SettledBar, StandingBadge } from './advance-row';
import { Statement } from './statement';

export function AdvanceBody({ document }: { document: Advance }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { trip, settleBy, paidAt, status, statement } = document;
  return (
    <DocumentLayout document={document} notices={status === 'paid' && <Outstanding advance={document} />}>
      {trip && <TripRow trip={trip} onPress={trip.readable ? () => router.push(`/documents/${trip.id}`) : undefined} />}
      {settleBy && !paidAt && (
        <Row
          position="only"
          leading={<IconTile name="calendar" tone="muted" />}
          overline={t('advances.settleBy')}
          title={format.date(settleBy)}
        />
      )}
      {statement.length > 0 && <Statement advance={document} />}
    </DocumentLayout>
  );
}

function Outstanding({ advance }: { advance: Advance }) {
  const { t } = useTranslation();
  const { money, shortDate } = useFormat();
  const { outstanding, due, reserved, overdue, settleBy } = advance;
  return (
    <>
      <Panel padded>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <View accessible>
            <Text variant="secondary">{t('advances.outstanding')}</Text>
            <Money amount={outstanding} variant="title" />
          </View>
          <StandingBadge advance={advance} />
        </View>
        <SettledBar advance={advance} />
      </Panel>
      {overdue && settleBy && (
        <Banner tone="warning" icon="clock">
          {t('advances.overdueSince', { date: shortDate(settleBy) })}
        </Banner>
      )}
      {Number(due) > 0 && <Banner tone="warning">{t('advances.dueNow', { amount: money(due) })}</Banner>}
      {Number(reserved) > 0 && <Banner>{t('advances.reserved', { amount: money(reserved) })}</Banner>}
    </>
  );
}
