import NetInfo from '@react-native-community/netinfo';
import { NativeModules } from 'react-native';
import { configureNetInfo } from './configureNetInfo';

// Only the native module is fake, so that the library decides whether to send its reachability request.
jest.mock('@react-native-community/netinfo', () => jest.requireActual('@react-native-community/netinfo'));

const fetchMock = jest.fn(async () => ({ status: 204 }));

// A reachability test repeats on a timer, which would keep Jest running after a failure.
jest.useFakeTimers();

beforeEach(() => {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });
  Object.assign(globalThis, { fetch: fetchMock });
  configureNetInfo();
});

it('sends no reachability request', async () => {
  await NetInfo.refresh();
  expect(fetchMock).not.toHaveBeenCalled();
});

it('still reports a connected network', async () => {
  expect((await NetInfo.fetch()).isConnected).toBe(true);
});
