import { HOUR_MS } from '../src/constants/durations';
import { createAccount, createSessionStorage, signOutInApp } from './support/accounts';
import { requestApi } from './support/api';
import { createRoom, createSocketSwitch, openRoom, postMessage } from './support/chat';
import { getButton, pressButton } from './support/controls';
import { expect, test, type OpenApp } from './support/fixtures';
import { cancelMeetup, createMeetup, joinMeetup } from './support/meetups';
import {
  createFakeSystemStorage,
  getSystemNotifications,
  openAppWithPush,
  readFakeSystem,
  sendToBackground,
} from './support/notifications';
import { blockUser } from './support/safety';
import { readStorage } from './support/storage';

/** Ece's phone is in the background and shows the host's message. */
async function receiveMessageInBackground(openApp: OpenApp) {
  const room = await createRoom();
  const page = await openAppWithPush(openApp, room.guest);
  await sendToBackground(page);
  await postMessage(room.host, room.eventId, 'Bring water');
  await expect(getSystemNotifications(page)).toContainText('Deniz: Bring water');
  return { ...room, page };
}

/** The host's phone is in the background when Ece joins. */
async function receiveJoinInBackground(openApp: OpenApp) {
  const host = await createAccount('Deniz');
  const { id: eventId, title } = await createMeetup(host);
  const page = await openAppWithPush(openApp, host);
  await sendToBackground(page);
  await joinMeetup(await createAccount('Ece'), eventId);
  await expect(page.getByText('Badge 1')).toBeVisible();
  return { page, eventId, title };
}

test('the host gets a push for a join', async ({ openApp }) => {
  const { page, title } = await receiveJoinInBackground(openApp);
  await expect(getSystemNotifications(page)).toHaveText(`Ece joined${title} · 2 / 12`);
});

test("a tap on a join's push opens the meetup and clears the badge", async ({ openApp }) => {
  const { page, eventId } = await receiveJoinInBackground(openApp);
  await getSystemNotifications(page).click();
  await expect(page).toHaveURL(`/e/${eventId}`);
  await expect.poll(async () => (await readFakeSystem(page)).badgeCount).toBe(0);
});

test('a message in the foreground shows a banner and counts on the bell', async ({ openApp }) => {
  const { eventId, host, guest } = await createRoom();
  const page = await openAppWithPush(openApp, guest);
  await postMessage(host, eventId, 'Bring water');
  await expect(page.getByRole('alert')).toContainText('Deniz: Bring water');
  await expect(getButton(page, 'Notifications, 1 unread')).toBeVisible();
});

test("the open list groups a room's messages as they arrive", async ({ openApp }) => {
  const { eventId, host, guest } = await createRoom();
  const page = await openAppWithPush(openApp, guest, { path: '/notifications' });
  await postMessage(host, eventId, 'Bring water');
  await expect(getButton(page, /^Unread.*Bring water/)).toBeVisible();
  await postMessage(host, eventId, 'And simit');
  await expect(getButton(page, /^Unread, 2 new messages.*And simit/)).toBeVisible();
});

test('Mark all read leaves no unread notification', async ({ openApp }) => {
  const { host } = await createRoom();
  const page = await openAppWithPush(openApp, host, { path: '/notifications' });
  await expect(getButton(page, /^Unread/)).toBeVisible();
  await pressButton(page, 'Mark all read');
  await expect(getButton(page, /^Unread/)).toHaveCount(0);
});

test('a reply from the notification reaches the room', async ({ openApp }) => {
  const { page, host, eventId } = await receiveMessageInBackground(openApp);
  const notification = getSystemNotifications(page);
  await notification.getByRole('button', { name: 'Reply' }).click();
  await notification.getByRole('textbox').fill('Will do');
  await notification.getByRole('button', { name: 'Send' }).click();

  await expect(page.getByText('Badge 0')).toBeVisible();
  await expect((await openRoom(openApp, host, eventId)).getByText('Will do')).toBeVisible();
});

test('reading the room on another phone clears the notification and the badge', async ({ openApp }) => {
  const { page, guest, eventId } = await receiveMessageInBackground(openApp);
  await expect(page.getByText('Badge 1')).toBeVisible();
  await openRoom(openApp, guest, eventId);
  await expect(getSystemNotifications(page)).toHaveCount(0);
  await expect(page.getByText('Badge 0')).toBeVisible();
});

test('an open room in the background still gets a push', async ({ openApp }) => {
  const { eventId, host, guest } = await createRoom();
  const page = await openAppWithPush(openApp, guest, { path: `/chats/${eventId}` });
  await sendToBackground(page);
  await postMessage(host, eventId, 'Bring water');
  await expect(getSystemNotifications(page)).toContainText('Bring water');
});

