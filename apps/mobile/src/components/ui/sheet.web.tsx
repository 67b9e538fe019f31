import { useEffect } from 'react';
import { ScrollView, View } from 'react-native';
import { cn } from 'tailwind-variants';
import { SheetFooter, SheetHeader, type SheetProps } from './sheet-parts';
import { StackedModal } from './stacked-modal';
import { ToastHost } from './toast';

export { FlashList as SheetAwareList } from '@shopify/flash-list';
export { TextInput as SheetAwareInput } from 'react-native';

/** `Modal` traps the focus, gives it back on closing, and closes on Escape. */
export function Sheet({ open, onClose, title, subtitle, actions, footer, fill, held, children }: SheetProps) {
  // For a navigation that `StackedModal` could not cancel. It is too late for a held sheet to ask for confirmation.
  useEffect(() => {
    if (!open || held) return;
    window.addEventListener('popstate', onClose);
    return () => window.removeEventListener('popstate', onClose);
  }, [open, held, onClose]);

  if (!open) return null;
  return (
    <StackedModal transparent aria-label={title} onRequestClose={onClose}>
      <View className="flex-1 items-center justify-end wide:justify-center">
        <div aria-hidden onClick={() => onClose()} className="absolute inset-0 bg-black/50" />
        <View
          className={cn(
            'max-h-[92%] w-full max-w-160 rounded-t-3xl bg-page pt-2.5 web:animate-rise',
            'wide:max-h-[85%] wide:max-w-120 wide:rounded-3xl wide:border wide:border-rule',
            fill && 'h-[92%] wide:h-160',
          )}
        >
          <SheetHeader title={title} subtitle={subtitle} actions={actions} onClose={onClose} />
          {fill ? (
            <View className="flex-1 gap-3 px-4">{children}</View>
          ) : (
            <ScrollView contentContainerClassName="gap-3 px-4 pt-0.5 pb-4">{children}</ScrollView>
          )}
          {footer ? <SheetFooter>{footer}</SheetFooter> : null}
        </View>
        <ToastHost />
      </View>
    </StackedModal>
  );
}
