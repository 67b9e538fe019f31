import type { Chart } from '@defray/core';
import { groupBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, EmptyState, List, NoMatch, TextLink } from '@/components/ui';
import { useFormat } from '@/lib/format';
import { search } from '@/lib/search';
import { OrderSheet } from './order-sheet';
import { openType, PairRow } from './pair-row';
import { labelOf, typesInUse } from './subject-tree';
import type { ChartListProps } from './use-chart';

function pairsByParent(chart: Chart, query: string) {
  const pairs = typesInUse(chart).map((type) => ({ type, subject: chart.subjects.get(type.subjectId) }));
  const found = search(pairs, query, ({ type, subject }) => `${type.name} ${labelOf(subject)}`);
  return Object.values(groupBy(found, ({ subject }) => subject?.parentId ?? '')).flat();
}

export function PairList({ chart, query, error, onRefresh }: ChartListProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [isOrdering, setOrdering] = useState(false);
  const pairs = chart && pairsByParent(chart, query);
  const aside = format.list(chart?.postedToAside().map(labelOf) ?? []);
  return (
    <>
      <List
        {...{ error, onRefresh }}
        key={query}
        items={pairs}
        header={aside !== '' && <Banner tone="warning">{t('chart.setAside', { subjects: aside })}</Banner>}
        keyOf={({ type }) => type.id}
        sectionOf={({ subject }) =>
          labelOf(chart?.subjects.get(subject?.parentId ?? '')) || t('chart.subject.topLevel')
        }
        renderItem={(pair, position) => <PairRow {...pair} position={position} onPress={() => openType(pair.type)} />}
        empty={
          query ? (
            <NoMatch query={query} />
          ) : (
            <EmptyState icon="tag" title={t('chart.noPairs')} message={t('chart.noPairsHint')} />
          )
        }
        footer={
          !query &&
          pairs?.[1] && (
            <TextLink label={t('chart.order.title')} onPress={() => setOrdering(true)} className="self-center px-4" />
          )
        }
      />
      {chart && isOrdering && <OrderSheet types={typesInUse(chart)} onClose={() => setOrdering(false)} />}
    </>
  );
}
