import type { EventCard } from '../api/generated';
import { DAY_MS } from '../constants/durations';

type Schedule = Pick<EventCard, 'startsAt' | 'endsAt'>;

/** A show that merely ends after midnight does not count. */
export function isMultiDayEvent<Event extends Schedule>(event: Event): event is Event & { endsAt: string } {
  return event.endsAt !== null && Date.parse(event.endsAt) - Date.parse(event.startsAt) >= DAY_MS;
}
