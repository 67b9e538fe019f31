import type { Report } from '@defray/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { useCompany } from '@/lib/session';
import { UnconvertedNotices } from './unconverted-notices';

/** Why the sales report shows less earning than its reader may expect. */
export function SalesNotices({ rows, unconverted = [] }: Report) {
  const { t } = useTranslation();
  const { roles } = useCompany();
  const settings = { label: t('crm.title'), onPress: () => router.push('/settings/crm') };
  if (unconverted.length > 0 || rows.some(({ amount }) => Number(amount)))
    return <UnconvertedNotices unconverted={unconverted} />;
  return <Banner action={roles.includes('admin') ? settings : undefined}>{t('crm.noEarning')}</Banner>;
}
