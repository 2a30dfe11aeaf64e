import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createListedEvent, createMember, type TestMember } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';
import { createMeetupFixture, VALID_MEETUP } from './support.ts';

const server = await startTestServer();
const POSTER_URL = 'https://posters.example/gece-vapuru.jpg';

async function postMeetup(values: object, host?: TestMember) {
  const { api } = host ?? (await createMember(server));
  return api.post('/events').send({ ...VALID_MEETUP, ...values });
}

async function uploadPhoto({ api }: TestMember): Promise<{ id: string; url: string }> {
  const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
  return (await api.post('/images').type('image/jpeg').send(photo)).body;
}

describe('POST /events', () => {
  it('creates a free meetup with the host as its first attendee', async () => {
    const host = await createMember(server);
    const { status, body } = await postMeetup({}, host);
    expect(status).toBe(201);
    expect(body).toMatchObject({
      ...VALID_MEETUP,
      source: 'user',
      minPriceKurus: 0,
      attendeeCount: 1,
      attendanceState: 'going',
      host: { id: host.id },
    });
  });

  it('derives the city from the coordinates', async () => {
    expect((await postMeetup({ lat: 39.9017, lng: 32.8603 })).body.city).toBe('Ankara');
  });

  it('makes the meetup searchable in the feed', async () => {
    const { body } = await postMeetup({});
    expect((await server.visitor.get('/events').query({ q: 'MACKA' })).body.items).toMatchObject([
      { id: body.id },
    ]);
  });

  it.each([1, 501, 2.5])('answers capacity %d with the range', async (capacity) => {
    expect((await postMeetup({ capacity })).body.errors).toEqual([
      { path: 'capacity', message: 'Capacity must be 2–500' },
    ]);
  });

  it.each([
    ['title', { title: ' ab ' }],
    ['title', { title: 'a'.repeat(81) }],
    ['category', { category: 'concert' }],
    ['description', { description: 'a'.repeat(2001) }],
    ['venueName', { venueName: ' ' }],
    ['lat', { lat: undefined }],
    ['lat', { lat: 48.8566, lng: 2.3522 }],
    ['startsAt', { startsAt: '2027-01-10T09:00:00Z' }],
    ['startsAt', { startsAt: '2028-01-10T09:00:01Z', endsAt: null }],
    ['startsAt', { startsAt: '2027-01-17T10:00:00' }],
    ['endsAt', { endsAt: VALID_MEETUP.startsAt }],
    ['endsAt', { endsAt: '2027-02-16T07:00:01Z' }],
  ])('refuses an invalid %s (case %#)', async (path, values) => {
    expect((await postMeetup(values)).body).toMatchObject({ status: 400, errors: [{ path }] });
  });

  it.each([
    { title: '🎉'.repeat(80) },
    { capacity: 2 },
    { capacity: 500 },
    { startsAt: '2028-01-10T09:00:00Z', endsAt: undefined },
    { startsAt: '2027-01-17T10:00:00+03:00', description: undefined },
  ])('accepts boundary values (case %#)', async (values) => {
    expect((await postMeetup(values)).status).toBe(201);
  });

  it('applies a corrected retry to the meetup with the same id', async () => {
    const [host, id] = [await createMember(server), randomUUID()];
    await postMeetup({ id }, host);
    await postMeetup({ id, title: 'Sahil yürüyüşü', endsAt: undefined }, host);
    expect((await server.visitor.get('/events')).body.items).toMatchObject([
      { id, title: 'Sahil yürüyüşü', endsAt: null },
    ]);
  });

  it("refuses the id of another host's meetup", async () => {
    const { meetup } = await createMeetupFixture(server);
    expect((await postMeetup({ id: meetup.id })).status).toBe(403);
  });
});

describe('POST /events with an image', () => {
  it("uses the host's upload", async () => {
    const host = await createMember(server);
    const photo = await uploadPhoto(host);
    expect((await postMeetup({ imageId: photo.id }, host)).body.imageUrl).toBe(photo.url);
  });

  it("refuses another user's upload", async () => {
    const photo = await uploadPhoto(await createMember(server));
    expect((await postMeetup({ imageId: photo.id })).status).toBe(400);
  });

  it("copies the image of the host's own meetup", async () => {
    const { host, meetup } = await createMeetupFixture(server, { imageUrls: [POSTER_URL] });
    expect((await postMeetup({ imageEventId: meetup.id }, host)).body.imageUrl).toBe(POSTER_URL);
  });

  it("refuses the image of another host's meetup", async () => {
    const { meetup } = await createMeetupFixture(server, { imageUrls: [POSTER_URL] });
    expect((await postMeetup({ imageEventId: meetup.id })).body.errors).toMatchObject([
      { path: 'imageEventId' },
    ]);
  });
});

describe('POST /events with listedEventId', () => {
  it("links the meetup and uses the listed event's image", async () => {
    const { id: listedEventId } = await createListedEvent(server, { imageUrls: [POSTER_URL] });
    expect((await postMeetup({ listedEventId })).body).toMatchObject({ listedEventId, imageUrl: POSTER_URL });
  });

  it("keeps the venue's location marked as approximate", async () => {
    const { id: listedEventId, lat, lng } = await createListedEvent(server, { isLocationApproximate: true });
    expect((await postMeetup({ listedEventId, lat, lng })).body.isLocationApproximate).toBe(true);
  });

  it('refuses a link to another meetup', async () => {
    const { meetup } = await createMeetupFixture(server);
    expect((await postMeetup({ listedEventId: meetup.id })).body.errors).toMatchObject([
      { path: 'listedEventId' },
    ]);
  });

  it('refuses a link to an ended event', async () => {
    const { id } = await createListedEvent(server, { startsAt: new Date('2027-01-03T18:00:00Z') });
    expect((await postMeetup({ listedEventId: id })).body.code).toBe('event_ended');
  });
});
