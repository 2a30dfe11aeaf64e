import { DAY_MS } from '../../src/constants/durations';
import { setAppState, startProductionNotifications } from '../../src/test/productionNotifications';
import { waitFor } from '@testing-library/react-native';
import { BackgroundTaskResult } from 'expo-background-task';
import { WebSocket } from 'ws';
import { configureApiClient } from '../../src/api/apiClient';
import {
  createMeetup,
  joinMeetup,
  listPushes,
  sendMessage,
  signInWithGoogle,
  updateMe,
} from '../../src/api/generated';
import { client } from '../../src/api/generated/client.gen';
import { socketClient } from '../../src/api/socketClient';
import { queryClient } from '../../src/services/queryClient';
import { endSession, startSession } from '../../src/store/session';
import { runBackgroundTasks } from '../../src/test/fakeBackgroundTask';
import { notifeeModule, notifeeState } from '../../src/test/fakeNotifee';
import { getApiUrl } from '../support/api';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// The presets replace the network with mocks, so Node's HTTP and WebSocket clients take their place.
Object.assign(globalThis, { WebSocket });
client.instance.defaults.adapter = jest.requireActual('axios/dist/node/axios.cjs').getAdapter('http');
configureApiClient(getApiUrl());
const gateway = startProductionNotifications();

const WAIT_OPTIONS = { timeout: 20_000 };

async function createAccount(displayName: string) {
  const { data: body } = await client.instance.post(`${getApiUrl()}/dev/id-token`, {
    sub: `${displayName}-${Math.random()}`,
  });
  const { token } = (await signInWithGoogle({ body })).data;
  const { data: user } = await updateMe({
    auth: token,
    body: { displayName, termsAccepted: true, language: 'en' },
  });
  return { token, user };
}

/** Signs Ece in on this phone, in the background, as an attendee of Deniz's meetup. */
async function signInAsAttendee() {
  const [host, guest] = [await createAccount('Deniz'), await createAccount('Ece')];
  const startsAt = new Date(Date.now() + 7 * DAY_MS).toISOString();
  const { data: meetup } = await createMeetup({
    auth: host.token,
    body: {
      title: 'Sunday walk',
      category: 'walk',
      venueName: 'Maçka Parkı',
      lat: 41.04,
      lng: 28.99,
      startsAt,
      capacity: 5,
    },
  });
  const path = { id: meetup.id };
  await joinMeetup({ auth: guest.token, path });

  setAppState('background');
  startSession({ token: guest.token, expiresAt: Infinity }, guest.user);
  return {
    token: guest.token,
    sendHostMessage: (text: string) => sendMessage({ auth: host.token, path, body: { text } }),
  };
}

const listShownBodies = () => [...notifeeState.shown.values()].map(({ body }) => body);

afterEach(async () => {
  socketClient.disconnect();
  endSession({ hasExpired: false });
  await gateway.catchUp();
});
afterAll(() => queryClient.clear());

it('receives a push over the socket, and not again from the background task', async () => {
  const { token, sendHostMessage } = await signInAsAttendee();
  const frameTypes: string[] = [];
  socketClient.subscribeToFrames(({ type }) => frameTypes.push(type));
  socketClient.connect(getApiUrl(), token);
  // Reminders are scheduled by the catch-up that ends the registration.
  await waitFor(() => expect(notifeeState.scheduled.size).toBe(2), WAIT_OPTIONS);
  await waitFor(() => expect(frameTypes).toContain('ready'), WAIT_OPTIONS);
  await gateway.catchUp();

  await sendHostMessage('By socket');
  await waitFor(() => expect(listShownBodies()).toEqual(['Sunday walk · Deniz: By socket']), WAIT_OPTIONS);
  expect(frameTypes).toContain('push');
  await runBackgroundTasks();
  expect(notifeeModule.displayNotification).toHaveBeenCalledTimes(1);
});

it('receives a push from the background task without a socket', async () => {
  const { sendHostMessage } = await signInAsAttendee();
  await waitFor(() => expect(notifeeState.scheduled.size).toBe(2), WAIT_OPTIONS);
  await gateway.catchUp();

  await sendHostMessage('By background task');
  await waitFor(async () => expect((await listPushes()).data.items).toHaveLength(1), WAIT_OPTIONS);
  expect(listShownBodies()).toEqual([]);
  expect(await runBackgroundTasks()).toEqual([BackgroundTaskResult.Success]);
  expect(listShownBodies()).toEqual(['Sunday walk · Deniz: By background task']);
});
