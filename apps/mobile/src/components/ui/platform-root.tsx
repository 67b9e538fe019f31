import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ToastHost } from './toast';

export function PlatformRoot({ children }: { children: ReactNode }) {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
        <ToastHost />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
