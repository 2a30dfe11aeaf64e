import { createAccount, createSessionStorage } from '../support/accounts';
import { waitForStoredFavourite } from '../support/discovery';
import { expect, test } from '../support/fixtures';
import { createMeetup } from '../support/meetups';
import { blockApiAccess } from '../support/network';

test('Acceptance check 12: in airplane mode Favourites shows the cached list and Join is disabled', async ({
  openApp,
}) => {
  const account = await createAccount('Ece');
  const meetup = await createMeetup(await createAccount('Deniz'), { title: 'Belgrad forest loop' });
  const page = await openApp({ path: '/search', storage: createSessionStorage(account) });
  // Saved from its card, so Event detail has never been opened.
  await page.getByRole('textbox').fill(meetup.title);
  await page.getByRole('button', { name: `Add to favourites: ${meetup.title}` }).click();
  await waitForStoredFavourite(page, account, meetup.id);

  await blockApiAccess(page);
  await page.goto('/');
  await page.getByRole('button', { name: 'Favourites', exact: true }).click();
  await expect(page.getByRole('alert')).toContainText('Offline');
  await page.getByRole('button', { name: /^Belgrad forest loop, / }).click();

  await expect(page.getByText(meetup.description!)).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('Offline');
  await expect(page.getByRole('button', { name: /^Join/ })).toBeDisabled();
});
