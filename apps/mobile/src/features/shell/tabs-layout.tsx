import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWide } from '@/components/ui';
import { TabBar } from './tab-bar';

export function TabsLayout() {
  const wide = useWide();
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={() => !wide && <TabBar />}
    />
  );
}

function TabScene({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  // The tab bar already keeps clear of the home bar.
  const bottom = useWide() ? insets.bottom : 0;
  // A browser keeps the other tabs behind this one, where the Tab key would still reach them.
  const className = useIsFocused() ? 'flex-1' : 'flex-1 web:invisible';
  return (
    <SafeAreaInsetsContext value={{ ...insets, bottom }}>
      <View className={className}>{children}</View>
    </SafeAreaInsetsContext>
  );
}
