import { uniq } from 'es-toolkit';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { Language } from '@/translations';
import { deviceStorage } from './storage';

export const THEMES = ['system', 'light', 'dark'] as const;
type Theme = (typeof THEMES)[number];

type Preferences = {
  language: Language;
  theme: Theme;
  /** Whether single keys act as shortcuts, which gets in the way of dictation. */
  keys: boolean;
  /** The latest choices of each picker, newest first. */
  recent: Record<string, string[]>;
};

const RECENT_LIMIT = 5;
const NONE: string[] = [];

export const usePreferences = create<Preferences>()(
  persist(
    (): Preferences => ({
      language: getLocales()[0].languageCode === 'zh' ? 'zh-CN' : 'en',
      theme: 'system',
      keys: true,
      recent: {},
    }),
    { name: 'preferences', version: 1, storage: deviceStorage() },
  ),
);

export const useLanguage = () => usePreferences(({ language }) => language);
export const setLanguage = (language: Language) => usePreferences.setState({ language });

export const setTheme = (theme: Theme) => usePreferences.setState({ theme });

export function rememberChoice(list: string, value: string) {
  usePreferences.setState(({ recent }) => ({
    recent: { ...recent, [list]: uniq([value, ...(recent[list] ?? NONE)]).slice(0, RECENT_LIMIT) },
  }));
}

export function rememberChoices(list: string, values: string[]) {
  usePreferences.setState(({ recent }) => ({ recent: { ...recent, [list]: values } }));
}

export const useRecentChoices = (list: string | undefined) =>
  usePreferences(({ recent }) => (list === undefined ? NONE : (recent[list] ?? NONE)));
