import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform, TextInput } from 'react-native';
import type { AppPlatform } from '../src/platform/AppPlatform';
import { configureNetInfo } from '../src/platform/native/configureNetInfo';
import { expoCalendar } from '../src/platform/native/expoCalendar';
import { expoLocation } from '../src/platform/native/expoLocation';
import { setNativeAppearance } from '../src/platform/native/setNativeAppearance';
import { shareLink } from '../src/platform/native/shareLink';
import { WebViewTicketBrowser } from '../src/platform/native/WebViewTicketBrowser';
import { createPhotoPicker } from '../src/platform/native/photoPicker';
import { temporaryFiles } from '../src/platform/native/temporaryFiles';
import { browserFiles } from './accounts/browserFiles';
import { createFakeGoogleSignIn } from './accounts/fakeGoogleSignIn';
import { getDevApiUrl } from './apiUrl';
import { copyLink } from './copyLink';
import { fakeCalendar } from './fakeCalendar';
import { FrameTicketBrowser } from './FrameTicketBrowser';
import { FakeDatePicker } from './datePicker/FakeDatePicker';
import { FakeMapMarker, FakeMapView } from './map/FakeMapView';
import { fakeNotificationDisplay } from './notifications/fakeNotificationDisplay';
import { fakePushGateway } from './notifications/fakePushGateway';

const IS_BROWSER = Platform.OS === 'web';

export function createDevPlatform(): AppPlatform {
  configureNetInfo();
  return {
    apiUrl: getDevApiUrl(),
    calendar: IS_BROWSER ? fakeCalendar : expoCalendar,
    crashReporter: { reportError: (error) => console.error(error) },
    DatePicker: FakeDatePicker,
    location: expoLocation,
    MapMarker: FakeMapMarker,
    MapView: FakeMapView,
    notificationDisplay: fakeNotificationDisplay,
    pushGateway: fakePushGateway,
    secureStorage: AsyncStorage,
    googleSignIn: createFakeGoogleSignIn(getDevApiUrl()),
    photoPicker: createPhotoPicker(Platform.OS === 'web' ? browserFiles : temporaryFiles),
    setAppearance: IS_BROWSER ? () => undefined : setNativeAppearance,
    shareLink: IS_BROWSER ? copyLink : shareLink,
    TicketBrowser: IS_BROWSER ? FrameTicketBrowser : WebViewTicketBrowser,
    // BottomSheetTextInput throws in a browser.
    SheetTextInput: IS_BROWSER ? TextInput : BottomSheetTextInput,
  };
}
