import { randomUUID } from 'node:crypto';
import { createAccount } from './support/accounts';
import { createRoom, openRoom, postMessage } from './support/chat';
import { pressButton } from './support/controls';
import { expect, test, type OpenApp } from './support/fixtures';
import { createMeetup, openEventDetail } from './support/meetups';
import { autoHide, fileReport, openMessageMenu, openModeration, openSetting } from './support/safety';

/** Tall enough for the virtualised queue to render the cases of all tests. */
const TALL_DEVICE = { device: { viewport: { width: 390, height: 4000 } } };

/** A message by the host, with a text that no other test uses. */
async function createMessageInRoom() {
  const room = await createRoom();
  const text = `Cheap tickets ${randomUUID().slice(0, 8)}`;
  const { id: messageId } = await postMessage(room.host, room.eventId, text);
  return { ...room, text, messageId };
}

async function openCase(openApp: OpenApp, text: string) {
  const moderatorPage = await openModeration(openApp, 'Moderation', TALL_DEVICE);
  return { moderatorPage, card: moderatorPage.getByRole('article').filter({ hasText: text }) };
}

test('a reported message reaches the queue with its note', async ({ openApp }) => {
  const { eventId, guest, text } = await createMessageInRoom();
  const page = await openRoom(openApp, guest, eventId);
  await openMessageMenu(page, text);
  await pressButton(page, 'Report message');
  await page.getByRole('radio', { name: 'Spam or scam' }).click();
  await page.getByRole('textbox', { name: 'Note (optional)' }).fill('Asks for a deposit');
  await pressButton(page, 'Send report');
  await expect(page.getByText('Thanks. A moderator will take a look.')).toBeVisible();

  const { card } = await openCase(openApp, text);
  await expect(card).toContainText('Asks for a deposit');
});

test("hiding a message tells its author, in the author's open room", async ({ openApp }) => {
  const { eventId, host, guest, text, messageId } = await createMessageInRoom();
  await fileReport(guest, { targetType: 'message', targetId: messageId });
  const authorPage = await openRoom(openApp, host, eventId);
  await expect(authorPage.getByText(text)).toBeVisible();

  const { card } = await openCase(openApp, text);
  await card.getByRole('button', { name: 'Hide content' }).click();
  await expect(authorPage.getByText(/Removed by a moderator/)).toBeVisible();
});

test('a hidden message leaves an open room, and Undo brings it back', async ({ openApp }) => {
  const { eventId, guest, text, messageId } = await createMessageInRoom();
  await fileReport(guest, { targetType: 'message', targetId: messageId });
  const bubble = (await openRoom(openApp, guest, eventId)).getByRole('listitem').filter({ hasText: text });
  await expect(bubble).toBeVisible();
  const { moderatorPage, card } = await openCase(openApp, text);
  await card.getByRole('button', { name: 'Hide content' }).click();
  await expect(bubble).toHaveCount(0);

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

  const { moderatorPage, card } = await openCase(openApp, title);
  await card.getByRole('button', { name: 'Suspend user' }).click();
  await moderatorPage.getByRole('textbox').fill('Selling fake tickets');
  await pressButton(moderatorPage, 'Suspend');

  await expect(hostPage.getByText('Selling fake tickets')).toBeVisible();
  await expect(card).toHaveCount(0);
});

test('Settings has no Moderation row for a member', async ({ openApp }) => {
  const page = await openSetting(openApp, await createAccount('Ece'), 'Blocked users');
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: 'Blocked users' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Moderation' })).toHaveCount(0);
});
