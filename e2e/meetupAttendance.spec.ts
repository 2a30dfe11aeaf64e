import type { Page } from '@playwright/test';
import { createAccount, signUpInApp } from './support/accounts';
import { expect, test } from './support/fixtures';
import { createMeetup, joinMeetup, openEventDetail } from './support/meetups';

const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

async function createMeetupWithGuest() {
  const [host, guest] = [await createAccount('Deniz'), await createAccount('Selin')];
  return { host, guest, eventId: (await createMeetup(host, {}, [guest])).id };
}

test('a visitor who taps Join is going after signing in', async ({ openApp }) => {
  const page = await openEventDetail(openApp, (await createMeetupWithGuest()).eventId);
  await getButton(page, 'Join').click();
  await signUpInApp(page, 'Kaan');
  await expect(page.getByText('3 / 12 going')).toBeVisible();
  await expect(getButton(page, 'Chat')).toBeVisible();
});

test("a visitor must sign in to see the attendees' names", async ({ openApp }) => {
  const page = await openEventDetail(openApp, (await createMeetupWithGuest()).eventId);
  await getButton(page, /^Attendees, 2 \/ 12 going/).click();
  await signUpInApp(page, 'Kaan');
  await expect(page.getByText('Selin', { exact: true })).toBeVisible();
});

test('leaving frees the seat', async ({ openApp }) => {
  const { guest, eventId } = await createMeetupWithGuest();
  const page = await openEventDetail(openApp, eventId, guest);
  await getButton(page, 'Leave').click();
  await getButton(page, 'Leave event').click();
  await expect(page.getByText('1 / 12 going')).toBeVisible();
  await expect(getButton(page, 'Join')).toBeEnabled();
});

test("the host's open detail counts a new attendee", async ({ openApp }) => {
  const { host, eventId } = await createMeetupWithGuest();
  const page = await openEventDetail(openApp, eventId, host);
  await expect(page.getByText('2 / 12 going')).toBeVisible();
  await joinMeetup(await createAccount('Kaan'), eventId);
  await expect(page.getByText('3 / 12 going')).toBeVisible();
});

test('a removed attendee is told and cannot rejoin', async ({ openApp }) => {
  const { host, guest, eventId } = await createMeetupWithGuest();
  const guestPage = await openEventDetail(openApp, eventId, guest);
  const hostPage = await openEventDetail(openApp, eventId, host);
  await getButton(hostPage, /^Attendees/).click();
  await getButton(hostPage, 'Options for Selin').click();
  await getButton(hostPage, 'Remove attendee').click();
  await getButton(hostPage, 'Remove from event').click();

  await expect(hostPage.getByText('It’s just you so far')).toBeVisible();
  await expect(guestPage.getByText('The host removed you from this event.')).toBeVisible();
  await expect(getButton(guestPage, 'Join')).toBeDisabled();
});

test("a cancellation appears on an attendee's open detail", async ({ openApp }) => {
  const { host, guest, eventId } = await createMeetupWithGuest();
  const guestPage = await openEventDetail(openApp, eventId, guest);
  const hostPage = await openEventDetail(openApp, eventId, host);
  await getButton(hostPage, 'Manage').click();
  await getButton(hostPage, 'Cancel event').click();
  await getButton(hostPage, 'Yes, cancel it').click();

  for (const page of [hostPage, guestPage])
    await expect(page.getByText('This meetup won’t take place.')).toBeVisible();
});
