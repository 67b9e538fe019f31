import { useEffect } from 'react';

// One screen, always in front. A test that navigates calls `jest.unmock('expo-router')`.

export const router = {
  ...Object.fromEntries(['push', 'replace', 'navigate', 'dismissTo', 'setParams'].map((name) => [name, jest.fn()])),
  getState: () => ({ routes: [] }),
  canGoBack: () => false,
};
export const useLocalSearchParams = jest.fn(() => ({}));
export const usePathname = jest.fn(() => '/');
export const useNavigation = () => router;
export const useIsFocused = jest.fn(() => true);
export const useFocusEffect = (effect) => useEffect(() => effect(), [effect]);

export const DefaultTheme = { colors: {} };
export const ThemeProvider = ({ children }) => children;
