import fc from 'fast-check';
import { assert, describe, expect, it } from 'vitest';
import { UNLIMITED_RATES } from '../../dev/unlimitedRates.ts';
import { createOversizedJpeg, JPEG } from '../support/images.ts';
import { startTestServer } from '../support/testServer.ts';
import {
  createJsonTexts,
  createMutatedValues,
  FORGED_CURSORS,
  openApiDocument,
  SEED,
  type KnownValues,
  type Operation,
} from './arbitraries.ts';
import { createFixture } from './fixture.ts';

const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 40);
const MALFORMED_ENCODINGS = ['%', '%E0%A4%A', '%00', '%ED%A0%80', '%C0%AF', '%zz'];
const WRONG_HEADERS: Record<string, string>[] = [
  { 'Content-Type': 'text/plain' },
  { 'Content-Type': 'application/x-www-form-urlencoded' },
  { 'Content-Type': 'application/json; charset=utf-7' },
  { 'Content-Type': 'application/json; charset=unknown' },
  { 'Content-Type': ';;' },
  { 'Content-Encoding': 'gzip' },
  { 'Accept-Language': ';q=x,,*-' },
];

const server = await startTestServer(UNLIMITED_RATES);

const operations = Object.entries(openApiDocument.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({
    ...operation,
    path,
    method: method.toUpperCase(),
  })),
);
type DocumentedOperation = (typeof operations)[number];

interface GeneratedRequest {
  caller: 'member' | 'moderator';
  url: string;
  body: string | Buffer | null;
  headers: Record<string, string>;
}

function createParameters({ parameters = [] }: Operation, location: string, known: KnownValues) {
  // Cursors have their own test, since a random one fails before the other parameters are used.
  const selected = parameters.filter((parameter) => parameter.in === location && parameter.name !== 'cursor');
  const schema = {
    properties: Object.fromEntries(selected.map(({ name, schema }) => [name, schema])),
    required: selected.filter(({ required }) => required).map(({ name }) => name),
  };
  return createMutatedValues(schema, known).map((value) =>
    value && typeof value === 'object' ? (value as Record<string, unknown>) : {},
  );
}

function encodeValue(value: unknown) {
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  return new URLSearchParams({ '': text }).toString().slice(1);
}

function createUrls(operation: DocumentedOperation, known: KnownValues) {
  const urls = fc
    .tuple(createParameters(operation, 'path', known), createParameters(operation, 'query', known))
    .map(([params, query]) => {
      const path = operation.path.replace(/{(\w+)}/g, (_, name: string) => encodeValue(params[name] ?? null));
      const pairs = Object.entries(query).flatMap(([name, value]) =>
        [value].flat().map((item) => `${encodeValue(name)}=${encodeValue(item)}`),
      );
      return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
    });
  const malformedUrls = fc
    .tuple(urls, fc.constantFrom(...MALFORMED_ENCODINGS))
    .map((parts) => parts.join(''));
  return fc.oneof({ weight: 9, arbitrary: urls }, malformedUrls);
}

function createBodies({ requestBody }: Operation, known: KnownValues): fc.Arbitrary<string | Buffer | null> {
  if (!requestBody) return fc.constant(null);
  const schema = requestBody.content['application/json']?.schema;
  if (schema) return createJsonTexts(createMutatedValues(schema, known));
  const offsets = fc.nat(JPEG.length - 1);
  return fc.oneof(
    fc.constantFrom(JPEG, createOversizedJpeg()),
    offsets.map((length) => JPEG.subarray(0, length)),
    fc.tuple(offsets, fc.nat(255)).map(([offset, byte]) => Buffer.from(JPEG).fill(byte, offset, offset + 1)),
  );
}

async function prepareOperation(operation: DocumentedOperation) {
  const fixture = await createFixture(server);
  const idsByResource: KnownValues = {
    moderation: [fixture.caseId, 1],
    images: [fixture.imageId],
    artists: [fixture.artistId],
  };
  const known = { ...fixture.known, id: idsByResource[operation.path.split('/')[1]!] ?? fixture.eventIds };
  const [contentType = 'application/json'] = Object.keys(operation.requestBody?.content ?? {});
  const requests = fc.record({
    caller: fc.constantFrom('member' as const, 'moderator' as const),
    url: createUrls(operation, known),
    body: createBodies(operation, known),
    headers: fc.oneof({ weight: 9, arbitrary: fc.constant({}) }, fc.constantFrom(...WRONG_HEADERS)),
  });

  /** Fails on a 5xx status, and resolves with any other. */
  async function sendRequest({ caller, url, body, headers }: GeneratedRequest) {
    const response = await fetch(`${server.url}${url}`, {
      method: operation.method,
      headers: { Authorization: `Bearer ${fixture[caller].token}`, 'Content-Type': contentType, ...headers },
      body: Buffer.isBuffer(body) ? new Uint8Array(body) : body,
    });
    expect(response.status, await response.text()).toBeLessThan(500);
    return response.status;
  }
  return { requests, sendRequest };
}

describe('no 5xx response', { timeout: 300_000 }, () => {
  it.each(operations)('from $method $path', async (operation) => {
    const { requests, sendRequest } = await prepareOperation(operation);
    const statuses = new Set<number>();

    await fc.assert(
      fc.asyncProperty(requests, async (request) => void statuses.add(await sendRequest(request))),
      { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true },
    );

    expect(
      [...statuses].filter((status) => status !== 400),
      'statuses past validation',
    ).not.toEqual([]);
  });

  it.each(operations.filter(({ parameters }) => parameters?.some(({ name }) => name === 'cursor')))(
    'from $method $path with a forged cursor',
    async (operation) => {
      const { requests, sendRequest } = await prepareOperation(operation);
      const samples = fc.sample(requests, { seed: SEED, numRuns: 200 });
      while (samples[0] && (await sendRequest(samples[0])) !== 200) samples.shift();
      const baseRequest = samples[0];
      assert(baseRequest, 'no generated request was accepted');
      const separator = baseRequest.url.includes('?') ? '&' : '?';

      const statuses = new Set<number>();
      for (const cursor of FORGED_CURSORS)
        statuses.add(
          await sendRequest({ ...baseRequest, url: `${baseRequest.url}${separator}cursor=${cursor}` }),
        );

      expect(statuses).toContain(400);
    },
  );
});
