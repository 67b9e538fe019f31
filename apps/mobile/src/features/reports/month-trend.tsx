import { rangeRight } from 'es-toolkit';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useColor } from '@/components/ui';
import { useFormat } from '@/lib/format';
import { useRoute } from '@/lib/query';
import { spanOf } from './periods';
import type { ReportView } from './use-report-view';

const MONTHS = 6;
const BAR = { width: 10, gap: 5, tallest: 40, lowest: 3 };

/** The totals of the months that lead up to the period's end, with its own in colour. */
export function MonthTrend({ view: { query, today } }: { view: ReportView }) {
  const format = useFormat();
  const accent = useColor('accent');
  const grey = useColor('edge');
  const { compareFrom, compareTo, from = '', to = today, ...counted } = query;
  const monthAgo = (ago: number) => spanOf('month', to < today ? to : today, ago);
  const { data } = useRoute('getReport', {
    query: { ...counted, by: 'month', from: monthAgo(MONTHS - 1).from, to: monthAgo(0).to },
  });

  const totals = rangeRight(MONTHS)
    .map(monthAgo)
    .map((month) => ({ month, total: Number(data?.rows.find(({ id }) => id === month.from)?.amount ?? 0) }));
  const highest = Math.max(...totals.map(({ total }) => total));
  if (highest <= 0) return null;

  return (
    <View
      accessible
      role="img"
      aria-label={format.list(totals.map(({ month, total }) => `${format.month(month.from)} ${format.money(total)}`))}
    >
      <Svg width={MONTHS * (BAR.width + BAR.gap) - BAR.gap} height={BAR.tallest}>
        {totals.map(({ month, total }, index) => {
          const height = Math.max(BAR.lowest, (total / highest) * BAR.tallest);
          return (
            <Rect
              key={month.from}
              x={index * (BAR.width + BAR.gap)}
              y={BAR.tallest - height}
              width={BAR.width}
              height={height}
              rx={Math.min(3, height / 2)}
              fill={month.to >= from ? accent : grey}
            />
          );
        })}
      </Svg>
    </View>
  );
}
