import type { Page } from '@playwright/test';
import { createSessionStorage } from './support/accounts';
import { requestApi } from './support/api';
import { createRoom, createSocketSwitch, openRoom, postMessage, sendMessageInApp } from './support/chat';
import { expect, test } from './support/fixtures';
import { cancelMeetup } from './support/meetups';
import { readStorage } from './support/storage';

function getBubble(page: Page, text: string) {
  return page.getByRole('listitem', { name: text });
}

test('the sender sees that another attendee read the message', async ({ openApp }) => {
  const { eventId, host, guest } = await createRoom();
  const hostPage = await openRoom(openApp, host, eventId);
  const guestPage = await openRoom(openApp, guest, eventId);
  await expect(hostPage.getByRole('button', { name: 'Set the meeting point' })).toBeEnabled();

  await sendMessageInApp(guestPage, 'Which gate?');
  await expect(getBubble(hostPage, 'Ece: Which gate?')).toBeVisible();
  await expect(guestPage.getByRole('textbox', { name: 'Message' })).toHaveValue('');
  await expect(getBubble(guestPage, 'You: Which gate?')).toHaveAccessibleName(/, read$/);
});

test('the Chats tab counts unread messages until the room is read', async ({ openApp }) => {
  const { eventId, title, host, guest } = await createRoom();
  const page = await openApp({ path: '/chats', storage: createSessionStorage(guest) });
  await expect(page.getByText('You joined')).toBeVisible();
  await postMessage(host, eventId, 'Welcome!');
  await postMessage(host, eventId, 'Bring water');

  await expect(page.getByRole('tab', { name: 'Chats, 2 unread' })).toBeVisible();
  await page
    .getByRole('button', { name: `${title}, 2 unread` })
    .filter({ hasText: 'Deniz: Bring water' })
    .click();
  // The push's banner has the same text as the marker while it fades out.
  await expect(page.getByRole('alert')).toHaveCount(0);
  await expect(page.getByText('2 new messages', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('tab', { name: 'Chats', exact: true })).toBeVisible();
});

test('a dropped socket shows Reconnecting and catches up', async ({ openApp }) => {
  const { eventId, host, guest } = await createRoom();
  const { preparePage, interruptSocket, restoreSocket } = createSocketSwitch();
  const page = await openRoom(openApp, guest, eventId, { preparePage });
  await expect(page.getByRole('button', { name: 'Suggest a meeting point' })).toBeEnabled();

  await interruptSocket();
  await expect(page.getByText('Reconnecting')).toBeVisible();
  await postMessage(host, eventId, 'Sent during the drop');
  restoreSocket();
  await expect(getBubble(page, 'Sent during the drop')).toHaveCount(1);
  await expect(page.getByText('Reconnecting')).toBeHidden();
});

test('older messages load on scrolling, and a button returns to the latest', async ({ openApp }) => {
  const { eventId, host } = await createRoom();
  for (let number = 1; number <= 70; number += 1) await postMessage(host, eventId, `Message ${number}`);
  const page = await openRoom(openApp, host, eventId);
  await getBubble(page, 'Message 70,').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -600);
    await expect(getBubble(page, 'Message 1,')).toBeInViewport({ timeout: 300 });
  }).toPass();
  await page.getByRole('button', { name: 'Jump to latest' }).click();
  await expect(getBubble(page, 'Message 70,')).toBeInViewport();
});

test('a room with many unread messages opens at the first of them', async ({ openApp }) => {
  const { eventId, host, guest } = await createRoom();
  for (let number = 1; number <= 30; number += 1) await postMessage(host, eventId, `Message ${number}`);
  const page = await openRoom(openApp, guest, eventId);
  await expect(page.getByText('30 new messages', { exact: true })).toBeInViewport();
});

test('removal closes the open room and erases its messages from the phone', async ({ openApp }) => {
  const { eventId, host, guest } = await createRoom();
  await postMessage(host, eventId, 'Door code 4821');
  const page = await openRoom(openApp, guest, eventId);
  await expect.poll(() => readStorage(page)).toContain('Door code 4821');

  await requestApi('DELETE', `/events/${eventId}/attendees/${guest.user.id}`, { token: host.token });
  await expect(page.getByText('This chat is for people who are going')).toBeVisible();
  await expect.poll(() => readStorage(page)).not.toContain('Door code 4821');
});

test('cancelling closes the open room to new messages and keeps the draft', async ({ openApp }) => {
  const { eventId, host, guest } = await createRoom();
  const page = await openRoom(openApp, guest, eventId);
  await page.getByRole('textbox', { name: 'Message' }).fill('On my way');

  await cancelMeetup(host, eventId);
  await expect(page.getByText('this chat is closed to new messages')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue('On my way');
  await expect(page.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a point that the host pins directly replaces the previous one', async ({ openApp }) => {
  const { eventId, host, guest } = await createRoom();
  const hostPage = await openRoom(openApp, host, eventId);
  const guestPage = await openRoom(openApp, guest, eventId);
  for (const note of ['Top gate', 'Cable car entrance']) {
    await hostPage.getByRole('button', { name: 'Set the meeting point' }).click();
    await hostPage.getByRole('textbox', { name: 'Note' }).fill(note);
    await hostPage.getByRole('button', { name: 'Pin for everyone' }).click();
    await expect(guestPage.getByRole('region', { name: 'Meeting point' })).toContainText(note);
  }
  await expect(guestPage.getByText('Confirmed', { exact: true })).toHaveCount(1);
});

test("an open room shows a sender's new name on earlier messages", async ({ openApp }) => {
  const { eventId, host, guest } = await createRoom();
  await postMessage(guest, eventId, 'Which gate?');
  const page = await openRoom(openApp, host, eventId);
  await expect(getBubble(page, 'Ece: Which gate?')).toBeVisible();

  await requestApi('PATCH', '/me', { token: guest.token, body: { displayName: 'Ece Nur' } });
  await expect(getBubble(page, 'Ece Nur: Which gate?')).toBeVisible();
});
