import { load } from 'cheerio/slim';
import { z } from 'zod';
import { parseItems, catchRequestFailure, type Crawl } from '../crawl.ts';
import {
  findJsonLdNodes,
  createJsonLdListSchema,
  performerNamesSchema,
  placeSchema,
} from '../parsing/jsonLd.ts';
import { currencySchema, liraPriceSchema } from '../parsing/money.ts';
import { createLenientSchema, optionalTextSchema, textSchema } from '../parsing/schemas.ts';
import { convertHtmlToText } from '../parsing/text.ts';
import { istanbulTimeSchema } from '../parsing/time.ts';
import { parseSessionRows, type SessionRow } from './sessionRows.ts';

const jsonLdEventSchema = z.object({
  description: optionalTextSchema,
  image: createJsonLdListSchema(textSchema),
  performer: performerNamesSchema,
  startDate: istanbulTimeSchema,
  endDate: createLenientSchema(istanbulTimeSchema),
  eventStatus: optionalTextSchema,
  location: placeSchema,
  offers: createJsonLdListSchema(
    z.object({
      price: liraPriceSchema,
      priceCurrency: currencySchema,
      availability: optionalTextSchema,
      validFrom: createLenientSchema(istanbulTimeSchema),
    }),
  ),
});

export type JsonLdEvent = z.infer<typeof jsonLdEventSchema>;

export interface EventPage {
  description: string;
  events: JsonLdEvent[];
  rows: SessionRow[];
}

export async function fetchEventPage(crawl: Crawl, url: string): Promise<EventPage | undefined> {
  const html = await catchRequestFailure(crawl, crawl.client.fetchText(url));
  if (html === undefined) return undefined;
  const $ = load(html);
  const events = parseItems(crawl, jsonLdEventSchema, findJsonLdNodes($, /Event$|^Festival$/));
  const rows = parseSessionRows(crawl, $);
  if (events.length === 0 && rows.length === 0) {
    crawl.run.reportFailedRequest(`${url} has no sessions`);
    return undefined;
  }
  // JSON-LD cuts the description at 500 characters, so it is the last choice.
  const description =
    $('#event-card-v2-about').html() ??
    $('.ed-biletler__sehir__gun [itemprop="description"]').attr('content') ??
    events[0]?.description;
  return { description: convertHtmlToText(description), events, rows };
}
