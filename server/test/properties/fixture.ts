import sharp from 'sharp';
import { artists, eventArtists } from '../../src/db/schema/artists.ts';
import { postMessage } from '../chat/support.ts';
import { VALID_MEETUP } from '../meetups/support.ts';
import { createListedEvent, createMeetup, createMember, createOffer } from '../support/factories.ts';
import type { TestServer } from '../support/testServer.ts';
import type { KnownValues } from './arbitraries.ts';

export const UNLIMITED_RATES = { READS_PER_MINUTE: '1000000', WRITES_PER_MINUTE: '1000000' };

export const JPEG = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
  .jpeg()
  .toBuffer();

/** A small file whose header declares 65,000 × 65,000 pixels. */
export function createOversizedJpeg() {
  const image = Buffer.from(JPEG);
  const heightOffset = image.indexOf(Buffer.from([0xff, 0xc0])) + 5;
  image.writeUInt16BE(65_000, heightOffset);
  image.writeUInt16BE(65_000, heightOffset + 2);
  return image;
}

/** Rows of every kind that an id can name, for a member who hosts a meetup and a moderator who attends it. */
export async function createFixture(server: TestServer) {
  const member = await createMember(server);
  const moderator = await createMember(server, { isModerator: true });
  const guest = await createMember(server);
  const meetup = await createMeetup(server, member, [moderator, guest]);
  const concert = await createListedEvent(server);
  await createOffer(server, concert.id);
  const [artist] = await server.database
    .insert(artists)
    .values({ name: 'Gece', searchText: 'gece' })
    .returning();
  await server.database.insert(eventArtists).values({ eventId: concert.id, artistId: artist!.id });
  const message = await postMessage(guest, meetup.id, 'Geliyorum');
  const image = (await member.api.post('/images').type('image/jpeg').send(JPEG).expect(201)).body;
  await member.api
    .post('/reports')
    .send({ targetType: 'message', targetId: message.id, reason: 'spam' })
    .expect(201);
  const caseId = (await moderator.api.get('/moderation/cases').expect(200)).body.items[0].id;

  const eventIds = [meetup.id, meetup.id.toUpperCase(), concert.id];
  const { lat, lng, startsAt, endsAt } = VALID_MEETUP;
  const known: KnownValues = {
    uuid: [...eventIds, member.id, moderator.id, guest.id, artist!.id, message.id, image.id, caseId],
    eventId: eventIds,
    userId: [guest.id, member.id, moderator.id],
    artistId: [artist!.id],
    imageId: [image.id],
    listedEventId: [concert.id],
    city: ['İstanbul', 'ankara'],
    homeCity: ['İstanbul'],
    lat: [lat],
    lng: [lng],
    startsAt: [startsAt],
    endsAt: [endsAt],
    west: [28.5],
    south: [40.8],
    east: [29.5],
    north: [41.3],
  };
  return { member, moderator, known, eventIds, caseId, imageId: image.id, artistId: artist!.id };
}
