import type { DocumentDetail } from '@defray/core';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { focusManager } from '@tanstack/react-query';
import { compact, noop } from 'es-toolkit';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { Pending } from '@/components/pending';
import { Banner, EmptyState, IconButton, Screen, SkeletonRows } from '@/components/ui';
import { useReturnToDocument } from '@/features/documents/use-return-to-document';
import { client, refusalOf, useErrorText, useOnline } from '@/lib/api';
import { useFormat } from '@/lib/format';
import { refreshChat } from '@/lib/live';
import { usePages, useRoute } from '@/lib/query';
import { useCompany, useMe } from '@/lib/session';
import { AwaitedReply } from './chat-marks';
import { Composer } from './composer';
import { useOutgoing } from './outgoing';
import { SecretViewer } from './secret-viewer';
import { threadItems } from './thread-items';
import { ThreadList } from './thread-list';

export function ChatScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, ask } = useLocalSearchParams<{ id: string; ask?: string }>();
  const { data, error, refetch } = useRoute('getDocument', { params: { id } });
  const returnToDocument = useReturnToDocument(id);
  const missing = refusalOf(error)?.code === 'not_found';

  if (!data || missing) {
    return (
      <Screen title={t('chat.title')} back="/documents">
        {<Pending error={error} onRetry={missing ? undefined : refetch} />}
      </Screen>
    );
  }
  return (
    <Screen
      key={id}
      title={data.title || t(`documents.kinds.${data.kind}`)}
      subtitle={compact([data.number, format.money(data.amount)]).join(' · ')}
      back={`/documents/${id}`}
      actions={
        <IconButton icon="file-text" label={t('chat.openDocument')} onPress={returnToDocument} className="-mr-2" />
      }
      toolbar={data.chat?.askedById && <AwaitedReply document={data} />}
      scroll={false}
      typesInFooter
      footer={<Composer document={data} asks={ask !== undefined} />}
    >
      <Thread document={data} />
    </Screen>
  );
}

/** A thread counts as read only while it is really in front of the user. */
function useMarkRead({ id, chat }: DocumentDetail, upTo: number) {
  const { id: companyId } = useCompany();
  const isAwake = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const [isOnTop, online] = [useIsFocused(), useOnline()];
  const unread = isAwake && isOnTop && online && upTo > 0 ? chat?.unread : 0;
  useEffect(() => {
    if (unread)
      client.readThread({ params: { id }, body: { upTo } }, { companyId }).then(() => refreshChat(companyId, id), noop);
  }, [unread, upTo, id, companyId]);
}

function Thread({ document }: { document: DocumentDetail }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const me = useMe();
  const pages = usePages('listMessages', { params: { id: document.id } });
  const outgoing = useOutgoing(({ messages }) => messages).filter(
    ({ docId, senderId }) => docId === document.id && senderId === me.id,
  );
  const [secretId, setSecretId] = useState<string>();
  const { data: messages, error, refetch, hasNextPage: hasEarlier } = pages;
  useMarkRead(document, Math.max(0, ...(messages ?? []).map(({ position }) => position)));

  if (!messages && !error) return <SkeletonRows />;
  const secret = messages?.find(({ id }) => id === secretId);
  return (
    <>
      {error && (
        <Banner tone="warning" action={{ label: t('common.retry'), onPress: refetch }}>
          {errorText(error)}
        </Banner>
      )}
      {messages?.length === 0 && outgoing.length === 0 ? (
        <EmptyState icon="message-circle" tone="info" title={t('chat.empty')} message={t('chat.emptyHint')} />
      ) : (
        <ThreadList
          items={threadItems({ messages: messages ?? [], outgoing, timeline: document.timeline, hasEarlier })}
          onEarlier={hasEarlier ? pages.loadMore : undefined}
          onOpenSecret={setSecretId}
        />
      )}
      {secret && <SecretViewer message={secret} onClose={() => setSecretId(undefined)} />}
    </>
  );
}
