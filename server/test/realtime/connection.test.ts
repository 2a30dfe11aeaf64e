import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createApp } from '../../src/app.ts';
import { sessions } from '../../src/db/schema/users.ts';
import { authenticateToken, createSession } from '../../src/modules/accounts/sessions.ts';
import { closeSockets, publishFrame, revokeRoomAccess } from '../../src/realtime/publish.ts';
import { HEARTBEAT_INTERVAL_MS, MAX_FRAME_BYTES } from '../../src/realtime/realtimeServer.ts';
import { CLOSE_CODES } from '../../src/realtime/socketRegistry.ts';
import { startServer } from '../../src/server.ts';
import { createRoom } from '../chat/support.ts';
import { createMember } from '../support/factories.ts';
import { connectMember, flushFrames, openSocket } from '../support/sockets.ts';
import { startTestServer } from '../support/testServer.ts';

const WRITES_PER_MINUTE = 20;
const ABNORMAL_CLOSURE = 1006;
const MESSAGE_TOO_BIG = 1009;

const server = await startTestServer({ WRITES_PER_MINUTE: String(WRITES_PER_MINUTE) });

describe('authentication', () => {
  it('closes a socket that does not authenticate', async () => {
    const client = await openSocket(server);
    expect(await client.closeCode).toBe(CLOSE_CODES.authTimeout);
  });

  it.each([
    ['an invalid token', { type: 'auth', token: 'invalid' }],
    ['a first frame other than auth', { type: 'ping' }],
  ])('refuses %s', async (_description, frame) => {
    const client = await openSocket(server);
    client.sendFrame(frame);
    expect(await client.closeCode).toBe(CLOSE_CODES.unauthorized);
    expect(client.listFrames('error')).toMatchObject([{ code: 'unauthorized' }]);
  });

  it('refuses a suspended account with the reason', async () => {
    const { token } = await createMember(server, { status: 'suspended', suspensionReason: 'Spam' });
    const client = await openSocket(server);
    client.sendFrame({ type: 'auth', token });
    expect(await client.waitForFrame('error')).toMatchObject({ code: 'account_suspended', reason: 'Spam' });
  });

  it("closes only the signed-out session's socket", async () => {
    const member = await createMember(server);
    const signedOutClient = await connectMember(server, member);
    const otherClient = await connectMember(server, {
      token: await createSession(server.context, member.id),
    });
    await member.api.post('/auth/sign-out').expect(204);
    expect(await signedOutClient.closeCode).toBe(CLOSE_CODES.unauthorized);
    await flushFrames(server, member, otherClient);
  });

  it("closes all of a user's sockets", async () => {
    const member = await createMember(server);
    const clients = [await connectMember(server, member), await connectMember(server, member)];
    await closeSockets(server.database, { userId: member.id });
    expect(await Promise.all(clients.map(({ closeCode }) => closeCode))).toEqual(
      clients.map(() => CLOSE_CODES.unauthorized),
    );
  });

  it('refuses a write from a revoked session that no signal closed', async () => {
    const { eventId, host } = await createRoom(server);
    const client = await connectMember(server, host);
    await server.database.delete(sessions).where(eq(sessions.userId, host.id));
    expect(await client.requestReply({ type: 'send', eventId, text: 'Selam' })).toMatchObject({
      code: 'unauthorized',
    });
  });

  it('closes instead of delivering once the token has expired', async () => {
    const member = await createMember(server);
    const client = await connectMember(server, member);
    server.clock.now = (await authenticateToken(server.context, member.token)).sessionExpiresAt;
    await revokeRoomAccess(server.database, randomUUID(), member.id);
    expect(await client.closeCode).toBe(CLOSE_CODES.unauthorized);
    expect(client.listFrames('room_revoked')).toEqual([]);
  });
});

describe('limits', () => {
  it.each([
    '{',
    'null',
    '[]',
    '{"type":"unknown"}',
    '{"type":"send","eventId":1}',
    '{"type":"auth","token":""}',
  ])('answers the frame %s with an error and stays usable', async (text) => {
    const client = await connectMember(server, await createMember(server));
    client.socket.send(text);
    client.sendFrame({ type: 'ping' });
    await client.waitForFrame('pong');
    expect(client.listFrames('error')).toMatchObject([{ code: 'invalid_input' }]);
  });

  it('closes a socket that sends an oversized frame', async () => {
    const client = await connectMember(server, await createMember(server));
    client.socket.send('a'.repeat(MAX_FRAME_BYTES + 1));
    expect(await client.closeCode).toBe(MESSAGE_TOO_BIG);
  });

  it('refuses frames above the rate limit', async () => {
    const { eventId, host } = await createRoom(server);
    const client = await connectMember(server, host);
    for (let index = 0; index <= WRITES_PER_MINUTE; index += 1)
      client.sendFrame({ type: 'send', eventId, text: 'Selam' });
    expect(await client.waitForFrame('error')).toMatchObject({ code: 'rate_limited' });
    expect(client.listFrames('ack')).toHaveLength(WRITES_PER_MINUTE);
  });

  it('disconnects a client that stops reading, and keeps serving the others', async () => {
    const [slowMember, otherMember] = [await createMember(server), await createMember(server)];
    const slowClient = await connectMember(server, slowMember);
    const otherClient = await connectMember(server, otherMember);
    slowClient.socket.pause();
    const largeFrame = { type: 'error', code: 'conflict', detail: 'a'.repeat(2_000_000) } as const;
    for (let index = 0; index < 10; index += 1)
      await publishFrame(server.database, [slowMember.id], largeFrame);
    await flushFrames(server, otherMember, otherClient);
    slowClient.socket.resume();
    expect(await slowClient.closeCode).toBe(ABNORMAL_CLOSURE);
  });

  it('terminates a socket that misses a heartbeat', async () => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    const heartbeatServer = await startServer(server.context, createApp(server.context));
    onTestFinished(async () => {
      await heartbeatServer.stop();
      vi.useRealTimers();
    });
    const client = await connectMember(
      { url: `http://127.0.0.1:${heartbeatServer.port}` },
      await createMember(server),
    );
    client.socket.pause();
    vi.advanceTimersByTime(2 * HEARTBEAT_INTERVAL_MS);
    client.socket.resume();
    expect(await client.closeCode).toBe(ABNORMAL_CLOSURE);
  });
});
