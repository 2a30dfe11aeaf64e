import { describe, expect, it } from 'vitest';
import { createBlock, createListedEvent, createMember } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';
import { createMeetupFixture, readCounts } from './support.ts';

const server = await startTestServer();

describe('POST /events/:id/join', () => {
  it('adds the caller to the attendees', async () => {
    const { outsider, path } = await createMeetupFixture(server);
    const { body } = await outsider.api.post(`${path}/join`).expect(200);
    expect(body).toMatchObject({ attendanceState: 'going', attendeeCount: 3 });
  });

  it('succeeds without change for an attendee of a full meetup', async () => {
    const { guest, path } = await createMeetupFixture(server, { capacity: 2 });
    expect((await guest.api.post(`${path}/join`).expect(200)).body.attendeeCount).toBe(2);
  });

  it.each([
    [{ capacity: 2 }, 409, 'event_full'],
    [{ status: 'cancelled' as const }, 409, 'event_cancelled'],
    [{ startsAt: new Date('2027-01-10T05:00:00Z') }, 409, 'event_ended'],
    [{ isHidden: true }, 404, 'not_found'],
  ])('refuses a meetup with %o', async (values, status, code) => {
    const { outsider, path } = await createMeetupFixture(server, values);
    expect((await outsider.api.post(`${path}/join`).expect(status)).body.code).toBe(code);
  });

  it('refuses a listed event', async () => {
    const { id } = await createListedEvent(server);
    await (await createMember(server)).api.post(`/events/${id}/join`).expect(404);
  });

  it('refuses a user whom the host blocked', async () => {
    const { host, outsider, path } = await createMeetupFixture(server);
    await createBlock(server, host, outsider);
    await outsider.api.post(`${path}/join`).expect(404);
  });

  it('refuses a user who blocked the host', async () => {
    const { host, outsider, path } = await createMeetupFixture(server);
    await createBlock(server, outsider, host);
    await outsider.api.post(`${path}/join`).expect(404);
  });

  it('accepts a user who left earlier', async () => {
    const { guest, path } = await createMeetupFixture(server);
    await guest.api.post(`${path}/leave`).expect(200);
    expect((await guest.api.post(`${path}/join`).expect(200)).body.attendeeCount).toBe(2);
  });
});

describe('POST /events/:id/leave', () => {
  it('frees one seat however often it is sent', async () => {
    const { guest, path } = await createMeetupFixture(server);
    await guest.api.post(`${path}/leave`).expect(200);
    const { body } = await guest.api.post(`${path}/leave`).expect(200);
    expect(body).toMatchObject({ attendanceState: 'left', attendeeCount: 1 });
  });

  it('refuses the host', async () => {
    const { host, path } = await createMeetupFixture(server);
    expect((await host.api.post(`${path}/leave`).expect(409)).body.code).toBe('host_cannot_leave');
  });

  it('does not clear a removal', async () => {
    const { host, guest, path } = await createMeetupFixture(server);
    await host.api.delete(`${path}/attendees/${guest.id}`).expect(204);
    expect((await guest.api.post(`${path}/leave`)).body.attendanceState).toBe('removed');
  });
});

describe('DELETE /events/:id/attendees/:userId', () => {
  it('frees one seat however often it is sent', async () => {
    const { host, guest, meetup, path } = await createMeetupFixture(server);
    await host.api.delete(`${path}/attendees/${guest.id}`).expect(204);
    await host.api.delete(`${path}/attendees/${guest.id}`).expect(204);
    expect(await readCounts(server, meetup.id)).toEqual({ attendeeCount: 1, goingCount: 1 });
  });

  it.each([false, true])('prevents rejoining (attendee left first: %s)', async (hasLeft) => {
    const { host, guest, path } = await createMeetupFixture(server);
    if (hasLeft) await guest.api.post(`${path}/leave`).expect(200);
    await host.api.delete(`${path}/attendees/${guest.id}`).expect(204);
    expect((await guest.api.post(`${path}/join`).expect(403)).body.code).toBe('removed_from_event');
  });

  it.each(['lower', 'upper'])('refuses to remove the host by their %s-case id', async (letterCase) => {
    const { host, path } = await createMeetupFixture(server);
    const hostId = letterCase === 'upper' ? host.id.toUpperCase() : host.id;
    expect((await host.api.delete(`${path}/attendees/${hostId}`).expect(409)).body.code).toBe(
      'host_cannot_leave',
    );
  });

  it('answers 404 for a user who never joined', async () => {
    const { host, outsider, path } = await createMeetupFixture(server);
    await host.api.delete(`${path}/attendees/${outsider.id}`).expect(404);
  });

  it('refuses a caller who is not the host', async () => {
    const { guest, outsider, path } = await createMeetupFixture(server);
    await outsider.api.delete(`${path}/attendees/${guest.id}`).expect(403);
  });
});
