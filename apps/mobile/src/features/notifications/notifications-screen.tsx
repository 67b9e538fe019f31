import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, List, Screen } from '@/components/ui';
import { useFormat } from '@/lib/format';
import { useChange, useListProps, usePages } from '@/lib/query';
import { NotificationRow } from './notification-row';

export function NotificationsScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const list = useListProps(usePages('listNotifications'));
  const { mutate: markRead } = useChange('readNotifications');

  // Viewing reads them, but they keep their mark for this visit, so that the reader sees which were new.
  const [newIds, setNewIds] = useState<ReadonlySet<number>>(new Set());
  const unreadIds = list.items?.filter(({ read }) => !read).map(({ id }) => id) ?? [];
  if (unreadIds.some((id) => !newIds.has(id))) setNewIds(new Set([...newIds, ...unreadIds]));

  const upToId = useIsFocused() ? unreadIds[0] : undefined;
  useEffect(() => {
    if (upToId !== undefined) markRead({ body: { upToId } });
  }, [upToId, markRead]);

  return (
    <Screen title={t('notifications.title')} back="/" scroll={false}>
      <List
        {...list}
        keyOf={({ id }) => String(id)}
        sectionOf={({ createdAt }) => format.day(createdAt)}
        renderItem={(item, position) => (
          <NotificationRow notification={item} unread={newIds.has(item.id)} position={position} />
        )}
        empty={<EmptyState icon="bell" title={t('notifications.empty')} message={t('notifications.hint')} />}
      />
    </Screen>
  );
}
