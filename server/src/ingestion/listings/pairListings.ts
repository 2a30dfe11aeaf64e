import { normalizeText } from '../../text/normalizeText.ts';
import { HOUR_MS } from '../../time/istanbulTime.ts';
import { groupBy } from '../collections.ts';
import { hasEnded, isExpired } from '../lifetimes.ts';
import type { ListingRow } from './listingRow.ts';

/** Within a run of several dates, a start that changes by at most this much is a move. */
const MAX_SAME_DAY_MOVE_MS = 6 * HOUR_MS;

/** Returns null for a row that the key cannot identify. */
type KeyFunction = (row: ListingRow) => string | null;

const getIdKey: KeyFunction = (row) => row.performanceId;
const getStartKey: KeyFunction = (row) => `@${row.startsAt.getTime()}`;
const getIdAndStartKey: KeyFunction = (row) => row.performanceId && row.performanceId + getStartKey(row);
const getVenueAndStartKey: KeyFunction = (row) => normalizeText(row.venueName) + getStartKey(row);

/** Maps each fetched performance of one show in one city to its stored row, where it has one. */
export function pairListings(
  fetchedRows: ListingRow[],
  storedRows: ListingRow[],
  now: Date,
): Map<ListingRow, ListingRow> {
  const pairs = new Map<ListingRow, ListingRow>();
  if (storedRows.length === 0) return pairs;
  const unpairedRows = new Set(storedRows);
  const listUnpairedFetchedRows = (): ListingRow[] => fetchedRows.filter((row) => !pairs.has(row));
  const addPair = (fetchedRow: ListingRow, storedRow: ListingRow | undefined): void => {
    if (storedRow && unpairedRows.delete(storedRow)) pairs.set(fetchedRow, storedRow);
  };
  const pairByKey = (getKey: KeyFunction, isEligible: (row: ListingRow) => boolean = () => true): void => {
    if (unpairedRows.size === 0) return;
    const storedRowsByKey = groupBy(unpairedRows, getKey);
    for (const row of listUnpairedFetchedRows().filter(isEligible)) {
      const key = getKey(row);
      if (key !== null) addPair(row, storedRowsByKey.get(key)?.shift());
    }
  };

  pairByKey(getIdAndStartKey);
  pairByKey(getVenueAndStartKey, (row) => hasEnded(row, now));
  // A site may reuse the id of a performance that took place; only a postponed one can get a new date.
  for (const row of unpairedRows)
    if (hasEnded(row, now) && row.saleNotice !== 'postponed') unpairedRows.delete(row);
  // Without its detail response an adapter may have guessed the id, so the start decides first.
  pairByKey(getIdKey, (row) => !row.isDetailMissing);
  pairByKey(getVenueAndStartKey);
  pairByKey(getStartKey);
  pairByKey(getIdKey);

  const [newRow, ...otherNewRows] = listUnpairedFetchedRows();
  const [missingRow, ...otherMissingRows] = [...unpairedRows].filter(
    (row) => row.saleNotice === 'postponed' || (row.startsAt > now && !isExpired(row, now)),
  );
  if (newRow && missingRow && otherNewRows.length + otherMissingRows.length === 0) {
    const haveDistinctIds = newRow.performanceId !== null && missingRow.performanceId !== null;
    const isSameDay =
      Math.abs(newRow.startsAt.getTime() - missingRow.startsAt.getTime()) <= MAX_SAME_DAY_MOVE_MS;
    if (isSameDay || (fetchedRows.length === 1 && !haveDistinctIds)) addPair(newRow, missingRow);
  }
  return pairs;
}
