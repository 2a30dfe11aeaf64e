import express, { type Express, type Request, type RequestHandler } from 'express';
import { z } from 'zod';
import type { AppContext } from '../context.ts';
import { LANGUAGES, type Language } from '../vocabulary.ts';
import { authorizeRequest } from './authorize.ts';
import { parseInput } from './problem.ts';
import { createRateLimiter } from './rateLimit.ts';
import type { Route } from './route.ts';

const MAX_JSON_BODY_BYTES = 32 * 1024;

export function registerRoutes(app: Express, routes: Route[], context: AppContext): void {
  const consumeRateLimit = createRateLimiter(context);

  for (const route of routes) {
    const paramsSchema = route.params ?? z.object({});
    const querySchema = route.query ?? z.strictObject({});

    app[route.method](route.path, ...createBodyParsers(route), async (request, response) => {
      const viewer = await authorizeRequest(context, route.access, request.headers.authorization);
      await consumeRateLimit(request, viewer);
      const result = await route.handle({
        context,
        viewer,
        response,
        language: negotiateLanguage(request),
        params: parseInput(paramsSchema, request.params),
        query: parseInput(querySchema, request.query),
        body: route.body && parseInput(route.body, request.body),
      });

      if (!route.result) response.status(204).end();
      else if (route.resultContentType) response.type(route.resultContentType).send(result);
      else response.status(route.status ?? 200).json(result);
    });
  }
}

function createBodyParsers({ upload, body }: Route): RequestHandler[] {
  if (upload) return [express.raw({ type: upload.contentType, limit: upload.maxBytes })];
  return body ? [express.json({ limit: MAX_JSON_BODY_BYTES })] : [];
}

function negotiateLanguage(request: Request): Language {
  return (request.acceptsLanguages(...LANGUAGES) || 'tr') as Language;
}
