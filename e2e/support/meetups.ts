import type { Page } from '@playwright/test';
import type { EventDetail, NewMeetup } from '../../src/api/generated';
import { DAY_MS, HOUR_MS } from '../../src/constants/durations';
import { createSessionStorage, type Account } from './accounts';
import { requestApi } from './api';
import type { OpenApp } from './fixtures';

interface Member {
  token: string;
}

/** By default a two-hour walk in İstanbul, at 10:00 Istanbul time in a week. `guests` join in order. */
export async function createMeetup(host: Member, values: Partial<NewMeetup> = {}, guests: Member[] = []) {
  const startsAt =
    values.startsAt ?? `${new Date(Date.now() + 7 * DAY_MS).toISOString().slice(0, 10)}T07:00:00Z`;
  const body: NewMeetup = {
    title: 'Sunday walk in Maçka',
    category: 'walk',
    description: 'An easy 5 km loop through the park, then tea by the water. New to the city? Come along.',
    venueName: 'Maçka Parkı',
    lat: 41.0436,
    lng: 28.9935,
    startsAt,
    endsAt: new Date(Date.parse(startsAt) + 2 * HOUR_MS).toISOString(),
    capacity: 12,
    ...values,
  };
  let meetup = await requestApi<EventDetail>('POST', '/events', { token: host.token, body });
  for (const guest of guests) meetup = await joinMeetup(guest, meetup.id);
  return meetup;
}

export function joinMeetup({ token }: Member, eventId: string) {
  return requestApi<EventDetail>('POST', `/events/${eventId}/join`, { token });
}

export function cancelMeetup({ token }: Member, eventId: string) {
  return requestApi<EventDetail>('POST', `/events/${eventId}/cancel`, { token });
}

/** Opens the app on Event detail, as a visitor when `account` is omitted. */
export function openEventDetail(openApp: OpenApp, eventId: string, account?: Account) {
  return openApp({ path: `/e/${eventId}`, storage: account && createSessionStorage(account) });
}

/** Opens the form from the tab bar and fills the required fields, in English. */
export async function fillNewMeetup(page: Page, title: string) {
  await page.getByRole('button', { name: 'New event' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('button', { name: 'Place, Search or drop a pin' }).click();
  await page.getByRole('button', { name: 'Search a district or venue' }).click();
  await page.getByRole('textbox', { name: 'Search a district or venue' }).fill('kadikoy');
  await page.getByRole('button', { name: /^Kadıköy, District/ }).click();
  await page.getByRole('button', { name: 'Use this location' }).click();
}
