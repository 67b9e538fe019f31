import './timers';
import '@/lib/i18n';

jest.mock('expo-router', () => require('./fake-router'));
// With no sizes, a list would draw every one of its rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(800),
    measureFirstChildLayout: box(800),
    measureItemLayout: box(60),
  };
});
// MMKV keeps its data in memory under Jest, but still imports its native bridge.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
// The real sheet, from the entry that Metro takes, since its own mock draws no footer. Three parts need native views.
jest.mock('@gorhom/bottom-sheet', () => ({
  ...jest.requireActual('@gorhom/bottom-sheet/src'),
  BottomSheetScrollView: require('react-native').ScrollView,
  useBottomSheetScrollableCreator: () => undefined,
  BottomSheetBackdrop: () => null,
}));
// Class names become styles in Metro, which Jest does not run.
jest.mock('uniwind', () => ({
  Uniwind: { setTheme: jest.fn(), getCSSVariable: () => '#000000' },
  useUniwind: () => ({ theme: 'light' }),
}));
jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes) }));
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    keychain,
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});
