import type { SiteId } from '../../vocabulary.ts';
import { SourceBlockedError, type TicketSource } from '../ticketSource.ts';
import { biletinialAdapter } from './biletinial/adapter.ts';
import { biletixAdapter } from './biletix/adapter.ts';
import { bubiletAdapter } from './bubilet/adapter.ts';
import type { OriginMap } from './http/origins.ts';
import { createSiteClient } from './http/siteClient.ts';
import { createListings } from './listing/createListings.ts';
import { mobiletAdapter } from './mobilet/adapter.ts';
import { passoAdapter } from './passo/adapter.ts';
import type { SiteAdapter } from './siteAdapter.ts';

export interface TicketSourceOptions {
  disabledSiteIds: readonly SiteId[];
  userAgent: string;
  /** Replaces every site's own delay between requests. */
  requestDelayMs?: number;
  /** Where requests are sent. When set, a request to an origin that it lacks fails without being sent. */
  siteOrigins?: OriginMap;
  /** Where the listings' offer and image URLs point. */
  publicOrigins?: OriginMap;
}

export function createTicketSources(options: TicketSourceOptions): TicketSource[] {
  return [
    createTicketSource(biletixAdapter, options),
    createTicketSource(biletinialAdapter, options),
    createTicketSource(passoAdapter, options),
    createTicketSource(mobiletAdapter, options),
    createTicketSource(bubiletAdapter, options),
  ].filter((source) => !options.disabledSiteIds.includes(source.siteId));
}

function createTicketSource<Entry>(adapter: SiteAdapter<Entry>, options: TicketSourceOptions): TicketSource {
  return {
    siteId: adapter.siteId,
    async *fetchListings(run) {
      const client = createSiteClient({
        origins: adapter.origins,
        siteOrigins: options.siteOrigins,
        userAgent: options.userAgent,
        requestDelayMs: options.requestDelayMs ?? adapter.requestDelayMs,
        signal: run.signal,
      });
      const crawl = { run, client };
      for (const entry of await adapter.fetchEntries(crawl)) {
        const show = await adapter.fetchShow(crawl, entry).catch((error: unknown) => {
          if (error instanceof SourceBlockedError || run.signal.aborted) throw error;
          run.reportMalformedItem(`unhandled error: ${String(error)}`);
        });
        const listings = show ? createListings(show, adapter, run, options.publicOrigins) : [];
        if (listings.length > 0) yield listings;
      }
    },
  };
}
