import { GROUPING_WORDS, REPORTS, type Report } from '@defray/core';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Pending } from '@/components/pending';
import { Banner, Money, PRESSABLE, Screen, Skeleton, Text } from '@/components/ui';
import { SalesNotices } from '@/features/crm/sales-notices';
import { useErrorText } from '@/lib/api';
import { useFormat } from '@/lib/format';
import { useRoute } from '@/lib/query';
import { useRefreshOnReturn } from '@/lib/use-refresh-on-return';
import { ExportChip } from './export-chip';
import { FilterChips } from './filter-chips';
import { MonthTrend } from './month-trend';
import { openLines } from './open-lines';
import { ReportBody, RowOptions } from './report-body';
import { TabStrip } from './tab-strip';
import { useReportNames } from './use-report-names';
import { type ReportView, useReportView } from './use-report-view';
import { useReportWords } from './use-report-words';

/** Shows any row of core's `REPORTS`. */
export function ReportsScreen() {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const view = useReportView();
  const { query, kind, text, choose } = view;
  const { data: report, error, refetch } = useRoute('getReport', { query });
  const reportNames = useReportNames(query.report);
  useRefreshOnReturn('getReport');

  return (
    <Screen
      title={t('reports.title')}
      width="full"
      onRefresh={refetch}
      actions={report && <ExportChip view={view} report={report} />}
      toolbar={
        <>
          <TabStrip
            label={t('reports.report')}
            options={reportNames.map((value) => ({ value, label: text.words(REPORTS[value].title) }))}
            value={query.report}
            onChange={(name) => choose({ report: name, by: undefined })}
          />
          <FilterChips view={view} />
        </>
      }
    >
      {error && report && (
        <Banner tone="warning" action={{ label: t('common.retry'), onPress: refetch }}>
          {errorText(error)}
        </Banner>
      )}
      {(report || !error) && <Headline view={view} report={report} />}
      {report && query.report === 'sales' && <SalesNotices {...report} />}
      <TabStrip
        label={t('reports.groupBy')}
        options={kind.groupings.map((value) => ({ value, label: text.words(GROUPING_WORDS[value]) }))}
        value={query.by}
        onChange={(by) => choose({ by })}
      />
      <RowOptions view={view} />
      {report && <ReportBody key={JSON.stringify(query)} view={view} report={report} />}
      {!report && <Pending error={error} onRetry={refetch} />}
    </Screen>
  );
}

function Headline({ view, report }: { view: ReportView; report: Report | undefined }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { comparisonOf } = useReportWords(view);
  const comparison = report && comparisonOf(report);
  return (
    <View className="min-h-21 px-0.5">
      <Text variant="secondary">{view.text.counts}</Text>
      <View className="min-h-12 flex-row flex-wrap items-end justify-between gap-x-3">
        {report ? (
          <Pressable
            role="button"
            aria-label={t('reports.openTotal', { amount: money(report.total) })}
            onPress={() => openLines(view)}
            className={`min-h-11 justify-center ${PRESSABLE}`}
          >
            <Money amount={report.total} variant="display" />
          </Pressable>
        ) : (
          <Skeleton className="my-1.5 h-8 w-44" />
        )}
        {view.kind.groupings.includes('month') && <MonthTrend view={view} />}
      </View>
      {comparison ? <Text variant="secondary">{comparison}</Text> : null}
    </View>
  );
}
