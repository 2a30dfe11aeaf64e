import { and, asc, eq, gt } from 'drizzle-orm';
import type { Executor } from '../../db/client.ts';
import { attendances } from '../../db/schema/attendances.ts';
import { events } from '../../db/schema/events.ts';
import { isEventDiscoverable } from '../visibility/visibility.ts';

type MeetupRow = Pick<typeof events.$inferSelect, 'id' | 'title' | 'venueName' | 'startsAt'>;

/** The visible meetups that the user attends and that have not started, soonest first. */
export function selectNextMeetups(
  executor: Executor,
  userId: string,
  now: Date,
  rowCount: number,
): Promise<MeetupRow[]> {
  return executor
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
    .limit(rowCount);
}
