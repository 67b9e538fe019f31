import type { DocumentDetail } from '@defray/core';
import { type Href, router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, ErrorState, goBack, Money, Screen, Skeleton, SkeletonRows } from '@/components/ui';
import { useInboxQuery } from '@/features/inbox/use-inbox-query';
import { AwaitedReply, ChatButton } from '@/features/chat/chat-marks';
import { VoucherButton } from '@/features/paperless/voucher-button';
import { refusalOf, useErrorText } from '@/lib/api';
import { usePages, useRoute } from '@/lib/query';
import { ActionBar } from '../actions/action-bar';
import { ACTION_TABLE } from '../actions/action-table';
import { StatusBadge } from '../badges';
import { kindOf } from '../kinds';
import { useNextInQueue } from '../use-next-in-queue';
import { ChangedInView, WhatChanged } from './what-changed';

type DocumentViewProps = {
  id: string;
  back?: Href;
  /** Runs once the document has been deleted. */
  onGone: () => void;
  /** Runs after any other action, in a list that is worked through. */
  onNext?: () => void;
};

export function DocumentScreen() {
  const { id, from } = useLocalSearchParams<{ id: string; from?: string }>();
  const back = from === 'inbox' ? '/inbox' : '/documents';
  const inbox = usePages('listDocuments', { query: useInboxQuery() }, { enabled: from === 'inbox' });
  const next = useNextInQueue(from === 'inbox' ? inbox.data : undefined, id);
  const onNext = next && (() => router.setParams({ id: next.id }));
  return <DocumentView key={id} id={id} back={back} onGone={() => goBack(back)} onNext={onNext} />;
}

export function DocumentView({ id, back, ...exits }: DocumentViewProps) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { data, error, refetch } = useRoute('getDocument', { params: { id } });
  const [outdated, setOutdated] = useState<DocumentDetail>();
  const missing = ['not_found', 'malformed'].includes(refusalOf(error)?.code ?? '');

  if (!data || missing) {
    return (
      <Screen title={t('documents.one')} back={back} width="full">
        {missing && <ErrorState message={errorText({ code: 'not_found' })} />}
        {error && !missing && <ErrorState message={errorText(error)} onRetry={refetch} />}
        {!error && (
          <>
            <Skeleton className="h-10 w-44" />
            <SkeletonRows count={1} />
            <SkeletonRows count={3} />
          </>
        )}
      </Screen>
    );
  }

  const { Body } = kindOf(data);
  const kind = t(`documents.kinds.${data.kind}`);
  return (
    <Screen
      // The notice of what changed is at the top, so a new one starts the page from there.
      key={outdated?.version}
      title={data.title || kind}
      subtitle={data.number ? `${kind} · ${data.number}` : kind}
      back={back}
      width="full"
      actions={
        <>
          <VoucherButton document={data} />
          <ChatButton document={data} />
        </>
      }
      onRefresh={refetch}
      footer={
        data.actions.some((action) => action in ACTION_TABLE) && (
          <ActionBar document={data} onOutdated={setOutdated} {...exits} />
        )
      }
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Money amount={data.amount} variant="display" />
        <StatusBadge document={data} />
      </View>
      {error && (
        <Banner tone="muted" icon="cloud-off" action={{ label: t('common.retry'), onPress: refetch }}>
          {t('documents.lastKnown')}
        </Banner>
      )}
      {outdated ? <WhatChanged before={outdated} after={data} /> : <ChangedInView document={data} />}
      <AwaitedReply document={data} linked />
      <Body document={data} />
    </Screen>
  );
}
