import { EXAMPLE_TITLES } from '../../server/dev/catalogue/exampleTitles';
import { createAccount, createSessionStorage } from '../support/accounts';
import { requestApi } from '../support/api';
import { INGESTION_TIMEOUT_MS } from '../support/discovery';
import { findListedEvent } from '../support/events';
import { expect, test } from '../support/fixtures';

test("Acceptance check 9: a follower is notified when ingestion adds an artist's event", async ({
  openApp,
}) => {
  test.setTimeout(INGESTION_TIMEOUT_MS);
  const account = await createAccount('Ece');
  const event = await findListedEvent(EXAMPLE_TITLES.newDate);
  const page = await openApp({ path: `/e/${event.id}`, storage: createSessionStorage(account) });
  await page.getByRole('button', { name: `Follow ${EXAMPLE_TITLES.newDate}` }).click();
  await page.waitForResponse(/\/follows$/);
  await page.getByRole('button', { name: 'Back' }).click();

  await requestApi('POST', '/dev/advance-day');

  await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();
  await expect(page.getByRole('button', { name: /New date: Lodos Quartet/ }).first()).toBeVisible();
  expect(await requestApi('GET', '/notifications', account)).toMatchObject({
    items: [{ type: 'artist_event' }],
  });
});
