import { z } from 'zod';
import { fetchAllPages, parseItems, catchRequestFailure, type Crawl } from '../crawl.ts';
import { kurusPriceSchema } from '../parsing/money.ts';
import {
  coordinateSchema,
  itemsSchema,
  createLenientSchema,
  createLenientArraySchema,
  numberSchema,
  optionalTextSchema,
  pathSegmentSchema,
  textSchema,
  totalSchema,
} from '../parsing/schemas.ts';
import { epochMillisecondsSchema, isoTimeSchema } from '../parsing/time.ts';
import type { SiteTier } from '../siteAdapter.ts';

export const SITE_ORIGIN = 'https://www.biletix.com';
const API_URL = `${SITE_ORIGIN}/wbtxapi/api/v1/bxcached/event`;
const PAGE_SIZE = 500;
const CLOSED_TO_CHANNEL_PATTERN = /WTS ?- ?05/;

/** Solr gives some fields as an array, as a string, or as a string shaped like a list: `['text']`. */
const solrTextSchema = z
  .union([z.tuple([z.string()], z.unknown()).transform(([first]) => first), z.string()])
  .transform((text) => /^\[(['"])(.*)\1\]$/s.exec(text)?.[2]?.replace(/(\\r)?\\n/g, '\n') ?? text);

const searchResponseSchema = z.object({ response: z.object({ numFound: totalSchema, docs: itemsSchema }) });
const groupSchema = z.object({ type: z.literal('group') });

const documentSchema = z.object({
  id: pathSegmentSchema,
  sname: textSchema,
  svenue: textSchema,
  city: solrTextSchema,
  start: isoTimeSchema,
  end: createLenientSchema(isoTimeSchema),
  status: optionalTextSchema,
  category: optionalTextSchema,
  subcategory: optionalTextSchema,
  artist: createLenientArraySchema(z.string()),
  description: createLenientSchema(solrTextSchema),
  image_url: optionalTextSchema,
});

const performanceSchema = z.object({
  performanceCode: pathSegmentSchema,
  performanceDate: epochMillisecondsSchema,
  venueName: optionalTextSchema,
  venueCity: optionalTextSchema,
  status: optionalTextSchema,
  minPrice: kurusPriceSchema,
});

const detailSchema = z.object({
  eventDescription: optionalTextSchema,
  venueTown: optionalTextSchema,
  venueLatitude: coordinateSchema,
  venueLongitude: coordinateSchema,
});

const tierSchema = z
  .object({
    description: optionalTextSchema,
    minPrice: kurusPriceSchema,
    campaignFactorValue: numberSchema.catch(1),
  })
  .transform((tier): SiteTier => ({
    name: tier.description,
    // A factor above 1 marks the per-ticket price of a multi-ticket campaign.
    priceKurus: tier.campaignFactorValue > 1 ? undefined : tier.minPrice,
    isSoldOut: false,
  }));

const closedToChannelSchema = z
  .unknown()
  .refine((response) => CLOSED_TO_CHANNEL_PATTERN.test(JSON.stringify(response)))
  .transform(() => 'closed' as const);

export type BiletixDocument = z.infer<typeof documentSchema>;
export type BiletixPerformance = z.infer<typeof performanceSchema>;
export type BiletixDetail = z.infer<typeof detailSchema>;

function createEnvelopeSchema<Data>(dataSchema: z.ZodType<Data>): z.ZodType<Data> {
  return z.object({ status: z.literal('SUCCESS'), data: dataSchema }).transform(({ data }) => data);
}

const performanceListResponseSchema = createEnvelopeSchema(itemsSchema);
const detailResponseSchema = createEnvelopeSchema(detailSchema);
const priceResponseSchema = z.union([
  createEnvelopeSchema(z.record(z.string(), itemsSchema)),
  closedToChannelSchema,
]);

export async function fetchDocuments(crawl: Crawl): Promise<BiletixDocument[]> {
  const items = await fetchAllPages(crawl, async ({ offset }) => {
    const query = new URLSearchParams([
      ['q', '*:*'],
      ['wt', 'json'],
      ['fq', 'type:event'],
      ['fq', 'end:[NOW TO *]'],
      ['sort', 'start asc'],
      ['start', String(offset)],
      ['rows', String(PAGE_SIZE)],
    ]);
    const url = `${SITE_ORIGIN}/solr/tr/select/?${query.toString()}`;
    const { response } = await crawl.client.fetchJson(url, searchResponseSchema);
    return { items: response.docs, hasMore: offset + response.docs.length < response.numFound };
  });
  const eventItems = items.filter((item) => !groupSchema.safeParse(item).success);
  return parseItems(crawl, documentSchema, eventItems);
}

/** Resolves to an empty list when the request fails. */
export async function fetchPerformanceList(crawl: Crawl, eventCode: string): Promise<BiletixPerformance[]> {
  const url = `${API_URL}/getPerformanceList/${eventCode}/INTERNET/tr`;
  const items = await catchRequestFailure(crawl, crawl.client.fetchJson(url, performanceListResponseSchema));
  return parseItems(crawl, performanceSchema, items ?? []);
}

export function fetchDetail(
  crawl: Crawl,
  eventCode: string,
  language: 'tr' | 'en',
): Promise<BiletixDetail | undefined> {
  const url = `${API_URL}/getEventDetail/${eventCode}/INTERNET/${language}`;
  return catchRequestFailure(crawl, crawl.client.fetchJson(url, detailResponseSchema));
}

/** Resolves to `closed` when the performance is not sold online, and to undefined when the request fails. */
export async function fetchTiers(
  crawl: Crawl,
  eventCode: string,
  performanceCode: string,
): Promise<SiteTier[] | 'closed' | undefined> {
  const url = `${API_URL}/getPriceByProfiles/${eventCode}/${performanceCode}/INTERNET/tr`;
  const profiles = await catchRequestFailure(crawl, crawl.client.fetchJson(url, priceResponseSchema));
  if (profiles === undefined || profiles === 'closed') return profiles;
  return parseItems(crawl, tierSchema, Object.values(profiles).flat());
}
