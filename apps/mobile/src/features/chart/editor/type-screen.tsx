import { BOOKKEEPERS, type Chart, type ExpenseType } from '@defray/core';
import { compact } from 'es-toolkit';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Button, ErrorState, Screen, Segmented, SkeletonRows, useWide } from '@/components/ui';
import { RoleGate } from '@/features/settings/role-gate';
import { useErrorText } from '@/lib/api';
import { PairRow } from '../pair-row';
import { useChart } from '../use-chart';
import { FormPreview } from './form-preview';
import { PairActivity } from './pair-activity';
import { TypeSettings } from './type-settings';
import { blankType } from './type-values';
import { useTypeForm } from './use-type-form';

export function TypeScreen() {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { id, subjectId } = useLocalSearchParams<{ id?: string; subjectId?: string }>();
  const { chart, error, onRefresh } = useChart();
  const [resets, setResets] = useState(0);
  const stored = id ? chart?.types.get(id) : blankType(subjectId);
  const fault = error ?? (chart && errorText({ code: 'not_found' }));

  return (
    <RoleGate title={t('chart.title')} roles={BOOKKEEPERS}>
      {chart && stored ? (
        // When someone else changes the type, the editor starts again from theirs, with the user's changes on top.
        <TypeEditor
          key={JSON.stringify([stored, resets])}
          chart={chart}
          stored={stored}
          onReset={() => setResets(resets + 1)}
        />
      ) : (
        <Screen title={t('chart.title')} back="/settings/chart">
          {fault ? <ErrorState message={fault} onRetry={onRefresh} /> : <SkeletonRows />}
        </Screen>
      )}
    </RoleGate>
  );
}

type Tab = 'settings' | 'preview' | 'history';

function TypeEditor({ chart, stored, onReset }: { chart: Chart; stored: ExpenseType; onReset: () => void }) {
  const { t } = useTranslation();
  const wide = useWide();
  const editor = useTypeForm(chart, stored);
  const { form, type, subject } = editor;
  const [chosenTab, setTab] = useState<Tab>('settings');
  const isNew = !stored.id;
  const tabs = compact<Tab | false>(['settings', !wide && 'preview', !isNew && 'history']);
  const tab = tabs.includes(chosenTab) ? chosenTab : 'settings';

  function save(archived: boolean) {
    setTab('settings');
    return editor.save(archived);
  }

  function discard() {
    editor.forgetUnsaved();
    onReset();
  }

  return (
    <Screen
      title={isNew ? t('chart.editor.newTitle') : stored.name}
      subtitle={stored.archived ? t('chart.archive.isArchived') : undefined}
      back="/settings/chart"
      width={wide ? 'full' : 'readable'}
      toolbar={
        <form.AppForm>
          {tabs.length > 1 && (
            <Segmented
              label={t('chart.title')}
              options={tabs.map((value) => ({ value, label: t(`chart.editor.tabs.${value}`) }))}
              value={tab}
              onChange={setTab}
            />
          )}
          <form.Refusal />
        </form.AppForm>
      }
      footer={
        <>
          {!isNew && (
            <Button
              variant="secondary"
              label={t(stored.archived ? 'chart.archive.restore' : 'chart.archive.action')}
              disabled={editor.isSaving}
              onPress={() => save(!stored.archived)}
            />
          )}
          <Button
            label={t('common.save')}
            loading={editor.isSaving}
            onPress={() => save(stored.archived)}
            className="flex-1"
          />
        </>
      }
    >
      <View className="flex-row items-start gap-6">
        <View className="flex-1 gap-3">
          {/* Hidden and not removed, so that a refusal finds its field from any tab. */}
          <View className={tab === 'settings' ? 'gap-3' : 'hidden'}>
            {editor.wasRestored && (
              <Banner icon="history" action={{ label: t('chart.editor.discard'), onPress: discard }}>
                {t('chart.editor.restored')}
              </Banner>
            )}
            <PairRow position="only" type={type} subject={subject} />
            <TypeSettings {...editor} chart={chart} stored={stored} />
          </View>
          {tab === 'preview' && <FormPreview type={type} />}
          {tab === 'history' && <PairActivity chart={chart} type={stored} />}
        </View>
        {wide && (
          <View className="top-0.5 w-[44%] max-w-100 gap-3 rounded-panel border border-rule p-4 web:sticky">
            <FormPreview type={type} />
          </View>
        )}
      </View>
    </Screen>
  );
}
