import type { Home } from '@defray/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Badge, IconTile, Panel, Row, SectionHeader } from '@/components/ui';
import { useNames } from '@/features/documents/use-names';

export function UnreadChats({ home: { unreadChats, unreadMessages } }: { home: Home }) {
  const { t } = useTranslation();
  const { myId, nameOf } = useNames();
  if (!unreadMessages) return null;
  return (
    <>
      <SectionHeader title={t('chat.unreadMessages', { count: unreadMessages })} />
      <Panel>
        {unreadChats.map(({ id, kind, title, number, chat }) => (
          <Row
            key={id}
            leading={<IconTile name="message-circle" tone="info" />}
            title={title || t(`documents.kinds.${kind}`)}
            subtitle={
              chat?.askedById && chat.askedById !== myId ? t('chat.askedBy', { name: nameOf(chat.askedById) }) : number
            }
            badge={<Badge tone="info" label={t('chat.unread', { count: chat?.unread })} />}
            onPress={() => router.push(`/chat/${id}`)}
          />
        ))}
      </Panel>
    </>
  );
}
