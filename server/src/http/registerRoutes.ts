import type { Express, Request } from 'express';
import { z } from 'zod';
import type { AppContext } from '../context.ts';
import { LANGUAGES, type Language } from '../vocabulary.ts';
import { authorizeRequest } from './authorize.ts';
import { parseInput, ProblemError } from './problem.ts';
import { createRateLimiter } from './rateLimit.ts';
import { createBodyReader } from './readBody.ts';
import type { Route } from './route.ts';

/** A request is authorised and counted before its body is read. */
export function registerRoutes(app: Express, routes: Route[], context: AppContext): void {
  const rateLimiter = createRateLimiter(context);

  for (const route of routes) {
    const paramsSchema = route.params ?? z.object({});
    const querySchema = route.query ?? z.strictObject({});
    const readBody = createBodyReader(route);

    app[route.method](route.path, async (request, response) => {
      const viewer = await authorizeRequest(context, route.access, request.headers.authorization).catch(
        async (error: unknown) => {
          if (error instanceof ProblemError) await rateLimiter.limitRefusal(request);
          throw error;
        },
      );
      await rateLimiter.limitRequest(route, request, viewer);
      const result = await route.handle({
        context,
        viewer,
        response,
        language: negotiateLanguage(request),
        params: parseInput(paramsSchema, request.params),
        query: parseInput(querySchema, request.query),
        body: route.body && parseInput(route.body, await readBody(request, response)),
      });

      if (!route.result) response.status(204).end();
      else if (route.resultContentType) response.type(route.resultContentType).send(result);
      else response.status(route.status ?? 200).json(result);
    });
  }
}

function negotiateLanguage(request: Request): Language {
  return (request.acceptsLanguages(...LANGUAGES) || 'tr') as Language;
}
