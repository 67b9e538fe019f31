import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

// A store lists each identifier once, so whoever publishes the app names their own.
const IDENTIFIER = process.env.DEFRAY_APP_ID ?? 'app.defray.mobile';
const BUILD_NUMBER = process.env.DEFRAY_APP_BUILD ?? '1';

const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription: 'Defray uses the camera to photograph your receipts.',
    NSPhotoLibraryUsageDescription: 'Defray opens your photos so that you can attach a receipt.',
    NSLocalNetworkUsageDescription: 'Defray connects to your company’s server on this network.',
  },
  zh: {
    NSCameraUsageDescription: 'Defray 需要使用相机拍摄票据。',
    NSPhotoLibraryUsageDescription: 'Defray 需要打开相册，以便你添加票据。',
    NSLocalNetworkUsageDescription: 'Defray 需要连接此网络中的公司服务器。',
  },
};

const config: ExpoConfig = {
  name: 'Defray',
  slug: 'defray',
  description: 'Travel and expense reimbursement',
  version,
  scheme: 'defray',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: { ios: PERMISSION_TEXTS.en }, 'zh-Hans': { ios: PERMISSION_TEXTS.zh } },
  ios: {
    bundleIdentifier: IDENTIFIER,
    buildNumber: BUILD_NUMBER,
    supportsTablet: true,
    infoPlist: PERMISSION_TEXTS.en,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: IDENTIFIER,
    versionCode: Number(BUILD_NUMBER),
    // The company's records on the device stay out of the user's cloud backup.
    allowBackup: false,
    // Libraries ask for these. The system's pickers need no access to storage, and neither does blocking screenshots.
    blockedPermissions: ['READ_MEDIA_IMAGES', 'READ_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'].map(
      (name) => `android.permission.${name}`,
    ),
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
    ['expo-image-picker', { microphonePermission: false }],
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
