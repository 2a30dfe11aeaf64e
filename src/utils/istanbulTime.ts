import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

export type Instant = string | number | Date;

export const ISTANBUL_TIME_ZONE = 'Europe/Istanbul';
/** Türkiye has kept UTC+3 all year since September 2016. */
const ISTANBUL_OFFSET_MINUTES = 180;

/** A UTC-mode Dayjs whose fields read as Istanbul's wall clock, whatever the phone's zone. */
export function getIstanbulWallClock(instant: Instant): Dayjs {
  return dayjs.utc(instant).add(ISTANBUL_OFFSET_MINUTES, 'minute');
}

/** The inverse of `getIstanbulWallClock`. */
export function getInstantFromWallClock(wallClock: Dayjs): Date {
  return wallClock.subtract(ISTANBUL_OFFSET_MINUTES, 'minute').toDate();
}

/** `YYYY-MM-DD` in Istanbul. */
export function getIstanbulDate(instant: Instant): string {
  return getIstanbulWallClock(instant).format('YYYY-MM-DD');
}

/** Istanbul calendar days from today: 0 is today, 1 tomorrow and -1 yesterday. */
export function countDaysFromToday(instant: Instant): number {
  return getIstanbulWallClock(instant)
    .startOf('day')
    .diff(getIstanbulWallClock(Date.now()).startOf('day'), 'day');
}

export function isPhoneOnIstanbulTime(): boolean {
  return -new Date().getTimezoneOffset() === ISTANBUL_OFFSET_MINUTES;
}
