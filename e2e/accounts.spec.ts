import type { Page } from '@playwright/test';
import type { User } from '../src/api/generated';
import { DAY_MS } from '../src/constants/durations';
import {
  createAccount,
  createSessionStorage,
  signUpInApp,
  simulateSuspension,
  SUSPENSION_REASON,
  type Account,
} from './support/accounts';
import { getApiUrl, requestApi } from './support/api';
import { findListedEvent } from './support/events';
import { expect, test, type OpenApp } from './support/fixtures';
import { createMeetup } from './support/meetups';

const SESSION_ENDED_TEXT = 'Your session has ended. Sign in again to continue.';
/** Beyond the feed's first page, so that a visitor's cache does not hold the meetup. */
const DISTANT_START = new Date(Date.now() + 300 * DAY_MS).toISOString();

function findButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

function readStorage(page: Page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

function fetchUser({ token }: { token: string }) {
  return requestApi<User>('GET', '/me', { token });
}

function openSignedIn(openApp: OpenApp, account: Account, path = '/profile') {
  return openApp({ path, storage: createSessionStorage(account) });
}

async function signOutInApp(page: Page) {
  await findButton(page, 'Settings').click();
  await findButton(page, 'Sign out').click();
  await page.getByRole('heading', { name: 'Sign out?' }).waitFor();
  await findButton(page, 'Sign out').last().click();
  await expect(page.getByText('We saved you a seat')).toBeVisible();
}

test("a visitor's onboarding choices carry into a new account", async ({ openApp }) => {
  const page = await openApp({ preferences: null });
  await findButton(page, 'Continue').click();
  await page.getByRole('checkbox', { name: 'Festivals' }).click();
  await findButton(page, 'Breakfast').click();
  await findButton(page, 'Continue').click();
  await findButton(page, /^Another city/).click();
  await page.getByRole('radio', { name: 'Adana' }).click();
  await findButton(page, 'Show events').click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await findButton(page, 'Sign in').click();
  await signUpInApp(page, ' Selin ');

  await expect(findButton(page, 'Edit profile')).toBeVisible();
  const { session } = await page.evaluate(() => JSON.parse(localStorage['fuaye.session']));
  expect(await fetchUser(session)).toMatchObject({
    displayName: 'Selin',
    language: 'en',
    interests: ['festival', 'breakfast'],
    homeCity: 'Adana',
  });
});

test('a link that opened a fresh install applies after onboarding', async ({ openApp }) => {
  const event = await findListedEvent('Gece Vapuru');
  const page = await openApp({ path: `/e/${event.id}`, preferences: null });
  await findButton(page, 'Continue').click();
  await page.getByRole('checkbox', { name: 'Concerts' }).click();
  await findButton(page, 'Continue').click();
  await findButton(page, 'Continue without a city').click();
  await expect(page.getByRole('heading', { name: 'Gece Vapuru' })).toBeVisible();
});

test('a returning member skips the name step and stays signed in after a restart', async ({ openApp }) => {
  const page = await openApp({ path: '/profile' });
  await findButton(page, 'Sign in').click();
  await findButton(page, 'Continue with Google').click();
  await findButton(page, 'Deniz, Host').click();
  await findButton(page, 'Edit profile').waitFor();
  await page.reload();
  await expect(page.getByText('Deniz', { exact: true })).toBeVisible();
});

test('the profile lists hosted and joined meetups separately', async ({ openApp }) => {
  const account = await createAccount('Ece');
  await createMeetup(account, { title: 'Hosted walk' });
  await createMeetup(await createAccount('Deniz'), { title: 'Joined walk' }, [account]);
  const page = await openSignedIn(openApp, account);

  await expect(findButton(page, /^Hosted walk/)).toBeVisible();
  await findButton(page, 'Going').click();
  await expect(findButton(page, /^Joined walk/)).toBeVisible();
  await expect(findButton(page, /^Hosted walk/)).toBeHidden();
});

test('Edit profile saves the name and a photo from the library', async ({ openApp }) => {
  const account = await createAccount('Ece');
  const page = await openSignedIn(openApp, account);
  await findButton(page, 'Edit profile').click();
  await page.getByRole('textbox', { name: 'Display name' }).fill('Ece Yılmaz');
  await findButton(page, 'Add photo').click();
  const fileChooser = page.waitForEvent('filechooser');
  await findButton(page, 'Choose from library').click();
  await (await fileChooser).setFiles('assets/icon.png');
  await findButton(page, 'Change photo').waitFor();
  await findButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'My events' })).toBeVisible();
  const { displayName, avatarUrl } = await fetchUser(account);
  expect(displayName).toBe('Ece Yılmaz');
  await expect(page.locator(`img[src="${avatarUrl}"]`)).toHaveJSProperty('naturalWidth', 512);
});

