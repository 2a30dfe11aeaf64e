import '../../test/fakeBackgroundTask';
import { notifeeState } from '../../test/fakeNotifee';
import { notifeeDisplay } from '../../platform/native/notifeeDisplay';
import { endSession } from '../../store/session';
import { signInTestMember } from '../../test/accountFactories';
import { apiMock } from '../../test/apiMock';
import { refreshNotifications, refreshReminders } from '../notifications';
import { startDeviceSync } from './deviceSync';
import { NotificationTray } from './notificationTray';

const REMINDER = {
  id: 'reminder:1',
  eventId: 'event-1',
  title: 'Sunday walk',
  body: 'Tomorrow',
  firesAt: '2099-01-14T18:00:00Z',
};

function startSync() {
  const setBadgeCount = jest.fn().mockResolvedValue(undefined);
  const tray = new NotificationTray({ ...notifeeDisplay, setBadgeCount });
  signInTestMember();
  startDeviceSync(tray, (error) => {
    throw error;
  });

  async function syncWithServer(count: number, reminders: object[]) {
    apiMock.onGet(/unread-count/).reply(200, { count });
    apiMock.onGet(/reminders/).reply(200, { items: reminders });
    await Promise.all([refreshNotifications(), refreshReminders()]);
    await tray.waitUntilIdle();
  }
  return { setBadgeCount, syncWithServer };
}

it("sets the badge to each of the server's counts", async () => {
  const { setBadgeCount, syncWithServer } = startSync();
  await syncWithServer(3, []);
  await syncWithServer(0, []);
  expect(setBadgeCount.mock.calls).toEqual([[3], [0]]);
});

it('removes a reminder that the server no longer lists', async () => {
  const { syncWithServer } = startSync();
  await syncWithServer(0, [REMINDER]);
  expect(notifeeState.scheduled.get(REMINDER.id)?.trigger.timestamp).toBe(Date.parse(REMINDER.firesAt));
  await syncWithServer(0, []);
  expect(notifeeState.scheduled.size).toBe(0);
});

it('keeps the reminders when the server is unreachable', async () => {
  const { syncWithServer } = startSync();
  await syncWithServer(0, [REMINDER]);
  apiMock.onGet(/reminders/).networkError();
  await refreshReminders();
  expect(notifeeState.scheduled.size).toBe(1);
});

it('schedules unchanged reminders after the permission is granted', async () => {
  notifeeState.authorizationStatus = 0;
  const { syncWithServer } = startSync();
  await syncWithServer(0, [REMINDER]);
  notifeeState.authorizationStatus = 1;
  await syncWithServer(0, [REMINDER]);
  expect(notifeeState.scheduled.size).toBe(1);
});

it('schedules nothing from a response that arrives after sign-out', async () => {
  const { syncWithServer } = startSync();
  const sync = syncWithServer(0, [REMINDER]);
  endSession({ hasExpired: false });
  await sync;
  expect(notifeeState.scheduled.size).toBe(0);
});
