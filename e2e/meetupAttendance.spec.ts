import { createAccount, signUpInApp } from './support/accounts';
import { createRoom } from './support/chat';
import { getButton, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { joinMeetup, openEventDetail } from './support/meetups';

test("a visitor must sign in to see the attendees' names", async ({ openApp }) => {
  const page = await openEventDetail(openApp, (await createRoom()).eventId);
  await pressButton(page, /^Attendees, 2 \/ 12 going/);
  await signUpInApp(page, 'Kaan');
  await expect(page.getByText('Ece', { exact: true })).toBeVisible();
});

test('leaving frees the seat', async ({ openApp }) => {
  const { guest, eventId } = await createRoom();
  const page = await openEventDetail(openApp, eventId, guest);
  await pressButton(page, 'Leave');
  await pressButton(page, 'Leave event');
  await expect(page.getByText('1 / 12 going')).toBeVisible();
  await expect(getButton(page, 'Join')).toBeEnabled();
});

test("the host's open detail counts a new attendee", async ({ openApp }) => {
  const { host, eventId } = await createRoom();
  const page = await openEventDetail(openApp, eventId, host);
  await expect(page.getByText('2 / 12 going')).toBeVisible();
  await joinMeetup(await createAccount('Kaan'), eventId);
  await expect(page.getByText('3 / 12 going')).toBeVisible();
});

test('a removed attendee is told and cannot rejoin', async ({ openApp }) => {
  const { host, guest, eventId } = await createRoom();
  const guestPage = await openEventDetail(openApp, eventId, guest);
  const hostPage = await openEventDetail(openApp, eventId, host);
  await pressButton(hostPage, /^Attendees/);
  await pressButton(hostPage, 'Options for Ece');
  await pressButton(hostPage, 'Remove attendee');
  await pressButton(hostPage, 'Remove from event');

  await expect(hostPage.getByText('It’s just you so far')).toBeVisible();
  await expect(guestPage.getByText('The host removed you from this event.')).toBeVisible();
  await expect(getButton(guestPage, 'Join')).toBeDisabled();
});

test("a cancellation appears on an attendee's open detail", async ({ openApp }) => {
  const { host, guest, eventId } = await createRoom();
  const guestPage = await openEventDetail(openApp, eventId, guest);
  const hostPage = await openEventDetail(openApp, eventId, host);
  await pressButton(hostPage, 'Manage');
  await pressButton(hostPage, 'Cancel event');
  await pressButton(hostPage, 'Yes, cancel it');

  for (const page of [hostPage, guestPage])
    await expect(page.getByText('This meetup won’t take place.')).toBeVisible();
});
