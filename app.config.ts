import type { ExpoConfig } from 'expo/config';

import englishLocale from './assets/locales/en.json';
import packageJson from './package.json';

const APPLICATION_ID = 'app.eixim';
const PRIMARY_COLOR = '#C53C06';
const permissionTexts = englishLocale.ios;

/** Permissions that the Expo template or a library declares and that Eixim never uses. */
const UNUSED_ANDROID_PERMISSIONS = [
  'ACCESS_NOTIFICATION_POLICY',
  'BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'FOREGROUND_SERVICE',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
];

function readSetting(name: string, value: string | undefined, developmentDefault: string): string {
  if (value) return value;
  if (process.env.NODE_ENV === 'production') {
    throw new Error(
      `A release build needs the environment variable ${name}. See docs/building.md.`,
    );
  }
  return developmentDefault;
}

const config: ExpoConfig = {
  name: 'Eixim',
  slug: 'eixim',
  scheme: 'eixim',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: PRIMARY_COLOR,
  icon: './assets/brand/icon.png',
  locales: {
    ca: './assets/locales/ca.json',
    en: './assets/locales/en.json',
    es: './assets/locales/es.json',
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    icon: { light: './assets/brand/icon.png', dark: './assets/brand/icon-dark.png' },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // A backup would copy the cached account data to the cloud without the tokens that guard it.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptive-icon.png',
      monochromeImage: './assets/brand/monochrome-icon.png',
      backgroundColor: '#FFF1EA',
    },
    permissions: [
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.SCHEDULE_EXACT_ALARM',
    ],
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  experiments: { reactCompiler: true },
  extra: {
    apiUrl: readSetting('API_URL', process.env.API_URL, 'http://localhost:3000'),
    supportEmail: readSetting('SUPPORT_EMAIL', process.env.SUPPORT_EMAIL, 'support@example.com'),
  },
  plugins: [
    '@react-native-community/datetimepicker',
    '@rnmapbox/maps',
    'expo-font',
    'expo-image',
    'expo-status-bar',
    'expo-web-browser',
    [
      'expo-build-properties',
      {
        // Notifee ships its Android core as a local Maven repository; the path is relative to android/app.
        android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] },
        ios: { enableSceneSupport: true },
      },
    ],
    [
      'expo-calendar',
      {
        calendarPermission: permissionTexts.NSCalendarsUsageDescription,
        remindersPermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['ca', 'en', 'es'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissionTexts.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/brand/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#F8F8FA',
        dark: { image: './assets/brand/splash-icon.png', backgroundColor: '#111116' },
      },
    ],
    ['./plugins/withAccentColor', { light: PRIMARY_COLOR, dark: '#FF8A55' }],
    ['./plugins/withNotificationIcon', { icon: './assets/brand/notification-icon.png' }],
  ],
};

export default config;
