import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express, { type RequestHandler } from 'express';
import { withClient } from '../../src/db/client.ts';
import { createTicketSources } from '../../src/ingestion/sources/createTicketSources.ts';
import type { OriginMap } from '../../src/ingestion/sources/http/origins.ts';
import type { TicketSource } from '../../src/ingestion/ticketSource.ts';
import { getDayNumber } from '../catalogue/calendar.ts';
import { generateCatalogue } from '../catalogue/catalogue.ts';
import type { DevOptions } from '../devOptions.ts';
import { getAdvancedDayCount } from '../devState.ts';
import { createCapturesRouter } from './capturesRouter.ts';
import { createCatalogueRouter, SITE_HOSTS } from './catalogueRouter.ts';

/** Where the dev app mounts `FakeSites.router`, so that a phone can load posters and ticket pages. */
export const PUBLIC_SITES_PATH = '/dev/sites';

export interface FakeSites {
  /** The real adapters, pointed at the fake sites on loopback. */
  ticketSources: TicketSource[];
  router: RequestHandler;
}

export async function startFakeSites(options: DevOptions): Promise<FakeSites> {
  const { config, capturesDirectory } = options;
  if (capturesDirectory) {
    const router = await createCapturesRouter(capturesDirectory);
    return { router, ticketSources: await serveOnLoopback(router, options) };
  }

  let dateKey = '';
  let catalogueRouter = createCatalogueRouter([]);
  const refreshCatalogue = async (now: Date): Promise<void> => {
    const advancedDayCount = await withClient(config.DATABASE_URL, getAdvancedDayCount);
    const date = { today: getDayNumber(now), advancedDayCount };
    if (JSON.stringify(date) !== dateKey) catalogueRouter = createCatalogueRouter(generateCatalogue(date));
    dateKey = JSON.stringify(date);
  };
  const router: RequestHandler = (request, response, next) => catalogueRouter(request, response, next);
  const sources = await serveOnLoopback(router, options, mapOrigins(config.PUBLIC_URL + PUBLIC_SITES_PATH));
  // Refreshing as a run starts also covers the daily job, and a day that another dev server advanced.
  const ticketSources = sources.map((source): TicketSource => ({
    siteId: source.siteId,
    async *fetchListings(run) {
      await refreshCatalogue(run.now);
      yield* source.fetchListings(run);
    },
  }));
  return { router, ticketSources };
}

/** The server is unreferenced, so it ends with the process. */
async function serveOnLoopback(
  router: RequestHandler,
  { config }: DevOptions,
  publicOrigins?: OriginMap,
): Promise<TicketSource[]> {
  const server = express().set('etag', false).use(router).listen(0, '127.0.0.1').unref();
  server.on('connection', (socket) => socket.unref());
  await once(server, 'listening');
  return createTicketSources({
    disabledSiteIds: config.DISABLED_SOURCES,
    userAgent: 'FuayeBot/dev',
    requestDelayMs: 0,
    siteOrigins: mapOrigins(`http://127.0.0.1:${(server.address() as AddressInfo).port}`),
    publicOrigins,
  });
}

function mapOrigins(baseUrl: string): OriginMap {
  return Object.fromEntries(SITE_HOSTS.map((host) => [`https://${host}`, `${baseUrl}/${host}`]));
}
