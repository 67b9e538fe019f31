import { Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner, useWide } from '@/components/ui';
import { useRecoveredPhotos } from '@/features/lines/use-recovered-photos';
import { useOnline } from '@/lib/api';
import { useSession } from '@/lib/session';
import { Detour } from './detour';
import { useLaterScreensAhead } from './later-screen';
import { SideBar } from './side-bar';

export function MainLayout() {
  const { user, company } = useSession();
  if (!user) return <Detour to="/sign-in" />;
  if (!company) return <Detour to="/companies" />;
  // No screen's state may carry over from one company to another.
  return <Frame key={company.id} />;
}

function Frame() {
  const { t } = useTranslation();
  const wide = useWide();
  const online = useOnline();
  const insets = useSafeAreaInsets();
  useRecoveredPhotos();
  useLaterScreensAhead();
  return (
    <View className="flex-1 flex-row bg-page">
      {wide && <SideBar />}
      <View role="main" className="flex-1">
        {!online && (
          <View className="bg-warning-soft" style={{ paddingTop: insets.top }}>
            <Banner tone="warning" icon="cloud-off" className="px-4">
              {t('shell.offline')}
            </Banner>
          </View>
        )}
        <SafeAreaInsetsContext value={{ ...insets, top: online ? insets.top : 0, left: wide ? 0 : insets.left }}>
          <Stack screenOptions={{ headerShown: false }} />
        </SafeAreaInsetsContext>
      </View>
    </View>
  );
}
