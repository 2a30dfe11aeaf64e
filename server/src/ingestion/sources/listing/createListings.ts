import { normalizeText } from '../../../text/normalizeText.ts';
import type { LocalizedText } from '../../../vocabulary.ts';
import type { Listing, ListingVenue, SourceRun } from '../../ticketSource.ts';
import { deduplicateBy } from '../../collections.ts';
import { parseUrlOnOrigins, replaceOrigin, type OriginMap } from '../http/origins.ts';
import { refineCategory } from '../parsing/category.ts';
import { cleanLine, cleanParagraphs } from '../parsing/text.ts';
import type { Show, SiteProfile, SiteVenue } from '../siteAdapter.ts';
import { isUpcoming } from './isUpcoming.ts';
import { mergeDuplicates } from './mergeDuplicates.ts';
import { createPricing } from './pricing.ts';
import { splitTitleNotice } from './titleNotice.ts';

const MAX_LINE_LENGTH = 300;
const MAX_DESCRIPTION_LENGTH = 8000;
const MAX_URL_LENGTH = 1000;
const MAX_ARTIST_COUNT = 30;
const MAX_IMAGE_COUNT = 8;

/** The last step of every adapter: only clean, upcoming, distinct listings get past it. */
export function createListings(
  show: Show,
  site: SiteProfile,
  run: SourceRun,
  publicOrigins?: OriginMap,
): Listing[] {
  const createPublicUrl = (text: string, origins: string[]): string | undefined => {
    const url = parseUrlOnOrigins(text, origins);
    return url && url.href.length <= MAX_URL_LENGTH ? replaceOrigin(url, publicOrigins) : undefined;
  };
  const { title, saleState } = splitTitleNotice(cleanName(show.title) ?? '');
  const category = refineCategory(show.category, title);
  if (category === 'unlisted') return [];
  const imageUrls = show.imageUrls.flatMap((url) => createPublicUrl(url, [site.imageOrigin]) ?? []);
  const artistNames = show.artistNames.flatMap((name) => cleanName(name) ?? []);
  const showFields = {
    siteId: site.siteId,
    listingId: show.listingId,
    title,
    description: cleanDescription(show.description),
    category,
    artistNames: deduplicateBy(artistNames, normalizeText).slice(0, MAX_ARTIST_COUNT),
    imageUrls: [...new Set(imageUrls)].slice(0, MAX_IMAGE_COUNT),
    feeStatus: site.feeStatus,
  };

  const listings = show.performances.flatMap((performance): Listing[] => {
    if (!isUpcoming(performance, category, run.now)) return [];
    const url = createPublicUrl(performance.url, site.origins);
    const venue = cleanVenue(performance.venue);
    if (!title || !url || !venue) {
      const field = title ? (url ? 'venue name' : 'url') : 'title';
      run.reportMalformedItem(`listing (${show.listingId}) has an invalid ${field}`);
      return [];
    }
    const { performanceId = null, startsAt, endsAt, isDetailMissing } = performance;
    return [
      {
        ...showFields,
        ...createPricing({ ...performance, saleState: saleState ?? performance.saleState }),
        performanceId,
        url,
        venue,
        startsAt,
        endsAt: endsAt && endsAt > startsAt ? endsAt : null,
        isDetailMissing,
      },
    ];
  });
  return mergeDuplicates(listings);
}

/** Returns null when `text` has no letter or digit. */
function cleanName(text = ''): string | null {
  const name = cleanLine(text.slice(0, MAX_LINE_LENGTH));
  return normalizeText(name) ? name : null;
}

/** Sites answer an English request with the Turkish text when there is no translation. */
function cleanDescription(description: LocalizedText): LocalizedText {
  const [tr, en] = [description.tr, description.en].map((text = '') =>
    cleanParagraphs(text.slice(0, MAX_DESCRIPTION_LENGTH)),
  );
  return { ...(tr && { tr }), ...(en && en !== tr && { en }) };
}

function cleanVenue({ name, cityId, district, address, lat, lng }: SiteVenue): ListingVenue | undefined {
  const cleanedName = cleanName(name);
  if (!cleanedName) return undefined;
  // A zero coordinate means "not set".
  const coordinates = lat && lng && Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
  return {
    name: cleanedName,
    cityId,
    district: cleanName(district),
    address: cleanName(address),
    coordinates,
  };
}
