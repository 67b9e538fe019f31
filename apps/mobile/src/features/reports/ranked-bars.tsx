import { useTranslation } from 'react-i18next';
import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Money, Panel, Text, TextLink, useColor } from '@/components/ui';
import { changeOf } from './periods';

type Bar = { key: string; label: string; amount: string; before: string | undefined };

type RankedBarsProps = { bars: Bar[]; legend: { current: string; previous: string } };

const FIRST_BARS = 25;
const THINNEST_PERCENT = 2;
const LARGEST_CHANGE = 999;

/** Largest first, each over a thin bar for the period before. */
export function RankedBars({ bars, legend }: RankedBarsProps) {
  const { t } = useTranslation();
  const accent = useColor('accent');
  const grey = useColor('edge');
  const [shown, setShown] = useState(FIRST_BARS);
  const ranked = [...bars].sort((one, other) => Number(other.amount) - Number(one.amount));
  const compared = bars.some(({ before }) => before !== undefined);
  const longest = Math.max(...bars.flatMap(({ amount, before = 0 }) => [Number(amount), Number(before)]));
  const lengthOf = (amount = '0') =>
    Number(amount) > 0 ? `${Math.max(THINNEST_PERCENT, (Number(amount) / longest) * 100)}%` : 0;

  return (
    <Panel padded>
      {ranked.slice(0, shown).map(({ key, label, amount, before }) => (
        <View key={key} accessible className="gap-1">
          <View className="flex-row items-baseline gap-2.5">
            <Text weight="semibold" numberOfLines={2} className="min-w-0 flex-1">
              {label}
            </Text>
            <Change percent={changeOf(amount, before)} />
            <Money amount={amount} />
          </View>
          <Svg aria-hidden width="100%" height={compared ? 21 : 12}>
            <Rect width={lengthOf(amount)} height={12} rx={4} fill={accent} />
            <Rect y={16} width={lengthOf(before)} height={5} rx={2.5} fill={grey} />
          </Svg>
        </View>
      ))}
      {bars.length > shown && <TextLink label={t('common.seeAll')} onPress={() => setShown(Infinity)} />}
      {compared && (
        <View className="flex-row flex-wrap gap-x-4 gap-y-1">
          <LegendKey swatch="h-2.5 bg-accent" label={legend.current} />
          <LegendKey swatch="h-1.25 bg-edge" label={legend.previous} />
        </View>
      )}
    </Panel>
  );
}

function Change({ percent }: { percent: number | undefined }) {
  if (percent === undefined) return null;
  if (percent === 0) return <Text variant="secondary">0%</Text>;
  return (
    <Text variant="secondary" tone={percent > 0 ? 'warning' : 'accent'}>
      {percent > LARGEST_CHANGE ? `>${LARGEST_CHANGE}%` : `${percent > 0 ? '+' : '−'}${Math.abs(percent)}%`}
    </Text>
  );
}

function LegendKey({ swatch, label }: { swatch: string; label: string }) {
  return (
    <View className="shrink flex-row items-center gap-2">
      <View className={`w-3.5 rounded-sm ${swatch}`} />
      <Text variant="secondary" className="shrink">
        {label}
      </Text>
    </View>
  );
}
