import { eq, sql } from 'drizzle-orm';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { messages } from '../../src/db/schema/messages.ts';
import { users } from '../../src/db/schema/users.ts';
import { createSession } from '../../src/modules/accounts/sessions.ts';
import { dispatchJob } from '../../src/modules/notifications/dispatch.ts';
import {
  notifyArtistEvents,
  notifyEventChanged,
  notifyPriceAlerts,
} from '../../src/modules/notifications/notify.ts';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../../src/time/istanbulTime.ts';
import { postMessage } from '../chat/support.ts';
import { createBlock, createListedEvent, type TestMember } from '../support/factories.ts';
import { startTestServer, TEST_NOW as now } from '../support/testServer.ts';
import {
  connectDevice,
  createBacklog,
  fetchLines,
  fetchPushes,
  joinAsNewMember,
  readRoom,
  runDispatch,
} from './actions.ts';
import { createFollowedArtist, createRoom, createMemberWithFavourite } from './fixtures.ts';

const server = await startTestServer();
const { database } = server;

async function signInAgain(member: TestMember): Promise<TestMember> {
  const token = await createSession(server.context, member.id);
  return { ...member, token, api: supertest.agent(server.url).auth(token, { type: 'bearer' }) };
}

describe('dispatch', () => {
  it('sends one push with the conversation for a burst of messages', async () => {
    const { host, ece, selin, eventId } = await createRoom(server);
    const device = await connectDevice(server, host);
    await postMessage(ece, eventId, 'Which gate?');
    await postMessage(selin, eventId, 'Either works');
    const expectedMessages = [
      { senderName: 'Ece', text: 'Which gate?' },
      { senderName: 'Selin', text: 'Either works' },
    ];
    expect(await device.collectPushes()).toMatchObject([
      {
        title: '2 new messages',
        target: { kind: 'room', id: eventId },
        conversation: { title: 'Sunday walk', messages: expectedMessages },
      },
    ]);
  });

  it('raises the revision under the same key for a later message', async () => {
    const { host, ece, eventId } = await createRoom(server);
    const device = await connectDevice(server, host);
    await postMessage(ece, eventId, 'First');
    await runDispatch(server);
    await postMessage(ece, eventId, 'Second');
    const groupKey = `message:${eventId}`;
    expect(await device.collectPushes()).toMatchObject([
      { groupKey, revision: 1 },
      { groupKey, revision: 2 },
    ]);
  });

  it("uses each recipient's language", async () => {
    const { host, ece, selin, eventId } = await createRoom(server);
    await selin.api.patch('/me').send({ language: 'ru' });
    const devices = [await connectDevice(server, host), await connectDevice(server, selin)];
    for (const text of ['1', '2']) await postMessage(ece, eventId, text);
    expect(await devices[0]!.collectPushes()).toMatchObject([{ title: '2 new messages' }]);
    expect(await devices[1]!.collectPushes()).toMatchObject([{ title: '2 новых сообщения' }]);
  });

  it('pushes at most once a minute after the unread count reaches its limit', async () => {
    const { host, ece, eventId } = await createRoom(server);
    const device = await connectDevice(server, host);
    await createBacklog(server, ece, eventId, 100);
    await runDispatch(server);
    await postMessage(ece, eventId, 'Within the minute');
    await runDispatch(server);
    server.clock.now = addMilliseconds(now, MINUTE_MS);
    await postMessage(ece, eventId, 'After a minute');
    expect(await device.collectPushes()).toMatchObject([{ revision: 100 }, { revision: 102 }]);
  });

  it('reaches every device of the account', async () => {
    const { host, ece, eventId } = await createRoom(server);
    const devices = [await connectDevice(server, host), await connectDevice(server, await signInAgain(host))];
    await postMessage(ece, eventId, 'Hi');
    for (const device of devices) expect(await device.collectPushes()).toHaveLength(1);
  });

  it('repeats nothing when a job runs again', async () => {
    const { host, ece, eventId } = await createRoom(server);
    const device = await connectDevice(server, host);
    await postMessage(ece, eventId, 'Hi');
    const payload = { groupKeys: [`message:${eventId}`], sequence: 1 };
    await Promise.all([dispatchJob.run(server.context, payload), dispatchJob.run(server.context, payload)]);
    expect(await device.collectPushes()).toHaveLength(1);
  });

  it('delivers the push on the retry of a failed attempt', async () => {
    const { host, ece, eventId } = await createRoom(server);
    const device = await connectDevice(server, host);
    await postMessage(ece, eventId, 'Hi');
    await database.execute(sql`alter table notifications add constraint fail_dispatch check (not is_pushed)`);
    expect(await device.collectPushes()).toEqual([]);
    await database.execute(sql`alter table notifications drop constraint fail_dispatch`);
    expect(await device.collectPushes()).toHaveLength(1);
  });

  it('pushes a join to the host and only updates the list of other attendees', async () => {
    const { host, ece, eventId } = await createRoom(server);
    const [hostDevice, guestDevice] = [await connectDevice(server, host), await connectDevice(server, ece)];
    await joinAsNewMember(server, eventId, 'Kaan');
    expect(await hostDevice.collectPushes()).toMatchObject([{ title: 'Kaan joined' }]);
    expect(await guestDevice.collectPushes()).toEqual([]);
    expect(guestDevice.listFrames('notifications_changed')).toMatchObject([{ cause: 'created' }]);
  });

  type Room = Awaited<ReturnType<typeof createRoom>>;
  it.each<[string, (room: Room) => PromiseLike<unknown>]>([
    ['read the room', ({ selin, eventId }) => readRoom(selin, eventId)],
    ['left', ({ selin, eventId }) => selin.api.post(`/events/${eventId}/leave`)],
    ['blocked the sender', ({ selin, ece }) => createBlock(server, selin, ece)],
    ['turned messages off', ({ selin }) => selin.api.patch('/me').send({ notifyMessages: false })],
    [
      'muted the room',
      ({ selin, eventId }) => selin.api.put(`/events/${eventId}/mute`).send({ duration: 'one_hour' }),
    ],
    [
      'was suspended',
      ({ selin }) => database.update(users).set({ status: 'suspended' }).where(eq(users.id, selin.id)),
    ],
    ['may no longer see the message', () => database.update(messages).set({ isHidden: true })],
  ])('sends nothing to a recipient who %s before dispatch', async (_, intervene) => {
    const room = await createRoom(server);
    const device = await connectDevice(server, room.selin);
    await postMessage(room.ece, room.eventId, 'Hi');
    await intervene(room);
    expect(await device.collectPushes()).toEqual([]);
  });
});

