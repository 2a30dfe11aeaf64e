import type { Page } from '@playwright/test';
import type { EventDetail } from '../src/api/generated';
import { DAY_MS } from '../src/constants/durations';
import { createAccount, createSessionStorage, type Account } from './support/accounts';
import { getApiUrl, requestApi } from './support/api';
import { createRoom, openRoom, postMessage } from './support/chat';
import { getEventCards } from './support/controls';
import { findListedEvent } from './support/events';
import { expect, test } from './support/fixtures';
import { createMeetup, openEventDetail } from './support/meetups';
import { blockApiAccess } from './support/network';

function getOfflineBanner(page: Page) {
  return page.getByRole('alert').filter({ hasText: 'Offline', visible: true });
}

function getCacheKey({ user }: Account, partition: string) {
  return `fuaye.cache.${user.id}.${partition}`;
}

async function waitForStoredText(page: Page, key: string, text: string) {
  await expect.poll(() => page.evaluate((name) => localStorage.getItem(name) ?? '', key)).toContain(text);
}

for (const [delayName, dayCount] of [
  ['at once', 0],
  ['a week later', 7],
] as const) {
  test(`feed, opened event, chat and notifications are readable after a cold start offline, ${delayName}`, async ({
    openApp,
  }) => {
    test.slow();
    const { eventId, title, host, guest } = await createRoom();
    await postMessage(guest, eventId, 'Top gate at ten');
    const concert = await findListedEvent('Gece Vapuru', { city: 'İstanbul' });
    const page = await openApp({ storage: createSessionStorage(host, Date.now() + 30 * DAY_MS) });
    await waitForStoredText(page, getCacheKey(host, 'feed'), 'nextCursor');
    for (const [path, partition, storedText] of [
      [`/e/${concert.id}`, 'event', 'bubilet'],
      ['/notifications', 'notification', 'Ece joined'],
      [`/chats/${eventId}`, 'chat', 'visibilityKey'],
    ] as const) {
      await page.goto(path);
      await waitForStoredText(page, getCacheKey(host, partition), storedText);
    }

    await blockApiAccess(page);
    await page.clock.setSystemTime(Date.now() + dayCount * DAY_MS);
    await page.goto('/');
    await expect(getOfflineBanner(page)).toContainText('Showing what was saved');
    await expect(getEventCards(page).first()).toBeVisible();
    await page.getByRole('button', { name: /^Notifications/ }).click();
    await expect(page.getByText('Ece joined').filter({ visible: true })).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('tab', { name: /^Chats/ }).click();
    await page.getByRole('button', { name: title }).click();
    await expect(page.getByRole('listitem', { name: 'Top gate at ten' })).toBeVisible();
    await page.goto(`/e/${concert.id}`);
    await expect(page.getByText('₺400–1,200')).toBeVisible();
  });
}

test('the banner shows while the network is up and the server is down, and goes away on recovery', async ({
  openApp,
}) => {
  const apiUrlPattern = `${getApiUrl()}/**`;
  const page = await openApp({
    preparePage: (newPage) => newPage.route(apiUrlPattern, (route) => route.abort('connectionrefused')),
  });
  await expect(getOfflineBanner(page)).toBeVisible();

  await page.unroute(apiUrlPattern);
  await expect(getOfflineBanner(page)).toBeHidden();
  await expect(getEventCards(page).first()).toBeVisible();
});

test('sending is disabled with the reason until the network returns', async ({ openApp }) => {
  const { eventId, guest } = await createRoom();
  const page = await openRoom(openApp, guest, eventId);
  const sendButton = page.getByRole('button', { name: 'Send' });
  await page.getByRole('textbox', { name: 'Message' }).fill('Coming');
  await expect(sendButton).toBeEnabled();

  await page.context().setOffline(true);
  await expect(page.getByText('You can’t send messages while offline.')).toBeVisible();
  await expect(sendButton).toBeDisabled();
  await page.context().setOffline(false);
  await expect(sendButton).toBeEnabled();
});

test('creating is disabled with the reason', async ({ openApp }) => {
  const page = await openApp({ storage: createSessionStorage(await createAccount('Deniz')) });
  await page.getByRole('button', { name: 'New event' }).click();

  await page.context().setOffline(true);
  await expect(page.getByText('Connect to save this event.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Create event' })).toBeDisabled();
});

test('a Join that loses the connection shows a toast and is not sent after reconnecting', async ({
  openApp,
}) => {
  const { id } = await createMeetup(await createAccount('Deniz'));
  const page = await openEventDetail(openApp, id, await createAccount('Ece'));
  const joinButton = page.getByRole('button', { name: 'Join', exact: true });
  let joinRequestCount = 0;
  await page.route(`**/events/${id}/join`, async (route) => {
    joinRequestCount++;
    await page.context().setOffline(true);
    await route.abort('internetdisconnected');
  });

  await joinButton.click();
  await expect(page.getByRole('alert').getByText('Can’t reach Fuaye')).toBeVisible();
  await expect(joinButton).toBeDisabled();

  await page.context().setOffline(false);
  await expect(joinButton).toBeEnabled();
  // A write that had been stored would be sent at the next start.
  await page.reload({ waitUntil: 'networkidle' });
  await expect(joinButton).toBeEnabled();
  expect(joinRequestCount).toBe(1);
  expect(await requestApi<EventDetail>('GET', `/events/${id}`)).toMatchObject({ attendeeCount: 1 });
});

for (const [description, storedValue] of Object.entries({
  'truncated JSON': '{"timestamp":',
  'JSON of another shape': JSON.stringify({
    timestamp: Date.now(),
    buster: '1',
    clientState: { queries: [7] },
  }),
})) {
  test(`a cache holding ${description} is discarded`, async ({ openApp }) => {
    const account = await createAccount('Ece');
    const key = getCacheKey(account, 'feed');
    const page = await openApp({ storage: { ...createSessionStorage(account), [key]: storedValue } });

    await expect(getEventCards(page).first()).toBeVisible();
    await waitForStoredText(page, key, 'nextCursor');
  });
}
