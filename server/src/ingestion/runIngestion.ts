import { setTimeout as sleep } from 'node:timers/promises';
import { desc, eq } from 'drizzle-orm';
import type { AppContext } from '../context.ts';
import type { Database } from '../db/client.ts';
import { describeError } from '../db/errors.ts';
import { ingestionRuns } from '../db/schema/ingestion.ts';
import { MINUTE_MS } from '../time/istanbulTime.ts';
import type { SiteId } from '../vocabulary.ts';
import { ingestSite, type RunOptions, type SiteRunSummary } from './ingestSite.ts';
import { withRunLock } from './locks.ts';
import { expireCatalogue } from './storage/expireCatalogue.ts';
import { updateCatalogue } from './storage/updateCatalogue.ts';

export type { SiteRunSummary };

const DEFAULT_UPDATE_INTERVAL_MS = 30 * MINUTE_MS;

/** Fetches every site concurrently, then matches the listings and updates events and offers. */
export function runIngestion(context: AppContext, options: RunOptions = {}): Promise<SiteRunSummary[]> {
  return withRunLock(context, async () => {
    await failInterruptedRuns(context.database);
    const recoveringSiteIds = await selectFailingSiteIds(context.database);
    const startedAt = context.clock.getNow();
    const fetches = Promise.allSettled(
      context.ticketSources.map((source) => ingestSite(context, source, startedAt, options)),
    );
    // A live site takes hours, and the prices of the others must not wait for it.
    const { updateIntervalMs = DEFAULT_UPDATE_INTERVAL_MS } = options;
    while (!(await Promise.race([fetches, sleep(updateIntervalMs, null, { ref: false })]))) {
      await updateCatalogue(context, recoveringSiteIds).catch((error: unknown) =>
        context.logger.error(describeError(error), 'interim catalogue update failed'),
      );
    }
    // Only a database error rejects. The lock is held until the other sites have stopped writing.
    const summaries = (await fetches).map((result) => {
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
