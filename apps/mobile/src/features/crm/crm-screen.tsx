import { ADMINS, type Crm } from '@defray/core';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pending } from '@/components/pending';
import { Badge, Button, confirm, IconTile, Note, Panel, Row, Screen } from '@/components/ui';
import { SectionHeader, Text, TextLink } from '@/components/ui';
import { ImportScreen } from '@/features/imports/import-screen';
import { RoleGate } from '@/features/settings/role-gate';
import { useFormat } from '@/lib/format';
import { useChange, useRoute } from '@/lib/query';
import { toastError } from '@/lib/toast-error';
import { LinkSheet } from './link-sheet';
import { LastResult } from './outcome';
import { UnconvertedNotices } from './unconverted-notices';

const POLL_MS = 2000;

export function CrmScreen() {
  const { t } = useTranslation();
  const { data: crm, error, refetch } = useRoute('getCrm');
  const sync = useChange('syncCrm');
  const removal = useChange('removeImportedDeals');
  const [isEditing, setEditing] = useState(false);
  const link = crm?.link;
  const isSyncing = link?.syncing;
  const hasDeals = crm && crm.deals + crm.accounts.all + crm.owners.all > 0;

  useEffect(() => {
    if (!isSyncing) return;
    const timer = setInterval(() => void refetch(), POLL_MS);
    return () => clearInterval(timer);
  }, [isSyncing, refetch]);

  async function removeImported() {
    const title = t('crm.file.removeQuestion');
    const question = { title, message: t('crm.file.removeHint'), confirmLabel: t('crm.file.remove'), danger: true };
    if (await confirm(question)) removal.mutate({}, { onError: toastError });
  }

  return (
    <RoleGate title={t('crm.title')} roles={ADMINS}>
      <Screen
        title={t('crm.title')}
        back="/settings"
        onRefresh={refetch}
        footer={
          link && (
            <Button
              icon="refresh-cw"
              label={t('crm.syncNow')}
              loading={sync.isPending || isSyncing}
              onPress={() => sync.mutate({}, { onError: toastError })}
              className="flex-1"
            />
          )
        }
      >
        {!crm && <Pending error={error} onRetry={refetch} />}
        {crm && (
          <>
            {hasDeals ? (
              <Deals {...crm} />
            ) : (
              <Text tone="muted" className="px-0.5">
                {t('crm.intro')}
              </Text>
            )}
            <SectionHeader
              title={t('crm.source')}
              action={hasDeals && !link ? { label: t('crm.file.remove'), onPress: removeImported } : undefined}
            />
            <Sources {...crm} onEdit={() => setEditing(true)} />
            {isEditing && <LinkSheet {...crm} onClose={() => setEditing(false)} />}
          </>
        )}
      </Screen>
    </RoleGate>
  );
}

function Deals(crm: Crm) {
  const { t } = useTranslation();
  const unmatched = crm.owners.all - crm.owners.matched;
  return (
    <>
      <View className="flex-row flex-wrap items-end justify-between px-0.5">
        <View>
          <Text variant="secondary">{t('crm.wonDeals')}</Text>
          <Text variant="display" tabular>
            {crm.deals.toLocaleString('en')}
          </Text>
        </View>
        <TextLink label={t('crm.report')} onPress={() => router.push('/reports?report=sales&period=all')} />
      </View>
      <UnconvertedNotices unconverted={crm.unconverted} />
      <SectionHeader title={t('crm.matching.title')} />
      <Panel>
        {(['owners', 'accounts'] as const).map((tab) => (
          <Row
            key={tab}
            leading={<IconTile name={tab === 'owners' ? 'users' : 'building'} tone="violet" />}
            title={t(`crm.matching.${tab}.entry`)}
            subtitle={t('crm.matching.tally', crm[tab])}
            badge={
              tab === 'owners' &&
              unmatched > 0 && <Badge tone="warning" label={t('crm.matching.left', { number: unmatched })} />
            }
            chevron
            onPress={() => router.push(`/settings/crm-matching?tab=${tab}`)}
          />
        ))}
      </Panel>
    </>
  );
}

function Sources({ link, canLink, onEdit }: Crm & { onEdit: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (link) {
    const isBehind = link.syncedAt !== link.result?.at;
    return (
      <>
        <Row
          position="only"
          leading={<IconTile name="globe" tone="info" />}
          title={t(`crm.kinds.${link.kind}.name`)}
          subtitle={`${link.url}\n${t('crm.link.hours', { count: link.everyHours })}`}
          chevron
          onPress={onEdit}
        />
        <LastResult {...link} />
        {link.syncedAt && isBehind && <Note icon="clock">{t('crm.asOf', { at: format.moment(link.syncedAt) })}</Note>}
      </>
    );
  }
  return (
    <>
      <Panel>
        <Row
          leading={<IconTile name="file-up" tone="accent" />}
          title={t('crm.file.title')}
          subtitle={t('crm.file.summary')}
          chevron
          onPress={() => router.push('/settings/import-deals')}
        />
        <Row
          leading={<IconTile name="globe" tone="info" />}
          title={t('crm.link.title')}
          subtitle={t('crm.link.summary')}
          chevron
          onPress={onEdit}
        />
      </Panel>
      {!canLink && <Note icon="server">{t('crm.link.noneAllowed')}</Note>}
    </>
  );
}

export function DealImportScreen() {
  const { t } = useTranslation();
  return (
    <ImportScreen
      kind="deals"
      title={t('crm.file.title')}
      intro={t('crm.file.intro')}
      back="/settings/crm"
      roles={ADMINS}
    />
  );
}
