import { createAccount, createSessionStorage } from '../support/accounts';
import { requestApi } from '../support/api';
import { expect, test } from '../support/fixtures';
import { fillNewMeetup } from '../support/meetups';

test('Acceptance check 4: a capacity of 1 is refused with "Capacity must be 2–500"', async ({ openApp }) => {
  const member = await createAccount('Deniz');
  const page = await openApp({ storage: createSessionStorage(member) });
  await fillNewMeetup(page, 'Breakfast for one');
  await page.getByRole('textbox', { name: 'Capacity, including you' }).fill('1');
  await page.getByRole('button', { name: 'Create event' }).click();

  await expect(page.getByText('Capacity must be 2–500')).toBeInViewport({ ratio: 1 });
  expect(await requestApi('GET', '/me/events?role=hosting', member)).toMatchObject({ items: [] });
});
