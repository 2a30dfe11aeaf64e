import { randomUUID } from 'node:crypto';
import { createAccount } from './support/accounts';
import { createRoom, createSocketSwitch, openRoom, postMessage } from './support/chat';
import { expect, test } from './support/fixtures';
import { createMeetup, openEventDetail } from './support/meetups';
import {
  autoHide,
  blockUser,
  openMessageMenu,
  openModeration,
  openSetting,
  pressButton,
  readStoredCache,
} from './support/safety';

/** Tall enough for the virtualised queue to render the cases of all tests. */
const TALL_DEVICE = { device: { viewport: { width: 390, height: 4000 } } };

test('a reported message reaches the queue, and hiding and undoing apply to the open chats', async ({
  openApp,
}) => {
  test.slow();
  const { eventId, host, guest } = await createRoom();
  const text = `Cheap tickets ${randomUUID().slice(0, 8)}`;
  await postMessage(host, eventId, text);
  const authorPage = await openRoom(openApp, host, eventId);
  const reporterPage = await openRoom(openApp, guest, eventId);
  const bubble = reporterPage.getByRole('listitem').filter({ hasText: text });

  await openMessageMenu(reporterPage, text);
  await pressButton(reporterPage, 'Report message');
  await reporterPage.getByRole('radio', { name: 'Spam or scam' }).click();
  await reporterPage.getByRole('textbox', { name: 'Note (optional)' }).fill('Asks for a deposit');
  await pressButton(reporterPage, 'Send report');
  await expect(reporterPage.getByText('Thanks. A moderator will take a look.')).toBeVisible();
  await expect(bubble).toBeVisible();

  const moderatorPage = await openModeration(openApp, 'Moderation', TALL_DEVICE);
  const card = moderatorPage.getByRole('article').filter({ hasText: text });
  await expect(card).toContainText('Asks for a deposit');
  await card.getByRole('button', { name: 'Hide content' }).click();
  await expect(bubble).toHaveCount(0);
  await expect(authorPage.getByText(/Removed by a moderator/)).toBeVisible();

  await pressButton(moderatorPage, 'History');
  await card.getByRole('button', { name: 'Undo' }).click();
  await expect(card).toContainText('Undone');
  await expect(bubble).toBeVisible();
});

test('a suspension shows its reason on the phone that is open', async ({ openApp }) => {
  test.slow();
  const host = await createAccount('Bora');
  const { id, title } = await createMeetup(host, { title: `Resale ${randomUUID().slice(0, 8)}` });
  const hostPage = await openEventDetail(openApp, id, host);
  await expect(hostPage.getByText('1 / 12 going')).toBeVisible();
  await autoHide({ targetType: 'event', targetId: id });
  await expect(hostPage.getByText(/Under review/).last()).toBeVisible();

  const moderatorPage = await openModeration(openApp, 'Moderation', TALL_DEVICE);
  const card = moderatorPage.getByRole('article').filter({ hasText: title });
  await card.getByRole('button', { name: 'Suspend user' }).click();
  await moderatorPage.getByRole('textbox').fill('Selling fake tickets');
  await pressButton(moderatorPage, 'Suspend');

  await expect(hostPage.getByText('Selling fake tickets')).toBeVisible();
  await expect(card).toHaveCount(0);
});

test('blocking a host closes the meetup, and Unblock in Settings brings it back', async ({ openApp }) => {
  const { eventId, guest } = await createRoom();
  const page = await openEventDetail(openApp, eventId, guest);
  await pressButton(page, 'Report or block the host');
  await pressButton(page, 'Block Deniz');
  await pressButton(page, 'Block');
  await expect(page.getByRole('button', { name: 'New event' })).toBeVisible();

  await page.goto('/settings');
  await pressButton(page, 'Blocked users');
  await pressButton(page, 'Unblock: Deniz');
  await pressButton(page, 'Unblock');
  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
  await page.goto(`/e/${eventId}`);
  await expect(page.getByRole('button', { name: 'Join', exact: true })).toBeEnabled();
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

test('Settings has no Moderation row for a member', async ({ openApp }) => {
  const page = await openSetting(openApp, await createAccount('Ece'), 'Blocked users');
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: 'Blocked users' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Moderation' })).toHaveCount(0);
});
