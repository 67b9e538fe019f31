import { MAX_CRM_DEALS, type CrmFailure, type CrmLink, type CrmReading } from '@defray/core';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { useFormat } from '@/lib/format';

export function Failure({ cause, detail, heading }: CrmFailure & { heading?: string }) {
  const { t } = useTranslation();
  const advice = t(`crm.failures.${cause}`, { limit: MAX_CRM_DEALS.toLocaleString('en') });
  return <Banner tone="danger">{compact([heading, advice, detail]).join('\n')}</Banner>;
}

export function Success({ won, skipped, firstSkipped, lines }: CrmReading & { lines: string[] }) {
  const { t } = useTranslation();
  const doubt =
    skipped > 0 ? t('crm.result.skipped', { count: skipped, name: firstSkipped }) : won === 0 && t('crm.result.none');
  return <Banner tone={doubt ? 'warning' : 'accent'}>{compact([...lines, doubt]).join('\n')}</Banner>;
}

export function LastResult({ syncing, result }: CrmLink) {
  const { t } = useTranslation();
  const format = useFormat();
  if (syncing || !result) return <Banner icon="refresh-cw">{t('crm.result.syncing')}</Banner>;
  const at = format.moment(result.at);
  if ('cause' in result) return <Failure {...result} heading={t('crm.result.failed', { at })} />;
  const changes = (['added', 'changed', 'removed'] as const)
    .filter((change) => result[change] > 0)
    .map((change) => t(`crm.result.${change}`, { number: result[change].toLocaleString('en') }));
  return <Success {...result} lines={[t('crm.result.synced', { at }), format.list(changes) || t('crm.result.same')]} />;
}
