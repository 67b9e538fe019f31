import { hasAnyRole } from '@defray/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components/ui';
import { useCompany } from '@/lib/session';

export function Shortcuts() {
  const { t } = useTranslation();
  const keepsChart = hasAnyRole(useCompany().roles, ['accountant', 'admin']);
  return (
    <ChipRow>
      <Chip icon="users" label={t('home.fileForSomeone')} onPress={() => router.push('/claims/new?people=open')} />
      <Chip icon="plane" label={t('home.planTrip')} onPress={() => router.push('/travel-requests/new')} />
      {keepsChart && <Chip icon="link" label={t('home.types')} onPress={() => router.push('/settings/chart')} />}
    </ChipRow>
  );
}
