// The app's form imports this file, so it must have no imports.

export const MEETUP_LIMITS = {
  title: { min: 3, max: 80 },
  description: { min: 0, max: 2000 },
  venueName: { min: 1, max: 150 },
  address: { min: 0, max: 300 },
  capacity: { min: 2, max: 500 },
  maxDaysAhead: 365,
  maxDurationDays: 30,
} as const;

const DAY_MS = 86_400_000;

export interface Schedule {
  startsAt: Date;
  endsAt: Date | null;
}

export type ScheduleViolation =
  | { field: 'startsAt'; rule: 'startInPast' | 'startTooLate' }
  | { field: 'endsAt'; rule: 'endBeforeStart' | 'durationTooLong' };

/** A start equal to `savedStartsAt` is accepted, so that a meetup in progress can still be edited. */
export function findScheduleViolation(
  { startsAt, endsAt }: Schedule,
  now: Date,
  savedStartsAt?: Date,
): ScheduleViolation | undefined {
  if (startsAt.getTime() !== savedStartsAt?.getTime()) {
    const leadTimeMs = startsAt.getTime() - now.getTime();
    if (leadTimeMs <= 0) return { field: 'startsAt', rule: 'startInPast' };
    if (leadTimeMs > MEETUP_LIMITS.maxDaysAhead * DAY_MS) return { field: 'startsAt', rule: 'startTooLate' };
  }
  if (!endsAt) return undefined;
  const durationMs = endsAt.getTime() - startsAt.getTime();
  if (durationMs <= 0) return { field: 'endsAt', rule: 'endBeforeStart' };
  if (durationMs > MEETUP_LIMITS.maxDurationDays * DAY_MS)
    return { field: 'endsAt', rule: 'durationTooLong' };
  return undefined;
}