test('Edit profile asks before discarding a changed name', async ({ openApp }) => {
  const page = await openSignedIn(openApp, await createAccount('Ece'));
  await findButton(page, 'Edit profile').click();
  await page.getByRole('textbox', { name: 'Display name' }).fill('Ece Yılmaz');
  await findButton(page, 'Back').click();
  await findButton(page, 'Keep editing').click();
  await expect(page.getByRole('textbox', { name: 'Display name' })).toHaveValue('Ece Yılmaz');
});

test('Settings saves interests, city and language to the account', async ({ openApp }) => {
  const account = await createAccount('Ece');
  const page = await openSignedIn(openApp, account, '/settings');
  await findButton(page, /^Interests/).click();
  await page.getByRole('checkbox', { name: 'Theatre' }).click();
  await findButton(page, 'Save').click();
  await findButton(page, /^Home city/).click();
  await page.getByRole('radio', { name: 'Ankara' }).click();
  await findButton(page, /^Language/).click();
  await page.getByRole('radio', { name: 'Français' }).click();

  await expect(page.getByRole('heading', { name: 'Réglages' })).toBeVisible();
  await expect
    .poll(() => fetchUser(account))
    .toMatchObject({ interests: ['concert'], homeCity: 'Ankara', language: 'fr' });
});

test('Settings opens the terms', async ({ openApp }) => {
  const page = await openApp({ path: '/settings' });
  const termsPage = page.context().waitForEvent('page');
  await findButton(page, 'Terms of Use').click();
  await expect((await termsPage).getByRole('heading', { name: 'Terms of Use' })).toBeVisible();
});

for (const isOffline of [false, true]) {
  test(`sign-out ${isOffline ? 'offline' : 'online'} clears the phone and revokes the session`, async ({
    openApp,
  }) => {
    const account = await createAccount('Zeynep Karabulut');
    const meetup = await createMeetup(account, {
      title: 'Karabulut walk',
      startsAt: DISTANT_START,
    });
    const page = await openSignedIn(openApp, account);
    await expect.poll(() => readStorage(page)).toContain(meetup.id);

    await page.context().setOffline(isOffline);
    await signOutInApp(page);
    for (const text of [account.token, account.user.id, 'Karabulut'])
      await expect.poll(() => readStorage(page)).not.toContain(text);

    await page.context().setOffline(false);
    await expect.poll(() => fetchUser(account).catch(String)).toContain('401');
  });
}

test('a session revoked elsewhere leads to sign-in', async ({ openApp }) => {
  const account = await createAccount('Ece');
  const page = await openSignedIn(openApp, account);
  await page.getByText('You’re not hosting anything yet').waitFor();
  await requestApi('POST', '/auth/sign-out', { token: account.token });
  await expect(page.getByText(SESSION_ENDED_TEXT)).toBeVisible();
});

test('an expired token leads to sign-in, and closing it leaves a visitor', async ({ openApp }) => {
  const page = await openApp({
    path: '/profile',
    storage: createSessionStorage(await createAccount('Ece'), Date.now()),
  });
  await expect(page.getByText(SESSION_ENDED_TEXT)).toBeVisible();
  await findButton(page, 'Close').click();
  await expect(page.getByText('We saved you a seat')).toBeVisible();
});

test('a suspended user sees the reason and can delete the account', async ({ openApp }) => {
  const account = await createAccount('Kaan');
  const page = await openApp({ storage: createSessionStorage(account), preparePage: simulateSuspension });
  await expect(page.getByText(SUSPENSION_REASON)).toBeVisible();
  await findButton(page, 'Delete account').click();
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('delete');
  await findButton(page, 'Delete my account').click();

  await expect(page.getByRole('tab', { name: 'Feed' })).toBeVisible();
  await expect(fetchUser(account)).rejects.toThrow('401');
});

test('an unreachable server keeps the session', async ({ openApp }) => {
  const page = await openApp({
    path: '/profile',
    storage: createSessionStorage(await createAccount('Ece')),
    preparePage: (page) => page.route(`${getApiUrl()}/**`, (route) => route.abort()),
  });
  await expect(page.getByText('Offline')).toBeVisible();
  await expect(page.getByText('Ece', { exact: true })).toBeVisible();
});
