import { TOPICS, type Channels, type Preferences, type Topic } from '@defray/core';
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pending } from '@/components/pending';
import {
  Banner,
  confirm,
  IconTile,
  Note,
  Panel,
  Row,
  Screen,
  SectionHeader,
  Sheet,
  SwitchRow,
  TextLink,
} from '@/components/ui';
import { useErrorText } from '@/lib/api';
import { useFormat } from '@/lib/format';
import { queryClient, queryKey, useChange, useRoute } from '@/lib/query';
import { useMe } from '@/lib/session';
import { toastError } from '@/lib/toast-error';
import { openSystemSettings } from './device-permission';
import { TOPIC_LOOKS } from './notification-row';
import { PhoneSheet } from './phone-sheet';
import { askForPermission, usePermission } from './use-permission';

const offeredIn = ({ available }: Preferences) =>
  compact<keyof Channels | false>(['push', available.email && 'email', available.sms && 'sms']);

/** SMS needs a number as well as the switch. */
const isOn = ({ topics, phone }: Preferences, topic: Topic, channel: keyof Channels) =>
  topics[topic][channel] && (channel !== 'sms' || phone !== null);

export function PreferencesScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { data, error, refetch } = useRoute('getPreferences');
  const [opened, setOpened] = useState<Topic>();

  return (
    <Screen
      title={t('notifications.preferences.title')}
      subtitle={t('notifications.preferences.scope')}
      back="/profile"
    >
      {!data && <Pending error={error} onRetry={refetch} />}
      {data && (
        <>
          <SectionHeader title={t('notifications.preferences.where')} />
          <ChannelsPanel {...data} />
          <Note>{t('notifications.preferences.closedApp')}</Note>
          <SectionHeader title={t('notifications.preferences.what')} />
          <Panel>
            {TOPICS.map((topic) => {
              const chosen = offeredIn(data).filter((channel) => isOn(data, topic, channel));
              return (
                <Row
                  key={topic}
                  leading={<IconTile name={TOPIC_LOOKS[topic].icon} tone={TOPIC_LOOKS[topic].tone} />}
                  title={t(`notifications.topics.${topic}.name`)}
                  subtitle={
                    format.list(chosen.map((channel) => t(`notifications.channels.${channel}`))) ||
                    t('notifications.preferences.listOnly')
                  }
                  chevron
                  onPress={() => setOpened(topic)}
                />
              );
            })}
          </Panel>
          {opened && <TopicSheet preferences={data} topic={opened} onClose={() => setOpened(undefined)} />}
        </>
      )}
    </Screen>
  );
}

function TopicSheet({ preferences, topic, onClose }: { preferences: Preferences; topic: Topic; onClose: () => void }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const update = useChange('updatePreferences');
  const switching = update.isPending ? update.variables.body?.topics?.[topic] : undefined;
  const keep = (saved: Preferences) => queryClient.setQueryData(queryKey(undefined, 'getPreferences'), saved);

  return (
    <Sheet
      open
      onClose={onClose}
      title={t(`notifications.topics.${topic}.name`)}
      subtitle={t(`notifications.topics.${topic}.hint`)}
    >
      <Panel>
        {offeredIn(preferences).map((channel) => {
          const needsNumber = channel === 'sms' && !preferences.phone;
          return (
            <SwitchRow
              key={channel}
              title={t(`notifications.channels.${channel}`)}
              subtitle={needsNumber && t('notifications.phone.needed')}
              disabled={needsNumber}
              checked={switching?.[channel] ?? isOn(preferences, topic, channel)}
              onChange={(on) =>
                update.mutate({ body: { topics: { [topic]: { [channel]: on } } } }, { onSuccess: keep })
              }
            />
          );
        })}
      </Panel>
      {update.error && <Banner tone="danger">{errorText(update.error)}</Banner>}
    </Sheet>
  );
}

function ChannelsPanel({ available, phone }: Preferences) {
  const { t } = useTranslation();
  const { email } = useMe();
  const permission = usePermission() ?? 'undetermined';
  const removePhone = useChange('removePhone');
  const [isAdding, setAdding] = useState(false);
  const link = (label: string, onPress: () => unknown) => <TextLink label={label} onPress={onPress} className="px-2" />;
  const notSetUp = t('notifications.notSetUp');

  async function remove() {
    const question = {
      title: t('notifications.phone.removeQuestion', { phone }),
      confirmLabel: t('common.remove'),
      danger: true,
    };
    if (await confirm(question)) removePhone.mutate({}, { onError: toastError });
  }

  const turnOn = permission === 'denied' ? openSystemSettings : askForPermission;
  return (
    <>
      <Panel>
        <Row
          leading={
            <IconTile
              name={permission === 'granted' ? 'bell' : 'bell-off'}
              tone={permission === 'granted' ? 'accent' : 'muted'}
            />
          }
          title={t('notifications.channels.push')}
          subtitle={t(`notifications.permission.${permission}`)}
          trailing={permission !== 'granted' && turnOn && link(t('notifications.permission.turnOn'), turnOn)}
        />
        <Row
          leading={<IconTile name="mail" tone={available.email ? 'accent' : 'muted'} />}
          title={t('notifications.channels.email')}
          subtitle={available.email ? email : notSetUp}
        />
        <Row
          leading={<IconTile name="smartphone" tone={available.sms && phone ? 'accent' : 'muted'} />}
          title={t('notifications.channels.sms')}
          subtitle={available.sms ? (phone ?? t('notifications.phone.none')) : notSetUp}
          trailing={
            phone
              ? link(t('common.remove'), remove)
              : available.sms && link(t('notifications.phone.add'), () => setAdding(true))
          }
        />
      </Panel>
      {isAdding && <PhoneSheet onClose={() => setAdding(false)} />}
    </>
  );
}
