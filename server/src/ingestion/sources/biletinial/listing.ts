import { load } from 'cheerio/slim';
import { z } from 'zod';
import type { ListedCategory } from '../../../vocabulary.ts';
import { fetchAllPages, parseItems, catchRequestFailure, type Crawl } from '../crawl.ts';
import { classifyLabel, type SiteCategory } from '../parsing/category.ts';
import { findJsonLdNodes } from '../parsing/jsonLd.ts';
import { liraPriceSchema } from '../parsing/money.ts';
import {
  flagSchema,
  itemsSchema,
  numberSchema,
  optionalTextSchema,
  pathSegmentSchema,
  textSchema,
} from '../parsing/schemas.ts';
import { istanbulTimeSchema } from '../parsing/time.ts';
import { BILETINIAL_CITIES, type BiletinialCity } from './cities.ts';

export const SITE_ORIGIN = 'https://biletinial.com';
/** `etkinlik` mixes festivals with workshops and museums, so only a title can qualify a show there. */
const SECTIONS = ['muzik', 'tiyatro', 'etkinlik'];

const pageSchema = z.object({ hasMore: flagSchema, items: itemsSchema });
const itemListSchema = z.object({ itemListElement: itemsSchema });

const itemSchema = z.object({
  name: textSchema,
  seoUrl: pathSegmentSchema,
  organizerUrl: pathSegmentSchema,
  imageUrl: optionalTextSchema,
  cityName: optionalTextSchema,
  saloonName: optionalTextSchema,
  saloonCount: numberSchema.catch(0),
  minTicketAmount: liraPriceSchema,
  isFree: flagSchema,
  seances: z.array(istanbulTimeSchema).nullish(),
});

/** A city page names a show and links to it, nothing more. */
const linkSchema = z
  .object({ name: textSchema, url: z.string() })
  .transform(({ name, url }): unknown => {
    const [, , organizerUrl, seoUrl] = URL.parse(url, SITE_ORIGIN)?.pathname.split('/') ?? [];
    return { name, organizerUrl, seoUrl };
  })
  .pipe(itemSchema);

type Item = z.infer<typeof itemSchema>;

/** What one city's listing says about one show. */
export interface CityItem extends Item {
  cityId: number;
  category: ListedCategory;
}

export async function fetchCityItems(crawl: Crawl): Promise<CityItem[]> {
  const cityItems: CityItem[] = [];
  for (const city of BILETINIAL_CITIES) {
    for (const section of SECTIONS) {
      const items = await fetchListedItems(crawl, city, section);
      for (const item of items.length > 0 ? items : await fetchLinkedItems(crawl, city, section)) {
        const category = classifyItem(item);
        if (category && category !== 'unlisted') cityItems.push({ ...item, cityId: city.cityId, category });
      }
    }
  }
  return cityItems;
}

function classifyItem({ organizerUrl, name }: Item): SiteCategory {
  return classifyLabel(organizerUrl) ?? classifyLabel(name);
}

async function fetchListedItems(crawl: Crawl, city: BiletinialCity, section: string): Promise<Item[]> {
  const request = fetchAllPages(crawl, ({ pageNumber }) => {
    const query = new URLSearchParams({
      region: 'tr-tr',
      cityId: String(city.siteCityId),
      cityUrl: city.slug,
      order: '0',
      isKids: 'false',
      isCampaign: 'false',
      isForeign: 'false',
      organizerUrl: section,
      page: String(pageNumber),
    });
    return crawl.client.fetchJson(`${SITE_ORIGIN}/List/GetMoreItems?${query.toString()}`, pageSchema);
  });
  return parseItems(crawl, itemSchema, (await catchRequestFailure(crawl, request)) ?? []);
}

async function fetchLinkedItems(crawl: Crawl, city: BiletinialCity, section: string): Promise<Item[]> {
  const url = `${SITE_ORIGIN}/tr-tr/${section}/${city.slug}`;
  const html = await catchRequestFailure(crawl, crawl.client.fetchText(url));
  const lists = parseItems(crawl, itemListSchema, findJsonLdNodes(load(html ?? ''), /^ItemList$/));
  const links = lists.flatMap((list) => list.itemListElement);
  return parseItems(crawl, linkSchema, links);
}
