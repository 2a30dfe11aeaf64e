import type { Page } from '@playwright/test';
import { getApiUrl } from './api';

/** Airplane mode for the API only, because the preview's own files stand for the installed app. */
export async function blockApiAccess(page: Page) {
  await page.route(`${getApiUrl()}/**`, (route) => route.abort('internetdisconnected'));
  await page.routeWebSocket(/\/ws$/, (socket) => socket.close());
}
