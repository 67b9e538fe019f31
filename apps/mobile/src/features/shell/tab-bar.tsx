import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { cn } from 'tailwind-variants';
import { CountDot, Icon, PRESSABLE, Text } from '@/components/ui';
import { type Destination, useDestinations } from './destinations';
import { NewSheet } from './new-sheet';

export function TabBar() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [creating, setCreating] = useState(false);
  const tabs = useDestinations().tabs.map((tab) => <Tab key={tab.href} {...tab} />);
  return (
    <View
      role="navigation"
      className="flex-row items-center border-t border-rule bg-page px-1"
      style={{ paddingBottom: insets.bottom, marginLeft: insets.left, marginRight: insets.right }}
    >
      {tabs.slice(0, 2)}
      <Pressable
        role="button"
        aria-label={t('shell.new.title')}
        accessibilityHint={t('shell.new.holdHint')}
        onPress={() => setCreating(true)}
        onLongPress={() => router.push('/expenses/new?capture=camera')}
        className={cn('m-1.5 size-13 items-center justify-center rounded-full bg-ink', PRESSABLE)}
      >
        <Icon name="plus" tone="page" size={26} />
      </Pressable>
      {tabs.slice(2)}
      <NewSheet open={creating} onClose={() => setCreating(false)} />
    </View>
  );
}

function Tab({ icon, label, count, active, control }: Destination) {
  const tone = active ? 'ink' : 'muted';
  return (
    <Pressable
      {...control}
      className={cn('min-h-14 flex-1 items-center justify-center gap-0.5 rounded-field', PRESSABLE)}
    >
      <View>
        <Icon name={icon} tone={tone} size={22} />
        <CountDot count={count} />
      </View>
      <Text
        weight={active ? 'semibold' : 'medium'}
        tone={tone}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
        className="text-[11px]"
      >
        {label}
      </Text>
    </Pressable>
  );
}
