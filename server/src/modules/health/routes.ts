import { z } from 'zod';
import { defineRoute, type Route } from '../../http/route.ts';

export const healthRoutes: Route[] = [
  defineRoute({
    operationId: 'getHealth',
    summary: 'Answers 200 while the database is reachable, and 503 otherwise',
    method: 'get',
    path: '/health',
    access: 'anonymous',
    result: z.object({ status: z.literal('ok') }),
    async handle({ context }) {
      await context.database.$client.query('select 1');
      return { status: 'ok' as const };
    },
  }),
];
