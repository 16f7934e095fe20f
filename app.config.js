import { existsSync } from 'node:fs';
import { APP_PATH, APP_SCHEME, PHONE_APP_PATHS } from './common/addresses.js';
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

const { PUBLIC_URL, PHONE_APP_ID } = process.env;
const appId = PHONE_APP_ID || APP_SCHEME;

// Both systems hand links to an app only from HTTPS, on its usual port.
const [, linkHost] = /^https:\/\/([^:/]+)\/?$/.exec(PUBLIC_URL) ?? [];
const linkFilter = {
  action: 'VIEW',
  autoVerify: true,
  category: ['BROWSABLE', 'DEFAULT'],
  data: PHONE_APP_PATHS.map(path => ({
    scheme: 'https',
    host: linkHost,
    ...(path.endsWith('*') ? { pathPrefix: path.slice(0, -1) } : { path }),
  })),
};

export default {
  name: 'Tsudoi',
  slug: 'tsudoi',
  version: RELEASE,
  scheme: APP_SCHEME,
  icon: './assets/icon.png',
  userInterfaceStyle: 'light',
  ios: {
    bundleIdentifier: appId,
    ...(linkHost && { associatedDomains: [`applinks:${linkHost}`] }),
    supportsTablet: true,
    ...(hasFirebase && { googleServicesFile: firebaseFiles.ios }),
  },
  android: {
    package: appId,
    ...(linkHost && { intentFilters: [linkFilter] }),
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
  extra: { apiUrl: PUBLIC_URL, hasFirebase },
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
    [
      'expo-build-properties',
      {
        ios: {
          // Built with the iOS 27 SDK, an app without scenes does not start.
          enableSceneSupport: true,
          ...(hasFirebase && { useFrameworks: 'dynamic' }),
        },
      },
    ],
    ...(hasFirebase ? firebasePackages : []),
  ],
};
