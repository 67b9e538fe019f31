import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect, useLayoutEffect } from 'react';
import { Uniwind, useUniwind } from 'uniwind';
import { usePreferences } from '@/lib/preferences';
import { ConfirmHost } from './confirm';
import { PlatformRoot } from './platform-root';
import { useColor } from './theme';

/** Applies the chosen theme, and hosts sheets, questions and toasts. Whatever a sheet needs is provided above it. */
export function UiProvider({ children }: { children: ReactNode }) {
  const chosen = usePreferences(({ theme }) => theme);
  const dark = useUniwind().theme === 'dark';
  const page = useColor('page');
  const navigation = dark ? DarkTheme : DefaultTheme;

  useLayoutEffect(() => Uniwind.setTheme(chosen), [chosen]);
  useEffect(() => void setBackgroundColorAsync(page), [page]);

  return (
    <ThemeProvider value={{ ...navigation, colors: { ...navigation.colors, background: page, card: page } }}>
      <StatusBar style={dark ? 'light' : 'dark'} />
      <PlatformRoot>
        {children}
        <ConfirmHost />
      </PlatformRoot>
    </ThemeProvider>
  );
}
