export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Türkiye has kept UTC+3 all year since September 2016. */
const ISTANBUL_OFFSET = '+03:00';

/** Reads `YYYY-MM-DDTHH:mm[:ss]` as Istanbul wall-clock time, in any server time zone. */
export function parseIstanbulTime(localDateTime: string): Date {
  return new Date(localDateTime + ISTANBUL_OFFSET);
}

export function getStartOfIstanbulDay(date: string): Date {
  return parseIstanbulTime(`${date}T00:00:00`);
}

/** The Istanbul calendar date of `instant`, as `YYYY-MM-DD`. */
export function formatIstanbulDate(instant: Date): string {
  return addMilliseconds(instant, 3 * HOUR_MS)
    .toISOString()
    .slice(0, 10);
}

export function addMilliseconds(instant: Date, milliseconds: number): Date {
  return new Date(instant.getTime() + milliseconds);
}
