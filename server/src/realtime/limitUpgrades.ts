import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { VerifyClientCallbackAsync } from 'ws';
import type { Config } from '../config.ts';
import { getClientAddress } from '../http/clientAddress.ts';
import type { ProblemError } from '../http/problem.ts';
import { ADDRESS_LIMIT_FACTOR, consumePoint, WINDOW_SECONDS } from '../http/rateLimit.ts';

/** Answers 429 to an address that opens sockets faster than it may read. */
export function createUpgradeLimiter(config: Config): VerifyClientCallbackAsync {
  const limiter = new RateLimiterMemory({
    points: config.READS_PER_MINUTE * ADDRESS_LIMIT_FACTOR,
    duration: WINDOW_SECONDS,
  });
  return ({ req: request }, completeUpgrade) => {
    consumePoint(limiter, getClientAddress(request, config.TRUSTED_PROXY_COUNT)).then(
      () => completeUpgrade(true),
      ({ message, extensions }: ProblemError) =>
        completeUpgrade(false, 429, message, { 'Retry-After': extensions.retryAfterSeconds }),
    );
  };
}
