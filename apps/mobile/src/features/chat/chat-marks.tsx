import type { DocumentRow } from '@defray/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { cn } from 'tailwind-variants';
import { Banner, Button, Icon, PRESSABLE, Text } from '@/components/ui';
import { useNames } from '@/features/documents/use-names';

type About = { document: Pick<DocumentRow, 'id' | 'chat' | 'waitingOn'> };

/** For the header of a document. */
export function ChatButton({ document: { id, chat } }: About) {
  const { t } = useTranslation();
  const unread = chat?.unread ? t('chat.unread', { count: chat.unread }) : undefined;
  const tone = unread ? 'info' : 'ink';
  return (
    <Pressable
      role="button"
      aria-label={unread ? `${t('chat.title')}, ${unread}` : t('chat.title')}
      onPress={() => router.push(`/chat/${id}`)}
      className={cn(
        'min-h-11 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full px-3',
        unread ? 'bg-info-soft' : 'bg-panel',
        PRESSABLE,
      )}
    >
      <Icon name="message-circle" tone={tone} size={18} />
      {chat && (
        <Text variant="secondary" weight="semibold" tone={tone} tabular>
          {unread ?? chat.count}
        </Text>
      )}
    </Pressable>
  );
}

/** For the action bar of whoever the document waits for. */
export function AskButton({ document: { id, waitingOn } }: About) {
  const { t } = useTranslation();
  if (!waitingOn.includes(useNames().myId)) return null;
  return (
    <Button
      variant="secondary"
      label={t('chat.ask')}
      onPress={() => router.push(`/chat/${id}?ask=1`)}
      className="grow wide:grow-0 wide:px-5"
    />
  );
}

export function AwaitedReply({ document: { id, chat }, linked }: About & { linked?: boolean }) {
  const { t } = useTranslation();
  const { myId, nameOf } = useNames();
  if (!chat?.askedById) return null;
  const isMine = chat.askedById === myId;
  const action = { label: t(isMine ? 'chat.view' : 'chat.reply'), onPress: () => router.push(`/chat/${id}`) };
  return (
    <Banner icon="message-circle" action={linked ? action : undefined}>
      {isMine ? t('chat.youAsked') : t('chat.askedBy', { name: nameOf(chat.askedById) })}
    </Banner>
  );
}

/** For a document's row. */
export function ChatMark({ document: { chat } }: About) {
  const { t } = useTranslation();
  if (!chat?.unread && !chat?.askedById) return null;
  return (
    <Text variant="secondary" weight="semibold" tone="info">
      {chat.unread ? t('chat.unread', { count: chat.unread }) : t('chat.awaitingReply')}
    </Text>
  );
}
