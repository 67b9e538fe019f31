import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const IDENTIFIER = 'app.defray.mobile';

const config: ExpoConfig = {
  name: 'Defray',
  slug: 'defray',
  description: 'Travel and expense reimbursement',
  version,
  scheme: 'defray',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: IDENTIFIER, supportsTablet: true },
  android: {
    package: IDENTIFIER,
    // expo-screen-capture asks for this to notice screenshots. Blocking them does not need it.
    blockedPermissions: ['android.permission.READ_MEDIA_IMAGES'],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#0B6B57',
    },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    'expo-router',
    'expo-font',
    ['expo-notifications', { icon: './assets/adaptive-icon.png', color: '#0B6B57' }],
    ['expo-secure-store', { faceIDPermission: false }],
    '@react-native-community/datetimepicker',
    ['expo-localization', { supportedLocales: { ios: ['en', 'zh-Hans'], android: ['en', 'zh-CN'] } }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Defray uses the camera to photograph your receipts.',
        photosPermission: 'Defray opens your photos so that you can attach a receipt.',
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 96,
        backgroundColor: '#FBFBFA',
        dark: { backgroundColor: '#15181A' },
      },
    ],
  ],
  // Only the release's web export lives under a path: the server keeps the root for its API.
  experiments: { baseUrl: process.env.DEFRAY_WEB_BASE },
};

export default config;
