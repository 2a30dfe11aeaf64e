import { registerDevMenuItems } from 'expo-dev-client';
import { Platform } from 'react-native';
import { fakePushGateway } from './fakePushGateway';
import { useFakeSystemUi } from './fakeSystemState';
import { simulateBackground } from './simulateBackground';

function fireSamplePush(): void {
  void fakePushGateway.firePush({
    groupKey: 'sample',
    revision: 1,
    type: 'event_changed',
    title: 'Sample push',
    body: 'Fired on this device, without the server',
    target: null,
    createdAt: new Date().toISOString(),
    conversation: null,
  });
}

const COMMANDS = [
  {
    name: 'Simulate the background',
    keyCode: 'KeyB',
    callback: () => simulateBackground(!useFakeSystemUi.getState().isInBackground),
  },
  { name: 'Fire a sample push', keyCode: 'KeyP', callback: fireSamplePush },
];

/** Adds the commands to the dev menu on a phone, and as Alt+B and Alt+P in a browser. */
export function registerNotificationCommands(): void {
  if (Platform.OS !== 'web') return void registerDevMenuItems(COMMANDS);
  // Capturing, because a focused text input stops the event's propagation.
  document.addEventListener(
    'keydown',
    ({ altKey, code }) => altKey && COMMANDS.find(({ keyCode }) => keyCode === code)?.callback(),
    { capture: true },
  );
}
