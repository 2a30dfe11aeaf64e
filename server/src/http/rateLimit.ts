import type { Request } from 'express';
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';
import type { AppContext } from '../context.ts';
import type { Viewer } from '../modules/accounts/sessions.ts';
import { getClientAddress } from './clientAddress.ts';
import { ProblemError } from './problem.ts';
import type { Route } from './route.ts';

export const WINDOW_SECONDS = 60;
/** Many phones share one carrier address, so an address gets this multiple of an account's limits. */
export const ADDRESS_LIMIT_FACTOR = 10;

export interface RateLimiter {
  limitRequest(route: Route, request: Request, viewer: Viewer | null): Promise<void>;
  /** Counts a request that failed authorisation, without a database query. */
  limitRefusal(request: Request): Promise<void>;
}

/** Limits per account, or per address for visitors. Reads count per process, writes across processes. */
export function createRateLimiter(context: AppContext): RateLimiter {
  const accountLimiters = createLimiters(context, 1);
  const addressLimiters = createLimiters(context, ADDRESS_LIMIT_FACTOR);
  const getAddress = (request: Request): string =>
    getClientAddress(request, context.config.TRUSTED_PROXY_COUNT);
  return {
    limitRequest({ method, access }, request, viewer) {
      const kind = method === 'get' ? 'read' : 'write';
      if (viewer) return consumePoint(accountLimiters[kind], viewer.id);
      // `anonymous` routes count apart, so that members' image requests do not use up the visitors' limit.
      return consumePoint(addressLimiters[kind], `${access}:${getAddress(request)}`);
    },
    limitRefusal: (request) => consumePoint(addressLimiters.read, `refused:${getAddress(request)}`),
  };
}

function createLimiters(
  { config, database }: AppContext,
  factor: number,
): Record<'read' | 'write', RateLimiterAbstract> {
  const writeLimit = config.WRITES_PER_MINUTE * factor;
  return {
    read: new RateLimiterMemory({ points: config.READS_PER_MINUTE * factor, duration: WINDOW_SECONDS }),
    write: new RateLimiterPostgres({
      storeClient: database.$client,
      tableName: 'rate_limits',
      tableCreated: true,
      keyPrefix: 'write',
      points: writeLimit,
      duration: WINDOW_SECONDS,
      inMemoryBlockOnConsumed: writeLimit + 1,
    }),
  };
}

export async function consumePoint(limiter: RateLimiterAbstract, key: string): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    throw new ProblemError('rate_limited', `limit of ${limiter.points} per ${limiter.duration} s exceeded`, {
      retryAfterSeconds: Math.max(1, Math.ceil(rejection.msBeforeNext / 1000)),
    });
  }
}
