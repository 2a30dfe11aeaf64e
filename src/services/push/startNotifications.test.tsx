import { setAppState, startProductionNotifications } from '../../test/productionNotifications';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { EventType } from '@notifee/react-native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { BackgroundTaskResult } from 'expo-background-task';
import type { Push, ServerFrame } from '../../api/generated';
import { socketClient } from '../../api/socketClient';
import { AppProviders } from '../../AppProviders';
import { NotificationOverlays } from '../../components/notifications/NotificationOverlays';
import { navigationRef } from '../../navigators/navigationRef';
import type { AppPlatform } from '../../platform/AppPlatform';
import { useNotificationStore } from '../../store/notifications';
import { endSession, startSession } from '../../store/session';
import { createMember } from '../../test/accountFactories';
import { apiMock, listRequestBodies } from '../../test/apiMock';
import { runBackgroundTasks } from '../../test/fakeBackgroundTask';
import { emitBackgroundEvent, notifeeModule, notifeeState } from '../../test/fakeNotifee';
import { connectFakeSocket, type FakeWebSocket } from '../../test/fakeWebSocket';
import { createPush } from '../../test/notificationFactories';

const gateway = startProductionNotifications();
const Stack = createNativeStackNavigator();
const ROOM_NOTIFICATION_ID = 'push:message:event-1';

let outstandingPushes: Push[];
let socket: FakeWebSocket;

async function signIn(userId: string) {
  const registrationCount = apiMock.history.patch.length + 1;
  startSession({ token: `token-${userId}`, expiresAt: Infinity }, createMember({ id: userId }));
  await waitFor(() => expect(apiMock.history.patch).toHaveLength(registrationCount));
  await gateway.catchUp();
}

/** The catch-up runs after the frame in the gateway's queue. */
async function receiveFrame(frame: ServerFrame) {
  await act(async () => {
    socket.receiveFrame(frame);
    await gateway.catchUp();
  });
}

async function receivePush(push = createPush()) {
  outstandingPushes = [push];
  await receiveFrame({ type: 'push', push });
}

async function pressShownNotification(actionId: string, input?: string) {
  const type = actionId === 'default' ? EventType.PRESS : EventType.ACTION_PRESS;
  const notification = notifeeModule.displayNotification.mock.calls[0]![0];
  await act(() =>
    emitBackgroundEvent({ type, detail: { notification, pressAction: { id: actionId }, input } }),
  );
}

function renderApp() {
  return render(
    <AppProviders platform={{} as AppPlatform}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs">{() => null}</Stack.Screen>
        <Stack.Screen name="ChatRoom">{() => null}</Stack.Screen>
      </Stack.Navigator>
      <NotificationOverlays />
    </AppProviders>,
  );
}

beforeEach(async () => {
  outstandingPushes = [];
  apiMock.onGet(/\/pushes/).reply(() => [200, { items: outstandingPushes }]);
  apiMock.onPatch(/\/me/).reply(200);
  apiMock.onPost(/\/read$/).reply(204);
  setAppState('background');
  await signIn('ece');
  socket = connectFakeSocket();
});
afterEach(() => socketClient.disconnect());

describe('delivery', () => {
  it('shows a push once that arrives by socket, by background task and on resume', async () => {
    await receivePush();
    await runBackgroundTasks();
    setAppState('active');
    await gateway.catchUp();
    expect(notifeeModule.displayNotification).toHaveBeenCalledTimes(1);
    expect(useNotificationStore.getState().bannerPush).toBeNull();
  });

  it("updates a room's notification in place and ignores an older revision", async () => {
    await receivePush();
    await receivePush(createPush({ revision: 3, title: '3 new messages' }));
    await receiveFrame({ type: 'push', push: createPush({ revision: 2, title: '2 new messages' }) });
    expect([...notifeeState.shown.values()]).toMatchObject([{ title: '3 new messages' }]);
  });

  it('fetches a missed push on resume', async () => {
    await gateway.catchUp();
    outstandingPushes = [createPush()];
    setAppState('active');
    await waitFor(() => expect(useNotificationStore.getState().bannerPush).toEqual(outstandingPushes[0]));
  });

  it('reports a failed background task to the system', async () => {
    apiMock.onGet(/\/pushes/).networkError();
    expect(await runBackgroundTasks()).toEqual([BackgroundTaskResult.Failed]);
  });

  it('clears the notification when the room is read on another device', async () => {
    await receivePush();
    outstandingPushes = [];
    socket.receiveFrame({ type: 'notifications_changed', cause: 'read' });
    await waitFor(() => expect(notifeeState.shown.size).toBe(0));
  });

  it("rewrites a notification without a blocked sender's lines", async () => {
    await receivePush(createPush({ revision: 2, title: '2 new messages', body: 'Sunday walk · Bora: Spam' }));
    outstandingPushes = [createPush()];
    await receiveFrame({ type: 'rooms_reset' });
    expect([...notifeeState.shown.values()]).toMatchObject([
      { title: 'New message', body: 'Sunday walk · Ece: Hi' },
    ]);
  });

  it('does not bring back a dismissed notification whose text has changed', async () => {
    await receivePush(createPush({ revision: 2, title: '2 new messages' }));
    notifeeState.shown.clear();
    outstandingPushes = [createPush()];
    await receiveFrame({ type: 'rooms_reset' });
    expect(notifeeState.shown.size).toBe(0);
  });

  it('shows nothing without the permission', async () => {
    notifeeState.authorizationStatus = 0;
    await receivePush();
    expect(notifeeState.shown.size).toBe(0);
  });

  it('sends the push token again after a failure, when the socket reconnects', async () => {
    apiMock.onPatch(/\/me/).networkError();
    await signIn('deniz');
    apiMock.onPatch(/\/me/).reply(200);
    socket.receiveFrame({ type: 'ready' });
    await waitFor(() => expect(apiMock.history.patch).toHaveLength(3));
  });
});

