import '@/lib/i18n';

// MMKV keeps its data in memory under Jest, but still imports its native bridge.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
