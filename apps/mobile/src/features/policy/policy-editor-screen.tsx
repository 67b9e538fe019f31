import { ADMINS, MAX_POLICY_LENGTH, newPolicy, type NewPolicy, type Policy } from '@defray/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pending } from '@/components/pending';
import { Banner, Button, confirm, EmptyState, IconButton, Screen, Segmented, TextField, toast } from '@/components/ui';
import { RoleGate } from '@/features/settings/role-gate';
import { useErrorText } from '@/lib/api';
import { useChange, useRoute } from '@/lib/query';
import { useCompany, useMe } from '@/lib/session';
import { unsavedForm } from '@/lib/unsaved-form';
import { PolicyInput } from './policy-input';
import { PolicyText } from './policy-text';
import { PolicyVersions } from './policy-versions';

const TABS = ['write', 'preview', 'versions'] as const;

type Draft = Required<NewPolicy>;

export function PolicyEditorScreen() {
  const { t } = useTranslation();
  const { data, error, refetch } = useRoute('getPolicy');
  return (
    <RoleGate title={t('policy.title')} roles={ADMINS}>
      {data ? (
        <Editor inForce={data.policy} />
      ) : (
        <Screen title={t('policy.title')} back="/settings">
          {<Pending error={error} onRetry={refetch} />}
        </Screen>
      )}
    </RoleGate>
  );
}

function Editor({ inForce }: { inForce: Policy | null }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const publishing = useChange('publishPolicy');
  const unsaved = unsavedForm<Draft>('unsaved-policy.v1', useMe().id, useCompany().id);
  const [typed, setTyped] = useState(unsaved.read);
  const [tab, setTab] = useState<(typeof TABS)[number]>('write');
  const [fault, setFault] = useState<string>();
  const latest = inForce?.version ?? 0;
  const draft = typed ?? { body: inForce?.body ?? '', summary: '', replaces: latest };

  function keep(next: Draft | null) {
    setTyped(next);
    setFault(undefined);
    if (next) unsaved.keep(next);
    else unsaved.forget();
  }

  async function publish() {
    const body = draft.body.trim();
    if (!body) return setFault(t('policy.empty'));
    if (body.length > MAX_POLICY_LENGTH) return setFault(t('policy.tooLong', { limit: MAX_POLICY_LENGTH }));
    if (body === inForce?.body) return setFault(errorText({ code: 'policy_unchanged' }));
    const question = { title: t('policy.question', { version: latest + 1 }), message: t('policy.effect') };
    if (!(await confirm({ ...question, confirmLabel: t('policy.publish') }))) return;
    try {
      const { version } = await publishing.mutateAsync({ body: { ...draft, replaces: latest } });
      keep(null);
      setTab('versions');
      toast(t('policy.done', { version }));
    } catch (error) {
      setFault(errorText(error));
    }
  }

  return (
    <Screen
      title={t('policy.title')}
      subtitle={t(typed ? 'policy.draftKept' : inForce ? 'policy.inForce' : 'policy.none', { version: latest })}
      back="/settings"
      scroll={tab !== 'versions'}
      actions={
        typed && (
          <IconButton
            icon="undo-2"
            label={t('policy.discard')}
            onPress={() => {
              keep(null);
              toast(t('policy.discarded'), { undo: () => keep(typed) });
            }}
            className="-mr-2"
          />
        )
      }
      toolbar={
        <Segmented
          label={t('policy.title')}
          options={TABS.map((value) => ({ value, label: t(`policy.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      }
      footer={
        tab !== 'versions' && (
          <View className="flex-1 gap-2.5">
            {fault ? <Banner tone="danger">{fault}</Banner> : null}
            <Button
              label={t('policy.publishVersion', { version: latest + 1 })}
              loading={publishing.isPending}
              onPress={publish}
            />
          </View>
        )
      }
    >
      {tab !== 'versions' && draft.replaces !== latest && (
        <Banner tone="warning">{t('policy.overtaken', { version: latest })}</Banner>
      )}
      {tab === 'write' && (
        <>
          <PolicyInput value={draft.body} onChange={(body) => keep({ ...draft, body })} />
          <TextField
            label={t('policy.summary')}
            placeholder={t('common.optional')}
            hint={t('policy.summaryHint')}
            maxLength={newPolicy.shape.summary.unwrap().maxLength ?? undefined}
            value={draft.summary}
            onChangeText={(summary) => keep({ ...draft, summary })}
          />
        </>
      )}
      {tab === 'preview' &&
        (draft.body.trim() ? (
          <PolicyText body={draft.body} />
        ) : (
          <EmptyState icon="eye" tone="muted" title={t('policy.empty')} />
        ))}
      {tab === 'versions' && <PolicyVersions latest={latest} />}
    </Screen>
  );
}
