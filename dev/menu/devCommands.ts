import { registerDevMenuItems } from 'expo-dev-client';
import { Platform } from 'react-native';
import { NOTIFICATION_COMMANDS } from '../notifications/devCommands';
import { advanceDay } from './advanceDay';

export const DEV_COMMANDS = [
  { name: 'Advance the ticket sites by a day', keyCode: 'KeyA', callback: () => void advanceDay() },
  ...NOTIFICATION_COMMANDS,
];

/** Adds the commands to Expo's dev menu on a phone, and as Alt shortcuts in a browser. */
export function registerDevCommands(): void {
  if (Platform.OS !== 'web') return void registerDevMenuItems(DEV_COMMANDS);
  // Capturing, because a focused text input stops the event's propagation.
  document.addEventListener(
    'keydown',
    ({ altKey, code }) => altKey && DEV_COMMANDS.find(({ keyCode }) => keyCode === code)?.callback(),
    { capture: true },
  );
}
