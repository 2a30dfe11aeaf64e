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

export const NOTIFICATION_COMMANDS = [
  {
    name: 'Simulate the background',
    keyCode: 'KeyB',
    callback: () => simulateBackground(!useFakeSystemUi.getState().isInBackground),
  },
  { name: 'Fire a sample push', keyCode: 'KeyP', callback: fireSamplePush },
];
