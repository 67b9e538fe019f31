import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** A browser reads out whatever appears with the role of an alert. A phone has to be told to. */
export function useAnnouncement(message: unknown) {
  const text = typeof message === 'string' ? message : '';
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
