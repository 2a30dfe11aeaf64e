import { DeviceEventEmitter, Platform } from 'react-native';
import { useFakeSystemUi } from './fakeSystemState';

/** Makes AppState report the background or the foreground, through the event that each platform uses. */
export function simulateBackground(isInBackground: boolean): void {
  useFakeSystemUi.setState({ isInBackground });
  if (Platform.OS !== 'web') {
    DeviceEventEmitter.emit('appStateDidChange', { app_state: isInBackground ? 'background' : 'active' });
    return;
  }
  if (isInBackground)
    Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
  else Reflect.deleteProperty(document, 'visibilityState');
  document.dispatchEvent(new Event('visibilitychange'));
}
