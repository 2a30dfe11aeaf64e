import { createAccount } from '../support/accounts';
import { requestApi } from '../support/api';
import { expect, test } from '../support/fixtures';
import { createMeetup, openEventDetail } from '../support/meetups';

test('Acceptance check 5: of two members who tap Join at once, one joins and one sees "Event is full"', async ({
  openApp,
}) => {
  const meetup = await createMeetup(await createAccount('Deniz'), { capacity: 3 }, [
    await createAccount('Mert'),
  ]);
  const pages = await Promise.all(
    ['Ece', 'Selin'].map(async (name) => openEventDetail(openApp, meetup.id, await createAccount(name))),
  );
  for (const page of pages) await expect(page.getByText('2 / 3 going')).toBeVisible();

  const statuses = await Promise.all(
    pages.map(async (page) => {
      const response = page.waitForResponse(
        (candidate) => candidate.request().method() === 'POST' && candidate.url().endsWith('/join'),
      );
      await page.getByRole('button', { name: 'Join', exact: true }).click();
      return (await response).status();
    }),
  );

  expect([...statuses].sort()).toEqual([200, 409]);
  await expect(
    pages[statuses.indexOf(200)]!.getByRole('button', { name: 'Chat', exact: true }),
  ).toBeVisible();
  await expect(pages[statuses.indexOf(409)]!.getByRole('button', { name: 'Event is full' })).toBeDisabled();
  expect(await requestApi('GET', `/events/${meetup.id}`)).toMatchObject({ attendeeCount: 3 });
});
