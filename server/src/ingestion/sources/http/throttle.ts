import { setTimeout as sleep } from 'node:timers/promises';
import { RequestFailedError, TransientRequestError } from './errors.ts';

const MAX_ATTEMPT_COUNT = 3;
const MAX_DELAY_MS = 120_000;
const MAX_CONSECUTIVE_FAILURE_COUNT = 15;

interface Throttle {
  /** Runs `send` after the site's delay and retries transient failures. Calls must not overlap. */
  scheduleRequest<Result>(send: () => Promise<Result>): Promise<Result>;
  raiseDelay(delayMs: number): void;
}

/**
 * Includes a circuit breaker: once the site keeps failing, or asks for a delay above `MAX_DELAY_MS`,
 * the run's remaining requests fail without being sent.
 */
export function createThrottle(initialDelayMs: number, signal: AbortSignal): Throttle {
  let minimumDelayMs = initialDelayMs;
  let backoffMs = 0;
  let lastResponseTime = -Infinity;
  let consecutiveFailureCount = 0;

  async function waitForDelay(): Promise<void> {
    signal.throwIfAborted();
    const delayMs = Math.max(minimumDelayMs, backoffMs);
    if (delayMs > MAX_DELAY_MS) {
      throw new RequestFailedError(`request not sent: delayMs (${delayMs}) exceeds ${MAX_DELAY_MS}`);
    }
    if (consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURE_COUNT) {
      throw new RequestFailedError(`request not sent: the last ${consecutiveFailureCount} requests failed`);
    }
    const remainingMs = Math.ceil(lastResponseTime + delayMs - performance.now());
    if (remainingMs > 0) await sleep(remainingMs, undefined, { signal });
    backoffMs = 0;
  }

  return {
    async scheduleRequest(send) {
      for (let attemptNumber = 1; ; attemptNumber++) {
        await waitForDelay();
        try {
          const result = await send();
          consecutiveFailureCount = 0;
          return result;
        } catch (error) {
          if (!(error instanceof TransientRequestError)) throw error;
          backoffMs = Math.max(error.retryAfterMs, initialDelayMs * 2 ** attemptNumber);
          if (attemptNumber < MAX_ATTEMPT_COUNT) continue;
          consecutiveFailureCount++;
          throw error;
        } finally {
          lastResponseTime = performance.now();
        }
      }
    },
    raiseDelay(delayMs) {
      minimumDelayMs = Math.max(minimumDelayMs, delayMs);
    },
  };
}