describe('toggles', () => {
  const causeByToggle = {
    async notifyJoins() {
      const { host, eventId } = await createRoom(server);
      await joinAsNewMember(server, eventId, 'Kaan');
      return host;
    },
    async notifyArtists() {
      const { follower, eventIds } = await createFollowedArtist(server, 1);
      await notifyArtistEvents(database, { eventIds, now });
      return follower;
    },
    async notifyPriceAlerts() {
      const { id: eventId } = await createListedEvent(server);
      const saver = await createMemberWithFavourite(server, eventId);
      await notifyPriceAlerts(database, {
        alerts: [{ eventId, previousPriceKurus: 500, priceKurus: 400 }],
        now,
      });
      return saver;
    },
  };

  describe.each(Object.entries(causeByToggle))('%s', (toggle, createCause) => {
    it.each([true, false])('set to %s decides the push and leaves the list', async (isEnabled) => {
      const recipient = await createCause();
      await recipient.api.patch('/me').send({ [toggle]: isEnabled });
      const device = await connectDevice(server, recipient);
      expect(await device.collectPushes()).toHaveLength(isEnabled ? 1 : 0);
      expect(await fetchLines(recipient)).toHaveLength(1);
    });
  });
});

describe('room mute', () => {
  async function createMutedRoom(duration: string) {
    const room = await createRoom(server);
    await room.ece.api.put(`/events/${room.eventId}/mute`).send({ duration }).expect(200);
    return { ...room, device: await connectDevice(server, room.ece) };
  }

  it.each([
    ['one_hour', 0.99, 0],
    ['one_hour', 1, 1],
    ['eight_hours', 7.99, 0],
    ['eight_hours', 8, 1],
    ['indefinite', 100, 0],
  ])('%s, after %s hours, allows %s pushes', async (duration, elapsedHours, pushCount) => {
    const { host, eventId, device } = await createMutedRoom(duration);
    server.clock.now = addMilliseconds(now, elapsedHours * HOUR_MS);
    await postMessage(host, eventId, 'Hi');
    expect(await device.collectPushes()).toHaveLength(pushCount);
  });

  it.each(['cancelled', 'meeting_point'] as const)('lets the change %s through', async (change) => {
    const { host, eventId, device } = await createMutedRoom('indefinite');
    await notifyEventChanged(database, { eventId, changes: [change], actorId: host.id, now });
    expect(await device.collectPushes()).toMatchObject([{ type: 'event_changed' }]);
  });

  it('does not push muted messages after it ends', async () => {
    const { host, ece, eventId } = await createMutedRoom('indefinite');
    await postMessage(host, eventId, 'Hi');
    await runDispatch(server);
    await ece.api.delete(`/events/${eventId}/mute`).expect(200, { isMuted: false, endsAt: null });
    expect(await fetchPushes(ece)).toEqual([]);
  });

  it('reports its end', async () => {
    const { ece, eventId } = await createMutedRoom('eight_hours');
    expect((await ece.api.get(`/events/${eventId}/mute`)).body).toEqual({
      isMuted: true,
      endsAt: '2027-01-10T17:00:00.000Z',
    });
  });

  it('is refused for a member who is not going', async () => {
    const { eventId } = await createRoom(server);
    const outsider = await createMemberWithFavourite(server, eventId);
    const { body } = await outsider.api.put(`/events/${eventId}/mute`).send({ duration: 'one_hour' });
    expect(body.code).toBe('not_attending');
  });
});

