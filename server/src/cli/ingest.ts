import { assertDatabaseReachable } from '../db/client.ts';
import { runIngestion, type SiteRunSummary } from '../ingestion/runIngestion.ts';
import { createProductionContext } from '../productionContext.ts';
import { SITE_NAMES, type SiteId } from '../vocabulary.ts';
import { runCommand } from './runCommand.ts';

const PROGRESS_INTERVAL_MS = 5000;
const PRINTED_ERROR_COUNT = 3;

const lastPrintTimes = new Map<SiteId, number>();

function printProgress({ siteId, state, listingCount }: SiteRunSummary): void {
  const isDue = Date.now() - (lastPrintTimes.get(siteId) ?? 0) >= PROGRESS_INTERVAL_MS;
  if (state === 'running' && !isDue) return;
  lastPrintTimes.set(siteId, Date.now());
  console.log(`${SITE_NAMES[siteId]}: ${state}, ${listingCount} listings`);
}

function printSummary(summary: SiteRunSummary): void {
  console.log(
    `${SITE_NAMES[summary.siteId]}: ${summary.state} in ${((summary.durationMs ?? 0) / 1000).toFixed(1)} s, ` +
      `${summary.listingCount} listings (${summary.newListingCount} new), ` +
      `${summary.malformedItemCount} malformed items, ${summary.failedRequestCount} failed requests`,
  );
  for (const error of summary.errors.slice(0, PRINTED_ERROR_COUNT)) console.log(`  ${error}`);
}

await runCommand(async () => {
  const context = createProductionContext();
  await assertDatabaseReachable(context.config.DATABASE_URL);
  console.log(`Fetching ${context.ticketSources.length} sites, after any run that is already active.`);
  const summaries = await runIngestion(context, { onProgress: printProgress });
  await context.database.$client.end();
  console.log('\nSummary');
  summaries.forEach(printSummary);
  if (summaries.length > 0 && !summaries.some((summary) => summary.state === 'succeeded'))
    throw new Error('No site succeeded.');
});
