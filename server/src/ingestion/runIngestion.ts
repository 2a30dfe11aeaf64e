import { desc, eq } from 'drizzle-orm';
import type { AppContext } from '../context.ts';
import type { Database } from '../db/client.ts';
import { ingestionRuns } from '../db/schema/ingestion.ts';
import type { SiteId } from '../vocabulary.ts';
import { ingestSite, type RunOptions, type SiteRunSummary } from './ingestSite.ts';
import { withRunLock } from './locks.ts';
import { expireCatalogue } from './storage/expireCatalogue.ts';
import { updateCatalogue } from './storage/updateCatalogue.ts';

export type { SiteRunSummary };

/**
 * Fetches every site concurrently, then matches the listings and updates events and offers in one transaction.
 */
export function runIngestion(context: AppContext, options: RunOptions = {}): Promise<SiteRunSummary[]> {
  return withRunLock(context, async () => {
    await failInterruptedRuns(context.database);
    const recoveringSiteIds = await selectFailingSiteIds(context.database);
    // One `fetchedAt` for all sites, so that the badge of tied offers does not depend on response times.
    const startedAt = context.clock.getNow();
    const results = await Promise.allSettled(
      context.ticketSources.map((source) => ingestSite(context, source, startedAt, options)),
    );
    // Only a database error rejects. The lock is held until the other sites have stopped writing.
    const summaries = results.map((result) => {
      if (result.status === 'rejected') throw result.reason;
      return result.value;
    });
    options.signal?.throwIfAborted();
    await updateCatalogue(context, recoveringSiteIds);
    await expireCatalogue(context);
    return summaries;
  });
}

/** Under the run lock, a row that is still `running` belongs to a process that died. */
async function failInterruptedRuns(database: Database): Promise<void> {
  await database
    .update(ingestionRuns)
    .set({ state: 'failed', errors: ['the process ended before the run finished'] })
    .where(eq(ingestionRuns.state, 'running'));
}

async function selectFailingSiteIds(database: Database): Promise<SiteId[]> {
  const latestRuns = await database
    .selectDistinctOn([ingestionRuns.siteId], { siteId: ingestionRuns.siteId, state: ingestionRuns.state })
    .from(ingestionRuns)
    .orderBy(ingestionRuns.siteId, desc(ingestionRuns.id));
  return latestRuns.filter((run) => run.state !== 'succeeded').map((run) => run.siteId);
}
