import type { EventCard } from '../../api/generated';
import { getIstanbulDate } from '../../utils/istanbulTime';

export type FeedRow =
  { type: 'day'; key: string; startsAt: string | null } | { type: 'event'; key: string; event: EventCard };

/** Puts a header before each Istanbul day. Events that began before today share one header, with a null `startsAt`. */
export function createFeedRows(events: EventCard[]): FeedRow[] {
  const today = getIstanbulDate(Date.now());
  const rowsByKey = new Map<string, FeedRow>();
  for (const event of events) {
    const date = getIstanbulDate(event.startsAt);
    const header: FeedRow =
      date < today
        ? { type: 'day', key: 'ongoing', startsAt: null }
        : { type: 'day', key: date, startsAt: event.startsAt };
    // An event that moved between two page requests arrives twice; its first position stands.
    if (rowsByKey.has(event.id)) continue;
    if (!rowsByKey.has(header.key)) rowsByKey.set(header.key, header);
    rowsByKey.set(event.id, { type: 'event', key: event.id, event });
  }
  return [...rowsByKey.values()];
}
