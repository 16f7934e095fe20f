import { existsSync } from 'node:fs';
import { APP_PATH, APP_SCHEME } from './common/addresses.js';
import { palette } from './common/palette.js';
import { RELEASE } from './common/release.js';
import { FONT_FAMILY } from './constants/theme.js';

const fonts = [
  { path: './assets/fonts/TsudoiSans-Regular.ttf', weight: 400 },
  { path: './assets/fonts/TsudoiSans-Bold.ttf', weight: 700 },
];

// Firebase's plugins fail without the operator's two files, so they wait for them.
const firebaseFiles = {
  android: './google-services.json',
  ios: './GoogleService-Info.plist',
};
export const hasFirebase = Object.values(firebaseFiles).every(existsSync);
export const firebasePackages = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
];
const firebasePlugins = [
  ...firebasePackages,
  ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
];

export default {
  name: 'Tsudoi',
  slug: 'tsudoi',
  version: RELEASE,
  scheme: APP_SCHEME,
  icon: './assets/icon.png',
  userInterfaceStyle: 'light',
  ios: {
    bundleIdentifier: APP_SCHEME,
    supportsTablet: true,
    ...(hasFirebase && { googleServicesFile: firebaseFiles.ios }),
  },
  android: {
    package: APP_SCHEME,
    // The saved roster stays on the phone.
    allowBackup: false,
    // Expo's template asks for these, and nothing here uses them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      backgroundColor: palette.ink,
    },
    ...(hasFirebase && { googleServicesFile: firebaseFiles.android }),
  },
  web: { favicon: './assets/icon.png', themeColor: palette.ink },
  experiments: { baseUrl: APP_PATH, reactCompiler: true },
  extra: { apiUrl: process.env.PUBLIC_URL, hasFirebase },
  plugins: [
    [
      'expo-font',
      {
        android: {
          fonts: [{ fontFamily: FONT_FAMILY, fontDefinitions: fonts }],
        },
        ios: { fonts: fonts.map(({ path }) => path) },
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/mark.png',
        imageWidth: 220,
        backgroundColor: palette.ink,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification.png', color: palette.ink },
    ],
    ['expo-localization', { supportedLocales: ['en', 'ja'] }],
    'expo-background-task',
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-web-browser',
    ...(hasFirebase ? firebasePlugins : []),
  ],
};
