import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { artists, eventArtists } from '../../src/db/schema/artists.ts';
import { attendances } from '../../src/db/schema/attendances.ts';
import { blocks } from '../../src/db/schema/blocks.ts';
import { events } from '../../src/db/schema/events.ts';
import { offers } from '../../src/db/schema/offers.ts';
import { users } from '../../src/db/schema/users.ts';
import { createSession } from '../../src/modules/accounts/sessions.ts';
import { normalizeText } from '../../src/text/normalizeText.ts';
import { TEST_NOW, type TestServer } from './testServer.ts';

type EventValues = Partial<typeof events.$inferInsert>;
export type TestMember = Awaited<ReturnType<typeof createMember>>;

/** A signed-in user; `api` sends their token with every request. */
export async function createMember(server: TestServer, values: Partial<typeof users.$inferInsert> = {}) {
  const [user] = await server.database
    .insert(users)
    .values({
      googleSub: randomUUID(),
      displayName: 'Deniz',
      termsAcceptedAt: TEST_NOW,
      createdAt: TEST_NOW,
      ...values,
    })
    .returning();
  const token = await createSession(server.context, user!.id);
  return { ...user!, token, api: supertest.agent(server.url).auth(token, { type: 'bearer' }) };
}

/** A discoverable concert in İstanbul, five days after TEST_NOW. */
export async function createListedEvent(server: TestServer, values: EventValues = {}) {
  const title = values.title ?? { tr: 'Gece Vapuru' };
  const [event] = await server.database
    .insert(events)
    .values({
      source: 'listed',
      category: 'concert',
      title,
      searchText: normalizeText(Object.values(title).join(' ')),
      startsAt: new Date('2027-01-15T18:00:00Z'),
      venueName: 'Zorlu PSM',
      cityId: 34,
      lat: 41.0667,
      lng: 29.0172,
      minPriceKurus: 40_000,
      offerCount: 1,
      createdAt: TEST_NOW,
      updatedAt: TEST_NOW,
      ...values,
    })
    .returning();
  return event!;
}

/** A meetup whose attendees are `host` and `guests`. */
export async function createMeetup(
  server: TestServer,
  host: { id: string },
  guests: { id: string }[] = [],
  values: EventValues = {},
) {
  const attendees = [host, ...guests];
  const meetup = await createListedEvent(server, {
    source: 'user',
    category: 'walk',
    title: { tr: 'Maçka’da pazar yürüyüşü' },
    venueName: 'Maçka Parkı',
    minPriceKurus: 0,
    offerCount: 0,
    hostId: host.id,
    capacity: 12,
    attendeeCount: attendees.length,
    ...values,
  });
  await server.database.insert(attendances).values(
    attendees.map(({ id }) => ({
      eventId: meetup.id,
      userId: id,
      state: 'going' as const,
      joinedAt: TEST_NOW,
    })),
  );
  return meetup;
}

export async function createOffer(
  server: TestServer,
  eventId: string,
  values: Partial<typeof offers.$inferInsert> = {},
) {
  const [offer] = await server.database
    .insert(offers)
    .values({
      eventId,
      siteId: 'biletix',
      url: 'https://www.biletix.com/etkinlik/TEST1/TURKIYE/tr',
      priceMinKurus: 40_000,
      availability: 'on_sale',
      fetchedAt: TEST_NOW,
      ...values,
    })
    .returning();
  return offer!;
}

export async function createBlock(server: TestServer, blocker: { id: string }, blocked: { id: string }) {
  await server.database
    .insert(blocks)
    .values({ blockerId: blocker.id, blockedId: blocked.id, createdAt: TEST_NOW });
}

export function createMembers(server: TestServer, memberCount: number) {
  return Promise.all(Array.from({ length: memberCount }, () => createMember(server)));
}

export async function createArtist(server: TestServer, name: string, performances: { id: string }[] = []) {
  const [artist] = await server.database
    .insert(artists)
    .values({ name, searchText: normalizeText(name) })
    .returning();
  for (const { id: eventId } of performances)
    await server.database.insert(eventArtists).values({ eventId, artistId: artist!.id });
  return artist!;
}
