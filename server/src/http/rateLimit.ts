import type { Request } from 'express';
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';
import type { AppContext } from '../context.ts';
import type { Viewer } from '../modules/accounts/sessions.ts';
import { ProblemError } from './problem.ts';

const WINDOW_SECONDS = 60;

/** Limits per account, or per address for visitors. Reads count per process, writes across processes. */
export function createRateLimiter({
  config,
  database,
}: AppContext): (request: Request, viewer: Viewer | null) => Promise<void> {
  const readLimiter = new RateLimiterMemory({ points: config.READS_PER_MINUTE, duration: WINDOW_SECONDS });
  const writeLimiter = new RateLimiterPostgres({
    storeClient: database.$client,
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix: 'write',
    points: config.WRITES_PER_MINUTE,
    duration: WINDOW_SECONDS,
    inMemoryBlockOnConsumed: config.WRITES_PER_MINUTE + 1,
  });
  return (request, viewer) =>
    consumePoint(
      request.method === 'GET' ? readLimiter : writeLimiter,
      viewer?.id ?? request.ip ?? 'unknown',
    );
}

export async function consumePoint(limiter: RateLimiterAbstract, key: string): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    throw new ProblemError('rate_limited', `limit of ${limiter.points} per ${limiter.duration} s exceeded`, {
      retryAfterSeconds: Math.ceil(rejection.msBeforeNext / 1000),
    });
  }
}
