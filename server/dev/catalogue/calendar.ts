import {
  addMilliseconds,
  DAY_MS,
  formatIstanbulDate,
  HOUR_MS,
  parseIstanbulTime,
} from '../../src/time/istanbulTime.ts';

export const FRIDAY = 5;

/** `YYYY-MM-DDTHH:mm:ss` on the wall clock in Istanbul. */
export function formatIstanbulTime(instant: Date): string {
  return addMilliseconds(instant, 3 * HOUR_MS)
    .toISOString()
    .slice(0, 19);
}

/** Days from 1970-01-01 to the instant's date in Istanbul. */
export function getDayNumber(instant: Date): number {
  return Date.parse(formatIstanbulDate(instant)) / DAY_MS;
}

/** 0 is Sunday. */
export function getWeekday(dayNumber: number): number {
  return new Date(dayNumber * DAY_MS).getUTCDay();
}

/** `time` is `HH:mm` in Istanbul. */
export function getInstant(dayNumber: number, time: string): Date {
  return parseIstanbulTime(`${new Date(dayNumber * DAY_MS).toISOString().slice(0, 10)}T${time}`);
}