describe('in the foreground', () => {
  beforeEach(() => setAppState('active'));

  it('shows a banner that opens the room', async () => {
    await renderApp();
    await receivePush();
    await userEvent.press(screen.getByText('New message'));
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'ChatRoom',
      params: { eventId: 'event-1' },
    });
    expect(notifeeState.shown.size).toBe(0);
  });

  it("removes a banner that shows a blocked sender's line", async () => {
    await receivePush(createPush({ revision: 2, body: 'Sunday walk · Bora: Spam' }));
    outstandingPushes = [createPush()];
    await receiveFrame({ type: 'rooms_reset' });
    expect(useNotificationStore.getState().bannerPush).toBeNull();
  });

  it('removes the banner when the user opens its room', async () => {
    await renderApp();
    await receivePush();
    expect(screen.getByText('New message')).toBeOnTheScreen();
    await act(() => navigationRef.navigate('ChatRoom', { eventId: 'event-1' }));
    expect(screen.queryByText('New message')).toBeNull();
  });

  it.each([
    ['event-1', 0],
    ['event-2', 1],
  ])('with the room of %s open shows %d banners for event-1', async (eventId, bannerCount) => {
    await renderApp();
    await act(() => navigationRef.navigate('ChatRoom', { eventId }));
    await receivePush();
    expect(screen.queryAllByText('New message')).toHaveLength(bannerCount);
  });
});

describe('responses', () => {
  beforeEach(() => receivePush());

  it('opens the room once the navigator mounts, and not again when the tap is reported twice', async () => {
    await pressShownNotification('default');
    await renderApp();
    await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe('ChatRoom'));
    await act(() => navigationRef.goBack());
    await pressShownNotification('default');
    await act(() => gateway.catchUp());
    expect(navigationRef.getCurrentRoute()?.name).toBe('Tabs');
  });

  it('sends a reply and reads the room', async () => {
    apiMock.onPost(/\/events\/event-1\/messages$/).reply(201);
    await pressShownNotification('reply', 'On my way');
    await waitFor(() => expect(listRequestBodies('post', /messages\/read$/)).toEqual([{ sequence: 1 }]));
    expect(listRequestBodies('post', /messages$/)).toMatchObject([{ text: 'On my way' }]);
  });

  it('says that a reply failed and keeps its text', async () => {
    apiMock.onPost(/messages$/).networkError();
    await pressShownNotification('reply', 'On my way');
    await waitFor(() => expect(notifeeState.shown.size).toBe(2));
    await gateway.catchUp();
    expect([...notifeeState.shown.values()][1]).toMatchObject({
      title: 'Your reply was not sent',
      body: expect.stringContaining('On my way'),
    });
  });

  it('marks the room as read up to the message shown', async () => {
    await pressShownNotification('markRead');
    await waitFor(() =>
      expect(listRequestBodies('post', /event-1\/messages\/read$/)).toEqual([{ sequence: 1 }]),
    );
  });
});

describe('sign-out', () => {
  it('clears the tray and stops the background task without a request', async () => {
    await receivePush();
    expect(notifeeState.shown.has(ROOM_NOTIFICATION_ID)).toBe(true);
    apiMock.reset();
    endSession({ hasExpired: false });
    await waitFor(async () => expect(await runBackgroundTasks()).toEqual([]));
    expect([notifeeState.shown.size, apiMock.history.length]).toEqual([0, 0]);
  });

  it("removes the account's push and notification keys", async () => {
    const listKeys = async () => (await AsyncStorage.getAllKeys()).filter((key) => /push|opened/.test(key));
    await receivePush();
    await pressShownNotification('default');
    await waitFor(async () => expect(await listKeys()).toHaveLength(3));
    endSession({ hasExpired: false });
    await waitFor(async () => expect(await listKeys()).toEqual([]));
  });

  it("drops the previous account's response that arrives after the next sign-in", async () => {
    await gateway.catchUp();
    apiMock.onGet(/\/pushes/).reply(({ headers }) => {
      if (headers?.Authorization !== 'Bearer token-ece') return [200, { items: [] }];
      startSession({ token: 'token-deniz', expiresAt: Infinity }, createMember({ id: 'deniz' }));
      return [200, { items: [createPush()] }];
    });
    await gateway.catchUp();
    await waitFor(() => expect(apiMock.history.patch).toHaveLength(2));
    expect(notifeeModule.displayNotification).not.toHaveBeenCalled();
  });

  it('gives the next account another push token', async () => {
    await signIn('deniz');
    expect(new Set(listRequestBodies('patch', /me/).map(({ pushToken }) => pushToken)).size).toBe(2);
  });

  it("does not send a reply to the previous account's notification", async () => {
    await receivePush();
    await signIn('deniz');
    await pressShownNotification('reply', 'On my way');
    await gateway.catchUp();
    expect(apiMock.history.post).toEqual([]);
  });
});
