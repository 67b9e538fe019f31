import { NO_ROW, SIDE_WORDS, SIDES, STAGE_WORDS, type ReportLine } from '@defray/core';
import { compact, omit, pickBy } from 'es-toolkit';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Badge,
  EmptyState,
  IconTile,
  List,
  Money,
  Note,
  Row,
  type RowPosition,
  Screen,
  Segmented,
  Skeleton,
  SubtitleLine,
  Text,
} from '@/components/ui';
import { useExpenseTypes } from '@/features/chart/use-expense-types';
import { DealRow } from '@/features/crm/deal-row';
import { useFormat } from '@/lib/format';
import { useListProps, usePages, useRoute } from '@/lib/query';
import { ExportChip } from './export-chip';
import { useFilterOptions } from './use-filter-options';
import { type ReportView, useReportView } from './use-report-view';
import { useReportWords } from './use-report-words';

/** What one figure of a report is made of. */
export function ReportLinesScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const view = useReportView();
  const { query, text, kind, chosen } = view;
  const { row: rowId, stage, side } = chosen;
  const { nameOf } = useReportWords(view);
  const { filterName } = useFilterOptions();
  const { data: report, isLoading } = useRoute('getReport', { query });
  const list = useListProps(usePages('listReportLines', { query: { ...query, row: rowId, stage, side } }));

  const row = report?.rows.find(({ id }) => (id ?? NO_ROW) === rowId);
  const figures = rowId === undefined ? report && { ...report, amount: report.total } : row;
  const amount = stage ? figures?.budget?.[stage] : figures?.[side === 'spending' ? 'against' : 'amount'];
  const filters = kind.filters.map((filter) => filterName(filter, query[`${filter}Id`]));

  function sectionOf({ paidOn, date, stage: own, source }: ReportLine) {
    if (paidOn) return t('reports.lines.paidOn', { date: format.shortDate(paidOn) });
    return source === 'line' || view.isBudgets ? text.words(STAGE_WORDS[own]) : format.month(date);
  }

  return (
    <Screen
      title={row ? nameOf(row) : text.words(kind.title)}
      subtitle={compact([view.periodName, stage && text.words(STAGE_WORDS[stage]), ...filters]).join(' · ')}
      back={{ pathname: '/reports', params: pickBy(omit(chosen, ['row', 'stage', 'side']), Boolean) }}
      actions={<ExportChip view={view} />}
      toolbar={
        query.report === 'sales' && (
          <Segmented
            label={text.words(kind.title)}
            options={SIDES.map((value) => ({ value, label: text.words(SIDE_WORDS[value]) }))}
            value={side ?? 'earning'}
            onChange={(value) => view.choose({ side: value })}
          />
        )
      }
      scroll={false}
    >
      <List
        {...list}
        keyOf={({ id }) => id}
        tabIndex={0}
        sectionOf={sectionOf}
        renderItem={(line, position) =>
          line.deal ? (
            <DealRow line={line} deal={line.deal} position={position} />
          ) : (
            <LineRow view={view} line={line} position={position} filterName={filterName} />
          )
        }
        header={
          <View className="px-0.5">
            {amount ? <Money amount={amount} variant="display" /> : isLoading && <Skeleton className="my-1 h-8 w-44" />}
            <Text variant="secondary">{text.counts}</Text>
          </View>
        }
        footer={
          list.items?.some(({ recordId, deal }) => !recordId && !deal) && <Note>{t('reports.lines.closed')}</Note>
        }
        empty={<EmptyState icon="list" tone="muted" title={t('reports.lines.empty')} />}
      />
    </Screen>
  );
}

type LineRowProps = Pick<ReturnType<typeof useFilterOptions>, 'filterName'> & {
  view: ReportView;
  line: ReportLine;
  position: RowPosition;
};

function LineRow({ view: { kind, text, isBudgets }, line, position, filterName }: LineRowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const type = useExpenseTypes().typeOf(line.typeId);
  const { recordId, source, against } = line;
  const documentLabel = line.number ?? (source === 'vendor' && t('reports.lines.vendor'));
  const personName = filterName('person', line.chargeToId);
  const targetName = filterName('project', line.projectId) || filterName('department', line.departmentId);
  const held = kind.against && against && { label: text.words(kind.against), amount: format.shortMoney(against) };
  const remark = held ? t('reports.against', held) : isBudgets && source === 'trip' && t('reports.lines.trip');

  return (
    <Row
      position={position}
      leading={<IconTile name={type?.icon ?? 'plane'} tone={type?.colour ?? 'info'} />}
      title={line.title || (type?.name ?? t('documents.kinds.travel_request'))}
      subtitle={
        <>
          <SubtitleLine parts={compact([documentLabel, format.shortDate(line.date)])} />
          <Text variant="secondary" numberOfLines={2}>
            {compact([personName, targetName]).join(' · ')}
          </Text>
        </>
      }
      value={<Money amount={line.amount} />}
      badge={line.reversal ? <Badge label={t('reports.lines.reversal')} /> : remark}
      chevron={Boolean(recordId)}
      onPress={
        recordId
          ? () => router.push(`/${source === 'vendor' ? 'direct-payments' : 'documents'}/${recordId}`)
          : undefined
      }
    />
  );
}
