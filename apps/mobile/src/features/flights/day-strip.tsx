import { shiftDate, type Cabin, type FlightQuery } from '@defray/core';
import { Platform, Pressable, View } from 'react-native';
import { cn } from 'tailwind-variants';
import { PRESSABLE, Text } from '@/components/ui';
import { useOnline } from '@/lib/api';
import { useFormat } from '@/lib/format';
import { useRoute } from '@/lib/query';
import { useFareText } from './use-fare-text';

type DayStripProps = {
  query: FlightQuery;
  cabin: Cabin | undefined;
  /** This day's own, which counts the traveller's quotes too. */
  lowest: string | null | undefined;
  onDate: (date: string) => void;
};

/** The day and its two neighbours, each with its lowest price. Three in a row leave text little room to grow. */
export function DayStrip({ query, cabin, lowest, onDate }: DayStripProps) {
  const format = useFormat();
  const online = useOnline();
  const { money } = useFareText();
  const { data, error } = useRoute('getNeighbouringDays', { query: { ...query, cabin } });
  const days = online && !error ? data?.items : undefined;
  return (
    <View className="flex-row gap-1.5">
      {[-1, 0, 1].map((shift) => {
        const date = shiftDate(query.date, shift);
        const selected = shift === 0;
        const price = selected ? lowest : days?.find((day) => day.date === date)?.lowest;
        const tone = price && Number(price) < Number(lowest) ? 'accent' : 'ink';
        return (
          <Pressable
            key={shift}
            role="button"
            {...(Platform.OS === 'web' ? { 'aria-pressed': selected } : { 'aria-selected': selected })}
            onPress={() => onDate(date)}
            className={cn(
              'min-h-12 flex-1 items-center justify-center rounded-field p-1',
              selected ? 'bg-ink' : 'bg-panel',
              PRESSABLE,
            )}
          >
            <Text
              variant="secondary"
              tone={selected ? 'page' : 'muted'}
              maxFontSizeMultiplier={1.2}
              className="web:text-[length:min(0.8125rem,4.6vw)]"
            >
              {format.date(date)}
            </Text>
            <Text
              weight="semibold"
              tabular
              tone={selected ? 'page' : tone}
              maxFontSizeMultiplier={1.4}
              className="web:text-[length:min(0.9375rem,6.5vw)]"
            >
              {price ? money(price) : '–'}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
