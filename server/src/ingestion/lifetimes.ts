import { addMilliseconds, HOUR_MS } from '../time/istanbulTime.ts';

const OFFER_LIFETIME_MS = 48 * HOUR_MS;
const DEFAULT_DURATION_MS = 4 * HOUR_MS;

/** An offer fetched at or before this instant is dropped. */
export function getExpiryCutoff(now: Date): Date {
  return addMilliseconds(now, -OFFER_LIFETIME_MS);
}

export function isExpired({ fetchedAt }: { fetchedAt: Date }, now: Date): boolean {
  return fetchedAt <= getExpiryCutoff(now);
}

/** The rule of `events.effectiveEndsAt`, for a performance that is not stored as an event. */
export function hasEnded({ startsAt, endsAt }: { startsAt: Date; endsAt: Date | null }, now: Date): boolean {
  return (endsAt ?? addMilliseconds(startsAt, DEFAULT_DURATION_MS)) <= now;
}
