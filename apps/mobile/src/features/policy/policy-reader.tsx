import type { Policy } from '@defray/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pending } from '@/components/pending';
import { Banner, Button, Chip, EmptyState, Screen, Segmented, Sheet, Text, TextLink } from '@/components/ui';
import { useDirectory } from '@/features/members/use-directory';
import { MyStandards } from '@/features/standards/my-standards';
import { useOnline } from '@/lib/api';
import { useFormat } from '@/lib/format';
import { useChange, useRoute } from '@/lib/query';
import { PolicyText } from './policy-text';

const usePolicy = () => useRoute('getPolicy', {}, { staleTime: 15_000 });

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
      <PolicyText body={body} />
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

function Rules() {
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

/** For a form's header. The sheet lies over the form, so nothing that was typed is lost. */
export function PolicyChip() {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  if (!usePolicy().data?.policy) return null;
  return (
    <>
      <Chip icon="book-open" label={t('policy.short')} onPress={() => setOpen(true)} />
      <Sheet
        open={open}
        onClose={close}
        title={t('policy.title')}
        footer={<Button label={t('policy.backToForm')} onPress={close} className="flex-1" />}
      >
        <Rules />
      </Sheet>
    </>
  );
}

/** On Home, until the newest version has been read. */
export function PolicyBanner() {
  const { t } = useTranslation();
  const { policy, unread } = usePolicy().data ?? {};
  if (!policy || !unread) return null;
  const news = t(policy.version === 1 ? 'policy.isNew' : 'policy.isUpdated');
  return (
    <Banner icon="book-open" action={{ label: t('policy.read'), onPress: () => router.push('/policy') }}>
      {policy.summary ? t('policy.withSummary', { news, summary: policy.summary }) : news}
    </Banner>
  );
}

/** On a document: the version that it was submitted under. */
export function PolicyLink({ version }: { version: number | null }) {
  const { t } = useTranslation();
  if (!version) return null;
  return (
    <TextLink
      label={t('policy.submittedUnder', { version })}
      onPress={() => router.push(`/policy/${version}`)}
      className="-my-1 self-start px-0.5"
    />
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
