import type { ExpoConfig } from 'expo/config';
import englishStrings from './src/i18n/native/en.json';

const APPLICATION_ID = 'app.fuaye';
const BRAND_BACKGROUND = '#070B26';
const LANGUAGES = ['tr', 'en', 'de', 'fr', 'es', 'ru'];
const PERMISSION_TEXTS = englishStrings.ios;

/** Declared by Expo's template or by a library, and not used by the app. */
const UNUSED_ANDROID_PERMISSIONS = [
  'ACCESS_NOTIFICATION_POLICY',
  'BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'FOREGROUND_SERVICE',
  'READ_EXTERNAL_STORAGE',
  'SCHEDULE_EXACT_ALARM',
  'SYSTEM_ALERT_WINDOW',
];

/** Values of `extra`, read by src/platform/native/buildSettings.ts. */
function readBuildSetting(name: string): string {
  const value = process.env[name];
  if (!value) throw new Error(`${name} must be set for a production build; see docs/building.md`);
  return value;
}

/** The native project. A development build of it also opens the dev entry. */
const NATIVE_CONFIG: ExpoConfig = {
  name: 'Fuaye',
  slug: 'fuaye',
  version: '1.0.0',
  // The application id is the scheme of Google's redirect.
  scheme: ['fuaye', APPLICATION_ID],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(LANGUAGES.map((language) => [language, `./src/i18n/native/${language}.json`])),
  ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_BACKGROUND },
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 180,
        backgroundColor: '#F4FAF8',
        dark: { backgroundColor: BRAND_BACKGROUND },
      },
    ],
    // Android would mirror the layout on a phone set to Arabic or Persian, although the app's text is left-to-right.
    ['expo-localization', { supportedLocales: LANGUAGES, supportsRTL: false }],
    ['expo-navigation-bar', { enforceContrast: false }],
    '@rnmapbox/maps',
    [
      'expo-location',
      {
        locationWhenInUsePermission: PERMISSION_TEXTS.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    'expo-background-task',
    './plugins/withNotificationIcon',
    [
      'expo-build-properties',
      {
        // notifee ships its Android core as a local Maven repository.
        android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] },
        // An app built with Xcode 27 crashes at launch without the UIScene life cycle.
        ios: { enableSceneSupport: true },
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-calendar',
      {
        calendarPermission: PERMISSION_TEXTS.NSCalendarsFullAccessUsageDescription,
        remindersPermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: PERMISSION_TEXTS.NSCameraUsageDescription,
        photosPermission: PERMISSION_TEXTS.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
  ],
};

export default function createConfig(): ExpoConfig {
  return {
    ...NATIVE_CONFIG,
    extra: {
      apiUrl: readBuildSetting('API_URL'),
      googleClientIds: {
        ios: readBuildSetting('GOOGLE_IOS_CLIENT_ID'),
        android: readBuildSetting('GOOGLE_ANDROID_CLIENT_ID'),
      },
      bugsnag: { apiKey: readBuildSetting('BUGSNAG_API_KEY') },
      mapboxAccessToken: readBuildSetting('MAPBOX_ACCESS_TOKEN'),
    },
  };
}
