import { describe, expect, it, onTestFinished } from 'vitest';
import { CLOSE_CODES } from '../../src/realtime/socketRegistry.ts';
import { connectMember } from '../support/sockets.ts';
import { startDatabaseProxy } from './databaseProxy.ts';
import {
  createMessageInput,
  createUpcomingMeetup,
  FAULT_TEST_TIMEOUT_MS,
  lockTable,
  postRequest,
  spawnProductionServer,
  startPeerServer,
} from './support.ts';

const peer = await startPeerServer();

describe('SIGTERM', { timeout: FAULT_TEST_TIMEOUT_MS }, () => {
  it('closes sockets, finishes the request in progress and exits with code 0', async () => {
    const serverProcess = await spawnProductionServer(peer);
    onTestFinished(async () => void (await serverProcess.stop('SIGKILL')));
    const { host, eventId } = await createUpcomingMeetup(peer);
    const client = await connectMember(serverProcess, host);
    const lock = await lockTable(peer, 'messages');
    const status = postRequest(`${serverProcess.url}/events/${eventId}/messages`, host, createMessageInput());
    await lock.waitForPartialTransaction();

    const exitCode = serverProcess.stop('SIGTERM');
    expect(await client.closeCode).toBe(CLOSE_CODES.goingAway);
    await lock.releaseLock();

    expect(await status).toBe(201);
    expect(await exitCode).toBe(0);
  });

  it('exits with code 0 while the database is unreachable', async () => {
    const proxy = await startDatabaseProxy(peer.context.config.DATABASE_URL);
    onTestFinished(() => proxy.stop());
    const serverProcess = await spawnProductionServer(peer, proxy.databaseUrl);
    onTestFinished(async () => void (await serverProcess.stop('SIGKILL')));

    proxy.startOutage();

    expect(await serverProcess.stop('SIGTERM')).toBe(0);
  });
});
