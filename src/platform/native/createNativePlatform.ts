import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { AppPlatform } from '../AppPlatform';
import { createBugsnagCrashReporter } from './bugsnagCrashReporter';
import { getBuildSettings } from './buildSettings';
import { expoLocation } from './expoLocation';
import { createGoogleSignIn } from './googleSignIn';
import { keychainStorage } from './keychainStorage';
import { createPhotoPicker } from './photoPicker';
import { temporaryFiles } from './temporaryFiles';
import { configureMapbox, MapboxMapView, MapboxMarker } from './MapboxMapView';
import { shareLink } from './shareLink';
import { SystemDatePicker } from './SystemDatePicker';
import { WebViewTicketBrowser } from './WebViewTicketBrowser';

export function createNativePlatform(): AppPlatform {
  const settings = getBuildSettings();
  void configureMapbox(settings.mapboxAccessToken);
  return {
    apiUrl: settings.apiUrl,
    crashReporter: createBugsnagCrashReporter(settings.bugsnag.apiKey),
    DatePicker: SystemDatePicker,
    location: expoLocation,
    MapMarker: MapboxMarker,
    MapView: MapboxMapView,
    secureStorage: keychainStorage,
    googleSignIn: createGoogleSignIn(settings.googleClientIds),
    photoPicker: createPhotoPicker(temporaryFiles),
    shareLink,
    TicketBrowser: WebViewTicketBrowser,
    SheetTextInput: BottomSheetTextInput,
  };
}
