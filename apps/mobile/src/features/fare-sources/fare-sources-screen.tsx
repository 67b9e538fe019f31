import { ADMINS } from '@defray/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pending } from '@/components/pending';
import { Badge, IconTile, Note, Panel, Row, Screen, SectionHeader } from '@/components/ui';
import { RoleGate } from '@/features/settings/role-gate';
import { useAll, useRoute } from '@/lib/query';
import { FarePolicyPanel } from './fare-policy-panel';
import { SourceRow } from './source-row';
import { SourceSheet } from './source-sheet';

export function FareSourcesScreen() {
  const { t } = useTranslation();
  const sources = useAll('listFareSources');
  const policy = useRoute('getFarePolicy');
  const sheet = useRoute('listSheetFares', { query: { limit: 1 } });
  const [openId, setOpenId] = useState<string>();
  const open = sources.data?.find(({ id }) => id === openId);
  const error = sources.error ?? policy.error ?? sheet.error;
  const reload = () => Promise.all([sources, policy, sheet].map(({ refetch }) => refetch()));
  const title = t('fareSources.title');
  const waiting = <Pending error={error} onRetry={reload} />;

  return (
    <RoleGate title={title} roles={ADMINS}>
      <Screen title={title} back="/settings" onRefresh={reload}>
        {sources.data && policy.data && sheet.data ? (
          <>
            <FarePolicyPanel policy={policy.data} />
            <SectionHeader title={t('fareSources.sources')} />
            <Panel>
              {sources.data
                .filter(({ kind }) => kind !== 'sheet' || sheet.data.total > 0)
                .map((source) => (
                  <SourceRow key={source.id} source={source} onPress={() => setOpenId(source.id)} />
                ))}
              <Row
                leading={<IconTile name="smartphone" tone="violet" />}
                title={t('fareSources.quotes')}
                subtitle={t('fareSources.quotesHint')}
                badge={t('fareSources.alwaysOn')}
              />
            </Panel>
            <Note icon="server">{t('fareSources.connect')}</Note>
            <SectionHeader title={t('fareSources.sheet.title')} />
            <SheetSummary {...sheet.data} />
          </>
        ) : (
          waiting
        )}
        {open && <SourceSheet source={open} onClose={() => setOpenId(undefined)} />}
      </Screen>
    </RoleGate>
  );
}

function SheetSummary({ total, expired }: { total: number; expired: number }) {
  const { t } = useTranslation();
  return (
    <Row
      position="only"
      leading={<IconTile name={total > 0 ? 'file-text' : 'file-up'} tone="accent" />}
      title={total > 0 ? t('fareSources.sheet.fares', { count: total }) : t('fareSources.sheet.import')}
      subtitle={t('fareSources.sheet.summary')}
      badge={expired > 0 && <Badge tone="warning" label={t('fareSources.sheet.someExpired', { number: expired })} />}
      chevron
      onPress={() => router.push(total > 0 ? '/settings/fare-sheet' : '/settings/import-fares')}
    />
  );
}
