import type { Home } from '@defray/core';
import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { cn } from 'tailwind-variants';
import {
  Avatar,
  Banner,
  Icon,
  IconButton,
  Money,
  PRESSABLE,
  Screen,
  Skeleton,
  SkeletonRows,
  Text,
  useWide,
} from '@/components/ui';
import { MyAdvances } from '@/features/advances/my-advances';
import { UnreadChats } from '@/features/chat/unread-chats';
import { SmsOffer } from '@/features/notifications/sms-offer';
import { PolicyBanner } from '@/features/policy/policy-links';
import { MissingRates } from '@/features/rates/missing-rates';
import { RefusedWork } from '@/features/sync/refused-work';
import { useErrorText } from '@/lib/api';
import { useFormat } from '@/lib/format';
import { queryClient, useAll } from '@/lib/query';
import { useCompany, useMe } from '@/lib/session';
import { Counts } from './counts';
import { OpenWork } from './open-work';
import { QuickCapture } from './quick-capture';
import { SetupChecklist } from './setup-checklist';
import { Shortcuts } from './shortcuts';
import { useHome } from './use-home';

const refreshAll = () => queryClient.refetchQueries({ type: 'active' });

export function HomeScreen() {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { data: home, error, refetch } = useHome();
  const { refetch: refetchLines } = useAll('listLines');

  // A tab stays mounted, so coming back to it is what asks again.
  useFocusEffect(
    useCallback(() => {
      for (const reload of [refetch, refetchLines]) void reload({ cancelRefetch: false });
    }, [refetch, refetchLines]),
  );

  return (
    <Screen
      title={t('shell.home')}
      subtitle={<CompanyLink />}
      actions={<HeaderActions unread={home?.unreadNotifications ?? 0} />}
      onRefresh={refreshAll}
    >
      {error && (!home || error.kind !== 'offline') && (
        <Banner tone="danger" action={{ label: t('common.retry'), onPress: refreshAll }}>
          {errorText(error)}
        </Banner>
      )}
      {!home && !error && <HomeSkeleton />}
      {home && <Incoming {...home.incoming} />}
      {home && <Counts home={home} />}
      <QuickCapture />
      <Shortcuts />
      <RefusedWork />
      <PolicyBanner />
      <MissingRates />
      <SmsOffer />
      {home && <UnreadChats home={home} />}
      {home?.setup && <SetupChecklist setup={home.setup} />}
      <MyAdvances />
      <OpenWork home={home} />
    </Screen>
  );
}

function CompanyLink() {
  const { t } = useTranslation();
  const { name } = useCompany();
  return (
    <Pressable
      role="button"
      aria-label={t('home.switchFrom', { name })}
      onPress={() => router.push('/companies')}
      className={cn('-my-3.5 max-w-full flex-row items-center gap-0.5 self-start py-3.5', PRESSABLE)}
    >
      <Text variant="secondary" numberOfLines={1} className="shrink">
        {name}
      </Text>
      <Icon name="chevron-down" tone="muted" size={14} />
    </Pressable>
  );
}

function HeaderActions({ unread }: { unread: number }) {
  const { t } = useTranslation();
  const me = useMe();
  const wide = useWide();
  return (
    <>
      <IconButton
        icon="bell"
        count={unread}
        label={unread > 0 ? t('home.unread', { count: unread }) : t('home.notifications')}
        onPress={() => router.push('/notifications')}
      />
      {!wide && (
        <Pressable
          role="button"
          aria-label={t('profile.title')}
          onPress={() => router.push('/profile')}
          className={cn('-mr-1 rounded-full p-1', PRESSABLE)}
        >
          <Avatar id={me.id} name={me.displayName} />
        </Pressable>
      )}
    </>
  );
}

function Incoming({ amount, count, offset }: Home['incoming']) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const documents = count > 0 ? t('home.incomingCount', { count }) : t('home.incomingNone');
  return (
    <View className="pb-1">
      <Text variant="secondary">{t('home.incoming')}</Text>
      <Money variant="display" amount={amount} />
      <Text variant="secondary">
        {Number(offset) > 0 ? t('home.incomingAfter', { documents, amount: money(offset) }) : documents}
      </Text>
    </View>
  );
}

function HomeSkeleton() {
  return (
    <>
      <Skeleton className="h-3.5 w-28" />
      <Skeleton className="mb-5 h-9 w-44" />
      <Skeleton className="h-19 rounded-2xl" />
      <SkeletonRows count={3} />
    </>
  );
}
