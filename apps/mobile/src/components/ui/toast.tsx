import { omit } from 'es-toolkit';
import { useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { cn } from 'tailwind-variants';
import { create } from 'zustand';
import { TextLink } from './button';
import { Icon } from './icon';
import { AboveKeyboard } from './keyboard';
import { Text } from './text';

type Toast = { message: string; tone?: 'danger'; undo?: () => unknown };

const SHORT_MS = 3500;
const LONG_MS = 8000;
/** The height of the tab bar, or of a footer with one row of buttons. */
const MIN_FOOTER_HEIGHT = 76;
const FOOTER_GAP = 12;

const useToasts = create<{ current?: Toast; hosts: string[] }>(() => ({ hosts: [] }));

const useFooterHeights = create<Record<string, number>>(() => ({}));

const dismiss = () => useToasts.setState({ current: undefined });

export function toast(message: string, options?: Omit<Toast, 'message'>) {
  useToasts.setState({ current: { message, ...options } });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Keeps toasts above a footer of `footerHeight` while the caller is mounted. */
export function useToastClearance(footerHeight: number) {
  const id = useId();
  useEffect(() => {
    useFooterHeights.setState({ [id]: footerHeight });
    return () => useFooterHeights.setState((heights) => omit(heights, [id]), true);
  }, [id, footerHeight]);
}

/** A modal covers the root's host and so has its own. The latest host to mount shows the toast. */
export function ToastHost() {
  const { t } = useTranslation();
  const id = useId();
  const insets = useSafeAreaInsets();
  const footerHeight = useFooterHeights((heights) => Math.max(MIN_FOOTER_HEIGHT, ...Object.values(heights)));
  const shown = useToasts(({ current, hosts }) => (hosts.at(-1) === id ? current : undefined));

  useEffect(() => {
    useToasts.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
    return () => useToasts.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }));
  }, [id]);

  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(dismiss, shown.undo || shown.tone ? LONG_MS : SHORT_MS);
    return () => clearTimeout(timer);
  }, [shown]);

  function undo() {
    dismiss();
    shown?.undo?.();
  }

  return (
    <AboveKeyboard
      role="status"
      style={[styles.host, { bottom: insets.bottom + footerHeight + FOOTER_GAP }, !shown?.undo && styles.inert]}
    >
      {shown && (
        <View
          className={cn(
            'mx-4 max-w-120 flex-row items-center gap-2.5 rounded-button px-4',
            shown.tone ? 'bg-danger' : 'bg-ink',
          )}
        >
          <Icon name={shown.tone ? 'circle-alert' : 'check'} tone="page" size={18} />
          <Text weight="medium" tone="page" className="shrink py-3">
            {shown.message}
          </Text>
          {shown.undo && <TextLink label={t('common.undo')} tone="page" onPress={undo} className="items-end" />}
        </View>
      )}
    </AboveKeyboard>
  );
}

// `box-none` has no class name, and a browser knows it only from a style sheet.
const styles = StyleSheet.create({
  host: { position: 'absolute', left: 0, right: 0, alignItems: 'center', pointerEvents: 'box-none' },
  inert: { pointerEvents: 'none' },
});
