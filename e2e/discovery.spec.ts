import type { Page } from '@playwright/test';
import { EXAMPLE_TITLES } from '../server/dev/catalogue/exampleTitles';
import { createAccount, createSessionStorage, signUpInApp } from './support/accounts';
import { findArtist, INGESTION_TIMEOUT_MS } from './support/discovery';
import { findListedEvent } from './support/events';
import { expect, test } from './support/fixtures';

function findButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).first();
}

test('a price alert arrives after the dev menu advances a day', async ({ openApp }) => {
  test.setTimeout(INGESTION_TIMEOUT_MS);
  const event = await findListedEvent(EXAMPLE_TITLES.priceDrop);
  const page = await openApp({
    path: `/e/${event.id}`,
    storage: createSessionStorage(await createAccount('Ece')),
    preparePage: (newPage) =>
      newPage.addInitScript(() =>
        Object.defineProperty(globalThis, 'FUAYE_IS_DEV_MENU_HIDDEN', { get: () => false, set() {} }),
      ),
  });
  await page.getByRole('switch', { name: 'Tell me if the price drops' }).click();
  await page.waitForResponse(/\/favourites\?/);
  await expect(findButton(page, `Remove from favourites: ${event.title}`)).toBeVisible();
  await findButton(page, 'Back').click();

  await findButton(page, 'Dev menu').click();
  await findButton(page, /^Advance the ticket sites/).click();

  await findButton(page, 'Notifications, 1 unread').click({ timeout: INGESTION_TIMEOUT_MS });
  await expect(findButton(page, /Price dropped to/)).toBeVisible();
});

test("a visitor's heart is saved after sign-in", async ({ openApp }) => {
  const event = await findListedEvent(EXAMPLE_TITLES.oneOffer);
  const page = await openApp({ path: `/e/${event.id}` });
  await findButton(page, `Add to favourites: ${event.title}`).click();
  await signUpInApp(page, 'Selin');
  await expect(findButton(page, `Remove from favourites: ${event.title}`)).toBeVisible();

  await findButton(page, 'Back').click();
  await findButton(page, 'Favourites').click();
  await expect(findButton(page, new RegExp(`^${event.title}, `))).toBeVisible();
});

test('following an artist changes the recommendations', async ({ openApp }) => {
  const artist = await findArtist(EXAMPLE_TITLES.priceComparison);
  const page = await openApp({
    path: `/artists/${artist.id}`,
    storage: createSessionStorage(await createAccount('Ece')),
  });
  await findButton(page, `Follow ${artist.name}`).click();
  await findButton(page, 'Back').click();
  await expect(page.getByTestId('recommended-strip').getByRole('button').first()).toHaveAccessibleName(
    /^You follow this artist, Gece Vapuru/,
  );
});

test("a misspelt venue leads to the venue's events and becomes a recent search", async ({ openApp }) => {
  const page = await openApp();
  await findButton(page, 'Search').click();
  await page.getByRole('textbox').fill('psm ZORLO');
  await findButton(page, /^Zorlu PSM, /).click();
  await expect(page.getByRole('heading', { name: 'Zorlu PSM' })).toBeVisible();
  await expect(findButton(page, /^Gece Vapuru, .*Zorlu PSM/)).toBeVisible();

  await findButton(page, 'Back').click();
  await findButton(page, 'Clear text').click();
  await expect(findButton(page, 'psm ZORLO')).toBeVisible();
});

test('a 21:00 concert added twice on a phone in Berlin is one entry at 18:00Z', async ({ openApp }) => {
  const event = await findListedEvent(EXAMPLE_TITLES.priceComparison, { city: 'İstanbul' });
  const page = await openApp({
    path: `/e/${event.id}`,
    storage: createSessionStorage(await createAccount('Ece')),
    device: { timezoneId: 'Europe/Berlin' },
  });
  await findButton(page, 'Add to calendar').click();
  await expect(page.getByText('Added to your calendar')).toBeVisible();
  await findButton(page, 'Add to calendar').click();
  await expect(page.getByText('Already in your calendar')).toBeVisible();

  expect(await page.evaluate(() => JSON.parse(localStorage.getItem('dev.calendar.entries')!))).toMatchObject([
    { title: 'Gece Vapuru', startsAt: expect.stringMatching(/T18:00:00.000Z$/) },
  ]);
});
