import { createSocketPushGateway } from '../../services/push/socketPushGateway';
import type { AppPlatform } from '../AppPlatform';
import { createBugsnagCrashReporter } from './bugsnagCrashReporter';
import { getBuildSettings } from './buildSettings';
import { configureNetInfo } from './configureNetInfo';
import { DEVICE_CAPABILITIES } from './deviceCapabilities';
import { expoBackgroundScheduler } from './expoBackgroundScheduler';
import { createGoogleSignIn } from './googleSignIn';
import { configureMapbox, MapboxMapView, MapboxMarker } from './MapboxMapView';
import { notifeeDisplay } from './notifeeDisplay';

export function createNativePlatform(): AppPlatform {
  const settings = getBuildSettings();
  configureNetInfo();
  const crashReporter = createBugsnagCrashReporter(settings.bugsnag.apiKey);
  void configureMapbox(settings.mapboxAccessToken);
  return {
    ...DEVICE_CAPABILITIES,
    apiUrl: settings.apiUrl,
    crashReporter,
    googleSignIn: createGoogleSignIn(settings.googleClientIds),
    MapMarker: MapboxMarker,
    MapView: MapboxMapView,
    notificationDisplay: notifeeDisplay,
    pushGateway: createSocketPushGateway(expoBackgroundScheduler, crashReporter.reportError),
  };
}
