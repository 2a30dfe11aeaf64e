import type { EventDetail, MeetupCategory } from '../api/generated';
import { DAY_MS } from '../constants/durations';
import { i18n } from '../i18n/i18n';
import type { MeetupSubmission } from '../services/meetups';
import { getInstantFromWallClock, getIstanbulWallClock } from '../utils/istanbulTime';
import {
  findScheduleViolation,
  MEETUP_LIMITS,
  parseCapacity,
  type MeetupFormValues,
  type ValidMeetupValues,
} from './meetup';

const DEFAULT_CAPACITY = 8;
const DEFAULT_HOURS = { start: 10, end: 12 };
const WEEK_MS = 7 * DAY_MS;

/** What the form starts from. */
export type MeetupSource =
  { mode: 'new' } | { mode: 'edit' | 'duplicate' | 'goTogether'; event: EventDetail };

type Schedule = Pick<MeetupFormValues, 'startsAt' | 'endsAt'>;

function truncateText(text: string, maxLength: number): string {
  const characters = [...text];
  return characters.length <= maxLength ? text : `${characters.slice(0, maxLength - 1).join('')}…`;
}

function getDefaultSchedule(now: Date): Schedule {
  const tomorrow = getIstanbulWallClock(now).add(1, 'day').startOf('day');
  return {
    startsAt: getInstantFromWallClock(tomorrow.hour(DEFAULT_HOURS.start)),
    endsAt: getInstantFromWallClock(tomorrow.hour(DEFAULT_HOURS.end)),
  };
}

export function shiftSchedule({ startsAt, endsAt }: Schedule, offsetMs: number): Schedule {
  return {
    startsAt: new Date(startsAt.getTime() + offsetMs),
    endsAt: endsAt && new Date(endsAt.getTime() + offsetMs),
  };
}

/** A duplicate of an upcoming "Go together" meetup is a second group for the same listed event. */
function findListedEventId(source: MeetupSource, now: Date): string | undefined {
  if (source.mode === 'goTogether') return source.event.id;
  if (source.mode !== 'duplicate' || new Date(source.event.startsAt) <= now) return undefined;
  return source.event.listedEventId ?? undefined;
}

export function createInitialValues(source: MeetupSource, now: Date): MeetupFormValues {
  const emptyValues: MeetupFormValues = {
    ...getDefaultSchedule(now),
    photo: null,
    title: '',
    category: 'walk',
    location: null,
    venueName: '',
    capacity: String(DEFAULT_CAPACITY),
    description: '',
  };
  if (source.mode === 'new') return emptyValues;

  const { event } = source;
  const schedule = {
    startsAt: new Date(event.startsAt),
    endsAt: event.endsAt ? new Date(event.endsAt) : null,
  };
  const copiedValues = {
    photo: event.imageUrl ? { url: event.imageUrl } : null,
    location: { lat: event.lat, lng: event.lng, address: event.address },
    venueName: truncateText(event.venueName, MEETUP_LIMITS.venueName.max),
  };

  if (source.mode === 'goTogether') {
    // A festival that is already running has no usable start.
    const invalidField = findScheduleViolation(schedule, now)?.field;
    return {
      ...emptyValues,
      ...copiedValues,
      ...(invalidField !== 'startsAt' && { ...schedule, endsAt: invalidField ? null : schedule.endsAt }),
      title: truncateText(
        i18n.t('meetups.goTogether.defaultTitle', { title: event.title }),
        MEETUP_LIMITS.title.max,
      ),
      category: 'other',
    };
  }

  const keepsSchedule = source.mode === 'edit' || findListedEventId(source, now) !== undefined;
  // Any other duplicate takes the next future date with the same weekday and time.
  const elapsedWeekCount = Math.max(0, Math.floor((now.getTime() - schedule.startsAt.getTime()) / WEEK_MS));
  return {
    ...copiedValues,
    ...(keepsSchedule ? schedule : shiftSchedule(schedule, (elapsedWeekCount + 1) * WEEK_MS)),
    title: event.title,
    category: event.category as MeetupCategory,
    capacity: String(event.capacity),
    description: event.description ?? '',
  };
}

/** `newEventId` stays the same across retries, so that they create one meetup. */
export function createSubmission(
  { photo, location, startsAt, endsAt, capacity, ...textValues }: ValidMeetupValues,
  source: MeetupSource,
  newEventId: string,
  now: Date,
): MeetupSubmission {
  const body = {
    ...textValues,
    ...location,
    address: location.address && truncateText(location.address, MEETUP_LIMITS.address.max),
    startsAt: startsAt.toISOString(),
    endsAt: endsAt?.toISOString() ?? null,
    capacity: parseCapacity(capacity),
    // Undefined keeps the source event's image.
    imageId: photo ? photo.id : null,
  };
  if (source.mode === 'new') return { kind: 'create', body: { ...body, id: newEventId } };
  if (source.mode === 'edit') return { kind: 'edit', eventId: source.event.id, body };

  const listedEventId = findListedEventId(source, now);
  return { kind: 'create', body: { ...body, id: newEventId, imageEventId: source.event.id, listedEventId } };
}
