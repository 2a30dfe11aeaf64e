import cors from 'cors';
import express, { type Express } from 'express';
import { z } from 'zod';
import { createApp } from '../src/app.ts';
import type { AppContext } from '../src/context.ts';
import { createErrorHandler, parseInput } from '../src/http/problem.ts';
import { createRequestLogger } from '../src/http/requestLogger.ts';
import { advanceDay } from './advanceDay.ts';
import type { FakeGoogleIssuer } from './fakeGoogleIssuer.ts';
import { PUBLIC_SITES_PATH, type FakeSites } from './sites/fakeSites.ts';

const idTokenRequestSchema = z.object({ sub: z.string().min(1).max(255) });

/** The production app, with CORS for the browser preview and the routes under /dev. */
export function createDevApp(
  context: AppContext,
  googleIssuer: FakeGoogleIssuer,
  fakeSites: FakeSites,
): Express {
  return express()
    .disable('x-powered-by')
    .use(cors({ exposedHeaders: ['Retry-After'] }))
    .use('/dev', createRequestLogger(context.logger))
    .post('/dev/id-token', express.json(), async (request, response) => {
      const { sub } = parseInput(idTokenRequestSchema, request.body);
      response.json({ idToken: await googleIssuer.signIdToken({ sub }) });
    })
    .post('/dev/advance-day', async (_request, response) => {
      response.json(await advanceDay(context));
    })
    .use(PUBLIC_SITES_PATH, fakeSites.router)
    .use('/dev', createErrorHandler())
    .use(createApp(context));
}
