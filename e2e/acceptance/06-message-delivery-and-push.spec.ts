import { createAccount } from '../support/accounts';
import { createRoom, measureDeliveryMs, openRoom } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { joinMeetup } from '../support/meetups';
import { getSystemNotifications, openAppWithPush, sendToBackground } from '../support/notifications';

const DELIVERY_LIMIT_MS = 2000;
const MESSAGE = 'Which gate do we start from?';

test('Acceptance check 6: attendees see a message within 2 seconds, and get a push in the background', async ({
  openApp,
}) => {
  const { eventId, title, host, guest } = await createRoom();
  const absentGuest = await createAccount('Selin');
  await joinMeetup(absentGuest, eventId);
  const senderPage = await openRoom(openApp, guest, eventId);
  const readerPage = await openAppWithPush(openApp, host, { path: `/chats/${eventId}` });
  const backgroundPage = await openAppWithPush(openApp, absentGuest);
  await sendToBackground(backgroundPage);
  await expect(readerPage.getByText('Selin joined')).toBeVisible();

  expect(await measureDeliveryMs(senderPage, readerPage, MESSAGE)).toBeLessThan(DELIVERY_LIMIT_MS);
  await expect(readerPage.getByText(MESSAGE)).toBeVisible();
  await expect(getSystemNotifications(backgroundPage)).toContainText(`${title} · Ece: ${MESSAGE}`);
  await expect(readerPage.getByRole('alert')).toHaveCount(0);

  await getSystemNotifications(backgroundPage).getByText('New message').click();
  await expect(backgroundPage).toHaveURL(`/chats/${eventId}`);
});
