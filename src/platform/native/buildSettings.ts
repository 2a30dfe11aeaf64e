import Constants from 'expo-constants';

/** The `extra` section of app.config.ts, which fails the build when a value is missing. */
export interface BuildSettings {
  apiUrl: string;
  googleClientIds: { ios: string; android: string };
  bugsnag: { apiKey: string };
  mapboxAccessToken: string;
}

export function getBuildSettings(): BuildSettings {
  return Constants.expoConfig?.extra as BuildSettings;
}
