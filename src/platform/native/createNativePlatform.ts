import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { AppPlatform } from '../AppPlatform';
import { createBugsnagCrashReporter } from './bugsnagCrashReporter';
import { getBuildSettings } from './buildSettings';
import { keychainStorage } from './keychainStorage';
import { shareLink } from './shareLink';
import { SystemDatePicker } from './SystemDatePicker';
import { WebViewTicketBrowser } from './WebViewTicketBrowser';

export function createNativePlatform(): AppPlatform {
  const settings = getBuildSettings();
  return {
    apiUrl: settings.apiUrl,
    crashReporter: createBugsnagCrashReporter(settings.bugsnag.apiKey),
    DatePicker: SystemDatePicker,
    secureStorage: keychainStorage,
    shareLink,
    TicketBrowser: WebViewTicketBrowser,
    SheetTextInput: BottomSheetTextInput,
  };
}
