import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { UnderSheets } from './sheet-layers';
import { ToastHost } from './toast';

export function PlatformRoot({ children }: { children: ReactNode }) {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <BottomSheetModalProvider>
          <UnderSheets>{children}</UnderSheets>
        </BottomSheetModalProvider>
        <ToastHost />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
