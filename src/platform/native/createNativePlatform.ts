import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { AppPlatform } from '../AppPlatform';
import { createBugsnagCrashReporter } from './bugsnagCrashReporter';
import { getBuildSettings } from './buildSettings';
import { keychainStorage } from './keychainStorage';
import { SystemDatePicker } from './SystemDatePicker';

export function createNativePlatform(): AppPlatform {
  const settings = getBuildSettings();
  return {
    apiUrl: settings.apiUrl,
    crashReporter: createBugsnagCrashReporter(settings.bugsnag.apiKey),
    DatePicker: SystemDatePicker,
    secureStorage: keychainStorage,
    SheetTextInput: BottomSheetTextInput,
  };
}
