import { View } from 'react-native';
import { cn } from 'tailwind-variants';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { SOFT_GROUND, type Tone } from './theme';

type BadgeProps = { label: string; tone?: Tone; icon?: IconName; numberOfLines?: number; className?: string };

export function Badge({ label, tone = 'muted', icon, numberOfLines, className }: BadgeProps) {
  return (
    <View
      className={cn('max-w-full flex-row items-center gap-1 rounded-full px-2 py-0.5', SOFT_GROUND[tone], className)}
    >
      {icon && <Icon name={icon} tone={tone} size={12} />}
      <Text variant="caption" weight="semibold" tone={tone} numberOfLines={numberOfLines} className="shrink">
        {label}
      </Text>
    </View>
  );
}

/** Sits on the corner of an icon. The control's own label says the number. */
export function CountDot({ count }: { count: number }) {
  if (count === 0) return null;
  return (
    <View aria-hidden className="pointer-events-none absolute -top-1.5 left-3 w-10 items-start">
      <View className="min-w-4 items-center rounded-full bg-info px-1">
        <Text weight="semibold" tone="page" maxFontSizeMultiplier={1.2} className="text-[11px] leading-4">
          {count > 99 ? '99+' : count}
        </Text>
      </View>
    </View>
  );
}
