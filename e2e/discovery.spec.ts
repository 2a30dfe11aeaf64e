import type { Page } from '@playwright/test';
import { EXAMPLE_TITLES } from '../server/dev/catalogue/exampleTitles';
import { createAccount, createSessionStorage, signUpInApp } from './support/accounts';
import { getButton } from './support/controls';
import { findArtist, INGESTION_TIMEOUT_MS } from './support/discovery';
import { findListedEvent } from './support/events';
import { expect, test, type OpenApp } from './support/fixtures';

function getFirstButton(page: Page, name: string | RegExp) {
  return getButton(page, name).first();
}

test('the feed loads further pages while scrolling', async ({ openApp }) => {
  const page = await openApp();
  await page
    .getByRole('button', { name: /, (Compare \d sites|On 1 site), / })
    .first()
    .hover();
  const nextPageResponse = page.waitForResponse(/\/events\?.*cursor=/);
  await page.mouse.wheel(0, 5000);
  expect((await nextPageResponse).status()).toBe(200);
});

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
  await expect(getFirstButton(page, `Remove from favourites: ${event.title}`)).toBeVisible();
  await getFirstButton(page, 'Back').click();

  await getFirstButton(page, 'Dev menu').click();
  await getFirstButton(page, /^Advance the ticket sites/).click();

  await getFirstButton(page, 'Notifications, 1 unread').click({ timeout: INGESTION_TIMEOUT_MS });
  await expect(getFirstButton(page, /Price dropped to/)).toBeVisible();
});

test("a visitor's heart is saved after sign-in", async ({ openApp }) => {
  const event = await findListedEvent(EXAMPLE_TITLES.oneOffer);
  const page = await openApp({ path: `/e/${event.id}` });
  await getFirstButton(page, `Add to favourites: ${event.title}`).click();
  await signUpInApp(page, 'Selin');
  await expect(getFirstButton(page, `Remove from favourites: ${event.title}`)).toBeVisible();

  await getFirstButton(page, 'Back').click();
  await getFirstButton(page, 'Favourites').click();
  await expect(getFirstButton(page, new RegExp(`^${event.title}, `))).toBeVisible();
});

test('following an artist changes the recommendations', async ({ openApp }) => {
  const artist = await findArtist(EXAMPLE_TITLES.priceComparison);
  const page = await openApp({
    path: `/artists/${artist.id}`,
    storage: createSessionStorage(await createAccount('Ece')),
  });
  await getFirstButton(page, `Follow ${artist.name}`).click();
  await getFirstButton(page, 'Back').click();
  await expect(page.getByTestId('recommended-strip').getByRole('button').first()).toHaveAccessibleName(
    /^You follow this artist, Gece Vapuru/,
  );
});

async function openVenueFromSearch(openApp: OpenApp) {
  const page = await openApp();
  await getFirstButton(page, 'Search').click();
  await page.getByRole('textbox').fill('psm ZORLO');
  await getFirstButton(page, /^Zorlu PSM, /).click();
  await expect(page.getByRole('heading', { name: 'Zorlu PSM' })).toBeVisible();
  return page;
}

test("a misspelt venue leads to the venue's events", async ({ openApp }) => {
  const page = await openVenueFromSearch(openApp);
  await expect(getFirstButton(page, /^Gece Vapuru, .*Zorlu PSM/)).toBeVisible();
});

test('a search whose result was opened becomes a recent search', async ({ openApp }) => {
  const page = await openVenueFromSearch(openApp);
  await getFirstButton(page, 'Back').click();
  await getFirstButton(page, 'Clear text').click();
  await expect(getFirstButton(page, 'psm ZORLO')).toBeVisible();
});

test('a 21:00 concert added twice on a phone in Berlin is one entry at 18:00Z', async ({ openApp }) => {
  const event = await findListedEvent(EXAMPLE_TITLES.priceComparison, { city: 'İstanbul' });
  const page = await openApp({
    path: `/e/${event.id}`,
    storage: createSessionStorage(await createAccount('Ece')),
    device: { timezoneId: 'Europe/Berlin' },
  });
  await getFirstButton(page, 'Add to calendar').click();
  await expect(page.getByText('Added to your calendar')).toBeVisible();
  await getFirstButton(page, 'Add to calendar').click();
  await expect(page.getByText('Already in your calendar')).toBeVisible();

  expect(await page.evaluate(() => JSON.parse(localStorage.getItem('dev.calendar.entries')!))).toMatchObject([
    { title: 'Gece Vapuru', startsAt: expect.stringMatching(/T18:00:00.000Z$/) },
  ]);
});
