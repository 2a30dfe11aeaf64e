import { and, not } from 'drizzle-orm';
import { z } from 'zod';
import type { Executor } from '../../db/client.ts';
import {
  createPage,
  decodeCursor,
  instantCursorSchema,
  type Page,
  type PageQuery,
} from '../../http/pagination.ts';
import { mapEventCard, type EventCard, type Reader } from '../events/eventCard.ts';
import { listDiscoverableEvents } from '../events/listDiscoverableEvents.ts';
import { listEventCards } from '../events/service.ts';
import { isEventAccessible, isEventUpcoming } from '../visibility/visibility.ts';
import { isAttendedBy, selectAttendees } from './attendanceRepository.ts';
import { getMeetup } from './meetupAccess.ts';
import { isHostedBy, isLinkedTo, selectLatestEventCards } from './meetupRepository.ts';
import type { Attendee, MyEventsQuery } from './schemas.ts';

const attendeeCursorSchema = z.tuple([z.boolean(), ...instantCursorSchema.def.items]);

export async function listAttendees(
  executor: Executor,
  { eventId, viewerId }: { eventId: string; viewerId: string },
  { cursor, limit }: PageQuery,
): Promise<Page<Attendee>> {
  await getMeetup(executor, eventId, viewerId);
  const after = decodeCursor(cursor, attendeeCursorSchema);
  return createPage(
    await selectAttendees(executor, { eventId, viewerId }, after, limit + 1),
    limit,
    (row) => [!row.isHost, row.joinedAt, row.id],
    (row) => ({ ...row, joinedAt: row.joinedAt.toISOString() }),
  );
}

export function listLinkedMeetups(
  executor: Executor,
  listedEventId: string,
  query: PageQuery,
  reader: Reader,
): Promise<Page<EventCard>> {
  return listDiscoverableEvents(executor, isLinkedTo(listedEventId), query, reader);
}

export async function listMyEvents(
  executor: Executor,
  userId: string,
  query: MyEventsQuery,
  reader: Reader,
): Promise<Page<EventCard>> {
  const isOwn = and(isAttendedBy(userId), isEventAccessible(userId));
  if (query.role !== 'past') {
    const hasRole = query.role === 'hosting' ? isHostedBy(userId) : not(isHostedBy(userId));
    return listEventCards(executor, and(isOwn, hasRole, isEventUpcoming(reader.now)), query, reader);
  }

  const condition = and(isOwn, not(isEventUpcoming(reader.now)));
  const before = decodeCursor(query.cursor, instantCursorSchema);
  return createPage(
    await selectLatestEventCards(executor, condition, before, query.limit + 1),
    query.limit,
    (row) => [row.startsAt, row.id],
    (row) => mapEventCard(row, reader),
  );
}
