import { Platform } from 'react-native';
import type { AppPlatform } from '../src/platform/AppPlatform';
import { configureNetInfo } from '../src/platform/native/configureNetInfo';
import { DEVICE_CAPABILITIES } from '../src/platform/native/deviceCapabilities';
import { createFakeGoogleSignIn } from './accounts/fakeGoogleSignIn';
import { getDevApiUrl } from './apiUrl';
import { BROWSER_STAND_INS } from './browser/browserStandIns';
import { FakeMapMarker, FakeMapView } from './map/FakeMapView';
import { fakeNotificationDisplay } from './notifications/fakeNotificationDisplay';
import { fakePushGateway } from './notifications/fakePushGateway';

export function createDevPlatform(): AppPlatform {
  const apiUrl = getDevApiUrl();
  configureNetInfo();
  return {
    ...DEVICE_CAPABILITIES,
    ...(Platform.OS === 'web' && BROWSER_STAND_INS),
    apiUrl,
    crashReporter: { reportError: (error) => console.error(error) },
    googleSignIn: createFakeGoogleSignIn(apiUrl),
    MapMarker: FakeMapMarker,
    MapView: FakeMapView,
    notificationDisplay: fakeNotificationDisplay,
    pushGateway: fakePushGateway,
  };
}
