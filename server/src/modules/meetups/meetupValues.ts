import type { Config } from '../../config.ts';
import type { Executor } from '../../db/client.ts';
import { ProblemError } from '../../http/problem.ts';
import { normalizeText } from '../../text/normalizeText.ts';
import { selectText } from '../../text/selectText.ts';
import type { Language, LocalizedText } from '../../vocabulary.ts';
import { resolveImageUrl } from '../images/service.ts';
import { resolveLocation } from '../places/locations.ts';
import { selectAccessibleEvent, type EventRow } from './meetupRepository.ts';
import {
  findScheduleViolation,
  MEETUP_LIMITS,
  type Schedule,
  type ScheduleViolation,
} from './meetupRules.ts';
import type { NewMeetup } from './schemas.ts';

const SCHEDULE_MESSAGES: Record<ScheduleViolation['rule'], string> = {
  startInPast: 'must be in the future',
  startTooLate: `must be within ${MEETUP_LIMITS.maxDaysAhead} days`,
  endBeforeStart: 'must be after startsAt',
  durationTooLong: `must be within ${MEETUP_LIMITS.maxDurationDays} days of startsAt`,
};

function createFieldError(path: string, message: string): ProblemError {
  return new ProblemError('invalid_input', `${path}: ${message}`, { errors: [{ path, message }] });
}

export function assertValidSchedule(schedule: Schedule, now: Date, savedStartsAt?: Date): void {
  const violation = findScheduleViolation(schedule, now, savedStartsAt);
  if (violation) throw createFieldError(violation.field, SCHEDULE_MESSAGES[violation.rule]);
}

export function buildSearchText(title: string, venueName: string): string {
  return normalizeText(`${title} ${venueName}`);
}

/** Unchanged text keeps the language that it was written in. */
export function replaceText(
  saved: LocalizedText,
  text: string | null | undefined,
  language: Language,
): LocalizedText {
  if (text === undefined || text === selectText(saved, language)?.text) return saved;
  return text ? { [language]: text } : {};
}

export function buildLocationValues(
  lat: number,
  lng: number,
): Pick<EventRow, 'lat' | 'lng' | 'cityId' | 'district'> {
  const location = resolveLocation({ lat, lng });
  if (!location) throw createFieldError('lat', 'lat and lng must be in Türkiye');
  return { lat, lng, cityId: location.cityId, district: location.district };
}

export async function getListedEvent(executor: Executor, listedEventId: string): Promise<EventRow> {
  const event = await selectAccessibleEvent(executor, listedEventId, null);
  if (event?.source !== 'listed') throw createFieldError('listedEventId', 'must be the id of a listed event');
  return event;
}

/** Returns undefined when the input names no image and does not clear it. */
export async function resolveImageUrls(
  executor: Executor,
  config: Config,
  { imageId, imageEventId }: Pick<NewMeetup, 'imageId' | 'imageEventId'>,
  hostId: string,
): Promise<string[] | undefined> {
  if (imageId === null) return [];
  if (imageId) return [await resolveImageUrl(executor, config, imageId, hostId)];
  if (!imageEventId) return undefined;

  const event = await selectAccessibleEvent(executor, imageEventId, hostId);
  if (event?.source !== 'listed' && event?.hostId !== hostId) {
    throw createFieldError('imageEventId', "must be the id of a listed event or of the caller's meetup");
  }
  return event.imageUrls.slice(0, 1);
}
