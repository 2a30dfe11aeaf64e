import type { SaleValues } from '../../db/schema/offers.ts';
import { getCity } from '../../modules/places/cities.ts';
import { findBest } from '../collections.ts';
import { hasEnded } from '../lifetimes.ts';
import type { ListingRow } from '../listings/listingRow.ts';
import type { EventRow } from '../storage/eventRows.ts';
import type { VenueLookup } from '../venues/resolveVenues.ts';
import { selectCurrentRows } from './chooseOffers.ts';
import { rankSpelling, removeCitySuffix } from './spelling.ts';

type EventPlace = { venueId: string } & Pick<
  EventRow,
  'venueName' | 'address' | 'district' | 'cityId' | 'lat' | 'lng' | 'isLocationApproximate'
>;
export type EventSchedule = EventPlace & Pick<EventRow, 'status' | 'startsAt' | 'endsAt'>;

interface ScheduleInput {
  liveRows: ListingRow[];
  expiredRows: ListingRow[];
  offers: SaleValues[];
  stored: EventRow | undefined;
  getVenue: VenueLookup;
  now: Date;
}

function getMoveTime(row: ListingRow): number {
  return row.movedAt?.getTime() ?? 0;
}

/** The start that most sites give; on a tie the latest move, and then the stored start. */
export function chooseSchedule(input: ScheduleInput): EventSchedule {
  const { expiredRows, offers, stored, now } = input;
  const rows = selectCurrentRows(input.liveRows);
  const countSites = (startsAt: Date): number =>
    new Set(rows.filter((row) => row.startsAt.getTime() === startsAt.getTime()).map((row) => row.siteId))
      .size;
  const { startsAt } = findBest(rows, (row) => [
    countSites(row.startsAt),
    getMoveTime(row),
    row.startsAt.getTime() === stored?.startsAt.getTime(),
  ])!;
  const endsAt = rows.find((row) => row.endsAt && row.endsAt > startsAt)?.endsAt ?? null;

  // One site withdrawing its tickets is no cancellation while another still sells.
  const isCancelled =
    offers.every((offer) => offer.availability !== 'on_sale') &&
    [...offers, ...expiredRows].some((offer) => offer.saleNotice === 'cancelled');
  const timeStatus = hasEnded({ startsAt, endsAt }, now) ? 'past' : 'scheduled';
  return { startsAt, endsAt, status: isCancelled ? 'cancelled' : timeStatus, ...choosePlace(rows, input) };
}

function choosePlace(rows: ListingRow[], { stored, getVenue }: ScheduleInput): EventPlace {
  const venues = rows.map((row) => getVenue(row.venueName));
  const hasVenueChanged = (row: ListingRow): boolean => getVenue(row.venueName).id !== stored?.venueId;
  const { venueName } = findBest(rows, (row) => [
    getMoveTime(row),
    !getVenue(row.venueName).isLocationApproximate,
    !hasVenueChanged(row),
  ])!;
  const venue = getVenue(venueName);
  const names = rows
    .filter((_row, index) => venues[index] === venue)
    .map((row) => removeCitySuffix(row.venueName, getCity(row.cityId).name));
  const { id, address, district, cityId, lat, lng, isLocationApproximate } = venue;
  return {
    venueId: id,
    // A venue's aliases may name the building or one hall, so the name comes from this event's listings.
    venueName: findBest(names, (name) => [name === venue.name, ...rankSpelling(name)])!,
    address,
    district,
    cityId,
    lat,
    lng,
    isLocationApproximate,
  };
}
