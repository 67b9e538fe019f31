import { api } from '@defray/core';
import { useTranslation } from 'react-i18next';
import { Badge, Button, EmptyState, IconTile, List, Panel, Row, Screen, Text, toast } from '@/components/ui';
import { useDirectory } from '@/features/members/use-directory';
import { RoleGate } from '@/features/settings/role-gate';
import { useErrorText } from '@/lib/api';
import { useFormat } from '@/lib/format';
import { useChange, useListProps, usePages, useRoute } from '@/lib/query';

const REFRESH_MS = 5000;
const ICONS = { email: 'mail', sms: 'smartphone' } as const;

export function DeliveriesScreen() {
  const { t } = useTranslation();
  return (
    <RoleGate title={t('notifications.deliveries.title')} roles={api.listFailedDeliveries.access}>
      <Deliveries />
    </RoleGate>
  );
}

function Deliveries() {
  const { t } = useTranslation();
  const format = useFormat();
  const errorText = useErrorText();
  const { nameOf } = useDirectory();
  const list = useListProps(usePages('listFailedDeliveries', {}, { refetchInterval: REFRESH_MS }));
  const retry = useChange('retryDeliveries');
  const retryAll = () =>
    retry.mutate(
      {},
      { onSettled: (_, error) => toast(error ? errorText(error) : t('notifications.deliveries.retried')) },
    );

  return (
    <Screen
      title={t('notifications.deliveries.title')}
      back="/settings"
      scroll={false}
      footer={
        Boolean(list.items?.length) && (
          <Button
            label={t('notifications.deliveries.retry')}
            loading={retry.isPending}
            onPress={retryAll}
            className="flex-1"
          />
        )
      }
    >
      <List
        {...list}
        keyOf={({ id }) => id}
        tabIndex={0}
        header={<Channels />}
        sectionOf={() => t('notifications.deliveries.failed')}
        renderItem={({ channel, userId, error, attempts, createdAt, nextTryAt }, position) => (
          <Row
            position={position}
            leading={<IconTile name={ICONS[channel]} tone={nextTryAt ? 'warning' : 'danger'} />}
            overline={`${t(`notifications.channels.${channel}`)} · ${format.moment(createdAt)}`}
            title={userId ? nameOf(userId) : t('notifications.deliveries.outsider')}
            subtitle={
              <>
                <Text variant="secondary">{error}</Text>
                <Text variant="secondary" weight="semibold" tone={nextTryAt ? 'warning' : 'danger'}>
                  {nextTryAt
                    ? t('notifications.deliveries.next', { attempt: attempts + 1, time: format.time(nextTryAt) })
                    : t('notifications.deliveries.givenUp')}
                </Text>
              </>
            }
          />
        )}
        empty={
          <EmptyState
            icon="circle-check"
            title={t('notifications.deliveries.empty')}
            message={t('notifications.deliveries.emptyHint')}
          />
        }
      />
    </Screen>
  );
}

function Channels() {
  const { t } = useTranslation();
  const available = useRoute('getPreferences').data?.available;
  if (!available) return null;
  return (
    <Panel>
      {(['email', 'sms'] as const).map((channel) => (
        <Row
          key={channel}
          leading={<IconTile name={ICONS[channel]} tone={available[channel] ? 'accent' : 'muted'} />}
          title={t(`notifications.channels.${channel}`)}
          subtitle={!available[channel] && t('notifications.deliveries.askOperator')}
          badge={
            <Badge
              tone={available[channel] ? 'accent' : 'muted'}
              label={t(`notifications.deliveries.${available[channel] ? 'on' : 'off'}`)}
            />
          }
        />
      ))}
    </Panel>
  );
}
