import { sql } from 'drizzle-orm';
import { messages } from '../../src/db/schema/messages.ts';
import type { NotificationItem, Push } from '../../src/modules/notifications/schemas.ts';
import { postMessage } from '../chat/support.ts';
import type { TestMember } from '../support/factories.ts';
import { connectMember, flushFrames } from '../support/sockets.ts';
import type { TestServer } from '../support/testServer.ts';
import { createEnglishMember } from './fixtures.ts';

export async function fetchNotifications(member: TestMember, query = ''): Promise<NotificationItem[]> {
  return (await member.api.get(`/notifications?${query}`).expect(200)).body.items;
}

export async function fetchLines(member: TestMember, query = '') {
  return (await fetchNotifications(member, query)).map(({ title, body }) => `${title} | ${body}`);
}

export async function fetchUnreadCount(member: TestMember): Promise<number> {
  return (await member.api.get('/notifications/unread-count').expect(200)).body.count;
}

export async function fetchPushes(member: TestMember): Promise<Push[]> {
  return (await member.api.get('/pushes').expect(200)).body.items;
}

export async function readRoom(member: TestMember, eventId: string, sequence?: number) {
  await member.api.post(`/events/${eventId}/messages/read`).send({ sequence }).expect(204);
}

export async function joinAsNewMember(server: TestServer, eventId: string, displayName: string) {
  const member = await createEnglishMember(server, displayName);
  await member.api.post(`/events/${eventId}/join`).expect(200);
  return member;
}

/** Fills an empty room with `messageCount` messages, all but the first inserted directly. */
export async function createBacklog(
  server: TestServer,
  sender: TestMember,
  eventId: string,
  messageCount: number,
) {
  const { createdAt } = await postMessage(sender, eventId, 'First');
  const message = {
    eventId,
    senderId: sender.id,
    kind: 'text' as const,
    text: 'More',
    createdAt: new Date(createdAt),
  };
  const sequences = Array.from({ length: messageCount - 1 }, (_, index) => index + 2);
  await server.database
    .insert(messages)
    .values(sequences.map((sequence) => ({ ...message, sequence, changeSequence: sequence })));
}

/** Also runs the delayed jobs. */
export async function runDispatch(server: TestServer) {
  await server.database.execute(sql`update graphile_worker._private_jobs set run_at = now()`);
  await server.runDueJobs();
}

/** A device with a push token and an open socket. */
export async function connectDevice(server: TestServer, member: TestMember) {
  await member.api.patch('/me').send({ pushToken: crypto.randomUUID() }).expect(200);
  const client = await connectMember(server, member);
  return {
    ...client,
    /** Runs the dispatch jobs and returns all the pushes that the socket has received. */
    async collectPushes() {
      await runDispatch(server);
      await flushFrames(server, member, client);
      return client.listFrames('push').map(({ push }) => push);
    },
  };
}
