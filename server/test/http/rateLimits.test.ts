import { randomUUID } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import { describe, expect, it, vi } from 'vitest';
import { WebSocket } from 'ws';
import { rateLimits } from '../../src/db/schema/rateLimits.ts';
import { ADDRESS_LIMIT_FACTOR, createRateLimiter } from '../../src/http/rateLimit.ts';
import { HOUR_MS, MINUTE_MS } from '../../src/time/istanbulTime.ts';
import { createMember } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';
import { postUnfinishedBody } from './support.ts';

const LIMIT = 2;
const ADDRESS_LIMIT = LIMIT * ADDRESS_LIMIT_FACTOR;

const server = await startTestServer({
  TRUSTED_PROXY_COUNT: '1',
  READS_PER_MINUTE: String(LIMIT),
  WRITES_PER_MINUTE: String(LIMIT),
});

let addressCount = 0;

/** The header of a proxy, for a client address that no other test uses. */
function createProxyHeader() {
  return { 'X-Forwarded-For': `203.0.113.${++addressCount}` };
}

/** Sends `limit` requests that must not be limited, and resolves with the response to one more. */
async function exceedLimit<Response extends { status?: number }>(
  limit: number,
  sendRequest: () => PromiseLike<Response>,
) {
  for (let index = 0; index < limit; index++) expect((await sendRequest()).status).not.toBe(429);
  return sendRequest();
}

function requestUpgrade(headers: Record<string, string>) {
  return new Promise<{ status?: number; headers: object }>((resolve, reject) => {
    const socket = new WebSocket(`${server.url.replace('http', 'ws')}/ws`, { headers });
    const resolveResponse = ({ statusCode, headers }: IncomingMessage) =>
      resolve({ status: statusCode, headers });
    socket.on('upgrade', resolveResponse).on('error', reject);
    socket.on('open', () => socket.terminate());
    socket.on('unexpected-response', (_request, response) => resolveResponse(response.resume()));
  });
}

const RATE_LIMITED = { status: 429, headers: { 'retry-after': expect.stringMatching(/^[1-9]\d?$/) } };

describe('rate limits', () => {
  it("refuse a member's reads with Retry-After", async () => {
    const member = await createMember(server);
    expect(await exceedLimit(LIMIT, () => member.api.get('/me'))).toMatchObject(RATE_LIMITED);
  });

  it("refuse a member's writes before reading the body", async () => {
    const member = await createMember(server);
    await exceedLimit(LIMIT, () => member.api.post('/notifications/read-all'));
    const headers = { Authorization: `Bearer ${member.token}`, 'Content-Type': 'image/jpeg' };
    expect(await postUnfinishedBody(`${server.url}/images`, headers)).toBe(429);
  });

  it('count sign-in attempts per address', async () => {
    const header = createProxyHeader();
    const signIn = () => server.visitor.post('/auth/google').set(header).send({ idToken: 'invalid' });
    expect(await exceedLimit(ADDRESS_LIMIT, signIn)).toMatchObject(RATE_LIMITED);
  });

  it('count requests with an invalid token', async () => {
    const headers = { ...createProxyHeader(), Authorization: 'Bearer invalid' };
    const response = await exceedLimit(ADDRESS_LIMIT, () => server.visitor.get('/me').set(headers));
    expect(response).toMatchObject(RATE_LIMITED);
  });

  it('count socket upgrades per address', async () => {
    const header = createProxyHeader();
    expect(await exceedLimit(ADDRESS_LIMIT, () => requestUpgrade(header))).toMatchObject(RATE_LIMITED);
    expect((await requestUpgrade(createProxyHeader())).status).toBe(101);
  });

  it('count the addresses of one IPv6 /64 together', async () => {
    const listEvents = () =>
      server.visitor.get('/events').set('X-Forwarded-For', `2001:db8:0:1::${++addressCount}`);
    expect(await exceedLimit(ADDRESS_LIMIT, listEvents)).toMatchObject(RATE_LIMITED);
  });

  it('count images apart from the feed', async () => {
    const header = createProxyHeader();
    await exceedLimit(ADDRESS_LIMIT, () => server.visitor.get(`/images/${randomUUID()}`).set(header));
    await server.visitor.get('/events').set(header).expect(200);
  });

  it('leave members and other addresses unaffected by a limited address', async () => {
    const header = createProxyHeader();
    await exceedLimit(ADDRESS_LIMIT, () => server.visitor.get('/events').set(header));
    await (await createMember(server)).api.get('/events').set(header).expect(200);
    await server.visitor.get('/events').set(createProxyHeader()).expect(200);
  });

  it('ignore the X-Forwarded-For entries that the client supplied', async () => {
    const address = createProxyHeader()['X-Forwarded-For'];
    const listEvents = () =>
      server.visitor.get('/events').set('X-Forwarded-For', `${randomUUID()}, ${address}`);
    expect(await exceedLimit(ADDRESS_LIMIT, listEvents)).toMatchObject(RATE_LIMITED);
  });

  it('delete counters an hour after they expire', async () => {
    await server.database.insert(rateLimits).values([
      { key: 'old', expire: Date.now() - 2 * HOUR_MS },
      { key: 'current', expire: Date.now() + HOUR_MS },
    ]);
    vi.useFakeTimers({ toFake: ['setTimeout'] });
    createRateLimiter(server.context);
    vi.advanceTimersByTime(5 * MINUTE_MS).useRealTimers();

    const selectKeys = () => server.database.select({ key: rateLimits.key }).from(rateLimits);
    await expect.poll(selectKeys, { timeout: 15_000 }).toEqual([{ key: 'current' }]);
  });
});
