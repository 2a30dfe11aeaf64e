import { and, asc, eq, gt } from 'drizzle-orm';
import type { AppContext } from '../../context.ts';
import { attendances } from '../../db/schema/attendances.ts';
import { events } from '../../db/schema/events.ts';
import { addMilliseconds, HOUR_MS } from '../../time/istanbulTime.ts';
import type { Language } from '../../vocabulary.ts';
import { isEventDiscoverable } from '../visibility/visibility.ts';
import { joinParts, renderEventTitle } from './renderNotification.ts';
import type { Reminder } from './schemas.ts';
import { getWording } from './wording.ts';

/** Two reminders each; notifee schedules at most 50 on Android, and iOS keeps 64. */
const MAX_MEETUP_COUNT = 24;

const LEAD_TIMES = [
  { hours: 24, wordingKey: 'startsTomorrow' },
  { hours: 2, wordingKey: 'startsInTwoHours' },
] as const;

/** The complete set of local reminders that the user's devices should have scheduled. */
export async function listReminders(
  { database, clock }: AppContext,
  userId: string,
  language: Language,
): Promise<Reminder[]> {
  const now = clock.getNow();
  const wording = getWording(language);
  const meetups = await database
    .select({ id: events.id, title: events.title, venueName: events.venueName, startsAt: events.startsAt })
    .from(attendances)
    .innerJoin(events, eq(events.id, attendances.eventId))
    .where(
      and(
        eq(attendances.userId, userId),
        eq(attendances.state, 'going'),
        gt(events.startsAt, now),
        isEventDiscoverable(userId, now),
      ),
    )
    .orderBy(asc(events.startsAt))
    .limit(MAX_MEETUP_COUNT);

  return meetups.flatMap((meetup) =>
    LEAD_TIMES.flatMap(({ hours, wordingKey }) => {
      const firesAt = addMilliseconds(meetup.startsAt, -hours * HOUR_MS);
      if (firesAt <= now) return [];
      return {
        id: `reminder:${meetup.id}:${hours}`,
        eventId: meetup.id,
        title: renderEventTitle(meetup, wording),
        body: joinParts(
          wording.translate(wordingKey, { time: wording.formatTime(meetup.startsAt) }),
          meetup.venueName,
        ),
        firesAt: firesAt.toISOString(),
      };
    }),
  );
}
