import type { EventCard } from '../api/generated';

const DAY_MS = 24 * 60 * 60 * 1000;

type Schedule = Pick<EventCard, 'startsAt' | 'endsAt'>;

/** A show that merely ends after midnight does not count. */
export function isMultiDayEvent<Event extends Schedule>(event: Event): event is Event & { endsAt: string } {
  return event.endsAt !== null && Date.parse(event.endsAt) - Date.parse(event.startsAt) >= DAY_MS;
}
