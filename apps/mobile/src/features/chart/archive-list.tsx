import type { Subject } from '@defray/core';
import { useTranslation } from 'react-i18next';
import { EmptyState, IconTile, List, Row } from '@/components/ui';
import { search } from '@/lib/search';
import { openType, PairRow } from './pair-row';
import { labelOf, pathOf } from './subject-tree';
import type { ChartListProps } from './use-chart';

export function ArchiveList({
  chart,
  query,
  onOpen,
  ...loading
}: ChartListProps & { onOpen: (subject: Subject) => void }) {
  const { t } = useTranslation();
  const all = chart && [...chart.types.values(), ...chart.subjects.values()].filter(({ archived }) => archived);
  return (
    <List
      {...loading}
      items={
        all &&
        search(all, query, (item) =>
          'code' in item ? labelOf(item) : `${item.name} ${labelOf(chart.subjects.get(item.subjectId))}`,
        )
      }
      keyOf={({ id }) => id}
      sectionOf={(item) => t('code' in item ? 'chart.tabs.subjects' : 'chart.types')}
      renderItem={(item, position) =>
        'code' in item ? (
          <Row
            position={position}
            leading={<IconTile name="archive" tone="muted" />}
            title={labelOf(item)}
            subtitle={chart && pathOf(chart, item)}
            onPress={() => onOpen(item)}
          />
        ) : (
          <PairRow
            position={position}
            type={item}
            subject={chart?.subjects.get(item.subjectId)}
            onPress={() => openType(item)}
          />
        )
      }
      empty={
        <EmptyState
          icon="archive"
          tone="muted"
          title={query ? t('common.noMatch', { query }) : t('chart.archive.empty')}
          message={t('chart.archive.emptyHint')}
        />
      }
    />
  );
}
