import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui';

export function QuickCapture() {
  const { t } = useTranslation();
  const look = { compact: true, variant: 'secondary', className: 'grow basis-40 px-2' } as const;
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button {...look} icon="plus" label={t('lines.newTitle')} onPress={() => router.push('/expenses/new')} />
      <Button
        {...look}
        icon="camera"
        label={t('home.scan')}
        onPress={() => router.push('/expenses/new?capture=camera')}
      />
    </View>
  );
}
