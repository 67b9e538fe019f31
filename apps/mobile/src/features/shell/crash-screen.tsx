import { type ErrorBoundaryProps, router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, EmptyState } from '@/components/ui';
import { reportCrash } from '@/lib/crash-reports';

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  useEffect(() => reportCrash(error), [error]);

  // A screen that fails each time must not be a trap.
  function goHome() {
    router.replace('/');
    return retry();
  }

  return (
    <View role="alert" className="flex-1 items-center justify-center bg-page p-4">
      <View className="w-full max-w-90 gap-2.5">
        <View>
          <EmptyState
            icon="triangle-alert"
            tone="warning"
            title={t('shell.crashed')}
            message={t('shell.crashedHint')}
          />
        </View>
        <Button label={t('common.retry')} onPress={retry} />
        <Button variant="secondary" label={t('shell.notFound.home')} onPress={goHome} />
      </View>
    </View>
  );
}
