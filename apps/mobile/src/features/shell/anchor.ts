import { Platform } from 'react-native';

/** On a phone, Home lies under a screen that a link opens, so that going back leads there. A browser has its history. */
export const ABOVE_HOME = { withAnchor: Platform.OS !== 'web' };

export const MAIN_STACK = ABOVE_HOME.withAnchor ? { anchor: '(tabs)' } : {};
