import AsyncStorage from '@react-native-async-storage/async-storage';
import { TextInput } from 'react-native';
import type { AppPlatform } from '../../src/platform/AppPlatform';
import { createPhotoPicker } from '../../src/platform/native/photoPicker';
import { browserFiles } from './browserFiles';
import { copyLink } from './copyLink';
import { fakeCalendar } from './fakeCalendar';
import { FakeDatePicker } from './FakeDatePicker';
import { FrameTicketBrowser } from './FrameTicketBrowser';

/** Stand-ins for the native implementations that do not run in a browser. */
export const BROWSER_STAND_INS = {
  calendar: fakeCalendar,
  DatePicker: FakeDatePicker,
  photoPicker: createPhotoPicker(browserFiles),
  secureStorage: AsyncStorage,
  setAppearance: () => undefined,
  shareLink: copyLink,
  SheetTextInput: TextInput,
  TicketBrowser: FrameTicketBrowser,
} satisfies Partial<AppPlatform>;
