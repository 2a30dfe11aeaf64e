import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import { ProblemError } from './problem.ts';
import type { Route } from './route.ts';

const MAX_JSON_BODY_BYTES = 32 * 1024;

/** The returned function reads the body: a Buffer for an upload route, and parsed JSON for any other. */
export function createBodyReader({
  upload,
}: Route): (request: Request, response: Response) => Promise<unknown> {
  const limit = upload?.maxBytes ?? MAX_JSON_BODY_BYTES;
  const parseBody = promisify(
    upload ? express.raw({ type: upload.contentType, limit }) : express.json({ limit }),
  );
  return async (request, response) => {
    // The parser has the same limit, but receives the whole body before it reports the error.
    if (Number(request.headers['content-length']) > limit) throw createSizeError(limit);
    await Promise.race([parseBody(request, response), rejectOversizedBody(request, limit)]);
    return request.body as unknown;
  };
}

/** Rejects at the first chunk beyond `maxBytes`, and otherwise never settles. */
function rejectOversizedBody(request: Request, maxBytes: number): Promise<never> {
  return new Promise((_resolve, reject) => {
    let byteCount = 0;
    request.on('data', function countBytes(chunk: Buffer) {
      byteCount += chunk.length;
      if (byteCount <= maxBytes) return;
      request.off('data', countBytes);
      reject(createSizeError(maxBytes));
    });
  });
}

function createSizeError(maxBytes: number): ProblemError {
  return new ProblemError('payload_too_large', `request body must be <= ${maxBytes} bytes`);
}
