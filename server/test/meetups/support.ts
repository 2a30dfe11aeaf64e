import { and, eq } from 'drizzle-orm';
import { attendances } from '../../src/db/schema/attendances.ts';
import { events } from '../../src/db/schema/events.ts';
import { createMeetup, createMember } from '../support/factories.ts';
import type { TestServer } from '../support/testServer.ts';

export const VALID_MEETUP = {
  title: 'Maçka’da pazar yürüyüşü',
  category: 'walk',
  description: 'Parkta 5 km.',
  venueName: 'Maçka Parkı',
  lat: 41.0451,
  lng: 28.9936,
  startsAt: '2027-01-17T07:00:00.000Z',
  endsAt: '2027-01-17T09:00:00.000Z',
  capacity: 12,
};

/** A meetup attended by `host` and `guest`, and an `outsider` who has not joined. */
export async function createMeetupFixture(
  server: TestServer,
  values: Partial<typeof events.$inferInsert> = {},
) {
  const host = await createMember(server, { displayName: 'Deniz' });
  const guest = await createMember(server, { displayName: 'Ece' });
  const outsider = await createMember(server, { displayName: 'Selin' });
  const meetup = await createMeetup(server, host, [guest], values);
  return { host, guest, outsider, meetup, path: `/events/${meetup.id}` };
}

export async function readCounts(server: TestServer, eventId: string) {
  const [event] = await server.database.select().from(events).where(eq(events.id, eventId));
  const goingCount = await server.database.$count(
    attendances,
    and(eq(attendances.eventId, eventId), eq(attendances.state, 'going')),
  );
  return { attendeeCount: event!.attendeeCount, goingCount };
}
