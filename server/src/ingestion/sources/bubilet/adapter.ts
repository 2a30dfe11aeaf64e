import { CITIES, type City } from '../../../modules/places/cities.ts';
import { normalizeText } from '../../../text/normalizeText.ts';
import type { ListedCategory } from '../../../vocabulary.ts';
import { deduplicateBy, listGroups } from '../../collections.ts';
import type { Crawl } from '../crawl.ts';
import { isUpcoming } from '../listing/isUpcoming.ts';
import type { SiteCategory } from '../parsing/category.ts';
import { convertHtmlToText, createSlug } from '../parsing/text.ts';
import type { Performance, SiteAdapter, SiteVenue } from '../siteAdapter.ts';
import {
  API_ORIGIN,
  fetchCityPageEvents,
  fetchEventPage,
  fetchSessions,
  fetchTaggedEvents,
  fetchTiers,
  getPriceKurus,
  getSaleState,
  SITE_ORIGIN,
  type BubiletEvent,
  type BubiletEventPage,
} from './api.ts';

const IMAGE_ORIGIN = 'https://cdn.bubilet.com.tr';
/** In order of precedence, since an event can carry several tags. */
const CATEGORIES_BY_TAG_ID = new Map<number, ListedCategory>([
  [40, 'standup'],
  [3, 'festival'],
  [1, 'theatre'],
  [2, 'concert'],
  [36, 'concert'],
]);
/** Sport and workshop. */
const UNLISTED_TAG_IDS = [37, 50];

interface CityEvent {
  cityId: number;
  url: string;
  event: BubiletEvent;
}

export const bubiletAdapter: SiteAdapter<[CityEvent, ...CityEvent[]]> = {
  siteId: 'bubilet',
  origins: [SITE_ORIGIN, API_ORIGIN],
  imageOrigin: IMAGE_ORIGIN,
  requestDelayMs: 750,
  feeStatus: 'excluded',

  async fetchEntries(crawl) {
    const cityEvents: CityEvent[][] = [];
    for (const city of CITIES) cityEvents.push(await fetchCityEvents(crawl, city));
    return listGroups(cityEvents.flat(), ({ event }) => event.id);
  },

  async fetchShow(crawl, cityEvents) {
    const category = classifyTags(cityEvents.flatMap(({ event }) => event.tags.map((tag) => tag.id)));
    if (category === 'unlisted') return undefined;

    let firstPage: BubiletEventPage | undefined;
    const performances: Performance[][] = [];
    for (const cityEvent of deduplicateBy(cityEvents, ({ cityId }) => cityId)) {
      const page = await fetchEventPage(crawl, cityEvent.url);
      firstPage ??= page;
      performances.push(await fetchPerformances(crawl, cityEvent, page, category));
    }

    const [{ event }] = cityEvents;
    // The page repeats the title when the show has no description.
    const description = firstPage?.description === event.name ? undefined : firstPage?.description;
    return {
      listingId: event.id,
      title: event.name,
      description: { tr: convertHtmlToText(description) },
      category,
      artistNames: [...(firstPage?.performer ?? []), ...event.performers],
      imageUrls: ['dikeyResim', 'yatayResim'].flatMap((displayArea) =>
        event.files
          .filter((file) => file.displayArea === displayArea)
          .map((file) => file.url.replace(/^(https:\/\/[^/]+)?/, IMAGE_ORIGIN)),
      ),
      performances: performances.flat(),
    };
  },
};

async function fetchCityEvents(crawl: Crawl, city: City): Promise<CityEvent[]> {
  const citySlug = createSlug(city.name);
  let events: BubiletEvent[] = [];
  for (const tagId of CATEGORIES_BY_TAG_ID.keys()) {
    events = events.concat(await fetchTaggedEvents(crawl, city.id, tagId));
  }
  if (events.length === 0) events = await fetchCityPageEvents(crawl, citySlug);
  return events.flatMap((event) => {
    // A promoted event is listed in every city; only its venues say where it takes place.
    const venues = event.venues.filter(({ cityId = city.id }) => cityId === city.id);
    if (venues.length === 0 && event.venues.length > 0) return [];
    const url = `${SITE_ORIGIN}/${citySlug}/etkinlik/${event.slug}`;
    return [{ cityId: city.id, url, event: { ...event, venues } }];
  });
}

function classifyTags(tagIds: number[]): SiteCategory {
  const category = [...CATEGORIES_BY_TAG_ID].find(([tagId]) => tagIds.includes(tagId))?.[1];
  return category ?? (UNLISTED_TAG_IDS.some((tagId) => tagIds.includes(tagId)) ? 'unlisted' : null);
}

async function fetchPerformances(
  crawl: Crawl,
  cityEvent: CityEvent,
  page: BubiletEventPage | undefined,
  category: SiteCategory,
): Promise<Performance[]> {
  const { cityId, url, event } = cityEvent;
  const sessions = await fetchSessions(crawl, event.id, cityId);
  if (!sessions) return createListedPerformances(cityEvent, page);

  const performances: Performance[] = [];
  for (const session of sessions) {
    const saleState = getSaleState(session);
    const schedule = { startsAt: session.date, endsAt: session.eventEndDate, saleState };
    if (!isUpcoming(schedule, category, crawl.run.now) || (session.cityId ?? cityId) !== cityId) continue;
    const tiers =
      saleState === 'on_sale' && event.currency === 'TRY'
        ? await fetchTiers(crawl, session.sessionId, cityId)
        : [];
    performances.push({
      ...schedule,
      performanceId: session.sessionId,
      url: `${url}/seans/${session.sessionId}`,
      venue: createVenue(session.venueName, cityId, page),
      tiers,
      startingPriceKurus: event.currency === 'TRY' ? getPriceKurus(session) : undefined,
      isDetailMissing: tiers === undefined,
    });
  }
  return performances;
}

/** The listing does not say which date is at which venue, so it suffices only when there is one venue. */
function createListedPerformances(
  { cityId, url, event }: CityEvent,
  page: BubiletEventPage | undefined,
): Performance[] {
  const [venue, ...otherVenues] = deduplicateBy(event.venues, ({ name }) => name);
  if (!venue || otherVenues.length > 0) return [];
  return event.dates.map((startsAt) => ({
    url,
    venue: createVenue(venue.name, cityId, page),
    startsAt,
    saleState: getSaleState(event),
    startingPriceKurus: event.currency === 'TRY' ? getPriceKurus(event) : undefined,
    isDetailMissing: true,
  }));
}

function createVenue(name: string, cityId: number, page: BubiletEventPage | undefined): SiteVenue {
  const places = page ? [page, ...page.subEvent].map(({ location }) => location) : [];
  const place = places.find(
    (candidate) => candidate && normalizeText(candidate.name) === normalizeText(name),
  );
  return { ...place, name, cityId };
}
