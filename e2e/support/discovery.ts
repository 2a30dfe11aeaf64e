import type { Page } from '@playwright/test';
import type { Artist } from '../../src/api/generated';
import type { Account } from './accounts';
import { requestApi } from './api';

/** POST /dev/advance-day ingests five sites, which takes up to a minute on a busy machine. */
export const INGESTION_TIMEOUT_MS = 180_000;

export async function findArtist(name: string) {
  const query = new URLSearchParams({ q: name });
  return (await requestApi<{ items: Artist[] }>('GET', `/artists?${query}`)).items[0]!;
}

export function followArtist({ token }: Account, artistId: string) {
  return requestApi('PUT', `/follows/${artistId}`, { token });
}

export function saveFavourite({ token }: Account, eventId: string) {
  return requestApi('PUT', `/favourites/${eventId}`, { token });
}

/** Waits until the favourites partition holds the event's card and its details. */
export function waitForStoredFavourite(page: Page, { user }: Account, eventId: string) {
  return page.waitForFunction(
    ({ key, id }) => {
      const queries: { queryHash: string }[] =
        JSON.parse(localStorage.getItem(key) ?? 'null')?.clientState.queries ?? [];
      return queries.filter((query) => JSON.stringify(query).includes(id)).length === 2;
    },
    { key: `fuaye.cache.${user.id}.favourites`, id: eventId },
  );
}
