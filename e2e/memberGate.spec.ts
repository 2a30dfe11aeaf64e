import type { EventDetail } from '../src/api/generated';
import { createAccount, signUpInApp } from './support/accounts';
import { requestApi } from './support/api';
import { expect, test, type OpenApp } from './support/fixtures';
import { createMeetup } from './support/meetups';

async function tapJoinAsVisitor(openApp: OpenApp) {
  const meetup = await createMeetup(await createAccount('Deniz'));
  const page = await openApp({ path: `/e/${meetup.id}` });
  await page.getByRole('button', { name: 'Join', exact: true }).click();
  const fetchAttendeeCount = async () =>
    (await requestApi<EventDetail>('GET', `/events/${meetup.id}`)).attendeeCount;
  return { page, fetchAttendeeCount };
}

test('a member action completes after the first sign-in', async ({ openApp }) => {
  const { page, fetchAttendeeCount } = await tapJoinAsVisitor(openApp);
  await signUpInApp(page, 'Selin');
  await expect(page.getByRole('button', { name: 'Leave' })).toBeVisible();
  expect(await fetchAttendeeCount()).toBe(2);
});

test('closing sign-in returns to the screen and drops the action', async ({ openApp }) => {
  const { page, fetchAttendeeCount } = await tapJoinAsVisitor(openApp);
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('button', { name: 'Join', exact: true })).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Sign in' }).click();
  await signUpInApp(page, 'Selin');
  await page.getByText('You’re not hosting anything yet').waitFor();
  expect(await fetchAttendeeCount()).toBe(1);
});
