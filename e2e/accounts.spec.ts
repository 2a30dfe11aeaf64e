import type { User } from '../src/api/generated';
import { DAY_MS } from '../src/constants/durations';
import {
  createAccount,
  createSessionStorage,
  signOutInApp,
  signUpInApp,
  simulateSuspension,
  SUSPENSION_REASON,
  type Account,
} from './support/accounts';
import { requestApi } from './support/api';
import { getButton, pressButton } from './support/controls';
import { findListedEvent } from './support/events';
import { expect, test, type OpenApp } from './support/fixtures';
import { createMeetup } from './support/meetups';
import { blockApiAccess } from './support/network';
import { readStorage } from './support/storage';

const SESSION_ENDED_TEXT = 'Your session has ended. Sign in again to continue.';
/** Beyond the feed's first page, so that a visitor's cache does not hold the meetup. */
const DISTANT_START = new Date(Date.now() + 300 * DAY_MS).toISOString();

function fetchUser({ token }: { token: string }) {
  return requestApi<User>('GET', '/me', { token });
}

function openSignedIn(openApp: OpenApp, account: Account, path = '/profile') {
  return openApp({ path, storage: createSessionStorage(account) });
}

test("a visitor's onboarding choices carry into a new account", async ({ openApp }) => {
  const page = await openApp({ preferences: null });
  await pressButton(page, 'Continue');
  await page.getByRole('checkbox', { name: 'Festivals' }).click();
  await pressButton(page, 'Breakfast');
  await pressButton(page, 'Continue');
  await pressButton(page, /^Another city/);
  await page.getByRole('radio', { name: 'Adana' }).click();
  await pressButton(page, 'Show events');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await pressButton(page, 'Sign in');
  await signUpInApp(page, ' Selin ');

  await expect(getButton(page, 'Edit profile')).toBeVisible();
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
  await pressButton(page, 'Continue');
  await page.getByRole('checkbox', { name: 'Concerts' }).click();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Continue without a city');
  await expect(page.getByRole('heading', { name: 'Gece Vapuru' })).toBeVisible();
});

test('a returning member skips the name step and stays signed in after a restart', async ({ openApp }) => {
  const page = await openApp({ path: '/profile' });
  await pressButton(page, 'Sign in');
  await pressButton(page, 'Continue with Google');
  await pressButton(page, 'Deniz, Host');
  await getButton(page, 'Edit profile').waitFor();
  await page.reload();
  await expect(page.getByText('Deniz', { exact: true })).toBeVisible();
});

test('the profile lists hosted and joined meetups separately', async ({ openApp }) => {
  const account = await createAccount('Ece');
  await createMeetup(account, { title: 'Hosted walk' });
  await createMeetup(await createAccount('Deniz'), { title: 'Joined walk' }, [account]);
  const page = await openSignedIn(openApp, account);

  await expect(getButton(page, /^Hosted walk/)).toBeVisible();
  await pressButton(page, 'Going');
  await expect(getButton(page, /^Joined walk/)).toBeVisible();
  await expect(getButton(page, /^Hosted walk/)).toBeHidden();
});

test('Edit profile saves the name and a photo from the library', async ({ openApp }) => {
  const account = await createAccount('Ece');
  const page = await openSignedIn(openApp, account);
  await pressButton(page, 'Edit profile');
  await page.getByRole('textbox', { name: 'Display name' }).fill('Ece Yılmaz');
  await pressButton(page, 'Add photo');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose from library');
  await (await fileChooser).setFiles('assets/icon.png');
  await getButton(page, 'Change photo').waitFor();
  await pressButton(page, 'Save');

  await expect(page.getByRole('heading', { name: 'My events' })).toBeVisible();
  const { displayName, avatarUrl } = await fetchUser(account);
  expect(displayName).toBe('Ece Yılmaz');
  await expect(page.locator(`img[src="${avatarUrl}"]`)).toHaveJSProperty('naturalWidth', 512);
});

test('Edit profile asks before discarding a changed name', async ({ openApp }) => {
  const page = await openSignedIn(openApp, await createAccount('Ece'));
  await pressButton(page, 'Edit profile');
  await page.getByRole('textbox', { name: 'Display name' }).fill('Ece Yılmaz');
  await pressButton(page, 'Back');
  await pressButton(page, 'Keep editing');
  await expect(page.getByRole('textbox', { name: 'Display name' })).toHaveValue('Ece Yılmaz');
});

test('Settings saves interests, city and language to the account', async ({ openApp }) => {
  const account = await createAccount('Ece');
  const page = await openSignedIn(openApp, account, '/settings');
  await pressButton(page, /^Interests/);
  await page.getByRole('checkbox', { name: 'Theatre' }).click();
  await pressButton(page, 'Save');
  await pressButton(page, /^Home city/);
  await page.getByRole('radio', { name: 'Ankara' }).click();
  await pressButton(page, /^Language/);
  await page.getByRole('radio', { name: 'Français' }).click();

  await expect(page.getByRole('heading', { name: 'Réglages' })).toBeVisible();
  await expect
    .poll(() => fetchUser(account))
    .toMatchObject({ interests: ['concert'], homeCity: 'Ankara', language: 'fr' });
});

test('Settings opens the terms', async ({ openApp }) => {
  const page = await openApp({ path: '/settings' });
  const termsPage = page.context().waitForEvent('page');
  await pressButton(page, 'Terms of Use');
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
    await pressButton(page, 'Settings');
    await signOutInApp(page);
    await expect(page.getByText('We saved you a seat')).toBeVisible();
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
  await pressButton(page, 'Close');
  await expect(page.getByText('We saved you a seat')).toBeVisible();
});

test('a suspended user sees the reason and can delete the account', async ({ openApp }) => {
  const account = await createAccount('Kaan');
  const page = await openApp({ storage: createSessionStorage(account), preparePage: simulateSuspension });
  await expect(page.getByText(SUSPENSION_REASON)).toBeVisible();
  await pressButton(page, 'Delete account');
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('delete');
  await pressButton(page, 'Delete my account');

  await expect(page.getByRole('tab', { name: 'Feed' })).toBeVisible();
  await expect(fetchUser(account)).rejects.toThrow('401');
});

test('an unreachable server keeps the session', async ({ openApp }) => {
  const page = await openApp({
    path: '/profile',
    storage: createSessionStorage(await createAccount('Ece')),
    preparePage: blockApiAccess,
  });
  await expect(page.getByText('Offline')).toBeVisible();
  await expect(page.getByText('Ece', { exact: true })).toBeVisible();
});
