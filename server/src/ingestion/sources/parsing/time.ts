import { z } from 'zod';
import { normalizeText } from '../../../text/normalizeText.ts';
import { DAY_MS, parseIstanbulTime } from '../../../time/istanbulTime.ts';
import { numberSchema } from './schemas.ts';

const OFFSET_PATTERN = /(Z|[+-]\d\d:\d\d)$/;
const MONTH_NAMES = 'ocak subat mart nisan mayis haziran temmuz agustos eylul ekim kasim aralik'.split(' ');
const WEEKDAY_NAMES = 'pazar pazartesi sali carsamba persembe cuma cumartesi'.split(' ');

const plausibleDateSchema = z.date().min(new Date('2000-01-01T00:00Z')).max(new Date('2100-01-01T00:00Z'));
/** Accepts a space for `T`, omitted seconds and an offset without a colon. */
const isoTextSchema = z
  .string()
  .trim()
  .transform((text) =>
    text
      .replace(/[T ](\d\d:\d\d)(:\d\d)?/, (_match, time: string, seconds = ':00') => `T${time}${seconds}`)
      .replace(/([+-]\d\d)(\d\d)$/, '$1:$2'),
  )
  .pipe(z.iso.datetime({ local: true, offset: true }));

/** An ISO 8601 time. Without an offset it is Istanbul time, never the server's. */
export const isoTimeSchema = isoTextSchema
  .transform((text) => (OFFSET_PATTERN.test(text) ? new Date(text) : parseIstanbulTime(text)))
  .pipe(plausibleDateSchema);

/** An ISO 8601 time whose digits are Istanbul time even when it ends in `Z`. */
export const istanbulTimeSchema = isoTextSchema
  .transform((text) => text.replace(/Z$/, ''))
  .pipe(isoTimeSchema);

export const epochMillisecondsSchema = numberSchema
  .transform((milliseconds) => new Date(milliseconds))
  .pipe(plausibleDateSchema);

export const epochSecondsSchema = numberSchema
  .transform((seconds) => new Date(seconds * 1000))
  .pipe(plausibleDateSchema);

/**
 * Converts `19 Kasım Perşembe` and `20:00` to a local ISO 8601 time. A missing year is the one near
 * `now` that has this weekday on this date or, without a weekday, the next occurrence.
 */
export function convertTurkishDateToIso(dateText: string, timeText: string, now: Date): string | undefined {
  const [day = '', monthName = '', ...suffixes] = normalizeText(dateText).split(' ');
  const month = String(MONTH_NAMES.indexOf(monthName) + 1).padStart(2, '0');
  const statedYear = suffixes.find((suffix) => /^\d{4}$/.test(suffix));
  const weekday = WEEKDAY_NAMES.findIndex((name) => suffixes.includes(name));
  const formatDate = (year: number | string): string => `${year}-${month}-${day.padStart(2, '0')}`;

  const date = statedYear
    ? formatDate(statedYear)
    : [-1, 0, 1, 2]
        .map((yearOffset) => formatDate(now.getUTCFullYear() + yearOffset))
        .find((candidate) =>
          weekday >= 0
            ? new Date(`${candidate}T00:00Z`).getUTCDay() === weekday
            : Date.parse(`${candidate}T00:00Z`) > now.getTime() - 30 * DAY_MS,
        );
  return date && `${date}T${timeText.trim()}`;
}
