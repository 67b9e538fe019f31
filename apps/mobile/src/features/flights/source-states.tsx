import type { SourceAnswer } from '@defray/core';
import { compact, partition } from 'es-toolkit';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Banner, EmptyState, Note, type IconName } from '@/components/ui';
import { useFormat } from '@/lib/format';
import { useCompany } from '@/lib/session';
import type { Lack } from './use-fares';

const LACK_ICONS: Record<Lack, IconName> = {
  offline: 'cloud-off',
  noAirport: 'train-front',
  noSources: 'plane',
  noFlights: 'calendar-days',
};

type LackProps = { lack: Lack; onRetry: () => unknown };

/** In place of the flights. */
export function LackState({ lack, onRetry }: LackProps) {
  const { t } = useTranslation();
  const maySetUp = useCompany().roles.includes('admin') && lack === 'noSources';
  const setUp = { label: t('compare.setUpSources'), onPress: () => router.push('/settings/fares') };
  const retry = lack === 'offline' ? { label: t('common.retry'), onPress: onRetry } : undefined;
  return (
    <EmptyState
      icon={LACK_ICONS[lack]}
      tone={retry ? 'warning' : 'info'}
      title={t(`compare.lacks.${lack}.title`)}
      message={t(`compare.lacks.${lack}.hint`)}
      action={maySetUp ? setUp : retry}
    />
  );
}

/** Above the traveller's own quotes. */
export function LackBanner({ lack, onRetry }: LackProps) {
  const { t } = useTranslation();
  const retry = lack === 'offline' ? { label: t('common.retry'), onPress: onRetry } : undefined;
  return (
    <Banner tone={retry ? 'warning' : 'muted'} icon={LACK_ICONS[lack]} action={retry}>
      {t(`compare.lacks.${lack}.title`)}
    </Banner>
  );
}

/** The comparison is as old as its oldest answer. */
export function SourcesNote({ sources }: { sources: SourceAnswer[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [oldest] = sources.map(({ at }) => at).sort();
  if (!oldest) return null;
  const [answered, silent] = partition(sources, ({ status }) => status === 'answered');
  return (
    <Note icon="clock">
      {compact([
        t('compare.answered', { answered: answered.length, count: sources.length, time: format.time(oldest) }),
        silent.length > 0 && t('compare.silent', { names: format.list(silent.map(({ name }) => name)) }),
      ]).join(t('compare.sentenceBreak'))}
    </Note>
  );
}
