import { gzipSync } from 'node:zlib';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { z } from 'zod';
import { RequestFailedError } from '../../src/ingestion/sources/http/errors.ts';
import { createSiteClient, type SiteClientOptions } from '../../src/ingestion/sources/http/siteClient.ts';
import { SourceBlockedError } from '../../src/ingestion/ticketSource.ts';
import { USER_AGENT } from './support/crawlSite.ts';
import {
  respondInSequence,
  respondWith,
  startSiteServer,
  type RouteHandler,
  type Routes,
} from './support/siteServer.ts';

const PAGE_URL = 'https://tickets.example/page';
const PAGE_ROUTE = 'tickets.example/page';
const ROBOTS_ROUTE = 'tickets.example/robots.txt';

// The clock stands still and sleeping is recorded, so the delays are exact.
const sleepDurations = vi.hoisted((): number[] => []);
vi.mock('node:timers/promises', () => ({
  setTimeout: (durationMs: number) => Promise.resolve(sleepDurations.push(durationMs)),
}));

beforeEach(() => {
  sleepDurations.length = 0;
  vi.useFakeTimers({ toFake: ['performance', 'Date'], now: new Date('2026-10-01T09:00:00Z') });
  return () => vi.useRealTimers();
});

async function startClient(routes: Routes, options: Partial<SiteClientOptions> = {}) {
  const { requests, siteOrigins } = await startSiteServer(routes);
  const client = createSiteClient({
    origins: ['https://tickets.example'],
    siteOrigins,
    userAgent: USER_AGENT,
    requestDelayMs: 0,
    signal: new AbortController().signal,
    ...options,
  });
  const countRequests = (route = PAGE_ROUTE) => requests.filter((request) => request.route === route).length;
  return { client, requests, countRequests };
}

describe('requests', () => {
  it('identifies itself in every request', async () => {
    const { client, requests } = await startClient({ [PAGE_ROUTE]: 'ok' });
    await client.fetchText(PAGE_URL);
    expect(requests.map(({ headers }) => headers['user-agent'])).toEqual([USER_AGENT, USER_AGENT]);
  });

  it('waits requestDelayMs between requests', async () => {
    const { client } = await startClient({ [PAGE_ROUTE]: 'ok' }, { requestDelayMs: 1500 });
    await client.fetchText(PAGE_URL);
    await client.fetchText(PAGE_URL);
    expect(sleepDurations).toEqual([1500, 1500]);
  });

  it('names the field that fails validation', async () => {
    const { client } = await startClient({ [PAGE_ROUTE]: { total: 'many' } });
    await expect(client.fetchJson(PAGE_URL, z.object({ total: z.number() }))).rejects.toThrow(
      'invalid total',
    );
  });

  it('times out when the body never ends', async () => {
    const writePartialBody: RouteHandler = (_request, response) => void response.write('{');
    const { client } = await startClient({ [PAGE_ROUTE]: writePartialBody }, { timeoutMs: 100 });
    await expect(client.fetchText(PAGE_URL)).rejects.toThrow('timeout after 100 ms');
  });

  it('refuses a response that decompresses beyond the size limit, without retrying', async () => {
    const body = gzipSync(Buffer.alloc(17 * 1024 * 1024));
    const sendCompressedBody: RouteHandler = (_request, response) =>
      void response.setHeader('content-encoding', 'gzip').end(body);
    const { client, countRequests } = await startClient({ [PAGE_ROUTE]: sendCompressedBody });
    await expect(client.fetchText(PAGE_URL)).rejects.toThrow('MAX_RESPONSE_BYTES');
    expect(countRequests()).toBe(1);
  });

  it('rejects with the abort reason when the run is aborted during a request', async () => {
    const controller = new AbortController();
    const abortRun = () => controller.abort(new Error('shutdown'));
    const { client } = await startClient({ [PAGE_ROUTE]: abortRun }, { signal: controller.signal });
    await expect(client.fetchText(PAGE_URL)).rejects.toThrow(/^shutdown$/);
  });
});

describe('retries', () => {
  it('retries a dropped connection', async () => {
    const dropConnection: RouteHandler = (_request, response) => void response.destroy();
    const { client } = await startClient({ [PAGE_ROUTE]: respondInSequence(dropConnection, () => 'ok') });
    expect(await client.fetchText(PAGE_URL)).toBe('ok');
  });

  it('makes three attempts with growing delays', async () => {
    const { client } = await startClient({ [PAGE_ROUTE]: respondWith(503) }, { requestDelayMs: 1000 });
    await expect(client.fetchText(PAGE_URL)).rejects.toThrow('status 503');
    expect(sleepDurations).toEqual([1000, 2000, 4000]);
  });

  it('does not retry a 404', async () => {
    const { client, countRequests } = await startClient({});
    await expect(client.fetchText(PAGE_URL)).rejects.toThrow(RequestFailedError);
    expect(countRequests()).toBe(1);
  });

  it.each(['30', 'Thu, 01 Oct 2026 09:00:30 GMT'])('waits for Retry-After: %s', async (retryAfter) => {
    const handler = respondInSequence(respondWith(429, { 'retry-after': retryAfter }), () => 'ok');
    const { client } = await startClient({ [PAGE_ROUTE]: handler });
    expect(await client.fetchText(PAGE_URL)).toBe('ok');
    expect(sleepDurations).toEqual([30_000]);
  });

  it('sends nothing more after a Retry-After that is too long to wait for', async () => {
    const handler = respondWith(429, { 'retry-after': '3600' });
    const { client, countRequests } = await startClient({ [PAGE_ROUTE]: handler });
    await expect(client.fetchText(PAGE_URL)).rejects.toThrow(RequestFailedError);
    await expect(client.fetchText(PAGE_URL)).rejects.toThrow('request not sent');
    expect(countRequests()).toBe(1);
  });

  it('sends nothing more after 15 failed requests in a row', async () => {
    const { client, countRequests } = await startClient({ [PAGE_ROUTE]: respondWith(500) });
    for (let index = 0; index < 20; index++) await expect(client.fetchText(PAGE_URL)).rejects.toThrow();
    expect(countRequests()).toBe(45);
  });
});

