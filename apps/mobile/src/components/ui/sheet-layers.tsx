import { without } from 'es-toolkit';
import { type PropsWithChildren, useCallback, useEffect, useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const CLOSING_MS = 300;

const useOpenSheets = create<{ ids: string[] }>(() => ({ ids: [] }));

/** A phone's sheet is an ordinary view, so a screen reader has to be kept from what lies under it. */
export function UnderSheets({ children }: PropsWithChildren) {
  const isCovered = useOpenSheets(({ ids }) => ids.length > 0);
  return (
    <View aria-hidden={isCovered} collapsable={false} className="flex-1">
      {children}
    </View>
  );
}

/** Counts the caller as an open sheet while it is mounted, and gives the container to draw it in. */
export function useSheetLayer() {
  const id = useId();
  useEffect(() => {
    useOpenSheets.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useOpenSheets.setState(({ ids }) => ({ ids: without(ids, id) }));
  }, [id]);
  return useCallback(({ children }: PropsWithChildren) => <Layer id={id}>{children}</Layer>, [id]);
}

/**
 * The library slides a closed sheet away with its buttons still live, and leaves it for good if a touch or the keyboard
 * interrupts that. So a closed sheet swallows touches, and then goes whatever became of the slide.
 */
function Layer({ id, children }: PropsWithChildren<{ id: string }>) {
  const { ids } = useOpenSheets();
  const isOpen = ids.includes(id);
  const [isGone, setGone] = useState(false);

  useEffect(() => {
    if (isOpen) return;
    const timer = setTimeout(() => setGone(true), CLOSING_MS);
    return () => clearTimeout(timer);
  }, [isOpen]);

  if (isGone) return null;
  return (
    <View
      aria-hidden={ids.at(-1) !== id}
      collapsable={false}
      pointerEvents={isOpen ? 'box-none' : 'box-only'}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
}
