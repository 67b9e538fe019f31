import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { createContext, use, useCallback, useRef } from 'react';
import { RefreshControl, TextInput, View, type ViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRefresh } from './use-refresh';

export type Control = Pick<View, 'focus' | 'measureLayout'>;

export type ScrollAreaProps = Pick<ViewProps, 'children'> & { footerHeight: number; onRefresh?: () => unknown };

/** Room for a field's label above it, or its error below. */
const FIELD_MARGIN = 48;

const ScrollTo = createContext<((control: Control) => void) | undefined>(undefined);

function useScrolling<Scroller extends { scrollTo(place: { y: number }): void }>() {
  const scroller = useRef<Scroller>(null);
  const content = useRef<View>(null);
  const scrollTo = useCallback((control: Control) => {
    if (!content.current) return;
    control.measureLayout(content.current, (_x, y) => scroller.current?.scrollTo({ y: Math.max(0, y - FIELD_MARGIN) }));
  }, []);
  return { scroller, content, scrollTo };
}

/** Keeps the focused field clear of the keyboard and of the footer that rides on it. */
export function ScrollArea({ footerHeight, onRefresh, children }: ScrollAreaProps) {
  const { scroller, content, scrollTo } = useScrolling<KeyboardAwareScrollViewRef>();
  const refresh = useRefresh(onRefresh);

  return (
    <KeyboardAwareScrollView
      ref={scroller}
      bottomOffset={footerHeight + FIELD_MARGIN}
      keyboardShouldPersistTaps="handled"
      refreshControl={refresh && <RefreshControl {...refresh} />}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <View ref={content} collapsable={false} className="grow">
        <ScrollTo value={scrollTo}>{children}</ScrollTo>
      </View>
    </KeyboardAwareScrollView>
  );
}

/** The keyboard makes a tall sheet shorter, which would leave a low field under the sheet's footer. */
export function SheetScrollArea({ children }: Pick<ViewProps, 'children'>) {
  const { scroller, content, scrollTo } = useScrolling<BottomSheetScrollViewMethods>();

  function keepFocusInView() {
    const focused = TextInput.State.currentlyFocusedInput();
    if (focused) scrollTo(focused);
  }

  return (
    <BottomSheetScrollView ref={scroller} keyboardShouldPersistTaps="handled" onLayout={keepFocusInView}>
      <View ref={content} collapsable={false}>
        <ScrollTo value={scrollTo}>{children}</ScrollTo>
      </View>
    </BottomSheetScrollView>
  );
}

export function AboveKeyboard(props: ViewProps) {
  // The keyboard covers the home bar, so the room kept for that goes while it is open.
  return <KeyboardStickyView offset={{ opened: useSafeAreaInsets().bottom }} {...props} />;
}

/** Under a list whose end must stay in view above the keyboard. */
export function KeyboardRoom() {
  const height =
    useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0)) - useSafeAreaInsets().bottom;
  return height > 0 ? <View style={{ height }} /> : null;
}

/** Gives a function that focuses a control and brings it into view. */
export function useReveal() {
  const scrollTo = use(ScrollTo);
  return (control: Control) => {
    scrollTo?.(control);
    control.focus();
  };
}
