import {
  createTicketSources,
  type TicketSourceOptions,
} from '../../../src/ingestion/sources/createTicketSources.ts';
import type { Listing } from '../../../src/ingestion/ticketSource.ts';
import { SITE_IDS, type SiteId } from '../../../src/vocabulary.ts';
import { startSiteServer, type Routes } from './siteServer.ts';

export const NOW = new Date('2026-10-01T09:00:00Z');
/** The start of every site's default fixture: 21:00 in İstanbul. */
export const STARTS_AT = new Date('2026-11-27T18:00:00Z');
export const USER_AGENT = 'FuayeBot/1.0 (+https://fuaye.example)';

export async function collectListings(siteId: SiteId, options: Partial<TicketSourceOptions>) {
  const result = {
    listings: [] as Listing[],
    malformedItems: [] as string[],
    failedRequests: [] as string[],
  };
  const sources = createTicketSources({
    disabledSiteIds: SITE_IDS.filter((id) => id !== siteId),
    userAgent: USER_AGENT,
    requestDelayMs: 0,
    siteOrigins: {},
    ...options,
  });
  for (const source of sources) {
    const batches = source.fetchListings({
      now: NOW,
      signal: new AbortController().signal,
      reportMalformedItem: (message) => result.malformedItems.push(message),
      reportFailedRequest: (message) => result.failedRequests.push(message),
    });
    for await (const batch of batches) result.listings.push(...batch);
  }
  return result;
}

/** Runs one site's adapter against `routes` over loopback HTTP. */
export async function crawlSite(siteId: SiteId, routes: Routes, options: Partial<TicketSourceOptions> = {}) {
  const { requests, siteOrigins } = await startSiteServer(routes);
  return { ...(await collectListings(siteId, { siteOrigins, ...options })), requests };
}

export function getStartTimes(listings: Listing[]): string[] {
  return listings.map((listing) => listing.startsAt.toISOString().slice(0, 16));
}
