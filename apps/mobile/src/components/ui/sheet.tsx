import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetFooter,
  type BottomSheetFooterProps,
  BottomSheetModal,
  BottomSheetTextInput,
  useBottomSheetScrollableCreator,
} from '@gorhom/bottom-sheet';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import {
  type ComponentProps,
  createContext,
  type Ref,
  use,
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { BackHandler, Keyboard, TextInput, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, type StoreApi, useStore } from 'zustand';
import type { InputProps } from './input';
import { SheetScrollArea } from './keyboard';
import { useSheetLayer } from './sheet-layers';
import { SheetFooter, SheetHeader, type SheetProps } from './sheet-parts';
import { useColor } from './theme';

const TALL = ['92%'];
const MAX_WIDTH = 640;
// Without these, Android gives a sideways drag to the sheet and not to the row of chips under the finger.
const DRAG_STARTS: [number, number] = [-5, 5];
const DRAG_FAILS: [number, number] = [-10, 10];
const InSheet = createContext(false);

export function Sheet({ open, ...props }: SheetProps) {
  return open ? <SheetOfScreen {...props} /> : null;
}

/** A sheet lies over every screen, so it steps aside while another, such as a notification's, is on top of its own. */
function SheetOfScreen(props: Omit<SheetProps, 'open'>) {
  return useIsFocused() ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ title, subtitle, actions, footer, fill, held, onClose, children }: Omit<SheetProps, 'open'>) {
  const modal = useRef<BottomSheetModal>(null);
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const Layer = useSheetLayer();
  const { Footer, footerHeight } = usePinnedFooter(footer);

  useEffect(() => {
    Keyboard.dismiss();
    modal.current?.present();
  }, []);

  const close = useEffectEvent(onClose);
  useEffect(() => {
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => back.remove();
  }, []);

  const content = (
    <InSheet value>
      <View
        onAccessibilityEscape={onClose}
        className={fill ? 'flex-1' : undefined}
        style={{ paddingBottom: footerHeight }}
      >
        <SheetHeader title={title} subtitle={subtitle} actions={actions} onClose={onClose} />
        <View className={fill ? 'flex-1 gap-3 px-4' : 'gap-3 px-4 pb-4'}>{children}</View>
      </View>
    </InSheet>
  );

  return (
    <BottomSheetModal
      ref={modal}
      // A sheet that its owner closed is dismissed after it has unmounted, and must not close whatever opened next.
      onDismiss={() => modal.current && onClose()}
      accessible={false}
      stackBehavior="push"
      containerComponent={Layer}
      style={{ marginHorizontal: Math.max(insets.left, insets.right, (width - MAX_WIDTH) / 2) }}
      topInset={insets.top}
      enableDynamicSizing={!fill}
      snapPoints={fill ? TALL : undefined}
      keyboardBehavior={fill ? 'extend' : 'interactive'}
      keyboardBlurBehavior="restore"
      enablePanDownToClose={!held}
      activeOffsetY={DRAG_STARTS}
      failOffsetX={DRAG_FAILS}
      backdropComponent={held ? InertBackdrop : Backdrop}
      footerComponent={Footer}
      backgroundStyle={{ backgroundColor: useColor('page'), borderRadius: 24 }}
      handleIndicatorStyle={{ backgroundColor: useColor('edge') }}
    >
      {fill ? content : <SheetScrollArea>{content}</SheetScrollArea>}
    </BottomSheetModal>
  );
}

function Backdrop(props: ComponentProps<typeof BottomSheetBackdrop>) {
  return <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

const InertBackdrop = (props: BottomSheetBackdropProps) => <Backdrop {...props} pressBehavior="none" />;

type FooterStore = StoreApi<{ content: SheetProps['footer']; height: number }>;

/** The library takes its footer as a component. A store feeds ours, so that a render does not remount it mid-press. */
function usePinnedFooter(content: SheetProps['footer']) {
  const [store] = useState<FooterStore>(() => createStore(() => ({ content, height: 0 })));
  useEffect(() => store.setState({ content }), [store, content]);
  const Footer = useCallback((props: BottomSheetFooterProps) => <PinnedFooter {...props} store={store} />, [store]);
  return { Footer, footerHeight: useStore(store, ({ height }) => height) };
}

function PinnedFooter({ store, ...props }: BottomSheetFooterProps & { store: FooterStore }) {
  const content = useStore(store, (state) => state.content);
  return (
    <BottomSheetFooter {...props}>
      <View
        onLayout={({ nativeEvent }) => store.setState({ height: nativeEvent.layout.height })}
        className="bg-page"
        style={{ paddingBottom: useSafeAreaInsets().bottom }}
      >
        {content ? <SheetFooter>{content}</SheetFooter> : null}
      </View>
    </BottomSheetFooter>
  );
}

/** In a sheet, the library's own input is what lifts the sheet over the keyboard. */
export function SheetAwareInput(props: InputProps) {
  if (!use(InSheet)) return <TextInput {...props} />;
  return <BottomSheetTextInput {...(props as ComponentProps<typeof BottomSheetTextInput>)} />;
}

/** In a sheet, a list shares its drag with the sheet. Anywhere, a drag puts away the keyboard that covers its end. */
export function SheetAwareList<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  const scroller = useBottomSheetScrollableCreator();
  return (
    <FlashList {...props} keyboardDismissMode="on-drag" renderScrollComponent={use(InSheet) ? scroller : undefined} />
  );
}