test('the background task fetches a push that the socket missed', async ({ openApp }) => {
  const { eventId, host, guest } = await createRoom();
  const { preparePage, interruptSocket } = createSocketSwitch();
  await interruptSocket();
  const page = await openAppWithPush(openApp, guest, { preparePage });
  await sendToBackground(page);
  await postMessage(host, eventId, 'Bring water');

  await expect(async () => {
    await page.getByRole('button', { name: 'Run the background task' }).click();
    await expect(getSystemNotifications(page)).toContainText('Bring water', { timeout: 1000 });
  }).toPass();
});

test('a tap from a cold start opens the room once', async ({ openApp }) => {
  const { eventId, guest } = await createRoom();
  const payload = {
    displayId: 'launch',
    accountId: guest.user.id,
    target: { kind: 'room', id: eventId },
  } as const;
  const storage = createFakeSystemStorage({
    permission: 'granted',
    launchResponse: { action: 'open', payload },
  });
  const page = await openAppWithPush(openApp, guest, { storage });

  await expect(page).toHaveURL(`/chats/${eventId}`);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Notifications' })).toBeVisible();
});

test('a muted room pushes its cancellation but not its messages', async ({ openApp }) => {
  const { eventId, host, guest } = await createRoom();
  const page = await openAppWithPush(openApp, guest, { path: `/chats/${eventId}` });
  await page.getByRole('button', { name: 'Mute this chat' }).click();
  await page.getByRole('button', { name: 'For 1 hour' }).click();
  await page.getByRole('button', { name: /^Muted until/ }).waitFor();
  await sendToBackground(page);

  await postMessage(host, eventId, 'Bring water');
  await expect(page.getByText('Badge 1')).toBeVisible();
  await cancelMeetup(host, eventId);
  await expect(getSystemNotifications(page)).toContainText(['Cancelled by the host']);
  await expect(getSystemNotifications(page)).toHaveCount(1);
});

test('the first join explains the permission, and allowing it schedules the reminders', async ({
  openApp,
}) => {
  const { id: eventId } = await createMeetup(await createAccount('Deniz'));
  const storage = {
    ...createSessionStorage(await createAccount('Ece')),
    ...createFakeSystemStorage({ permission: 'undetermined' }),
  };
  const page = await openApp({ path: `/e/${eventId}`, storage });

  await page.getByRole('button', { name: 'Join' }).click();
  await page.getByRole('button', { name: 'Turn on notifications' }).click();
  await page.getByRole('button', { name: 'Allow', exact: true }).click();
  await expect.poll(async () => (await readFakeSystem(page)).scheduled.length).toBe(2);
});

test("reminders follow the host's time change and end with the cancellation", async ({ openApp }) => {
  const { eventId, host, guest } = await createRoom();
  const page = await openAppWithPush(openApp, guest);
  const listReminderTimes = async () =>
    (await readFakeSystem(page)).scheduled?.map(({ timestamp }) => timestamp);
  const startsAt = Date.now() + 72 * HOUR_MS;

  await requestApi('PATCH', `/events/${eventId}`, {
    token: host.token,
    body: { startsAt: new Date(startsAt) },
  });
  await expect.poll(listReminderTimes).toEqual([startsAt - 24 * HOUR_MS, startsAt - 2 * HOUR_MS]);
  await cancelMeetup(host, eventId);
  await expect.poll(listReminderTimes).toEqual([]);
});

test('an offline sign-out leaves nothing of the account on the phone', async ({ openApp }) => {
  const { eventId, host, guest } = await createRoom();
  const page = await openAppWithPush(openApp, guest, { path: '/settings' });
  await sendToBackground(page);
  await postMessage(host, eventId, 'Bring water');
  await expect(page.getByText('Badge 1 · Reminders 2')).toBeVisible();
  await page.getByRole('button', { name: 'Return to Fuaye' }).click();

  await page.context().setOffline(true);
  await signOutInApp(page);

  await expect.poll(() => readFakeSystem(page)).toMatchObject({ shown: [], scheduled: [], badgeCount: 0 });
  await expect.poll(() => readStorage(page)).not.toContain(eventId);
});

test("a block takes the sender's lines out of a notification and keeps the others", async ({ openApp }) => {
  const { page, eventId, guest } = await receiveMessageInBackground(openApp);
  const spammer = await createAccount('Bora');
  await joinMeetup(spammer, eventId);
  await postMessage(spammer, eventId, 'Cheap tickets');
  await expect(getSystemNotifications(page)).toContainText('Bora: Cheap tickets');

  await blockUser(guest, spammer);
  await expect(getSystemNotifications(page)).not.toContainText('Bora');
  await expect(getSystemNotifications(page)).toContainText('Deniz: Bring water');
});
