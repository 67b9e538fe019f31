import { useQueries } from '@tanstack/react-query';
import { rangeRight } from 'es-toolkit';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useColor } from '@/components/ui';
import { client } from '@/lib/api';
import { useFormat } from '@/lib/format';
import { queryKey } from '@/lib/query';
import { useCompany } from '@/lib/session';
import { type Span, spanOf } from './periods';

const MONTHS = 6;
const BAR = { width: 10, gap: 5, tallest: 48, lowest: 3 };

/** The totals of the months that lead up to `to`, with those from `from` on in colour. */
export function MonthTrend({ from, to }: Span) {
  const format = useFormat();
  const { id: companyId } = useCompany();
  const accent = useColor('accent');
  const grey = useColor('edge');
  const months = rangeRight(MONTHS).map((ago) => spanOf('month', to, ago));
  const reports = useQueries({
    queries: months.map((month) => {
      const request = { query: { by: 'type', ...month } } as const;
      return {
        queryKey: queryKey(companyId, 'getSpendingReport', request),
        queryFn: () => client.getSpendingReport(request, { companyId }),
      };
    }),
  });

  const totals = months.map((month, index) => ({ start: month.from, total: Number(reports[index]?.data?.total) }));
  const highest = Math.max(...totals.map(({ total }) => total));
  if (reports.some(({ data }) => !data) || highest <= 0) return null;

  return (
    <View
      accessible
      role="img"
      aria-label={format.list(totals.map(({ start, total }) => `${format.month(start)} ${format.money(total)}`))}
    >
      <Svg width={MONTHS * (BAR.width + BAR.gap) - BAR.gap} height={BAR.tallest}>
        {totals.map(({ start, total }, index) => {
          const height = Math.max(BAR.lowest, (total / highest) * BAR.tallest);
          return (
            <Rect
              key={start}
              x={index * (BAR.width + BAR.gap)}
              y={BAR.tallest - height}
              width={BAR.width}
              height={height}
              rx={Math.min(3, height / 2)}
              fill={start >= from ? accent : grey}
            />
          );
        })}
      </Svg>
    </View>
  );
}
