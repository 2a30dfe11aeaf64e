import Constants from 'expo-constants';

const DEFAULT_API_PORT = '4000';

declare global {
  /** Set by the end-to-end tests before the page loads. */
  var FUAYE_API_URL: string | undefined;
}

/** The dev server runs on the computer that serves the bundle. */
export function getDevApiUrl(): string {
  const hostname =
    globalThis.location?.hostname ?? Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  return (
    globalThis.FUAYE_API_URL ?? `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT}`
  );
}