describe('blocks', () => {
  it.each([
    ['a 403', respondWith(403, {}, '{"response":"block"}')],
    ['a challenge page with status 200', respondWith(200, {}, '<html><title>Just a moment...</title>')],
    [
      'a challenge page with status 503',
      respondWith(503, {}, '<title>Attention Required! | Cloudflare</title>'),
    ],
    ['a cf-mitigated header', respondWith(429, { 'cf-mitigated': 'challenge' })],
    ['a waiting room', respondWith(302, { location: 'https://tickets.queue-it.net/?c=tickets' })],
  ])('reports %s without retrying', async (_description, handler) => {
    const { client, countRequests } = await startClient({ [PAGE_ROUTE]: handler });
    await expect(client.fetchText(PAGE_URL)).rejects.toThrow(SourceBlockedError);
    expect(countRequests()).toBe(1);
  });

  it("accepts an ordinary page that loads Cloudflare's script", async () => {
    const html = '<title>Konserler</title><script src="/cdn-cgi/challenge-platform/main.js"></script>';
    const { client } = await startClient({ [PAGE_ROUTE]: html });
    expect(await client.fetchText(PAGE_URL)).toBe(html);
  });
});

describe('robots.txt', () => {
  it.each(['*', 'FuayeBot'])('does not request a path disallowed for %s', async (agent) => {
    const { client, countRequests } = await startClient({
      [ROBOTS_ROUTE]: `User-agent: ${agent}\nDisallow: /page`,
    });
    await expect(client.fetchText(PAGE_URL)).rejects.toThrow(SourceBlockedError);
    expect(countRequests()).toBe(0);
  });

  it('is read once and its rules for other agents are ignored', async () => {
    const routes = { [ROBOTS_ROUTE]: 'User-agent: OtherBot\nDisallow: /', [PAGE_ROUTE]: 'ok' };
    const { client, countRequests } = await startClient(routes);
    await client.fetchText(PAGE_URL);
    await client.fetchText(PAGE_URL);
    expect([countRequests(ROBOTS_ROUTE), countRequests()]).toEqual([1, 2]);
  });

  it('raises the delay to Crawl-delay', async () => {
    const { client } = await startClient({
      [ROBOTS_ROUTE]: 'User-agent: *\nCrawl-delay: 5',
      [PAGE_ROUTE]: 'ok',
    });
    await client.fetchText(PAGE_URL);
    expect(sleepDurations).toEqual([5000]);
  });

  it('allows nothing while it is unreachable', async () => {
    const { client, countRequests } = await startClient({ [ROBOTS_ROUTE]: respondWith(500) });
    await expect(client.fetchText(PAGE_URL)).rejects.toThrow('robots.txt returned status 500');
    expect(countRequests()).toBe(0);
  });

  it('applies to the target of a redirect', async () => {
    const { client } = await startClient({
      [ROBOTS_ROUTE]: 'User-agent: *\nDisallow: /private',
      [PAGE_ROUTE]: respondWith(302, { location: '/private' }),
    });
    await expect(client.fetchText(PAGE_URL)).rejects.toThrow(SourceBlockedError);
  });
});

describe('hosts', () => {
  it('follows a redirect on the same host', async () => {
    const routes = { [PAGE_ROUTE]: respondWith(301, { location: '/moved' }), 'tickets.example/moved': 'ok' };
    const { client } = await startClient(routes);
    expect(await client.fetchText(PAGE_URL)).toBe('ok');
  });

  it.each([
    'https://other.example/page',
    '//tickets.example.other.example/',
    'https://tickets.example@other.example/',
    'http://tickets.example/page',
  ])('refuses a redirect to %s', async (location) => {
    const { client } = await startClient({ [PAGE_ROUTE]: respondWith(302, { location }) });
    await expect(client.fetchText(PAGE_URL)).rejects.toThrow('is not on https://tickets.example');
  });

  it('stops a redirect loop', async () => {
    const { client } = await startClient({ [PAGE_ROUTE]: respondWith(302, { location: '/page' }) });
    await expect(client.fetchText(PAGE_URL)).rejects.toThrow('exceeds 5 redirects');
  });

  it('sends nothing to an origin that siteOrigins lacks', async () => {
    const { client } = await startClient({}, { siteOrigins: {} });
    await expect(client.fetchText(PAGE_URL)).rejects.toThrow('missing from siteOrigins');
  });
});
