import { getIstanbulWallClock, type Instant } from './istanbulTime';

export const DATE_PRESETS = ['tonight', 'weekend', 'week'] as const;
type DatePreset = (typeof DATE_PRESETS)[number];

/** Inclusive Istanbul dates, as `YYYY-MM-DD`. */
export interface DateRange {
  dateFrom: string;
  dateTo: string;
}

/** A preset is stored by name, so that it stays right after midnight. */
export type DateFilter = DatePreset | DateRange;

const DAYS_PER_WEEK = 7;

/** Weeks end on Sunday, and no range starts before today. */
export function resolveDateFilter(filter: DateFilter, now: Instant = Date.now()): DateRange {
  if (typeof filter === 'object') return filter;
  const today = getIstanbulWallClock(now);
  const daysToSunday = (DAYS_PER_WEEK - today.day()) % DAYS_PER_WEEK;
  const getDate = (dayOffset: number): string => today.add(dayOffset, 'day').format('YYYY-MM-DD');
  switch (filter) {
    case 'tonight':
      return { dateFrom: getDate(0), dateTo: getDate(0) };
    case 'weekend':
      return { dateFrom: getDate(Math.max(0, daysToSunday - 1)), dateTo: getDate(daysToSunday) };
    case 'week':
      return { dateFrom: getDate(0), dateTo: getDate(daysToSunday) };
  }
}

/** An instant that falls on `date` in Istanbul, for formatters and pickers. */
export function getIstanbulNoon(date: string): Date {
  return new Date(`${date}T12:00:00+03:00`);
}
