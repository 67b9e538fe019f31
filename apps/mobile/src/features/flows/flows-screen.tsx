import { ADMINS, type ApprovalFlow, DOCUMENT_KINDS, type DocumentKind } from '@defray/core';
import { isEqual, pick } from 'es-toolkit';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pending } from '@/components/pending';
import { Banner, Button, Note, Panel, RadioRow, Screen, Segmented, SideBySide, toast } from '@/components/ui';
import { RoleGate } from '@/features/settings/role-gate';
import { useErrorText } from '@/lib/api';
import { useAll, useChange } from '@/lib/query';
import { useCompany, useMe } from '@/lib/session';
import { unsavedForm } from '@/lib/unsaved-form';
import { FlowSteps } from './flow-steps';
import { TryIt } from './try-it';

type Edits = Partial<Record<DocumentKind, ApprovalFlow>>;

const MODES = ['fixed', 'flexible'] as const;

export function FlowsScreen() {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const params = useLocalSearchParams<{ kind?: string }>();
  const docType = DOCUMENT_KINDS.find((kind) => kind === params.kind) ?? 'claim';
  const { data, error, refetch } = useAll('listFlows');
  const save = useChange('saveFlow');
  const unsaved = unsavedForm<Edits>('flows.v1', useMe().id, useCompany().id);
  const [edits, setEdits] = useState(() => unsaved.read() ?? {});

  const listed = data?.find((flow) => flow.docType === docType);
  const saved = listed && pick(listed, ['docType', 'mode', 'steps']);
  const flow = saved && (edits[docType] ?? saved);
  const isEdited = !isEqual(flow, saved);

  function edit(changed: ApprovalFlow | undefined) {
    const all = { ...edits, [docType]: changed };
    setEdits(all);
    unsaved.keep(all);
    save.reset();
  }

  function onSuccess() {
    edit(undefined);
    toast(t('common.saved'));
  }

  return (
    <RoleGate title={t('flows.title')} roles={ADMINS}>
      <Screen
        title={t('flows.title')}
        subtitle={t(isEdited ? 'flows.unsaved' : 'flows.summary')}
        back="/settings"
        toolbar={
          <Segmented
            label={t('flows.title')}
            options={DOCUMENT_KINDS.map((value) => ({ value, label: t(`inbox.kinds.${value}`) }))}
            value={docType}
            onChange={(kind) => router.setParams({ kind })}
          />
        }
        footer={
          flow &&
          isEdited && (
            <View className="flex-1 gap-2.5">
              {save.error ? <Banner tone="danger">{errorText(save.error)}</Banner> : <Note>{t('flows.effect')}</Note>}
              <SideBySide>
                <Button variant="secondary" label={t('form.discard')} onPress={() => edit(undefined)} />
                <Button
                  label={t('common.save')}
                  loading={save.isPending}
                  onPress={() => save.mutate({ params: { docType }, body: flow }, { onSuccess })}
                  className="flex-1"
                />
              </SideBySide>
            </View>
          )
        }
      >
        {!flow && <Pending error={error} onRetry={refetch} />}
        {flow && (
          <>
            <Panel role="radiogroup" aria-label={t('flows.mode')}>
              {MODES.map((mode) => (
                <RadioRow
                  key={mode}
                  title={t(`flows.${mode}.label`)}
                  subtitle={t(`flows.${mode}.hint`)}
                  checked={flow.mode === mode}
                  onChange={() => edit({ ...flow, mode })}
                />
              ))}
            </Panel>
            {flow.mode === 'fixed' && <FlowSteps steps={flow.steps} onChange={(steps) => edit({ ...flow, steps })} />}
            <TryIt flow={flow} />
          </>
        )}
      </Screen>
    </RoleGate>
  );
}
