import { gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { convertToProblem } from '../../src/http/problem.ts';
import { createMember } from '../support/factories.ts';
import { createOversizedJpeg } from '../support/images.ts';
import { startTestServer } from '../support/testServer.ts';
import { postUnfinishedBody } from './support.ts';

const server = await startTestServer();

describe.each([
  { path: '/images', contentType: 'image/jpeg', byteCount: 1024 * 1024 + 1 },
  { path: '/events', contentType: 'application/json', byteCount: 32 * 1024 + 1 },
])('an oversized body for $path', ({ path, contentType, byteCount }) => {
  async function createHeaders() {
    return { Authorization: `Bearer ${(await createMember(server)).token}`, 'Content-Type': contentType };
  }

  it('is refused by its Content-Length before it is read', async () => {
    const headers = { ...(await createHeaders()), 'Content-Length': byteCount };
    expect(await postUnfinishedBody(server.url + path, headers)).toBe(413);
  });

  it('is refused before its end when it is chunked', async () => {
    expect(await postUnfinishedBody(server.url + path, await createHeaders(), Buffer.alloc(byteCount))).toBe(
      413,
    );
  });

  it('is refused by its decompressed size', async () => {
    const headers = { ...(await createHeaders()), 'Content-Encoding': 'gzip' };
    const response = await fetch(server.url + path, {
      method: 'POST',
      headers,
      body: gzipSync(Buffer.alloc(byteCount)),
    });
    expect(response.status).toBe(413);
  });
});

it('accepts a chunked body of exactly the limit', async () => {
  const request = (await createMember(server)).api.patch('/me').type('json');
  request.write(JSON.stringify({ displayName: 'Ece' }).padEnd(32 * 1024));
  expect((await request.expect(200)).body.displayName).toBe('Ece');
});

it("refuses a visitor's upload before reading it", async () => {
  expect(await postUnfinishedBody(`${server.url}/images`, { 'Content-Type': 'image/jpeg' })).toBe(401);
});

it('refuses an image by the dimensions in its header', async () => {
  const member = await createMember(server);
  const { body } = await member.api.post('/images').type('image/jpeg').send(createOversizedJpeg());
  expect(body).toMatchObject({ code: 'invalid_image', detail: expect.stringContaining('65000') });
});

it('does not report an aborted request body as a database failure', () => {
  const error = Object.assign(new Error('request aborted'), { code: 'ECONNABORTED', status: 400 });
  expect(convertToProblem(error).code).toBe('invalid_input');
});
