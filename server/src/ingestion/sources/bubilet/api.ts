import { load } from 'cheerio/slim';
import { z } from 'zod';
import { parseItems, catchRequestFailure, type Crawl } from '../crawl.ts';
import { findJsonLdNodes, performerNamesSchema, placeSchema } from '../parsing/jsonLd.ts';
import { currencySchema, liraPriceSchema } from '../parsing/money.ts';
import {
  flagSchema,
  itemsSchema,
  createLenientSchema,
  createLenientArraySchema,
  numberSchema,
  optionalTextSchema,
  pathSegmentSchema,
  textSchema,
} from '../parsing/schemas.ts';
import { isoTimeSchema } from '../parsing/time.ts';
import type { SaleState, SiteTier } from '../siteAdapter.ts';
import { extractCityEvents } from './cityPage.ts';

export const SITE_ORIGIN = 'https://www.bubilet.com.tr';
export const API_ORIGIN = 'https://platform.api.bubilet.com.tr';

/** The fields that an event, a session and a ticket have in common. */
const saleSchema = z.object({
  price: liraPriceSchema,
  discountedPrice: liraPriceSchema,
  isFreeTicket: flagSchema,
  promoteOnly: flagSchema,
  isSoldOut: flagSchema,
  isMarkedSoldOut: flagSchema,
  remainingTickets: createLenientSchema(numberSchema),
});

const eventSchema = saleSchema.extend({
  id: pathSegmentSchema,
  name: textSchema,
  slug: pathSegmentSchema,
  dates: z.array(isoTimeSchema),
  currency: currencySchema,
  venues: createLenientArraySchema(z.object({ name: textSchema, cityId: createLenientSchema(numberSchema) })),
  performers: performerNamesSchema,
  tags: createLenientArraySchema(z.object({ id: numberSchema })),
  files: createLenientArraySchema(z.object({ url: textSchema, displayArea: optionalTextSchema })),
});

const sessionSchema = saleSchema.extend({
  sessionId: pathSegmentSchema,
  date: isoTimeSchema,
  eventEndDate: createLenientSchema(isoTimeSchema),
  venueName: textSchema,
  cityId: createLenientSchema(numberSchema),
});

const ticketSchema = saleSchema.extend({
  seatGroupName: optionalTextSchema,
  isActive: z.boolean().catch(true),
  minimumOrderQuantity: numberSchema.catch(1),
});

const eventPageSchema = z.object({
  description: optionalTextSchema,
  performer: performerNamesSchema,
  location: createLenientSchema(placeSchema),
  subEvent: createLenientArraySchema(z.object({ location: placeSchema })),
});

const sessionsResponseSchema = z.object({ sessions: itemsSchema });
const ticketsResponseSchema = z.object({ sessionTickets: itemsSchema });

type Sale = z.infer<typeof saleSchema>;
export type BubiletEvent = z.infer<typeof eventSchema>;
type BubiletSession = z.infer<typeof sessionSchema>;
export type BubiletEventPage = z.infer<typeof eventPageSchema>;

export function getSaleState(sale: Sale): SaleState {
  if (sale.promoteOnly) return 'not_yet_on_sale';
  return sale.isSoldOut || sale.isMarkedSoldOut || sale.remainingTickets === 0 ? 'sold_out' : 'on_sale';
}

export function getPriceKurus(sale: Sale): number | undefined {
  if (sale.promoteOnly) return undefined;
  return sale.discountedPrice ?? sale.price ?? (sale.isFreeTicket ? 0 : undefined);
}

export async function fetchTaggedEvents(
  crawl: Crawl,
  cityId: number,
  tagId: number,
): Promise<BubiletEvent[]> {
  const url = `${API_ORIGIN}/v3/event/city/${cityId}/tag/${tagId}`;
  const items = await catchRequestFailure(crawl, crawl.client.fetchJson(url, itemsSchema));
  return parseItems(crawl, eventSchema, items ?? []).map((event) => ({
    ...event,
    tags: [...event.tags, { id: tagId }],
  }));
}

export async function fetchCityPageEvents(crawl: Crawl, citySlug: string): Promise<BubiletEvent[]> {
  const html = await catchRequestFailure(crawl, crawl.client.fetchText(`${SITE_ORIGIN}/${citySlug}`));
  return parseItems(crawl, eventSchema, extractCityEvents(html ?? '', citySlug));
}

export async function fetchEventPage(crawl: Crawl, url: string): Promise<BubiletEventPage | undefined> {
  const html = await catchRequestFailure(crawl, crawl.client.fetchText(url));
  return parseItems(crawl, eventPageSchema, findJsonLdNodes(load(html ?? ''), /Event$/))[0];
}

export async function fetchSessions(
  crawl: Crawl,
  eventId: string,
  cityId: number,
): Promise<BubiletSession[] | undefined> {
  const url = `${API_ORIGIN}/v2/event/${eventId}/city/${cityId}/sessions`;
  const response = await catchRequestFailure(crawl, crawl.client.fetchJson(url, sessionsResponseSchema));
  return response && parseItems(crawl, sessionSchema, response.sessions);
}

export async function fetchTiers(
  crawl: Crawl,
  sessionId: string,
  cityId: number,
): Promise<SiteTier[] | undefined> {
  const url = `${API_ORIGIN}/v2/session/${sessionId}/city/${cityId}/tickets`;
  const response = await catchRequestFailure(crawl, crawl.client.fetchJson(url, ticketsResponseSchema));
  if (!response) return undefined;
  return parseItems(crawl, ticketSchema, response.sessionTickets).map((ticket) => ({
    name: ticket.seatGroupName,
    priceKurus: ticket.isActive && ticket.minimumOrderQuantity <= 1 ? getPriceKurus(ticket) : undefined,
    isSoldOut: getSaleState(ticket) === 'sold_out',
  }));
}
