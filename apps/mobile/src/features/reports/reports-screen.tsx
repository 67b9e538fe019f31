import { dateIn } from '@defray/core';
import { upperFirst } from 'es-toolkit';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Banner,
  Chip,
  ChipRow,
  EmptyState,
  ErrorState,
  Money,
  Note,
  Screen,
  Segmented,
  Skeleton,
  SkeletonRows,
  Text,
} from '@/components/ui';
import { useRefreshOnReturn } from '@/features/documents/use-refresh-on-return';
import { useErrorText } from '@/lib/api';
import { useFormat } from '@/lib/format';
import { useRoute } from '@/lib/query';
import { useCompany } from '@/lib/session';
import { MonthTrend } from './month-trend';
import { changeOf, PERIOD_NAMES, periodOf, type Span } from './periods';
import { RankedBars } from './ranked-bars';

const GROUPINGS = ['type', 'department', 'project', 'person'] as const;

export function ReportsScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const errorText = useErrorText();
  const params = useLocalSearchParams();
  const today = dateIn(useCompany().timeZone, new Date());
  const by = GROUPINGS.find((grouping) => grouping === params.by) ?? 'type';
  const chosen = PERIOD_NAMES.find((name) => name === params.period) ?? 'quarter';
  const { unit, running, current, previous } = periodOf(chosen, today);
  const { data: report, error, refetch } = useRoute('getSpendingReport', { query: { by, ...current } });
  const { data: earlier } = useRoute('getSpendingReport', { query: { by, ...previous } });
  useRefreshOnReturn('getSpendingReport');

  function nameOf({ from }: Span) {
    const year = from.slice(0, 4);
    if (unit === 'quarter') return t('reports.quarter', { year, quarter: Math.ceil(Number(from.slice(5, 7)) / 3) });
    return unit === 'year' ? t('reports.year', { year }) : format.month(from);
  }
  const period = nameOf(current);
  const before = running ? t('reports.samePart', { period: nameOf(previous) }) : nameOf(previous);

  const change = report && changeOf(report.total, earlier?.total);
  const earlierAmounts = new Map(earlier?.rows.map(({ id, amount }) => [id, amount]));
  const bars = report?.rows.map(({ id, name, amount }) => ({
    key: id ?? '',
    label: name ?? t(`reports.without.${by}`),
    amount,
    before: earlierAmounts.get(id),
  }));

  return (
    <Screen
      title={t('reports.title')}
      onRefresh={refetch}
      toolbar={
        <ChipRow>
          {PERIOD_NAMES.map((name) => (
            <Chip
              key={name}
              label={t(`reports.periods.${name}`)}
              selected={name === chosen}
              onPress={() => router.setParams({ period: name })}
            />
          ))}
        </ChipRow>
      }
    >
      {error && report && (
        <Banner tone="warning" action={{ label: t('common.retry'), onPress: refetch }}>
          {errorText(error)}
        </Banner>
      )}
      <View className="min-h-20 justify-center px-0.5">
        <View className="flex-row flex-wrap items-end justify-between gap-x-3 gap-y-1">
          <View>
            <Text variant="secondary">{t('reports.paidIn', { period })}</Text>
            {report && <Money amount={report.total} variant="display" />}
            {!report && !error && <Skeleton className="my-1 h-8 w-44" />}
          </View>
          <MonthTrend from={current.from} to={running ? today : current.to} />
        </View>
        {change !== undefined && (
          <Text variant="secondary">
            {change === 0
              ? t('reports.same', { period: before })
              : t(change > 0 ? 'reports.more' : 'reports.less', {
                  percent: Math.abs(change).toLocaleString('en'),
                  period: before,
                })}
          </Text>
        )}
      </View>
      <Segmented
        label={t('reports.groupBy')}
        options={GROUPINGS.map((value) => ({ value, label: t(`reports.by.${value}`) }))}
        value={by}
        onChange={(next) => router.setParams({ by: next })}
      />
      {!bars && (error ? <ErrorState message={errorText(error)} onRetry={refetch} /> : <SkeletonRows />)}
      {bars?.length === 0 && (
        <EmptyState icon="chart-column" title={t('reports.empty', { period })} message={t('reports.hint')} />
      )}
      {bars && bars.length > 0 && (
        <>
          <RankedBars key={by} bars={bars} legend={{ current: period, previous: upperFirst(before) }} />
          {by === 'person' && <Note>{t('reports.byPerson')}</Note>}
        </>
      )}
    </Screen>
  );
}
