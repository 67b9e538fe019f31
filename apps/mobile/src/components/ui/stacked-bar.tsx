import { sumBy } from 'es-toolkit';
import { View } from 'react-native';
import { type Tone, useColor } from './theme';

type Part = { size: number; tone: Tone };

/** Parts of a whole, side by side. It is decoration: the figures beside it say the same. */
export function StackedBar({ parts, whole }: { parts: readonly Part[]; whole: number }) {
  const shown = parts.filter(({ size }) => size > 0);
  const length = Math.max(
    whole,
    sumBy(shown, ({ size }) => size),
  );
  return (
    <View aria-hidden className="h-2 flex-row gap-0.5 overflow-hidden rounded-full bg-rule">
      {shown.map(({ size, tone }, index) => (
        <Segment key={index} size={size / length} tone={tone} />
      ))}
    </View>
  );
}

function Segment({ size, tone }: Part) {
  return <View className="min-w-0.5 shrink" style={{ width: `${size * 100}%`, backgroundColor: useColor(tone) }} />;
}

/** Ties a row to its part of the bar. */
export function Swatch({ tone }: Pick<Part, 'tone'>) {
  return <View aria-hidden className="size-2.5 rounded-full" style={{ backgroundColor: useColor(tone) }} />;
}
