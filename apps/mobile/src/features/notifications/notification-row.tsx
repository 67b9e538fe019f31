import type { Notification, NotificationKind } from '@defray/core';
import { compact } from 'es-toolkit';
import { type Href, router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Badge, type IconName, IconTile, Row, type RowPosition, Text, type Tone } from '@/components/ui';
import { useNames } from '@/features/documents/use-names';
import { useFormat } from '@/lib/format';

/** `href` is where a notification about no document leads. */
const KINDS: Record<NotificationKind, { icon: IconName; tone: Tone; href?: Href }> = {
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
  delegation_received: { icon: 'users', tone: 'violet', href: '/profile/delegations' },
  delegation_set_for_you: { icon: 'users', tone: 'violet', href: '/profile/delegations' },
  member_joined: { icon: 'user-plus', tone: 'violet', href: '/settings/members' },
};

type NotificationRowProps = { notification: Notification; unread: boolean; position: RowPosition };

export function NotificationRow({ notification, unread, position }: NotificationRowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { leading, within } = useNames();
  const { kind, actorId, personId, document, comment, createdAt } = notification;
  const { icon, tone, href = document && `/documents/${document.id}` } = KINDS[kind];
  const amount = document ? format.money(document.amount) : '';

  return (
    <Row
      position={position}
      leading={<IconTile name={icon} tone={tone} />}
      title={
        <Text weight={unread ? 'semibold' : 'normal'}>
          {t(`notifications.kinds.${kind}`, { actor: leading(actorId), person: within(personId), amount })}
        </Text>
      }
      subtitle={compact([
        document && compact([document.title, kind !== 'you_were_paid' && amount]).join(' · '),
        comment && t('documents.quote', { comment }),
      ]).join('\n')}
      value={<Text variant="secondary">{format.time(createdAt)}</Text>}
      badge={unread && <Badge tone="info" label={t('notifications.unread')} />}
      onPress={href ? () => router.push(href) : undefined}
    />
  );
}
