import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '@/components/ui';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('shell.notFound.title')} back="/">
      <EmptyState
        icon="route"
        tone="muted"
        title={t('shell.notFound.heading')}
        message={t('shell.notFound.message')}
        action={{ label: t('shell.notFound.home'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
