import { BOOKKEEPERS, type Subject } from '@defray/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, Screen, SearchField, Segmented } from '@/components/ui';
import { RoleGate } from '@/features/settings/role-gate';
import { ArchiveList } from './archive-list';
import { ImportSheet } from './chart-imports';
import { PairList } from './pair-list';
import { SubjectList } from './subject-list';
import { SubjectSheet } from './subject-sheet';
import { subjectsInUse, typesInUse } from './subject-tree';
import { useChart } from './use-chart';

const TABS = ['pairs', 'subjects', 'archived'] as const;

export function ChartScreen() {
  const { t } = useTranslation();
  const source = useChart();
  const params = useLocalSearchParams();
  const [typed, setTyped] = useState('');
  const [open, setOpen] = useState<{ subject?: Subject } | 'import'>();
  const close = () => setOpen(undefined);

  const { chart } = source;
  const tab = TABS.find((name) => name === params.tab) ?? 'pairs';
  const list = { ...source, query: useDeferredValue(typed).trim(), onOpen: (subject: Subject) => setOpen({ subject }) };
  const counts = chart && { pairs: typesInUse(chart).length, subjects: subjectsInUse(chart).length, archived: 0 };

  return (
    <RoleGate title={t('chart.title')} roles={BOOKKEEPERS}>
      <Screen
        title={t('chart.title')}
        subtitle={t('chart.summary')}
        back="/settings"
        scroll={false}
        actions={
          <IconButton
            icon="file-up"
            label={t('chart.imports.title')}
            onPress={() => setOpen('import')}
            className="-mr-2"
          />
        }
        toolbar={
          <>
            <SearchField label={t('chart.search')} value={typed} onChangeText={setTyped} />
            <Segmented
              label={t('chart.title')}
              options={TABS.map((value) => ({ value, label: t(`chart.tabs.${value}`), count: counts?.[value] }))}
              value={tab}
              onChange={(next) => router.setParams({ tab: next })}
            />
          </>
        }
        footer={
          tab !== 'archived' && (
            <Button
              icon="plus"
              label={t(tab === 'pairs' ? 'chart.newPair' : 'chart.subject.add')}
              onPress={() => (tab === 'pairs' ? router.push('/settings/chart/types/new') : setOpen({}))}
              className="flex-1"
            />
          )
        }
      >
        {tab === 'pairs' && <PairList {...list} />}
        {tab === 'subjects' && <SubjectList {...list} />}
        {tab === 'archived' && <ArchiveList {...list} />}
        {open === 'import' && <ImportSheet onClose={close} />}
        {chart && typeof open === 'object' && <SubjectSheet {...open} chart={chart} onClose={close} />}
      </Screen>
    </RoleGate>
  );
}
