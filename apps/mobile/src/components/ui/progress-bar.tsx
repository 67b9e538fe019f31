import { clamp } from 'es-toolkit';
import { View } from 'react-native';
import { type Tone, useColor } from './theme';

/** `value` runs from 0 to 1. */
export function ProgressBar({ label, value, tone = 'accent' }: { label: string; value: number; tone?: Tone }) {
  const percent = clamp(value, 0, 1) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      className="h-2 overflow-hidden rounded-full bg-rule"
    >
      <View className="h-full rounded-full" style={{ width: `${percent}%`, backgroundColor: useColor(tone) }} />
    </View>
  );
}
