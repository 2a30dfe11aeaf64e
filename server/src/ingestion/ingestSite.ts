import { desc, eq } from 'drizzle-orm';
import type { AppContext } from '../context.ts';
import { describeError } from '../db/errors.ts';
import { ingestionRuns, listings } from '../db/schema/ingestion.ts';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../time/istanbulTime.ts';
import { hasEnded } from './lifetimes.ts';
import {
  findListingError,
  createListingRow,
  removeUnstorableCharacters,
  type ListingRow,
} from './listings/listingRow.ts';
import { saveListings } from './listings/saveListings.ts';
import { withSharedCatalogueLock } from './locks.ts';
import { BATCH_SIZE } from './storage/bulkSql.ts';
import { SourceBlockedError, type TicketSource } from './ticketSource.ts';

const SITE_TIMEOUT_MS = 12 * HOUR_MS;
const FETCH_TIME_STEP_MS = 30 * MINUTE_MS;
const MAX_RECORDED_ERROR_COUNT = 20;

export type SiteRunSummary = Omit<typeof ingestionRuns.$inferSelect, 'id'>;

export interface RunOptions {
  /** Receives a site's counts after each show, and once more with its final state. */
  onProgress?: (progress: SiteRunSummary) => void;
  /** Stops the requests; the run then rejects. */
  signal?: AbortSignal;
  /** How often the catalogue is updated while sites are still being fetched. */
  updateIntervalMs?: number;
}

/** Fetches one site into `listings` and records the run. A failure of the site is part of the result. */
export async function ingestSite(
  context: AppContext,
  source: TicketSource,
  startedAt: Date,
  options: RunOptions,
): Promise<SiteRunSummary> {
  const { database } = context;
  const summary: SiteRunSummary = {
    siteId: source.siteId,
    state: 'running',
    startedAt,
    durationMs: null,
    listingCount: 0,
    newListingCount: 0,
    malformedItemCount: 0,
    failedRequestCount: 0,
    errors: [],
  };
  const [run] = await database.insert(ingestionRuns).values(summary).returning({ id: ingestionRuns.id });
  const startTime = performance.now();
  try {
    await fetchAndSaveListings(context, source, summary, options);
    await assertSiteNotEmpty(context, summary);
    summary.state = 'succeeded';
  } catch (error) {
    summary.state = error instanceof SourceBlockedError ? 'blocked' : 'failed';
    summary.errors.unshift(removeUnstorableCharacters(describeError(error).message));
  }
  summary.durationMs = Math.round(performance.now() - startTime);
  await database.update(ingestionRuns).set(summary).where(eq(ingestionRuns.id, run!.id));
  options.onProgress?.({ ...summary });
  return summary;
}

/** Rounds down to a step of the run, so that the badge of tied offers does not depend on response times. */
function roundFetchTime(fetchedAt: Date, startedAt: Date): Date {
  return addMilliseconds(fetchedAt, -((fetchedAt.getTime() - startedAt.getTime()) % FETCH_TIME_STEP_MS));
}

async function fetchAndSaveListings(
  { database, clock }: AppContext,
  source: TicketSource,
  summary: SiteRunSummary,
  { onProgress, signal }: RunOptions,
): Promise<void> {
  const now = summary.startedAt;
  const countError = (counter: 'malformedItemCount' | 'failedRequestCount', message: string): void => {
    summary[counter]++;
    if (summary.errors.length < MAX_RECORDED_ERROR_COUNT)
      summary.errors.push(removeUnstorableCharacters(message));
  };
  const timeoutSignal = AbortSignal.timeout(SITE_TIMEOUT_MS);
  const shows = source.fetchListings({
    now,
    signal: signal ? AbortSignal.any([signal, timeoutSignal]) : timeoutSignal,
    reportMalformedItem: (message) => countError('malformedItemCount', message),
    reportFailedRequest: (message) => countError('failedRequestCount', message),
  });
  const pendingRows: ListingRow[] = [];
  const savePendingRows = async (): Promise<void> => {
    const rows = pendingRows.splice(0);
    summary.newListingCount += await withSharedCatalogueLock(database, (transaction) =>
      saveListings(transaction, source.siteId, rows, now),
    );
  };
  try {
    for await (const show of shows) {
      const fetchedAt = roundFetchTime(clock.getNow(), now);
      for (const row of show.map((listing) => createListingRow(listing, fetchedAt, now))) {
        const validationError = findListingError(row);
        if (validationError) countError('malformedItemCount', `listing ${row.listingId}: ${validationError}`);
        // A festival without an end may be in progress according to another site.
        const mayBeInProgress = row.category === 'festival' && !row.endsAt;
        if (validationError || (hasEnded(row, now) && !mayBeInProgress)) continue;
        pendingRows.push(row);
        summary.listingCount++;
      }
      if (pendingRows.length >= BATCH_SIZE) await savePendingRows();
      onProgress?.({ ...summary });
    }
  } finally {
    // What a site returned before it failed is still valid.
    await savePendingRows();
  }
}

/** An empty result is a failure unless the site has no upcoming listing stored and reported no error. */
async function assertSiteNotEmpty({ database }: AppContext, summary: SiteRunSummary): Promise<void> {
  if (summary.listingCount > 0) return;
  const [latestListing] = await database
    .select({ startsAt: listings.startsAt })
    .from(listings)
    .where(eq(listings.siteId, summary.siteId))
    .orderBy(desc(listings.startsAt))
    .limit(1);
  if (summary.errors.length > 0 || (latestListing && latestListing.startsAt > summary.startedAt)) {
    throw new Error(`${summary.siteId} returned no listings`);
  }
}
