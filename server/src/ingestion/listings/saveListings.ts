import { isDeepStrictEqual } from 'node:util';
import { and, eq } from 'drizzle-orm';
import type { Executor } from '../../db/client.ts';
import { listings } from '../../db/schema/ingestion.ts';
import type { SiteId } from '../../vocabulary.ts';
import { groupBy, listGroups } from '../collections.ts';
import { isExpired } from '../lifetimes.ts';
import { createCityParser } from '../matching/cityParser.ts';
import { areVenueNamesSimilar } from '../matching/venueNames.ts';
import { isAnyOf, upsertRows } from '../storage/bulkSql.ts';
import { pickSaleValues, type ListingRow } from './listingRow.ts';
import { pairListings } from './pairListings.ts';

function getShowKey(row: ListingRow): string {
  return `${row.cityId} ${row.listingId}`;
}

/** Stores whole shows of one site and returns the number of listings that were not stored before. */
export async function saveListings(
  executor: Executor,
  siteId: SiteId,
  fetchedRows: ListingRow[],
  now: Date,
): Promise<number> {
  const listingIds = [...new Set(fetchedRows.map((row) => row.listingId))];
  const storedRows = await executor
    .select()
    .from(listings)
    .where(and(eq(listings.siteId, siteId), isAnyOf(listings.listingId, listingIds)));
  const storedShows = groupBy(storedRows, getShowKey);

  let newListingCount = 0;
  const changedRows: ListingRow[] = [];
  const unchangedRows: ListingRow[] = [];
  for (const [showKey, showRows] of groupBy(fetchedRows, getShowKey)) {
    const distinctRows = removeRepeatedRows(showRows);
    const pairs = pairListings(distinctRows, storedShows.get(showKey) ?? [], now);
    newListingCount += distinctRows.length - pairs.size;
    for (const fetchedRow of distinctRows) {
      const storedRow = pairs.get(fetchedRow);
      const row = storedRow ? mergeListing(fetchedRow, storedRow, now) : fetchedRow;
      (storedRow && hasSameContent(row, storedRow) ? unchangedRows : changedRows).push(row);
    }
  }
  await upsertRows(executor, listings, [listings.id], changedRows);
  await updateFetchTimes(executor, unchangedRows, now);
  return newListingCount;
}

function hasSameContent(row: ListingRow, stored: ListingRow): boolean {
  return isDeepStrictEqual({ ...row, fetchedAt: stored.fetchedAt, seenAt: stored.seenAt }, stored);
}

/** Most listings are the same as the day before, so their content is not sent again. */
async function updateFetchTimes(executor: Executor, rows: ListingRow[], seenAt: Date): Promise<void> {
  for (const sameTimeRows of listGroups(rows, (row) => row.fetchedAt.getTime())) {
    const ids = sameTimeRows.map((row) => row.id);
    await executor
      .update(listings)
      .set({ fetchedAt: sameTimeRows[0].fetchedAt, seenAt })
      .where(isAnyOf(listings.id, ids));
  }
}

/** Overlapping pages return a performance twice. */
function removeRepeatedRows(rows: ListingRow[]): ListingRow[] {
  const getKey = (row: ListingRow): string =>
    [row.performanceId, row.venueName, row.startsAt.getTime(), row.availability, row.priceMinKurus].join();
  return [...new Map(rows.map((row) => [getKey(row), row])).values()];
}

function mergeListing(fetched: ListingRow, stored: ListingRow, now: Date): ListingRow {
  const hasLessDetail =
    fetched.isDetailMissing &&
    (!stored.isDetailMissing || (fetched.priceMinKurus === null && stored.priceMinKurus !== null));
  const merged = hasLessDetail ? restoreDetail(fetched, stored, now) : fetched;
  const hasMoved =
    merged.startsAt.getTime() !== stored.startsAt.getTime() ||
    (!stored.isDetailMissing && hasVenueChanged(merged, stored));
  return {
    ...merged,
    id: stored.id,
    eventId: stored.eventId,
    performanceId: merged.performanceId ?? stored.performanceId,
    movedAt: hasMoved ? now : stored.movedAt,
  };
}

function hasVenueChanged(fetched: ListingRow, stored: ListingRow): boolean {
  if (fetched.venueName === stored.venueName) return false;
  const parser = createCityParser(fetched.cityId);
  return !areVenueNamesSimilar(
    parser.parseVenueName(fetched.venueName),
    parser.parseVenueName(stored.venueName),
  );
}

/** Keeps the stored content, and the stored price until it expires. A new start or a cancellation still applies. */
function restoreDetail(fetched: ListingRow, stored: ListingRow, now: Date): ListingRow {
  const { startsAt, seenAt } = fetched;
  const endsAt = startsAt.getTime() === stored.startsAt.getTime() ? stored.endsAt : fetched.endsAt;
  const restored = { ...stored, startsAt, endsAt, seenAt };
  if (!isExpired(stored, now) && fetched.saleNotice !== 'cancelled') return restored;
  return { ...restored, ...pickSaleValues(fetched), isDetailMissing: true };
}
