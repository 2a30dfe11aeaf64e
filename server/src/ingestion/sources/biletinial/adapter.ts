import { listGroups } from '../../collections.ts';
import type { SiteAdapter } from '../siteAdapter.ts';
import { fetchEventPage } from './eventPage.ts';
import { fetchCityItems, SITE_ORIGIN, type CityItem } from './listing.ts';
import { createPerformances } from './performances.ts';

const IMAGE_ORIGIN = 'https://b6s54eznn8xq.merlincdn.net';

export const biletinialAdapter: SiteAdapter<[CityItem, ...CityItem[]]> = {
  siteId: 'biletinial',
  origins: [SITE_ORIGIN],
  imageOrigin: IMAGE_ORIGIN,
  requestDelayMs: 1000,
  feeStatus: 'unknown',

  async fetchEntries(crawl) {
    return listGroups(await fetchCityItems(crawl), (item) => item.seoUrl);
  },

  async fetchShow(crawl, items) {
    const [{ name, seoUrl, organizerUrl, imageUrl, category }] = items;
    const url = `${SITE_ORIGIN}/tr-tr/${organizerUrl}/${seoUrl}`;
    const page = await fetchEventPage(crawl, url);
    return {
      // City pages do not give the numeric id, so the slug identifies the show.
      listingId: seoUrl,
      title: name,
      description: { tr: page?.description },
      category,
      artistNames: page?.events.flatMap((event) => event.performer) ?? [],
      imageUrls: imageUrl ? [IMAGE_ORIGIN + imageUrl] : (page?.events[0]?.image ?? []),
      performances: createPerformances(url, items, page, crawl.run.now),
    };
  },
};
