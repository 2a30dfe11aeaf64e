import type { AppContext } from '../context.ts';
import { createDatabase, type Database } from '../db/client.ts';
import { MINUTE_MS } from '../time/istanbulTime.ts';

export const WORKER_CONCURRENCY = 4;
/** One connection per job in progress, one for LISTEN, and one that keeps the scheduler from waiting for them. */
const SHORT_POOL_SIZE = WORKER_CONCURRENCY + 2;

export interface QueryTimeouts {
  shortMs: number;
  longMs: number;
}

/** Each limits one query, including its wait for a lock, so a job as a whole may take any time. */
const QUERY_TIMEOUTS: QueryTimeouts = { shortMs: 30_000, longMs: 15 * MINUTE_MS };

export interface JobDatabases {
  /** For the queue's own queries and for jobs without `isLongRunning`. */
  short: Database;
  long: Database;
}

/** Jobs have their own pools, so that they take no connection from requests. */
export function createJobDatabases(
  { config, logger }: AppContext,
  { shortMs, longMs }: QueryTimeouts = QUERY_TIMEOUTS,
): JobDatabases {
  return {
    // graphile-worker returns a connection to the pool after a timeout. In pipeline mode pg closes it first.
    short: createDatabase(config, logger, shortMs, { max: SHORT_POOL_SIZE, pipeline: true }),
    long: createDatabase(config, logger, longMs),
  };
}
