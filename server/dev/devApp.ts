import cors from 'cors';
import express, { type Express } from 'express';
import { z } from 'zod';
import { createApp } from '../src/app.ts';
import type { AppContext } from '../src/context.ts';
import { createErrorHandler, parseInput } from '../src/http/problem.ts';
import { createRequestLogger } from '../src/http/requestLogger.ts';
import type { FakeGoogleIssuer } from './fakeGoogleIssuer.ts';

const idTokenRequestSchema = z.object({ sub: z.string().min(1).max(255) });

/** The production app, with CORS for the browser preview and the routes under /dev. */
export function createDevApp(context: AppContext, googleIssuer: FakeGoogleIssuer): Express {
  const devRouter = express.Router();
  devRouter.use(createRequestLogger(context.logger));
  devRouter.post('/id-token', express.json(), async (request, response) => {
    const { sub } = parseInput(idTokenRequestSchema, request.body);
    response.json({ idToken: await googleIssuer.signIdToken({ sub }) });
  });
  devRouter.use(createErrorHandler());

  return express()
    .disable('x-powered-by')
    .use(cors({ exposedHeaders: ['Retry-After'] }))
    .use('/dev', devRouter)
    .use(createApp(context));
}
