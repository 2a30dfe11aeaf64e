import type { Page } from '@playwright/test';
import type { NewReport } from '../../src/api/generated';
import { createAccount, createSessionStorage, signInAccount, type Account } from './accounts';
import { requestApi } from './api';
import { pressButton } from './controls';
import type { OpenApp, OpenAppOptions } from './fixtures';

/** Holds the message until its menu opens, because a fixed duration is too short on a busy machine. */
export async function openMessageMenu(page: Page, text: string, copyLabel = 'Copy') {
  await page.getByRole('listitem').filter({ hasText: text }).hover();
  await page.mouse.down();
  await page.getByRole('button', { name: copyLabel }).waitFor();
  await page.mouse.up();
}

export function blockUser({ token }: Account, { user }: Account) {
  return requestApi('PUT', `/blocks/${user.id}`, { token });
}

export function fileReport({ token }: Account, report: Omit<NewReport, 'reason'> & Partial<NewReport>) {
  return requestApi('POST', '/reports', { token, body: { reason: 'spam', ...report } });
}

/** Three new members report the target, which hides it. */
export async function autoHide(target: Pick<NewReport, 'targetType' | 'targetId'>) {
  for (const name of ['Selin', 'Kerem', 'Umut']) await fileReport(await createAccount(name), target);
}

/** Opens the screen behind the Settings row `label`. */
export async function openSetting(
  openApp: OpenApp,
  account: Account,
  label: string,
  options: OpenAppOptions = {},
) {
  const page = await openApp({ path: '/settings', storage: createSessionStorage(account), ...options });
  await pressButton(page, label);
  return page;
}

export async function openModeration(openApp: OpenApp, label = 'Moderation', options: OpenAppOptions = {}) {
  return openSetting(openApp, await signInAccount('dev-moderator'), label, options);
}
