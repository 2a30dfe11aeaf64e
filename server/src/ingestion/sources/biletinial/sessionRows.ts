import type { CheerioAPI } from 'cheerio/slim';
import { z } from 'zod';
import { parseItems, type Crawl } from '../crawl.ts';
import { parseSaleLabel } from '../listing/titleNotice.ts';
import { liraPriceSchema } from '../parsing/money.ts';
import {
  createLenientSchema,
  createLenientArraySchema,
  optionalTextSchema,
  parseJson,
  pathSegmentSchema,
  textSchema,
} from '../parsing/schemas.ts';
import { convertTurkishDateToIso, istanbulTimeSchema } from '../parsing/time.ts';
import type { SaleState, SiteTier } from '../siteAdapter.ts';

const tierSchema = z
  .object({ name: optionalTextSchema, price: liraPriceSchema })
  .transform(({ name, price }): SiteTier => ({ name, priceKurus: price, isSoldOut: false }));
const tooltipSchema = z.object({ prices: z.unknown() });

const rowSchema = z.object({
  sessionId: createLenientSchema(pathSegmentSchema),
  hasSessionPage: z.boolean(),
  startsAt: istanbulTimeSchema,
  venueName: textSchema,
  cityName: textSchema,
  startingPriceKurus: liraPriceSchema,
  tiers: createLenientArraySchema(tierSchema),
  saleState: z.custom<SaleState>(),
});

export type SessionRow = z.infer<typeof rowSchema>;
type RowFields = Record<keyof SessionRow, unknown>;
type Selection = ReturnType<ReturnType<CheerioAPI['root']>['find']>;

/** The visible rows have what JSON-LD lacks: session ids, tiers, and the sessions after the tenth. */
export function parseSessionRows(crawl: Crawl, $: CheerioAPI): SessionRow[] {
  const findRows = (selector: string): Selection[] =>
    $.root()
      .find(selector)
      .toArray()
      .map((element) => $(element));
  return parseItems(crawl, rowSchema, [
    ...findRows('.ed-biletler__sehir__gun').map(readMicrodataRow),
    ...findRows('.row[id^="seans-"]').map((row) => readPanelRow($, row, crawl.run.now)),
  ]);
}

/** The layout of September 2026. */
function readMicrodataRow(row: Selection): RowFields {
  const tooltip = parseJson(row.find('[data-ticketprices]').attr('data-ticketprices') ?? '');
  return {
    sessionId: row.find('button[data-title]').attr('data-title'),
    hasSessionPage: false,
    startsAt: row.find('[itemprop="startDate"]').attr('content'),
    venueName: row.find('[itemprop="location"] [itemprop="name"]').text(),
    cityName: row.closest('[data-sehir]').attr('data-sehir'),
    startingPriceKurus: row.find('[itemprop="price"]').attr('content'),
    tiers: tooltipSchema.safeParse(tooltip).data?.prices,
    saleState: readButtonState(row.find('button').last()),
  };
}

/** The layout of November 2026. */
function readPanelRow($: CheerioAPI, row: Selection, now: Date): RowFields {
  const locationParts = row.find('.vl').text().split('·');
  return {
    sessionId: row.attr('id')?.replace('seans-', ''),
    hasSessionPage: row.find('.seance-share').length > 0,
    startsAt: convertTurkishDateToIso(row.find('.d').text(), row.find('.tm').text(), now),
    venueName: locationParts.slice(0, -1).join('·'),
    cityName: locationParts.at(-1),
    startingPriceKurus: row.find('.price b').text(),
    tiers: row
      .find('.price-item')
      .toArray()
      .map((item) => ({ name: $(item).find('span').text(), price: $(item).find('strong').text() })),
    saleState: readButtonState(row.find('button.cta, button.sold-out').first()),
  };
}

function readButtonState(button: Selection): SaleState {
  if (button.hasClass('sold-out')) return 'sold_out';
  return parseSaleLabel(button.text()) ?? (button.is(':not([disabled])') ? 'on_sale' : 'unknown');
}
