import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { StackedModal } from './stacked-modal';
import { ToastHost } from './toast';

/** Covers the whole window, tab bar and banners too, so it measures its own safe area and shows its own toasts. */
export function FullScreen({ label, onClose, children }: { label: string; onClose: () => void; children: ReactNode }) {
  return (
    <StackedModal
      aria-label={label}
      onRequestClose={onClose}
      supportedOrientations={['portrait', 'landscape']}
      statusBarTranslucent
      navigationBarTranslucent
    >
      <View className="flex-1 bg-page">
        <SafeAreaProvider>
          <SafeAreaView style={{ flex: 1, paddingHorizontal: 8, paddingBottom: 8 }}>{children}</SafeAreaView>
          <ToastHost />
        </SafeAreaProvider>
      </View>
    </StackedModal>
  );
}
