import { beforeEach, describe, expect, it } from 'vitest';
import { fetchRoom, postMessage } from '../chat/support.ts';
import { connectDevice, fetchNotifications, runDispatch } from '../notifications/actions.ts';
import { createListedEvent, createMeetup, createMember } from '../support/factories.ts';
import { connectMember, flushFrames } from '../support/sockets.ts';
import { startTestServer } from '../support/testServer.ts';
import { blockUser } from './support.ts';

const server = await startTestServer();

const BOUNDS = 'west=28&south=40&east=30&north=42';

/** `viewer` attends and saved a meetup of `other`. Both attend a third member's room, where `other` wrote. */
async function createFixture() {
  const viewer = await createMember(server, { displayName: 'Ece' });
  const other = await createMember(server, { displayName: 'Bora' });
  const host = await createMember(server);
  const concertId = (await createListedEvent(server)).id;
  const roomId = (await createMeetup(server, host, [viewer, other], { category: 'breakfast' })).id;
  const values = { title: { tr: 'Bora ile satranç' }, listedEventId: concertId };
  const meetupId = (await createMeetup(server, other, [viewer], values)).id;
  await viewer.api.put(`/favourites/${meetupId}`).expect(204);
  await postMessage(other, roomId, 'Cheap tickets');
  return { viewer, other, host, concertId, roomId, meetupId };
}

describe.each(['the blocker', 'the blocked user'])('for %s', (role) => {
  let fixture: Awaited<ReturnType<typeof createFixture>>;
  beforeEach(async () => {
    fixture = await createFixture();
  });

  const applyBlock = ({ viewer, other } = fixture) =>
    role === 'the blocker' ? blockUser(viewer, other) : blockUser(other, viewer);

  it.each([
    ['the feed', '/events', 'satranç'],
    ['the feed count', '/events/count?category=walk', '"count":1'],
    ['the map', `/events/map?${BOUNDS}&zoom=12&category=walk`, '"eventCount":1'],
    ['the nearby list', '/events/nearby?lat=41&lng=29', 'satranç'],
    ['search', '/search?q=satranc', 'satranç'],
    ['recommendations', '/recommendations', 'satranç'],
    ['favourites', '/favourites', 'satranç'],
    ['linked meetups', '/events/:concertId/meetups', 'satranç'],
    ['event detail', '/events/:meetupId', 'satranç'],
    ['my events', '/me/events?role=going', 'satranç'],
    ['reminders', '/reminders', 'satranç'],
    ['the chat list', '/chats', 'satranç'],
    ['attendee lists', '/events/:roomId/attendees', 'Bora'],
    ['chat history', '/events/:roomId/messages', 'Cheap tickets'],
    ['the chat catch-up', '/events/:roomId/messages/changes?after=0', 'Cheap tickets'],
    ['chat previews', '/chats', 'Cheap tickets'],
    ["a room's unread count", '/chats/:roomId', '"unreadCount":1'],
    ['the total unread count', '/chats', '"totalUnreadCount":1'],
    ['notifications', '/notifications', 'Cheap tickets'],
    ['the notification count', '/notifications/unread-count', '"count":1'],
  ])('the other user disappears from %s', async (_surface, pattern, marker) => {
    const path = pattern.replace(/:(\w+)/, (_match, name: 'roomId') => fixture[name]);
    expect((await fixture.viewer.api.get(path).expect(200)).text).toContain(marker);
    await applyBlock();
    const { status, text } = await fixture.viewer.api.get(path);
    expect(status).toBe(pattern === '/events/:meetupId' ? 404 : 200);
    expect(text).not.toContain(marker);
  });

  it('a push that was waiting for dispatch is not sent', async () => {
    const device = await connectDevice(server, fixture.viewer);
    await applyBlock();
    await postMessage(fixture.other, fixture.roomId, 'Still here');
    expect(await device.collectPushes()).toEqual([]);
  });

  it('a dispatched push is withdrawn', async () => {
    await (await connectDevice(server, fixture.viewer)).collectPushes();
    expect((await fixture.viewer.api.get('/pushes')).text).toContain('Cheap tickets');
    await applyBlock();
    expect((await fixture.viewer.api.get('/pushes')).body.items).toEqual([]);
  });

  it("an open socket receives only the other attendees' messages", async () => {
    const client = await connectMember(server, fixture.viewer);
    await applyBlock();
    await postMessage(fixture.other, fixture.roomId, 'Still here');
    await postMessage(fixture.host, fixture.roomId, 'Welcome');
    await flushFrames(server, fixture.viewer, client);
    expect(client.listTexts().filter((text) => text !== 'Cheap tickets')).toEqual(['Welcome']);
  });

  it('an open socket is told to discard its cache', async () => {
    const client = await connectMember(server, fixture.viewer);
    await applyBlock();
    expect(await client.waitForFrame('rooms_reset')).toEqual({ type: 'rooms_reset' });
  });

  it('the block revision changes', async () => {
    const previous = await fixture.viewer.api.get('/blocks/revision').expect(200);
    await applyBlock();
    expect((await fixture.viewer.api.get('/blocks/revision')).body).not.toEqual(previous.body);
  });

  it("attendance at the other's meetup ends and cannot resume", async () => {
    await applyBlock();
    await fixture.viewer.api.post(`/events/${fixture.meetupId}/join`).expect(404);
    expect((await fixture.other.api.get(`/events/${fixture.meetupId}`)).body.attendeeCount).toBe(1);
  });

  it('the block creates no notification', async () => {
    await applyBlock();
    await runDispatch(server);
    expect([await fetchNotifications(fixture.viewer), await fetchNotifications(fixture.other)]).toEqual([
      [],
      [],
    ]);
  });

  it("the other's meeting point stays visible when the host confirmed it", async () => {
    const { viewer, other, host, roomId: eventId } = fixture;
    const proposal = { type: 'propose_point', eventId, lat: 41, lng: 29, note: 'North gate' };
    const { id: messageId } = await (await connectMember(server, other)).requestMessage(proposal);
    await (await connectMember(server, host)).requestMessage({ type: 'confirm_point', eventId, messageId });
    await applyBlock();
    expect((await fetchRoom(viewer, eventId)).meetingPoint).toMatchObject({ text: 'North gate' });
  });
});
