import { useEffect, useEffectEvent } from 'react';

/** Cancels the user's history traversal and calls `onBack` instead, where the browser's Navigation API allows it. */
export function useBrowserBack(isEnabled: boolean, onBack: () => void): void {
  const handleNavigate = useEffectEvent((event: NavigateEvent) => {
    if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return;
    event.preventDefault();
    onBack();
  });

  useEffect(() => {
    if (!isEnabled || typeof navigation === 'undefined') return;
    const listener = (event: NavigateEvent) => handleNavigate(event);
    navigation.addEventListener('navigate', listener);
    return () => navigation.removeEventListener('navigate', listener);
  }, [isEnabled]);
}
