import type { Policy } from '@defray/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pending } from '@/components/pending';
import { Banner, EmptyState, Screen, Segmented, Text } from '@/components/ui';
import { useDirectory } from '@/features/members/use-directory';
import { useLaterScreens } from '@/features/shell/later-screen';
import { MyStandards } from '@/features/standards/my-standards';
import { useOnline } from '@/lib/api';
import { useFormat } from '@/lib/format';
import { useChange, useRoute } from '@/lib/query';

export const usePolicy = () => useRoute('getPolicy', {}, { staleTime: 15_000 });

/** The Markdown reader is too large to load before the first screen. */
function Body({ body }: Pick<Policy, 'body'>) {
  const { data: later, error, refetch } = useLaterScreens();
  if (later) return <later.PolicyText body={body} />;
  return <Pending error={error} onRetry={refetch} />;
}

function Published({ policy }: { policy: Policy }) {
  const { version, summary, body, publishedAt, publishedById } = policy;
  const { t } = useTranslation();
  const format = useFormat();
  const { nameOf } = useDirectory();
  return (
    <>
      <Text variant="secondary" className="px-0.5">
        {t('policy.published', { version, date: format.shortDate(publishedAt), name: nameOf(publishedById) })}
      </Text>
      {summary ? <Banner icon="history">{summary}</Banner> : null}
      <Body body={body} />
    </>
  );
}

/** Showing the policy is what marks it read. */
function InForce() {
  const { t } = useTranslation();
  const online = useOnline();
  const { data, error, refetch } = useRoute('getPolicy');
  const { mutate: markRead } = useChange('markPolicyRead');
  const unreadVersion = data?.unread && online ? data.policy?.version : undefined;
  useEffect(() => {
    if (unreadVersion) markRead({ body: { version: unreadVersion } });
  }, [markRead, unreadVersion]);

  if (!data) return <Pending error={error} onRetry={refetch} />;
  if (!data.policy) return <EmptyState icon="book-open" title={t('policy.none')} message={t('policy.noneHint')} />;
  return <Published policy={data.policy} />;
}

export function Rules() {
  const { t } = useTranslation();
  const [tab, setTab] = useState<'policy' | 'standards'>('policy');
  return (
    <>
      <Segmented
        label={t('policy.entry')}
        options={[
          { value: 'policy', label: t('policy.short') },
          { value: 'standards', label: t('standards.mine') },
        ]}
        value={tab}
        onChange={setTab}
      />
      {tab === 'policy' ? <InForce /> : <MyStandards />}
    </>
  );
}

export function PolicyScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('policy.title')} back="/">
      <Rules />
    </Screen>
  );
}

export function PolicyVersionScreen() {
  const { t } = useTranslation();
  const version = Number(useLocalSearchParams<{ version: string }>().version);
  const { data, error, refetch } = useRoute('getPolicyVersion', { params: { version } }, { staleTime: Infinity });
  const latest = usePolicy().data?.policy?.version ?? version;
  return (
    <Screen title={t('policy.title')} back="/policy">
      {data && latest > version && (
        <Banner tone="muted" action={{ label: t('policy.read'), onPress: () => router.push('/policy') }}>
          {t('policy.replaced', { version: latest })}
        </Banner>
      )}
      {data && <Published policy={data} />}
      {!data && <Pending error={error} onRetry={refetch} />}
    </Screen>
  );
}
