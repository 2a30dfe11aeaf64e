import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform, TextInput } from 'react-native';
import type { AppPlatform } from '../src/platform/AppPlatform';
import { getDevApiUrl } from './apiUrl';
import { FakeDatePicker } from './datePicker/FakeDatePicker';

export function createDevPlatform(): AppPlatform {
  return {
    apiUrl: getDevApiUrl(),
    crashReporter: { reportError: (error) => console.error(error) },
    DatePicker: FakeDatePicker,
    secureStorage: AsyncStorage,
    // BottomSheetTextInput throws in a browser.
    SheetTextInput: Platform.OS === 'web' ? TextInput : BottomSheetTextInput,
  };
}
