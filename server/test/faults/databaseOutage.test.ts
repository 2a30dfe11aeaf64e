import { afterAll, afterEach, describe, expect, it } from 'vitest';
import { enqueueJob } from '../../src/jobs/repository.ts';
import { pruneJob } from '../../src/modules/notifications/jobs.ts';
import { postMessage } from '../chat/support.ts';
import { readCounts } from '../meetups/support.ts';
import { createMembers, type TestMember } from '../support/factories.ts';
import { connectMember } from '../support/sockets.ts';
import { startDatabaseProxy } from './databaseProxy.ts';
import {
  createMessageInput,
  createUpcomingMeetup,
  FAULT_TEST_TIMEOUT_MS,
  lockTable,
  postRequest,
  PROCESS_APPLICATION_NAME,
  runProbeJob,
  selectTexts,
  spawnProductionServer,
  startPeerServer,
  waitUntil,
} from './support.ts';

const peer = await startPeerServer();
const proxy = await startDatabaseProxy(peer.context.config.DATABASE_URL);
// One process serves every test, so each also shows that the previous fault needed no restart.
const serverProcess = await spawnProductionServer(peer, proxy.databaseUrl);

afterEach(restoreDatabase, FAULT_TEST_TIMEOUT_MS);
afterAll(async () => {
  await serverProcess.stop('SIGKILL');
  await proxy.stop();
});

function fetchPath(path: string) {
  return fetch(`${serverProcess.url}${path}`);
}

async function restoreDatabase() {
  proxy.restoreForwarding();
  await waitUntil(async () => (await fetchPath('/health')).ok);
}

async function terminateBackends() {
  await peer.database.$client.query(
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and application_name = $1`,
    [PROCESS_APPLICATION_NAME],
  );
}

describe('dropped connections under load', { timeout: FAULT_TEST_TIMEOUT_MS }, () => {
  it.each([
    { cause: 'the network', dropConnections: () => Promise.resolve(proxy.dropConnections()) },
    { cause: 'PostgreSQL', dropConnections: terminateBackends },
  ])('by $cause lose and repeat no write, and fail only with 503', async ({ dropConnections }) => {
    const { eventId } = await createUpcomingMeetup(peer);
    const members = await createMembers(peer, 8);
    const statuses = new Set<number | undefined>();
    const acknowledgedTexts: string[] = [];
    let acknowledgedCount = 0;

    async function postUntilAnswered(member: TestMember, action: string, body?: object) {
      await waitUntil(async () => {
        const status = await postRequest(`${serverProcess.url}/events/${eventId}/${action}`, member, body);
        statuses.add(status);
        return status !== 503;
      });
      if (++acknowledgedCount % 5 === 0) await dropConnections();
    }

    await Promise.all(
      members.map(async (member) => {
        await postUntilAnswered(member, 'join');
        for (const input of Array.from({ length: 6 }, createMessageInput)) {
          await postUntilAnswered(member, 'messages', input);
          acknowledgedTexts.push(input.text);
        }
      }),
    );

    expect(statuses).toEqual(new Set([200, 201, 503]));
    expect(await selectTexts(peer)).toEqual(acknowledgedTexts.sort());
    expect(await readCounts(peer, eventId)).toEqual({ attendeeCount: 9, goingCount: 9 });
  });
});

describe('an unreachable database', { timeout: FAULT_TEST_TIMEOUT_MS }, () => {
  it.each(['/health', '/events'])('makes GET %s answer 503 with Retry-After', async (path) => {
    proxy.startOutage();
    const response = await fetchPath(path);
    expect([response.status, response.headers.get('Retry-After')]).toEqual([503, '1']);
  });

  it('refuses a frame, and the same socket sends it after the outage', async () => {
    const { host, eventId } = await createUpcomingMeetup(peer);
    const client = await connectMember(serverProcess, host);
    const frame = { type: 'send', eventId, text: 'Kapıdayım' };

    proxy.startOutage();
    expect(await client.requestReply(frame)).toMatchObject({ type: 'error', code: 'service_unavailable' });
    await restoreDatabase();

    expect((await client.requestMessage(frame)).text).toBe('Kapıdayım');
  });

  it("tells sockets to catch up afterwards, and delivers other processes' messages again", async () => {
    const { host, eventId } = await createUpcomingMeetup(peer);
    const client = await connectMember(serverProcess, host);
    proxy.startOutage();
    // The reply follows any `resync` frame that an earlier fault caused.
    await client.requestReply({ type: 'read', eventId });
    const resyncCount = client.listFrames('resync').length;

    await restoreDatabase();
    await client.waitForFrame('resync', resyncCount + 1);

    await waitUntil(async () => {
      await postMessage(host, eventId, 'Geldim');
      return client.listTexts().includes('Geldim');
    });
    expect(client.socket.readyState).toBe(client.socket.OPEN);
  });

  it('during a job does not stop the process or the worker', async () => {
    const lock = await lockTable(peer, 'room_mutes');
    await enqueueJob(peer.database, pruneJob, {});
    await lock.waitForBlockedStatement();
    proxy.startOutage();
    expect((await fetchPath('/health')).status).toBe(503);
    await lock.releaseLock();
    await restoreDatabase();

    await expect(runProbeJob(peer)).resolves.toBeUndefined();
  });

  it('that discards packets makes requests time out with 503', async () => {
    proxy.startPacketLoss();
    expect((await fetchPath('/events')).status).toBe(503);
  });
});
