import { describe, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer.ts';
import { createMeetupFixture } from './support.ts';

const server = await startTestServer();

describe('PATCH /events/:id', () => {
  it('changes only the given fields', async () => {
    const { host, path } = await createMeetupFixture(server, {
      description: { tr: 'Parkta 5 km.' },
      address: 'Harbiye',
      imageUrls: ['https://posters.example/park.jpg'],
    });
    const { body: before } = await host.api.get(path);
    const { body: after } = await host.api.patch(path).send({ title: 'Sahil yürüyüşü' }).expect(200);
    expect(after).toEqual({ ...before, title: 'Sahil yürüyüşü' });
  });

  it('clears optional fields with null', async () => {
    const { host, path } = await createMeetupFixture(server, {
      description: { tr: 'Parkta 5 km.' },
      endsAt: new Date('2027-01-15T20:00:00Z'),
      imageUrls: ['https://posters.example/park.jpg'],
    });
    const { body } = await host.api.patch(path).send({ description: null, endsAt: null, imageId: null });
    expect(body).toMatchObject({ description: null, endsAt: null, imageUrl: null });
  });

  it('replaces the title for readers of every language', async () => {
    const { host, guest, path } = await createMeetupFixture(server);
    await host.api.patch(path).set('Accept-Language', 'en').send({ title: 'Coast walk' }).expect(200);
    expect((await guest.api.get(path).set('Accept-Language', 'tr')).body.title).toBe('Coast walk');
  });

  it('derives the city again and drops the old address after a move', async () => {
    const { host, path } = await createMeetupFixture(server, { address: 'Harbiye' });
    const { body } = await host.api
      .patch(path)
      .send({ venueName: 'Kuğulu Park', lat: 39.9017, lng: 32.8603 });
    expect(body).toMatchObject({ city: 'Ankara', address: null });
  });

  it('refuses lat without lng', async () => {
    const { host, path } = await createMeetupFixture(server);
    await host.api.patch(path).send({ lat: 41.1 }).expect(400);
  });

  it('checks a new start against the saved end', async () => {
    const { host, path } = await createMeetupFixture(server, { endsAt: new Date('2027-01-15T20:00:00Z') });
    const { body } = await host.api.patch(path).send({ startsAt: '2027-01-15T21:00:00Z' }).expect(400);
    expect(body.errors).toMatchObject([{ path: 'endsAt' }]);
  });

  it('accepts the unchanged start of a meetup in progress', async () => {
    const startsAt = new Date('2027-01-10T08:00:00Z');
    const { host, path } = await createMeetupFixture(server, { startsAt });
    await host.api.patch(path).send({ startsAt, capacity: 20 }).expect(200);
  });

  it('accepts a capacity equal to the attendee count', async () => {
    const { host, path } = await createMeetupFixture(server);
    expect((await host.api.patch(path).send({ capacity: 2 })).body.capacity).toBe(2);
  });

  it('refuses a cancelled meetup', async () => {
    const { host, path } = await createMeetupFixture(server, { status: 'cancelled' });
    expect((await host.api.patch(path).send({ capacity: 20 })).body.code).toBe('event_cancelled');
  });

  it('refuses a caller who is not the host', async () => {
    const { guest, path } = await createMeetupFixture(server);
    await guest.api.patch(path).send({ capacity: 20 }).expect(403);
  });
});

describe('POST /events/:id/cancel', () => {
  it('is idempotent', async () => {
    const { host, path } = await createMeetupFixture(server);
    await host.api.post(`${path}/cancel`).expect(200);
    expect((await host.api.post(`${path}/cancel`).expect(200)).body.status).toBe('cancelled');
  });

  it('removes the meetup from the feed', async () => {
    const { host, path } = await createMeetupFixture(server);
    await host.api.post(`${path}/cancel`).expect(200);
    expect((await server.visitor.get('/events')).body.items).toEqual([]);
  });

  it('refuses an ended meetup', async () => {
    const { host, path } = await createMeetupFixture(server, { startsAt: new Date('2027-01-03T07:00:00Z') });
    expect((await host.api.post(`${path}/cancel`)).body.code).toBe('event_ended');
  });

  it('refuses a caller who is not the host', async () => {
    const { guest, path } = await createMeetupFixture(server);
    await guest.api.post(`${path}/cancel`).expect(403);
  });
});
