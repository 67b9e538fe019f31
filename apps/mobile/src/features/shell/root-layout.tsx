import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { UiProvider } from '@/components/ui';
import { LiveUpdates } from '@/features/notifications/live-updates';
import { DataProvider } from '@/lib/data-provider';
import { HomeCurrency } from '@/lib/format';
import { prepareOfflineStart } from '@/lib/offline-start';
import { useSession } from '@/lib/session';

void preventAutoHideAsync();

export function RootLayout() {
  const homeCurrency = useSession(({ company }) => company?.homeCurrency ?? '');
  const [fontsLoaded, fontError] = useFonts({ Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold });
  // Without Inter the app still works, in the system's typeface.
  const ready = fontsLoaded || fontError !== null;

  useEffect(() => {
    if (!ready) return;
    hide();
    prepareOfflineStart();
  }, [ready]);

  // The data loads while the fonts do.
  return (
    <DataProvider>
      <HomeCurrency value={homeCurrency}>
        {ready && (
          <UiProvider>
            <Stack screenOptions={{ headerShown: false }} />
            <LiveUpdates />
          </UiProvider>
        )}
      </HomeCurrency>
    </DataProvider>
  );
}
