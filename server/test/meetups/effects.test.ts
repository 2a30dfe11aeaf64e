import { describe, expect, it } from 'vitest';
import { notifications } from '../../src/db/schema/notifications.ts';
import { endAttendance } from '../../src/modules/meetups/attendanceService.ts';
import { fetchMessages } from '../chat/support.ts';
import type { TestMember } from '../support/factories.ts';
import { connectMember } from '../support/sockets.ts';
import { startTestServer, TEST_NOW } from '../support/testServer.ts';
import { createMeetupFixture } from './support.ts';

const server = await startTestServer();
const NEW_START = { startsAt: '2027-01-16T18:00:00Z' };
const NEW_PLACE = { venueName: 'Moda Sahili', lat: 40.9797, lng: 29.0232 };

/** The join or change that each user was notified of. */
async function listNotificationsByUser(): Promise<Record<string, string[]>> {
  const result: Record<string, string[]> = {};
  for (const { userId, type, change } of await server.database.select().from(notifications))
    (result[userId] ??= []).push(change ?? type);
  return result;
}

async function fetchSystemCodes(reader: TestMember, eventId: string) {
  return (await fetchMessages(reader, eventId)).map(({ systemCode }) => systemCode);
}

describe('joining', () => {
  it('notifies the other attendees once', async () => {
    const { host, guest, outsider, path } = await createMeetupFixture(server);
    await outsider.api.post(`${path}/join`).expect(200);
    await outsider.api.post(`${path}/join`).expect(200);
    expect(await listNotificationsByUser()).toEqual({ [host.id]: ['join'], [guest.id]: ['join'] });
  });

  it('sends the join frame to attendees', async () => {
    const { host, outsider, meetup, path } = await createMeetupFixture(server);
    const socket = await connectMember(server, host);
    await outsider.api.post(`${path}/join`).expect(200);
    expect(await socket.waitForFrame('join')).toMatchObject({ eventId: meetup.id, userId: outsider.id });
  });
});

describe('ending attendance', () => {
  it.each(['leave', 'removal'])('revokes the chat room after a %s', async (cause) => {
    const { host, guest, meetup, path } = await createMeetupFixture(server);
    const socket = await connectMember(server, guest);
    await (cause === 'leave'
      ? guest.api.post(`${path}/leave`)
      : host.api.delete(`${path}/attendees/${guest.id}`));
    expect(await socket.waitForFrame('room_revoked')).toMatchObject({ eventId: meetup.id });
  });

  it('notifies only the removed attendee, once', async () => {
    const { host, guest, path } = await createMeetupFixture(server);
    await host.api.delete(`${path}/attendees/${guest.id}`).expect(204);
    await host.api.delete(`${path}/attendees/${guest.id}`).expect(204);
    expect(await listNotificationsByUser()).toEqual({ [guest.id]: ['removed'] });
  });

  it('notifies nobody when another module calls endAttendance', async () => {
    const { guest, meetup } = await createMeetupFixture(server);
    const wasGoing = await server.database.transaction((transaction) =>
      endAttendance(transaction, { eventId: meetup.id, userId: guest.id, state: 'left', now: TEST_NOW }),
    );
    expect(wasGoing).toBe(true);
    expect(await listNotificationsByUser()).toEqual({});
  });
});

describe('host changes', () => {
  it.each([
    ['time', NEW_START],
    ['time', { endsAt: '2027-01-15T20:00:00Z' }],
    ['place', NEW_PLACE],
    ['place', { venueName: 'Cemal Reşit Rey' }],
    ['time_and_place', { ...NEW_START, ...NEW_PLACE }],
  ])('give each guest one %s notification (case %#)', async (expectedChange, changes) => {
    const { host, guest, path } = await createMeetupFixture(server);
    await host.api.patch(path).send(changes).expect(200);
    expect(await listNotificationsByUser()).toEqual({ [guest.id]: [expectedChange] });
  });

  it('notify nobody when the time and place stay the same', async () => {
    const { host, meetup, path } = await createMeetupFixture(server);
    const { startsAt, lat, lng } = meetup;
    await host.api
      .patch(path)
      .send({ title: 'Yeni ad', capacity: 30, venueName: 'MAÇKA PARKI', startsAt, lat, lng })
      .expect(200);
    expect(await listNotificationsByUser()).toEqual({});
  });

  it('notify guests once of a repeated cancellation', async () => {
    const { host, guest, path } = await createMeetupFixture(server);
    await host.api.post(`${path}/cancel`).expect(200);
    await host.api.post(`${path}/cancel`).expect(200);
    expect(await listNotificationsByUser()).toEqual({ [guest.id]: ['cancelled'] });
  });
});

describe('the chat room', () => {
  it('gets one line for each change of attendance, time, place and status', async () => {
    const { host, guest, outsider, meetup, path } = await createMeetupFixture(server);
    await outsider.api.post(`${path}/join`).expect(200);
    await outsider.api.post(`${path}/leave`).expect(200);
    await host.api.delete(`${path}/attendees/${guest.id}`).expect(204);
    await host.api
      .patch(path)
      .send({ ...NEW_START, ...NEW_PLACE })
      .expect(200);
    await host.api.post(`${path}/cancel`).expect(200);
    expect(await fetchSystemCodes(host, meetup.id)).toEqual([
      'joined',
      'left',
      'removed',
      'time_changed',
      'place_changed',
      'cancelled',
    ]);
  });
});
