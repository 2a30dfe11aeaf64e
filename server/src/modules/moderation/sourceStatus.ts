import type { AppContext } from '../../context.ts';
import { DAY_MS } from '../../time/istanbulTime.ts';
import { SITE_IDS, SITE_NAMES } from '../../vocabulary.ts';
import { selectLatestRuns, type RunRow } from './runRepository.ts';
import type { SourceStatus } from './schemas.ts';

const RUN_COUNT = 7;
/** Ingestion runs daily, so a latest run of this age means that one was missed. */
const STALE_AGE_MS = 2 * DAY_MS;

export async function listSourceStatuses({ database, config, clock }: AppContext): Promise<SourceStatus[]> {
  const rows = await selectLatestRuns(database, RUN_COUNT);

  return SITE_IDS.map((siteId) => {
    const runs = rows.filter((row) => row.siteId === siteId);
    return {
      siteId,
      siteName: SITE_NAMES[siteId],
      state: config.DISABLED_SOURCES.includes(siteId) ? 'disabled' : getState(runs[0], clock.getNow()),
      runs: runs.map((run) => ({ ...run, startedAt: run.startedAt.toISOString() })),
    };
  });
}

function getState(latestRun: RunRow | undefined, now: Date): SourceStatus['state'] {
  if (!latestRun) return 'pending';
  return now.getTime() - latestRun.startedAt.getTime() >= STALE_AGE_MS ? 'stale' : latestRun.state;
}
