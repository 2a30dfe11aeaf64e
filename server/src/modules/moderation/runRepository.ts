import { desc, sql } from 'drizzle-orm';
import type { Executor } from '../../db/client.ts';
import { ingestionRuns } from '../../db/schema/ingestion.ts';
import { SITE_IDS } from '../../vocabulary.ts';

export type RunRow = typeof ingestionRuns.$inferSelect;

/** The last `runCount` runs of each site, newest first. */
export function selectLatestRuns(executor: Executor, runCount: number): Promise<RunRow[]> {
  const latestRunIds = sql`select latest.id from unnest(${sql.param([...SITE_IDS])}::text[]) site,
    lateral (select id from ${ingestionRuns} where site_id = site order by id desc limit ${runCount}) latest`;
  return executor
    .select()
    .from(ingestionRuns)
    .where(sql`${ingestionRuns.id} in (${latestRunIds})`)
    .orderBy(desc(ingestionRuns.id));
}
