import { View } from 'react-native';
import { cn } from 'tailwind-variants';
import * as icons from './icons';
import { type Ink, SOFT_GROUND, type Tone, useColor } from './theme';

export type IconName = keyof typeof icons;

/** An icon is decoration: the control or the text beside it carries the label. */
export function Icon({ name, tone = 'ink', size = 20 }: { name: IconName; tone?: Ink; size?: number }) {
  const Drawing = icons[name];
  return (
    <View aria-hidden>
      <Drawing color={useColor(tone)} size={size} />
    </View>
  );
}

export function IconTile({ name, tone = 'accent' }: { name: IconName; tone?: Tone }) {
  return (
    <View className={cn('size-10 items-center justify-center rounded-field', SOFT_GROUND[tone])}>
      <Icon name={name} tone={tone} />
    </View>
  );
}
