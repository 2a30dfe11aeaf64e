import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { SignInResult, User, UserChanges } from '../../src/api/generated';
import { DAY_MS } from '../../src/constants/durations';
import { getApiUrl, requestApi } from './api';
import { getButton, pressButton } from './controls';

export type Account = SignInResult;

const SESSION_LIFETIME_MS = DAY_MS;

/** Signs in through the fake issuer; `sub` may be a dev login such as `dev-moderator`. */
export async function signInAccount(sub: string): Promise<Account> {
  const body = await requestApi('POST', '/dev/id-token', { body: { sub } });
  return requestApi('POST', '/auth/google', { body });
}

/** A new member. The app takes its interests and home city from the account, so set them in `changes`. */
export async function createAccount(displayName: string, changes: UserChanges = {}): Promise<Account> {
  const { token } = await signInAccount(randomUUID());
  const defaults = {
    termsAccepted: true,
    language: 'en',
    interests: ['concert', 'theatre'],
    homeCity: 'İstanbul',
  };
  const user = await requestApi<User>('PATCH', '/me', {
    token,
    body: { ...defaults, displayName, ...changes },
  });
  return { token, user };
}

/** Starts the app signed in: `openApp({ storage: createSessionStorage(account) })`. */
export function createSessionStorage(account: Account, expiresAt = Date.now() + SESSION_LIFETIME_MS) {
  return { 'fuaye.session': JSON.stringify({ session: { ...account, expiresAt }, suspension: null }) };
}

/** Completes the open sign-in screen, in English, as a new user. */
export async function signUpInApp(page: Page, displayName: string) {
  await page.getByRole('button', { name: 'Continue with Google' }).click();
  await page.getByRole('button', { name: 'New user' }).click();
  await page.getByRole('textbox', { name: 'Display name' }).fill(displayName);
  await page.getByRole('checkbox').click();
  await page.getByRole('button', { name: 'Create account' }).click();
}

/** Signs out from the open Settings screen, in English. */
export async function signOutInApp(page: Page) {
  await pressButton(page, 'Sign out');
  // The sheet's button has the same name as the row.
  await page.getByRole('heading', { name: 'Sign out?' }).waitFor();
  await getButton(page, 'Sign out').last().click();
}

export const SUSPENSION_REASON = 'Repeatedly advertising resale tickets in meetup chats.';

/** Answers GET /me as the server does for a suspended account. */
export function simulateSuspension(page: Page) {
  const json = { code: 'account_suspended', reason: SUSPENSION_REASON };
  return page.route(`${getApiUrl()}/me`, (route) => route.fulfill({ status: 403, json }));
}
