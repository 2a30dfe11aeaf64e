import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createApp } from '../../src/app.ts';
import { createContext } from '../../src/context.ts';
import { sessions } from '../../src/db/schema/users.ts';
import { publishFrame } from '../../src/realtime/publish.ts';
import { LISTENER_APPLICATION_NAME } from '../../src/realtime/signalListener.ts';
import { CLOSE_CODES } from '../../src/realtime/socketRegistry.ts';
import { startServer } from '../../src/server.ts';
import { createRoom, postMessage } from '../chat/support.ts';
import { createMember } from '../support/factories.ts';
import { connectMember } from '../support/sockets.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

/** Shares nothing with `server` but the database. */
async function startSecondInstance() {
  const context = createContext(server.context);
  const instance = await startServer(context, createApp(context));
  onTestFinished(async () => {
    await instance.stop();
    await context.database.$client.end();
  });
  return { ...instance, url: `http://127.0.0.1:${instance.port}` };
}

function terminateListeners() {
  return server.database.execute(sql`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = ${LISTENER_APPLICATION_NAME}`);
}

describe('fan-out', () => {
  it('delivers in both directions between two instances', async () => {
    const { eventId, host, guest } = await createRoom(server);
    const clients = [
      await connectMember(server, host),
      await connectMember(await startSecondInstance(), guest),
    ];
    for (const [index, client] of clients.entries())
      await client.requestMessage({ type: 'send', eventId, text: `${index}` });
    for (const client of clients) {
      await client.waitForFrame('message', 2);
      expect(client.listTexts()).toEqual(['0', '1']);
    }
  });

  it('delivers a signal that exceeds the NOTIFY payload limit', async () => {
    const member = await createMember(server);
    const client = await connectMember(server, member);
    const frame = { type: 'error', code: 'conflict', detail: '🎭'.repeat(5000) } as const;
    await publishFrame(
      server.database,
      [...Array.from({ length: 500 }, () => randomUUID()), member.id],
      frame,
    );
    expect(await client.waitForFrame('error')).toEqual(frame);
  });

  it('asks clients to catch up and resumes delivery after the LISTEN connection drops', async () => {
    const { eventId, host, guest } = await createRoom(server);
    const client = await connectMember(server, guest);
    await terminateListeners();
    await client.waitForFrame('resync');
    const message = await postMessage(host, eventId, 'Hâlâ burada');
    expect((await client.waitForFrame('message')).message).toEqual(message);
  });

  it('closes a socket whose session was revoked while the LISTEN connection was down', async () => {
    const member = await createMember(server);
    const client = await connectMember(server, member);
    await server.database.delete(sessions).where(eq(sessions.userId, member.id));
    await terminateListeners();
    expect(await client.closeCode).toBe(CLOSE_CODES.unauthorized);
  });

  it('closes sockets with "going away" on shutdown', async () => {
    const instance = await startSecondInstance();
    const client = await connectMember(instance, await createMember(server));
    await instance.stop();
    expect(await client.closeCode).toBe(CLOSE_CODES.goingAway);
  });
});
