import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorState } from '@/components/ui';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-1 bg-page">
      <ErrorState message={t('shell.crashed')} onRetry={retry} />
    </View>
  );
}
