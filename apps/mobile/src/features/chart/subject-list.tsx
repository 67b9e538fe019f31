import type { Chart, Subject } from '@defray/core';
import { xor } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipRow, EmptyState, Icon, IconButton, List, NoMatch, Row } from '@/components/ui';
import { search } from '@/lib/search';
import { ControlList } from './control-list';
import { labelOf, pathOf, subjectsInUse, treeOf } from './subject-tree';
import { SubjectUse } from './subject-use';
import type { ChartListProps } from './use-chart';

const VIEWS = ['all', 'free', 'controls'] as const;
/** A longer chart starts folded. */
const SHORT_CHART = 60;
const INDENT = 16;
const DEEPEST_INDENT = 3;

export function SubjectList({ onOpen, ...source }: ChartListProps & { onOpen: (subject: Subject) => void }) {
  const { chart, query, error, onRefresh } = source;
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('all');
  const [toggledIds, setToggledIds] = useState<string[]>([]);

  const inUse = chart ? subjectsInUse(chart) : [];
  const free = inUse.filter((subject) => chart?.isFree(subject));
  const isTree = view === 'all' && !query;
  const isOpen = ({ id }: Subject) => toggledIds.includes(id) === inUse.length > SHORT_CHART;
  const listed = (of: Chart) =>
    isTree
      ? treeOf(of, isOpen)
      : search(view === 'free' ? free : inUse, query, (one) => `${labelOf(one)} ${of.holderOf(one.id)?.name ?? ''}`);

  return (
    <>
      <ChipRow>
        {VIEWS.map((name) => (
          <Chip
            key={name}
            label={t(`chart.views.${name}`, { free: free.length })}
            selected={name === view}
            onPress={() => setView(name)}
          />
        ))}
      </ChipRow>
      {view === 'controls' ? (
        <ControlList {...source} />
      ) : (
        <List
          {...{ error, onRefresh }}
          key={`${view} ${query}`}
          items={chart && listed(chart).map((subject) => ({ chart, subject }))}
          keyOf={({ subject }) => subject.id}
          renderItem={({ chart, subject }, position) => {
            const count = chart.childCountOf(subject.id);
            const exportedAs = subject.exportUnderParent ? chart.subjects.get(subject.parentId ?? '') : undefined;
            return (
              <Row
                position={position}
                leading={isTree && <Indent depth={chart.chainOf(subject.parentId).length} />}
                overline={isTree ? undefined : pathOf(chart, subject)}
                title={labelOf(subject)}
                subtitle={
                  count > 0
                    ? t('chart.subject.children', { count })
                    : exportedAs && t('chart.subject.exportsAs', { code: exportedAs.code })
                }
                badge={<SubjectUse chart={chart} subject={subject} />}
                onPress={() => onOpen(subject)}
                trailing={
                  isTree &&
                  count > 0 && (
                    <IconButton
                      icon={isOpen(subject) ? 'chevron-up' : 'chevron-down'}
                      label={t(isOpen(subject) ? 'chart.subject.fold' : 'chart.subject.unfold', { code: subject.code })}
                      onPress={() => setToggledIds((ids) => xor(ids, [subject.id]))}
                    />
                  )
                }
              />
            );
          }}
          empty={
            query ? (
              <NoMatch query={query} />
            ) : (
              <EmptyState icon="link" title={t('chart.noFree')} message={t('chart.noFreeHint')} />
            )
          }
        />
      )}
    </>
  );
}

function Indent({ depth }: { depth: number }) {
  if (depth === 0) return null;
  return (
    <View style={{ marginLeft: Math.min(depth - 1, DEEPEST_INDENT) * INDENT }}>
      <Icon name="corner-down-right" tone="muted" size={16} />
    </View>
  );
}
