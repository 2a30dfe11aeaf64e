import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { createSocketPushGateway } from '../../services/push/socketPushGateway';
import type { AppPlatform } from '../AppPlatform';
import { createBugsnagCrashReporter } from './bugsnagCrashReporter';
import { getBuildSettings } from './buildSettings';
import { configureNetInfo } from './configureNetInfo';
import { expoBackgroundScheduler } from './expoBackgroundScheduler';
import { expoCalendar } from './expoCalendar';
import { expoLocation } from './expoLocation';
import { createGoogleSignIn } from './googleSignIn';
import { keychainStorage } from './keychainStorage';
import { createPhotoPicker } from './photoPicker';
import { temporaryFiles } from './temporaryFiles';
import { configureMapbox, MapboxMapView, MapboxMarker } from './MapboxMapView';
import { notifeeDisplay } from './notifeeDisplay';
import { setNativeAppearance } from './setNativeAppearance';
import { shareLink } from './shareLink';
import { SystemDatePicker } from './SystemDatePicker';
import { WebViewTicketBrowser } from './WebViewTicketBrowser';

export function createNativePlatform(): AppPlatform {
  const settings = getBuildSettings();
  configureNetInfo();
  const crashReporter = createBugsnagCrashReporter(settings.bugsnag.apiKey);
  void configureMapbox(settings.mapboxAccessToken);
  return {
    apiUrl: settings.apiUrl,
    crashReporter,
    calendar: expoCalendar,
    DatePicker: SystemDatePicker,
    location: expoLocation,
    MapMarker: MapboxMarker,
    MapView: MapboxMapView,
    notificationDisplay: notifeeDisplay,
    pushGateway: createSocketPushGateway(expoBackgroundScheduler, crashReporter.reportError),
    secureStorage: keychainStorage,
    googleSignIn: createGoogleSignIn(settings.googleClientIds),
    photoPicker: createPhotoPicker(temporaryFiles),
    setAppearance: setNativeAppearance,
    shareLink,
    TicketBrowser: WebViewTicketBrowser,
    SheetTextInput: BottomSheetTextInput,
  };
}
