import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { AppPlatform } from '../AppPlatform';
import { expoCalendar } from './expoCalendar';
import { expoLocation } from './expoLocation';
import { keychainStorage } from './keychainStorage';
import { createPhotoPicker } from './photoPicker';
import { setNativeAppearance } from './setNativeAppearance';
import { shareLink } from './shareLink';
import { SystemDatePicker } from './SystemDatePicker';
import { temporaryFiles } from './temporaryFiles';
import { WebViewTicketBrowser } from './WebViewTicketBrowser';

/** The parts of the platform that need no key and no startup code. */
export const DEVICE_CAPABILITIES = {
  calendar: expoCalendar,
  DatePicker: SystemDatePicker,
  location: expoLocation,
  photoPicker: createPhotoPicker(temporaryFiles),
  secureStorage: keychainStorage,
  setAppearance: setNativeAppearance,
  shareLink,
  SheetTextInput: BottomSheetTextInput,
  TicketBrowser: WebViewTicketBrowser,
} satisfies Partial<AppPlatform>;