describe('GET /pushes', () => {
  async function createPushedMessage() {
    const room = await createRoom(server);
    const device = await connectDevice(server, room.host);
    await postMessage(room.ece, room.eventId, 'Hi');
    return { ...room, device, socketPushes: await device.collectPushes() };
  }

  it('returns the same push as the socket', async () => {
    const { host, socketPushes } = await createPushedMessage();
    expect(await fetchPushes(host)).toEqual([socketPushes[0]]);
  });

  it('drops the push and tells the device when another device reads the room', async () => {
    const { host, eventId, device } = await createPushedMessage();
    await readRoom(await signInAgain(host), eventId);
    expect(await device.waitForFrame('notifications_changed', 2)).toMatchObject({ cause: 'read' });
    expect(await fetchPushes(host)).toEqual([]);
  });

  it('returns nothing to a session without a push token', async () => {
    const { host } = await createPushedMessage();
    expect(await fetchPushes(await signInAgain(host))).toEqual([]);
  });

  it('returns nothing that was dispatched before the account had a push token', async () => {
    const { host, ece, eventId } = await createRoom(server);
    await postMessage(ece, eventId, 'Hi');
    await runDispatch(server);
    await connectDevice(server, host);
    expect(await fetchPushes(host)).toEqual([]);
  });

  it('returns nothing from before the sign-in', async () => {
    const { host } = await createPushedMessage();
    server.clock.now = addMilliseconds(now, HOUR_MS);
    const newSession = await signInAgain(host);
    await connectDevice(server, newSession);
    expect(await fetchPushes(newSession)).toEqual([]);
  });
});
