import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import type { KeyActions } from './keys';
import { usePreferences } from './preferences';

const isTakenElsewhere = ({ target }: KeyboardEvent) =>
  (target instanceof Element && target.matches('input, textarea')) || document.querySelector('[aria-modal]') !== null;

export function useKeys(actions: KeyActions): void {
  const isFocused = useIsFocused();
  const isOn = usePreferences(({ keys }) => keys);
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    // Only Shift makes a capital here, so that Caps Lock never approves anything.
    const action = actions[event.shiftKey ? event.key.toUpperCase() : event.key.toLowerCase()];
    if (!action || event.repeat || event.ctrlKey || event.metaKey || event.altKey) return;
    event.preventDefault();
    action();
  });

  useEffect(() => {
    if (!isFocused || !isOn) return;
    const listener = (event: KeyboardEvent) => isTakenElsewhere(event) || onKey(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, [isFocused, isOn]);
}

export const HAS_KEYS = true;
