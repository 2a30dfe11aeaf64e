import express, { type Express } from 'express';
import helmet from 'helmet';
import type { AppContext } from './context.ts';
import { createErrorHandler, ProblemError } from './http/problem.ts';
import { registerRoutes } from './http/registerRoutes.ts';
import { createRequestLogger } from './http/requestLogger.ts';
import { routes } from './routes.ts';

export function createApp(context: AppContext): Express {
  const app = express();
  app.set('etag', false);
  app.disable('x-powered-by');
  app.use(createRequestLogger(context.logger));
  app.use(helmet({ xPoweredBy: false }));
  registerRoutes(app, routes, context);
  app.use((request) => {
    throw new ProblemError(
      'not_found',
      `no route matches method (${request.method}) and path (${request.path})`,
    );
  });
  app.use(createErrorHandler());
  return app;
}
