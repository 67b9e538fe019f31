import { Tabs } from 'expo-router/js-tabs';
import { useWide } from '@/components/ui';
import { TabBar } from './tab-bar';

export function TabsLayout() {
  const wide = useWide();
  return <Tabs backBehavior="history" screenOptions={{ headerShown: false }} tabBar={() => !wide && <TabBar />} />;
}
