import { NOTICE_KINDS, wordNotice, type Notification, type NotificationKind, type Topic } from '@defray/core';
import { type Href, router } from 'expo-router';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, type IconName, IconTile, Row, type RowPosition, Text, type Tone, useCramped } from '@/components/ui';
import { useNames } from '@/features/documents/use-names';
import { HomeCurrency, unbroken, useFormat } from '@/lib/format';
import { useLanguage } from '@/lib/preferences';

type Look = { icon: IconName; tone: Tone };

export const TOPIC_LOOKS: Record<Topic, Look> = {
  requests: { icon: 'stamp', tone: 'info' },
  progress: { icon: 'file-text', tone: 'violet' },
  messages: { icon: 'message-circle', tone: 'info' },
  budgets: { icon: 'gauge', tone: 'danger' },
  company: { icon: 'building', tone: 'violet' },
  reminders: { icon: 'clock', tone: 'warning' },
};

const KIND_LOOKS: Partial<Record<NotificationKind, Look>> = {
  confidential: { icon: 'lock', tone: 'warning' },
  confirmation_needed: { icon: 'user-check', tone: 'info' },
  approval_needed: { icon: 'stamp', tone: 'info' },
  payment_needed: { icon: 'wallet', tone: 'info' },
  filed_in_your_name: { icon: 'pencil-line', tone: 'violet' },
  payable_to_you: { icon: 'landmark', tone: 'violet' },
  charged_to_you: { icon: 'building', tone: 'violet' },
  you_travel: { icon: 'plane', tone: 'violet' },
  submitted: { icon: 'send', tone: 'violet' },
  confirmed: { icon: 'user-check', tone: 'accent' },
  step_approved: { icon: 'check', tone: 'accent' },
  approved: { icon: 'circle-check', tone: 'accent' },
  rejected: { icon: 'x', tone: 'danger' },
  objected: { icon: 'flag', tone: 'danger' },
  sent_back: { icon: 'undo-2', tone: 'danger' },
  withdrawn: { icon: 'undo-2', tone: 'warning' },
  cancelled: { icon: 'x', tone: 'warning' },
  you_were_paid: { icon: 'banknote', tone: 'accent' },
  paid: { icon: 'banknote', tone: 'accent' },
  reversed: { icon: 'undo-2', tone: 'warning' },
  transfer_refused: { icon: 'undo-2', tone: 'warning' },
  delegation_received: { icon: 'users', tone: 'violet' },
  delegation_set_for_you: { icon: 'users', tone: 'violet' },
  member_joined: { icon: 'user-plus', tone: 'violet' },
};

type NotificationRowProps = { notification: Notification; unread: boolean; position: RowPosition };

export function NotificationRow({ notification, unread, position }: NotificationRowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { myId, nameOf } = useNames();
  const language = useLanguage();
  const isCramped = useCramped();
  const { kind, settled, createdAt } = notification;
  const { icon, tone } = KIND_LOOKS[kind] ?? TOPIC_LOOKS[NOTICE_KINDS[kind].topic];
  const { title, lines, path } = wordNotice(notification, {
    userId: myId,
    language,
    nameOf: (userId) => unbroken(nameOf(userId)),
    currency: use(HomeCurrency),
  });
  // The amount stays with the title's last word, unless large text would then wrap within the number.
  const documentLine = isCramped ? lines[0] : lines[0]?.replace(/ · (?!.* · )/, unbroken);
  // Many notices share their sentence, so it is the document that tells them apart.
  const [headline, ...details] = notification.document ? [documentLine, title, ...lines.slice(1)] : [title, ...lines];

  return (
    <Row
      position={position}
      leading={<IconTile name={icon} tone={settled ? 'muted' : tone} />}
      title={<Text weight={unread ? 'semibold' : 'medium'}>{headline}</Text>}
      subtitle={details.map((detail) => (
        <Text key={detail} variant="secondary" numberOfLines={3}>
          {detail}
        </Text>
      ))}
      value={<Text variant="secondary">{format.time(createdAt)}</Text>}
      badge={
        settled ? (
          <Badge icon="check" label={t('notifications.settled')} />
        ) : (
          unread && <Badge tone="info" label={t('notifications.unread')} />
        )
      }
      onPress={() => router.push(path as Href)}
    />
  );
}
