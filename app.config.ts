import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.fuaye';
const BRAND_BACKGROUND = '#070B26';
const LANGUAGES = ['tr', 'en', 'de', 'fr', 'es', 'ru'];

/** Values of `extra`, read by src/platform/native/buildSettings.ts. */
function readBuildSetting(name: string): string {
  const value = process.env[name];
  if (!value) throw new Error(`${name} must be set for a production build; see docs/building.md`);
  return value;
}

/** The native project that the production entry and the dev entry share. It needs no key. */
export const nativeConfig: ExpoConfig = {
  name: 'Fuaye',
  slug: 'fuaye',
  version: '1.0.0',
  scheme: ['fuaye', APPLICATION_ID],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(LANGUAGES.map((language) => [language, `./src/i18n/native/${language}.json`])),
  ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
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
    ['expo-localization', { supportedLocales: LANGUAGES }],
    '@rnmapbox/maps',
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Fuaye uses your location to show events near you and how far away they are.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    'expo-background-task',
    './plugins/withNotificationIcon',
    // notifee ships its Android core as a local Maven repository.
    [
      'expo-build-properties',
      { android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] } },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-calendar',
      {
        calendarPermission:
          'Fuaye adds the events that you choose to your calendar, and checks that they are not already there.',
        remindersPermission: false,
      },
    ],
    ['expo-image-picker', { microphonePermission: false }],
  ],
};

export default function createConfig(): ExpoConfig {
  return {
    ...nativeConfig,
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
