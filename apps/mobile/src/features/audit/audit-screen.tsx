import { AUDIT_TOPICS, type AuditEntry, type AuditTopic, BOOKKEEPERS, Chart, type PairChange } from '@defray/core';
import { omit } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Chip, ChipRow, EmptyState, List, Row, Screen, Text } from '@/components/ui';
import { useChangeText } from '@/features/chart/editor/use-change-text';
import { useChart } from '@/features/chart/use-chart';
import { MemberPicker } from '@/features/members/member-picker';
import { useDirectory } from '@/features/members/use-directory';
import { RoleGate } from '@/features/settings/role-gate';
import { useErrorText } from '@/lib/api';
import { useFormat } from '@/lib/format';
import { usePages } from '@/lib/query';
import { useAuditSentence } from './use-audit-sentence';
import { useSettingChanges } from './use-setting-changes';

const NO_CHART = new Chart([], []);

export function AuditScreen() {
  const { t } = useTranslation();
  return (
    <RoleGate title={t('audit.title')} roles={BOOKKEEPERS}>
      <AuditLog />
    </RoleGate>
  );
}

function AuditLog() {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const format = useFormat();
  const { nameOf, isReady } = useDirectory({});
  const { chart, error: chartError, onRefresh } = useChart();
  const sentenceOf = useAuditSentence();
  const settingChanges = useSettingChanges();
  const chartChanges = useChangeText(chart ?? NO_CHART);
  const [topic, setTopic] = useState<AuditTopic>();
  const [actorId, setActorId] = useState<string>();
  const [isPicking, setPicking] = useState(false);
  const entries = usePages('listAuditEntries', { query: { topic, actorId } });

  function changesOf(entry: AuditEntry) {
    const { subject: about, type, after } = entry;
    if (about !== 'expense_type' && about !== 'subject') return settingChanges(entry);
    // That it was created or archived is what the sentence says.
    const change = { ...entry, about, created: false, after: omit(after, ['archived']) } as PairChange;
    return type === 'changed' ? chartChanges(change) : [];
  }

  return (
    <Screen
      title={t('audit.title')}
      back="/settings"
      scroll={false}
      toolbar={
        <ChipRow>
          <Chip
            dropdown
            label={nameOf(actorId) || t('audit.anyone')}
            selected={Boolean(actorId)}
            onPress={() => setPicking(true)}
          />
          {AUDIT_TOPICS.map((one) => (
            <Chip
              key={one}
              label={t(`audit.topics.${one}`)}
              selected={one === topic}
              onPress={() => setTopic(one === topic ? undefined : one)}
            />
          ))}
        </ChipRow>
      }
    >
      <List
        items={chart && isReady ? entries.data : undefined}
        keyOf={({ id }) => String(id)}
        tabIndex={0}
        sectionOf={({ at }) => format.day(at)}
        renderItem={(entry, position) => (
          <Row
            position={position}
            leading={<Avatar id={entry.actorId} name={nameOf(entry.actorId)} />}
            title={<Text weight="medium">{sentenceOf(entry)}</Text>}
            subtitle={changesOf(entry).map((change) => (
              <Text key={change} variant="secondary">
                {change}
              </Text>
            ))}
            badge={format.time(entry.at)}
          />
        )}
        empty={<EmptyState icon="history" tone="muted" title={t('audit.none')} message={t('audit.noneHint')} />}
        error={entries.error ? errorText(entries.error) : chartError}
        onRefresh={() => Promise.all([entries.refetch(), onRefresh()])}
        onEndReached={entries.loadMore}
        loadingMore={entries.isFetchingNextPage}
      />
      <MemberPicker
        open={isPicking}
        onClose={() => setPicking(false)}
        title={t('audit.by')}
        filter={() => true}
        value={actorId}
        onChange={setActorId}
        action={actorId ? { label: t('audit.anyone'), onPress: () => setActorId(undefined) } : undefined}
      />
    </Screen>
  );
}
