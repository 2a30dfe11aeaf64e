import { load } from 'cheerio/slim';
import { z } from 'zod';
import { fetchAllPages, parseItems, catchRequestFailure, type Crawl } from '../crawl.ts';
import { currencySchema, liraPriceSchema } from '../parsing/money.ts';
import {
  coordinateSchema,
  itemsSchema,
  createLenientSchema,
  createLenientArraySchema,
  optionalTextSchema,
  parseJson,
  pathSegmentSchema,
  textSchema,
  totalSchema,
} from '../parsing/schemas.ts';
import { epochSecondsSchema, isoTimeSchema } from '../parsing/time.ts';

export const API_ORIGIN = 'https://api-v2.mobilet.com';
const PAGE_SIZE = 20;

const searchResponseSchema = z.object({
  data: z.object({ hits: itemsSchema, estimatedTotalHits: totalSchema }),
});
const containerSchema = z.object({ isParent: z.literal(true) });
const eventDatesSchema = createLenientArraySchema(
  z.object({ eventStartDate: isoTimeSchema }).transform(({ eventStartDate }) => eventStartDate),
);
const imageSchema = z.object({ url: textSchema });

const hitSchema = z.object({
  eventId: pathSegmentSchema,
  eventName: textSchema,
  eventTag: optionalTextSchema,
  eventStartDateTimestamp: epochSecondsSchema,
  eventDates: eventDatesSchema,
  eventLocation: z.object({ locationName: textSchema, city: z.object({ cityName: textSchema }) }),
  eventType: createLenientSchema(z.object({ eventTypeName: textSchema })),
  eventHorizontalImage: createLenientSchema(imageSchema),
});

/** The page's data comes from Strapi, which wraps every relation in `{ data: { attributes } }`. */
function createRelationSchema<Output>(schema: z.ZodType<Output>): z.ZodType<Output | undefined> {
  return createLenientSchema(
    z.object({ data: z.object({ attributes: schema }) }).transform(({ data }) => data.attributes),
  );
}

function createRelationListSchema<Output>(schema: z.ZodType<Output>): z.ZodType<Output[]> {
  return z
    .object({ data: createLenientArraySchema(z.object({ attributes: schema })) })
    .transform(({ data }) => data.map(({ attributes }) => attributes))
    .catch([]);
}

const detailSchema = z.object({
  eventBody: optionalTextSchema,
  eventTag: optionalTextSchema,
  eventDates: eventDatesSchema,
  eventTickets: createLenientArraySchema(
    z.object({
      eventProductName: optionalTextSchema,
      eventProductPrice: liraPriceSchema,
      eventProductPriceCurrency: currencySchema,
      eventProductTag: optionalTextSchema,
    }),
  ),
  eventLocation: createRelationSchema(
    z.object({
      locationAddress: optionalTextSchema,
      locationCoordsLat: coordinateSchema,
      locationCoordsLon: coordinateSchema,
    }),
  ),
  artists: createRelationListSchema(z.object({ artistName: textSchema })),
  eventVerticalImage: createRelationSchema(imageSchema),
  eventImages: createRelationListSchema(imageSchema),
});

const nextDataSchema = z.object({
  props: z.object({
    pageProps: z.object({
      defaultEventDetailData: z.object({
        data: z.object({ events: createRelationListSchema(detailSchema) }),
      }),
    }),
  }),
});

export type MobiletHit = z.infer<typeof hitSchema>;
export type MobiletDetail = z.infer<typeof detailSchema>;

export async function fetchHits(crawl: Crawl): Promise<MobiletHit[]> {
  const items = await fetchAllPages(crawl, async ({ offset }) => {
    const { data } = await crawl.client.fetchJson(`${API_ORIGIN}/event/searchEvent`, searchResponseSchema, {
      search: '',
      eventTypeNames: [],
      cityNames: [],
      locationNames: [],
      eventTagNames: [],
      eventStartDateToTimestamp: null,
      offset,
      limit: PAGE_SIZE,
    });
    return { items: data.hits, hasMore: offset + data.hits.length < data.estimatedTotalHits };
  });
  const eventItems = items.filter((item) => !containerSchema.safeParse(item).success);
  return parseItems(crawl, hitSchema, eventItems);
}

export async function fetchDetail(crawl: Crawl, pageUrl: string): Promise<MobiletDetail | undefined> {
  const html = await catchRequestFailure(crawl, crawl.client.fetchText(pageUrl));
  if (html === undefined) return undefined;
  const nextData = nextDataSchema.safeParse(parseJson(load(html)('#__NEXT_DATA__').text())).data;
  const detail = nextData?.props.pageProps.defaultEventDetailData.data.events[0];
  if (!detail) crawl.run.reportFailedRequest(`${pageUrl} has no event in #__NEXT_DATA__`);
  return detail;
}
