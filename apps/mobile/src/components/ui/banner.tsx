import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';
import { type Action, TextLink } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { SOFT_GROUND, type Tone, useCramped } from './theme';
import { useAnnouncement } from './use-announcement';

const ICONS: Partial<Record<Tone, IconName>> = {
  accent: 'circle-check',
  warning: 'triangle-alert',
  danger: 'circle-alert',
};

type BannerProps = { children: ReactNode; tone?: Tone; icon?: IconName; action?: Action; className?: string };

export function Banner({ children, tone = 'info', icon = ICONS[tone] ?? 'info', action, className }: BannerProps) {
  const isCramped = useCramped();
  useAnnouncement(tone === 'danger' && children);
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      className={cn('flex-row flex-wrap items-center gap-x-2.5 rounded-field px-3', SOFT_GROUND[tone], className)}
    >
      <Icon name={icon} tone={tone} size={18} />
      <Text variant="secondary" weight="medium" tone={tone} className={cn('flex-1 py-2.5', isCramped && 'min-w-[80%]')}>
        {children}
      </Text>
      {action && <TextLink {...action} tone={tone} className="ml-auto items-end" />}
    </View>
  );
}

/** A quiet sentence under a panel or a field. */
export function Note({ icon = 'info', children }: { icon?: IconName; children: ReactNode }) {
  return (
    <View className="flex-row items-center gap-2 px-0.5">
      <Icon name={icon} tone="muted" size={16} />
      <Text variant="secondary" className="flex-1">
        {children}
      </Text>
    </View>
  );
}
