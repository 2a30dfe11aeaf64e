import { postMessage } from '../chat/support.ts';
import { VALID_MEETUP } from '../meetups/support.ts';
import {
  createArtist,
  createListedEvent,
  createMeetup,
  createMember,
  createOffer,
} from '../support/factories.ts';
import { uploadImage } from '../support/images.ts';
import type { TestServer } from '../support/testServer.ts';
import type { KnownValues } from './arbitraries.ts';

/** Rows of every kind that an id can name, for a member who hosts a meetup and a moderator who attends it. */
export async function createFixture(server: TestServer) {
  const member = await createMember(server);
  const moderator = await createMember(server, { isModerator: true });
  const guest = await createMember(server);
  const meetup = await createMeetup(server, member, [moderator, guest]);
  const concert = await createListedEvent(server);
  await createOffer(server, concert.id);
  const artist = await createArtist(server, 'Gece', [concert]);
  const message = await postMessage(guest, meetup.id, 'Geliyorum');
  const image = await uploadImage(member);
  await member.api
    .post('/reports')
    .send({ targetType: 'message', targetId: message.id, reason: 'spam' })
    .expect(201);
  const caseId = (await moderator.api.get('/moderation/cases').expect(200)).body.items[0].id;

  const eventIds = [meetup.id, meetup.id.toUpperCase(), concert.id];
  const { lat, lng, startsAt, endsAt } = VALID_MEETUP;
  const known: KnownValues = {
    uuid: [...eventIds, member.id, moderator.id, guest.id, artist.id, message.id, image.id, caseId],
    eventId: eventIds,
    userId: [guest.id, member.id, moderator.id],
    artistId: [artist.id],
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
  return { member, moderator, known, eventIds, caseId, imageId: image.id, artistId: artist.id };
}
