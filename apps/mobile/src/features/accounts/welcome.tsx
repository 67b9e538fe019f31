import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile, Mark, Row, Text, useWide } from '@/components/ui';

const STEPS = [
  { step: 'file', icon: 'camera', tone: 'warning' },
  { step: 'approve', icon: 'stamp', tone: 'info' },
  { step: 'pay', icon: 'wallet', tone: 'accent' },
] as const;

export function Welcome() {
  const { t } = useTranslation();
  return (
    <View className="py-5">
      <Mark size={56} />
      <Text variant="display" className="pt-3">
        Defray
      </Text>
      <Text tone="muted">{t('accounts.tagline')}</Text>
    </View>
  );
}

/** On a wide window, the screens before Home stand beside a word on what Defray does. */
export function WelcomeFrame({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const wide = useWide();
  return (
    <View role="main" className="flex-1 flex-row bg-page">
      {wide && (
        <View className="w-[44%] items-center justify-center bg-panel p-8">
          <View className="w-full max-w-90">
            <Welcome />
            <View className="-mx-3.5">
              {STEPS.map(({ step, icon, tone }) => (
                <Row
                  key={step}
                  leading={<IconTile name={icon} tone={tone} />}
                  title={t(`accounts.steps.${step}`)}
                  subtitle={t(`accounts.steps.${step}Hint`)}
                />
              ))}
            </View>
          </View>
        </View>
      )}
      <View className="flex-1 wide:pt-[20vh]">{children}</View>
    </View>
  );
}
