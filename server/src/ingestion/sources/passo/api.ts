import { z } from 'zod';
import { fetchAllPages, parseItems, catchRequestFailure, type Crawl } from '../crawl.ts';
import { liraPriceSchema } from '../parsing/money.ts';
import {
  coordinateSchema,
  flagSchema,
  itemsSchema,
  createLenientSchema,
  createLenientArraySchema,
  numberSchema,
  optionalTextSchema,
  pathSegmentSchema,
  textSchema,
  totalSchema,
} from '../parsing/schemas.ts';
import { isoTimeSchema } from '../parsing/time.ts';

export const API_ORIGIN = 'https://ticketingweb.passo.com.tr';
const API_URL = `${API_ORIGIN}/api/passoweb`;
const LANGUAGE_IDS = { tr: 118, en: 618 };
const PAGE_SIZE = 200;
const GROUP_EVENT_TYPE = 2;

const listingResponseSchema = z.object({ totalItemCount: totalSchema, valueList: itemsSchema });

/** A group of events, or an event whose date is not public. */
const undatedItemSchema = z.union([
  z.object({ eventType: numberSchema.pipe(z.literal(GROUP_EVENT_TYPE)) }),
  z.object({ hideDate: z.literal(true) }),
]);

const eventSchema = z.object({
  id: pathSegmentSchema,
  name: textSchema,
  seoUrl: pathSegmentSchema,
  date: isoTimeSchema,
  endDate: createLenientSchema(isoTimeSchema),
  venueName: textSchema,
  genreId: createLenientSchema(numberSchema),
  homePageImagePath: optionalTextSchema,
  cancelled: flagSchema,
});

const detailResponseSchema = z.object({
  value: z.object({
    categories: createLenientArraySchema(z.object({ name: z.string().catch(''), price: liraPriceSchema })),
    lowPrice: liraPriceSchema,
    isAvailable: createLenientSchema(z.boolean()),
    subGenreName: optionalTextSchema,
    detailPageDescription: optionalTextSchema,
    venueCity: optionalTextSchema,
    venueCounty: optionalTextSchema,
    venueAdress: optionalTextSchema,
    venueLatitude: coordinateSchema,
    venueLongitude: coordinateSchema,
  }),
});

export type PassoEvent = z.infer<typeof eventSchema>;
export type PassoDetail = z.infer<typeof detailResponseSchema>['value'];

export async function fetchEvents(crawl: Crawl): Promise<PassoEvent[]> {
  const items = await fetchAllPages(crawl, async ({ offset }) => {
    const body = { LanguageId: LANGUAGE_IDS.tr, from: offset, size: PAGE_SIZE };
    const page = await crawl.client.fetchJson(`${API_URL}/allevents`, listingResponseSchema, body);
    return { items: page.valueList, hasMore: offset + page.valueList.length < page.totalItemCount };
  });
  const datedItems = items.filter((item) => !undatedItemSchema.safeParse(item).success);
  return parseItems(crawl, eventSchema, datedItems);
}

export async function fetchDetail(
  crawl: Crawl,
  event: PassoEvent,
  language: keyof typeof LANGUAGE_IDS,
): Promise<PassoDetail | undefined> {
  const url = `${API_URL}/geteventdetails/${event.seoUrl}/${event.id}/${LANGUAGE_IDS[language]}`;
  return (await catchRequestFailure(crawl, crawl.client.fetchJson(url, detailResponseSchema)))?.value;
}
