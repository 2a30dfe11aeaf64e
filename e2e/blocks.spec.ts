import { randomUUID } from 'node:crypto';
import { createAccount } from './support/accounts';
import { createRoom, createSocketSwitch, openRoom } from './support/chat';
import { getButton, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { createMeetup, openEventDetail } from './support/meetups';
import { blockUser, openSetting } from './support/safety';
import { readStoredCache } from './support/storage';

test('blocking a host closes the meetup', async ({ openApp }) => {
  const { eventId, guest } = await createRoom();
  const page = await openEventDetail(openApp, eventId, guest);
  await pressButton(page, 'Report or block the host');
  await pressButton(page, 'Block Deniz');
  await pressButton(page, 'Block');
  await expect(getButton(page, 'New event')).toBeVisible();
});

test("Unblock in Settings brings the host's meetup back", async ({ openApp }) => {
  const { eventId, host, guest } = await createRoom();
  await blockUser(guest, host);
  const page = await openSetting(openApp, guest, 'Blocked users');
  await pressButton(page, 'Unblock: Deniz');
  await pressButton(page, 'Unblock');
  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
  await page.goto(`/e/${eventId}`);
  await expect(getButton(page, 'Join')).toBeEnabled();
});

test('a host blocks from an attendee row, which frees the seat', async ({ openApp }) => {
  const { eventId, host } = await createRoom();
  const page = await openEventDetail(openApp, eventId, host);
  await page.getByRole('button', { name: /^Attendees/ }).click();
  await pressButton(page, 'Options for Ece');
  await pressButton(page, 'Block Ece');
  await pressButton(page, 'Block');
  await expect(page.getByText(/^1 \/ 12 going · /)).toBeVisible();
});

test('a phone that missed the block purges its cache when it reconnects', async ({ openApp }) => {
  const [host, guest] = await Promise.all([createAccount('Deniz'), createAccount('Ece')]);
  const { id, title } = await createMeetup(host, { title: `Picnic ${randomUUID().slice(0, 8)}` }, [guest]);
  const { preparePage, interruptSocket, restoreSocket } = createSocketSwitch();
  const page = await openRoom(openApp, guest, id, { path: `/e/${id}`, preparePage });
  await expect.poll(() => readStoredCache(page)).toContain(title);
  await expect.poll(() => readStoredCache(page)).toContain('blockRevision');
  await pressButton(page, 'Back');

  await interruptSocket();
  await blockUser(host, guest);
  restoreSocket();

  await expect.poll(() => readStoredCache(page)).not.toContain(title);
});
