import { readFile } from 'node:fs/promises';
import { extname, join } from 'node:path';
import type { RequestHandler } from 'express';
import { z } from 'zod';

const manifestSchema = z.array(
  z.object({ method: z.string(), host: z.string(), path: z.string(), file: z.string() }),
);

/** Serves each entry of `<directory>/manifest.json` at `/<host><path>`, whatever the query string. */
export async function createCapturesRouter(directory: string): Promise<RequestHandler> {
  const captures = await readCaptures(directory).catch((error: Error) => {
    throw new Error(
      `--captures-directory (${directory}) must hold a valid manifest.json and the files it lists: ${error.message}`,
    );
  });
  return (request, response) => {
    const capture = captures.find(({ method, path }) => method === request.method && path === request.path);
    if (capture) response.type(capture.extension).send(capture.body);
    else response.sendStatus(404);
  };
}

async function readCaptures(
  directory: string,
): Promise<{ method: string; path: string; extension: string; body: Buffer }[]> {
  const manifest = manifestSchema.parse(JSON.parse(await readFile(join(directory, 'manifest.json'), 'utf8')));
  return Promise.all(
    manifest.map(async ({ method, host, path, file }) => ({
      method,
      path: `/${host}${path}`,
      extension: extname(file),
      body: await readFile(join(directory, file)),
    })),
  );
}
