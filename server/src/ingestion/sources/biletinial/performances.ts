import { normalizeText } from '../../../text/normalizeText.ts';
import { addMilliseconds, HOUR_MS } from '../../../time/istanbulTime.ts';
import { findCityId } from '../parsing/city.ts';
import type { Performance, SaleState, SiteVenue } from '../siteAdapter.ts';
import type { EventPage, JsonLdEvent } from './eventPage.ts';
import type { CityItem } from './listing.ts';
import type { SessionRow } from './sessionRows.ts';

/** Some pages add the UTC offset to a time that is already local. */
const PAGE_TIME_ERROR_MS = 3 * HOUR_MS;
const SALE_STATES_BY_SCHEMA_TERM = new Map<string | undefined, SaleState>([
  ['EventCancelled', 'cancelled'],
  ['EventPostponed', 'postponed'],
  ['InStock', 'on_sale'],
  ['LimitedAvailability', 'on_sale'],
  ['SoldOut', 'sold_out'],
  ['PreOrder', 'not_yet_on_sale'],
]);

/** Combines the three partial views of a show's sessions: JSON-LD, the visible rows and the listing. */
export function createPerformances(
  url: string,
  items: CityItem[],
  page: EventPage | undefined,
  now: Date,
): Performance[] {
  const correctTimes = (performances: Performance[]): Performance[] =>
    performances.map((performance) => correctLateTime(performance, items));
  const described = correctTimes(page?.events.flatMap((event) => mapEvent(url, event, now)) ?? []);
  const visible = correctTimes(page?.rows.flatMap((row) => mapRow(url, row)) ?? []);

  const onPage = [
    ...visible.map((row) => completeRow(row, described)),
    ...described.filter((event) => !visible.some((row) => isSameCityAndTime(row, event))),
  ];
  const listedOnly = items
    .flatMap((item) => mapItem(url, item, page === undefined))
    .filter((listed) => !onPage.some((performance) => isSameCityAndTime(performance, listed)));
  const isFree = (cityId: number): boolean => items.some((item) => item.cityId === cityId && item.isFree);
  return [...onPage, ...listedOnly].map((performance) => ({
    ...performance,
    startingPriceKurus: performance.startingPriceKurus ?? (isFree(performance.venue.cityId) ? 0 : undefined),
  }));
}

function mapEvent(url: string, event: JsonLdEvent, now: Date): Performance[] {
  const cityId = findCityId(event.location.cityName);
  if (cityId === undefined) return [];
  const [offer] = event.offers;
  const [status, availability] = [event.eventStatus, offer?.availability].map((term) =>
    SALE_STATES_BY_SCHEMA_TERM.get(term?.split('/').at(-1)),
  );
  // Some pages put the start of the show in `validFrom`.
  const isSalePending = offer?.validFrom && offer.validFrom > now && offer.validFrom < event.startDate;
  return [
    {
      url,
      venue: { ...event.location, cityId },
      startsAt: event.startDate,
      endsAt: event.endDate,
      saleState: status ?? (isSalePending ? 'not_yet_on_sale' : (availability ?? 'unknown')),
      startingPriceKurus: offer?.priceCurrency === 'TRY' ? offer.price : undefined,
      isDetailMissing: false,
    },
  ];
}

function mapRow(url: string, row: SessionRow): Performance[] {
  const cityId = findCityId(row.cityName);
  if (cityId === undefined) return [];
  const { sessionId, startsAt, saleState, tiers, startingPriceKurus } = row;
  return [
    {
      performanceId: sessionId,
      url: row.hasSessionPage && sessionId ? `${url}/${sessionId}` : url,
      venue: { name: row.venueName, cityId },
      startsAt,
      saleState,
      tiers,
      startingPriceKurus,
      isDetailMissing: false,
    },
  ];
}

/** An item with several venues names only one, so its dates cannot be assigned to a venue. */
function mapItem(url: string, item: CityItem, isDetailMissing: boolean): Performance[] {
  const name = item.saloonName;
  const cityId = item.cityName ? findCityId(item.cityName) : item.cityId;
  if (!name || cityId === undefined || item.saloonCount > 1) return [];
  return (item.seances ?? []).map((startsAt) => ({
    url,
    venue: { name, cityId },
    startsAt,
    saleState: item.minTicketAmount || item.isFree ? 'on_sale' : 'unknown',
    startingPriceKurus: item.minTicketAmount,
    isDetailMissing,
  }));
}

function completeRow(row: Performance, described: Performance[]): Performance {
  const candidates = described.filter((candidate) => isSameCityAndTime(candidate, row));
  const event = candidates.find(({ venue }) => isSameVenue(venue, row.venue)) ?? candidates[0];
  const isRowStateGeneric = row.saleState === 'on_sale' || row.saleState === 'unknown';
  const isEventStateSpecific = event && event.saleState !== 'on_sale' && event.saleState !== 'unknown';
  return {
    ...row,
    venue: described.find(({ venue }) => isSameVenue(venue, row.venue))?.venue ?? row.venue,
    endsAt: event?.endsAt,
    saleState: isRowStateGeneric && isEventStateSpecific ? event.saleState : row.saleState,
    startingPriceKurus: row.startingPriceKurus ?? event?.startingPriceKurus,
  };
}

function correctLateTime(performance: Performance, items: CityItem[]): Performance {
  const listedTimes = items
    .filter((item) => item.cityId === performance.venue.cityId)
    .flatMap((item) => item.seances ?? [])
    .map((seance) => seance.getTime());
  const pageTime = performance.startsAt.getTime();
  if (listedTimes.includes(pageTime) || !listedTimes.includes(pageTime - PAGE_TIME_ERROR_MS)) {
    return performance;
  }
  return {
    ...performance,
    startsAt: addMilliseconds(performance.startsAt, -PAGE_TIME_ERROR_MS),
    endsAt: performance.endsAt && addMilliseconds(performance.endsAt, -PAGE_TIME_ERROR_MS),
  };
}

function isSameVenue(first: SiteVenue, second: SiteVenue): boolean {
  return first.cityId === second.cityId && normalizeText(first.name) === normalizeText(second.name);
}

function isSameCityAndTime(first: Performance, second: Performance): boolean {
  return first.venue.cityId === second.venue.cityId && first.startsAt.getTime() === second.startsAt.getTime();
}
